import { test as requestTest } from '../correctionRequests/fixtures.ts';
import { buildDayTimes } from '../support/shifts.ts';

export const OCTOBER = { from: '2026-10-01', to: '2026-10-31' };
export const OCTOBER_TIMES = buildDayTimes('2026-10-15');

export const test = requestTest.extend({
  /** October, closed by the owner. */
  closedPeriod: async ({ owner }, use) => use((await owner.post('/pay-periods', OCTOBER)).body),
});
