import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { Button } from '@/components/buttons/Button';
import { EmptyState } from '@/components/feedback/EmptyState';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { GroupedList } from '@/components/lists/GroupedList';
import { PayPeriodRow } from '@/components/payroll/PayPeriodRow';
import { PayPeriodSheet } from '@/components/payroll/PayPeriodSheet';
import { AppText } from '@/components/text/AppText';
import { useCalendar } from '@/hooks/useTime';
import { flattenPages } from '@/store/api/pagination';
import { useListPayPeriodPagesInfiniteQuery } from '@/store/api/payrollApi';
import type { PayPeriod } from '@/types/api';
import type { DateRange } from '@/types/dates';
import { getAdjacentRange } from '@/utils/calendarRanges';
import { formatDateRange } from '@/utils/dateFormat';
import { t } from '@/utils/locale';

export default function PayPeriodsScreen(): ReactNode {
  const calendar = useCalendar();
  const { today } = calendar;
  const query = useListPayPeriodPagesInfiniteQuery({});
  const [selectedPeriod, setSelectedPeriod] = useState<PayPeriod>();
  const periods = flattenPages(query.currentData);
  const lastClosedPeriod = periods.find(({ status }) => status === 'closed');
  const nextRange = lastClosedPeriod && getAdjacentRange(lastClosedPeriod, 1, calendar);

  function openPayroll(range: DateRange | undefined): void {
    setSelectedPeriod(undefined);
    router.dismissTo({ pathname: '/payroll', params: range && { from: range.from, to: range.to } });
  }

  return (
    <Screen
      isScrollable={false}
      header={<ScreenHeader title={t('payroll.periods.title')} />}
      footer={
        query.currentData && (
          <Button
            label={
              nextRange
                ? t('payroll.periods.reviewNext', { dates: formatDateRange(nextRange, today) })
                : t('payroll.periods.reviewPayroll')
            }
            icon="cash-multiple"
            onPress={() => openPayroll(nextRange)}
          />
        )
      }
    >
      <GroupedList
        query={query}
        header={
          periods.length > 0 && (
            <AppText variant="note" color="textMuted">
              {t('payroll.periods.explanation')}
            </AppText>
          )
        }
        groups={[{ key: 'periods', items: periods }]}
        renderItem={(period) => (
          <PayPeriodRow period={period} today={today} onPress={() => setSelectedPeriod(period)} />
        )}
        emptyState={
          <EmptyState
            icon="calendar-lock-outline"
            title={t('payroll.periods.emptyTitle')}
            message={t('payroll.periods.emptyMessage')}
          />
        }
      />
      {selectedPeriod && (
        <PayPeriodSheet
          period={selectedPeriod}
          onViewPayroll={() => openPayroll(selectedPeriod)}
          onClose={() => setSelectedPeriod(undefined)}
        />
      )}
    </Screen>
  );
}
