import { useState, type ReactNode } from 'react';

import { FieldHint } from '@/components/inputs/FieldHint';
import { SegmentedField } from '@/components/inputs/SegmentedField';
import type { Form } from '@/hooks/useForm';
import { useCalendar } from '@/hooks/useTime';
import type { FinanceEntryChanges, FinanceEntryPeriod } from '@/types/api';
import { clampDate } from '@/utils/calendarRanges';
import { formatDateRange } from '@/utils/dateFormat';
import { getWeekRange } from '@/utils/dateRanges';
import { t } from '@/utils/locale';
import { addDaysToDate } from '@/utils/wallClock';

import { DateTimeField } from '../inputs/DateTimeField';
import { FieldGroup } from '../inputs/FieldGroup';

const PERIODS = ['day', 'week'] as const;

export function PeriodFields({ form }: { form: Form<Required<FinanceEntryChanges>> }): ReactNode {
  const { today, weekStartsOn } = useCalendar();
  const { period, periodStart } = form.values;
  const [dayDate, setDayDate] = useState(periodStart);
  const week = { from: periodStart, to: addDaysToDate(periodStart, 6) };

  /** `week` selects the calendar week of the date. Changing back to `day` restores the date. */
  function changePeriod(nextPeriod: FinanceEntryPeriod): void {
    if (nextPeriod === period) return;
    if (nextPeriod === 'week') setDayDate(periodStart);
    form.changeValues({
      period: nextPeriod,
      periodStart:
        nextPeriod === 'week'
          ? getWeekRange(periodStart, weekStartsOn).from
          : clampDate(dayDate, week),
    });
  }

  return (
    <>
      <SegmentedField
        label={t('finance.period')}
        options={PERIODS}
        getOptionLabel={(option) => t(`finance.periods.${option}`)}
        value={period}
        onChange={changePeriod}
      />
      <FieldGroup>
        <DateTimeField
          {...form.getFieldProps('periodStart')}
          mode="date"
          label={t(`finance.periodStarts.${period}`)}
        />
      </FieldGroup>
      {period === 'week' && (
        <FieldHint text={t('finance.weekCoverage', { dates: formatDateRange(week, today) })} />
      )}
    </>
  );
}
