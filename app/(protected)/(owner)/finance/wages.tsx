import type { ReactNode } from 'react';

import { Card } from '@/components/cards/Card';
import { StatRow } from '@/components/cards/StatRow';
import { EmptyState } from '@/components/feedback/EmptyState';
import { FinanceFilterChips } from '@/components/finance/FinanceFilterChips';
import { WageRow } from '@/components/finance/WageRow';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { GroupedList } from '@/components/lists/GroupedList';
import { useFinanceFilter } from '@/hooks/finance/useFinanceFilter';
import { useProfile } from '@/hooks/useProfile';
import { useGetFinanceSummaryQuery } from '@/store/api/generatedApi';
import { sumValues } from '@/utils/collections';
import { formatDuration } from '@/utils/dateFormat';
import { t } from '@/utils/locale';
import { formatMoney, formatPercent } from '@/utils/numberFormat';

export default function WagesScreen(): ReactNode {
  const { currency } = useProfile().organisation;
  const filterControls = useFinanceFilter();
  const { filter } = filterControls;
  const query = useGetFinanceSummaryQuery(filter);
  const summary = query.currentData;
  const items = summary?.memberWages.map((wages) => ({ ...wages, id: wages.memberId })) ?? [];

  return (
    <Screen
      isScrollable={false}
      header={
        <>
          <ScreenHeader title={t('finance.figures.wages')} />
          <FinanceFilterChips {...filterControls} />
        </>
      }
    >
      <GroupedList
        query={query}
        header={
          summary &&
          items.length > 0 && (
            <Card>
              <StatRow
                stats={[
                  {
                    label: t('finance.figures.wages'),
                    value: formatMoney(summary.totals.wages, currency),
                  },
                  {
                    label: t('shifts.worked'),
                    value: formatDuration(sumValues(items, (wages) => wages.durationMinutes)),
                  },
                  { label: t('finance.ofSales'), value: formatPercent(summary.wageSharePercent) },
                ]}
              />
            </Card>
          )
        }
        groups={[{ key: 'members', header: { title: t('finance.wagesByPerson') }, items }]}
        renderItem={(wages) => <WageRow wages={wages} filter={filter} />}
        emptyState={
          <EmptyState
            icon="account-cash-outline"
            title={t('finance.noWagesTitle')}
            message={t('finance.noWagesMessage')}
          />
        }
      />
    </Screen>
  );
}
