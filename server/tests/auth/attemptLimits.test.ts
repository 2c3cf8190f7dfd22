import supertest from 'supertest';
import { expect, onTestFinished, vi } from 'vitest';

import { createApp } from '../../src/app.ts';
import { countResetRequest, limitPasswordAttempts } from '../../src/modules/auth/attemptLimits.ts';
import { test } from '../support/apiTest.ts';
import {
  NEW_PASSWORD,
  receiveInvitation,
  requestLinkMail,
  requestReset,
  setPassword,
  signIn,
} from '../support/auth.ts';
import { createTestOrganisation, generateEmail, TEST_PASSWORD } from '../support/builders.ts';
import { getSortedStatuses, runConcurrently } from '../support/concurrency.ts';

function failSignIns(server, email, attemptCount) {
  return runConcurrently(attemptCount, () => signIn(server, email, 'wrong-password'));
}

/** Counts failures for distinct emails, without the cost of hashing a password for each. */
function recordIpFailures(server, clientIp, attemptCount) {
  const rejectPassword = () => Promise.reject(new Error('password is incorrect'));
  return runConcurrently(attemptCount, () =>
    expect(
      limitPasswordAttempts(server, { email: generateEmail(), clientIp }, rejectPassword),
    ).rejects.toThrow('password is incorrect'),
  );
}

function signInThroughProxy(server, { email, clientIp, trustedProxyCount = 1 }) {
  const app = createApp({
    ...server,
    config: { ...server.config, TRUST_PROXY: trustedProxyCount },
  });
  return supertest(app)
    .post('/auth/login')
    .set('X-Forwarded-For', clientIp)
    .send({ email, password: TEST_PASSWORD });
}

test('blocks the correct password after 10 failures for an email', async ({ server, employee }) => {
  await failSignIns(server, employee.email, 10);

  const { body } = await signIn(server, employee.email);

  expect(body).toMatchObject({ status: 429, code: 'TOO_MANY_ATTEMPTS' });
});

test('checks only 10 of 15 concurrent attempts, also for an unknown email', async ({ server }) => {
  const responses = await failSignIns(server, generateEmail(), 15);

  expect(responses.filter(({ status }) => status === 401)).toHaveLength(10);
  expect(responses.filter(({ status }) => status === 429)).toHaveLength(5);
});

test('does not block another email at the same IP address', async ({
  server,
  employee,
  manager,
}) => {
  await failSignIns(server, employee.email, 11);

  expect((await signIn(server, manager.email)).status).toBe(200);
});

test('clears the failure count on a successful sign-in', async ({ server, employee }) => {
  await failSignIns(server, employee.email, 9);
  await signIn(server, employee.email);

  expect((await signIn(server, employee.email, 'wrong-password')).status).toBe(401);
});

test('clears the failure count on a password reset', async ({ server, employee }) => {
  await failSignIns(server, employee.email, 10);
  const { token } = await requestLinkMail(server, employee.email);
  await setPassword(server, token, NEW_PASSWORD);

  expect((await signIn(server, employee.email, NEW_PASSWORD)).status).toBe(200);
});

test('clears the failure count after 15 minutes', async ({ server, employee }) => {
  await failSignIns(server, employee.email, 10);
  // rate-limiter-flexible reads the system clock.
  vi.setSystemTime(Date.now() + 15 * 60_000);
  onTestFinished(() => void vi.useRealTimers());

  expect((await signIn(server, employee.email)).status).toBe(200);
});

test('limits password attempts through an invitation link', async ({ server, employee }) => {
  const { email } = employee;
  const { token } = await receiveInvitation(await createTestOrganisation(server), { email });
  await runConcurrently(10, () => setPassword(server, token, 'wrong-password'));

  expect((await setPassword(server, token, TEST_PASSWORD)).status).toBe(429);
});

test('blocks only the forwarded IP address that has failed 200 times', async ({
  server,
  employee,
}) => {
  const { email } = employee;
  await recordIpFailures(server, '192.0.2.1', 200);

  expect((await signInThroughProxy(server, { email, clientIp: '192.0.2.1' })).status).toBe(429);
  expect((await signInThroughProxy(server, { email, clientIp: '192.0.2.2' })).status).toBe(200);
});

test('does not count successful sign-ins against the IP address', async ({ server, employee }) => {
  const source = { email: employee.email, clientIp: '192.0.2.3' };
  await recordIpFailures(server, source.clientIp, 199);
  await signInThroughProxy(server, source);

  expect((await signInThroughProxy(server, source)).status).toBe(200);
});

test('ignores X-Forwarded-For when no proxy is trusted', async ({ server, employee }) => {
  const source = { email: employee.email, clientIp: '192.0.2.4', trustedProxyCount: 0 };
  await recordIpFailures(server, source.clientIp, 200);

  expect((await signInThroughProxy(server, source)).status).toBe(200);
});

test('accepts five reset requests for an email', async ({ server }) => {
  const email = generateEmail();

  const responses = await runConcurrently(6, () => requestReset(server, email));

  expect(getSortedStatuses(responses)).toEqual([204, 204, 204, 204, 204, 429]);
});

test('accepts 100 reset requests from an IP address', async ({ server }) => {
  const countRequest = () =>
    countResetRequest(server, { email: generateEmail(), clientIp: '192.0.2.5' });
  await runConcurrently(100, countRequest);

  await expect(countRequest()).rejects.toMatchObject({ code: 'TOO_MANY_ATTEMPTS' });
});
