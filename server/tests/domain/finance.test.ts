import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { calculateAmountInRange, calculatePercent } from '../../src/domain/finance.ts';
import {
  allocateByWeight,
  formatMoney,
  getMinorUnit,
  Money,
  sumAmounts,
} from '../../src/domain/money.ts';
import { addToDate } from '../../src/domain/storeTime.ts';

const WEEK_START = '2026-03-29';

function calculateShare(amount, range, currency) {
  const entry = { kind: 'sale', period: 'week', periodStart: WEEK_START, amount };
  return formatMoney(calculateAmountInRange(entry, range, getMinorUnit(currency)));
}

function calculateDailyShares(amount, currency) {
  return Array.from({ length: 7 }, (_, days) => {
    const date = addToDate(WEEK_START, { days });
    return calculateShare(amount, { from: date, to: date }, currency);
  }).join(' ');
}

function allocateGbpAmount(total, weights) {
  const getWeight = (weight) => new Money(weight);
  return allocateByWeight(new Money(total), weights, getWeight, getMinorUnit('GBP')).map(
    ([, amount]) => formatMoney(amount),
  );
}

describe('a weekly entry', () => {
  test('gives its spare minor units to the earliest days', () => {
    expect(calculateDailyShares('1.00', 'GBP')).toBe('0.15 0.15 0.14 0.14 0.14 0.14 0.14');
  });

  test('splits into whole amounts in a currency with no minor unit', () => {
    expect(calculateDailyShares('10.00', 'JPY')).toBe('2.00 2.00 2.00 1.00 1.00 1.00 1.00');
  });

  test('adds up to its amount over adjacent multi-day ranges', () => {
    const property = fc.property(
      fc.integer({ min: 0, max: 999_999_999_999 }),
      fc.constantFrom('GBP', 'JPY'),
      fc.nat(3),
      fc.array(fc.integer({ min: 2, max: 8 }), { minLength: 5 }),
      (unitCount, currency, leadingDayCount, dayCounts) => {
        const amount = formatMoney(getMinorUnit(currency).times(unitCount));
        let to = addToDate(WEEK_START, { days: -leadingDayCount - 1 });
        const shares = dayCounts.map((days) => {
          const from = addToDate(to, { days: 1 });
          to = addToDate(to, { days });
          return calculateShare(amount, { from, to }, currency);
        });

        expect(formatMoney(sumAmounts(shares))).toBe(amount);
      },
    );
    fc.assert(property, { seed: 1, numRuns: 300 });
  });
});

describe('allocateByWeight', () => {
  test('splits in proportion to the weights', () => {
    expect(allocateGbpAmount('1.00', [1, 0, 2])).toEqual(['0.33', '0.00', '0.67']);
  });

  test('splits evenly when all weights are zero', () => {
    expect(allocateGbpAmount('1.00', [0, 0, 0])).toEqual(['0.34', '0.33', '0.33']);
  });

  test('returns amounts that add up to the total', () => {
    const weightsArbitrary = fc.array(fc.maxSafeNat(), { minLength: 1, maxLength: 37 });
    const property = fc.property(fc.nat(), weightsArbitrary, (unitCount, weights) => {
      const total = formatMoney(Money.div(unitCount, 100));

      expect(formatMoney(sumAmounts(allocateGbpAmount(total, weights)))).toBe(total);
    });
    fc.assert(property, { seed: 1, numRuns: 300 });
  });
});

test.for([
  ['93.75', '1000', '9.4'],
  ['50', '-100', '50.0'],
  ['-0.01', '1000', '0.0'],
  ['50', '0', null],
])('calculates %s of %s as %s percent', ([part, base, expectedPercent]) => {
  expect(calculatePercent(new Money(part), new Money(base))).toBe(expectedPercent);
});
