import { expect } from 'vitest';

import { test } from '../support/apiTest.ts';
import { createTestShift } from '../support/builders.ts';

const EARLY_SHIFT = { clockIn: '2026-11-02T05:00Z', clockOut: '2026-11-02T08:00Z' };

function createShift({ organisation, employee, store }, overrides) {
  return createTestShift(organisation, { member: employee, store, ...overrides });
}

async function fetchAttendance(member, store) {
  return (await member.get(`/stores/${store.id}/attendance`)).body;
}

test("lists today's open and closed shifts, newest first", async ({ business, manager, store }) => {
  await createShift(business, EARLY_SHIFT);
  await createShift(business, { member: manager, clockIn: '2026-11-02T07:00Z' });

  expect(await fetchAttendance(manager, store)).toMatchObject({
    date: '2026-11-02',
    shifts: [
      { memberName: 'Priya Shah', status: 'open' },
      { memberName: 'Maya Reyes', status: 'closed' },
    ],
  });
});

test('lists an overnight shift that ended today', async ({ business, manager, store }) => {
  await createShift(business, { clockIn: '2026-11-01T22:00Z', clockOut: '2026-11-02T06:00Z' });

  const { shifts } = await fetchAttendance(manager, store);

  expect(shifts).toMatchObject([{ workDate: '2026-11-01', durationMinutes: 480 }]);
});

test('flags a shift that has been open for over 16 hours', async ({ business, manager, store }) => {
  await createShift(business, { clockIn: '2026-11-01T16:59Z' });

  const { shifts } = await fetchAttendance(manager, store);

  expect(shifts).toMatchObject([{ status: 'open', needsAttention: true }]);
});

test("starts the day at midnight in the store's zone", async ({
  timeSource,
  business,
  manager,
  store,
}) => {
  timeSource.setTime('2026-07-02T00:30+01:00');
  await createShift(business, {
    clockIn: '2026-07-01T18:00+01:00',
    clockOut: '2026-07-01T23:50+01:00',
  });
  await createShift(business, {
    clockIn: '2026-07-02T00:05+01:00',
    clockOut: '2026-07-02T00:20+01:00',
  });

  expect(await fetchAttendance(manager, store)).toMatchObject({
    date: '2026-07-02',
    shifts: [{ durationMinutes: 15 }],
  });
});

test('lists a shift at its clock-in store and its clock-out store', async ({
  business,
  owner,
  store,
  otherStore,
}) => {
  await createShift(business, { ...EARLY_SHIFT, clockOutStoreId: otherStore.id });

  const expectedShifts = [{ storeName: 'High Street', clockOutStoreName: 'Riverside' }];
  expect((await fetchAttendance(owner, store)).shifts).toMatchObject(expectedShifts);
  expect((await fetchAttendance(owner, otherStore)).shifts).toMatchObject(expectedShifts);
});

test('omits the shifts of other stores', async ({ business, owner, otherStore }) => {
  await createShift(business, EARLY_SHIFT);
  await createShift(business, { clockIn: '2026-11-02T08:30Z' });

  expect((await fetchAttendance(owner, otherStore)).shifts).toEqual([]);
});

test('omits void shifts', async ({ business, manager, store }) => {
  await createShift(business, { ...EARLY_SHIFT, status: 'void' });

  expect((await fetchAttendance(manager, store)).shifts).toEqual([]);
});

test('forbids an employee', async ({ employee, store }) => {
  expect((await fetchAttendance(employee, store)).code).toBe('FORBIDDEN');
});

test('forbids a manager of another store', async ({ manager, otherStore }) => {
  expect((await fetchAttendance(manager, otherStore)).code).toBe('FORBIDDEN');
});

test("returns NOT_FOUND for another organisation's store", async ({ owner, otherBusiness }) => {
  expect((await fetchAttendance(owner, otherBusiness.store)).code).toBe('NOT_FOUND');
});
