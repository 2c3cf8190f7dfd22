import { describe, expect } from 'vitest';

import { getSortedStatuses } from '../support/concurrency.ts';
import { listLiveEvents } from '../support/live.ts';
import { fetchShiftIds } from '../support/shifts.ts';

import { test } from './fixtures.ts';

const note = 'The shop closed at five';

describe('POST /correction-requests/:id/approve', () => {
  test('makes an audited edit with the reason of the request', async ({ owner, editRequest }) => {
    await owner.post(`/correction-requests/${editRequest.id}/approve`);

    const response = await owner.get(`/shifts/${editRequest.shiftId}`);
    expect(response.body).toMatchObject({
      durationMinutes: 540,
      audits: [{ action: 'edit', actorName: 'Olivia Hart', reason: 'Stayed for stocktake' }],
    });
  });

  test('shows the requester the outcome and the replaced times', async ({
    owner,
    employee,
    editRequest,
  }) => {
    await owner.post(`/correction-requests/${editRequest.id}/approve`);

    const response = await employee.get(`/correction-requests/${editRequest.id}`);
    expect(response.body).toMatchObject({
      status: 'approved',
      reviewedByName: 'Olivia Hart',
      before: { durationMinutes: 480 },
    });
  });

  test('creates the missed shift', async ({ owner, postRequest }) => {
    const { body: request } = await postRequest();

    const response = await owner.post(`/correction-requests/${request.id}/approve`);

    expect(await fetchShiftIds(owner)).toEqual([response.body.shiftId]);
  });

  test('closes an open shift', async ({ owner, insertShift, postRequest }) => {
    const shift = await insertShift({ clockOut: null });
    const { body: request } = await postRequest({ shiftId: shift.id });

    await owner.post(`/correction-requests/${request.id}/approve`);

    expect(await fetchShiftIds(owner, { status: 'closed' })).toEqual([shift.id]);
  });

  test('keeps the request pending when its times now overlap a shift', async ({
    owner,
    editRequest,
    insertShift,
  }) => {
    await insertShift({ clockIn: '2026-11-01T17:30Z', clockOut: '2026-11-01T20:00Z' });

    const response = await owner.post(`/correction-requests/${editRequest.id}/approve`);

    expect(response.body.code).toBe('SHIFT_OVERLAP');
    expect((await owner.get(`/correction-requests/${editRequest.id}`)).body.status).toBe('pending');
  });

  test('accepts one of two concurrent reviews', async ({ owner, editRequest }) => {
    const responses = await Promise.all([
      owner.post(`/correction-requests/${editRequest.id}/approve`),
      owner.post(`/correction-requests/${editRequest.id}/reject`, { note }),
    ]);

    expect(getSortedStatuses(responses)).toEqual([200, 409]);
  });
});

describe('POST /correction-requests/:id/reject', () => {
  test('shows the requester the note', async ({ owner, employee, editRequest }) => {
    await owner.post(`/correction-requests/${editRequest.id}/reject`, { note });

    const response = await employee.get('/correction-requests');
    expect(response.body.items).toMatchObject([{ status: 'rejected', reviewNote: note }]);
  });

  test('leaves the shift unchanged', async ({ owner, editRequest }) => {
    await owner.post(`/correction-requests/${editRequest.id}/reject`, { note });

    const response = await owner.get(`/shifts/${editRequest.shiftId}`);
    expect(response.body).toMatchObject({ durationMinutes: 480, audits: [] });
  });

  test('requires a note', async ({ owner, editRequest }) => {
    const response = await owner.post(`/correction-requests/${editRequest.id}/reject`, {
      note: '',
    });

    expect(response.body).toMatchObject({ status: 400, errors: [{ path: 'note' }] });
  });
});

describe.for(['approve', 'reject'])('review with %s', (action) => {
  test('publishes the change of the request', async ({ organisation, owner, editRequest }) => {
    await owner.post(`/correction-requests/${editRequest.id}/${action}`, { note });

    const events = await listLiveEvents(organisation);
    expect(events.filter(({ id }) => id === editRequest.id)).toHaveLength(2);
  });

  test('refuses the requester', async ({ employee, editRequest }) => {
    const response = await employee.post(`/correction-requests/${editRequest.id}/${action}`, {
      note,
    });

    expect(response.body.code).toBe('FORBIDDEN');
  });

  test("returns 404 to another organisation's owner", async ({ otherBusiness, editRequest }) => {
    const path = `/correction-requests/${editRequest.id}/${action}`;

    const response = await otherBusiness.owner.post(path, { note });

    expect(response.status).toBe(404);
  });
});
