import { jwtDecode } from 'jwt-decode';

import type { AuthTokens, Role } from '@/types/api';

import type { KeyValueStorage } from '../device/types';

const STORAGE_KEY = 'authTokens';

export interface Identity {
  authSessionId: string;
  memberId: string;
  orgId: string;
  role: Role;
}

export interface TokenStore {
  getTokens: () => AuthTokens | null;
  setTokens: (tokens: AuthTokens | null) => void;
}

export function decodeIdentity(accessToken: string): Identity {
  const { sid, sub, orgId, role } = jwtDecode<{
    sid: string;
    sub: string;
    orgId: string;
    role: Role;
  }>(accessToken);
  return { authSessionId: sid, memberId: sub, orgId, role };
}

/** The access token is stored too, so that the app knows who is signed in when it starts offline. */
export function createTokenStore(secureStorage: KeyValueStorage): TokenStore {
  let currentTokens = JSON.parse(secureStorage.getItem(STORAGE_KEY) ?? 'null') as AuthTokens | null;
  return {
    getTokens: () => currentTokens,
    setTokens(tokens) {
      currentTokens = tokens;
      if (tokens) secureStorage.setItem(STORAGE_KEY, JSON.stringify(tokens));
      else secureStorage.removeItem(STORAGE_KEY);
    },
  };
}
