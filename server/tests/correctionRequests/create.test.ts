import { describe, expect } from 'vitest';

import { getSortedStatuses } from '../support/concurrency.ts';
import { listLiveEvents } from '../support/live.ts';
import { buildDayTimes } from '../support/shifts.ts';

import { test } from './fixtures.ts';

describe('POST /correction-requests', () => {
  test('stores a pending request for a missed shift', async ({ postRequest }) => {
    const response = await postRequest();

    expect(response.status).toBe(201);
    expect(response.body).toMatchObject({
      kind: 'missed_shift',
      shiftId: null,
      status: 'pending',
      memberName: 'Maya Reyes',
      durationMinutes: 540,
    });
  });

  test('leaves the shift unchanged', async ({ employee, editRequest }) => {
    const response = await employee.get(`/shifts/${editRequest.shiftId}`);

    expect(response.body).toMatchObject({ durationMinutes: 480, audits: [] });
  });

  test('publishes an event for the owners and the requester only', async ({
    organisation,
    employee,
    editRequest,
  }) => {
    expect(await listLiveEvents(organisation)).toMatchObject([
      {
        type: 'correctionRequest.changed',
        id: editRequest.id,
        memberId: employee.id,
        storeId: null,
      },
    ]);
  });

  test("returns 404 for another member's shift", async ({ manager, insertShift, postRequest }) => {
    const shift = await insertShift();

    const response = await postRequest({ member: manager, shiftId: shift.id });

    expect(response.status).toBe(404);
  });

  test.for([
    [{ clockOut: '2026-11-01T08:00' }, 'CLOCK_OUT_NOT_AFTER_CLOCK_IN'],
    [{ clockIn: '2026-10-31T09:00' }, 'SHIFT_TOO_LONG'],
    [buildDayTimes('2026-11-03'), 'TIME_IN_FUTURE'],
    [{ reason: ' ' }, 'VALIDATION_FAILED'],
  ])('refuses %o with %s', async ([overrides, expectedCode], { postRequest }) => {
    const response = await postRequest(overrides);

    expect(response.body.code).toBe(expectedCode);
  });

  test('refuses a missed shift that overlaps a shift', async ({ insertShift, postRequest }) => {
    await insertShift();

    const response = await postRequest();

    expect(response.body.code).toBe('SHIFT_OVERLAP');
  });

  test('refuses a void shift', async ({ insertShift, postRequest }) => {
    const shift = await insertShift({ status: 'void' });

    const response = await postRequest({ shiftId: shift.id });

    expect(response.body.code).toBe('SHIFT_VOID');
  });

  test('refuses the times that the shift already displays', async ({
    insertShift,
    postRequest,
  }) => {
    const shift = await insertShift({ clockOut: '2026-11-01T18:00:20Z' });

    const response = await postRequest({ shiftId: shift.id });

    expect(response.body.code).toBe('CORRECTION_UNCHANGED');
  });

  test('refuses a second pending request for a shift', async ({ editRequest, postRequest }) => {
    const response = await postRequest({
      shiftId: editRequest.shiftId,
      ...buildDayTimes('2026-10-30'),
    });

    expect(response.body).toMatchObject({
      code: 'CORRECTION_ALREADY_PENDING',
      details: { requestId: editRequest.id },
    });
  });

  test('stores one of two concurrent requests for a missed shift', async ({ postRequest }) => {
    const responses = await Promise.all([postRequest(), postRequest()]);

    expect(getSortedStatuses(responses)).toEqual([201, 409]);
  });

  test('returns the duration of a dry run without storing it', async ({ owner, postRequest }) => {
    const response = await postRequest({ dryRun: true, reason: '' });

    expect(response.body.durationMinutes).toBe(540);
    expect((await owner.get('/correction-requests')).body.items).toEqual([]);
  });
});

describe('DELETE /correction-requests/:id', () => {
  test('withdraws a pending request', async ({ owner, employee, editRequest }) => {
    await employee.delete(`/correction-requests/${editRequest.id}`);

    expect((await owner.get('/correction-requests')).body.items).toEqual([]);
  });

  test("refuses an owner for another member's request", async ({ owner, editRequest }) => {
    const response = await owner.delete(`/correction-requests/${editRequest.id}`);

    expect(response.body.code).toBe('FORBIDDEN');
  });

  test('refuses a reviewed request', async ({ owner, employee, editRequest }) => {
    await owner.post(`/correction-requests/${editRequest.id}/approve`);

    const response = await employee.delete(`/correction-requests/${editRequest.id}`);

    expect(response.body.code).toBe('CORRECTION_ALREADY_REVIEWED');
  });
});
