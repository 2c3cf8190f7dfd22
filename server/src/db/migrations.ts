import { fileURLToPath } from 'node:url';

import type { RowDataPacket } from 'mysql2/promise';
import Postgrator from 'postgrator';

import { getDatabaseName, openScriptConnection } from './pool.ts';

const MIGRATION_PATTERN = fileURLToPath(new URL('../../migrations/*.sql', import.meta.url));
const LOCK_TIMEOUT_SECONDS = 600;

/** Applies the pending migrations and returns their names. Concurrent callers run one at a time. */
export async function migrateDatabase(databaseUrl: string): Promise<string[]> {
  const connection = await openScriptConnection(databaseUrl);
  try {
    // Lock names are server-wide and limited to 64 characters. Closing the connection releases it.
    const [[lock]] = await connection.query<RowDataPacket[]>(
      "SELECT GET_LOCK(SHA2(CONCAT(DATABASE(), '.migrations'), 256), ?) AS acquired",
      [LOCK_TIMEOUT_SECONDS],
    );
    if (lock?.acquired !== 1) {
      throw new Error(`The migration lock was not released within ${LOCK_TIMEOUT_SECONDS} s`);
    }

    const postgrator = new Postgrator({
      driver: 'mysql',
      database: getDatabaseName(databaseUrl),
      migrationPattern: MIGRATION_PATTERN,
      schemaTable: 'schema_versions',
      newline: 'LF',
      execQuery: async (sql) => ({ rows: (await connection.query<RowDataPacket[]>(sql))[0] }),
    });
    return (await postgrator.migrate()).map((migration) => migration.name);
  } finally {
    await connection.end();
  }
}
