import { decodeJwt } from 'jose';
import { expect } from 'vitest';

import { createDatabase } from '../../src/db/database.ts';
import {
  findAccountByEmail,
  updatePasswordHash,
} from '../../src/modules/auth/accountRepository.ts';
import { hashPassword } from '../../src/modules/auth/passwordHash.ts';
import { test } from '../support/apiTest.ts';
import { NEW_PASSWORD, receiveInvitation, signIn } from '../support/auth.ts';
import { createTestMember, createTestOrganisation, generateEmail } from '../support/builders.ts';
import { waitForBlockedStatements } from '../support/concurrency.ts';
import { deactivateMember } from '../support/revocation.ts';

test('returns an access token with the member, organisation and role', async ({
  server,
  organisation,
  manager,
}) => {
  const { body } = await signIn(server, manager.email);

  expect(decodeJwt(body.accessToken)).toMatchObject({
    sub: manager.id,
    orgId: organisation.id,
    role: 'manager',
    sid: expect.any(String),
  });
});

test('ignores case and surrounding spaces in the email', async ({ server, organisation }) => {
  const member = await createTestMember(organisation, { email: 'owner@example.com' });

  const { body } = await signIn(server, ' Owner@Example.com ');

  expect(decodeJwt(body.accessToken).sub).toBe(member.id);
});

test('distinguishes emails that differ only by an accent', async ({ server, organisation }) => {
  await createTestMember(organisation, { email: 'josé@example.com' });

  expect((await signIn(server, 'josé@example.com')).status).toBe(200);
  expect((await signIn(server, 'jose@example.com')).status).toBe(401);
});

test('returns the same problem for a wrong password, an unknown email and an account without a password', async ({
  server,
  organisation,
  employee,
}) => {
  const invitation = await receiveInvitation(organisation);

  const { body } = await signIn(server, employee.email, 'wrong-password');

  expect(body).toMatchObject({ status: 401, code: 'INVALID_CREDENTIALS' });
  expect((await signIn(server, generateEmail())).body).toEqual(body);
  expect((await signIn(server, invitation.email)).body).toEqual(body);
});

test('returns NO_BUSINESS_ACCOUNT for a deactivated member', async ({
  server,
  organisation,
  employee,
}) => {
  await deactivateMember(organisation, employee);

  const { body } = await signIn(server, employee.email);

  expect(body).toMatchObject({ status: 403, code: 'NO_BUSINESS_ACCOUNT' });
});

test('opens the membership that was used last', async ({ server, timeSource, employee }) => {
  timeSource.setTime('2026-11-01T09:00:00Z');
  await createTestMember(await createTestOrganisation(server), { email: employee.email });

  const { body } = await signIn(server, employee.email);

  expect(decodeJwt(body.accessToken).sub).toBe(employee.id);
});

test('opens another membership when the last used one is deactivated', async ({
  server,
  timeSource,
  employee,
}) => {
  timeSource.advanceClock(1000);
  const secondOrganisation = await createTestOrganisation(server);
  const secondMember = await createTestMember(secondOrganisation, { email: employee.email });
  await deactivateMember(secondOrganisation, secondMember);

  const { body } = await signIn(server, employee.email);

  expect(decodeJwt(body.accessToken).sub).toBe(employee.id);
});

test('does not open a membership whose invitation link is unused', async ({
  server,
  organisation,
  employee,
}) => {
  await receiveInvitation(await createTestOrganisation(server), { email: employee.email });
  await deactivateMember(organisation, employee);

  expect((await signIn(server, employee.email)).body.code).toBe('NO_BUSINESS_ACCOUNT');
});

test('rejects the old password when a password change commits during the sign-in', async ({
  server,
  organisation,
  employee,
}) => {
  let pendingResponse;

  await organisation.runInScope(async (db) => {
    const account = await findAccountByEmail(db, employee.email);
    await updatePasswordHash(db, account.id, await hashPassword(NEW_PASSWORD));
    pendingResponse = signIn(server, employee.email);
    await waitForBlockedStatements(server, '%FROM accounts %FOR UPDATE');
  });

  expect((await pendingResponse).body.code).toBe('INVALID_CREDENTIALS');
});

test('stores passwords as argon2id hashes', async ({ server, employee }) => {
  const account = await findAccountByEmail(createDatabase(server.pool), employee.email);

  expect(account.passwordHash).toMatch(/^\$argon2id\$/);
});
