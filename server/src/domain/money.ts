import { Decimal } from 'decimal.js';

/** The scale of every money column, and of every amount in a reply. */
export const MONEY_SCALE = 2;

/** The default precision of 20 digits would round the product of two large amounts. */
export const Money = Decimal.clone({ precision: 40, rounding: Decimal.ROUND_HALF_UP });

export const ZERO = new Money(0);

/** Returns 2 for GBP and 0 for JPY. A currency with three decimals is limited to two. */
function getMinorUnitDigits(currency: string): number {
  const format = new Intl.NumberFormat('en', { style: 'currency', currency });
  return Math.min(format.resolvedOptions().maximumFractionDigits ?? MONEY_SCALE, MONEY_SCALE);
}

/** Returns the smallest amount of `currency`: 0.01 for GBP and 1 for JPY. */
export function getMinorUnit(currency: string): Decimal {
  return Money.pow(10, -getMinorUnitDigits(currency));
}

export function formatMoney(amount: Decimal): string {
  return amount.toFixed(MONEY_SCALE);
}

export function sumAmounts(amounts: (Decimal | string)[]): Decimal {
  return amounts.reduce<Decimal>((sum, amount) => sum.plus(amount), ZERO);
}

/**
 * Pairs each part with `getDividend(part) / divisor` in whole minor units, such that the amounts
 * add up to their exact sum rounded half up. The largest remainders are rounded up, and among
 * equal remainders the earliest parts. Dividends must not be negative.
 */
export function allocateByLargestRemainder<Part>(
  parts: Part[],
  getDividend: (part: Part) => Decimal,
  divisor: Decimal | number,
  minorUnit: Decimal,
): [Part, Decimal][] {
  const unitDivisor = minorUnit.times(divisor);
  const divisions = parts.map((part) => {
    const dividend = getDividend(part);
    const unitCount = dividend.divToInt(unitDivisor);
    return { part, unitCount, remainder: dividend.minus(unitCount.times(unitDivisor)) };
  });

  const remainderSum = sumAmounts(divisions.map(({ remainder }) => remainder));
  const spareUnitCount = remainderSum.toNearest(unitDivisor).divToInt(unitDivisor).toNumber();
  const byRemainder = divisions.toSorted((first, second) => second.remainder.cmp(first.remainder));
  for (const division of byRemainder.slice(0, spareUnitCount)) {
    division.unitCount = division.unitCount.plus(1);
  }
  return divisions.map(({ part, unitCount }) => [part, unitCount.times(minorUnit)]);
}

/** Splits `total` in proportion to the parts' weights, or evenly if all weights are zero. */
export function allocateByWeight<Part>(
  total: Decimal,
  parts: Part[],
  getWeight: (part: Part) => Decimal,
  minorUnit: Decimal,
): [Part, Decimal][] {
  const weightSum = sumAmounts(parts.map(getWeight));
  if (weightSum.isZero()) {
    return allocateByLargestRemainder(parts, () => total, parts.length, minorUnit);
  }
  const getDividend = (part: Part): Decimal => total.times(getWeight(part));
  return allocateByLargestRemainder(parts, getDividend, weightSum, minorUnit);
}
