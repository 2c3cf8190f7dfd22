import { describe, expect } from 'vitest';

import { test } from '../support/apiTest.ts';
import { createTestEntry, MARCH } from '../support/finance.ts';

describe('GET /finance/entries', () => {
  test('lists the entries that cover a day of the range', async ({ business, owner }) => {
    await createTestEntry(business, { periodStart: '2026-02-28' });
    await createTestEntry(business, { periodStart: '2026-02-22', period: 'week' });
    await createTestEntry(business, { periodStart: '2026-02-23', period: 'week' });
    await createTestEntry(business, { periodStart: '2026-03-31' });
    await createTestEntry(business, { periodStart: '2026-04-01' });

    const { body } = await owner.get('/finance/entries', MARCH);

    expect(body.items).toMatchObject([
      { periodStart: '2026-03-31', amountInRange: '1000.00' },
      { periodStart: '2026-02-23', amountInRange: '142.85' },
    ]);
  });

  test('marks a weekly entry as not counted in a day view', async ({ business, owner }) => {
    await createTestEntry(business, { period: 'week' });

    const { body } = await owner.get('/finance/entries', { from: '2026-03-11', to: '2026-03-11' });

    expect(body.items).toMatchObject([{ amountInRange: null }]);
  });

  test('filters by store and kind', async ({ business, owner, store, otherStore }) => {
    const { id } = await createTestEntry(business, { kind: 'expense' });
    await createTestEntry(business, { kind: 'sale' });
    await createTestEntry(business, { kind: 'expense', storeId: otherStore.id });

    const { body } = await owner.get('/finance/entries', { store: store.id, kind: 'expense' });

    expect(body.items).toMatchObject([{ id }]);
  });

  test('continues from the cursor within one date', async ({ business, owner }) => {
    const { id } = await createTestEntry(business);
    await createTestEntry(business);
    const firstPage = await owner.get('/finance/entries', { limit: 1 });

    const { body } = await owner.get('/finance/entries', { cursor: firstPage.body.nextCursor });

    expect(body).toMatchObject({ items: [{ id }], nextCursor: null });
  });
});

describe('GET /finance/overlapping-entries', () => {
  async function fetchOverlaps({ owner, store }, overrides) {
    const query = { kind: 'sale', period: 'day', periodStart: '2026-03-16', category: 'Till' };
    const { body } = await owner.get('/finance/overlapping-entries', {
      ...query,
      store: store.id,
      ...overrides,
    });
    return body.entries;
  }

  test('finds the weekly entry that covers a new daily entry', async ({ business }) => {
    const entry = await createTestEntry(business, { period: 'week' });

    expect(await fetchOverlaps(business, { category: 'till' })).toEqual([entry]);
  });

  test('finds the daily entry within a new weekly entry', async ({ business }) => {
    const entry = await createTestEntry(business);

    const overlaps = await fetchOverlaps(business, { period: 'week', periodStart: '2026-03-04' });

    expect(overlaps).toEqual([entry]);
  });

  test.for([{ periodStart: '2026-03-17' }, { kind: 'expense' }, { category: 'Online' }])(
    'finds nothing for %j',
    async (overrides, { business }) => {
      await createTestEntry(business, { period: 'week' });

      expect(await fetchOverlaps(business, overrides)).toEqual([]);
    },
  );

  test('ignores the entry that is being edited', async ({ business }) => {
    const { id } = await createTestEntry(business, { period: 'week' });

    expect(await fetchOverlaps(business, { excludeId: id })).toEqual([]);
  });
});

test("suggests a kind's categories, most recently used first", async ({ business, timeSource }) => {
  await createTestEntry(business, { kind: 'sale', category: 'Till' });
  for (const category of ['Stock', 'Rent', 'Stock']) {
    timeSource.advanceClock(1000);
    await createTestEntry(business, { kind: 'expense', category });
  }

  const { body } = await business.owner.get('/finance/categories', { kind: 'expense' });

  expect(body.categories).toEqual(['Stock', 'Rent']);
});
