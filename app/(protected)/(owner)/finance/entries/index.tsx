import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { SegmentedControl } from '@/components/buttons/SegmentedControl';
import { Card } from '@/components/cards/Card';
import { StatRow } from '@/components/cards/StatRow';
import { AddEntryButton } from '@/components/finance/AddEntryButton';
import { EntryRow } from '@/components/finance/EntryRow';
import { FinanceFilterChips } from '@/components/finance/FinanceFilterChips';
import { NoEntriesState } from '@/components/finance/NoEntriesState';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { groupByDay } from '@/components/lists/groupByDay';
import { GroupedList } from '@/components/lists/GroupedList';
import { useFinanceFilter } from '@/hooks/finance/useFinanceFilter';
import { useProfile } from '@/hooks/useProfile';
import { useCalendar } from '@/hooks/useTime';
import { useListFinanceEntryPagesInfiniteQuery } from '@/store/api/financeApi';
import { useGetFinanceSummaryQuery } from '@/store/api/generatedApi';
import { flattenPages } from '@/store/api/pagination';
import { ENTRY_KINDS } from '@/utils/financeEntries';
import { t } from '@/utils/locale';
import { formatMoney } from '@/utils/numberFormat';

const KIND_OPTIONS = ['all', ...ENTRY_KINDS] as const;
const TOTAL_NAMES = ['sales', 'expenses'] as const;

export default function EntriesScreen(): ReactNode {
  const params = useLocalSearchParams<{ kind?: string }>();
  const { currency } = useProfile().organisation;
  const { today } = useCalendar();
  const filterControls = useFinanceFilter();
  const { filter } = filterControls;
  const kind = KIND_OPTIONS.find((option) => option === params.kind) ?? 'all';
  const query = useListFinanceEntryPagesInfiniteQuery({
    ...filter,
    kind: kind === 'all' ? undefined : kind,
  });
  const summaryQuery = useGetFinanceSummaryQuery(filter);
  const totals = summaryQuery.currentData?.totals;
  const days = groupByDay(flattenPages(query.currentData), (entry) => entry.periodStart, today);

  return (
    <Screen
      isScrollable={false}
      header={
        <>
          <ScreenHeader title={t('finance.entries')}>
            <AddEntryButton filter={filter} variant="icon" />
          </ScreenHeader>
          <SegmentedControl
            label={t('finance.kind')}
            options={KIND_OPTIONS}
            getOptionLabel={(option) => t(`finance.kindFilters.${option}`)}
            value={kind}
            onChange={(option) => router.setParams({ kind: option })}
          />
          <FinanceFilterChips {...filterControls} />
        </>
      }
    >
      <GroupedList
        query={{ ...query, refetch: () => Promise.all([query.refetch(), summaryQuery.refetch()]) }}
        header={
          totals &&
          days.length > 0 && (
            <Card>
              <StatRow
                stats={TOTAL_NAMES.map((name) => ({
                  label: t(`finance.figures.${name}`),
                  value: formatMoney(totals[name], currency),
                }))}
              />
            </Card>
          )
        }
        groups={days}
        renderItem={(entry) => <EntryRow entry={entry} isDateShown={false} />}
        emptyState={<NoEntriesState filter={filter} kind={kind} />}
      />
    </Screen>
  );
}
