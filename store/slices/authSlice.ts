import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { SignOutReason } from '@/services/http/createHttpClient';
import type { Identity } from '@/services/http/tokenStore';

import { api } from '../api/generatedApi';

interface AuthState {
  identity: Identity | null;
  /** Why the server ended the last auth session; null if the user signed out. */
  signOutReason: SignOutReason | null;
}

const initialState: AuthState = { identity: null, signOutReason: null };

export const authSlice = createSlice({
  name: 'auth',
  initialState,
  reducers: {
    signedIn: (_state, { payload }: PayloadAction<Identity>) => ({
      identity: payload,
      signOutReason: null,
    }),
    signedOut: (_state, { payload }: PayloadAction<SignOutReason | null>) => ({
      identity: null,
      signOutReason: payload,
    }),
  },
  extraReducers: (builder) => {
    // The token's role is up to 15 minutes old; the profile has the current one.
    builder.addMatcher(api.endpoints.getProfile.matchFulfilled, ({ identity }, { payload }) => {
      if (identity?.memberId === payload.member.id) identity.role = payload.member.role;
    });
  },
});

export const { signedIn, signedOut } = authSlice.actions;
