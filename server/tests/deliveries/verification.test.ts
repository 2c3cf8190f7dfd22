import { describe, expect } from 'vitest';

import { test as apiTest } from '../support/apiTest.ts';
import { runConcurrently } from '../support/concurrency.ts';
import {
  buildDistinctLines,
  buildVerification,
  createTestDelivery,
  ESPRESSO_BEANS,
  fetchDelivery,
  OAT_MILK,
  verifyDelivery,
} from '../support/deliveries.ts';
import { archiveStore } from '../support/stores.ts';

const UNLISTED_LINE = {
  barcode: '96385074',
  productName: 'Sparkling water',
  unit: 'box',
  qtyReceived: '2',
};

const test = apiTest.extend({
  delivery: async ({ employee, store }, use) => {
    const lines = [
      { ...OAT_MILK, qtySent: '10' },
      { ...ESPRESSO_BEANS, qtySent: '6' },
    ];
    await use(await createTestDelivery(employee, store, { lines }));
  },
});

describe('POST /deliveries/:id/verify', () => {
  test('sets verified when each line is received as sent', async ({ manager, delivery }) => {
    const response = await verifyDelivery(manager, delivery, {
      lines: [{ qtyReceived: '10.000' }],
    });

    expect(response.body).toMatchObject({
      status: 'verified',
      discrepancyCount: 0,
      canVerify: false,
    });
  });

  test('records the verifier and the time', async ({ manager, employee, delivery, timeSource }) => {
    timeSource.setTime('2026-11-02T11:20:00Z');

    await verifyDelivery(manager, delivery);

    expect(await fetchDelivery(employee, delivery)).toMatchObject({
      verifiedBy: manager.id,
      verifiedByName: 'Priya Shah',
      verifiedAt: '2026-11-02T11:20:00+00:00',
    });
  });

  test.for([
    { qtyReceived: '9', qtyDifference: '-1', shortageCount: 1 },
    { qtyReceived: '9.999', qtyDifference: '-0.001', shortageCount: 1 },
    { qtyReceived: '11', qtyDifference: '1', shortageCount: 0 },
  ])(
    'sets discrepancy when $qtyReceived of 10 is received',
    async ({ qtyReceived, qtyDifference, shortageCount }, { manager, delivery }) => {
      const response = await verifyDelivery(manager, delivery, { lines: [{ qtyReceived }] });

      expect(response.body).toMatchObject({
        status: 'discrepancy',
        discrepancyCount: 1,
        shortageCount,
        lines: [
          { qtyDifference, hasDiscrepancy: true },
          { qtyDifference: '0', hasDiscrepancy: false },
        ],
      });
    },
  );

  test('accepts a received quantity of 0', async ({ manager, delivery }) => {
    const response = await verifyDelivery(manager, delivery, { lines: [{}, { qtyReceived: '0' }] });

    expect(response.body).toMatchObject({
      status: 'discrepancy',
      lines: [{ qtyReceived: '10' }, { qtyReceived: '0', qtyDifference: '-6' }],
    });
  });

  test('sets discrepancy when a line is flagged', async ({ manager, delivery }) => {
    const lines = [{ flagged: true, flagNote: 'Cartons are dented' }, { flagged: false }];

    const response = await verifyDelivery(manager, delivery, { lines });

    expect(response.body).toMatchObject({ status: 'discrepancy', shortageCount: 0, lines });
  });

  test('flags a line that has a note when flagged is omitted', async ({ manager, delivery }) => {
    const response = await verifyDelivery(manager, delivery, { lines: [{ flagNote: 'Dented' }] });

    expect(response.body.lines).toMatchObject([{ flagged: true }, { flagged: false }]);
  });

  test('appends an unlisted item with a sent quantity of 0', async ({ manager, delivery }) => {
    const response = await verifyDelivery(manager, delivery, { unlistedLines: [UNLISTED_LINE] });

    expect(response.body).toMatchObject({
      status: 'discrepancy',
      lineCount: 3,
      lines: [OAT_MILK, ESPRESSO_BEANS, { ...UNLISTED_LINE, qtySent: '0' }],
    });
  });

  test('verifies a delivery of an archived store', async ({ owner, manager, store, delivery }) => {
    await archiveStore(owner, store);

    const response = await verifyDelivery(manager, delivery);

    expect(response.body.status).toBe('verified');
  });

  test('verifies 1,000 lines', async ({ owner, store }) => {
    const delivery = await createTestDelivery(owner, store, { lines: buildDistinctLines(1000) });

    const response = await verifyDelivery(owner, delivery);

    expect(response.body.lines).toMatchObject(Array(1000).fill({ qtyReceived: '10' }));
  });
});

