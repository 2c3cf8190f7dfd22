// A filter that a link can set is kept in the route's params, so that it also follows a link that
// arrives while its screen is mounted.

import { router, useLocalSearchParams } from 'expo-router';

import type { Store } from '@/types/api';
import type { DateRange } from '@/types/dates';
import { getPresetRange, parseDateRange, type DatePreset } from '@/utils/dateRanges';

import { useOwnStores } from './useStores';
import { useCalendar } from './useTime';

export interface StoreFilterControls {
  stores: Store[];
  /** Undefined means all stores. */
  storeId: string | undefined;
  setStoreId: (storeId: string | undefined) => void;
}

/** Reads the param `store`. A store that the member does not manage, or no longer does, is ignored. */
export function useStoreFilter(): StoreFilterControls {
  const params = useLocalSearchParams<{ store?: string }>();
  const stores = useOwnStores();
  return {
    stores,
    storeId: stores.find(({ id }) => id === params.store)?.id,
    setStoreId: (store) => router.setParams({ store }),
  };
}

interface RangeFilterControls {
  range: DateRange;
  setRange: (range: DateRange) => void;
}

/** Reads the params `from` and `to`. Without a valid range, `defaultPreset` follows today's date. */
export function useRangeFilter(defaultPreset: DatePreset): RangeFilterControls {
  const params = useLocalSearchParams<{ from?: string; to?: string }>();
  const calendar = useCalendar();
  return {
    range: parseDateRange(params) ?? getPresetRange(defaultPreset, calendar),
    setRange: ({ from, to }) => router.setParams({ from, to }),
  };
}
