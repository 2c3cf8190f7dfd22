import { describe, expect } from 'vitest';

import { fetchClockToken, scanCurrentCode } from '../support/clock.ts';

import { fetchKioskToken, test } from './fixtures.ts';

async function scanKioskCode(member, kiosk) {
  return member.post('/clock/scan', { token: await fetchKioskToken(kiosk) });
}

describe('GET /kiosk/station', () => {
  test('returns the station state with the store name', async ({ kiosk, store, timeSource }) => {
    timeSource.advanceClock(3000);

    const response = await kiosk.get('/kiosk/station');

    expect(response.body).toMatchObject({
      token: expect.stringContaining(store.id),
      refreshInMs: 7000,
      serverTime: '2026-11-02T09:00:03+00:00',
      lastScan: null,
      kioskName: 'Till tablet',
      storeName: 'High Street',
    });
  });

  test('returns who scanned last', async ({ kiosk, employee }) => {
    await scanKioskCode(employee, kiosk);

    const response = await kiosk.get('/kiosk/station');

    expect(response.body.lastScan).toMatchObject({ memberName: 'Maya Reyes', action: 'clock_in' });
  });

  test('returns a valid token after a year without requests', async ({
    kiosk,
    employee,
    timeSource,
  }) => {
    await fetchKioskToken(kiosk);
    timeSource.setTime('2027-11-02T09:00:00Z');

    const response = await scanKioskCode(employee, kiosk);

    expect(response.body).toMatchObject({
      action: 'clock_in',
      shift: { storeName: 'High Street' },
    });
  });
});

describe('a member who runs both a kiosk and their own station', () => {
  test('is not marked ownStation after a scan at the kiosk', async ({ kiosk, manager, store }) => {
    await fetchClockToken(manager, store);

    const response = await scanKioskCode(manager, kiosk);

    expect(response.body.shift.ownStation).toBe(false);
  });

  test('is marked ownStation after a scan at their own station', async ({
    kiosk,
    manager,
    store,
  }) => {
    await fetchKioskToken(kiosk);

    const response = await scanCurrentCode(manager, manager, store);

    expect(response.body.shift.ownStation).toBe(true);
  });
});
