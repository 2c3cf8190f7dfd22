// Reads base tables, because one run covers every organisation.
import type { Database } from '../db/database.ts';

const BATCH_SIZE = 1000;

/** By table, the condition that selects the rows that nothing reads any more. */
const EXPIRY_CONDITIONS = {
  auth_sessions: 'expires_at < :now',
  email_tokens: 'expires_at < :now',
  rate_limits: 'expire < :nowMs',
  // Twice the idle timeout of an auth session: a token can be first used, and then repeated, that late.
  refresh_tokens: 'created_at < :now - INTERVAL 180 DAY',
  // Until then, the team list shows that an invitation was undeliverable.
  mail_queue: "status <> 'pending' AND created_at < :now - INTERVAL 30 DAY",
  base_clock_scans: 'scanned_at < :now - INTERVAL 30 DAY',
  base_clock_sessions: 'ended_at < :now - INTERVAL 1 DAY',
  base_live_events: 'created_at < :now - INTERVAL 1 DAY',
};

/** Deletes at most BATCH_SIZE rows from each table, and returns the number of deleted rows. */
export async function deleteExpiredBatch(db: Database, now: Date): Promise<number> {
  let deletedRowCount = 0;
  for (const [tableName, condition] of Object.entries(EXPIRY_CONDITIONS)) {
    deletedRowCount += await db.executeWrite(
      `DELETE FROM ${tableName} WHERE ${condition} LIMIT ${BATCH_SIZE}`,
      {
        now,
        nowMs: now.getTime(),
      },
    );
  }
  return deletedRowCount;
}
