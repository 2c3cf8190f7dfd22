import { useState, type ReactNode } from 'react';

import { ChipRow } from '@/components/buttons/ChipRow';
import { FilterChip } from '@/components/buttons/FilterChip';
import { Sheet } from '@/components/sheets/Sheet';
import { useCalendar } from '@/hooks/useTime';
import type { DateRange } from '@/types/dates';
import { DATE_PRESETS, describeDateRange, findPreset, getPresetRange } from '@/utils/dateRanges';
import { t } from '@/utils/locale';

import { CustomRangeForm } from './CustomRangeForm';

interface DateRangeFilterProps {
  /** Undefined means all dates. */
  range: DateRange | undefined;
  onChange: (range: DateRange) => void;
  /** Adds the option "All dates". */
  onClear?: () => void;
}

export function DateRangeFilter({ range, onChange, onClear }: DateRangeFilterProps): ReactNode {
  const calendar = useCalendar();
  const [isOpen, setIsOpen] = useState(false);

  function selectRange(selectedRange: DateRange | undefined): void {
    setIsOpen(false);
    if (selectedRange) onChange(selectedRange);
    else onClear?.();
  }

  return (
    <>
      <FilterChip
        icon="calendar-range"
        label={range ? describeDateRange(range, calendar) : t('dates.allDates')}
        hasMenu
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={t('dates.chooseDates')} onClose={() => setIsOpen(false)}>
          <ChipRow>
            {onClear && (
              <FilterChip
                label={t('dates.allDates')}
                isSelected={!range}
                onPress={() => selectRange(undefined)}
              />
            )}
            {DATE_PRESETS.map((preset) => (
              <FilterChip
                key={preset}
                label={t(`dates.presets.${preset}`)}
                isSelected={range && findPreset(range, calendar) === preset}
                onPress={() => selectRange(getPresetRange(preset, calendar))}
              />
            ))}
          </ChipRow>
          <CustomRangeForm
            initialRange={range ?? getPresetRange('thisWeek', calendar)}
            onSubmit={selectRange}
          />
        </Sheet>
      )}
    </>
  );
}
