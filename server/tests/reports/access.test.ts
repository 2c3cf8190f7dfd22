import { describe, expect } from 'vitest';

import { test } from '../support/apiTest.ts';
import { createTestMember } from '../support/builders.ts';
import { createOneLineDelivery } from '../support/deliveries.ts';
import { fetchCsvRecords } from '../support/reports.ts';
import { createClosedShift } from '../support/shifts.ts';

const YEAR = { from: '2026-01-01', to: '2026-12-31' };
const MANAGER_PATHS = ['/reports/attendance', '/reports/deliveries'];

async function createRecords(business, store) {
  await createClosedShift(business, { store });
  await createOneLineDelivery(business, { storeId: store.id });
}

describe.for([...MANAGER_PATHS, '/reports/payroll'])('%s', (path) => {
  test('refuses an employee', async ({ employee }) => {
    expect((await employee.get(path, YEAR)).status).toBe(403);
  });

  test("returns 404 for another organisation's store", async ({ owner, otherBusiness }) => {
    expect((await owner.get(path, { ...YEAR, store: otherBusiness.store.id })).status).toBe(404);
  });

  test("exports none of another organisation's rows", async ({ owner, otherBusiness }) => {
    await createRecords(otherBusiness, otherBusiness.store);

    expect(await fetchCsvRecords(owner, path, YEAR)).toEqual([]);
  });

  test('refuses a range of more than 3 years', async ({ owner }) => {
    const { body } = await owner.get(path, { ...YEAR, to: '2029-01-01', format: 'csv' });

    expect(body).toMatchObject({ status: 400, errors: [{ path: 'to' }] });
  });
});

describe.for(MANAGER_PATHS)('%s for a manager', (path) => {
  test('refuses a store that they do not manage', async ({ manager, otherStore }) => {
    expect((await manager.get(path, { ...YEAR, store: otherStore.id })).status).toBe(403);
  });

  test('exports only their stores', async ({ business, manager, store, otherStore }) => {
    await createRecords(business, store);
    await createRecords(business, otherStore);

    const records = await fetchCsvRecords(manager, path, YEAR);

    expect(records).toEqual([expect.stringContaining('High Street')]);
  });

  test('totals nothing if they manage no store', async ({ business, organisation, store }) => {
    await createRecords(business, store);
    const manager = await createTestMember(organisation, { role: 'manager' });

    const { body } = await manager.get(path, YEAR);

    expect(new Set(Object.values(body.totals))).toEqual(new Set([0]));
  });
});

test('refuses payroll to a manager', async ({ manager }) => {
  expect((await manager.get('/reports/payroll', { ...YEAR, format: 'csv' })).status).toBe(403);
});
