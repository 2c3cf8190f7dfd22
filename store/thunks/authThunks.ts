import type { SignOutReason } from '@/services/http/createHttpClient';
import { decodeIdentity } from '@/services/http/tokenStore';

import { api, type AuthTokens } from '../api/generatedApi';
import type { AppThunk } from '../rootReducer';
import { signedIn, signedOut } from '../slices/authSlice';

/** Ends an auth session on the server. Ignores the reply, so that signing out works offline. */
function revokeAuthSession({ refreshToken }: AuthTokens): AppThunk {
  return (dispatch) => {
    void dispatch(api.endpoints.signOut.initiate({ body: { refreshToken } }, { track: false }));
  };
}

/** Replaces the current auth session, if any, with that of `tokens`. */
export function startAuthSession(tokens: AuthTokens): AppThunk {
  return (dispatch, _getState, { tokenStore }) => {
    const previousTokens = tokenStore.getTokens();
    tokenStore.setTokens(tokens);
    dispatch(signedIn(decodeIdentity(tokens.accessToken)));
    dispatch(api.util.resetApiState());
    if (previousTokens) dispatch(revokeAuthSession(previousTokens));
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

export function signOut(): AppThunk {
  return (dispatch, _getState, { tokenStore }) => {
    const tokens = tokenStore.getTokens();
    dispatch(clearAuthSession(null));
    if (tokens) dispatch(revokeAuthSession(tokens));
  };
}
