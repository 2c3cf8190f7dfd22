import { generateId } from '../../server/src/db/ids.ts';
import { formatMoney, Money, sumAmounts } from '../../server/src/domain/money.ts';
import { addToDate, addToInstant, getLocalDate } from '../../server/src/domain/storeTime.ts';
import {
  insertMissingEntries,
  type StoredEntryFields,
} from '../../server/src/modules/finance/entryRepository.ts';
import type { EntryFields } from '../../server/src/modules/finance/entrySchemas.ts';

import { SEED_TIMEZONE } from './businesses.ts';
import { HISTORY_DAY_COUNT, pickInteger, type SeedContext } from './seedContext.ts';

/** Percentages of an average day's sales, from Sunday. */
const WEEKDAY_PERCENTS = [80, 88, 84, 96, 104, 118, 130];
/** Makes wages a fifth of sales. */
const SALES_PER_WAGE_UNIT = 5;
/** This store's rent leaves it near break-even, and its sales of yesterday are missing. */
const BREAK_EVEN_STORE_INDEX = 2;

/** Each member works five days in seven. */
function calculateAverageSales({ members }: SeedContext, storeId: string, ageDays: number): string {
  const shiftWages = members
    .filter(
      ({ storeIds, daysSinceLeaving = 0 }) =>
        storeIds[0] === storeId && ageDays >= daysSinceLeaving,
    )
    .map(({ hourlyRate, shiftHours: [start, end] = [0, 0] }) => Money.mul(hourlyRate, end - start));
  return formatMoney(sumAmounts(shiftWages).times(5).div(7).times(SALES_PER_WAGE_UNIT));
}

function buildDayEntries(
  context: SeedContext,
  storeId: string,
  ageDays: number,
): StoredEntryFields[] {
  const storeIndex = context.storeIds.indexOf(storeId);
  const isBreakEvenStore = storeIndex === BREAK_EVEN_STORE_INDEX;
  const periodStart = addToDate(getLocalDate(context.now, SEED_TIMEZONE), { days: -ageDays });
  const weekday = new Date(periodStart).getUTCDay();
  const dayPercent = WEEKDAY_PERCENTS[weekday] ?? 100;
  const entries: StoredEntryFields[] = [];

  function addDailyEntry(
    kind: EntryFields['kind'],
    category: string,
    percentOfAverage: number,
  ): void {
    const variation = pickInteger(`${storeIndex}/${ageDays}/${category}`, 9200, 10_800) / 10_000;
    const amount = Money.mul(calculateAverageSales(context, storeId, ageDays), percentOfAverage)
      .div(100)
      .times(variation);
    entries.push({
      id: generateId(),
      storeId,
      kind,
      period: 'day',
      periodStart,
      category,
      amount: formatMoney(amount),
    });
  }

  function addWeeklyExpense(category: string, percentOfSales: number): void {
    const amount = Money.mul(calculateAverageSales(context, storeId, 0), 7 * percentOfSales)
      .div(100)
      .toNearest(5);
    entries.push({
      id: generateId(),
      storeId,
      kind: 'expense',
      period: 'week',
      periodStart,
      category,
      amount: formatMoney(amount),
    });
  }

  if (weekday === 1) {
    addWeeklyExpense('Rent', isBreakEvenStore ? 22 : 8);
    addWeeklyExpense('Utilities', isBreakEvenStore ? 5 : 3);
  }
  if (weekday === 3) addDailyEntry('expense', 'Cleaning', 4);
  addDailyEntry('expense', 'Stock', dayPercent * (isBreakEvenStore ? 0.57 : 0.47));
  if (!isBreakEvenStore || ageDays !== 1) addDailyEntry('sale', 'Takings', dayPercent);
  return entries;
}

export async function seedFinance(context: SeedContext): Promise<void> {
  const owner = context.members.find(({ role }) => role === 'owner');
  if (!owner) throw new Error('context.members must include an owner');

  for (let ageDays = HISTORY_DAY_COUNT; ageDays >= 0; ageDays -= 1) {
    const entries = context.storeIds.flatMap((storeId) =>
      buildDayEntries(context, storeId, ageDays),
    );
    await insertMissingEntries(
      context.db,
      entries,
      owner.id,
      addToInstant(context.now, { days: -ageDays }),
    );
  }
}
