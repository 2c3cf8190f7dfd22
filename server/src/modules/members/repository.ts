import type { OrgDatabase } from '../../db/database.ts';
import { generateId } from '../../db/ids.ts';
import type { Role } from '../../domain/access.ts';
import { createNotFoundError } from '../../domain/apiError.ts';

export interface MemberRow {
  id: string;
  accountId: string;
  email: string;
  displayName: string;
  role: Role;
  active: boolean;
}

export async function getMember(db: OrgDatabase, memberId: string): Promise<MemberRow> {
  const member = await db.queryFirstRow<MemberRow>(
    `SELECT members.id, members.account_id AS accountId, accounts.email,
            members.display_name AS displayName, members.role, members.active
     FROM members
     JOIN accounts ON accounts.id = members.account_id
     WHERE members.org_id = :orgId AND members.id = :memberId`,
    { memberId },
  );
  if (!member) throw createNotFoundError('Member', memberId);
  return member;
}

/** Every write to a member's shifts or pay rates takes this lock first, so that they serialize. */
export async function lockMember(db: OrgDatabase, memberId: string): Promise<void> {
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
): Promise<string> {
  const id = generateId();
  await db.executeWrite(
    `INSERT INTO members (org_id, id, account_id, display_name, role, created_at)
     VALUES (:orgId, :id, :accountId, :displayName, :role, :now)`,
    { ...member, id, now },
  );
  return id;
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
