import { useState, type ReactNode } from 'react';

import { SegmentedControl } from '@/components/buttons/SegmentedControl';
import { Sheet } from '@/components/sheets/Sheet';
import { useCalendar } from '@/hooks/useTime';
import type { DateRange } from '@/types/dates';
import {
  clampDate,
  getCalendarRange,
  getRangeType,
  RANGE_TYPES,
  type RangeType,
} from '@/utils/calendarRanges';
import { t } from '@/utils/locale';

import { CustomRangeForm } from './CustomRangeForm';

interface RangeTypeControlProps {
  range: DateRange;
  onChange: (range: DateRange) => void;
}

export function RangeTypeControl({ range, onChange }: RangeTypeControlProps): ReactNode {
  const calendar = useCalendar();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function selectType(type: RangeType): void {
    if (type === 'custom') setIsSheetOpen(true);
    else onChange(getCalendarRange(type, clampDate(calendar.today, range), calendar));
  }

  return (
    <>
      <SegmentedControl
        label={t('dates.dateRange')}
        options={RANGE_TYPES}
        getOptionLabel={(type) => t(`finance.rangeTypes.${type}`)}
        value={isSheetOpen ? 'custom' : getRangeType(range, calendar)}
        onChange={selectType}
      />
      {isSheetOpen && (
        <Sheet title={t('dates.chooseDates')} onClose={() => setIsSheetOpen(false)}>
          <CustomRangeForm
            initialRange={{ from: range.from, to: range.to }}
            onSubmit={(customRange) => {
              setIsSheetOpen(false);
              onChange(customRange);
            }}
          />
        </Sheet>
      )}
    </>
  );
}
