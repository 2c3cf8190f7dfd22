import { expect } from 'vitest';

import { createDatabase } from '../../src/db/database.ts';
import { startPurgeWorker } from '../../src/purge/worker.ts';
import { test as apiTest } from '../support/apiTest.ts';
import { refreshTokens, requestLinkMail, signIn } from '../support/auth.ts';
import { scanCurrentCode } from '../support/clock.ts';

const DAY_MS = 86_400_000;
const PURGED_TABLE_NAMES = [
  'auth_sessions',
  'refresh_tokens',
  'email_tokens',
  'rate_limits',
  'mail_queue',
  'base_clock_scans',
  'base_clock_sessions',
  'base_live_events',
];

const test = apiTest.extend({
  /** A server with rows in each purged table. The rate limiter uses the system clock. */
  usedServer: async ({ server, business: { employee, manager, store } }, use) => {
    server.timeSource.setTime(Math.max(Date.now(), server.timeSource.getCurrentTime()));
    await scanCurrentCode(employee, manager, store);
    await requestLinkMail(server, employee.email);
    await signIn(server, manager.email);
    await expect
      .poll(() => findFirstRow(server, "mail_queue WHERE status = 'pending'"))
      .toBeUndefined();
    await use(server);
  },
});

function findFirstRow(server, source) {
  return createDatabase(server.pool).queryFirstRow(`SELECT 1 FROM ${source} LIMIT 1`);
}

async function listNonEmptyTables(server, tableNames) {
  const rows = await Promise.all(tableNames.map((tableName) => findFirstRow(server, tableName)));
  return tableNames.filter((_, index) => rows[index]);
}

function runPurge(server) {
  return startPurgeWorker(server).stop();
}

test('keeps rows that have not expired', async ({ usedServer }) => {
  await runPurge(usedServer);

  expect(await listNonEmptyTables(usedServer, PURGED_TABLE_NAMES)).toEqual(PURGED_TABLE_NAMES);
});

test('deletes expired rows and keeps shifts', async ({ usedServer }) => {
  usedServer.timeSource.advanceClock(91 * DAY_MS);

  await runPurge(usedServer);

  expect(await listNonEmptyTables(usedServer, [...PURGED_TABLE_NAMES, 'base_shifts'])).toEqual([
    'base_shifts',
  ]);
});

test('keeps a refresh token that can still be repeated', async ({ server, employee }) => {
  server.timeSource.advanceClock(89 * DAY_MS);
  await refreshTokens(server, employee.refreshToken);
  server.timeSource.advanceClock(89 * DAY_MS);

  await runPurge(server);

  expect((await refreshTokens(server, employee.refreshToken)).status).toBe(200);
});
