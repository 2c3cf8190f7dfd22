import type { Decimal } from 'decimal.js';

import { groupByKey } from './collections.ts';
import { allocateByLargestRemainder, Money, sumAmounts } from './money.ts';

const MINUTES_PER_HOUR = 60;

/** One shift, or the sum of several at the same rate. */
export interface WorkedTime {
  hourlyRate: string;
  durationMinutes: number;
}

export interface StoreWages {
  storeId: string;
  workedTimes: WorkedTime[];
  amount: Decimal;
}

/** Returns the sum of minutes × rate. It is exact, whereas the wages are a repeating decimal. */
function sumRateMinutes(workedTimes: WorkedTime[]): Decimal {
  return sumAmounts(workedTimes.map((time) => Money.mul(time.hourlyRate, time.durationMinutes)));
}

/** Returns one member's wages: summed exactly, then rounded half up once to `minorUnit`. */
export function calculateWages(workedTimes: WorkedTime[], minorUnit: Decimal): Decimal {
  return sumRateMinutes(workedTimes)
    .toNearest(minorUnit.times(MINUTES_PER_HOUR))
    .div(MINUTES_PER_HOUR);
}

/**
 * Splits one member's wages between stores. `workedTimes` must cover all stores, so that a store's
 * amount does not depend on a store filter. Equal remainders are resolved in store id order.
 */
export function allocateWagesToStores(
  workedTimes: (WorkedTime & { storeId: string })[],
  minorUnit: Decimal,
): StoreWages[] {
  // Most members work at one store, and the allocation takes three times as long as the rounding.
  const firstStoreId = workedTimes[0]?.storeId;
  if (firstStoreId && workedTimes.every(({ storeId }) => storeId === firstStoreId)) {
    return [{ storeId: firstStoreId, workedTimes, amount: calculateWages(workedTimes, minorUnit) }];
  }

  const storeGroups = [...groupByKey(workedTimes, (time) => time.storeId)].sort(
    ([firstId], [secondId]) => (firstId < secondId ? -1 : 1),
  );
  return allocateByLargestRemainder(
    storeGroups,
    ([, storeTimes]) => sumRateMinutes(storeTimes),
    MINUTES_PER_HOUR,
    minorUnit,
  ).map(([[storeId, storeTimes], amount]) => ({ storeId, workedTimes: storeTimes, amount }));
}

export function sumWages(wages: StoreWages[]): Decimal {
  return sumAmounts(wages.map(({ amount }) => amount));
}

/** Returns decimal hours for display, such as "7.33". Wages are calculated from minutes. */
export function formatHours(durationMinutes: number): string {
  return (durationMinutes / MINUTES_PER_HOUR).toFixed(2);
}
