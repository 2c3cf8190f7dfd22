import { describe, expect } from 'vitest';

import { fetchClockToken } from '../support/clock.ts';
import { getSortedStatuses, runConcurrently } from '../support/concurrency.ts';
import { fetchShiftIds } from '../support/shifts.ts';

import { test } from './fixtures.ts';

describe('overlap of a manual shift', () => {
  test('names the overlapped shift', async ({ insertShift, postShift, otherStore }) => {
    const shift = await insertShift({ store: otherStore });

    const response = await postShift();

    expect(response.body.details).toEqual({
      shiftId: shift.id,
      memberName: 'Maya Reyes',
      storeName: 'Riverside',
      clockIn: '2026-11-01T09:00:00+00:00',
      clockOut: '2026-11-01T17:00:00+00:00',
    });
  });

  test.for([
    ['16:59', '20:00', 'clockIn'],
    ['10:00', '11:00', 'clockIn'],
    ['06:00', '09:01', 'clockOut'],
    ['06:00', '20:00', 'clockOut'],
  ])(
    'refuses %s to %s beside 09:00 to 17:00 at %s',
    async ([start, end, path], { insertShift, postShift }) => {
      await insertShift();

      const response = await postShift({
        clockIn: `2026-11-01T${start}`,
        clockOut: `2026-11-01T${end}`,
      });

      expect(response.body).toMatchObject({ code: 'SHIFT_OVERLAP', errors: [{ path }] });
    },
  );

  test('accepts a shift that touches both adjacent shifts', async ({ insertShift, postShift }) => {
    await insertShift({ clockIn: '2026-11-01T06:00Z', clockOut: '2026-11-01T09:00Z' });
    await insertShift({ clockIn: '2026-11-01T17:00Z', clockOut: null });

    const response = await postShift();

    expect(response.status).toBe(201);
  });

  test('starts at a scanned clock-out that lies within the minute of clockIn', async ({
    insertShift,
    postShift,
  }) => {
    await insertShift({ clockIn: '2026-11-01T06:00Z', clockOut: '2026-11-01T09:00:37Z' });

    const response = await postShift({ clockIn: '2026-11-01T09:00' });

    expect(response.body.clockIn).toBe('2026-11-01T09:00:37+00:00');
  });

  test('refuses any time after the start of an open shift', async ({ insertShift, postShift }) => {
    await insertShift({ clockIn: '2026-10-01T09:00Z', clockOut: null });

    const response = await postShift();

    expect(response.body.code).toBe('SHIFT_OVERLAP');
  });

  test('refuses a time within a scanned shift of several days', async ({
    insertShift,
    postShift,
  }) => {
    await insertShift({ clockIn: '2026-10-27T09:00Z', clockOut: '2026-11-02T08:00Z' });

    const response = await postShift();

    expect(response.body.code).toBe('SHIFT_OVERLAP');
  });

  test('ignores a void shift', async ({ insertShift, postShift }) => {
    await insertShift({ status: 'void' });

    const response = await postShift();

    expect(response.status).toBe(201);
  });

  test("ignores another member's shift", async ({ insertShift, postShift, manager }) => {
    await insertShift({ member: manager });

    const response = await postShift();

    expect(response.status).toBe(201);
  });

  test('stores exactly one of 50 concurrent overlapping shifts', async ({ postShift, owner }) => {
    const responses = await runConcurrently(50, (index) =>
      postShift({ clockIn: `2026-11-01T09:${10 + index}` }),
    );

    expect(getSortedStatuses(responses)).toEqual([201, ...Array(49).fill(409)]);
    expect(await fetchShiftIds(owner)).toHaveLength(1);
  });
});

// Setting the time back reproduces a scan that arrives before an edit but takes the lock after it.
describe('scan that is processed after a later edit', () => {
  test('opens its shift at the forced clock-out', async ({ business, insertShift, timeSource }) => {
    const { owner, employee, store } = business;
    const shift = await insertShift({ clockIn: '2026-11-02T06:00Z', clockOut: null });
    const token = await fetchClockToken(owner, store);
    timeSource.setTime('2026-11-02T09:00:02Z');
    await owner.post(`/shifts/${shift.id}/force-out`, { reason: 'Went home' });
    timeSource.setTime('2026-11-02T09:00:01Z');

    const response = await employee.post('/clock/scan', { token });

    expect(response.body.shift.clockIn).toBe('2026-11-02T09:00:02+00:00');
  });

  test('closes its shift at the edited clock-in', async ({ business, insertShift, timeSource }) => {
    const { owner, employee, store } = business;
    const shift = await insertShift({ clockIn: '2026-11-02T06:00Z', clockOut: null });
    const token = await fetchClockToken(owner, store);
    timeSource.setTime('2026-11-02T09:00:02Z');
    await owner.patch(`/shifts/${shift.id}`, { clockIn: '2026-11-02T09:00:02', reason: 'Late' });
    timeSource.setTime('2026-11-02T09:00:01Z');

    const response = await employee.post('/clock/scan', { token });

    expect(response.body.shift.clockOut).toBe('2026-11-02T09:00:02+00:00');
  });
});
