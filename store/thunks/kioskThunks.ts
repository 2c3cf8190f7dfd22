import { createAsyncThunk } from '@reduxjs/toolkit';

import { convertToApiFailure } from '@/services/http/failures';

import type { CreatedKiosk, CreateKioskApiArg } from '../api/generatedApi';
import type { AppThunk, RootState } from '../rootReducer';
import { kioskModeEntered, signedOut } from '../slices/authSlice';
import type { StoreServices } from '../storeServices';

import { clearApiCache, clearAuthSession } from './authThunks';

// Both requests bypass RTK Query, which aborts its mutations when the device's credential ends.

/** Exchanges the auth session for a kiosk credential. */
export const enterKioskMode = createAsyncThunk<
  void,
  CreateKioskApiArg['body'],
  { state: RootState; extra: StoreServices }
>('kiosk/enter', async (body, { dispatch, extra: { httpClient, tokenStore }, rejectWithValue }) => {
  try {
    const { data } = await httpClient.post<CreatedKiosk>('/kiosks', body);
    const kiosk = { kioskName: data.name, storeName: data.storeName };
    tokenStore.setKioskSession({ credential: data.credential, kiosk });
    dispatch(signedOut(null));
    dispatch(kioskModeEntered(kiosk));
    dispatch(clearApiCache());
    return undefined;
  } catch (error) {
    return rejectWithValue(convertToApiFailure(error));
  }
});

/** Does not wait for the server. If the request fails, the kiosk stays listed until it is revoked. */
export function exitKioskMode(): AppThunk {
  return (dispatch, _getState, { httpClient }) => {
    httpClient.delete('/kiosk').catch(() => undefined);
    dispatch(clearAuthSession(null));
  };
}
