import { test as apiTest } from '../support/apiTest.ts';
import { createTestShift } from '../support/builders.ts';

/** Unless overridden, each shift is the employee's at `store`, on 1 November from 09:00 to 17:00. */
export const test = apiTest.extend({
  /** Stores a scanned shift without validation. */
  insertShift: ({ organisation, employee, store }, use) =>
    use((overrides = {}) =>
      createTestShift(organisation, {
        member: employee,
        store,
        clockIn: '2026-11-01T09:00Z',
        clockOut: '2026-11-01T17:00Z',
        ...overrides,
      }),
    ),
  /** Sends POST /shifts as the owner. */
  postShift: ({ owner, employee, store }, use) =>
    use((overrides = {}) =>
      owner.post('/shifts', {
        memberId: employee.id,
        storeId: store.id,
        clockIn: '2026-11-01T09:00',
        clockOut: '2026-11-01T17:00',
        reason: 'Forgot to scan',
        ...overrides,
      }),
    ),
});
