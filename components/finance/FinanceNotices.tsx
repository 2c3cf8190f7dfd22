import { router } from 'expo-router';
import type { ReactNode } from 'react';

import type { FinanceFilter } from '@/hooks/finance/useFinanceFilter';
import { useCalendar } from '@/hooks/useTime';
import type { FinanceSummary } from '@/types/api';
import type { DateRange } from '@/types/dates';
import { getWeekRange } from '@/utils/dateRanges';
import { t } from '@/utils/locale';

import { Banner } from '../feedback/Banner';

interface FinanceNoticesProps {
  summary: FinanceSummary;
  filter: FinanceFilter;
  onRangeChange: (range: DateRange) => void;
}

/** Says what the figures leave out, and what may make them wrong. */
export function FinanceNotices({ summary, filter, onRangeChange }: FinanceNoticesProps): ReactNode {
  const { weekStartsOn } = useCalendar();
  const { excludedWeeklyEntryCount, excludedOpenShiftCount, needsAttentionShiftCount } = summary;
  const openShifts = (): void => router.navigate({ pathname: '/shifts', params: filter });

  return (
    <>
      {needsAttentionShiftCount > 0 && (
        <Banner
          tone="warning"
          icon="clock-alert-outline"
          message={t('finance.needsAttentionShifts', { count: needsAttentionShiftCount })}
          onPress={openShifts}
        />
      )}
      {filter.from === filter.to && (
        <Banner
          tone="info"
          message={t('finance.excludedWeeklyEntries', { count: excludedWeeklyEntryCount })}
          onPress={() => onRangeChange(getWeekRange(filter.from, weekStartsOn))}
        />
      )}
      {excludedOpenShiftCount > 0 && (
        <Banner
          tone="info"
          icon="clock-outline"
          message={t('finance.excludedOpenShifts', { count: excludedOpenShiftCount })}
          onPress={openShifts}
        />
      )}
    </>
  );
}
