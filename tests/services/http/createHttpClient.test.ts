import { issueTokens } from '@/dev/fake-api/tokens';
import { createHttpClient } from '@/services/http/createHttpClient';
import { convertToApiFailure } from '@/services/http/failures';
import { createTokenStore } from '@/services/http/tokenStore';

import { startFakeBackend } from '../../support/fakeBackend';
import { createMemoryStorage } from '../../support/stubDevice';

const onSessionRejected = jest.fn();
let backend;
let tokenStore;
let client;

beforeEach(async () => {
  backend = await startFakeBackend();
  tokenStore = createTokenStore(createMemoryStorage());
  tokenStore.setTokens(issueTokens(backend.state, backend.employee));
  client = createHttpClient({ apiUrl: backend.url, tokenStore, onSessionRejected });
});

afterEach(() => backend.stop());

/** The fake accepts only access tokens whose header is `fake`. */
function expireAccessToken(tokens) {
  return { ...tokens, accessToken: tokens.accessToken.replace('fake', 'expired') };
}

/** Resolves to the reply or to the failure. */
function requestProfile(options?) {
  return client.get('/me', options).catch(convertToApiFailure);
}

function getStatuses(operationId) {
  return backend.getExchanges(operationId).map(({ status }) => status);
}

describe('with an expired access token', () => {
  beforeEach(() => tokenStore.setTokens(expireAccessToken(tokenStore.getTokens())));

  test('three requests share one refresh and are retried once each', async () => {
    await Promise.all([requestProfile(), requestProfile(), requestProfile()]);

    expect(getStatuses('refreshAuthSession')).toEqual([200]);
    expect(getStatuses('getProfile').sort()).toEqual([200, 200, 200, 401, 401, 401]);
    expect(onSessionRejected).not.toHaveBeenCalled();
  });

  test('a later request uses the refreshed token', async () => {
    await requestProfile();

    await requestProfile();

    expect(getStatuses('getProfile')).toEqual([401, 200, 200]);
  });

  test('a refresh whose reply was lost is repeated by the next request', async () => {
    backend.faults.set('refreshAuthSession', { disconnect: 'after' });
    await requestProfile();
    backend.faults.clear();

    expect(await requestProfile()).toMatchObject({ status: 200 });
    expect(onSessionRejected).not.toHaveBeenCalled();
  });

  test.each([
    ['NETWORK_ERROR', { disconnect: 'before' }],
    ['INTERNAL_ERROR', { errorCode: 'INTERNAL_ERROR' }],
    ['SERVICE_UNAVAILABLE', { errorCode: 'SERVICE_UNAVAILABLE' }],
  ])('a refresh that fails with %s keeps the auth session', async (code, fault) => {
    backend.faults.set('refreshAuthSession', fault);

    expect(await requestProfile()).toMatchObject({ code, isTransient: true });
    expect(onSessionRejected).not.toHaveBeenCalled();
  });

  test('a rejected refresh ends the auth session', async () => {
    backend.faults.set('refreshAuthSession', { errorCode: 'INVALID_TOKEN' });

    await requestProfile();

    expect(onSessionRejected).toHaveBeenCalledWith('INVALID_TOKEN');
  });

  test('a refresh that finishes after a sign-out stores no tokens', async () => {
    const { refreshAuthSession } = backend.handlers;
    backend.handlers.refreshAuthSession = (request) => {
      tokenStore.setTokens(null);
      return refreshAuthSession(request);
    };

    await requestProfile();

    expect(tokenStore.getTokens()).toBeNull();
  });

  test('a request is not retried as the next member to sign in', async () => {
    const request = requestProfile();
    tokenStore.setTokens(issueTokens(backend.state, backend.owner));

    await request;

    expect(getStatuses('getProfile')).toEqual([401]);
    expect(onSessionRejected).not.toHaveBeenCalled();
  });
});

test('a rejected retry ends the auth session without a second refresh', async () => {
  backend.faults.set('getProfile', { errorCode: 'INVALID_TOKEN' });

  await requestProfile();

  expect(getStatuses('refreshAuthSession')).toEqual([200]);
  expect(onSessionRejected).toHaveBeenCalledWith('INVALID_TOKEN');
});

test('deactivation ends the auth session', async () => {
  backend.employee.active = false;

  await requestProfile();

  expect(onSessionRejected).toHaveBeenCalledWith('NO_BUSINESS_ACCOUNT');
});

test("another account's NO_BUSINESS_ACCOUNT keeps the auth session", async () => {
  backend.faults.set('inspectEmailLink', { errorCode: 'NO_BUSINESS_ACCOUNT' });

  await expect(client.post('/auth/inspect-link', { token: 'invitation' })).rejects.toThrow('403');

  expect(onSessionRejected).not.toHaveBeenCalled();
});

test.each(['FORBIDDEN', 'INTERNAL_ERROR'])('%s keeps the auth session', async (errorCode) => {
  backend.faults.set('getProfile', { errorCode });

  expect(await requestProfile()).toMatchObject({ code: errorCode });
  expect(onSessionRejected).not.toHaveBeenCalled();
});

test('a reply that exceeds the timeout is a transient TIMEOUT', async () => {
  backend.faults.set('getProfile', { delayMs: 60_000 });

  expect(await requestProfile({ timeout: 20 })).toEqual({ code: 'TIMEOUT', isTransient: true });
});

test('an error page without a problem code is a transient failure', async () => {
  expect(await client.get('/unknown-path').catch(convertToApiFailure)).toEqual({
    code: 'SERVICE_UNAVAILABLE',
    isTransient: true,
  });
});
