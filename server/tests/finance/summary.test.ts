import { describe, expect } from 'vitest';

import { test } from '../support/apiTest.ts';
import { createTestBusiness } from '../support/builders.ts';
import { createTestEntry, MARCH } from '../support/finance.ts';
import { createClosedShift, createOpenShift } from '../support/shifts.ts';
import { archiveStore } from '../support/stores.ts';

const APRIL = { from: '2026-04-01', to: '2026-04-30' };
const TENTH_OF_MARCH = { from: '2026-03-10', to: '2026-03-10' };

async function fetchSummary({ owner }, query = {}) {
  return (await owner.get('/finance/summary', { ...MARCH, ...query })).body;
}

describe('totals', () => {
  test('deduct expenses for cash flow, and also wages for profit', async ({ business }) => {
    await createTestEntry(business, { amount: '1000' });
    await createTestEntry(business, { amount: '200', kind: 'expense' });
    await createClosedShift(business, { minutes: 450 });

    expect((await fetchSummary(business, TENTH_OF_MARCH)).totals).toEqual({
      sales: '1000.00',
      expenses: '200.00',
      wages: '93.75',
      cashFlow: '800.00',
      profit: '706.25',
    });
  });

  test('include wages as a share of sales', async ({ business }) => {
    await createTestEntry(business, { amount: '1000' });
    await createClosedShift(business, { minutes: 450 });

    expect((await fetchSummary(business)).wageSharePercent).toBe('9.4');
  });

  test('of a month are compared with the previous calendar month', async ({ business }) => {
    await createTestEntry(business, { periodStart: '2026-01-31', amount: '5' });
    await createTestEntry(business, { periodStart: '2026-02-01', amount: '800' });
    await createTestEntry(business, { periodStart: '2026-03-31', amount: '1000' });

    expect((await fetchSummary(business)).comparison).toMatchObject({
      previousPeriod: { from: '2026-02-01', to: '2026-02-28', totals: { sales: '800.00' } },
      changes: {
        sales: { amount: '200.00', percent: '25.0' },
        wages: { amount: '0.00', percent: null },
      },
    });
  });

  test('are refused for more than 3 years', async ({ business }) => {
    const problem = await fetchSummary(business, { to: '2029-03-01' });

    expect(problem).toMatchObject({ status: 400, errors: [{ path: 'to' }] });
  });
});

describe('a weekly entry', () => {
  test('is split between the months that it covers', async ({ business }) => {
    await createTestEntry(business, { period: 'week', periodStart: '2026-03-29' });

    expect((await fetchSummary(business, MARCH)).totals.sales).toBe('428.58');
    expect((await fetchSummary(business, APRIL)).totals.sales).toBe('571.42');
  });

  test('is excluded from a day view, and counted in excludedWeeklyEntryCount', async ({
    business,
  }) => {
    await createTestEntry(business, { period: 'week', periodStart: '2026-03-03' });
    await createTestEntry(business, { period: 'week', periodStart: '2026-03-04' });

    expect(await fetchSummary(business, TENTH_OF_MARCH)).toMatchObject({
      totals: { sales: '0.00' },
      chartSeries: [{ sales: '0.00' }],
      excludedWeeklyEntryCount: 1,
    });
  });

  test('adds a seventh to each daily bar of a longer range', async ({ business }) => {
    await createTestEntry(business, { period: 'week', periodStart: '2026-03-10' });

    const { chartSeries } = await fetchSummary(business, { from: '2026-03-14', to: '2026-03-17' });

    expect(chartSeries.map(({ sales }) => sales)).toEqual(['142.86', '142.85', '142.85', '0.00']);
  });
});

