import { describe, expect, vi } from 'vitest';

import { runAsCaller } from '../../src/modules/auth/callerService.ts';
import { confirmDay } from '../../src/modules/shifts/confirmationService.ts';
import { createTestMember } from '../support/builders.ts';
import { waitForBlockedStatements } from '../support/concurrency.ts';
import { buildDayTimes, fetchShiftIds } from '../support/shifts.ts';

import { test } from './fixtures.ts';

const date = '2026-11-01';

describe('POST /shifts/:id/confirm', () => {
  test('records who confirmed the shift and when', async ({ manager, insertShift }) => {
    const { id } = await insertShift();

    const response = await manager.post(`/shifts/${id}/confirm`);

    expect(response.body).toMatchObject({
      status: 'confirmed',
      confirmedByName: 'Priya Shah',
      confirmedAt: '2026-11-02T09:00:00+00:00',
    });
  });

  test('keeps the first confirmation when repeated', async ({ owner, manager, insertShift }) => {
    const { id } = await insertShift();
    await manager.post(`/shifts/${id}/confirm`);

    const response = await owner.post(`/shifts/${id}/confirm`);

    expect(response.body.confirmedByName).toBe('Priya Shah');
  });

  test('lets an owner confirm their own shift', async ({ owner, insertShift }) => {
    const { id } = await insertShift({ member: owner });

    const response = await owner.post(`/shifts/${id}/confirm`);

    expect(response.body.status).toBe('confirmed');
  });

  test('clears needsAttention when an owner confirms', async ({ owner, insertShift }) => {
    const { id } = await insertShift({ closedStale: true });

    const response = await owner.post(`/shifts/${id}/confirm`);

    expect(response.body).toMatchObject({ status: 'confirmed', needsAttention: false });
  });

  test('refuses an employee', async ({ employee, insertShift }) => {
    const { id } = await insertShift();

    const response = await employee.post(`/shifts/${id}/confirm`);

    expect(response.body.code).toBe('FORBIDDEN');
  });

  test("has canConfirm true for an employee's closed shift", async ({ manager, insertShift }) => {
    const { id } = await insertShift();

    const response = await manager.get(`/shifts/${id}`);

    expect(response.body.canConfirm).toBe(true);
  });
});

describe.for([
  ['their own shift', 'OWN_SHIFT', ({ manager }) => ({ member: manager })],
  ['a shift that needs attention', 'SHIFT_NEEDS_ATTENTION', () => ({ closedStale: true })],
  ['an open shift', 'SHIFT_NOT_CLOSED', () => ({ clockOut: null })],
  ['a void shift', 'SHIFT_NOT_CLOSED', () => ({ status: 'void' })],
  [
    'a shift that only ended at their store',
    'FORBIDDEN',
    ({ store, otherStore }) => ({ store: otherStore, clockOutStoreId: store.id }),
  ],
])("a manager's confirmation of %s", ([, expectedCode, buildOverrides]) => {
  test(`returns ${expectedCode}`, async ({ business, insertShift }) => {
    const { id } = await insertShift(buildOverrides(business));

    const response = await business.manager.post(`/shifts/${id}/confirm`);

    expect(response.body.code).toBe(expectedCode);
  });

  test('has canConfirm false', async ({ business, insertShift }) => {
    const { id } = await insertShift(buildOverrides(business));

    const response = await business.manager.get(`/shifts/${id}`);

    expect(response.body.canConfirm).toBe(false);
  });
});

describe('POST /shifts/confirm-day', () => {
  test("skips a manager's own shift and a shift that needs attention", async ({
    business,
    insertShift,
  }) => {
    const { owner, manager, store } = business;
    const { id } = await insertShift();
    await insertShift({ member: manager });
    await insertShift({ member: owner, closedStale: true });

    const response = await manager.post('/shifts/confirm-day', { date, storeId: store.id });

    expect(response.body).toEqual({ confirmedCount: 1 });
    expect(await fetchShiftIds(owner, { status: 'confirmed' })).toEqual([id]);
  });

  test('confirms only the given work date', async ({ owner, insertShift }) => {
    await insertShift(buildDayTimes('2026-10-31'));

    const response = await owner.post('/shifts/confirm-day', { date });

    expect(response.body).toEqual({ confirmedCount: 0 });
  });

  test('confirms only the given store', async ({ owner, otherStore, insertShift }) => {
    await insertShift();

    const response = await owner.post('/shifts/confirm-day', { date, storeId: otherStore.id });

    expect(response.body).toEqual({ confirmedCount: 0 });
  });

  test.for([
    ['owner', 2],
    ['manager', 1],
  ])(
    'covers the stores of the %s when storeId is omitted',
    async ([role, confirmedCount], { business, insertShift }) => {
      await insertShift();
      await insertShift({ member: business.owner, store: business.otherStore });

      const response = await business[role].post('/shifts/confirm-day', { date });

      expect(response.body).toEqual({ confirmedCount });
    },
  );

  test('refuses an unmanaged store', async ({ manager, otherStore }) => {
    const response = await manager.post('/shifts/confirm-day', { date, storeId: otherStore.id });

    expect(response.body.code).toBe('FORBIDDEN');
  });

  test('counts a shift once across concurrent requests', async ({
    owner,
    manager,
    insertShift,
  }) => {
    await insertShift();

    const responses = await Promise.all(
      [owner, manager, owner].map((member) => member.post('/shifts/confirm-day', { date })),
    );

    expect(responses.map(({ body }) => body.confirmedCount).sort()).toEqual([0, 0, 1]);
  });

  test("needs no deadlock retry when two managers confirm each other's shifts", async ({
    server,
    business,
    insertShift,
  }) => {
    const { organisation, manager, store } = business;
    const otherManager = await createTestMember(organisation, {
      role: 'manager',
      storeIds: [store.id],
    });
    await insertShift({ member: manager });
    await insertShift({ member: otherManager });
    const runConfirmation = vi.fn((context) => confirmDay(context, { date }));
    let confirmations;

    // Locking the shifts keeps either confirmation from committing before the other has started.
    await organisation.runInScope(async (db) => {
      await db.queryRows('SELECT * FROM shifts WHERE org_id = :orgId FOR UPDATE');
      confirmations = [manager, otherManager].map(async (member) =>
        runAsCaller(server, await member.getAccessToken(), runConfirmation),
      );
      await waitForBlockedStatements(server, '% id IN (%', 2);
    });
    await Promise.all(confirmations);

    expect(runConfirmation).toHaveBeenCalledTimes(2);
  });
});

describe('POST /stores/:id/attendance/confirm', () => {
  test("confirms today's shifts and those carried over", async ({ business, insertShift }) => {
    const { manager, store } = business;
    const earlierShift = await insertShift();
    await insertShift({ clockIn: '2026-11-01T22:00Z', clockOut: '2026-11-02T06:00Z' });
    await insertShift({ clockIn: '2026-11-02T07:00Z', clockOut: '2026-11-02T08:00Z' });

    await manager.post(`/stores/${store.id}/attendance/confirm`);

    expect(await fetchShiftIds(manager, { status: 'closed' })).toEqual([earlierShift.id]);
  });
});
