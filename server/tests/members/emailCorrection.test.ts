import { describe, expect } from 'vitest';

import { receiveMail, test } from '../support/apiTest.ts';
import { generateEmail } from '../support/builders.ts';
import { acceptInvitation, editMember, fetchMember, inviteTestMember } from '../support/members.ts';

describe('PATCH /members/:id with email', () => {
  test('invites the corrected address', async ({ server, business, owner }) => {
    const member = await inviteTestMember(business);

    await editMember(owner, member, { email: 'corrected@example.com' });

    await acceptInvitation(server, await receiveMail(server, 'corrected@example.com'));
    expect(await fetchMember(owner, member)).toMatchObject({
      email: 'corrected@example.com',
      status: 'active',
    });
  });

  test("cancels the mistyped address's link", async ({ server, business, owner }) => {
    const member = await inviteTestMember(business);

    await editMember(owner, member, { email: generateEmail() });

    expect((await acceptInvitation(server, member)).body.code).toBe('INVALID_LINK');
  });

  test("leaves the mistyped address's account unchanged", async ({ business, otherBusiness }) => {
    const { email } = otherBusiness.owner;
    const member = await inviteTestMember(business, { email });

    await editMember(business.owner, member, { email: generateEmail() });

    expect((await otherBusiness.owner.get('/me')).body.member.email).toBe(email);
  });

  test("refuses another member's address", async ({ business, owner, employee }) => {
    const member = await inviteTestMember(business);

    const response = await editMember(owner, member, { email: employee.email });

    expect(response.body.code).toBe('DUPLICATE_MEMBER');
  });

  test('refuses a new address for a member who has accepted', async ({ owner, employee }) => {
    const response = await editMember(owner, employee, { email: 'other@example.com' });

    expect(response.body).toMatchObject({
      code: 'INVITATION_ALREADY_ACCEPTED',
      errors: [{ path: 'email' }],
    });
  });

  test('accepts the unchanged address of a member who has accepted', async ({
    owner,
    employee,
  }) => {
    const response = await editMember(owner, employee, { email: employee.email });

    expect(response.status).toBe(200);
  });
});
