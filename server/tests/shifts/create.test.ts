import { describe, expect } from 'vitest';

import { fetchShiftIds } from '../support/shifts.ts';
import { archiveStore } from '../support/stores.ts';

import { test } from './fixtures.ts';

describe('POST /shifts', () => {
  test('stores a closed manual shift', async ({ postShift }) => {
    const response = await postShift();

    expect(response.status).toBe(201);
    expect(response.body).toMatchObject({
      memberName: 'Maya Reyes',
      source: 'manual',
      status: 'closed',
      durationMinutes: 480,
    });
  });

  test('assigns an overnight shift wholly to the date of its clock-in', async ({ postShift }) => {
    const response = await postShift({ clockIn: '2026-03-31T22:00', clockOut: '2026-04-01T06:00' });

    expect(response.body).toMatchObject({ workDate: '2026-03-31', durationMinutes: 480 });
  });

  test('keeps the local date of a clock-in at 00:20 in summer', async ({ postShift }) => {
    const response = await postShift({ clockIn: '2026-04-05T00:20', clockOut: '2026-04-05T06:00' });

    expect(response.body).toMatchObject({
      workDate: '2026-04-05',
      clockIn: '2026-04-05T00:20:00+01:00',
    });
  });

  test.for([
    ['2026-03-28T22:00', '2026-03-29T06:00', 420],
    ['2026-10-24T22:00', '2026-10-25T06:00', 540],
    ['2026-10-01T12:00', '2026-10-02T12:00', 1440],
    ['2026-10-01T09:00:00', '2026-10-01T10:00:29', 60],
    ['2026-10-01T09:00:00', '2026-10-01T10:00:30', 61],
    ['2026-10-01T09:00Z', '2026-10-01T12:00:00.000+02:00', 60],
  ])(
    'counts %s to %s as %i minutes',
    async ([clockIn, clockOut, expectedMinutes], { postShift }) => {
      const response = await postShift({ clockIn, clockOut });

      expect(response.body.durationMinutes).toBe(expectedMinutes);
    },
  );

  test.for([
    ['2026-10-24T12:00', '2026-10-25T12:00', 'SHIFT_TOO_LONG', 'clockOut'],
    ['2026-11-03T09:00', '2026-11-03T17:00', 'TIME_IN_FUTURE', 'clockIn'],
    ['2026-11-02T08:00', '2026-11-02T09:01', 'TIME_IN_FUTURE', 'clockOut'],
    ['2026-11-01T09:00', '2026-11-01T09:00', 'CLOCK_OUT_NOT_AFTER_CLOCK_IN', 'clockOut'],
    ['2026-11-01T09:00', '2026-11-01T08:00', 'CLOCK_OUT_NOT_AFTER_CLOCK_IN', 'clockOut'],
    ['2026-03-29T01:30', '2026-03-29T06:00', 'LOCAL_TIME_SKIPPED', 'clockIn'],
    ['2026-02-30T09:00', '2026-03-01T17:00', 'VALIDATION_FAILED', 'clockIn'],
    ['0026-11-01T09:00', '2026-11-01T17:00', 'VALIDATION_FAILED', 'clockIn'],
    ['2026-11-01T09:00', '17:00', 'VALIDATION_FAILED', 'clockOut'],
    ['2026-11-01T09:00', `2026-11-01T17:00:00.${'0'.repeat(31)}Z`, 'VALIDATION_FAILED', 'clockOut'],
  ])('refuses %s to %s with %s at %s', async ([clockIn, clockOut, code, path], { postShift }) => {
    const response = await postShift({ clockIn, clockOut });

    expect(response.body).toMatchObject({ code, errors: [{ path }] });
  });

  test('requires a reason', async ({ postShift }) => {
    const response = await postShift({ reason: '  ' });

    expect(response.body).toMatchObject({ status: 400, errors: [{ path: 'reason' }] });
  });

  test('refuses an archived store', async ({ postShift, owner, store }) => {
    await archiveStore(owner, store);

    const response = await postShift();

    expect(response.body).toMatchObject({ code: 'STORE_ARCHIVED', errors: [{ path: 'storeId' }] });
  });

  test("returns 404 for another organisation's member", async ({ postShift, otherBusiness }) => {
    const response = await postShift({ memberId: otherBusiness.employee.id });

    expect(response.status).toBe(404);
  });

  test("returns 404 for another organisation's store", async ({ postShift, otherBusiness }) => {
    const response = await postShift({ storeId: otherBusiness.store.id });

    expect(response.status).toBe(404);
  });
});

describe('POST /shifts with dryRun', () => {
  test('returns the duration without a reason', async ({ postShift }) => {
    const response = await postShift({ dryRun: true, reason: undefined });

    expect(response.body.durationMinutes).toBe(480);
  });

  test('stores no shift', async ({ postShift, owner }) => {
    await postShift({ dryRun: true });

    expect(await fetchShiftIds(owner)).toEqual([]);
  });

  test('returns the error of the real request', async ({ postShift, insertShift }) => {
    await insertShift();

    const response = await postShift({ dryRun: true });

    expect(response.body.code).toBe('SHIFT_OVERLAP');
  });
});
