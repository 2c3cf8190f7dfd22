import { describe, expect } from 'vitest';

import { scanCurrentCode } from '../support/clock.ts';
import { fetchWages } from '../support/finance.ts';
import { buildDayTimes, fetchShiftIds } from '../support/shifts.ts';

import { test } from './fixtures.ts';

const reason = 'Wrong time';

describe('PATCH /shifts/:id', () => {
  test('changes only the given fields', async ({ owner, insertShift }) => {
    const { id } = await insertShift({ clockIn: '2026-11-01T09:00:10Z' });

    const response = await owner.patch(`/shifts/${id}`, { clockOut: '2026-11-01T16:30', reason });

    expect(response.body).toMatchObject({
      clockIn: '2026-11-01T09:00:10+00:00',
      durationMinutes: 450,
      source: 'qr',
      edited: true,
    });
  });

  test('resets a confirmed shift to closed', async ({ owner, insertShift }) => {
    const { id } = await insertShift();
    await owner.post(`/shifts/${id}/confirm`);

    const response = await owner.patch(`/shifts/${id}`, { clockOut: '2026-11-01T16:30', reason });

    expect(response.body).toMatchObject({
      status: 'closed',
      confirmedByName: null,
      confirmedAt: null,
    });
  });

  test('clears needsAttention', async ({ owner, insertShift }) => {
    const { id } = await insertShift({ clockOut: '2026-11-02T08:55Z', closedStale: true });

    const response = await owner.patch(`/shifts/${id}`, { clockOut: '2026-11-02T02:00', reason });

    expect(response.body.needsAttention).toBe(false);
  });

  test('leaves an open shift open when only clockIn changes', async ({ owner, insertShift }) => {
    const { id } = await insertShift({ clockOut: null });

    const response = await owner.patch(`/shifts/${id}`, { clockIn: '2026-11-02T08:00', reason });

    expect(response.body).toMatchObject({ status: 'open', workDate: '2026-11-02' });
  });

  test('refuses to move an open shift before a closed shift', async ({ owner, insertShift }) => {
    await insertShift();
    const { id } = await insertShift({ clockIn: '2026-11-02T08:00Z', clockOut: null });

    const response = await owner.patch(`/shifts/${id}`, { clockIn: '2026-11-01T06:00', reason });

    expect(response.body).toMatchObject({ code: 'SHIFT_OVERLAP', errors: [{ path: 'clockIn' }] });
  });

  test('applies the pay rate of the new work date', async ({ business, insertShift }) => {
    const { owner, employee } = business;
    const { id } = await insertShift(buildDayTimes('2026-10-10'));
    await owner.patch(`/members/${employee.id}`, {
      hourlyRate: '13.00',
      rateEffectiveFrom: '2026-10-16',
    });

    await owner.patch(`/shifts/${id}`, { ...buildDayTimes('2026-10-20'), reason });

    expect(await fetchWages(owner, { from: '2026-10-20', to: '2026-10-20' })).toBe('104.00');
  });

  test("keeps the work date after the store's zone has changed", async ({
    business,
    insertShift,
  }) => {
    const { owner, store } = business;
    const { id } = await insertShift();
    await owner.patch(`/stores/${store.id}`, { timezone: 'Pacific/Honolulu' });

    const response = await owner.patch(`/shifts/${id}`, { clockOut: '2026-11-01T16:00Z', reason });

    expect(response.body.workDate).toBe('2026-11-01');
  });

  test('clears the clock-out store when the shift moves to it', async ({
    owner,
    otherStore,
    insertShift,
  }) => {
    const { id } = await insertShift({ clockOutStoreId: otherStore.id });

    const response = await owner.patch(`/shifts/${id}`, { storeId: otherStore.id, reason });

    expect(response.body).toMatchObject({ storeName: 'Riverside', clockOutStoreId: null });
  });

  test('refuses a different memberId', async ({ owner, manager, insertShift }) => {
    const { id } = await insertShift();

    const response = await owner.patch(`/shifts/${id}`, { memberId: manager.id, reason });

    expect(response.body).toMatchObject({ status: 400, errors: [{ path: 'memberId' }] });
  });

  test('stores neither the change nor an audit in a dry run', async ({ owner, insertShift }) => {
    const { id } = await insertShift();

    await owner.patch(`/shifts/${id}`, { clockOut: '2026-11-01T16:30', dryRun: true });

    const response = await owner.get(`/shifts/${id}`);
    expect(response.body).toMatchObject({ durationMinutes: 480, edited: false, audits: [] });
  });
});

