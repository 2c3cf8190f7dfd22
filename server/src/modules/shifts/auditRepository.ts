import type { OrgDatabase } from '../../db/database.ts';
import { generateId } from '../../db/ids.ts';

import { shiftStateSchema, type ShiftAudit, type ShiftState } from './schemas.ts';

type ShiftAuditRow = Omit<ShiftAudit, 'at'> & { at: Date };

type NewShiftAudit = Omit<ShiftAuditRow, 'id' | 'actorName'> & { shiftId: string; actorId: string };

type UnparsedAuditRow = Omit<ShiftAuditRow, 'before' | 'after'> & {
  beforeJson: string | null;
  afterJson: string;
};

export function parseShiftState(json: string): ShiftState {
  return shiftStateSchema.parse(JSON.parse(json));
}

export async function insertShiftAudit(db: OrgDatabase, audit: NewShiftAudit): Promise<void> {
  await db.executeWrite(
    `INSERT INTO shift_audits
       (org_id, id, shift_id, actor_id, action, reason, before_state, after_state, created_at)
     VALUES (:orgId, :id, :shiftId, :actorId, :action, :reason, :before, :after, :at)`,
    {
      ...audit,
      id: generateId(),
      before: audit.before && JSON.stringify(audit.before),
      after: JSON.stringify(audit.after),
    },
  );
}

/** Returns the shift's audits, oldest first. */
export async function findShiftAudits(db: OrgDatabase, shiftId: string): Promise<ShiftAuditRow[]> {
  // JSON is a text type on MariaDB. The casts make MySQL return text too.
  const rows = await db.queryRows<UnparsedAuditRow>(
    `SELECT STRAIGHT_JOIN
       audit.id, audit.action, audit.reason, actor.display_name AS actorName,
       CAST(audit.before_state AS CHAR) AS beforeJson,
       CAST(audit.after_state AS CHAR) AS afterJson, audit.created_at AS at
     FROM shift_audits audit
     JOIN members actor ON actor.org_id = audit.org_id AND actor.id = audit.actor_id
     WHERE audit.org_id = :orgId AND audit.shift_id = :shiftId
     ORDER BY audit.id`,
    { shiftId },
  );
  return rows.map(({ beforeJson, afterJson, ...audit }) => ({
    ...audit,
    before: beforeJson ? parseShiftState(beforeJson) : null,
    after: parseShiftState(afterJson),
  }));
}
