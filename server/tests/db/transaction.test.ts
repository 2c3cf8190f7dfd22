import { expect, onTestFinished, vi } from 'vitest';

import { createDatabase } from '../../src/db/database.ts';
import { connectPool } from '../../src/db/pool.ts';
import { runInOrgTransaction } from '../../src/db/transaction.ts';
import { test } from '../support/apiTest.ts';

const DEADLOCK_ERROR = Object.assign(new Error('Deadlock found'), { code: 'ER_LOCK_DEADLOCK' });

/** No background task uses this pool, so consecutive statements share one connection. */
async function connectPrivatePool({ config }) {
  const pool = await connectPool(config.DATABASE_URL);
  onTestFinished(() => pool.end());
  return pool;
}

function findStores(db) {
  return db.queryRows('SELECT name FROM stores ORDER BY name');
}

async function renameStoresAndFail(db) {
  await db.executeWrite("UPDATE stores SET name = 'Renamed'");
  throw new Error('Callback failed');
}

test('rolls back the writes of a failed callback', async ({ organisation }) => {
  await expect(organisation.runInScope(renameStoresAndFail)).rejects.toThrow('Callback failed');

  expect(await organisation.runInScope(findStores)).toEqual([
    { name: 'High Street' },
    { name: 'Riverside' },
  ]);
});

test.for([
  ['commit', findStores],
  ['rollback', renameStoresAndFail],
])(
  'leaves no scope on the connection after a %s',
  async ([, callback], { server, organisation }) => {
    const pool = await connectPrivatePool(server);

    await Promise.allSettled([runInOrgTransaction(pool, organisation.id, callback)]);

    expect(await findStores(createDatabase(pool))).toEqual([]);
  },
);

test('discards a connection that has a committed scope row', async ({ server, organisation }) => {
  const pool = await connectPrivatePool(server);
  await pool.query('INSERT INTO connection_scope VALUES (CONNECTION_ID(), ?)', [organisation.id]);

  await expect(runInOrgTransaction(pool, organisation.id, findStores)).rejects.toThrow('Duplicate');

  expect(await findStores(createDatabase(pool))).toEqual([]);
});

test('reruns the callback after a deadlock', async ({ organisation }) => {
  const callback = vi.fn().mockRejectedValueOnce(DEADLOCK_ERROR).mockResolvedValue('stored');

  expect(await organisation.runInScope(callback)).toBe('stored');
});

test('fails after three deadlock retries', async ({ organisation }) => {
  const callback = vi.fn().mockRejectedValue(DEADLOCK_ERROR);

  await expect(organisation.runInScope(callback)).rejects.toThrow('Deadlock found');

  expect(callback).toHaveBeenCalledTimes(4);
});

test('reads rows that were committed after the transaction began', async ({ organisation }) => {
  const stores = await organisation.runInScope(async (db) => {
    await findStores(db);
    await organisation.runInScope((otherDb) =>
      otherDb.executeWrite("UPDATE stores SET name = 'Renamed'"),
    );
    return findStores(db);
  });

  expect(stores).toEqual([{ name: 'Renamed' }, { name: 'Renamed' }]);
});
