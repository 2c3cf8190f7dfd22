import { decodeJwt, UnsecuredJWT } from 'jose';
import { describe, expect } from 'vitest';

import { MS_PER_DAY } from '../../src/domain/timeUnits.ts';
import { signAccessToken } from '../../src/modules/auth/accessToken.ts';
import { test } from '../support/apiTest.ts';
import { fetchProfile, refreshTokens, signIn } from '../support/auth.ts';
import { runConcurrently } from '../support/concurrency.ts';
import { deactivateMember, demoteMember } from '../support/revocation.ts';

describe('access token', () => {
  test.for([
    ['2026-11-02T09:14:59Z', 200],
    ['2026-11-02T09:15:00Z', 401],
  ])(
    'issued at 09:00 and used at %s gives status %i',
    async ([time, expectedStatus], { server, timeSource, employee }) => {
      const { body } = await signIn(server, employee.email);
      timeSource.setTime(time);

      expect((await fetchProfile(server, body.accessToken)).status).toBe(expectedStatus);
    },
  );

  test('is rejected when another secret signed it', async ({ server, timeSource, owner }) => {
    const claims = decodeJwt(await owner.getAccessToken());
    const accessToken = await signAccessToken(claims, 'x'.repeat(32), timeSource.getCurrentTime());

    expect((await fetchProfile(server, accessToken)).body.code).toBe('INVALID_TOKEN');
  });

  test('is rejected when it is unsigned', async ({ server, owner }) => {
    const accessToken = new UnsecuredJWT(decodeJwt(await owner.getAccessToken())).encode();

    expect((await fetchProfile(server, accessToken)).body.code).toBe('INVALID_TOKEN');
  });

  test('gives NO_BUSINESS_ACCOUNT on the first request after deactivation', async ({
    organisation,
    employee,
  }) => {
    await deactivateMember(organisation, employee);

    expect((await employee.get('/me')).body.code).toBe('NO_BUSINESS_ACCOUNT');
  });
});

describe('POST /auth/refresh', () => {
  test('returns a new refresh token and a valid access token', async ({ server, employee }) => {
    const { body } = await refreshTokens(server, employee.refreshToken);

    expect(body.refreshToken).not.toBe(employee.refreshToken);
    expect((await fetchProfile(server, body.accessToken)).body.member.id).toBe(employee.id);
  });

  test('accepts a repeat an hour after a lost reply', async ({ server, timeSource, employee }) => {
    await refreshTokens(server, employee.refreshToken);
    timeSource.setTime('2026-11-02T10:00:00Z');

    const { body } = await refreshTokens(server, employee.refreshToken);

    expect((await refreshTokens(server, body.refreshToken)).status).toBe(200);
  });

  test('accepts three concurrent uses of one token', async ({ server, employee }) => {
    const responses = await runConcurrently(3, () => refreshTokens(server, employee.refreshToken));

    expect(responses.map(({ status }) => status)).toEqual([200, 200, 200]);
  });

  test('ends the auth session when a token is reused after its successor', async ({
    server,
    employee,
  }) => {
    const { body: secondTokens } = await refreshTokens(server, employee.refreshToken);
    const { body: thirdTokens } = await refreshTokens(server, secondTokens.refreshToken);

    const { body } = await refreshTokens(server, employee.refreshToken);

    expect(body.code).toBe('INVALID_TOKEN');
    expect((await refreshTokens(server, thirdTokens.refreshToken)).status).toBe(401);
    expect((await fetchProfile(server, thirdTokens.accessToken)).status).toBe(401);
  });

  test('puts the current role in the new access token', async ({
    server,
    organisation,
    manager,
  }) => {
    await demoteMember(organisation, manager);

    const { body } = await refreshTokens(server, manager.refreshToken);

    expect(decodeJwt(body.accessToken).role).toBe('employee');
  });

  test('returns NO_BUSINESS_ACCOUNT for a deactivated member', async ({
    server,
    organisation,
    employee,
  }) => {
    await deactivateMember(organisation, employee);

    const { body } = await refreshTokens(server, employee.refreshToken);

    expect(body.code).toBe('NO_BUSINESS_ACCOUNT');
  });

  test('rejects a token after 90 idle days', async ({ server, timeSource, employee }) => {
    timeSource.advanceClock(90 * MS_PER_DAY);

    expect((await refreshTokens(server, employee.refreshToken)).body.code).toBe('INVALID_TOKEN');
  });

  test('restarts the idle timeout', async ({ server, timeSource, employee }) => {
    timeSource.advanceClock(89 * MS_PER_DAY);
    const { body } = await refreshTokens(server, employee.refreshToken);
    timeSource.advanceClock(89 * MS_PER_DAY);

    expect((await refreshTokens(server, body.refreshToken)).status).toBe(200);
  });
});

describe('POST /auth/logout', () => {
  test('invalidates the access token and the refresh token', async ({ server, employee }) => {
    await employee.post('/auth/logout', { refreshToken: employee.refreshToken });

    expect((await employee.get('/me')).status).toBe(401);
    expect((await refreshTokens(server, employee.refreshToken)).status).toBe(401);
  });

  test('leaves other devices signed in', async ({ server, anonymousClient, employee }) => {
    const { body } = await signIn(server, employee.email);

    await anonymousClient.post('/auth/logout', { refreshToken: body.refreshToken });

    expect((await employee.get('/me')).status).toBe(200);
  });

  test('succeeds for an unknown token', async ({ anonymousClient }) => {
    const { status } = await anonymousClient.post('/auth/logout', { refreshToken: 'unknown' });

    expect(status).toBe(204);
  });
});
