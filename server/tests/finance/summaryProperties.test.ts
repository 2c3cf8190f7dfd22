import fc from 'fast-check';
import { expect } from 'vitest';

import { mapFigures } from '../../src/domain/finance.ts';
import { formatMoney, Money, sumAmounts } from '../../src/domain/money.ts';
import { addToDate } from '../../src/domain/storeTime.ts';
import { DEFAULT_TEST_TIME, test as apiTest } from '../support/apiTest.ts';
import { createTestBusiness } from '../support/builders.ts';
import { createTestEntry } from '../support/finance.ts';
import { createClosedShift } from '../support/shifts.ts';

const SAMPLE_OPTIONS = { seed: 1, numRuns: 60, unbiased: true };

const dateArbitrary = fc.nat(120).map((days) => addToDate('2026-02-01', { days }));
const amountArbitrary = fc.nat(999_999).map((unitCount) => formatMoney(Money.div(unitCount, 100)));
const rangeArbitrary = fc
  .tuple(dateArbitrary, fc.oneof(fc.nat(13), fc.nat(150)))
  .map(([from, days]) => ({ from, to: addToDate(from, { days }) }));

async function createRandomBusiness(server) {
  const business = await createTestBusiness(server);
  const storeArbitrary = fc.constantFrom(business.store, business.otherStore);
  const shiftArbitrary = fc.record({
    member: fc.constantFrom(business.owner, business.manager, business.employee),
    store: storeArbitrary,
    date: dateArbitrary,
    minutes: fc.nat(900),
    hourlyRate: amountArbitrary,
  });
  const entryArbitrary = fc.record({
    storeId: storeArbitrary.map(({ id }) => id),
    kind: fc.constantFrom('sale', 'expense'),
    period: fc.constantFrom('day', 'week'),
    periodStart: dateArbitrary,
    amount: amountArbitrary,
  });
  await Promise.all([
    ...fc.sample(shiftArbitrary, SAMPLE_OPTIONS).map((shift) => createClosedShift(business, shift)),
    ...fc.sample(entryArbitrary, SAMPLE_OPTIONS).map((entry) => createTestEntry(business, entry)),
  ]);
  return business;
}

const test = apiTest.extend({
  randomBusiness: [
    async ({ fileServer }, use) => {
      fileServer.timeSource.setTime(DEFAULT_TEST_TIME);
      await use(await createRandomBusiness(fileServer));
    },
    { scope: 'file' },
  ],
});

function checkRandomRanges({ owner }, checkSummary) {
  const property = fc.asyncProperty(rangeArbitrary, async (range) => {
    await checkSummary((await owner.get('/finance/summary', range)).body, range);
  });
  return fc.assert(property, { seed: 1, numRuns: 25 });
}

function sumColumn(rows, name) {
  return formatMoney(sumAmounts(rows.map((row) => row[name])));
}

function sumFigures(rows) {
  return mapFigures((name) => sumColumn(rows, name));
}

test('store figures add up to the totals', ({ randomBusiness }) =>
  checkRandomRanges(randomBusiness, ({ stores, totals }) => {
    expect(sumFigures(stores)).toEqual(totals);
  }));

test('chart bars add up to the totals', ({ randomBusiness }) =>
  checkRandomRanges(randomBusiness, ({ chartSeries, totals }) => {
    expect(sumFigures(chartSeries)).toEqual(totals);
  }));

test("members' wages add up to the total wages", ({ randomBusiness }) =>
  checkRandomRanges(randomBusiness, ({ memberWages, totals }) => {
    expect(sumColumn(memberWages, 'amount')).toBe(totals.wages);
  }));

test("a store filter leaves that store's figures unchanged", ({ randomBusiness }) =>
  checkRandomRanges(randomBusiness, async ({ stores: [, storeFigures] }, range) => {
    const query = { ...range, store: storeFigures.storeId };

    const { body } = await randomBusiness.owner.get('/finance/summary', query);

    expect(storeFigures).toMatchObject(body.totals);
  }));

test("payroll equals the summary's wages", ({ randomBusiness }) =>
  checkRandomRanges(randomBusiness, async ({ memberWages, totals }, range) => {
    const { body } = await randomBusiness.owner.get('/reports/payroll', range);

    expect(body).toMatchObject({ items: memberWages, totals: { amount: totals.wages } });
  }));
