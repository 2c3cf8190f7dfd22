import axios, { isAxiosError, type AxiosInstance } from 'axios';

import type { AuthTokens } from '@/types/api';

import { convertToApiFailure } from './failures';
import { decodeIdentity, type TokenStore } from './tokenStore';

const REQUEST_TIMEOUT_MS = 10_000;
const BEARER_PREFIX = 'Bearer ';

export type SignOutReason = 'INVALID_TOKEN' | 'NO_BUSINESS_ACCOUNT' | 'INVALID_KIOSK_CREDENTIAL';

interface HttpClientOptions {
  apiUrl: string;
  tokenStore: TokenStore;
  onSessionRejected: (reason: SignOutReason) => void;
}

function getSignOutReason(error: unknown): SignOutReason | undefined {
  const { code } = convertToApiFailure(error);
  return code === 'INVALID_TOKEN' || code === 'NO_BUSINESS_ACCOUNT' ? code : undefined;
}

/**
 * Creates a client that sends the access token or the kiosk credential. It answers the rejection
 * of an access token with one refresh and one retry.
 */
export function createHttpClient({
  apiUrl,
  tokenStore,
  onSessionRejected,
}: HttpClientOptions): AxiosInstance {
  const defaults = {
    baseURL: apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
  };
  const client = axios.create(defaults);
  const clientWithoutInterceptors = axios.create(defaults);
  /** By refresh token, so that requests that are rejected together share one refresh. */
  const pendingRefreshes = new Map<string, Promise<AuthTokens>>();

  /** Returns the stored tokens, unless the user has left the auth session of `accessToken`. */
  function findSessionTokens(accessToken: string): AuthTokens | undefined {
    const tokens = tokenStore.getTokens();
    if (!tokens) return undefined;
    const { authSessionId } = decodeIdentity(accessToken);
    return decodeIdentity(tokens.accessToken).authSessionId === authSessionId ? tokens : undefined;
  }

  function refreshTokens({ accessToken, refreshToken }: AuthTokens): Promise<AuthTokens> {
    const refresh =
      pendingRefreshes.get(refreshToken) ??
      clientWithoutInterceptors
        .post<AuthTokens>('/auth/refresh', { refreshToken })
        .then(({ data: tokens }) => {
          if (findSessionTokens(accessToken)) tokenStore.setTokens(tokens);
          return tokens;
        })
        .finally(() => pendingRefreshes.delete(refreshToken));
    pendingRefreshes.set(refreshToken, refresh);
    return refresh;
  }

  client.interceptors.request.use(
    (request) => {
      const token = tokenStore.getTokens()?.accessToken ?? tokenStore.getKioskSession()?.credential;
      if (token) request.headers.Authorization = BEARER_PREFIX + token;
      return request;
    },
    null,
    { synchronous: true },
  );

  client.interceptors.response.use(null, async (error: unknown) => {
    const request = isAxiosError(error) ? error.config : undefined;
    const authorization = request?.headers.Authorization;
    if (!request || typeof authorization !== 'string') throw error;

    const rejectedToken = authorization.slice(BEARER_PREFIX.length);
    const { code } = convertToApiFailure(error);
    const isKioskCredential = rejectedToken === tokenStore.getKioskSession()?.credential;
    if (isKioskCredential && code === 'INVALID_KIOSK_CREDENTIAL') onSessionRejected(code);

    const tokens = getSignOutReason(error) && findSessionTokens(rejectedToken);
    if (!tokens) throw error;

    function rejectSession(rejection: unknown): never {
      const reason = getSignOutReason(rejection);
      if (reason && findSessionTokens(rejectedToken)) onSessionRejected(reason);
      throw rejection;
    }

    // The refresh also reports a deactivated membership, so it decides both kinds of rejection.
    const { accessToken } =
      tokens.accessToken === rejectedToken
        ? await refreshTokens(tokens).catch(rejectSession)
        : tokens;
    if (code === 'NO_BUSINESS_ACCOUNT') throw error;

    request.headers.Authorization = BEARER_PREFIX + accessToken;
    return clientWithoutInterceptors.request(request).catch(rejectSession);
  });

  return client;
}
