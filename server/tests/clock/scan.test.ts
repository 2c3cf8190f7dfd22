import { describe, expect } from 'vitest';

import { test } from '../support/apiTest.ts';
import { fetchClockToken, scanCurrentCode } from '../support/clock.ts';

const HOUR_MS = 3_600_000;

describe('POST /clock/scan', () => {
  test('opens a shift when the member has no open shift', async ({ employee, manager, store }) => {
    const response = await scanCurrentCode(employee, manager, store);

    expect(response.body).toMatchObject({
      action: 'clock_in',
      shift: { storeId: store.id, status: 'open', clockIn: '2026-11-02T09:00:00+00:00' },
    });
  });

  test('records the store at which the member clocks out', async ({ business, timeSource }) => {
    const { employee, owner, store, otherStore } = business;
    await scanCurrentCode(employee, owner, store);
    timeSource.advanceClock(HOUR_MS);

    await scanCurrentCode(employee, owner, otherStore);

    const response = await owner.get('/shifts', { store: otherStore.id });
    expect(response.body.items).toMatchObject([
      { storeId: store.id, clockOutStoreId: otherStore.id, durationMinutes: 60 },
    ]);
  });

  test('accepts one of 50 concurrent scans by a member', async ({ employee, manager, store }) => {
    const token = await fetchClockToken(manager, store);

    const responses = await Promise.all(
      Array.from({ length: 50 }, () => employee.post('/clock/scan', { token })),
    );

    const outcomes = responses.map(({ body }) => body.action ?? body.code).sort();
    expect(outcomes).toEqual([...Array(49).fill('DOUBLE_SCAN'), 'clock_in']);
  });
});
