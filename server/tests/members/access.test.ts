import { describe, expect } from 'vitest';

import { receiveMail, test } from '../support/apiTest.ts';
import { refreshTokens, signIn } from '../support/auth.ts';
import { createTestMember } from '../support/builders.ts';
import { fetchClockToken, scanCurrentCode } from '../support/clock.ts';
import { getSortedStatuses, runConcurrently } from '../support/concurrency.ts';
import { acceptInvitation, editMember, fetchMember, inviteTestMember } from '../support/members.ts';

const MEMBER_ROUTES = [
  ['get', '/members/:id'],
  ['patch', '/members/:id'],
  ['delete', '/members/:id/pay-rates/2026-03-16'],
  ['post', '/members/:id/resend-invitation'],
  ['post', '/members/:id/sign-out'],
];

describe.for(['manager', 'employee'])('role %s', (role) => {
  test.for([['get', '/members'], ['post', '/members'], ...MEMBER_ROUTES])(
    'gets FORBIDDEN from %s %s',
    async ([method, path], { business }) => {
      const caller = business[role];

      const response = await caller[method](path.replace(':id', caller.id));

      expect(response.body.code).toBe('FORBIDDEN');
    },
  );
});

describe("another organisation's owner", () => {
  test.for(MEMBER_ROUTES)(
    'gets NOT_FOUND from %s %s',
    async ([method, path], { employee, otherBusiness }) => {
      const response = await otherBusiness.owner[method](path.replace(':id', employee.id));

      expect(response.body).toMatchObject({
        code: 'NOT_FOUND',
        detail: `Member (${employee.id}) was not found`,
      });
    },
  );
});

describe('PATCH /members/:id', () => {
  test('keeps the fields that the request omits', async ({ owner, manager }) => {
    const member = await fetchMember(owner, manager);

    const response = await editMember(owner, manager, { displayName: 'Priya Rao' });

    expect(response.body).toEqual({ ...member, displayName: 'Priya Rao' });
  });

  test('changes nothing when one field is refused', async ({ owner, employee, otherBusiness }) => {
    await editMember(owner, employee, { role: 'manager', storeIds: [otherBusiness.store.id] });

    expect(await fetchMember(owner, employee)).toMatchObject({
      role: 'employee',
      storeNames: ['High Street'],
    });
  });

  test('applies a promotion to the next request', async ({ owner, employee, store }) => {
    await editMember(owner, employee, { role: 'manager' });

    expect((await employee.get(`/stores/${store.id}/attendance`)).status).toBe(200);
  });
});

describe.for([
  ['demotion', { role: 'employee' }, 'FORBIDDEN'],
  ['removal from the store', { storeIds: [] }, 'FORBIDDEN'],
  ['deactivation', { active: false }, 'NO_BUSINESS_ACCOUNT'],
])("a manager's %s", ([, changes, expectedCode]) => {
  test('applies to their next request', async ({ owner, manager, store }) => {
    await editMember(owner, manager, changes);

    const response = await manager.get(`/stores/${store.id}/attendance`);

    expect(response.body.code).toBe(expectedCode);
  });

  test("invalidates their station's code", async ({ owner, manager, employee, store }) => {
    const token = await fetchClockToken(manager, store);

    await editMember(owner, manager, changes);

    expect((await employee.post('/clock/scan', { token })).body.code).toBe('CODE_EXPIRED');
  });
});

describe('deactivation', () => {
  test('blocks sign-in', async ({ server, owner, employee }) => {
    await editMember(owner, employee, { active: false });

    expect((await signIn(server, employee.email)).body.code).toBe('NO_BUSINESS_ACCOUNT');
  });

  test('blocks the invitation link', async ({ server, business, owner }) => {
    const member = await inviteTestMember(business);

    await editMember(owner, member, { active: false });

    expect((await acceptInvitation(server, member)).body.code).toBe('NO_BUSINESS_ACCOUNT');
  });

  test('leaves an open shift for the owner to close', async ({ owner, employee, store }) => {
    await scanCurrentCode(employee, owner, store);

    const response = await editMember(owner, employee, { active: false });

    expect(response.body).toMatchObject({ status: 'deactivated', openShift: { status: 'open' } });
  });
});

describe('reactivation', () => {
  test('allows sign-in again', async ({ server, owner, employee }) => {
    await editMember(owner, employee, { active: false });

    await editMember(owner, employee, { active: true });

    expect((await signIn(server, employee.email)).status).toBe(200);
  });

  test('sends a new link to a member who has not accepted', async ({ server, business }) => {
    const member = await inviteTestMember(business);
    await editMember(business.owner, member, { active: false });

    await editMember(business.owner, member, { active: true });

    const mail = await receiveMail(server, member.email);
    expect((await acceptInvitation(server, mail)).status).toBe(200);
  });
});

describe.for([
  ['demotion', { role: 'manager' }, 'role'],
  ['deactivation', { active: false }, 'active'],
])("an owner's %s", ([, changes, expectedPath]) => {
  test('returns LAST_OWNER for the only owner', async ({ owner }) => {
    const response = await editMember(owner, owner, changes);

    expect(response.body).toMatchObject({ code: 'LAST_OWNER', errors: [{ path: expectedPath }] });
  });

  test('returns LAST_OWNER while the other owner has not accepted', async ({ business, owner }) => {
    await inviteTestMember(business, { role: 'owner' });

    expect((await editMember(owner, owner, changes)).body.code).toBe('LAST_OWNER');
  });

  test('succeeds when another owner is active', async ({ organisation, owner }) => {
    await createTestMember(organisation, { role: 'owner' });

    expect((await editMember(owner, owner, changes)).body).toMatchObject(changes);
  });

  test('is refused for one of 6 owners who request it concurrently', async ({
    organisation,
    owner,
  }) => {
    const otherOwners = await runConcurrently(5, () =>
      createTestMember(organisation, { role: 'owner' }),
    );

    const responses = await Promise.all(
      [owner, ...otherOwners].map((member) => editMember(member, member, changes)),
    );

    expect(getSortedStatuses(responses)).toEqual([200, 200, 200, 200, 200, 409]);
  });
});

describe('POST /members/:id/sign-out', () => {
  test("invalidates the member's access token", async ({ owner, employee }) => {
    await owner.post(`/members/${employee.id}/sign-out`);

    expect((await employee.get('/me')).body.code).toBe('INVALID_TOKEN');
  });

  test("invalidates the member's refresh token", async ({ server, owner, employee }) => {
    await owner.post(`/members/${employee.id}/sign-out`);

    const response = await refreshTokens(server, employee.refreshToken);

    expect(response.body.code).toBe('INVALID_TOKEN');
  });

  test("keeps the account's auth session in another organisation", async ({
    business,
    otherBusiness,
  }) => {
    const { id, email } = business.employee;
    const otherMember = await createTestMember(otherBusiness.organisation, { email });

    await business.owner.post(`/members/${id}/sign-out`);

    expect((await otherMember.get('/me')).status).toBe(200);
  });

  test('lets the member sign in again', async ({ server, owner, employee }) => {
    await owner.post(`/members/${employee.id}/sign-out`);

    expect((await signIn(server, employee.email)).status).toBe(200);
  });
});
