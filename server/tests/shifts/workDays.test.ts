import { describe, expect } from 'vitest';

import { test } from '../support/apiTest.ts';
import { createTestShift } from '../support/builders.ts';
import { createClosedShift, createOpenShift } from '../support/shifts.ts';

describe('GET /me/work-days', () => {
  test('totals the shifts of each work date, newest first', async ({
    business,
    employee,
    manager,
  }) => {
    await createClosedShift(business, {
      date: '2026-10-30',
      minutes: 120,
      status: 'confirmed',
      confirmedBy: manager.id,
      confirmedAt: new Date('2026-10-30T18:00Z'),
    });
    await createClosedShift(business, { date: '2026-10-31', minutes: 120 });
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
    await createOpenShift(business);

    const { body } = await employee.get('/me/work-days');

    expect(body.days).toMatchObject([{ durationMinutes: 0, shiftCount: 1 }]);
  });

  test('includes both ends of the range', async ({ business, employee }) => {
    for (const date of ['2026-10-27', '2026-10-28', '2026-10-29', '2026-10-30']) {
      await createClosedShift(business, { date });
    }

    const { body } = await employee.get('/me/work-days', { from: '2026-10-28', to: '2026-10-29' });

    expect(body.days.map(({ workDate }) => workDate)).toEqual(['2026-10-29', '2026-10-28']);
  });

  test('omits void shifts', async ({ business, employee }) => {
    await createClosedShift(business, { date: '2026-10-30', status: 'void' });

    expect((await employee.get('/me/work-days')).body.days).toEqual([]);
  });

  test("omits other members' shifts, also for an owner", async ({ business, owner }) => {
    await createClosedShift(business, { date: '2026-10-30', minutes: 120 });

    expect((await owner.get('/me/work-days')).body.days).toEqual([]);
  });
});
