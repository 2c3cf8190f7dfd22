import { router, useLocalSearchParams } from 'expo-router';

import { useRole } from '@/hooks/useProfile';
import { useOwnStores } from '@/hooks/useStores';
import type { DeliveryStatus, Store } from '@/types/api';

export type StatusOption = DeliveryStatus | 'all';

/** The board starts on the first option. */
const OWNER_STATUS_OPTIONS = ['all', 'submitted', 'discrepancy', 'verified'] as const;
const MANAGER_STATUS_OPTIONS = ['submitted', 'discrepancy', 'verified', 'all'] as const;

export interface DeliveryFilters {
  stores: Store[];
  /** Undefined means all stores. */
  storeId: string | undefined;
  statusOptions: readonly StatusOption[];
  status: StatusOption;
  updateFilters: (changes: { store?: string; status?: StatusOption }) => void;
}

/** The filters live in the route's params, so that a link can set them while the tab is mounted. */
export function useDeliveryFilters(): DeliveryFilters {
  const params = useLocalSearchParams<{ store?: string; status?: string }>();
  const stores = useOwnStores();
  const statusOptions = useRole() === 'owner' ? OWNER_STATUS_OPTIONS : MANAGER_STATUS_OPTIONS;
  return {
    stores,
    storeId: stores.find(({ id }) => id === params.store)?.id,
    statusOptions,
    status: statusOptions.find((option) => option === params.status) ?? statusOptions[0],
    updateFilters: (changes) => router.setParams(changes),
  };
}
