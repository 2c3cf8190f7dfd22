import { describe, expect } from 'vitest';

import {
  acceptInvitation,
  buildInvitation,
  editMember,
  fetchMember,
  inviteTestMember,
} from './support.ts';
import { receiveMail, test } from '../support/apiTest.ts';
import { fetchProfile, generateEmail } from '../support/auth.ts';

const WEEK_MS = 7 * 24 * 3_600_000;
const RECIPIENT_REJECTION = { command: 'RCPT TO', responseCode: 550 };

function waitForMailProblem(owner, member, mailProblem) {
  return expect.poll(() => fetchMember(owner, member)).toMatchObject({ mailProblem });
}

describe('POST /members', () => {
  test('returns the invited member', async ({ owner, store }) => {
    const invitation = buildInvitation({
      email: ' Tom@Example.com ',
      storeIds: [store.id],
      hourlyRate: '12.5',
    });

    const response = await owner.post('/members', invitation);

    expect(response.status).toBe(201);
    expect(response.body).toEqual({
      id: expect.any(String),
      email: 'tom@example.com',
      displayName: 'Tom Okafor',
      role: 'employee',
      storeIds: [store.id],
      storeNames: ['High Street'],
      active: true,
      status: 'invited',
      inviteStatus: 'pending',
      mailProblem: null,
      today: '2026-11-02',
      hourlyRate: '12.50',
      payRates: [{ effectiveFrom: null, hourlyRate: '12.50', current: true }],
      hasShifts: false,
      openShift: null,
    });
  });

  test('emails a link that signs the member in', async ({ server, business }) => {
    const member = await inviteTestMember(business);

    const { body: tokens } = await acceptInvitation(server, member);

    const response = await fetchProfile(server, tokens.accessToken);
    expect(response.body.member).toMatchObject({ id: member.id, role: 'employee' });
  });

  test("replies to another business's address as to a new one", async ({
    owner,
    otherBusiness,
  }) => {
    const { email } = otherBusiness.employee;
    const { body: newMember } = await owner.post('/members', buildInvitation());

    const response = await owner.post('/members', buildInvitation({ email }));

    expect(response.body).toEqual({ ...newMember, id: expect.any(String), email });
  });

  test("returns DUPLICATE_MEMBER for a member's address in upper case", async ({
    owner,
    employee,
  }) => {
    const email = employee.email.toUpperCase();

    const response = await owner.post('/members', buildInvitation({ email }));

    expect(response.body).toMatchObject({
      code: 'DUPLICATE_MEMBER',
      errors: [{ path: 'email' }],
      details: { memberId: employee.id, memberName: 'Maya Reyes' },
    });
  });

  test("has its own code for a deactivated member's address", async ({ owner, employee }) => {
    await editMember(owner, employee, { active: false });

    const response = await owner.post('/members', buildInvitation({ email: employee.email }));

    expect(response.body.code).toBe('DUPLICATE_DEACTIVATED_MEMBER');
  });

  test('stores one of 10 concurrent invitations of an address', async ({ owner }) => {
    const invitation = buildInvitation();

    const responses = await Promise.all(
      Array.from({ length: 10 }, () => owner.post('/members', invitation)),
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([201, ...Array(9).fill(409)]);
  });

  test('assigns a repeated store once', async ({ owner, store }) => {
    const response = await owner.post(
      '/members',
      buildInvitation({ storeIds: [store.id, store.id] }),
    );

    expect(response.body.storeIds).toEqual([store.id]);
  });

  test("returns NOT_FOUND for another organisation's store", async ({ owner, otherBusiness }) => {
    const storeIds = [otherBusiness.store.id];

    const response = await owner.post('/members', buildInvitation({ storeIds }));

    expect(response.body).toMatchObject({ code: 'NOT_FOUND', errors: [{ path: 'storeIds' }] });
  });
});

describe('invitation status', () => {
  test('is accepted once the member has used the link', async ({ server, business, owner }) => {
    const member = await inviteTestMember(business);

    await acceptInvitation(server, member);

    expect(await fetchMember(owner, member)).toMatchObject({
      status: 'active',
      inviteStatus: 'accepted',
    });
  });

  test.for([
    ['pending', WEEK_MS - 1],
    ['expired', WEEK_MS],
  ])('is %s after %i ms', async ([expectedStatus, elapsedMs], { business, owner, timeSource }) => {
    const member = await inviteTestMember(business);

    timeSource.advanceClock(elapsedMs);

    expect((await fetchMember(owner, member)).inviteStatus).toBe(expectedStatus);
  });

  test('reports delayed mail until SMTP returns and sends it', async ({ server, owner }) => {
    server.mailer.sendError = new Error('ECONNREFUSED');
    const { body: member } = await owner.post('/members', buildInvitation());
    await waitForMailProblem(owner, member, 'delayed');

    server.mailer.sendError = undefined;
    server.timeSource.advanceClock(60_000);

    expect((await receiveMail(server, member.email)).subject).toBe('Join Corner & Co on Awning');
    await waitForMailProblem(owner, member, null);
  });

  test('reports undeliverable mail when SMTP rejects the recipient', async ({ server, owner }) => {
    server.mailer.sendError = RECIPIENT_REJECTION;

    const { body: member } = await owner.post('/members', buildInvitation());

    await waitForMailProblem(owner, member, 'undeliverable');
  });
});

describe('POST /members/:id/resend-invitation', () => {
  test('replaces an expired link with a valid one', async ({ server, business }) => {
    const member = await inviteTestMember(business);
    server.timeSource.advanceClock(WEEK_MS);

    await business.owner.post(`/members/${member.id}/resend-invitation`);

    const mail = await receiveMail(server, member.email);
    expect((await acceptInvitation(server, mail)).status).toBe(200);
  });

  test('cancels the previous link', async ({ server, business }) => {
    const member = await inviteTestMember(business);

    await business.owner.post(`/members/${member.id}/resend-invitation`);

    expect((await acceptInvitation(server, member)).body.code).toBe('INVALID_LINK');
  });

  test('refuses a member who has accepted', async ({ owner, employee }) => {
    const response = await owner.post(`/members/${employee.id}/resend-invitation`);

    expect(response.body.code).toBe('INVITATION_ALREADY_ACCEPTED');
  });

  test('refuses a deactivated member', async ({ business, owner }) => {
    const member = await inviteTestMember(business);
    await editMember(owner, member, { active: false });

    const response = await owner.post(`/members/${member.id}/resend-invitation`);

    expect(response.body.code).toBe('MEMBER_DEACTIVATED');
  });
});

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
