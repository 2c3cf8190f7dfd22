import type { DateRange } from '@/types/dates';

import { formatDate, formatDateRange, formatDayHeading } from './dateFormat';
import {
  countDaysInRange,
  getMonthRange,
  getWeekRange,
  isSameRange,
  type Calendar,
} from './dateRanges';
import { addDaysToDate } from './wallClock';

export const RANGE_TYPES = ['day', 'week', 'month', 'custom'] as const;
export type RangeType = (typeof RANGE_TYPES)[number];

/** Returns the day, week or month that contains `date`. */
export function getCalendarRange(
  type: Exclude<RangeType, 'custom'>,
  date: string,
  { weekStartsOn }: Calendar,
): DateRange {
  if (type === 'day') return { from: date, to: date };
  return type === 'week' ? getWeekRange(date, weekStartsOn) : getMonthRange(date);
}

export function getRangeType(range: DateRange, calendar: Calendar): RangeType {
  const calendarType = (['day', 'week', 'month'] as const).find((type) =>
    isSameRange(getCalendarRange(type, range.from, calendar), range),
  );
  return calendarType ?? 'custom';
}

/** Returns the range of the same type or length that precedes (-1) or follows (1) `range`. */
export function getAdjacentRange(
  range: DateRange,
  direction: -1 | 1,
  calendar: Calendar,
): DateRange {
  if (getRangeType(range, calendar) === 'month') {
    return getMonthRange(addDaysToDate(direction < 0 ? range.from : range.to, direction));
  }
  const offsetDays = direction * countDaysInRange(range);
  return { from: addDaysToDate(range.from, offsetDays), to: addDaysToDate(range.to, offsetDays) };
}

export function clampDate(date: string, { from, to }: DateRange): string {
  if (date < from) return from;
  return date > to ? to : date;
}

export function formatRangeTitle(range: DateRange, calendar: Calendar): string {
  const type = getRangeType(range, calendar);
  if (type === 'day') return formatDayHeading(range.from, calendar.today);
  return type === 'month'
    ? formatDate(range.from, 'monthWithYear')
    : formatDateRange(range, calendar.today);
}
