import { receiveMail } from '../support/apiTest.ts';
import { generateEmail, setPassword } from '../support/auth.ts';
import { TEST_PASSWORD } from '../support/builders.ts';

export function buildInvitation(overrides = {}) {
  return {
    email: generateEmail(),
    displayName: 'Tom Okafor',
    role: 'employee',
    hourlyRate: '12.00',
    ...overrides,
  };
}

/** Invites a member as the business's owner, and adds the token of their emailed link. */
export async function inviteTestMember({ organisation, owner }, overrides = {}) {
  const { body: member } = await owner.post('/members', buildInvitation(overrides));
  const { token } = await receiveMail(organisation.server, member.email);
  return { ...member, token };
}

export function acceptInvitation(server, { token }) {
  return setPassword(server, token, TEST_PASSWORD);
}

export function editMember(caller, member, changes) {
  return caller.patch(`/members/${member.id}`, changes);
}

export async function fetchMember(owner, member) {
  return (await owner.get(`/members/${member.id}`)).body;
}
