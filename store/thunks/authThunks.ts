import type { SignOutReason } from '@/services/http/createHttpClient';
import { decodeIdentity } from '@/services/http/tokenStore';

import { api, type AuthTokens } from '../api/generatedApi';
import type { AppThunk } from '../rootReducer';
import { signedIn, signedOut } from '../slices/authSlice';

/** Replaces the current auth session, if any, with that of `tokens`. */
export function startAuthSession(tokens: AuthTokens): AppThunk {
  return (dispatch, _getState, { tokenStore }) => {
    tokenStore.setTokens(tokens);
    dispatch(signedIn(decodeIdentity(tokens.accessToken)));
    dispatch(api.util.resetApiState());
  };
}

/** Removes the auth session and its cached data from this device. */
export function clearAuthSession(reason: SignOutReason | null): AppThunk {
  return (dispatch, _getState, { tokenStore }) => {
    tokenStore.setTokens(null);
    dispatch(signedOut(reason));
    dispatch(api.util.resetApiState());
  };
}

/** Does not wait for the server, so that signing out also works offline. */
export function signOut(): AppThunk {
  return (dispatch, _getState, { tokenStore }) => {
    const refreshToken = tokenStore.getTokens()?.refreshToken;
    dispatch(clearAuthSession(null));
    if (refreshToken)
      void dispatch(api.endpoints.signOut.initiate({ body: { refreshToken } }, { track: false }));
  };
}
