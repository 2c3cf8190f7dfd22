import { buildFinanceEntry } from '@/dev/fake-api/fixtures/finance';

import { backend } from './appTest';

/** Stores an entry, by default today's takings of 1000 at High Street. */
export function addFinanceEntry(overrides = {}) {
  const entry = buildFinanceEntry(backend.state, {
    storeId: backend.store.id,
    kind: 'sale',
    period: 'day',
    periodStart: '2026-11-06',
    amount: '1000',
    category: 'Takings',
    ...overrides,
  });
  backend.state.financeEntries.unshift(entry);
  return entry;
}
