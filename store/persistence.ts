import type { Middleware } from '@reduxjs/toolkit';

import type { KeyValueStorage } from '@/services/device/types';

import { rootReducer, type RootState } from './rootReducer';

/**
 * The slices that survive a restart, each with the version of its stored format. A new top-level
 * field takes its initial value; any other change needs a new version and a migration here.
 */
const FORMAT_VERSIONS = {
  settings: 1,
  offlineCache: 1,
  drafts: 1,
  recentProducts: 1,
  verifications: 1,
};

const PERSISTED_SLICE_NAMES = Object.keys(FORMAT_VERSIONS) as (keyof typeof FORMAT_VERSIONS)[];

interface StoredSlice {
  version: number;
  state: object;
}

export function loadPersistedState(storage: KeyValueStorage): Partial<RootState> {
  const initialState = rootReducer(undefined, { type: 'persistence/load' });
  return Object.fromEntries(
    PERSISTED_SLICE_NAMES.map((sliceName) => {
      const storedSlice = JSON.parse(storage.getItem(sliceName) ?? 'null') as StoredSlice | null;
      return [sliceName, { ...initialState[sliceName], ...storedSlice?.state }];
    }),
  );
}

/** Writes each changed slice to `storage` before `dispatch` returns. */
export function createPersistenceMiddleware(
  storage: KeyValueStorage,
): Middleware<object, RootState> {
  return (store) => (next) => (action) => {
    const previousState = store.getState();
    const result = next(action);
    for (const sliceName of PERSISTED_SLICE_NAMES) {
      const state = store.getState()[sliceName];
      if (state === previousState[sliceName]) continue;
      const storedSlice: StoredSlice = { version: FORMAT_VERSIONS[sliceName], state };
      storage.setItem(sliceName, JSON.stringify(storedSlice));
    }
    return result;
  };
}
