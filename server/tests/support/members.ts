import { receiveMail } from './apiTest.ts';
import { buildInvitation, setPassword } from './auth.ts';
import { TEST_PASSWORD } from './builders.ts';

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

export async function changeRate(owner, member, hourlyRate, rateEffectiveFrom?) {
  return (await editMember(owner, member, { hourlyRate, rateEffectiveFrom })).body;
}
