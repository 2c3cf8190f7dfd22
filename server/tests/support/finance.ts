import { createRecord } from './builders.ts';

export const MARCH = { from: '2026-03-01', to: '2026-03-31' };

export function buildEntry(store, overrides = {}) {
  return {
    storeId: store.id,
    kind: 'sale',
    period: 'day',
    periodStart: '2026-03-10',
    amount: '1000.00',
    category: 'Till',
    ...overrides,
  };
}

export function createTestEntry({ owner, store }, overrides = {}) {
  return createRecord(owner, '/finance/entries', buildEntry(store, overrides));
}

export async function fetchWages(owner, range = MARCH) {
  return (await owner.get('/finance/summary', range)).body.totals.wages;
}
