import { expect } from 'vitest';

import { test } from '../support/apiTest.ts';
import { createTestStore } from '../support/builders.ts';
import { runConcurrently } from '../support/concurrency.ts';
import {
  buildDistinctLines,
  createOneLineDelivery,
  createTestDelivery,
} from '../support/deliveries.ts';
import { fetchCsvRecords } from '../support/reports.ts';

const PATH = '/reports/deliveries';
const NOVEMBER = { from: '2026-11-01', to: '2026-11-30' };

test("totals the range's deliveries by status", async ({ business, owner, timeSource }) => {
  await createOneLineDelivery(business);
  await createOneLineDelivery(business, { qtyReceived: '10' });
  await createOneLineDelivery(business, { qtyReceived: '9' });
  await createOneLineDelivery(business, { qtyReceived: '8' });
  timeSource.setTime('2026-12-01T00:00:00Z');
  await createOneLineDelivery(business);

  expect((await owner.get(PATH, { ...NOVEMBER, limit: 1 })).body.totals).toEqual({
    deliveryCount: 4,
    submittedCount: 1,
    verifiedCount: 1,
    discrepancyCount: 2,
    lineCount: 4,
  });
});

test('applies a status filter to the rows but not to the totals', async ({ business, owner }) => {
  const { id } = await createOneLineDelivery(business, { qtyReceived: '9' });
  await createOneLineDelivery(business);

  const { body } = await owner.get(PATH, { ...NOVEMBER, status: 'discrepancy' });

  expect(body).toMatchObject({ items: [{ id }], totals: { deliveryCount: 2 } });
});

test("lists one store's deliveries with their verifier", async ({
  business,
  store,
  otherStore,
}) => {
  const { id } = await createOneLineDelivery(business, { qtyReceived: '10' });
  await createOneLineDelivery(business, { storeId: otherStore.id });

  const { body } = await business.owner.get(PATH, { ...NOVEMBER, store: store.id });

  expect(body.items).toMatchObject([{ id, verifiedByName: 'Olivia Hart' }]);
});

test("exports a line with the users' text intact", async ({ business, organisation, owner }) => {
  const { id: storeId } = await createTestStore(organisation, { name: 'Café Süd 🍊' });
  const line = { productName: 'Rolls, 6" soft', qtyReceived: '7.5' };
  await createOneLineDelivery(business, { storeId, ...line });

  expect(await fetchCsvRecords(owner, PATH, { ...NOVEMBER, store: storeId })).toEqual([
    '1,Café Süd 🍊,Discrepancy,Maya Reyes,2026-11-02 09:00,Olivia Hart,2026-11-02 09:00,' +
      '5012345678900,"Rolls, 6"" soft",pcs,10,7.5,-2.5,No,,',
  ]);
});

test('exports all 13 digits of a barcode with leading zeros', async ({ business, owner }) => {
  await createOneLineDelivery(business, { barcode: '0012345678905' });

  const [record] = await fetchCsvRecords(owner, PATH, NOVEMBER);

  expect(record.split(',')).toContain('0012345678905');
});

test.for(['', ']C1'])(
  'exports the GTIN of a GS1-128 code with the prefix "%s"',
  async (prefix, { business, owner }) => {
    await createOneLineDelivery(business, {
      barcode: `${prefix}010501234567890010AB12\u001D17270331`,
    });

    const [record] = await fetchCsvRecords(owner, PATH, NOVEMBER);

    expect(record.split(',')).toContain('5012345678900');
  },
);

test.for([
  { deliveryCount: 205, lineCount: 1, expectedCount: 205 },
  { deliveryCount: 4, lineCount: 700, expectedCount: 2800 },
])(
  'exports $deliveryCount deliveries of $lineCount lines once across batches',
  async ({ deliveryCount, lineCount, expectedCount }, { employee, owner, store }) => {
    const lines = buildDistinctLines(lineCount);
    await runConcurrently(deliveryCount, () => createTestDelivery(employee, store, { lines }));

    const records = await fetchCsvRecords(owner, PATH, NOVEMBER);

    expect(records).toHaveLength(expectedCount);
    expect(new Set(records).size).toBe(expectedCount);
  },
);
