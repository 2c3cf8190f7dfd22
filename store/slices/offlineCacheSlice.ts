import { createSlice } from '@reduxjs/toolkit';

import { api, type Profile, type Store } from '../api/generatedApi';
import { storesApi } from '../api/storesApi';

import { signedIn, signedOut } from './authSlice';

/** The last known copy of the data that every screen needs. It lets the app open offline. */
interface OfflineCacheState {
  profile: Profile | null;
  stores: Store[] | null;
  /** The server's time minus the phone's time. */
  clockOffsetMs: number;
}

const initialState: OfflineCacheState = { profile: null, stores: null, clockOffsetMs: 0 };

export const offlineCacheSlice = createSlice({
  name: 'offlineCache',
  initialState,
  reducers: {},
  extraReducers: (builder) => {
    builder
      .addCase(signedOut, () => initialState)
      .addCase(signedIn, (state, { payload }) =>
        state.profile?.member.id === payload.memberId ? state : initialState,
      )
      .addMatcher(api.endpoints.getProfile.matchFulfilled, (state, { payload, meta }) => {
        state.profile = payload;
        state.clockOffsetMs = Date.parse(payload.serverTime) - meta.fulfilledTimeStamp;
      })
      .addMatcher(storesApi.endpoints.listAllStores.matchFulfilled, (state, { payload }) => {
        state.stores = payload;
      });
  },
});
