import { expect } from 'vitest';

import { financeRoutes } from '../../src/modules/finance/routes.ts';
import { test } from '../support/apiTest.ts';
import { buildEntry, createTestEntry, MARCH } from '../support/finance.ts';
import { createClosedShift } from '../support/shifts.ts';

test.for(['manager', 'employee'])(
  'refuses every finance route to role %s',
  async (role, { business }) => {
    for (const { method, path } of financeRoutes) {
      const response = await business[role][method](path);

      expect(response.status, `${method} ${path}`).toBe(403);
    }
  },
);

test.for(['get', 'patch', 'delete'])(
  "returns 404 for %s of another organisation's entry",
  async (method, { owner, otherBusiness }) => {
    const { id } = await createTestEntry(otherBusiness);

    const response = await owner[method](`/finance/entries/${id}`);

    expect(response.status).toBe(404);
  },
);

test("refuses an entry for another organisation's store", async ({ owner, otherBusiness }) => {
  const response = await owner.post('/finance/entries', buildEntry(otherBusiness.store));

  expect(response.status).toBe(404);
});

test("refuses to move an entry to another organisation's store", async ({
  business,
  otherBusiness,
}) => {
  const { id } = await createTestEntry(business);
  const changes = { storeId: otherBusiness.store.id };

  const response = await business.owner.patch(`/finance/entries/${id}`, changes);

  expect(response.status).toBe(404);
});

test('accepts an id that another organisation has used', async ({ business, otherBusiness }) => {
  const { id } = await createTestEntry(otherBusiness);

  expect(await createTestEntry(business, { id, amount: '5' })).toMatchObject({ amount: '5.00' });
});

test("leaves another organisation's records out of the summary", async ({
  owner,
  otherBusiness,
}) => {
  await createTestEntry(otherBusiness);
  await createClosedShift(otherBusiness);

  const { body } = await owner.get('/finance/summary', MARCH);

  expect(body).toMatchObject({ totals: { sales: '0.00', wages: '0.00' }, memberWages: [] });
});

test("returns 404 for the summary of another organisation's store", async ({
  owner,
  otherBusiness,
}) => {
  const response = await owner.get('/finance/summary', { ...MARCH, store: otherBusiness.store.id });

  expect(response.status).toBe(404);
});
