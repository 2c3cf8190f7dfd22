import type { OrgDatabase } from '../../db/database.ts';

export interface MemberNameRow {
  memberId: string;
  memberName: string;
}

export interface MemberContactRow extends MemberNameRow {
  email: string;
}

/** Includes deactivated members, whose wages stay in the figures. */
export function findMemberNames(db: OrgDatabase): Promise<MemberNameRow[]> {
  return db.queryRows(
    `SELECT id AS memberId, display_name AS memberName FROM members
     WHERE org_id = :orgId
     ORDER BY display_name, id`,
  );
}

/** Returns the rows of `findMemberNames` with email addresses. */
export function findMemberContacts(db: OrgDatabase): Promise<MemberContactRow[]> {
  return db.queryRows(
    `SELECT STRAIGHT_JOIN members.id AS memberId, display_name AS memberName, email
     FROM members JOIN accounts ON accounts.id = members.account_id
     WHERE org_id = :orgId
     ORDER BY display_name, members.id`,
  );
}
