import { describe, expect } from 'vitest';

import { MS_PER_DAY } from '../../src/domain/timeUnits.ts';
import { receiveMail, test } from '../support/apiTest.ts';
import { buildInvitation, fetchProfile } from '../support/auth.ts';
import { getSortedStatuses, runConcurrently } from '../support/concurrency.ts';
import { acceptInvitation, editMember, fetchMember, inviteTestMember } from '../support/members.ts';

const INVITATION_LIFETIME_MS = 7 * MS_PER_DAY;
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

    const responses = await runConcurrently(10, () => owner.post('/members', invitation));

    expect(getSortedStatuses(responses)).toEqual([201, ...Array(9).fill(409)]);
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
    ['pending', INVITATION_LIFETIME_MS - 1],
    ['expired', INVITATION_LIFETIME_MS],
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
    server.timeSource.advanceClock(INVITATION_LIFETIME_MS);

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
