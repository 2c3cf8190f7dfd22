import { expect } from 'vitest';

import { startBatchedExport } from '../../src/modules/reports/exportService.ts';
import { test } from '../support/apiTest.ts';

const INFINITE_SOURCE = {
  loadBatch: async (db) => ({ rows: await db.queryRows('SELECT name FROM stores'), nextCursor: 1 }),
  countRowsAfter: async () => Infinity,
};

test('serves requests while more exports are paused than the pool has connections', async ({
  server,
  organisation,
  owner,
}) => {
  for (let index = 0; index <= server.pool.pool.config.connectionLimit; index += 1) {
    const { batches } = await organisation.runInScope((db) =>
      startBatchedExport({ db, dependencies: server }, INFINITE_SOURCE),
    );
    await batches.next();
    await batches.next();
  }

  expect((await owner.get('/me')).status).toBe(200);
});
