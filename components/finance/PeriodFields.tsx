import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { FieldHint } from '@/components/inputs/FieldHint';
import type { Form } from '@/hooks/useForm';
import { useCalendar } from '@/hooks/useTime';
import type { FinanceEntryChanges, FinanceEntryPeriod } from '@/types/api';
import { formatDateRange } from '@/utils/dateFormat';
import { getWeekRange } from '@/utils/dateRanges';
import { clampDate } from '@/utils/financeRanges';
import { t } from '@/utils/locale';
import { addDaysToDate } from '@/utils/wallClock';

import { SegmentedControl } from '../buttons/SegmentedControl';
import { DateTimeField } from '../inputs/DateTimeField';
import { FieldGroup } from '../inputs/FieldGroup';
import { SectionHeader } from '../lists/SectionHeader';

const PERIODS = ['day', 'week'] as const;

export function PeriodFields({ form }: { form: Form<Required<FinanceEntryChanges>> }): ReactNode {
  const { today, weekStartsOn } = useCalendar();
  const { period, periodStart } = form.values;
  const startField = form.getFieldProps('periodStart');
  const [dayDate, setDayDate] = useState(periodStart);
  const week = { from: periodStart, to: addDaysToDate(periodStart, 6) };

  /** A day widens to its calendar week, and that week narrows to the same day again. */
  function selectPeriod(nextPeriod: FinanceEntryPeriod): void {
    if (nextPeriod === period) return;
    form.getFieldProps('period').onChange(nextPeriod);
    if (nextPeriod === 'week') setDayDate(periodStart);
    startField.onChange(
      nextPeriod === 'week'
        ? getWeekRange(periodStart, weekStartsOn).from
        : clampDate(dayDate, week),
    );
  }

  return (
    <>
      <View>
        <SectionHeader title={t('finance.period')} />
        <SegmentedControl
          label={t('finance.period')}
          options={PERIODS}
          getOptionLabel={(option) => t(`finance.periods.${option}`)}
          value={period}
          onChange={selectPeriod}
        />
      </View>
      <FieldGroup>
        <DateTimeField {...startField} mode="date" label={t(`finance.periodStarts.${period}`)} />
      </FieldGroup>
      {period === 'week' && (
        <FieldHint text={t('finance.weekCoverage', { dates: formatDateRange(week, today) })} />
      )}
    </>
  );
}
