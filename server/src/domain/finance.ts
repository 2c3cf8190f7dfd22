import type { Decimal } from 'decimal.js';

import { countDays, DAYS_PER_WEEK, type DateRange } from './dateRange.ts';
import { Money, sumAmounts, ZERO } from './money.ts';
import { addToDate } from './storeTime.ts';

export const ENTRY_KINDS = ['sale', 'expense'] as const;
export const ENTRY_PERIODS = ['day', 'week'] as const;

interface EntryPeriod {
  period: (typeof ENTRY_PERIODS)[number];
  periodStart: string;
}

export interface EntryAmount extends EntryPeriod {
  kind: (typeof ENTRY_KINDS)[number];
  amount: string;
}

type FigureName = 'sales' | 'expenses' | 'wages' | 'cashFlow' | 'profit';
export type Figures<Value = Decimal> = Record<FigureName, Value>;

export function getPeriodEnd({ period, periodStart }: EntryPeriod): string {
  return period === 'day' ? periodStart : addToDate(periodStart, { days: DAYS_PER_WEEK - 1 });
}

export function coversDate({ period, periodStart }: EntryPeriod, date: string): boolean {
  if (period === 'day') return periodStart === date;
  return periodStart <= date && countDays({ from: periodStart, to: date }) <= DAYS_PER_WEEK;
}

/** Returns the earliest `periodStart` of a weekly entry that covers `date`. */
export function getEarliestWeekStart(date: string): string {
  return addToDate(date, { days: 1 - DAYS_PER_WEEK });
}

/** A day view excludes weekly entries. A one-day bucket of a longer range is not a day view. */
export function isDayView({ from, to }: DateRange): boolean {
  return from === to;
}

/** Each day takes a seventh of a weekly `amount`, and the earliest days the spare minor units. */
function sumFirstDays(amount: Decimal, dayCount: number, minorUnit: Decimal): Decimal {
  if (dayCount <= 0) return ZERO;
  if (dayCount >= DAYS_PER_WEEK) return amount;
  const dailyAmount = amount.divToInt(minorUnit.times(DAYS_PER_WEEK)).times(minorUnit);
  const spareAmount = amount.minus(dailyAmount.times(DAYS_PER_WEEK));
  return dailyAmount.times(dayCount).plus(Money.min(spareAmount, minorUnit.times(dayCount)));
}

/** Returns the part of `entry` that falls in `range`. The two must have a day in common. */
export function calculateAmountInRange(
  entry: EntryAmount,
  range: DateRange,
  minorUnit: Decimal,
): Decimal {
  const amount = new Money(entry.amount);
  if (entry.period === 'day') return amount;
  const dayCountBeforeRange = countDays({ from: entry.periodStart, to: range.from }) - 1;
  const dayCountToRangeEnd = countDays({ from: entry.periodStart, to: range.to });
  return sumFirstDays(amount, dayCountToRangeEnd, minorUnit).minus(
    sumFirstDays(amount, dayCountBeforeRange, minorUnit),
  );
}

/** `entries` may include some outside `range`, whereas `wages` are those of `range`. */
export function calculateFigures(
  entries: EntryAmount[],
  wages: Decimal,
  range: DateRange,
  minorUnit: Decimal,
): Figures {
  const { from, to } = range;
  const entriesInRange = entries.filter((entry) =>
    entry.periodStart < from ? coversDate(entry, from) : entry.periodStart <= to,
  );
  const sumKind = (kind: EntryAmount['kind']): Decimal =>
    sumAmounts(
      entriesInRange
        .filter((entry) => entry.kind === kind)
        .map((entry) => calculateAmountInRange(entry, range, minorUnit)),
    );

  const sales = sumKind('sale');
  const expenses = sumKind('expense');
  const cashFlow = sales.minus(expenses);
  return { sales, expenses, wages, cashFlow, profit: cashFlow.minus(wages) };
}

export function mapFigures<Value>(getValue: (name: FigureName) => Value): Figures<Value> {
  return {
    sales: getValue('sales'),
    expenses: getValue('expenses'),
    wages: getValue('wages'),
    cashFlow: getValue('cashFlow'),
    profit: getValue('profit'),
  };
}

/** Has one decimal and the sign of `part`, so a smaller loss is positive. Null if `base` is zero. */
export function calculatePercent(part: Decimal, base: Decimal): string | null {
  // Rounding before `toFixed` avoids "-0.0".
  return base.isZero() ? null : part.times(100).div(base.abs()).toDecimalPlaces(1).toFixed(1);
}

export function calculateWageShare({ wages, sales }: Figures): string | null {
  return calculatePercent(wages, sales);
}
