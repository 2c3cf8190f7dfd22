import { Decimal } from 'decimal.js';

/** Applies from `effectiveFrom` until the next rate of the member's history. */
export interface PayRate {
  effectiveFrom: string;
  hourlyRate: string;
}

/** Returns the history oldest first, without the entries that repeat the rate before them. */
export function normalizePayRates(payRates: PayRate[]): PayRate[] {
  return payRates
    .toSorted((first, second) => first.effectiveFrom.localeCompare(second.effectiveFrom))
    .filter(({ hourlyRate }, index, sortedRates) => {
      const previousRate = sortedRates[index - 1];
      return !previousRate || !new Decimal(hourlyRate).equals(previousRate.hourlyRate);
    });
}

/** `payRates` is a member's whole history, oldest first. */
export function getPayRateOnDate(payRates: PayRate[], date: string): PayRate {
  const payRate = payRates.findLast(({ effectiveFrom }) => effectiveFrom <= date);
  if (!payRate) throw new RangeError(`payRates has no rate on date (${date})`);
  return payRate;
}
