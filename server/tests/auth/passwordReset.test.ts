import { expect } from 'vitest';

import { test } from '../support/apiTest.ts';
import {
  fetchProfile,
  inspectLink,
  NEW_PASSWORD,
  requestLinkMail,
  requestReset,
  setPassword,
  signIn,
} from '../support/auth.ts';
import {
  createTestMember,
  createTestOrganisation,
  generateEmail,
  TEST_PASSWORD,
} from '../support/builders.ts';
import { getSortedStatuses, runConcurrently } from '../support/concurrency.ts';
import { deactivateMember } from '../support/revocation.ts';

test('returns 204 for a known and an unknown email', async ({ server, employee }) => {
  expect((await requestReset(server, employee.email)).status).toBe(204);
  expect((await requestReset(server, generateEmail())).status).toBe(204);
});

test('sends no mail to an unknown email', async ({ server, employee }) => {
  await requestReset(server, 'unknown@example.com');
  // The queue is sent in order, so an earlier mail would arrive before this one.
  await requestLinkMail(server, employee.email);

  expect(server.mailer.messages.map(({ to }) => to)).not.toContain('unknown@example.com');
});

test('describes a reset link', async ({ server, employee }) => {
  const { token } = await requestLinkMail(server, employee.email);

  expect((await inspectLink(server, token)).body).toEqual({
    email: employee.email,
    organisationName: null,
    requiresCurrentPassword: false,
  });
});

test('replaces the password', async ({ server, employee }) => {
  const { token } = await requestLinkMail(server, employee.email);

  await setPassword(server, token, NEW_PASSWORD);

  expect((await signIn(server, employee.email, TEST_PASSWORD)).status).toBe(401);
  expect((await signIn(server, employee.email, NEW_PASSWORD)).status).toBe(200);
});

test('signs the member in', async ({ server, employee }) => {
  const { token } = await requestLinkMail(server, employee.email);

  const { body } = await setPassword(server, token);

  expect((await fetchProfile(server, body.accessToken)).body.member.id).toBe(employee.id);
});

test("ends the account's auth sessions in every organisation", async ({ server, employee }) => {
  const { email } = employee;
  const secondMember = await createTestMember(await createTestOrganisation(server), { email });
  const { token } = await requestLinkMail(server, email);

  await setPassword(server, token);

  expect((await employee.get('/me')).status).toBe(401);
  expect((await secondMember.get('/me')).status).toBe(401);
});

test('accepts one of five concurrent uses of a link', async ({ server, employee }) => {
  const { token } = await requestLinkMail(server, employee.email);

  const responses = await runConcurrently(5, () => setPassword(server, token));

  expect(getSortedStatuses(responses)).toEqual([200, 401, 401, 401, 401]);
});

test.for([
  ['2026-11-02T09:59:59Z', 200],
  ['2026-11-02T10:00:00Z', 401],
])(
  'a link sent at 09:00 and used at %s gives status %i',
  async ([time, expectedStatus], { server, timeSource, employee }) => {
    const { token } = await requestLinkMail(server, employee.email);
    timeSource.setTime(time);

    expect((await setPassword(server, token)).status).toBe(expectedStatus);
  },
);

test.for([8, 128])('accepts a password of %i characters', async (length, { server, employee }) => {
  const { token } = await requestLinkMail(server, employee.email);

  expect((await setPassword(server, token, 'p'.repeat(length))).status).toBe(200);
});

test.for([7, 129])(
  'rejects a password of %i characters and keeps the link valid',
  async (length, { server, employee }) => {
    const { token } = await requestLinkMail(server, employee.email);

    const { body } = await setPassword(server, token, 'p'.repeat(length));

    expect(body).toMatchObject({ code: 'VALIDATION_FAILED', errors: [{ path: 'password' }] });
    expect((await inspectLink(server, token)).status).toBe(200);
  },
);

test('treats composed and decomposed accents as one password', async ({ server, employee }) => {
  const { token } = await requestLinkMail(server, employee.email);

  await setPassword(server, token, 'cafe\u0301 au lait');

  expect((await signIn(server, employee.email, 'caf\u00e9 au lait')).status).toBe(200);
});

test('stores the password of a deactivated member without signing them in', async ({
  server,
  organisation,
  employee,
}) => {
  await deactivateMember(organisation, employee);
  const { token } = await requestLinkMail(server, employee.email);

  const { body } = await setPassword(server, token);

  expect(body.code).toBe('NO_BUSINESS_ACCOUNT');
  expect((await signIn(server, employee.email, TEST_PASSWORD)).status).toBe(401);
});
