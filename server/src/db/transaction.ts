import type { Pool, PoolConnection } from 'mysql2/promise';

import { createDatabase, type Database, type OrgDatabase } from './database.ts';
import { isDeadlockError } from './errors.ts';

const MAX_DEADLOCK_RETRY_COUNT = 3;

/** Begins a transaction, which `callback` must end unless it throws. */
async function runOnConnection<Result>(
  pool: Pool,
  callback: (connection: PoolConnection) => Promise<Result>,
): Promise<Result> {
  for (let retryCount = 0; ; retryCount += 1) {
    const connection = await pool.getConnection();
    try {
      await connection.beginTransaction();
      return await callback(connection);
    } catch (error) {
      // After a failed rollback the connection could still hold a scope row.
      await connection.rollback().catch(() => connection.destroy());
      if (!isDeadlockError(error) || retryCount === MAX_DEADLOCK_RETRY_COUNT) throw error;
    } finally {
      connection.release();
    }
  }
}

/** Runs `callback` in a transaction in which all policy views are empty. A deadlock reruns it. */
export function runInTransaction<Result>(
  pool: Pool,
  callback: (db: Database) => Promise<Result>,
): Promise<Result> {
  return runOnConnection(pool, async (connection) => {
    const result = await callback(createDatabase(connection));
    await connection.commit();
    return result;
  });
}

/**
 * Runs `callback` in a transaction in which the policy views expose only the rows of `orgId`.
 * The scope row is deleted before the commit, so the connection's next user never sees it.
 * A deadlock reruns `callback`.
 */
export function runInOrgTransaction<Result>(
  pool: Pool,
  orgId: string,
  callback: (db: OrgDatabase) => Promise<Result>,
): Promise<Result> {
  return runOnConnection(pool, async (connection) => {
    try {
      await connection.query('INSERT INTO connection_scope VALUES (CONNECTION_ID(), ?)', [orgId]);
    } catch (error) {
      // A duplicate key means that a committed scope row exists for this connection id.
      connection.destroy();
      throw error;
    }
    let hasWritten = false;
    const db = createDatabase(connection, { orgId }, () => (hasWritten = true));
    const result = await callback({ ...db, orgId });

    if (hasWritten) {
      await db.executeWrite('DELETE FROM connection_scope WHERE connection_id = CONNECTION_ID()');
      await connection.commit();
    } else {
      // A commit would write the scope row to the binary log and wait for the disk.
      await connection.rollback();
    }
    return result;
  });
}
