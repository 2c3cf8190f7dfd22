import { readdirSync } from 'node:fs';

import { expect, onTestFinished, test } from 'vitest';

import { migrateDatabase } from '../../src/db/migrations.ts';
import { openScriptConnection } from '../../src/db/pool.ts';
import { runConcurrently } from '../support/concurrency.ts';
import { createEmptyDatabase, createTestDatabase } from '../support/testDatabase.ts';

test('one of three concurrent callers applies all migrations', async () => {
  const database = await createEmptyDatabase();
  onTestFinished(database.drop);
  const fileCount = readdirSync(new URL('../../migrations', import.meta.url)).length;

  const results = await runConcurrently(3, () => migrateDatabase(database.url));

  expect(results.map((names) => names.length).sort()).toEqual([0, 0, fileCount]);
});

test('fails when an applied migration differs from its file', async () => {
  const database = await createTestDatabase();
  onTestFinished(database.drop);
  const connection = await openScriptConnection(database.url);
  await connection.query("UPDATE schema_versions SET md5 = 'changed' WHERE version = 1");
  await connection.end();

  await expect(migrateDatabase(database.url)).rejects.toThrow('checksum failed for migration [1]');
});
