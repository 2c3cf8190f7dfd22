import { describe, expect } from 'vitest';

import { test } from './fixtures.ts';

describe('GET /correction-requests', () => {
  test('pages through all requests for an owner, newest first', async ({
    owner,
    manager,
    postRequest,
  }) => {
    await postRequest();
    await postRequest({ member: manager });

    const { body: firstPage } = await owner.get('/correction-requests', { limit: 1 });
    const { body: lastPage } = await owner.get('/correction-requests', {
      cursor: firstPage.nextCursor,
    });

    expect(firstPage.items).toMatchObject([{ memberName: 'Priya Shah' }]);
    expect(lastPage).toMatchObject({ items: [{ memberName: 'Maya Reyes' }], nextCursor: null });
  });

  test('matches the status', async ({ owner, manager, editRequest, postRequest }) => {
    await postRequest({ member: manager });
    await owner.post(`/correction-requests/${editRequest.id}/approve`);

    const response = await owner.get('/correction-requests', { status: 'pending' });

    expect(response.body.items).toMatchObject([{ memberName: 'Priya Shah' }]);
  });

  test('matches the shift', async ({ owner, manager, editRequest, postRequest }) => {
    await postRequest({ member: manager });

    const response = await owner.get('/correction-requests', { shift: editRequest.shiftId });

    expect(response.body.items).toEqual([editRequest]);
  });

  test("hides an employee's request from their manager", async ({ manager, editRequest }) => {
    const response = await manager.get('/correction-requests', { member: editRequest.memberId });

    expect(response.body.items).toEqual([]);
  });
});

describe('GET /correction-requests/:id', () => {
  test("returns the shift's current times beside the requested ones", async ({
    owner,
    editRequest,
  }) => {
    await owner.patch(`/shifts/${editRequest.shiftId}`, {
      clockOut: '2026-11-01T17:30',
      reason: 'Left late',
    });

    const response = await owner.get(`/correction-requests/${editRequest.id}`);

    expect(response.body).toMatchObject({
      before: { clockOut: '2026-11-01T17:30:00+00:00' },
      clockOut: '2026-11-01T18:00:00+00:00',
    });
  });

  test('shows an owner the effect of a shorter shift on pay', async ({
    owner,
    insertShift,
    postRequest,
  }) => {
    const shift = await insertShift();
    const { body: request } = await postRequest({
      shiftId: shift.id,
      clockOut: '2026-11-01T16:20',
    });

    const response = await owner.get(`/correction-requests/${request.id}`);

    expect(response.body.wageChange).toEqual({
      before: '100.00',
      after: '91.67',
      difference: '-8.33',
    });
  });

  test('shows an owner the effect of a missed shift on pay', async ({ owner, postRequest }) => {
    const { body: request } = await postRequest();

    const response = await owner.get(`/correction-requests/${request.id}`);

    expect(response.body.wageChange).toEqual({
      before: '0.00',
      after: '112.50',
      difference: '112.50',
    });
  });

  test('hides the effect on pay from the requester', async ({ employee, editRequest }) => {
    const response = await employee.get(`/correction-requests/${editRequest.id}`);

    expect(response.body.wageChange).toBeNull();
  });

  test("returns 404 to the requester's manager", async ({ manager, editRequest }) => {
    const response = await manager.get(`/correction-requests/${editRequest.id}`);

    expect(response.status).toBe(404);
  });
});