describe('POST /deliveries/:id/verify on a verified delivery', () => {
  test('returns the first result for a repeat in any line order', async ({
    manager,
    delivery,
    timeSource,
  }) => {
    const firstResponse = await verifyDelivery(manager, delivery);
    timeSource.advanceClock(90_000);
    const lines = buildVerification(delivery).lines.reverse();

    const response = await manager.post(`/deliveries/${delivery.id}/verify`, { lines });

    expect(response.body).toEqual(firstResponse.body);
  });

  test('refuses different quantities from the same verifier', async ({ manager, delivery }) => {
    await verifyDelivery(manager, delivery, { lines: [{ qtyReceived: '9' }] });

    const response = await verifyDelivery(manager, delivery);

    expect(response.body.code).toBe('ALREADY_VERIFIED');
  });

  test('tells another verifier who verified', async ({ manager, owner, delivery }) => {
    await verifyDelivery(manager, delivery);

    const response = await verifyDelivery(owner, delivery);

    expect(response.body).toMatchObject({
      status: 409,
      code: 'ALREADY_VERIFIED',
      details: { verifiedByName: 'Priya Shah', verifiedAt: '2026-11-02T09:00:00+00:00' },
    });
  });

  test('stores exactly one of 8 concurrent verifications', async ({ manager, owner, delivery }) => {
    const responses = await runConcurrently(8, (index) =>
      verifyDelivery(index % 2 ? manager : owner, delivery, {
        lines: [{ qtyReceived: `${index}` }],
      }),
    );

    const [accepted, ...refused] = responses.sort((first, second) => first.status - second.status);
    expect(refused.map(({ body }) => body.code)).toEqual(Array(7).fill('ALREADY_VERIFIED'));
    expect(await fetchDelivery(owner, delivery)).toEqual(accepted.body);
  });
});

describe('POST /deliveries/:id/verify validation', () => {
  test.for([
    ['a blank quantity', { lines: [{ qtyReceived: '' }] }, 'lines.0.qtyReceived'],
    ['a null quantity', { lines: [{ qtyReceived: null }] }, 'lines.0.qtyReceived'],
    ['a negative quantity', { lines: [{ qtyReceived: '-1' }] }, 'lines.0.qtyReceived'],
    ['four decimal places', { lines: [{ qtyReceived: '9.9999' }] }, 'lines.0.qtyReceived'],
    ['a 1,001-character note', { lines: [{ flagNote: 'x'.repeat(1001) }] }, 'lines.0.flagNote'],
    [
      'an unlisted item with a quantity of 0',
      { unlistedLines: [{ ...UNLISTED_LINE, qtyReceived: '0' }] },
      'unlistedLines.0.qtyReceived',
    ],
  ])('refuses %s', async ([, overrides, path], { manager, delivery }) => {
    const response = await verifyDelivery(manager, delivery, overrides);

    expect(response.body).toMatchObject({ code: 'VALIDATION_FAILED', errors: [{ path }] });
  });

  test('returns LINE_NOT_COUNTED and stores nothing when a line is missing', async ({
    manager,
    delivery,
  }) => {
    const lines = buildVerification(delivery).lines.slice(0, 1);

    const response = await manager.post(`/deliveries/${delivery.id}/verify`, { lines });

    expect(response.body).toMatchObject({
      code: 'LINE_NOT_COUNTED',
      details: { product: 'Espresso beans' },
    });
    expect(await fetchDelivery(manager, delivery)).toEqual({ ...delivery, canVerify: true });
  });

  test("returns UNKNOWN_LINE for another delivery's line", async ({ owner, store, delivery }) => {
    const otherDelivery = await createTestDelivery(owner, store);

    const response = await verifyDelivery(owner, delivery, {
      lines: [{ id: otherDelivery.lines[0].id }],
    });

    expect(response.body).toMatchObject({ code: 'UNKNOWN_LINE', errors: [{ path: 'lines.0.id' }] });
  });

  test('returns DUPLICATE_LINE when a line occurs twice', async ({ manager, delivery }) => {
    const response = await verifyDelivery(manager, delivery, {
      lines: [{}, { id: delivery.lines[0].id }],
    });

    expect(response.body).toMatchObject({
      code: 'DUPLICATE_LINE',
      errors: [{ path: 'lines.1.id' }],
    });
  });

  test.for([
    ['matches a sent line', [{ ...OAT_MILK, qtyReceived: '1' }]],
    ['occurs twice', [UNLISTED_LINE, UNLISTED_LINE]],
  ])(
    'returns PRODUCT_ALREADY_LISTED when an unlisted item %s',
    async ([, unlistedLines], { manager, delivery }) => {
      const response = await verifyDelivery(manager, delivery, { unlistedLines });

      expect(response.body.code).toBe('PRODUCT_ALREADY_LISTED');
    },
  );

  test('returns TOO_MANY_LINES when unlisted items exceed the line limit', async ({
    manager,
    delivery,
  }) => {
    const unlistedLines = buildDistinctLines(999).map((line) => ({ ...UNLISTED_LINE, ...line }));

    const response = await verifyDelivery(manager, delivery, { unlistedLines });

    expect(response.body).toMatchObject({ code: 'TOO_MANY_LINES', details: { limit: '1000' } });
  });
});
