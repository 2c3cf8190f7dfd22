import { combineSlices, type ThunkAction, type UnknownAction } from '@reduxjs/toolkit';

import { baseApi } from './api/baseApi';
import { authSlice } from './slices/authSlice';
import { draftsSlice } from './slices/draftsSlice';
import { offlineCacheSlice } from './slices/offlineCacheSlice';
import { recentProductsSlice } from './slices/recentProductsSlice';
import { settingsSlice } from './slices/settingsSlice';
import { verificationsSlice } from './slices/verificationsSlice';
import type { StoreServices } from './storeServices';

export const rootReducer = combineSlices(
  baseApi,
  authSlice,
  draftsSlice,
  offlineCacheSlice,
  recentProductsSlice,
  settingsSlice,
  verificationsSlice,
);

export type RootState = ReturnType<typeof rootReducer>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, StoreServices, UnknownAction>;
