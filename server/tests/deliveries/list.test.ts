import { describe, expect } from 'vitest';

import { test } from '../support/apiTest.ts';
import { createTestDelivery, fetchDeliveryNumbers, verifyDelivery } from '../support/deliveries.ts';

describe('GET /deliveries', () => {
  test('filters by store', async ({ owner, store, otherStore }) => {
    await createTestDelivery(owner, store);
    await createTestDelivery(owner, otherStore);

    expect(await fetchDeliveryNumbers(owner, { store: otherStore.id })).toEqual([2]);
  });

  test('filters by creator', async ({ manager, employee, store }) => {
    await createTestDelivery(manager, store);
    await createTestDelivery(employee, store);

    expect(await fetchDeliveryNumbers(manager, { member: manager.id })).toEqual([1]);
  });

  test.for([
    ['submitted', 1],
    ['verified', 2],
    ['discrepancy', 3],
  ])('filters by the status %s', async ([status, expectedNumber], { owner, store }) => {
    await createTestDelivery(owner, store);
    await verifyDelivery(owner, await createTestDelivery(owner, store));
    await verifyDelivery(owner, await createTestDelivery(owner, store), {
      lines: [{ qtyReceived: '9' }],
    });

    expect(await fetchDeliveryNumbers(owner, { status })).toEqual([expectedNumber]);
  });

  test('filters by inclusive store-local dates', async ({ owner, store, timeSource }) => {
    for (const localTime of ['03-31T23:59', '04-01T00:00', '04-02T23:59', '04-03T00:00']) {
      timeSource.setTime(`2026-${localTime}:00+01:00`);
      await createTestDelivery(owner, store);
    }

    expect(await fetchDeliveryNumbers(owner, { from: '2026-04-01', to: '2026-04-02' })).toEqual([
      3, 2,
    ]);
  });

  test('continues at the cursor after a newer delivery is submitted', async ({
    owner,
    store,
    timeSource,
  }) => {
    for (const date of ['2026-11-02', '2026-11-03', '2026-11-03', '2026-11-04']) {
      timeSource.setTime(`${date}T09:00:00Z`);
      await createTestDelivery(owner, store);
    }
    const { nextCursor } = (await owner.get('/deliveries', { limit: 2 })).body;
    await createTestDelivery(owner, store);

    const response = await owner.get('/deliveries', { limit: 2, cursor: nextCursor });

    expect(response.body).toMatchObject({
      items: [{ number: 2 }, { number: 1 }],
      nextCursor: null,
    });
  });

  test.for([
    ['an unknown status', { status: 'draft' }, 'status'],
    ['a malformed cursor', { cursor: 'x' }, 'cursor'],
    ['a reversed date range', { from: '2026-04-02', to: '2026-04-01' }, 'to'],
  ])('refuses %s', async ([, query, path], { owner }) => {
    const response = await owner.get('/deliveries', query);

    expect(response.body).toMatchObject({ code: 'VALIDATION_FAILED', errors: [{ path }] });
  });
});
