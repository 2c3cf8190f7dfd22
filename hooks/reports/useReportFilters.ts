import { useState } from 'react';

import { useRangeFilter, useStoreFilter } from '@/hooks/useRouteFilters';
import type { DeliveryStatus, Store } from '@/types/api';
import type { DateRange } from '@/types/dates';

/** A report, and the status to which a tap on one of its totals has restricted the rows. */
export type ReportView =
  { name: 'attendance'; status?: 'closed' } | { name: 'deliveries'; status?: DeliveryStatus };

export interface ReportScope extends DateRange {
  store?: string;
}

interface ReportFilters {
  stores: Store[];
  scope: ReportScope;
  view: ReportView;
  setStoreId: (storeId: string | undefined) => void;
  setRange: (range: DateRange) => void;
  setView: (view: ReportView) => void;
}

export function useReportFilters(): ReportFilters {
  const { stores, storeId, setStoreId } = useStoreFilter();
  const { range, setRange } = useRangeFilter('thisWeek');
  const [view, setView] = useState<ReportView>({ name: 'attendance' });
  return { stores, scope: { ...range, store: storeId }, view, setStoreId, setRange, setView };
}