describe('POST /shifts/:id/force-out', () => {
  test('closes the shift at the current time', async ({ owner, insertShift }) => {
    const { id } = await insertShift({ clockIn: '2026-11-02T06:00Z', clockOut: null });

    const response = await owner.post(`/shifts/${id}/force-out`, { reason });

    expect(response.body).toMatchObject({
      status: 'closed',
      clockOut: '2026-11-02T09:00:00+00:00',
      needsAttention: false,
    });
  });

  test('resolves a stale shift at the given time', async ({ owner, insertShift }) => {
    const { id } = await insertShift({ clockOut: null });

    const response = await owner.post(`/shifts/${id}/force-out`, {
      clockOut: '2026-11-01T17:30',
      reason,
    });

    expect(response.body).toMatchObject({ durationMinutes: 510, needsAttention: false });
  });

  test('keeps needsAttention when it closes a stale shift at the current time', async ({
    owner,
    insertShift,
  }) => {
    const { id } = await insertShift({ clockIn: '2026-10-31T09:00Z', clockOut: null });

    const response = await owner.post(`/shifts/${id}/force-out`, { reason });

    expect(response.body).toMatchObject({ durationMinutes: 2880, needsAttention: true });
  });

  test.for([
    ['2026-10-31T09:00', 'CLOCK_OUT_NOT_AFTER_CLOCK_IN'],
    ['2026-11-01T17:00', 'SHIFT_TOO_LONG'],
    ['2026-11-02T09:01', 'TIME_IN_FUTURE'],
  ])('refuses clockOut %s with %s', async ([clockOut, expectedCode], { owner, insertShift }) => {
    const { id } = await insertShift({ clockIn: '2026-10-31T09:00Z', clockOut: null });

    const response = await owner.post(`/shifts/${id}/force-out`, { clockOut, reason });

    expect(response.body.code).toBe(expectedCode);
  });

  test('refuses a closed shift', async ({ owner, insertShift }) => {
    const { id } = await insertShift();

    const response = await owner.post(`/shifts/${id}/force-out`, { reason });

    expect(response.body.code).toBe('SHIFT_NOT_OPEN');
  });
});

describe('POST /shifts/:id/void', () => {
  test('removes the shift from the list', async ({ owner, insertShift }) => {
    const { id } = await insertShift();

    await owner.post(`/shifts/${id}/void`, { reason });

    expect(await fetchShiftIds(owner)).toEqual([]);
  });

  test('removes the shift from the wages', async ({ owner, insertShift }) => {
    const { id } = await insertShift();

    await owner.post(`/shifts/${id}/void`, { reason });

    expect(await fetchWages(owner, { from: '2026-11-01', to: '2026-11-01' })).toBe('0.00');
  });

  test('lets the member of a voided open shift clock in', async ({ business, insertShift }) => {
    const { owner, employee, store } = business;
    const { id } = await insertShift({ clockOut: null });
    await owner.post(`/shifts/${id}/void`, { reason });

    const response = await scanCurrentCode(employee, owner, store);

    expect(response.body.action).toBe('clock_in');
  });
});

describe.for([
  ['patch', ''],
  ['post', '/force-out'],
  ['post', '/void'],
])('%s /shifts/:id%s', ([method, suffix]) => {
  test('requires a reason', async ({ owner, insertShift }) => {
    const { id } = await insertShift({ clockOut: null });

    const response = await owner[method](`/shifts/${id}${suffix}`, {});

    expect(response.body).toMatchObject({ status: 400, errors: [{ path: 'reason' }] });
  });

  test('refuses a void shift', async ({ owner, insertShift }) => {
    const { id } = await insertShift({ status: 'void' });

    const response = await owner[method](`/shifts/${id}${suffix}`, { reason });

    expect(response.body.code).toBe('SHIFT_VOID');
  });

  test('refuses a manager', async ({ manager, insertShift }) => {
    const { id } = await insertShift({ clockOut: null });

    const response = await manager[method](`/shifts/${id}${suffix}`, { reason });

    expect(response.body.code).toBe('FORBIDDEN');
  });

  test("returns 404 to another organisation's owner", async ({ otherBusiness, insertShift }) => {
    const { id } = await insertShift({ clockOut: null });

    const response = await otherBusiness.owner[method](`/shifts/${id}${suffix}`, { reason });

    expect(response.status).toBe(404);
  });
});
