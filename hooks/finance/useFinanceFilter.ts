import { useRangeFilter, useStoreFilter } from '@/hooks/useRouteFilters';
import type { GetFinanceSummaryApiArg } from '@/types/api';
import type { DateRange } from '@/types/dates';

export type FinanceFilter = GetFinanceSummaryApiArg;

export interface FinanceFilterControls {
  /** Has no `store` key for all stores, so it can be passed on as route params. */
  filter: FinanceFilter;
  setRange: (range: DateRange) => void;
  setStoreId: (storeId: string | undefined) => void;
}

export function useFinanceFilter(): FinanceFilterControls {
  const { storeId, setStoreId } = useStoreFilter();
  const { range, setRange } = useRangeFilter('thisWeek');
  return { filter: storeId ? { ...range, store: storeId } : range, setRange, setStoreId };
}
