import { describe, expect } from 'vitest';

import { test } from '../support/apiTest.ts';
import { createApiClient, createTestBusiness, createTestMember } from '../support/builders.ts';
import { deactivateMember } from '../support/revocation.ts';

import { callOperation, operations } from './operations.ts';
import { buildValidRequest, RECORD_BUILDERS } from './validRequests.ts';

/** The columns of the access table. Each request concerns the business's `store` and `employee`. */
const CALLER_BUILDERS = {
  owner: ({ owner }) => owner,
  manager: ({ manager }) => manager,
  otherStoreManager: ({ organisation, otherStore }) =>
    createTestMember(organisation, { role: 'manager', storeIds: [otherStore.id] }),
  employee: ({ employee }) => employee,
  otherOrganisationOwner: async ({ organisation }) =>
    (await createTestBusiness(organisation.server)).owner,
  deactivatedOwner: async ({ organisation }) => {
    const member = await createTestMember(organisation, { role: 'owner' });
    await deactivateMember(organisation, member);
    return member;
  },
  anonymous: ({ organisation }) => createApiClient(organisation.server),
};

const OK = '2xx';
const PUBLIC = [OK, OK, OK, OK, OK, OK, OK];
const KIOSK_ONLY = [401, 401, 401, 401, 401, 401, 401];
// These three act on the caller's own organisation, whichever that is.
const MEMBERS = [OK, OK, OK, OK, OK, 403, 401];
const MANAGEMENT = [OK, OK, OK, 403, OK, 403, 401];
const OWNERS = [OK, 403, 403, 403, OK, 403, 401];
// These name a record, which does not exist for another organisation.
const RECORD_MEMBERS = [OK, OK, OK, OK, 404, 403, 401];
const RECORD_READERS = [OK, OK, 404, OK, 404, 403, 401];
const RECORD_MANAGEMENT = [OK, OK, 403, 403, 404, 403, 401];
const RECORD_OWNERS = [OK, 403, 403, 403, 404, 403, 401];

const EXPECTED_STATUSES = {
  getHealth: PUBLIC,
  signIn: PUBLIC,
  refreshAuthSession: PUBLIC,
  signOut: PUBLIC,
  requestPasswordReset: PUBLIC,
  inspectEmailLink: PUBLIC,
  setPassword: PUBLIC,

  getProfile: MEMBERS,
  changePassword: MEMBERS,
  setAccountLanguage: MEMBERS,
  listMemberships: MEMBERS,
  switchOrganisation: RECORD_MEMBERS,
  editOrganisation: OWNERS,

  listStores: MEMBERS,
  listTimezones: OWNERS,
  createStore: OWNERS,
  getStore: RECORD_MEMBERS,
  editStore: RECORD_OWNERS,

  listMembers: OWNERS,
  inviteMember: RECORD_OWNERS,
  getMember: RECORD_OWNERS,
  editMember: RECORD_OWNERS,
  deletePayRate: RECORD_OWNERS,
  resendInvitation: RECORD_OWNERS,
  signOutMember: RECORD_OWNERS,

  getStationState: RECORD_MANAGEMENT,
  submitScan: [OK, OK, OK, OK, 403, 403, 401],
  listKiosks: MANAGEMENT,
  createKiosk: RECORD_MANAGEMENT,
  revokeKiosk: RECORD_MANAGEMENT,
  getKioskStationState: KIOSK_ONLY,
  exitKioskMode: KIOSK_ONLY,

  listShifts: MEMBERS,
  listOwnWorkDays: MEMBERS,
  getShift: RECORD_READERS,
  createShift: RECORD_OWNERS,
  editShift: RECORD_OWNERS,
  forceClockOut: RECORD_OWNERS,
  voidShift: RECORD_OWNERS,
  confirmShift: RECORD_MANAGEMENT,
  confirmDay: RECORD_MANAGEMENT,
  getAttendance: RECORD_MANAGEMENT,
  confirmAttendance: RECORD_MANAGEMENT,

  listCorrectionRequests: MEMBERS,
  createCorrectionRequest: RECORD_MEMBERS,
  getCorrectionRequest: [OK, 404, 404, OK, 404, 403, 401],
  withdrawCorrectionRequest: [403, 404, 404, OK, 404, 403, 401],
  approveCorrectionRequest: RECORD_OWNERS,
  rejectCorrectionRequest: RECORD_OWNERS,

  listDeliveries: MEMBERS,
  listProducts: MEMBERS,
  getPendingDeliveryCount: MANAGEMENT,
  submitDelivery: RECORD_MEMBERS,
  getDelivery: RECORD_READERS,
  verifyDelivery: RECORD_MANAGEMENT,

  getDashboard: OWNERS,
  getFinanceSummary: OWNERS,
  listFinanceEntries: OWNERS,
  listOverlappingFinanceEntries: OWNERS,
  listFinanceCategories: OWNERS,
  createFinanceEntry: RECORD_OWNERS,
  createFinanceEntries: RECORD_OWNERS,
  getFinanceEntry: RECORD_OWNERS,
  editFinanceEntry: RECORD_OWNERS,
  deleteFinanceEntry: RECORD_OWNERS,

  getAttendanceReport: MANAGEMENT,
  getDeliveryReport: MANAGEMENT,
  getPayrollReport: OWNERS,
  listPayPeriods: OWNERS,
  getPayPeriodChecklist: OWNERS,
  closePayPeriod: OWNERS,
  reopenPayPeriod: RECORD_OWNERS,
};

test('the access table has one row for each operation in openapi.json', () => {
  const operationIds = operations.map(({ operationId }) => operationId);

  expect(Object.keys(EXPECTED_STATUSES).sort()).toEqual(operationIds.sort());
});

describe.for(operations)('$operationId', (operation) => {
  test('answers each caller with the status in the access table', async ({ server }) => {
    const statuses = [];
    for (const buildCaller of Object.values(CALLER_BUILDERS)) {
      const business = await createTestBusiness(server);
      const request = await buildValidRequest(operation, business);
      const response = await callOperation(await buildCaller(business), operation, request);
      statuses.push(response.ok ? OK : response.status);
    }

    expect(statuses).toEqual(EXPECTED_STATUSES[operation.operationId]);
  });
});

describe('with one record of each kind', () => {
  const collectionOperations = operations.filter(
    ({ method, path }) => method === 'get' && !path.includes('{'),
  );

  async function createAllRecords(business) {
    const records = [];
    for (const createRecord of Object.values(RECORD_BUILDERS))
      records.push(await createRecord(business));
    return records;
  }

  async function readAllCollections(caller, business) {
    const responses = await Promise.all(
      collectionOperations.map(async (operation) =>
        callOperation(caller, operation, await buildValidRequest(operation, business)),
      ),
    );
    return responses.map(({ text }) => text).join();
  }

  test('its owner reads every id and another organisation reads none', async ({
    business,
    otherBusiness,
  }) => {
    const ids = [business.store, business.employee, ...(await createAllRecords(business))].map(
      ({ id }) => id,
    );

    const ownText = await readAllCollections(business.owner, business);
    const otherText = await readAllCollections(otherBusiness.owner, business);

    expect(ids.filter((id) => ownText.includes(id))).toEqual(ids);
    expect(ids.filter((id) => otherText.includes(id))).toEqual([]);
  });

  test.for(['manager', 'employee'])('the %s reads no rate or wage', async (role, { business }) => {
    await createAllRecords(business);

    const text = await readAllCollections(business[role], business);

    expect(text).not.toMatch(/hourlyRate|wage|"12\.50"/i);
  });
});
