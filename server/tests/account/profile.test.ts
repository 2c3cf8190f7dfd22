import { describe, expect } from 'vitest';

import { test } from '../support/apiTest.ts';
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
