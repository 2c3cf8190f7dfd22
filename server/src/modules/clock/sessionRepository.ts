import type { OrgDatabase } from '../../db/database.ts';
import { generateId } from '../../db/ids.ts';

export interface ClockSession {
  id: string;
  /** The member who shows the station, or who created the kiosk. */
  managerId: string;
  kioskId: string | null;
  secret: Buffer;
}

interface NewClockSession extends Omit<ClockSession, 'id'> {
  storeId: string;
  startedAt: Date;
  endedAt: Date;
}

/** Returns the store's sessions that have not timed out and whose manager still manages it. */
export function findActiveClockSessions(
  db: OrgDatabase,
  storeId: string,
  now: Date,
): Promise<ClockSession[]> {
  return db.queryRows(
    `SELECT STRAIGHT_JOIN session.id, session.manager_id AS managerId,
            session.kiosk_id AS kioskId, session.secret
     FROM clock_sessions session
     JOIN members manager ON manager.org_id = session.org_id AND manager.id = session.manager_id
     LEFT JOIN store_assignments assignment
       ON assignment.org_id = session.org_id AND assignment.member_id = session.manager_id
       AND assignment.store_id = session.store_id
     WHERE session.org_id = :orgId AND session.store_id = :storeId AND session.ended_at > :now
       AND manager.active
       AND (manager.role = 'owner' OR (manager.role = 'manager' AND assignment.store_id IS NOT NULL))`,
    { storeId, now },
  );
}

export async function insertClockSession(db: OrgDatabase, session: NewClockSession): Promise<void> {
  await db.executeWrite(
    `INSERT INTO clock_sessions
       (org_id, id, store_id, manager_id, kiosk_id, secret, started_at, ended_at)
     VALUES (:orgId, :id, :storeId, :managerId, :kioskId, :secret, :startedAt, :endedAt)`,
    { ...session, id: generateId() },
  );
}

export async function extendClockSession(
  db: OrgDatabase,
  id: string,
  endedAt: Date,
): Promise<void> {
  await db.executeWrite(
    'UPDATE clock_sessions SET ended_at = :endedAt WHERE org_id = :orgId AND id = :id',
    { id, endedAt },
  );
}
