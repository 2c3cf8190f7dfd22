import { addYears } from 'date-fns/addYears';
import { endOfMonth } from 'date-fns/endOfMonth';
import { isValid } from 'date-fns/isValid';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfWeek } from 'date-fns/startOfWeek';

import { MAX_RANGE_YEARS } from '@/constants/limits';
import type { Weekday } from '@/types/api';
import type { DateRange } from '@/types/dates';

import { formatDateRange } from './dateFormat';
import { t, type MessageKey } from './locale';
import { addDaysToDate, countDaysBetween, parseDate, serializeDate } from './wallClock';

export const DATE_PRESETS = [
  'today',
  'yesterday',
  'thisWeek',
  'lastWeek',
  'thisMonth',
  'lastMonth',
] as const;
export type DatePreset = (typeof DATE_PRESETS)[number];

export interface Calendar {
  today: string;
  weekStartsOn: Weekday;
}

export function getWeekRange(date: string, weekStartsOn: Weekday): DateRange {
  const from = serializeDate(startOfWeek(parseDate(date), { weekStartsOn }));
  return { from, to: addDaysToDate(from, 6) };
}

export function getMonthRange(date: string): DateRange {
  const day = parseDate(date);
  return { from: serializeDate(startOfMonth(day)), to: serializeDate(endOfMonth(day)) };
}

export function getPresetRange(preset: DatePreset, { today, weekStartsOn }: Calendar): DateRange {
  switch (preset) {
    case 'today':
      return { from: today, to: today };
    case 'yesterday':
      return { from: addDaysToDate(today, -1), to: addDaysToDate(today, -1) };
    case 'thisWeek':
      return getWeekRange(today, weekStartsOn);
    case 'lastWeek':
      return getWeekRange(addDaysToDate(today, -7), weekStartsOn);
    case 'thisMonth':
      return getMonthRange(today);
    case 'lastMonth':
      return getMonthRange(addDaysToDate(getMonthRange(today).from, -1));
  }
}

export function isSameRange(first: DateRange, second: DateRange): boolean {
  return first.from === second.from && first.to === second.to;
}

export function countDaysInRange({ from, to }: DateRange): number {
  return countDaysBetween(from, to) + 1;
}

export function findPreset(range: DateRange, calendar: Calendar): DatePreset | undefined {
  return DATE_PRESETS.find((preset) => isSameRange(getPresetRange(preset, calendar), range));
}

/** Returns the name of the preset that equals `range`, or else its dates. */
export function describeDateRange(range: DateRange, calendar: Calendar): string {
  const preset = findPreset(range, calendar);
  return preset ? t(`dates.presets.${preset}`) : formatDateRange(range, calendar.today);
}

export function isDateInRange(date: string, { from, to }: DateRange): boolean {
  return date >= from && date <= to;
}

export function findDateRangeError({ from, to }: DateRange): MessageKey | undefined {
  if (to < from) return 'validation.rangeReversed';
  return parseDate(to) >= addYears(parseDate(from), MAX_RANGE_YEARS)
    ? 'validation.rangeTooLong'
    : undefined;
}

export function isValidDate(text: string): boolean {
  const date = parseDate(text);
  return isValid(date) && serializeDate(date) === text;
}

/** Returns the range in a route's parameters, unless it is absent or invalid. */
export function parseDateRange({ from = '', to = '' }: Partial<DateRange>): DateRange | undefined {
  const range = { from, to };
  return isValidDate(from) && isValidDate(to) && !findDateRangeError(range) ? range : undefined;
}
