import { randomUUID } from 'node:crypto';

import { describe, expect } from 'vitest';

import { getShift } from '../../src/modules/shifts/repository.ts';
import { test } from '../support/apiTest.ts';
import { createTestStore } from '../support/builders.ts';
import { fetchClockToken, scanCurrentCode } from '../support/clock.ts';

describe('clocking in', () => {
  test('opens a shift at the scanned store', async ({ employee, manager, store }) => {
    const { body } = await scanCurrentCode(employee, manager, store);

    expect(body).toMatchObject({
      action: 'clock_in',
      shift: {
        memberId: employee.id,
        storeId: store.id,
        storeName: 'High Street',
        clockIn: '2026-11-02T09:00:00+00:00',
        clockOut: null,
        workDate: '2026-11-02',
        source: 'qr',
        status: 'open',
        ownStation: false,
      },
    });
  });

  test('works at a store to which the member is not assigned', async ({
    employee,
    owner,
    otherStore,
  }) => {
    const { body } = await scanCurrentCode(employee, owner, otherStore);

    expect(body.shift.storeName).toBe('Riverside');
  });

  test('works for an owner', async ({ owner, manager, store }) => {
    expect((await scanCurrentCode(owner, manager, store)).body.action).toBe('clock_in');
  });

  test("labels a shift from the member's own station", async ({ manager, store }) => {
    expect((await scanCurrentCode(manager, manager, store)).body.shift.ownStation).toBe(true);
  });

  test("takes the work date and offset from the store's zone", async ({
    organisation,
    employee,
    owner,
  }) => {
    const store = await createTestStore(organisation, { timezone: 'Pacific/Honolulu' });

    const { body } = await scanCurrentCode(employee, owner, store);

    expect(body.shift).toMatchObject({
      workDate: '2026-11-01',
      clockIn: '2026-11-01T23:00:00-10:00',
    });
  });

  test('stores the hourly rate and omits it from the reply', async ({
    organisation,
    employee,
    manager,
    store,
  }) => {
    const { body } = await scanCurrentCode(employee, manager, store);

    const shiftRow = await organisation.runInScope((db) => getShift(db, body.shift.id));
    expect(shiftRow.hourlyRate).toBe('12.50');
    expect(body.shift).not.toHaveProperty('hourlyRate');
  });
});

describe('clocking out', () => {
  test.beforeEach(async ({ employee, manager, store }) => {
    await scanCurrentCode(employee, manager, store);
  });

  test('closes the open shift', async ({ timeSource, employee, manager, store }) => {
    timeSource.setTime('2026-11-02T16:30:00Z');

    const { body } = await scanCurrentCode(employee, manager, store);

    expect(body).toMatchObject({
      action: 'clock_out',
      shift: {
        status: 'closed',
        clockOut: '2026-11-02T16:30:00+00:00',
        durationMinutes: 450,
        clockOutStoreId: null,
      },
    });
  });

  test('records another store and keeps the clock-in store', async ({
    timeSource,
    employee,
    owner,
    store,
    otherStore,
  }) => {
    timeSource.advanceClock(60_000);

    const { body } = await scanCurrentCode(employee, owner, otherStore);

    expect(body.shift).toMatchObject({
      storeId: store.id,
      clockOutStoreId: otherStore.id,
      clockOutStoreName: 'Riverside',
    });
  });

  test.for([
    ['2026-11-03T01:00:00Z', 960, false],
    ['2026-11-03T08:55:00Z', 1435, true],
  ])(
    'at %s gives %i minutes and needsAttention %s',
    async ([time, durationMinutes, needsAttention], { timeSource, employee, manager, store }) => {
      timeSource.setTime(time);

      const { body } = await scanCurrentCode(employee, manager, store);

      expect(body).toMatchObject({
        action: 'clock_out',
        shift: { clockIn: '2026-11-02T09:00:00+00:00', durationMinutes, needsAttention },
      });
    },
  );

  test("labels a shift that ends at the member's own station", async ({
    timeSource,
    manager,
    owner,
    store,
  }) => {
    await scanCurrentCode(manager, owner, store);
    timeSource.advanceClock(60_000);

    expect((await scanCurrentCode(manager, manager, store)).body.shift.ownStation).toBe(true);
  });
});

describe('scanId', () => {
  test('returns the first result when it is repeated after 90 s', async ({
    timeSource,
    employee,
    manager,
    store,
  }) => {
    const scan = { token: await fetchClockToken(manager, store), scanId: randomUUID() };
    const firstResponse = await employee.post('/clock/scan', scan);
    timeSource.advanceClock(90_000);

    const { body } = await employee.post('/clock/scan', scan);

    expect(body).toEqual(firstResponse.body);
    expect(body.shift.status).toBe('open');
  });

  test("does not return another member's result", async ({ employee, manager, store }) => {
    const scan = { token: await fetchClockToken(manager, store), scanId: randomUUID() };
    await manager.post('/clock/scan', scan);

    const { body } = await employee.post('/clock/scan', scan);

    expect(body.shift.memberId).toBe(employee.id);
  });
});
