import { createFieldError } from '../../domain/apiError.ts';
import { DEFAULT_LANGUAGE, type Language } from '../../domain/language.ts';
import { cancelLinkMail, enqueueMail } from '../../mail/repository.ts';
import { upsertAccount } from '../auth/accountRepository.ts';
import type { OrgContext } from '../auth/callerService.ts';

import { replaceStoreAssignments } from './assignmentService.ts';
import { FIRST_RATE_DATE, insertPayRate } from './payRateRepository.ts';
import { findMemberByAccount, insertMember, updateMember, type MemberRow } from './repository.ts';
import type { Invitation } from './schemas.ts';

/** Returns the id of the account of `email`, which must not be a member of the organisation yet. */
async function resolveInvitedAccount(
  { db, now }: OrgContext,
  email: string,
  language: Language,
): Promise<string> {
  // The upsert locks the account row, so concurrent invitations of one address serialize.
  const account = await upsertAccount(db, email, now, language);
  const member = await findMemberByAccount(db, account.id);
  if (member) {
    throw createFieldError(
      member.active ? 'DUPLICATE_MEMBER' : 'DUPLICATE_DEACTIVATED_MEMBER',
      'email',
      `email (${email}) already belongs to member (${member.id})`,
      { memberId: member.id, memberName: member.displayName },
    );
  }
  return account.id;
}

export function assertNotAccepted({ id, acceptedAt }: MemberRow): void {
  if (acceptedAt) {
    const message = `Member (${id}) has already accepted the invitation`;
    throw createFieldError('INVITATION_ALREADY_ACCEPTED', 'email', message);
  }
}

/** Replaces the account's earlier invitation to the organisation, whether sent or still queued. */
export async function enqueueInvitation({ db, now }: OrgContext, accountId: string): Promise<void> {
  const subject = { kind: 'invitation', accountId, orgId: db.orgId } as const;
  await cancelLinkMail(db, subject);
  await enqueueMail(db, subject, now);
}

/** Creates the membership, queues its invitation mail and returns the member id. */
export async function inviteMember(
  context: OrgContext,
  { email, displayName, role, storeIds = [], hourlyRate, language = DEFAULT_LANGUAGE }: Invitation,
): Promise<string> {
  const { db, now } = context;
  const accountId = await resolveInvitedAccount(context, email, language);
  const memberId = await insertMember(db, { accountId, displayName, role }, now, language);
  await replaceStoreAssignments(db, memberId, storeIds);
  await insertPayRate(db, { memberId, effectiveFrom: FIRST_RATE_DATE, hourlyRate });
  await enqueueInvitation(context, accountId);
  return memberId;
}

/**
 * Points an unaccepted membership at the account of `email` and cancels its link. The previous
 * account is left unchanged, because it may belong to a member of another organisation.
 */
export async function correctInvitedEmail(
  context: OrgContext,
  member: MemberRow,
  email: string,
): Promise<MemberRow> {
  const { db } = context;
  assertNotAccepted(member);
  const accountId = await resolveInvitedAccount(context, email, member.invitationLanguage);
  await cancelLinkMail(db, { kind: 'invitation', accountId: member.accountId, orgId: db.orgId });
  return updateMember(db, member, { accountId });
}
