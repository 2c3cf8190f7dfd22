import { describe, expect } from 'vitest';

import { test } from '../support/apiTest.ts';
import {
  fetchProfile,
  inspectLink,
  NEW_PASSWORD,
  receiveInvitation,
  requestLinkMail,
  setPassword,
  signIn,
} from '../support/auth.ts';
import { createTestOrganisation, TEST_PASSWORD } from '../support/builders.ts';
import { deactivateMember } from '../support/revocation.ts';

async function inviteToNewOrganisation(server, { email }) {
  return receiveInvitation(await createTestOrganisation(server, { name: 'Bloom Bakery' }), {
    email,
  });
}

describe('invitation of a new account', () => {
  test('is described with its organisation', async ({ server, organisation }) => {
    const { token, email } = await receiveInvitation(organisation);

    expect((await inspectLink(server, token)).body).toEqual({
      email,
      organisationName: 'Corner & Co',
      requiresCurrentPassword: false,
    });
  });

  test('is not consumed by an inspection', async ({ server, organisation }) => {
    const { token } = await receiveInvitation(organisation);

    await inspectLink(server, token);

    expect((await setPassword(server, token)).status).toBe(200);
  });

  test('signs the invited member in', async ({ server, organisation }) => {
    const { token, id } = await receiveInvitation(organisation);

    const { body } = await setPassword(server, token);

    expect((await fetchProfile(server, body.accessToken)).body.member.id).toBe(id);
  });

  test('sets the password for later sign-ins', async ({ server, organisation }) => {
    const { token, email } = await receiveInvitation(organisation);

    await setPassword(server, token, NEW_PASSWORD);

    expect((await signIn(server, email, NEW_PASSWORD)).status).toBe(200);
  });

  test('works once', async ({ server, organisation }) => {
    const { token } = await receiveInvitation(organisation);
    await setPassword(server, token);

    expect((await setPassword(server, token)).body.code).toBe('INVALID_LINK');
  });

  test.for([
    ['2026-11-09T08:59:59Z', 200],
    ['2026-11-09T09:00:00Z', 401],
  ])(
    'sent on 2 November and used at %s gives status %i',
    async ([time, expectedStatus], { server, timeSource, organisation }) => {
      const { token } = await receiveInvitation(organisation);
      timeSource.setTime(time);

      expect((await setPassword(server, token)).status).toBe(expectedStatus);
    },
  );

  test('is sent again by "Forgot password"', async ({ server, organisation }) => {
    const { email } = await receiveInvitation(organisation);

    expect((await requestLinkMail(server, email)).subject).toBe('Join Corner & Co on Awning');
  });

  test('gives NO_BUSINESS_ACCOUNT after deactivation', async ({ server, organisation }) => {
    const invitation = await receiveInvitation(organisation);
    await deactivateMember(organisation, invitation);

    expect((await setPassword(server, invitation.token)).body.code).toBe('NO_BUSINESS_ACCOUNT');
  });

  test("is not cancelled by another organisation's invitation", async ({
    server,
    organisation,
  }) => {
    const invitation = await receiveInvitation(organisation);

    await inviteToNewOrganisation(server, invitation);

    expect((await setPassword(server, invitation.token)).status).toBe(200);
  });
});

describe('invitation of an account that has a password', () => {
  test('is described as requiring that password', async ({ server, employee }) => {
    const { token } = await inviteToNewOrganisation(server, employee);

    expect((await inspectLink(server, token)).body.requiresCurrentPassword).toBe(true);
  });

  test('opens the inviting organisation with that password', async ({ server, employee }) => {
    const { token } = await inviteToNewOrganisation(server, employee);

    const { body } = await setPassword(server, token, TEST_PASSWORD);

    const { body: profile } = await fetchProfile(server, body.accessToken);
    expect(profile.organisation.name).toBe('Bloom Bakery');
  });

  test('leaves the existing auth sessions valid', async ({ server, employee }) => {
    const { token } = await inviteToNewOrganisation(server, employee);

    await setPassword(server, token, TEST_PASSWORD);

    expect((await employee.get('/me')).status).toBe(200);
  });

  test('cannot change the password', async ({ server, employee }) => {
    const { token } = await inviteToNewOrganisation(server, employee);

    const { body } = await setPassword(server, token, NEW_PASSWORD);

    expect(body).toMatchObject({ code: 'INVALID_CREDENTIALS', errors: [{ path: 'password' }] });
    expect((await signIn(server, employee.email, TEST_PASSWORD)).status).toBe(200);
  });

  test('stays valid after a wrong password', async ({ server, employee }) => {
    const { token } = await inviteToNewOrganisation(server, employee);

    await setPassword(server, token, 'wrong-password');

    expect((await setPassword(server, token, TEST_PASSWORD)).status).toBe(200);
  });
});
