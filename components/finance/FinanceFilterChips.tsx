import type { ReactNode } from 'react';

import { FilterBar } from '@/components/buttons/FilterBar';
import type { FinanceFilterControls } from '@/hooks/finance/useFinanceFilter';
import { useStores } from '@/hooks/useStores';

import { DateRangeFilter } from '../dates/DateRangeFilter';
import { StoreFilter } from '../stores/StoreFilter';

export function FinanceFilterChips({
  filter,
  setRange,
  setStoreId,
}: FinanceFilterControls): ReactNode {
  const stores = useStores();
  return (
    <FilterBar>
      <StoreFilter
        stores={stores}
        storeId={filter.store}
        onChange={setStoreId}
        onClear={() => setStoreId(undefined)}
      />
      <DateRangeFilter range={{ from: filter.from, to: filter.to }} onChange={setRange} />
    </FilterBar>
  );
}
