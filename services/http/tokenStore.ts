import { jwtDecode } from 'jwt-decode';

import type { AuthTokens, KioskStationState, Role } from '@/types/api';

import type { KeyValueStorage } from '../device/types';

const STORAGE_KEY = 'authTokens';

export interface Identity {
  authSessionId: string;
  memberId: string;
  orgId: string;
  role: Role;
}

export type KioskIdentity = Pick<KioskStationState, 'kioskName' | 'storeName'>;

interface KioskSession {
  credential: string;
  kiosk: KioskIdentity;
}

/** Holds a member's tokens or a kiosk session, never both: each setter replaces what is stored. */
export interface TokenStore {
  getTokens: () => AuthTokens | null;
  setTokens: (tokens: AuthTokens | null) => void;
  getKioskSession: () => KioskSession | null;
  setKioskSession: (kioskSession: KioskSession) => void;
}

type StoredSession = AuthTokens | KioskSession | null;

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
  let session = JSON.parse(secureStorage.getItem(STORAGE_KEY) ?? 'null') as StoredSession;

  function replaceSession(nextSession: StoredSession): void {
    session = nextSession;
    if (session) secureStorage.setItem(STORAGE_KEY, JSON.stringify(session));
    else secureStorage.removeItem(STORAGE_KEY);
  }

  return {
    getTokens: () => (session && 'accessToken' in session ? session : null),
    setTokens: replaceSession,
    getKioskSession: () => (session && 'credential' in session ? session : null),
    setKioskSession: replaceSession,
  };
}
