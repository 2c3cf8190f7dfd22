import { describe, expect } from 'vitest';

import { test } from './fixtures.ts';

describe('GET /shifts/:id', () => {
  test('shows a member the edit of their shift', async ({ business, insertShift }) => {
    const { owner, employee, store, otherStore } = business;
    const { id } = await insertShift();
    await owner.patch(`/shifts/${id}`, {
      storeId: otherStore.id,
      clockOut: '2026-11-01T16:00',
      reason: 'Covered at Riverside',
    });

    const response = await employee.get(`/shifts/${id}`);

    const unchangedState = { clockIn: '2026-11-01T09:00:00+00:00', status: 'closed' };
    expect(response.body.audits).toEqual([
      {
        id: expect.any(String),
        action: 'edit',
        reason: 'Covered at Riverside',
        actorName: 'Olivia Hart',
        at: '2026-11-02T09:00:00+00:00',
        before: {
          ...unchangedState,
          storeId: store.id,
          storeName: 'High Street',
          clockOut: '2026-11-01T17:00:00+00:00',
          durationMinutes: 480,
        },
        after: {
          ...unchangedState,
          storeId: otherStore.id,
          storeName: 'Riverside',
          clockOut: '2026-11-01T16:00:00+00:00',
          durationMinutes: 420,
        },
      },
    ]);
  });

  test('includes the audit of a manual shift', async ({ owner, postShift }) => {
    const { body: shift } = await postShift();

    const response = await owner.get(`/shifts/${shift.id}`);

    expect(response.body.audits).toMatchObject([
      { action: 'create', reason: 'Forgot to scan', before: null },
    ]);
  });

  test('lists the audits oldest first', async ({ owner, insertShift }) => {
    const { id } = await insertShift({ clockOut: null });
    await owner.post(`/shifts/${id}/force-out`, { reason: 'Went home' });
    await owner.post(`/shifts/${id}/void`, { reason: 'Scanned by mistake' });

    const response = await owner.get(`/shifts/${id}`);

    expect(response.body.audits).toMatchObject([
      { action: 'force_out', before: { status: 'open' }, after: { status: 'closed' } },
      { action: 'void', before: { status: 'closed' }, after: { status: 'void' } },
    ]);
  });

  test('contains no pay rate', async ({ manager, postShift }) => {
    const { body: shift } = await postShift();

    const response = await manager.get(`/shifts/${shift.id}`);

    expect(response.status).toBe(200);
    expect(response.text).not.toContain('12.50');
  });

  test("returns 404 to an employee for a colleague's shift", async ({
    employee,
    manager,
    insertShift,
  }) => {
    const { id } = await insertShift({ member: manager });

    const response = await employee.get(`/shifts/${id}`);

    expect(response.status).toBe(404);
  });

  test('returns 404 to a manager for a shift at an unmanaged store', async ({
    manager,
    otherStore,
    insertShift,
  }) => {
    const { id } = await insertShift({ store: otherStore });

    const response = await manager.get(`/shifts/${id}`);

    expect(response.status).toBe(404);
  });
});
