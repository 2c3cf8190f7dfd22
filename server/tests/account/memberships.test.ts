import { describe, expect } from 'vitest';

import { test as apiTest } from '../support/apiTest.ts';
import { createSessionClient, signInOnNewDevice } from '../support/auth.ts';
import { createTestMember } from '../support/builders.ts';
import { acceptInvitation, editMember, inviteTestMember } from '../support/members.ts';

/** `bakeryManager` is the membership of `employee`'s account in the other business. */
const test = apiTest.extend({
  bakeryManager: async ({ employee, otherBusiness }, use) => {
    const { organisation } = otherBusiness;
    const member = await createTestMember(organisation, { email: employee.email, role: 'manager' });
    await use({ ...member, orgId: organisation.id });
  },
});

function switchOrganisation(client, orgId) {
  return client.post('/me/switch-organisation', { orgId });
}

async function fetchOrganisationNames(member) {
  const response = await member.get('/me/memberships');
  return response.body.memberships.map(({ organisationName }) => organisationName);
}

describe('GET /me/memberships', () => {
  test('lists memberships by name and marks the current one', async ({
    business,
    bakeryManager,
  }) => {
    const response = await business.employee.get('/me/memberships');

    expect(response.body.memberships).toEqual([
      {
        orgId: bakeryManager.orgId,
        organisationName: 'Bloom Bakery',
        role: 'manager',
        current: false,
      },
      {
        orgId: business.organisation.id,
        organisationName: 'Corner & Co',
        role: 'employee',
        current: true,
      },
    ]);
  });

  test('lists an invitation only once it is accepted', async ({
    server,
    employee,
    otherBusiness,
  }) => {
    const invitedMember = await inviteTestMember(otherBusiness, { email: employee.email });
    expect(await fetchOrganisationNames(employee)).toEqual(['Corner & Co']);

    await acceptInvitation(server, invitedMember);

    expect(await fetchOrganisationNames(employee)).toEqual(['Bloom Bakery', 'Corner & Co']);
  });

  test('omits a deactivated membership', async ({ owner, employee, bakeryManager }) => {
    await editMember(owner, employee, { active: false });

    expect(await fetchOrganisationNames(bakeryManager)).toEqual(['Bloom Bakery']);
  });
});

describe('POST /me/switch-organisation', () => {
  test('returns tokens for the other membership', async ({ server, employee, bakeryManager }) => {
    const response = await switchOrganisation(employee, bakeryManager.orgId);

    const { body: profile } = await createSessionClient(server, response).get('/me');
    expect(profile).toMatchObject({
      member: { role: 'manager' },
      organisation: { name: 'Bloom Bakery' },
    });
  });

  test('makes the next sign-in open that membership', async ({
    server,
    organisation,
    bakeryManager,
  }) => {
    server.timeSource.advanceClock(1000);

    await switchOrganisation(bakeryManager, organisation.id);

    const client = await signInOnNewDevice(server, bakeryManager);
    expect((await client.get('/me')).body.organisation.name).toBe('Corner & Co');
  });

  test('can be repeated after a lost reply', async ({ employee, bakeryManager }) => {
    await switchOrganisation(employee, bakeryManager.orgId);

    expect((await switchOrganisation(employee, bakeryManager.orgId)).status).toBe(200);
  });

  test('returns NOT_FOUND without a membership', async ({ owner, otherBusiness }) => {
    const response = await switchOrganisation(owner, otherBusiness.organisation.id);

    expect(response.body.code).toBe('NOT_FOUND');
  });

  test('returns NOT_FOUND for an unaccepted invitation', async ({ employee, otherBusiness }) => {
    await inviteTestMember(otherBusiness, { email: employee.email });

    const response = await switchOrganisation(employee, otherBusiness.organisation.id);

    expect(response.body.code).toBe('NOT_FOUND');
  });

  test('returns NOT_FOUND for a deactivated membership', async ({ business, bakeryManager }) => {
    await editMember(business.owner, business.employee, { active: false });

    const response = await switchOrganisation(bakeryManager, business.organisation.id);

    expect(response.body.code).toBe('NOT_FOUND');
  });
});

describe('switching to a membership that was signed out everywhere', () => {
  async function signOutEmployee({ organisation, owner, employee }) {
    await owner.post(`/members/${employee.id}/sign-out`);
    organisation.server.timeSource.advanceClock(1000);
  }

  test('is refused for an earlier auth session', async ({ business, bakeryManager }) => {
    await signOutEmployee(business);

    const response = await switchOrganisation(bakeryManager, business.organisation.id);

    expect(response.body.code).toBe('SIGN_IN_REQUIRED');
  });

  test('is refused for an auth session derived from an earlier one', async ({
    server,
    business,
    bakeryManager,
  }) => {
    await signOutEmployee(business);
    const client = createSessionClient(
      server,
      await switchOrganisation(bakeryManager, bakeryManager.orgId),
    );

    const response = await switchOrganisation(client, business.organisation.id);

    expect(response.body.code).toBe('SIGN_IN_REQUIRED');
  });

  test('succeeds after a new sign-in', async ({ server, business, bakeryManager }) => {
    await signOutEmployee(business);

    const client = await signInOnNewDevice(server, bakeryManager);

    expect((await switchOrganisation(client, business.organisation.id)).status).toBe(200);
  });
});
