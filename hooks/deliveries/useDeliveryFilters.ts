import { router, useLocalSearchParams } from 'expo-router';

import { useRole } from '@/hooks/useProfile';
import { useStoreFilter, type StoreFilterControls } from '@/hooks/useRouteFilters';
import type { DeliveryStatus } from '@/types/api';

export type StatusOption = DeliveryStatus | 'all';

/** The board starts on the first option. */
const OWNER_STATUS_OPTIONS = ['all', 'submitted', 'discrepancy', 'verified'] as const;
const MANAGER_STATUS_OPTIONS = ['submitted', 'discrepancy', 'verified', 'all'] as const;

export interface DeliveryFilters extends StoreFilterControls {
  statusOptions: readonly StatusOption[];
  status: StatusOption;
  setStatus: (status: StatusOption) => void;
}

export function useDeliveryFilters(): DeliveryFilters {
  const params = useLocalSearchParams<{ status?: string }>();
  const storeFilter = useStoreFilter();
  const statusOptions = useRole() === 'owner' ? OWNER_STATUS_OPTIONS : MANAGER_STATUS_OPTIONS;
  return {
    ...storeFilter,
    statusOptions,
    status: statusOptions.find((option) => option === params.status) ?? statusOptions[0],
    setStatus: (status) => router.setParams({ status }),
  };
}
