import { raw } from 'mysql2';

import type { OrgDatabase } from '../db/database.ts';

import type { LiveEvent } from './schemas.ts';

/** Reaches the owners, the member `memberId`, and the managers of `storeId` and `secondStoreId`. */
interface ScopedLiveEvent extends LiveEvent {
  memberId: string;
  secondStoreId: string | null;
}

export interface LiveEventRow extends ScopedLiveEvent {
  version: number;
}

/**
 * The organisation's version row stays locked until the commit, so versions become visible in
 * order and a poller misses none. Call this last in a transaction, to hold that lock briefly.
 */
export async function insertLiveEvents(
  db: OrgDatabase,
  events: ScopedLiveEvent[],
  now: Date,
): Promise<void> {
  // LAST_INSERT_ID passes the previous version to the next statement without a round trip.
  await db.executeWrite(
    `UPDATE live_event_versions SET version = LAST_INSERT_ID(version) + :eventCount
     WHERE org_id = :orgId`,
    { eventCount: events.length },
  );
  await db.executeWrite(
    `INSERT INTO live_events
       (org_id, version, type, record_id, member_id, store_id, second_store_id, created_at)
     VALUES :rows`,
    {
      rows: events.map(({ type, id, memberId, storeId, secondStoreId }, index) => [
        db.orgId,
        raw(`LAST_INSERT_ID() + ${index + 1}`),
        type,
        id,
        memberId,
        storeId,
        secondStoreId,
        now,
      ]),
    },
  );
}

export function insertLiveEvent(db: OrgDatabase, event: ScopedLiveEvent, now: Date): Promise<void> {
  return insertLiveEvents(db, [event], now);
}

export async function getLiveEventVersion(db: OrgDatabase): Promise<number> {
  const row = await db.queryFirstRow<{ version: number }>(
    'SELECT version FROM live_event_versions WHERE org_id = :orgId',
  );
  return row?.version ?? 0;
}

export function findLiveEventsAfter(db: OrgDatabase, version: number): Promise<LiveEventRow[]> {
  return db.queryRows(
    `SELECT version, type, record_id AS id, member_id AS memberId, store_id AS storeId,
            second_store_id AS secondStoreId
     FROM live_events
     WHERE org_id = :orgId AND version > :version
     ORDER BY version`,
    { version },
  );
}
