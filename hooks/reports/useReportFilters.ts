import { useState } from 'react';

import type { DeliveryStatus, Store } from '@/types/api';
import type { DateRange } from '@/types/dates';
import { getPresetRange } from '@/utils/dateRanges';

import { useOwnStores } from '../useStores';
import { useCalendar } from '../useTime';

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
  const stores = useOwnStores();
  const thisWeek = getPresetRange('thisWeek', useCalendar());
  const [view, setView] = useState<ReportView>({ name: 'attendance' });
  const [storeId, setStoreId] = useState<string>();
  // The tab stays mounted for days, so the default range must follow the calendar.
  const [range = thisWeek, setRange] = useState<DateRange>();
  // A manager can lose the selected store while the report is open.
  const store = stores.find(({ id }) => id === storeId)?.id;

  return { stores, scope: { ...range, store }, view, setStoreId, setRange, setView };
}
