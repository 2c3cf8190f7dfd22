import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import type { GetFinanceSummaryApiArg } from '@/types/api';
import type { DateRange } from '@/types/dates';
import { getPresetRange, parseDateRange } from '@/utils/dateRanges';

import { useCalendar } from '../useTime';

export type FinanceFilter = GetFinanceSummaryApiArg;

export interface FinanceFilterControls {
  /** Has no `store` key for all stores, so it can be passed on as route params. */
  filter: FinanceFilter;
  setRange: (range: DateRange) => void;
  setStoreId: (storeId: string | undefined) => void;
}

/** The store and dates of a finance screen. Starts from the route params, or else on this week. */
export function useFinanceFilter(): FinanceFilterControls {
  const calendar = useCalendar();
  const { store, from, to } = useLocalSearchParams<Partial<FinanceFilter>>();
  const linkedSelection = { storeId: store, range: parseDateRange({ from, to }) };
  const [selection, setSelection] = useState(linkedSelection);

  // A tab stays mounted, so a later link replaces the selection. A tab press has no params.
  const isLinked = Boolean(linkedSelection.storeId ?? linkedSelection.range);
  const linkKey = JSON.stringify(linkedSelection);
  const [appliedLinkKey, setAppliedLinkKey] = useState(linkKey);
  if (linkKey !== appliedLinkKey) {
    setAppliedLinkKey(linkKey);
    if (isLinked) setSelection(linkedSelection);
  }

  function changeSelection(changes: Partial<typeof selection>): void {
    setSelection({ ...selection, ...changes });
    // Clearing the params lets the same link apply again.
    if (isLinked) router.setParams({ store: undefined, from: undefined, to: undefined });
  }

  const { storeId, range = getPresetRange('thisWeek', calendar) } = selection;
  return {
    filter: storeId ? { ...range, store: storeId } : range,
    setRange: (nextRange) => changeSelection({ range: nextRange }),
    setStoreId: (nextStoreId) => changeSelection({ storeId: nextStoreId }),
  };
}