describe('wages', () => {
  test('are rounded once and split between stores', async ({ business, otherStore }) => {
    await createClosedShift(business, { minutes: 440 });
    await createClosedShift(business, { minutes: 440, date: '2026-03-11', store: otherStore });

    expect(await fetchSummary(business)).toMatchObject({
      totals: { wages: '183.33' },
      stores: [{ wages: '91.67' }, { wages: '91.66' }],
    });
  });

  test('are split before the store filter applies', async ({ business, otherStore }) => {
    await createClosedShift(business, { minutes: 440 });
    await createClosedShift(business, { minutes: 440, date: '2026-03-11', store: otherStore });

    expect(await fetchSummary(business, { store: otherStore.id })).toMatchObject({
      totals: { wages: '91.66' },
      memberWages: [{ durationMinutes: 440, amount: '91.66' }],
    });
  });

  test("list each member's hours and rates", async ({ business, employee }) => {
    await createClosedShift(business, { minutes: 480, hourlyRate: '12.00' });
    await createClosedShift(business, { minutes: 480, hourlyRate: '13.00', date: '2026-03-20' });

    expect((await fetchSummary(business)).memberWages).toEqual([
      {
        memberId: employee.id,
        memberName: 'Maya Reyes',
        durationMinutes: 960,
        hours: '16.00',
        rates: [
          { hourlyRate: '12.00', durationMinutes: 480 },
          { hourlyRate: '13.00', durationMinutes: 480 },
        ],
        amount: '200.00',
      },
    ]);
  });

  test.for([
    ['2026-03-16', '200.00'],
    ['2026-03-01', '208.00'],
  ])('after a raise from %s are %s', async ([rateEffectiveFrom, expectedWages], { business }) => {
    const { owner, employee } = business;
    await owner.patch(`/members/${employee.id}`, { hourlyRate: '12.00' });
    await createClosedShift(business, { minutes: 480, date: '2026-03-10' });
    await createClosedShift(business, { minutes: 480, date: '2026-03-20' });

    await owner.patch(`/members/${employee.id}`, { hourlyRate: '13.00', rateEffectiveFrom });

    expect((await fetchSummary(business)).totals.wages).toBe(expectedWages);
  });

  test('are whole amounts in a currency with no minor unit', async ({ server }) => {
    const business = await createTestBusiness(server, { currency: 'JPY' });
    await createClosedShift(business, { minutes: 440, hourlyRate: '1000' });

    expect((await fetchSummary(business)).totals.wages).toBe('7333.00');
  });

  test('of an overnight shift belong to its work date', async ({ business }) => {
    const times = { clockIn: '2026-03-31T22:00+01:00', clockOut: '2026-04-01T06:00+01:00' };
    await createClosedShift(business, times);

    expect((await fetchSummary(business, MARCH)).totals.wages).toBe('100.00');
    expect((await fetchSummary(business, APRIL)).totals.wages).toBe('0.00');
  });

  test('stay with the clock-in store', async ({ business, otherStore }) => {
    await createClosedShift(business, { clockOutStoreId: otherStore.id });

    const { stores } = await fetchSummary(business);

    expect(stores).toMatchObject([{ wages: '93.75' }, { wages: '0.00' }]);
  });

  test('exclude a void shift', async ({ business }) => {
    await createClosedShift(business, { status: 'void' });

    expect((await fetchSummary(business)).totals.wages).toBe('0.00');
  });

  test('exclude an open shift, which excludedOpenShiftCount counts', async ({ business }) => {
    await createOpenShift(business);

    expect(await fetchSummary(business)).toMatchObject({
      totals: { wages: '0.00' },
      excludedOpenShiftCount: 1,
    });
  });

  test('include a stale shift, which needsAttentionShiftCount counts', async ({ business }) => {
    await createClosedShift(business, { minutes: 1200, closedStale: true });

    expect(await fetchSummary(business)).toMatchObject({
      totals: { wages: '250.00' },
      needsAttentionShiftCount: 1,
    });
  });

  test('of a deactivated member remain', async ({ business, owner, employee }) => {
    await createClosedShift(business);
    await owner.patch(`/members/${employee.id}`, { active: false });

    expect((await fetchSummary(business)).memberWages).toMatchObject([{ amount: '93.75' }]);
  });
});

test('lists an archived store only if it has activity', async ({ business, store, otherStore }) => {
  await createTestEntry(business);
  await archiveStore(business.owner, store);
  await archiveStore(business.owner, otherStore);

  expect((await fetchSummary(business)).stores).toMatchObject([{ storeName: 'High Street' }]);
});

test('charts a month by week, with losses below zero', async ({ business }) => {
  await createTestEntry(business, { periodStart: '2026-03-08', amount: '700' });
  await createTestEntry(business, { periodStart: '2026-03-09', amount: '53.75' });
  await createClosedShift(business, { date: '2026-03-15' });
  await createTestEntry(business, { periodStart: '2026-03-31', amount: '310', kind: 'expense' });

  const profits = (await fetchSummary(business)).chartSeries.map(({ profit }) => profit);

  expect(profits).toEqual(['0.00', '700.00', '-40.00', '0.00', '0.00', '-310.00']);
});
