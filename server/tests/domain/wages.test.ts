import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { formatMoney, getMinorUnit, sumAmounts } from '../../src/domain/money.ts';
import { allocateWagesToStores, calculateWages } from '../../src/domain/wages.ts';

const GBP_MINOR_UNIT = getMinorUnit('GBP');

const workedTimesArbitrary = fc.array(
  fc.record({
    storeId: fc.constantFrom('a', 'b', 'c', 'd'),
    hourlyRate: fc.nat(1_000_000).map((unitCount) => formatMoney(GBP_MINOR_UNIT.times(unitCount))),
    durationMinutes: fc.nat(1440),
  }),
);
const minorUnitArbitrary = fc.constantFrom('GBP', 'JPY').map(getMinorUnit);

function getAmountsByStore(workedTimes) {
  return Object.fromEntries(
    allocateWagesToStores(workedTimes, GBP_MINOR_UNIT).map((wages) => [
      wages.storeId,
      formatMoney(wages.amount),
    ]),
  );
}

describe('calculateWages', () => {
  test.for([
    [450, '12.50', 'GBP', '93.75'],
    [440, '12.50', 'GBP', '91.67'],
    [30, '2.01', 'GBP', '1.01'],
    [440, '1000.00', 'JPY', '7333.00'],
    [440, '1.25', 'KWD', '9.17'],
    [440, '0.00', 'GBP', '0.00'],
  ])('pays %i minutes at %s %s as %s', ([durationMinutes, hourlyRate, currency, expectedWages]) => {
    const wages = calculateWages([{ durationMinutes, hourlyRate }], getMinorUnit(currency));

    expect(formatMoney(wages)).toBe(expectedWages);
  });

  test('rounds the sum once instead of each shift', () => {
    const shift = { durationMinutes: 440, hourlyRate: '12.50' };

    expect(formatMoney(calculateWages([shift, shift], GBP_MINOR_UNIT))).toBe('183.33');
  });
});

describe('allocateWagesToStores', () => {
  test('gives the spare minor unit of equal remainders to the lowest store id', () => {
    const shift = { durationMinutes: 440, hourlyRate: '12.50' };

    expect(
      getAmountsByStore([
        { ...shift, storeId: 'b' },
        { ...shift, storeId: 'a' },
      ]),
    ).toEqual({ a: '91.67', b: '91.66' });
  });

  test('rounds up the store with the largest remainder', () => {
    expect(
      getAmountsByStore([
        { storeId: 'a', durationMinutes: 20, hourlyRate: '10.00' },
        { storeId: 'b', durationMinutes: 10, hourlyRate: '10.00' },
      ]),
    ).toEqual({ a: '3.33', b: '1.67' });
  });

  test("returns amounts that add up to the member's wages", () => {
    fc.assert(
      fc.property(workedTimesArbitrary, minorUnitArbitrary, (workedTimes, minorUnit) => {
        const amounts = allocateWagesToStores(workedTimes, minorUnit).map(({ amount }) => amount);

        expect(formatMoney(sumAmounts(amounts))).toBe(
          formatMoney(calculateWages(workedTimes, minorUnit)),
        );
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});
