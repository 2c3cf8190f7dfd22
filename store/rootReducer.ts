import { combineSlices, type ThunkAction, type UnknownAction } from '@reduxjs/toolkit';

import { baseApi } from './api/baseApi';
import { authSlice } from './slices/authSlice';
import { offlineCacheSlice } from './slices/offlineCacheSlice';
import { settingsSlice } from './slices/settingsSlice';
import type { StoreServices } from './storeServices';

export const rootReducer = combineSlices(baseApi, authSlice, offlineCacheSlice, settingsSlice);

export type RootState = ReturnType<typeof rootReducer>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, StoreServices, UnknownAction>;
