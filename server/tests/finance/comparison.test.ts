import { expect } from 'vitest';

import { test } from '../support/apiTest.ts';
import { createTestStore } from '../support/builders.ts';
import { createTestEntry, MARCH } from '../support/finance.ts';

const WEEK = { from: '2026-03-09', to: '2026-03-15' };

async function fetchComparison({ owner, organisation }, range, now) {
  organisation.server.timeSource.setTime(now);
  return (await owner.get('/finance/summary', range)).body.comparison;
}

test('compares the ended days of a week with the same days of the week before', async ({
  business,
}) => {
  await createTestEntry(business, { periodStart: '2026-03-03', amount: '800' });
  await createTestEntry(business, { periodStart: '2026-03-04', amount: '900' });
  await createTestEntry(business, { periodStart: '2026-03-10', amount: '1000' });
  await createTestEntry(business, { periodStart: '2026-03-11', amount: '50' });

  const { changes } = await fetchComparison(business, WEEK, '2026-03-11T12:00:00Z');

  expect(changes.sales).toEqual({ amount: '200.00', percent: '25.0' });
});

test('counts a seventh of a weekly entry when one day of the week has ended', async ({
  business,
}) => {
  await createTestEntry(business, { period: 'week', periodStart: '2026-03-02', amount: '700' });

  const { previousPeriod } = await fetchComparison(business, WEEK, '2026-03-10T12:00:00Z');

  expect(previousPeriod.totals.sales).toBe('100.00');
});

test('compares 28 days of an unfinished March with February', async ({ business }) => {
  expect(await fetchComparison(business, MARCH, '2026-03-31T12:00:00Z')).toMatchObject({
    currentPeriod: { from: '2026-03-01', to: '2026-03-28' },
    previousPeriod: { from: '2026-02-01', to: '2026-02-28' },
  });
});

test('has no comparison on the first day of the range', async ({ business }) => {
  expect(await fetchComparison(business, WEEK, '2026-03-09T23:59:00Z')).toBeNull();
});

test('omits a day that has not ended at every store', async ({ business }) => {
  await createTestStore(business.organisation, { timezone: 'America/Los_Angeles' });

  const { currentPeriod } = await fetchComparison(business, WEEK, '2026-03-11T02:00:00Z');

  expect(currentPeriod.to).toBe('2026-03-09');
});
