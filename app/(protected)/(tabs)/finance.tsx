import type { ReactNode } from 'react';

import { FilterBar } from '@/components/buttons/FilterBar';
import { RangeTypeControl } from '@/components/dates/RangeTypeControl';
import { QueryContent } from '@/components/feedback/QueryContent';
import { ListSkeleton, Skeleton } from '@/components/feedback/Skeleton';
import { AddEntryButton } from '@/components/finance/AddEntryButton';
import { EntrySection } from '@/components/finance/EntrySection';
import { FinanceChartCard } from '@/components/finance/FinanceChartCard';
import { FinanceNotices } from '@/components/finance/FinanceNotices';
import { FinanceSummaryCard } from '@/components/finance/FinanceSummaryCard';
import { StoreFiguresSection } from '@/components/finance/StoreFiguresSection';
import { WageSection } from '@/components/finance/WageSection';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { NoStoresScreen } from '@/components/stores/NoStoresScreen';
import { StoreFilter } from '@/components/stores/StoreFilter';
import { useFinanceFilter } from '@/hooks/finance/useFinanceFilter';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { useStores } from '@/hooks/useStores';
import { useGetFinanceSummaryQuery, useListFinanceEntriesQuery } from '@/store/api/generatedApi';
import { t } from '@/utils/locale';

const PREVIEW_ROW_COUNT = 5;
/** In a narrower window, the store filter does not fit beside the title. */
const MIN_FULL_HEADER_WIDTH = 375;

export default function FinanceScreen(): ReactNode {
  const stores = useStores();
  const isNarrow = useLayoutSize().width < MIN_FULL_HEADER_WIDTH;
  const { filter, setRange, setStoreId } = useFinanceFilter();
  const summaryQuery = useGetFinanceSummaryQuery(filter);
  const entryQuery = useListFinanceEntriesQuery({ ...filter, limit: PREVIEW_ROW_COUNT });

  if (stores.length === 0) {
    return <NoStoresScreen header={<ScreenHeader variant="tab" title={t('tabs.finance')} />} />;
  }

  const storeFilter = (
    <StoreFilter
      stores={stores}
      storeId={filter.store}
      onChange={setStoreId}
      onClear={() => setStoreId(undefined)}
    />
  );

  return (
    <Screen
      onRefresh={() => Promise.all([summaryQuery.refetch(), entryQuery.refetch()])}
      header={
        <>
          <ScreenHeader variant="tab" title={t('tabs.finance')}>
            {!isNarrow && storeFilter}
            <AddEntryButton filter={filter} variant="icon" />
          </ScreenHeader>
          <RangeTypeControl range={filter} onChange={setRange} />
        </>
      }
    >
      {isNarrow && <FilterBar>{storeFilter}</FilterBar>}
      <FinanceSummaryCard
        summary={summaryQuery.currentData}
        filter={filter}
        onRangeChange={setRange}
      />
      <QueryContent
        query={summaryQuery}
        skeleton={
          <>
            <Skeleton height={222} />
            <ListSkeleton rowCount={3} />
          </>
        }
      >
        {(summary) => (
          <>
            <FinanceChartCard key={JSON.stringify(filter)} summary={summary} range={filter} />
            <FinanceNotices summary={summary} filter={filter} onRangeChange={setRange} />
            {!filter.store && <StoreFiguresSection stores={summary.stores} onSelect={setStoreId} />}
            <WageSection
              memberWages={summary.memberWages}
              filter={filter}
              maxRowCount={PREVIEW_ROW_COUNT}
            />
            <EntrySection query={entryQuery} filter={filter} />
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
