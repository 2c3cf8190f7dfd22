import { expect } from 'vitest';

import { createDatabase } from '../../src/db/database.ts';
import { MS_PER_DAY } from '../../src/domain/timeUnits.ts';
import { startPurgeWorker } from '../../src/purge/worker.ts';
import { test as apiTest } from '../support/apiTest.ts';
import { refreshTokens, requestLinkMail, signIn } from '../support/auth.ts';
import { scanCurrentCode } from '../support/clock.ts';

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
  populatedServer: async ({ server, business: { employee, manager, store } }, use) => {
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

test('keeps rows that have not expired', async ({ populatedServer }) => {
  await runPurge(populatedServer);

  expect(await listNonEmptyTables(populatedServer, PURGED_TABLE_NAMES)).toEqual(PURGED_TABLE_NAMES);
});

test('deletes expired rows and keeps shifts', async ({ populatedServer }) => {
  populatedServer.timeSource.advanceClock(91 * MS_PER_DAY);

  await runPurge(populatedServer);

  expect(await listNonEmptyTables(populatedServer, [...PURGED_TABLE_NAMES, 'base_shifts'])).toEqual(
    ['base_shifts'],
  );
});

test('keeps a refresh token that can still be repeated', async ({ server, employee }) => {
  server.timeSource.advanceClock(89 * MS_PER_DAY);
  await refreshTokens(server, employee.refreshToken);
  server.timeSource.advanceClock(89 * MS_PER_DAY);

  await runPurge(server);

  expect((await refreshTokens(server, employee.refreshToken)).status).toBe(200);
});
