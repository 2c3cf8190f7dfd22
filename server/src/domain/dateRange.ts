import { addToDate } from './storeTime.ts';
import { MS_PER_DAY } from './timeUnits.ts';

export const DAYS_PER_WEEK = 7;
/** The number of bar pairs that fit across a phone. */
const MAX_BUCKET_COUNT = 14;

export const BUCKET_SIZES = ['day', 'week', 'month'] as const;
type BucketSize = (typeof BUCKET_SIZES)[number];

/** Inclusive `YYYY-MM-DD` dates. */
export interface DateRange {
  from: string;
  to: string;
}

export type ComparedRanges = Record<'current' | 'previous', DateRange>;

/** Includes both ends. The result is 0 or negative if `to` is before `from`. */
export function countDays({ from, to }: DateRange): number {
  return (Date.parse(to) - Date.parse(from)) / MS_PER_DAY + 1;
}

/** `weekStartsOn` is 0 for Sunday. */
export function getWeekRange(date: string, weekStartsOn: number): DateRange {
  const dayIndex = (new Date(date).getUTCDay() - weekStartsOn + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  const from = addToDate(date, { days: -dayIndex });
  return { from, to: addToDate(from, { days: DAYS_PER_WEEK - 1 }) };
}

export function getMonthStart(date: string): string {
  return date.replace(/\d\d$/, '01');
}

export function getMonthRange(date: string): DateRange {
  const from = getMonthStart(date);
  return { from, to: addToDate(from, { months: 1, days: -1 }) };
}

/** Returns the whole calendar months within `range`. If there is none, `to` is before `from`. */
export function getWholeMonths({ from, to }: DateRange): DateRange {
  return {
    from: addToDate(getMonthStart(addToDate(from, { days: -1 })), { months: 1 }),
    to: addToDate(getMonthStart(addToDate(to, { days: 1 })), { days: -1 }),
  };
}

function getMonthNumber(date: string): number {
  const instant = new Date(date);
  return instant.getUTCFullYear() * 12 + instant.getUTCMonth();
}

/** Whole calendar months are preceded by as many calendar months, other ranges by as many days. */
export function getPreviousRange(range: DateRange): DateRange {
  const { from, to } = range;
  const isWholeMonths = from === getMonthRange(from).from && to === getMonthRange(to).to;
  const offset = isWholeMonths
    ? { months: getMonthNumber(from) - getMonthNumber(to) - 1 }
    : { days: -countDays(range) };
  return { from: addToDate(from, offset), to: addToDate(from, { days: -1 }) };
}

/**
 * Returns the parts of `range` and of its previous range that are comparable. Of a range that
 * includes `today`, only the days that have ended count, against as many days of the previous one.
 */
export function findComparedRanges(range: DateRange, today: string): ComparedRanges | undefined {
  const { from, to } = range;
  const previous = getPreviousRange(range);
  if (to < today) return { current: { from, to }, previous };
  if (from >= today) return undefined;

  const dayCount = Math.min(countDays({ from, to: today }) - 1, countDays(previous));
  const buildRangeFrom = (start: string): DateRange => ({
    from: start,
    to: addToDate(start, { days: dayCount - 1 }),
  });
  return { current: buildRangeFrom(from), previous: buildRangeFrom(previous.from) };
}

export function selectBucketSize(range: DateRange): BucketSize {
  const dayCount = countDays(range);
  if (dayCount <= MAX_BUCKET_COUNT) return 'day';
  return dayCount <= MAX_BUCKET_COUNT * DAYS_PER_WEEK ? 'week' : 'month';
}

/** Splits `range` at calendar boundaries, so the first and last bucket can be partial. */
export function splitIntoBuckets(range: DateRange, weekStartsOn: number): DateRange[] {
  const getBucketEnd = {
    day: (date: string) => date,
    week: (date: string) => getWeekRange(date, weekStartsOn).to,
    month: (date: string) => getMonthRange(date).to,
  }[selectBucketSize(range)];

  const buckets: DateRange[] = [];
  let { from } = range;
  while (from <= range.to) {
    const bucketEnd = getBucketEnd(from);
    buckets.push({ from, to: bucketEnd < range.to ? bucketEnd : range.to });
    from = addToDate(bucketEnd, { days: 1 });
  }
  return buckets;
}
