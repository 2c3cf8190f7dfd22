import type { SignOutReason } from '@/services/http/createHttpClient';
import { decodeIdentity } from '@/services/http/tokenStore';

import { api, type AuthTokens } from '../api/generatedApi';
import type { AppThunk } from '../rootReducer';
import { kioskModeEntered, signedIn, signedOut } from '../slices/authSlice';

/** `resetApiState` also resets the online and foreground flags, so they are restored after it. */
export function clearApiCache(): AppThunk {
  return (dispatch, getState) => {
    const { online, focused } = getState().api.config;
    const { onOnline, onOffline, onFocus, onFocusLost } = api.internalActions;
    dispatch(api.util.resetApiState());
    dispatch(online ? onOnline() : onOffline());
    dispatch(focused ? onFocus() : onFocusLost());
  };
}

/** Resumes the auth session or the kiosk mode that the device has stored. */
export function restoreSession(): AppThunk {
  return (dispatch, getState, { tokenStore }) => {
    const tokens = tokenStore.getTokens();
    const kioskSession = tokenStore.getKioskSession();
    if (tokens) {
      const identity = decodeIdentity(tokens.accessToken);
      const cachedMember = getState().offlineCache.profile?.member;
      // The stored token can predate a role change that the cached profile already has.
      const { role } = cachedMember?.id === identity.memberId ? cachedMember : identity;
      dispatch(signedIn({ ...identity, role }));
    }
    if (kioskSession) dispatch(kioskModeEntered(kioskSession.kiosk));
  };
}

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
    dispatch(clearApiCache());
    if (previousTokens) dispatch(revokeAuthSession(previousTokens));
  };
}

/** Removes the auth session or kiosk credential, and its cached data, from this device. */
export function clearAuthSession(reason: SignOutReason | null): AppThunk {
  return (dispatch, _getState, { tokenStore }) => {
    tokenStore.setTokens(null);
    dispatch(signedOut(reason));
    dispatch(clearApiCache());
  };
}

export function signOut(): AppThunk {
  return (dispatch, _getState, { tokenStore }) => {
    const tokens = tokenStore.getTokens();
    dispatch(clearAuthSession(null));
    if (tokens) dispatch(revokeAuthSession(tokens));
  };
}
