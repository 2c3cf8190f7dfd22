import { describe, expect } from 'vitest';

import { test } from '../support/apiTest.ts';
import { createTestShift } from '../support/builders.ts';
import { scanCurrentCode } from '../support/clock.ts';

describe('GET /me', () => {
  test('returns the member and the organisation', async ({ organisation, manager, store }) => {
    expect((await manager.get('/me')).body).toMatchObject({
      member: {
        id: manager.id,
        email: manager.email,
        displayName: 'Priya Shah',
        role: 'manager',
        storeIds: [store.id],
      },
      organisation: { id: organisation.id, name: 'Corner & Co', currency: 'GBP' },
      serverTime: '2026-11-02T09:00:00.000Z',
    });
  });

  test('omits the hourly rate', async ({ employee }) => {
    expect((await employee.get('/me')).body.member).not.toHaveProperty('hourlyRate');
  });

  test("returns only the caller's own open shift", async ({ employee, manager, store }) => {
    const { body } = await scanCurrentCode(employee, manager, store);

    expect((await employee.get('/me')).body.openShift).toEqual(body.shift);
    expect((await manager.get('/me')).body.openShift).toBeNull();
  });
});

describe('GET /me/work-days', () => {
  function createMorningShift({ organisation, employee, store }, date, overrides = {}) {
    const times = { clockIn: `${date}T06:00Z`, clockOut: `${date}T08:00Z` };
    return createTestShift(organisation, { member: employee, store, ...times, ...overrides });
  }

  test('totals the shifts of each work date, newest first', async ({
    business,
    employee,
    manager,
  }) => {
    await createMorningShift(business, '2026-10-30', {
      status: 'confirmed',
      confirmedBy: manager.id,
      confirmedAt: new Date('2026-10-30T18:00Z'),
    });
    await createMorningShift(business, '2026-10-31');
    await createTestShift(business.organisation, {
      member: employee,
      store: business.otherStore,
      clockIn: '2026-10-31T22:00Z',
      clockOut: '2026-11-01T06:00Z',
    });

    expect((await employee.get('/me/work-days')).body.days).toEqual([
      { workDate: '2026-10-31', durationMinutes: 600, shiftCount: 2, confirmedCount: 0 },
      { workDate: '2026-10-30', durationMinutes: 120, shiftCount: 1, confirmedCount: 1 },
    ]);
  });

  test('counts an open shift without minutes', async ({ business, employee }) => {
    await createMorningShift(business, '2026-11-02', { clockOut: null });

    const { body } = await employee.get('/me/work-days');

    expect(body.days).toMatchObject([{ durationMinutes: 0, shiftCount: 1 }]);
  });

  test('includes both ends of the range', async ({ business, employee }) => {
    for (const date of ['2026-10-27', '2026-10-28', '2026-10-29', '2026-10-30']) {
      await createMorningShift(business, date);
    }

    const { body } = await employee.get('/me/work-days', { from: '2026-10-28', to: '2026-10-29' });

    expect(body.days.map(({ workDate }) => workDate)).toEqual(['2026-10-29', '2026-10-28']);
  });

  test('omits void shifts', async ({ business, employee }) => {
    await createMorningShift(business, '2026-10-30', { status: 'void' });

    expect((await employee.get('/me/work-days')).body.days).toEqual([]);
  });

  test("omits other members' shifts, also for an owner", async ({ business, owner }) => {
    await createMorningShift(business, '2026-10-30');

    expect((await owner.get('/me/work-days')).body.days).toEqual([]);
  });
});
