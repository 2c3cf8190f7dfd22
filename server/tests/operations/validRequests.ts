import {
  buildInvitation,
  NEW_PASSWORD,
  queueInvitation,
  receiveInvitation,
} from '../support/auth.ts';
import {
  createRecord,
  createTestMember,
  createTestShift,
  TEST_PASSWORD,
} from '../support/builders.ts';
import { fetchClockToken } from '../support/clock.ts';
import {
  buildSubmission,
  buildVerification,
  createTestDelivery,
  ESPRESSO_BEANS,
} from '../support/deliveries.ts';
import { buildEntry, createTestEntry } from '../support/finance.ts';
import { buildDayTimes } from '../support/shifts.ts';

const RANGE = { from: '2026-10-01', to: '2026-11-30' };
const PAST_RANGE = { from: '2026-09-01', to: '2026-09-30' };
const SHIFT_TIMES = buildDayTimes('2026-11-01');
const OTHER_SHIFT_TIMES = buildDayTimes('2026-10-30');
const reason = 'Forgot to scan';

/** Each stores one record at the business's `store`, as or for its `employee` where that applies. */
export const RECORD_BUILDERS = {
  closedShift: ({ organisation, employee, store }) =>
    createTestShift(organisation, { member: employee, store, ...SHIFT_TIMES }),
  openShift: ({ organisation, employee, store }) =>
    createTestShift(organisation, { member: employee, store, clockIn: '2026-11-02T08:00:00Z' }),
  delivery: ({ employee, store }) => createTestDelivery(employee, store),
  correctionRequest: ({ employee, store }) =>
    createRecord(employee, '/correction-requests', {
      storeId: store.id,
      reason,
      ...OTHER_SHIFT_TIMES,
    }),
  financeEntry: (business) => createTestEntry(business, { periodStart: '2026-11-01' }),
  payPeriod: ({ owner }) => createRecord(owner, '/pay-periods', PAST_RANGE),
  invitedMember: ({ organisation }) => queueInvitation(organisation),
  kiosk: async ({ organisation, store }) =>
    createRecord(await createTestMember(organisation, { role: 'owner' }), '/kiosks', {
      storeId: store.id,
      name: 'Till tablet',
    }),
};

function targetNewRecord(recordName, body?) {
  return async (business) => ({
    params: { id: (await RECORD_BUILDERS[recordName](business)).id },
    body,
  });
}

function targetStore(body?) {
  return ({ store }) => ({ params: { id: store.id }, body });
}

function targetEmployee(body?) {
  return ({ employee }) => ({ params: { id: employee.id }, body });
}

/** By operationId, for the operations that need input. */
const REQUEST_BUILDERS = {
  signIn: ({ employee }) => ({ body: { email: employee.email, password: TEST_PASSWORD } }),
  refreshAuthSession: ({ employee: { refreshToken } }) => ({ body: { refreshToken } }),
  signOut: ({ employee: { refreshToken } }) => ({ body: { refreshToken } }),
  requestPasswordReset: ({ employee: { email } }) => ({ body: { email } }),
  inspectEmailLink: async ({ organisation }) => ({
    body: { token: (await receiveInvitation(organisation)).token },
  }),
  setPassword: async ({ organisation }) => ({
    body: { token: (await receiveInvitation(organisation)).token, password: NEW_PASSWORD },
  }),
  changePassword: () => ({ body: { currentPassword: TEST_PASSWORD, newPassword: NEW_PASSWORD } }),
  setAccountLanguage: () => ({ body: { language: 'es' } }),
  switchOrganisation: ({ organisation }) => ({ body: { orgId: organisation.id } }),
  editOrganisation: () => ({ body: { name: 'Corner Shops' } }),

  createStore: () => ({ body: { name: 'Station Road', timezone: 'Europe/London' } }),
  getStore: targetStore(),
  editStore: targetStore({ name: 'Main Street' }),

  inviteMember: ({ store }) => ({ body: buildInvitation({ storeIds: [store.id] }) }),
  getMember: targetEmployee(),
  editMember: targetEmployee({ hourlyRate: '13.00' }),
  signOutMember: targetEmployee(),
  deletePayRate: ({ employee }) => ({ params: { id: employee.id, effectiveFrom: '2026-12-01' } }),
  resendInvitation: targetNewRecord('invitedMember'),

  getStationState: ({ store }) => ({ params: { store: store.id } }),
  submitScan: async ({ manager, store }) => ({
    body: { token: await fetchClockToken(manager, store) },
  }),
  createKiosk: ({ store }) => ({ body: { storeId: store.id, name: 'Till tablet' } }),
  revokeKiosk: targetNewRecord('kiosk'),

  createShift: ({ employee, store }) => ({
    body: { memberId: employee.id, storeId: store.id, reason, ...OTHER_SHIFT_TIMES },
  }),
  getShift: targetNewRecord('closedShift'),
  editShift: targetNewRecord('closedShift', { reason, ...OTHER_SHIFT_TIMES }),
  voidShift: targetNewRecord('closedShift', { reason }),
  confirmShift: targetNewRecord('closedShift'),
  forceClockOut: targetNewRecord('openShift', { reason }),
  confirmDay: ({ store }) => ({ body: { date: '2026-11-01', storeId: store.id } }),
  getAttendance: targetStore(),
  confirmAttendance: targetStore(),

  createCorrectionRequest: ({ store }) => ({
    body: { storeId: store.id, reason, ...OTHER_SHIFT_TIMES },
  }),
  getCorrectionRequest: targetNewRecord('correctionRequest'),
  withdrawCorrectionRequest: targetNewRecord('correctionRequest'),
  approveCorrectionRequest: targetNewRecord('correctionRequest'),
  rejectCorrectionRequest: targetNewRecord('correctionRequest', { note: 'You were not working' }),

  submitDelivery: ({ store }) => ({ body: buildSubmission(store) }),
  getDelivery: targetNewRecord('delivery'),
  verifyDelivery: async (business) => {
    const delivery = await RECORD_BUILDERS.delivery(business);
    const unlistedLines = [{ ...ESPRESSO_BEANS, qtyReceived: '1' }];
    return { params: { id: delivery.id }, body: buildVerification(delivery, { unlistedLines }) };
  },

  getFinanceSummary: () => ({ query: RANGE }),
  createFinanceEntry: ({ store }) => ({ body: buildEntry(store) }),
  createFinanceEntries: ({ store }) => ({ body: { entries: [buildEntry(store)] } }),
  getFinanceEntry: targetNewRecord('financeEntry'),
  editFinanceEntry: targetNewRecord('financeEntry', { amount: '90.00' }),
  deleteFinanceEntry: targetNewRecord('financeEntry'),
  listOverlappingFinanceEntries: () => ({
    query: { kind: 'sale', period: 'week', periodStart: '2026-11-01', category: 'Till' },
  }),
  listFinanceCategories: () => ({ query: { kind: 'sale' } }),

  getAttendanceReport: () => ({ query: RANGE }),
  getDeliveryReport: () => ({ query: RANGE }),
  getPayrollReport: () => ({ query: RANGE }),
  getPayPeriodChecklist: () => ({ query: RANGE }),
  closePayPeriod: () => ({ body: PAST_RANGE }),
  reopenPayPeriod: targetNewRecord('payPeriod', { reason }),
};

/** Stores the records that the operation needs, and returns valid `params`, `query` and `body`. */
export async function buildValidRequest({ operationId }, business) {
  return { params: {}, query: {}, ...(await REQUEST_BUILDERS[operationId]?.(business)) };
}
