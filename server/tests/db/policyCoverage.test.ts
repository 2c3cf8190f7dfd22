import { readdirSync, readFileSync } from 'node:fs';
import { sep } from 'node:path';

import { expect } from 'vitest';

import { createDatabase } from '../../src/db/database.ts';
import { test } from '../support/apiTest.ts';

const SOURCE_DIRECTORY = new URL('../../src/', import.meta.url);

const GLOBAL_TABLE_NAMES = [
  'accounts',
  'auth_sessions',
  'connection_scope',
  'email_tokens',
  'mail_queue',
  'rate_limits',
  'refresh_tokens',
  'schema_versions',
];

/** Only credential resolution and background workers may operate on more than one organisation. */
const BASE_TABLE_FILE_PATHS = [
  'live/pollRepository.ts',
  'modules/auth/membershipRepository.ts',
  'purge/repository.ts',
];

async function queryNames(server, sql, parameters?) {
  const rows = await createDatabase(server.pool).queryRows(sql, parameters);
  return rows.map(({ name }) => name).sort();
}

function listTableNames(server) {
  return queryNames(
    server,
    `SELECT table_name AS name FROM information_schema.tables
     WHERE table_schema = DATABASE() AND table_type = 'BASE TABLE'`,
  );
}

async function listExpectedViewNames(server) {
  const tableNames = await listTableNames(server);
  return tableNames
    .filter((name) => name.startsWith('base_'))
    .map((name) => name.replace('base_', ''));
}

function listColumnNames(server, tableName) {
  return queryNames(
    server,
    `SELECT column_name AS name FROM information_schema.columns
     WHERE table_schema = DATABASE() AND table_name = :tableName`,
    { tableName },
  );
}

test('every table is a tenant table or a listed global table', async ({ server }) => {
  const tableNames = await listTableNames(server);

  expect(tableNames.filter((name) => !name.startsWith('base_'))).toEqual(GLOBAL_TABLE_NAMES);
});

test('every tenant table has a view with all its columns', async ({ server }) => {
  const viewNames = await listExpectedViewNames(server);

  expect(viewNames).toContain('shifts');
  for (const viewName of viewNames) {
    const expectedColumnNames = await listColumnNames(server, `base_${viewName}`);
    expect(await listColumnNames(server, viewName), viewName).toEqual(expectedColumnNames);
  }
});

test('every view filters reads and checks writes by the connection scope', async ({ server }) => {
  const unscopedViewNames = await queryNames(
    server,
    `SELECT table_name AS name FROM information_schema.views
     WHERE table_schema = DATABASE()
       AND (check_option = 'NONE' OR LOWER(view_definition) NOT LIKE :scopePattern)`,
    { scopePattern: '%where%org_id` = (select %connection_scope%= connection_id()%' },
  );

  expect(unscopedViewNames).toEqual([]);
});

test("every tenant table's primary key starts with org_id", async ({ server }) => {
  const tableNames = await queryNames(
    server,
    `SELECT table_name AS name FROM information_schema.statistics
     WHERE table_schema = DATABASE() AND index_name = 'PRIMARY' AND seq_in_index = 1
       AND column_name = 'org_id'`,
  );

  expect(tableNames).toEqual((await listExpectedViewNames(server)).map((name) => `base_${name}`));
});

test('only the listed source files name a base table', () => {
  const filePaths = readdirSync(SOURCE_DIRECTORY, { recursive: true })
    .map((path) => path.replaceAll(sep, '/'))
    .filter((path) => path.endsWith('.ts'))
    .filter((path) => /\bbase_/.test(readFileSync(new URL(path, SOURCE_DIRECTORY), 'utf8')));

  expect(filePaths.sort()).toEqual(BASE_TABLE_FILE_PATHS);
});
