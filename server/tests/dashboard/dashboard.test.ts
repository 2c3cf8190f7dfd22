import { describe, expect } from 'vitest';

import { test } from '../support/apiTest.ts';
import { createTestMember, createTestOrganisation, createTestStore } from '../support/builders.ts';
import { createOneLineDelivery } from '../support/deliveries.ts';
import { createTestEntry } from '../support/finance.ts';
import { createClosedShift, createOpenShift } from '../support/shifts.ts';
import { archiveStore } from '../support/stores.ts';

async function fetchDashboard({ owner }) {
  return (await owner.get('/dashboard')).body;
}

test("returns this week's profit, in total and by store", async ({ business }) => {
  await createTestEntry(business, { periodStart: '2026-11-01', amount: '5' });
  await createTestEntry(business, { periodStart: '2026-11-02', amount: '1000' });
  await createClosedShift(business, { date: '2026-11-02' });

  expect(await fetchDashboard(business)).toMatchObject({
    week: { from: '2026-11-02', to: '2026-11-08' },
    totals: { sales: '1000.00', profit: '906.25' },
    wageSharePercent: '9.4',
    stores: [{ profit: '906.25' }, { profit: '0.00' }],
  });
});

test('starts the week at midnight in store time', async ({ business, timeSource }) => {
  timeSource.setTime('2026-07-05T23:20:00Z');

  expect((await fetchDashboard(business)).week.from).toBe('2026-07-06');
});

test('lists who is in at each store', async ({ business, otherStore }) => {
  await createOpenShift(business, { store: otherStore, clockIn: '2026-11-02T08:00:00Z' });

  expect(await fetchDashboard(business)).toMatchObject({
    openShiftCount: 1,
    stores: [{ openShifts: [] }, { openShifts: [{ memberName: 'Maya Reyes' }] }],
  });
});

test('lists open and closed shifts that need attention', async ({ business, manager }) => {
  const closedShift = await createClosedShift(business, { closedStale: true });
  const openShift = await createOpenShift(business, { clockIn: '2026-11-01T16:59:00Z' });
  await createOpenShift(business, { member: manager, clockIn: '2026-11-01T17:00:00Z' });

  const { staleShifts } = await fetchDashboard(business);

  expect(staleShifts).toMatchObject([{ id: openShift.id }, { id: closedShift.id }]);
});

test('counts the deliveries that wait for verification', async ({ business }) => {
  const { id } = await createOneLineDelivery(business);
  await createOneLineDelivery(business, { qtyReceived: '10' });

  expect(await fetchDashboard(business)).toMatchObject({
    submittedDeliveries: { totalCount: 1, items: [{ id }] },
    stores: [{ submittedDeliveryCount: 1 }, { submittedDeliveryCount: 0 }],
  });
});

test('lists the discrepancies of the last seven days', async ({ business, timeSource }) => {
  await createOneLineDelivery(business, { qtyReceived: '9' });
  timeSource.setTime('2026-11-03T09:00:00Z');
  const { id } = await createOneLineDelivery(business, { qtyReceived: '9' });
  timeSource.setTime('2026-11-09T10:00:00Z');

  const { recentDiscrepancies } = await fetchDashboard(business);

  expect(recentDiscrepancies).toMatchObject({ totalCount: 1, items: [{ id, shortageCount: 1 }] });
});

test('lists an archived store only while it has open work', async ({
  business,
  store,
  otherStore,
}) => {
  await createOneLineDelivery(business);
  await archiveStore(business.owner, store);
  await archiveStore(business.owner, otherStore);

  expect((await fetchDashboard(business)).stores).toMatchObject([{ storeName: 'High Street' }]);
});

describe('missing sales', () => {
  test('are the past seven days that no sale covers', async ({ business, timeSource }) => {
    timeSource.setTime('2026-11-20T09:00:00Z');
    await createTestEntry(business, { periodStart: '2026-11-10', period: 'week' });
    await createTestEntry(business, { periodStart: '2026-11-18', amount: '0' });
    await createTestEntry(business, { periodStart: '2026-11-19', kind: 'expense' });

    const [highStreet, riverside] = (await fetchDashboard(business)).missingSales;

    expect(highStreet.dates).toEqual(['2026-11-17', '2026-11-19']);
    expect(riverside.dates).toHaveLength(7);
  });

  test("run from a store's creation to its own yesterday", async ({ business, timeSource }) => {
    await createTestStore(business.organisation, { name: 'Queens', timezone: 'America/New_York' });
    timeSource.setTime('2026-11-03T01:00:00Z');

    expect((await fetchDashboard(business)).missingSales).toMatchObject([
      { storeName: 'High Street', dates: ['2026-11-02'] },
      { storeName: 'Riverside', dates: ['2026-11-02'] },
    ]);
  });
});

describe('set-up progress', () => {
  test("ignores another organisation's records", async ({ server, business }) => {
    await createTestEntry(business);
    const owner = await createTestMember(await createTestOrganisation(server), { role: 'owner' });

    expect((await fetchDashboard({ owner })).setupProgress).toEqual({
      hasStore: false,
      hasTeamMember: false,
      hasShift: false,
      hasDelivery: false,
      hasFinanceEntry: false,
    });
  });

  test('is complete once each kind of record exists', async ({ business }) => {
    await createClosedShift(business);
    await createOneLineDelivery(business);
    await createTestEntry(business);

    expect(Object.values((await fetchDashboard(business)).setupProgress)).not.toContain(false);
  });
});

test.for(['manager', 'employee'])('returns 403 for role %s', async (role, { business }) => {
  expect((await business[role].get('/dashboard')).status).toBe(403);
});
