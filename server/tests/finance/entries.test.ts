import { randomUUID } from 'node:crypto';

import { describe, expect } from 'vitest';

import { test } from '../support/apiTest.ts';
import { createTestBusiness } from '../support/builders.ts';
import { runConcurrently } from '../support/concurrency.ts';
import { buildEntry, createTestEntry } from '../support/finance.ts';

async function fetchAmounts(owner) {
  const { body } = await owner.get('/finance/entries');
  return body.items.map(({ amount }) => amount);
}

describe('POST /finance/entries', () => {
  test('returns the stored entry', async ({ owner, store }) => {
    const entry = buildEntry(store, { period: 'week', amount: '1250.5', category: ' Café 🍊 ' });

    const response = await owner.post('/finance/entries', entry);

    expect(response.status).toBe(201);
    expect(response.body).toEqual({
      id: expect.any(String),
      storeId: store.id,
      storeName: 'High Street',
      kind: 'sale',
      period: 'week',
      periodStart: '2026-03-10',
      periodEnd: '2026-03-16',
      amount: '1250.50',
      category: 'Café 🍊',
    });
  });

  test('stores one entry for concurrent requests with one id', async ({ owner, store }) => {
    const entry = buildEntry(store, { id: randomUUID(), amount: '12' });

    const responses = await runConcurrently(3, () => owner.post('/finance/entries', entry));

    expect(responses.map(({ status }) => status)).toEqual([201, 201, 201]);
    expect(await fetchAmounts(owner)).toEqual(['12.00']);
  });

  test('refuses a repeated id with other content', async ({ business, owner, store }) => {
    const { id } = await createTestEntry(business);

    const { body } = await owner.post('/finance/entries', buildEntry(store, { id, amount: '5' }));

    expect(body).toMatchObject({ code: 'FINANCE_ENTRY_CONFLICT', details: { entryId: id } });
    expect(await fetchAmounts(owner)).toEqual(['1000.00']);
  });

  test.for([
    ['amount', '-1'],
    ['amount', '1.005'],
    ['amount', '10000000000'],
    ['amount', 12.5],
    ['periodStart', '2026-02-30'],
    ['category', ' '],
  ])('refuses the %s %j', async ([path, value], { owner, store }) => {
    const { body } = await owner.post('/finance/entries', buildEntry(store, { [path]: value }));

    expect(body).toMatchObject({ status: 400, errors: [{ path }] });
  });

  test('refuses decimals in a currency with no minor unit', async ({ server }) => {
    const { owner, store } = await createTestBusiness(server, { currency: 'JPY' });

    const { body } = await owner.post('/finance/entries', buildEntry(store, { amount: '10.50' }));

    expect(body).toMatchObject({ status: 400, errors: [{ path: 'amount' }] });
  });
});

describe('POST /finance/entries/batch', () => {
  test("stores a day's sales for several stores", async ({ owner, store, otherStore }) => {
    const entries = [buildEntry(otherStore, { amount: '20' }), buildEntry(store, { amount: '0' })];

    const { body } = await owner.post('/finance/entries/batch', { entries });

    expect(body.entries).toMatchObject([
      { storeName: 'Riverside', amount: '20.00' },
      { storeName: 'High Street', amount: '0.00' },
    ]);
  });

  test('stores a repeated batch once', async ({ owner, store }) => {
    const entries = [buildEntry(store, { id: randomUUID() })];
    await owner.post('/finance/entries/batch', { entries });

    const response = await owner.post('/finance/entries/batch', { entries });

    expect(response.status).toBe(201);
    expect(await fetchAmounts(owner)).toEqual(['1000.00']);
  });

  test('stores nothing if one entry conflicts', async ({ business, owner, otherStore }) => {
    const { id } = await createTestEntry(business, { amount: '5' });
    const entries = [buildEntry(otherStore), buildEntry(otherStore, { id })];

    await owner.post('/finance/entries/batch', { entries });

    expect(await fetchAmounts(owner)).toEqual(['5.00']);
  });

  test('names the entry whose store does not exist', async ({ owner, store }) => {
    const entries = [buildEntry(store), buildEntry({ id: randomUUID() })];

    const { body } = await owner.post('/finance/entries/batch', { entries });

    expect(body).toMatchObject({ status: 404, errors: [{ path: 'entries.1.storeId' }] });
  });
});

test('PATCH changes only the given fields', async ({ business, owner }) => {
  const entry = await createTestEntry(business);

  await owner.patch(`/finance/entries/${entry.id}`, { kind: 'expense', amount: '9999999999.99' });

  const { body } = await owner.get(`/finance/entries/${entry.id}`);
  expect(body).toEqual({ ...entry, kind: 'expense', amount: '9999999999.99' });
});

test('DELETE removes the entry', async ({ business, owner }) => {
  const { id } = await createTestEntry(business);

  const response = await owner.delete(`/finance/entries/${id}`);

  expect(response.status).toBe(204);
  expect(await fetchAmounts(owner)).toEqual([]);
});
