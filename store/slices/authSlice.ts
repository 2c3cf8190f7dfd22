import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { SignOutReason } from '@/services/http/createHttpClient';
import type { Identity, KioskIdentity } from '@/services/http/tokenStore';

import { api } from '../api/generatedApi';

interface AuthState {
  identity: Identity | null;
  /** Set while the device is in kiosk mode, when `identity` is null. */
  kiosk: KioskIdentity | null;
  /** Why the server ended the last auth session or kiosk; null if the user signed out. */
  signOutReason: SignOutReason | null;
}

const initialState: AuthState = { identity: null, kiosk: null, signOutReason: null };

export const authSlice = createSlice({
  name: 'auth',
  initialState,
  reducers: {
    signedIn: (_state, { payload }: PayloadAction<Identity>) => ({
      ...initialState,
      identity: payload,
    }),
    signedOut: (_state, { payload }: PayloadAction<SignOutReason | null>) => ({
      ...initialState,
      signOutReason: payload,
    }),
    kioskModeEntered: (_state, { payload }: PayloadAction<KioskIdentity>) => ({
      ...initialState,
      kiosk: payload,
    }),
  },
  extraReducers: (builder) => {
    // The token's role is up to 15 minutes old; the profile has the current one.
    builder.addMatcher(api.endpoints.getProfile.matchFulfilled, ({ identity }, { payload }) => {
      if (identity?.memberId === payload.member.id) identity.role = payload.member.role;
    });
  },
});

export const { signedIn, signedOut, kioskModeEntered } = authSlice.actions;

export function selectIsKiosk({ auth }: { auth: AuthState }): boolean {
  return auth.kiosk !== null;
}
