import { describe, expect } from 'vitest';

import { createDatabase } from '../../src/db/database.ts';
import { test } from '../support/apiTest.ts';

function insertStoreRow(db, targetOrgId) {
  return db.executeWrite(
    `INSERT INTO stores (org_id, id, name, address, timezone, store_code, created_at)
     VALUES (:targetOrgId, UUID(), 'Market', '', 'UTC', 'CODE', NOW())`,
    { targetOrgId },
  );
}

describe('without a scope', () => {
  test('reads are empty', async ({ server, store }) => {
    const rows = await createDatabase(server.pool).queryRows(
      'SELECT * FROM stores WHERE id = :id',
      store,
    );

    expect(rows).toEqual([]);
  });

  test('an insert fails', async ({ server, organisation }) => {
    await expect(insertStoreRow(createDatabase(server.pool), organisation.id)).rejects.toThrow(
      'CHECK OPTION failed',
    );
  });

  test('an update matches no row', async ({ server, store }) => {
    const rowCount = await createDatabase(server.pool).executeWrite(
      "UPDATE stores SET name = 'Renamed' WHERE id = :id",
      store,
    );

    expect(rowCount).toBe(0);
  });
});

describe("in an organisation's scope", () => {
  test('an unfiltered read returns only its rows', async ({ business, otherBusiness }) => {
    for (const { organisation } of [business, otherBusiness]) {
      const rows = await organisation.runInScope((db) =>
        db.queryRows('SELECT DISTINCT org_id FROM members'),
      );

      expect(rows).toEqual([{ org_id: organisation.id }]);
    }
  });

  test('an insert for another organisation fails', async ({ organisation, otherBusiness }) => {
    const insertion = organisation.runInScope((db) =>
      insertStoreRow(db, otherBusiness.organisation.id),
    );

    await expect(insertion).rejects.toThrow('CHECK OPTION failed');
  });

  test("an unfiltered delete leaves another organisation's rows", async ({
    organisation,
    otherBusiness,
  }) => {
    await organisation.runInScope((db) => db.executeWrite('DELETE FROM store_assignments'));

    const { body } = await otherBusiness.manager.get('/me');
    expect(body.member.storeIds).toEqual([otherBusiness.store.id]);
  });

  test("a row cannot reference another organisation's row", async ({
    organisation,
    manager,
    otherBusiness,
  }) => {
    const insertion = organisation.runInScope((db) =>
      db.executeWrite('INSERT INTO store_assignments VALUES (:orgId, :memberId, :storeId)', {
        memberId: manager.id,
        storeId: otherBusiness.store.id,
      }),
    );

    await expect(insertion).rejects.toThrow('a foreign key constraint fails');
  });

  test('concurrent transactions on pooled connections keep their own scope', async ({
    organisation,
    otherBusiness,
  }) => {
    const organisations = Array(30).fill([organisation, otherBusiness.organisation]).flat();

    const results = await Promise.all(
      organisations.map(({ runInScope }) =>
        runInScope((db) => db.queryRows('SELECT name FROM organisations')),
      ),
    );

    expect(results).toEqual(organisations.map(({ name }) => [{ name }]));
  });
});
