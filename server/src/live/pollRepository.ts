import type { Database } from '../db/database.ts';

/** Reads the base table, because one poll covers every organisation that has an open socket. */
export function findLiveEventVersions(
  db: Database,
  orgIds: string[],
): Promise<{ orgId: string; version: number }[]> {
  return db.queryRows(
    'SELECT org_id AS orgId, version FROM base_live_event_versions WHERE org_id IN (:orgIds)',
    { orgIds },
  );
}
