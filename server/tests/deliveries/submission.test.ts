import { randomUUID } from 'node:crypto';

import { describe, expect } from 'vitest';

import { test } from '../support/apiTest.ts';
import { runConcurrently } from '../support/concurrency.ts';
import {
  buildSubmission,
  createTestDelivery,
  ESPRESSO_BEANS,
  fetchDelivery,
  fetchDeliveryNumbers,
  OAT_MILK,
  submitDelivery,
  verifyDelivery,
} from '../support/deliveries.ts';
import { archiveStore } from '../support/stores.ts';

describe('POST /deliveries', () => {
  test('stores the lines in order with the status submitted', async ({ employee, store }) => {
    const lines = [
      { ...OAT_MILK, qtySent: '24' },
      { ...ESPRESSO_BEANS, qtySent: '7.500' },
    ];

    const response = await submitDelivery(employee, store, { lines, note: 'Back door' });

    expect(response.body).toMatchObject({
      number: 1,
      status: 'submitted',
      storeName: 'High Street',
      createdByName: 'Maya Reyes',
      submittedAt: '2026-11-02T09:00:00+00:00',
      note: 'Back door',
      lineCount: 2,
      lines: [
        { ...OAT_MILK, qtySent: '24', qtyReceived: null, hasDiscrepancy: false },
        { ...ESPRESSO_BEANS, qtySent: '7.5', qtyReceived: null, hasDiscrepancy: false },
      ],
    });
  });

  test.for(['owner', 'manager', 'employee'])(
    'accepts the role %s at an unassigned store',
    async (role, { business }) => {
      const response = await submitDelivery(business[role], business.otherStore);

      expect(response.status).toBe(201);
    },
  );

  test("dates the delivery in the store's time zone", async ({ employee, store, timeSource }) => {
    timeSource.setTime('2026-04-04T23:20:00Z');

    const response = await submitDelivery(employee, store);

    expect(response.body).toMatchObject({
      deliveryDate: '2026-04-05',
      submittedAt: '2026-04-05T00:20:00+01:00',
    });
  });

  test('returns text with quotes, placeholders and emoji unchanged', async ({
    employee,
    store,
  }) => {
    const text = `Rolls, 6" soft 🍊 ':orgId' ? \\`;
    const content = { note: text, lines: [{ barcode: text, productName: text }] };

    const response = await submitDelivery(employee, store, content);

    expect(response.body).toMatchObject(content);
  });

  test('merges a UPC-A line with its EAN-13 form', async ({ employee, store }) => {
    const lines = [
      { barcode: '012345678905', qtySent: '0.1' },
      { barcode: '0012345678905', qtySent: '0.2' },
    ];

    const response = await submitDelivery(employee, store, { lines });

    expect(response.body.lines).toMatchObject([{ barcode: '0012345678905', qtySent: '0.3' }]);
  });

  test('keeps separate lines for one product in two units', async ({ employee, store }) => {
    const lines = [{ unit: 'box' }, { unit: 'pcs' }];

    const response = await submitDelivery(employee, store, { lines });

    expect(response.body.lines).toMatchObject(lines);
  });

  test('numbers concurrent submissions consecutively', async ({ employee, store }) => {
    await runConcurrently(8, () => createTestDelivery(employee, store));

    expect(await fetchDeliveryNumbers(employee)).toEqual([8, 7, 6, 5, 4, 3, 2, 1]);
  });

  test('returns STORE_ARCHIVED without consuming a number', async ({ business }) => {
    const { owner, employee, store, otherStore } = business;
    await archiveStore(owner, otherStore);

    const responses = [
      await submitDelivery(employee, otherStore),
      await submitDelivery(employee, store),
      await submitDelivery(employee, store),
    ];

    expect(responses.map(({ body }) => body.code ?? body.number)).toEqual(['STORE_ARCHIVED', 1, 2]);
  });
});

