import type { OrgDatabase } from '../../db/database.ts';
import { createFieldError } from '../../domain/apiError.ts';
import { insertLiveEvent } from '../../live/repository.ts';
import type { CallerContext } from '../auth/callerService.ts';
import { revokeUnmanagedKiosks } from '../kiosks/service.ts';
import { lockOrganisation } from '../organisations/repository.ts';

import { replaceStoreAssignments } from './assignmentService.ts';
import {
  assertNotAccepted,
  correctInvitedEmail,
  enqueueInvitation,
  inviteMember,
} from './invitationService.ts';
import { getMemberDetail } from './listService.ts';
import { changePayRate, removePayRate } from './payRateService.ts';
import {
  getMember,
  hasOtherActiveOwner,
  lockMember,
  revokeAuthSessions,
  updateMember,
  type MemberRow,
} from './repository.ts';
import type { Invitation, MemberChanges, MemberDetail } from './schemas.ts';

/** Returns the changed member. Must be the last step of its transaction; see `insertLiveEvent`. */
async function publishMemberChange(
  context: CallerContext,
  memberId: string,
): Promise<MemberDetail> {
  const member = await getMemberDetail(context, memberId);
  await insertLiveEvent(
    context.db,
    { type: 'member.changed', id: memberId, memberId, storeId: null, secondStoreId: null },
    context.now,
  );
  return member;
}

/**
 * Runs `applyChange` under the member lock and publishes the result. The organisation lock keeps
 * two owners from demoting each other at the same time.
 */
async function changeMember(
  context: CallerContext,
  memberId: string,
  applyChange: (member: MemberRow) => Promise<void>,
): Promise<MemberDetail> {
  const { db } = context;
  await lockOrganisation(db);
  await lockMember(db, memberId);
  await applyChange(await getMember(db, memberId));
  return publishMemberChange(context, memberId);
}

async function assertOwnerRemains(
  db: OrgDatabase,
  member: MemberRow,
  { role = member.role, active = member.active }: MemberChanges,
): Promise<void> {
  const losesOwnership = member.role === 'owner' && (role !== 'owner' || !active);
  if (losesOwnership && !(await hasOtherActiveOwner(db, member.id))) {
    const message = `Member (${member.id}) is the last active owner`;
    throw createFieldError('LAST_OWNER', active ? 'role' : 'active', message);
  }
}

export async function createMember(
  context: CallerContext,
  invitation: Invitation,
): Promise<MemberDetail> {
  return publishMemberChange(context, await inviteMember(context, invitation));
}

export function editMember(
  context: CallerContext,
  memberId: string,
  { email, storeIds, hourlyRate, rateEffectiveFrom, ...fields }: MemberChanges,
): Promise<MemberDetail> {
  const { db } = context;
  return changeMember(context, memberId, async (member) => {
    await assertOwnerRemains(db, member, fields);
    let updatedMember = await updateMember(db, member, fields);

    const isEmailChanged = email !== undefined && email !== member.email;
    if (isEmailChanged) updatedMember = await correctInvitedEmail(context, updatedMember, email);

    // The link of a reactivated member may have expired, or never have been sent.
    const needsInvitation = isEmailChanged || (!member.active && !member.acceptedAt);
    if (needsInvitation && updatedMember.active) {
      await enqueueInvitation(context, updatedMember.accountId);
    }

    if (storeIds) await replaceStoreAssignments(db, memberId, storeIds);
    await revokeUnmanagedKiosks(context, await getMemberDetail(context, memberId));
    if (hourlyRate) await changePayRate(context, memberId, hourlyRate, rateEffectiveFrom);
  });
}

export function deletePayRate(
  context: CallerContext,
  memberId: string,
  effectiveFrom: string,
): Promise<MemberDetail> {
  return changeMember(context, memberId, () => removePayRate(context.db, memberId, effectiveFrom));
}

export function resendInvitation(context: CallerContext, memberId: string): Promise<MemberDetail> {
  return changeMember(context, memberId, async (member) => {
    assertNotAccepted(member);
    if (!member.active) {
      throw createFieldError('MEMBER_DEACTIVATED', 'active', `Member (${memberId}) is deactivated`);
    }
    await enqueueInvitation(context, member.accountId);
  });
}

export function signOutMember(context: CallerContext, memberId: string): Promise<MemberDetail> {
  const { db, now } = context;
  return changeMember(context, memberId, () => revokeAuthSessions(db, memberId, now));
}
