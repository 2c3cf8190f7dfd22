import { createTestShift } from './builders.ts';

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

export async function createTestEntry({ owner, store }, overrides = {}) {
  const response = await owner.post('/finance/entries', buildEntry(store, overrides));
  if (!response.ok) throw new Error(`The entry was refused: ${response.text}`);
  return response.body;
}

/** Stores a closed shift that starts at 09:00 UTC, by default the employee's at High Street. */
export function createClosedShift(
  { organisation, employee, store },
  { date = '2026-03-10', minutes = 450, ...overrides } = {},
) {
  const clockIn = new Date(`${date}T09:00:00Z`);
  const clockOut = new Date(clockIn.getTime() + minutes * 60_000);
  return createTestShift(organisation, {
    member: employee,
    store,
    clockIn,
    clockOut,
    ...overrides,
  });
}

export function createOpenShift({ organisation, employee, store }, overrides = {}) {
  const clockIn = '2026-03-20T09:00:00Z';
  return createTestShift(organisation, { member: employee, store, clockIn, ...overrides });
}