describe('POST /deliveries with a repeated id', () => {
  test('stores one delivery for concurrent repeats', async ({ employee, store }) => {
    const submission = buildSubmission(store);

    const responses = await runConcurrently(5, () => employee.post('/deliveries', submission));

    expect(responses.map(({ body }) => body.number)).toEqual([1, 1, 1, 1, 1]);
  });

  test('returns the stored delivery after it was verified', async ({
    employee,
    manager,
    store,
  }) => {
    const delivery = await createTestDelivery(employee, store);
    await verifyDelivery(manager, delivery);

    const response = await submitDelivery(employee, store, { id: delivery.id });

    expect(response.body).toMatchObject({ number: 1, status: 'verified' });
  });

  test('returns the stored delivery after its store was archived', async ({
    employee,
    owner,
    store,
  }) => {
    const delivery = await createTestDelivery(employee, store);
    await archiveStore(owner, store);

    const response = await submitDelivery(employee, store, { id: delivery.id });

    expect(response.body).toEqual(delivery);
  });

  test('ignores property order and trailing zeros', async ({ employee, store }) => {
    const delivery = await createTestDelivery(employee, store);
    const lines = [
      { qtySent: '10.00', unit: 'pcs', productName: 'Oat milk 1 l', barcode: '5012345678900' },
    ];

    const response = await employee.post('/deliveries', {
      lines,
      storeId: store.id,
      id: delivery.id,
    });

    expect(response.body).toEqual(delivery);
  });

  test.for([
    ['quantity', { lines: [{ qtySent: '11' }] }],
    ['note', { note: 'Back door' }],
  ])('returns DELIVERY_CONFLICT for a different %s', async ([, overrides], { employee, store }) => {
    const delivery = await createTestDelivery(employee, store);

    const response = await submitDelivery(employee, store, { id: delivery.id, ...overrides });

    expect(response.body).toMatchObject({ status: 409, code: 'DELIVERY_CONFLICT' });
    expect(await fetchDelivery(employee, delivery)).toEqual(delivery);
  });

  test('returns DELIVERY_CONFLICT to a different member', async ({ employee, owner, store }) => {
    const { id } = await createTestDelivery(owner, store);

    const response = await submitDelivery(employee, store, { id });

    expect(response.body.code).toBe('DELIVERY_CONFLICT');
  });
});

describe('POST /deliveries with correctsDeliveryId', () => {
  test('links the correction to the original', async ({ employee, store }) => {
    const { id } = await createTestDelivery(employee, store);

    const response = await submitDelivery(employee, store, { correctsDeliveryId: id });

    expect(response.body).toMatchObject({ number: 2, correctedDelivery: { id, number: 1 } });
  });

  test('lists only readable corrections on the original', async ({ employee, owner, store }) => {
    const original = await createTestDelivery(employee, store);
    await createTestDelivery(owner, store, { correctsDeliveryId: original.id });
    await createTestDelivery(employee, store, { correctsDeliveryId: original.id });

    const { corrections } = await fetchDelivery(employee, original);

    expect(corrections).toMatchObject([{ number: 3 }]);
  });

  test('omits an original that the caller may not read', async ({ business }) => {
    const { owner, manager, store, otherStore } = business;
    const { id } = await createTestDelivery(owner, otherStore);
    const correction = await createTestDelivery(owner, store, { correctsDeliveryId: id });

    expect((await fetchDelivery(manager, correction)).correctedDelivery).toBeNull();
  });

  test('refuses an original that the caller may not read', async ({ employee, owner, store }) => {
    const { id } = await createTestDelivery(owner, store);

    const response = await submitDelivery(employee, store, { correctsDeliveryId: id });

    expect(response.body).toMatchObject({ status: 404, code: 'CORRECTED_DELIVERY_NOT_FOUND' });
  });

  test('refuses a delivery that corrects itself', async ({ employee, store }) => {
    const id = randomUUID();

    const response = await submitDelivery(employee, store, { id, correctsDeliveryId: id });

    expect(response.body.code).toBe('CORRECTED_DELIVERY_NOT_FOUND');
  });
});
