import type { OrgDatabase } from '../../db/database.ts';
import { generateId } from '../../db/ids.ts';
import type { Role } from '../../domain/access.ts';
import { createNotFoundError } from '../../domain/apiError.ts';
import { DEFAULT_LANGUAGE, type Language } from '../../domain/language.ts';

export interface MemberRow {
  id: string;
  accountId: string;
  email: string;
  displayName: string;
  role: Role;
  active: boolean;
  acceptedAt: Date | null;
  invitationLanguage: Language;
}

/** The columns of MemberRow, for a query that joins `members` and `accounts`. */
export const MEMBER_COLUMNS = `
  members.id, members.account_id AS accountId, accounts.email, members.display_name AS displayName,
  members.role, members.active, members.accepted_at AS acceptedAt,
  members.invitation_language AS invitationLanguage`;

export const FROM_MEMBERS = `
  FROM members
  JOIN accounts ON accounts.id = members.account_id
  WHERE members.org_id = :orgId`;

export async function getMember(db: OrgDatabase, memberId: string): Promise<MemberRow> {
  const member = await db.queryFirstRow<MemberRow>(
    `SELECT ${MEMBER_COLUMNS} ${FROM_MEMBERS} AND members.id = :memberId`,
    { memberId },
  );
  if (!member) throw createNotFoundError('Member', memberId);
  return member;
}

export function findMemberByAccount(
  db: OrgDatabase,
  accountId: string,
): Promise<MemberRow | undefined> {
  return db.queryFirstRow(
    `SELECT ${MEMBER_COLUMNS} ${FROM_MEMBERS} AND members.account_id = :accountId`,
    { accountId },
  );
}

/** An owner who has not accepted the invitation cannot sign in, and so does not count. */
export async function hasOtherActiveOwner(db: OrgDatabase, memberId: string): Promise<boolean> {
  const owner = await db.queryFirstRow(
    `SELECT id FROM members
     WHERE org_id = :orgId AND role = 'owner' AND active AND accepted_at IS NOT NULL
       AND id <> :memberId
     LIMIT 1`,
    { memberId },
  );
  return owner !== undefined;
}

/**
 * Every write to a member's shifts or pay rates takes this lock first, so that they serialize.
 * Its shared lock on the organisation keeps a pay period from closing during the write.
 */
export async function lockMember(db: OrgDatabase, memberId: string): Promise<void> {
  await db.queryFirstRow(
    'SELECT org_id FROM organisations WHERE org_id = :orgId LOCK IN SHARE MODE',
  );
  const member = await db.queryFirstRow(
    'SELECT id FROM members WHERE org_id = :orgId AND id = :memberId FOR UPDATE',
    { memberId },
  );
  if (!member) throw createNotFoundError('Member', memberId);
}

export async function insertMember(
  db: OrgDatabase,
  member: Pick<MemberRow, 'accountId' | 'displayName' | 'role'>,
  now: Date,
  invitationLanguage: Language = DEFAULT_LANGUAGE,
): Promise<string> {
  const id = generateId();
  await db.executeWrite(
    `INSERT INTO members (org_id, id, account_id, display_name, role, invitation_language, created_at)
     VALUES (:orgId, :id, :accountId, :displayName, :role, :invitationLanguage, :now)`,
    { ...member, id, invitationLanguage, now },
  );
  return id;
}

/** Requires the member lock, and a `member` that was read after the lock was taken. */
export async function updateMember(
  db: OrgDatabase,
  member: MemberRow,
  changes: Partial<Pick<MemberRow, 'accountId' | 'displayName' | 'role' | 'active'>>,
): Promise<MemberRow> {
  await db.executeWrite(
    `UPDATE members
     SET account_id = :accountId, display_name = :displayName, role = :role, active = :active
     WHERE org_id = :orgId AND id = :id`,
    { ...member, ...changes },
  );
  return getMember(db, member.id);
}

export async function revokeAuthSessions(
  db: OrgDatabase,
  memberId: string,
  now: Date,
): Promise<void> {
  await db.executeWrite(
    'UPDATE members SET sessions_revoked_at = :now WHERE org_id = :orgId AND id = :memberId',
    { memberId, now },
  );
  await db.executeWrite(
    'DELETE FROM auth_sessions WHERE org_id = :orgId AND member_id = :memberId',
    { memberId },
  );
}

export async function deleteStoreAssignments(db: OrgDatabase, memberId: string): Promise<void> {
  await db.executeWrite(
    'DELETE FROM store_assignments WHERE org_id = :orgId AND member_id = :memberId',
    { memberId },
  );
}

export async function insertStoreAssignments(
  db: OrgDatabase,
  memberId: string,
  storeIds: string[],
): Promise<void> {
  if (storeIds.length === 0) return;
  await db.executeWrite(
    'INSERT INTO store_assignments (org_id, member_id, store_id) VALUES :rows',
    {
      rows: storeIds.map((storeId) => [db.orgId, memberId, storeId]),
    },
  );
}
