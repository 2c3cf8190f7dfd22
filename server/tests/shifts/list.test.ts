import { describe, expect } from 'vitest';

import { buildDayTimes, fetchShiftIds } from '../support/shifts.ts';

import { test } from './fixtures.ts';

describe('GET /shifts filters', () => {
  test('matches work dates from `from` to `to` inclusive, newest first', async ({
    owner,
    insertShift,
  }) => {
    for (const day of [10, 11, 12, 13]) await insertShift(buildDayTimes(`2026-10-${day}`));

    const response = await owner.get('/shifts', { from: '2026-10-11', to: '2026-10-12' });

    expect(response.body.items).toMatchObject([
      { workDate: '2026-10-12' },
      { workDate: '2026-10-11' },
    ]);
  });

  test('omits an overnight shift from the month in which it ends', async ({
    owner,
    insertShift,
  }) => {
    await insertShift({ clockIn: '2026-03-31T22:00+01:00', clockOut: '2026-04-01T06:00+01:00' });

    expect(await fetchShiftIds(owner, { from: '2026-04-01', to: '2026-04-30' })).toEqual([]);
  });

  test('matches the member', async ({ owner, manager, insertShift }) => {
    await insertShift();
    const { id } = await insertShift({ member: manager });

    expect(await fetchShiftIds(owner, { member: manager.id })).toEqual([id]);
  });

  test('matches the store', async ({ owner, otherStore, insertShift }) => {
    await insertShift();
    const { id } = await insertShift({ member: owner, store: otherStore });

    expect(await fetchShiftIds(owner, { store: otherStore.id })).toEqual([id]);
  });

  test('lists void shifts for status=void', async ({ owner, insertShift }) => {
    await insertShift();
    const { id } = await insertShift({ status: 'void' });

    expect(await fetchShiftIds(owner, { status: 'void' })).toEqual([id]);
  });

  test.for([
    ['open for exactly 16 hours', false, { clockIn: '2026-11-01T17:00Z', clockOut: null }],
    ['open for more than 16 hours', true, { clockIn: '2026-11-01T16:59:59Z', clockOut: null }],
    ['closed when stale', true, { closedStale: true }],
    ['closed in time', false, {}],
  ])(
    'lists a shift %s only for needsAttention=%s',
    async ([, needsAttention, overrides], { owner, insertShift }) => {
      await insertShift(overrides);

      const response = await owner.get('/shifts', { needsAttention });

      expect(response.body.items).toMatchObject([{ needsAttention }]);
      expect(await fetchShiftIds(owner, { needsAttention: !needsAttention })).toEqual([]);
    },
  );

  test('combines needsAttention with the store', async ({ owner, otherStore, insertShift }) => {
    await insertShift({ closedStale: true });
    const { id } = await insertShift({ member: owner, store: otherStore, clockOut: null });

    expect(await fetchShiftIds(owner, { needsAttention: true, store: otherStore.id })).toEqual([
      id,
    ]);
  });
});

describe('GET /shifts paging', () => {
  test.for(['owner', 'manager'])(
    'gives the %s each of several simultaneous shifts once',
    async (role, { business, insertShift }) => {
      const { owner, manager, employee } = business;
      for (const member of [owner, manager, employee]) await insertShift({ member });

      const { body: firstPage } = await business[role].get('/shifts', { limit: 2 });
      const { body: lastPage } = await business[role].get('/shifts', {
        limit: 2,
        cursor: firstPage.nextCursor,
      });

      expect(firstPage.items).toMatchObject([{ memberId: employee.id }, { memberId: manager.id }]);
      expect(lastPage).toMatchObject({ items: [{ memberId: owner.id }], nextCursor: null });
    },
  );

  test('refuses a malformed cursor', async ({ owner }) => {
    const response = await owner.get('/shifts', { cursor: 'page-2' });

    expect(response.body).toMatchObject({ status: 400, errors: [{ path: 'cursor' }] });
  });
});

describe('GET /shifts visibility', () => {
  test('shows an employee only their own shifts', async ({ employee, manager, insertShift }) => {
    const { id } = await insertShift();
    await insertShift({ member: manager });

    expect(await fetchShiftIds(employee)).toEqual([id]);
  });

  test("hides a colleague's shifts from an employee who filters by member", async ({
    employee,
    manager,
    insertShift,
  }) => {
    await insertShift({ member: manager });

    expect(await fetchShiftIds(employee, { member: manager.id })).toEqual([]);
  });

  test('shows a manager only their own shifts at an unmanaged store', async ({
    manager,
    otherStore,
    insertShift,
  }) => {
    await insertShift({ store: otherStore });
    const { id } = await insertShift({ member: manager, store: otherStore });

    expect(await fetchShiftIds(manager)).toEqual([id]);
    expect(await fetchShiftIds(manager, { store: otherStore.id })).toEqual([id]);
  });

  test('shows a manager a shift that ended at their store', async ({ business, insertShift }) => {
    const { manager, store, otherStore } = business;
    const { id } = await insertShift({ store: otherStore, clockOutStoreId: store.id });

    expect(await fetchShiftIds(manager)).toEqual([id]);
  });

  test("hides the shifts from another organisation's owner", async ({
    otherBusiness,
    store,
    insertShift,
  }) => {
    await insertShift();

    expect(await fetchShiftIds(otherBusiness.owner, { store: store.id })).toEqual([]);
  });
});
