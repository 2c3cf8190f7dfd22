import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { settingsChanged } from '@/store/slices/settingsSlice';
import type { Store } from '@/types/api';

import { useProfile, useSignedInSelector } from './useProfile';

/** All stores of the organisation, archived ones included. Available offline. */
export function useStores(): Store[] {
  return useSignedInSelector((state) => state.offlineCache.stores);
}

export function useActiveStores(): Store[] {
  return useStores().filter(({ archived }) => !archived);
}

/** All stores for an owner, and the assigned ones for anyone else. */
export function useOwnStores(): Store[] {
  const { role, storeIds } = useProfile().member;
  return useStores().filter(({ id }) => role === 'owner' || storeIds.includes(id));
}

interface StoreSelection {
  stores: Store[];
  /** Undefined if the member has no store. */
  store: Store | undefined;
  selectStore: (storeId: string) => void;
}

/** The store at which the member is working. The choice is saved on the device. */
export function useSelectedStore(): StoreSelection {
  const dispatch = useAppDispatch();
  const selectedStoreId = useAppSelector((state) => state.settings.selectedStoreId);
  const stores = useOwnStores();
  return {
    stores,
    store:
      stores.find(({ id }) => id === selectedStoreId) ??
      stores.find(({ archived }) => !archived) ??
      stores[0],
    selectStore: (storeId) => dispatch(settingsChanged({ selectedStoreId: storeId })),
  };
}
