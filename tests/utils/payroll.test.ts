import { getPayrollStatus } from '@/utils/payroll';

const MARCH = { from: '2026-03-01', to: '2026-03-31' };
const FIRST_HALF = { from: '2026-02-16', to: '2026-03-15' };
const SECOND_HALF = { from: '2026-03-16', to: '2026-04-15' };
const EMPTY_CHECKLIST = {
  hasEnded: true,
  closedPeriods: [],
  openShifts: [],
  attentionShifts: [],
  pendingRequests: [],
  zeroRateMembers: [],
};

describe('getPayrollStatus', () => {
  test.each([
    ['ready', 'has only a zero rate', { zeroRateMembers: [{}] }],
    ['unresolved', 'has an open shift', { openShifts: [{}] }],
    ['unresolved', 'has a shift that needs attention', { attentionShifts: [{}] }],
    ['unresolved', 'has a pending request', { pendingRequests: [{}] }],
    ['inProgress', 'has not ended', { hasEnded: false, openShifts: [{}] }],
    ['partlyClosed', 'overlaps a closed period', { closedPeriods: [FIRST_HALF] }],
    ['closed', 'is covered by two closed periods', { closedPeriods: [SECOND_HALF, FIRST_HALF] }],
  ])('returns %s for a range that %s', (expectedStatus, _description, overrides) => {
    expect(getPayrollStatus(MARCH, { ...EMPTY_CHECKLIST, ...overrides })).toBe(expectedStatus);
  });
});
