import { randomBytes } from 'node:crypto';

import { config as loadEnvironmentFile } from 'dotenv';

import { migrateDatabase } from '../../src/db/migrations.ts';
import { openScriptConnection } from '../../src/db/pool.ts';

loadEnvironmentFile({ path: new URL('../../.env', import.meta.url), quiet: true });

const CONFIGURED_DATABASE_URL =
  process.env.DATABASE_URL ?? 'mysql://root@127.0.0.1:3306/awning_dev';

async function executeOnServer(sql) {
  const connection = await openScriptConnection(new URL('/', CONFIGURED_DATABASE_URL).href);
  await connection.query(sql);
  await connection.end();
}

/** Creates a database with a unique name on the MySQL server of DATABASE_URL. */
export async function createEmptyDatabase() {
  const name = `awning_test_${randomBytes(6).toString('hex')}`;
  const url = new URL(`/${name}`, CONFIGURED_DATABASE_URL).href;
  await executeOnServer(`CREATE DATABASE ${name}`);
  return { url, drop: () => executeOnServer(`DROP DATABASE ${name}`) };
}

export async function createTestDatabase() {
  const database = await createEmptyDatabase();
  await migrateDatabase(database.url);
  return database;
}
