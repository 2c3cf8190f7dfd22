import { buildNumberedParameters, joinConditions } from '../../db/conditions.ts';
import type { OrgDatabase } from '../../db/database.ts';
import { createNotFoundError } from '../../domain/apiError.ts';

import { FROM_MEMBERS, MEMBER_COLUMNS, type MemberRow } from './repository.ts';
import type { Member, MemberQuery } from './schemas.ts';

export interface MemberListRow extends MemberRow {
  status: Member['status'];
  /** The state of the latest invitation mail. */
  mailStatus: 'queued' | 'delayed' | 'undeliverable' | 'sent' | null;
  linkExpiresAt: Date | null;
  /** The zone of the member's oldest store or, without one, of the organisation's oldest store. */
  timezone: string;
}

export interface AssignedStore {
  memberId: string;
  id: string;
  name: string;
}

const MEMBER_STATUS = `
  CASE WHEN NOT members.active THEN 'deactivated'
       WHEN members.accepted_at IS NULL THEN 'invited'
       ELSE 'active' END`;

const FROM_ASSIGNED_STORES = `
  FROM store_assignments assignment
  JOIN stores ON stores.org_id = assignment.org_id AND stores.id = assignment.store_id
  WHERE assignment.org_id = :orgId`;

const OLDEST_STORE = 'ORDER BY stores.archived, stores.created_at, stores.id LIMIT 1';

const SELECT_LIST_ROWS = `
  SELECT STRAIGHT_JOIN ${MEMBER_COLUMNS}, ${MEMBER_STATUS} AS status,
    (SELECT CASE WHEN mail.status = 'sent' THEN 'sent'
                 WHEN mail.status = 'failed' THEN 'undeliverable'
                 WHEN mail.failure_count > 0 THEN 'delayed'
                 ELSE 'queued' END
     FROM mail_queue mail
     WHERE mail.account_id = members.account_id AND mail.org_id = :orgId
     ORDER BY mail.id DESC LIMIT 1) AS mailStatus,
    (SELECT MAX(token.expires_at) FROM email_tokens token
     WHERE token.account_id = members.account_id AND token.org_id = :orgId) AS linkExpiresAt,
    COALESCE(
      (SELECT timezone ${FROM_ASSIGNED_STORES} AND assignment.member_id = members.id ${OLDEST_STORE}),
      (SELECT timezone FROM stores WHERE stores.org_id = :orgId ${OLDEST_STORE}),
      'UTC'
    ) AS timezone
  ${FROM_MEMBERS}`;

export async function getMemberListRow(db: OrgDatabase, memberId: string): Promise<MemberListRow> {
  const member = await db.queryFirstRow<MemberListRow>(
    `${SELECT_LIST_ROWS} AND members.id = :memberId`,
    { memberId },
  );
  if (!member) throw createNotFoundError('Member', memberId);
  return member;
}

/** Apostrophes also separate words, because phones type O’Brien where a computer types O'Brien. */
function buildSearchPatterns(search: string): string[] {
  const words = search.toLowerCase().match(/[^\s'‘’]+/g) ?? [];
  return words.map((word) => `%${word.replace(/[\\%_]/g, '\\$&')}%`);
}

function buildMemberFilter(query: MemberQuery): { condition: string; parameters: object } {
  const { search = '', status, role, store } = query;
  const patterns = buildNumberedParameters('pattern', buildSearchPatterns(search));
  const condition = joinConditions([
    'TRUE',
    status && `${MEMBER_STATUS} = :status`,
    role && 'members.role = :role',
    store &&
      'members.id IN (SELECT member_id FROM store_assignments WHERE org_id = :orgId AND store_id = :store)',
    ...Object.keys(patterns).map(
      (name) => `(members.display_name LIKE :${name} OR accounts.email LIKE :${name})`,
    ),
  ]);
  return { condition, parameters: { status, role, store, ...patterns } };
}

/** Returns up to `limit + 1` rows in name order. */
export function findMemberPage(db: OrgDatabase, query: MemberQuery): Promise<MemberListRow[]> {
  const { condition, parameters } = buildMemberFilter(query);
  return db.queryRows(
    `${SELECT_LIST_ROWS} AND ${condition}
     ${query.cursor ? 'AND (members.display_name, members.id) > (:displayName, :id)' : ''}
     ORDER BY members.display_name, members.id
     LIMIT :rowCount`,
    { ...parameters, ...query.cursor, rowCount: query.limit + 1 },
  );
}

export async function countMembers(db: OrgDatabase, query: MemberQuery): Promise<number> {
  const { condition, parameters } = buildMemberFilter(query);
  const source = query.search ? FROM_MEMBERS : 'FROM members WHERE members.org_id = :orgId';
  const row = await db.queryFirstRow<{ memberCount: number }>(
    `SELECT STRAIGHT_JOIN COUNT(*) AS memberCount ${source} AND ${condition}`,
    parameters,
  );
  return row?.memberCount ?? 0;
}

export function findAssignedStores(db: OrgDatabase, memberIds: string[]): Promise<AssignedStore[]> {
  return db.queryRows(
    `SELECT assignment.member_id AS memberId, stores.id, stores.name
     ${FROM_ASSIGNED_STORES} AND assignment.member_id IN (:memberIds)
     ORDER BY stores.name, stores.id`,
    { memberIds },
  );
}
