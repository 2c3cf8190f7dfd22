import type { DateRange } from '@/types/dates';

import { getActiveLanguage, getActiveLocale, t } from './locale';
import { convertToPhoneDate, convertToPhoneTime, countDaysBetween, getTimePart } from './wallClock';

const DATE_STYLES = {
  /** Friday 8 January */
  full: { weekday: 'long', day: 'numeric', month: 'long' },
  /** Fri 8 Jan */
  medium: { weekday: 'short', day: 'numeric', month: 'short' },
  /** Fri 8 Jan 2027 */
  mediumWithYear: { weekday: 'short', day: 'numeric', month: 'short', year: 'numeric' },
  /** 8 Jan */
  short: { day: 'numeric', month: 'short' },
  /** 8 Jan 2027 */
  shortWithYear: { day: 'numeric', month: 'short', year: 'numeric' },
  /** January 2027 */
  monthWithYear: { month: 'long', year: 'numeric' },
  /** Jan 2027 */
  shortMonthWithYear: { month: 'short', year: 'numeric' },
  shortMonth: { month: 'short' },
  day: { day: 'numeric' },
  weekday: { weekday: 'short' },
  weekdayInitial: { weekday: 'narrow' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

/** A date further than this from today is shown with its year. */
const MAX_DAYS_WITHOUT_YEAR = 183;

const MONTH_FIRST_REGIONS = ['US', 'PR', 'CA', 'PH', 'CN', 'JP', 'KR', 'TW'];

/** Constructing a formatter is slow on Hermes, and lists format several dates per row. */
const formatterCache = new Map<string, Intl.DateTimeFormat>();

/** Returns the locale with the app's month and weekday names and the date order of the phone's region. */
export function getDateLanguageTag(): string {
  const language = getActiveLanguage();
  const region = /-([A-Z]{2}|\d{3})\b/.exec(getActiveLocale().languageTag)?.[1];
  // Intl treats English in a region for which it has no data, such as en-MX, as en-US.
  if (language === 'en') return region && MONTH_FIRST_REGIONS.includes(region) ? 'en-US' : 'en-GB';
  return region ? `${language}-${region}` : language;
}

function getFormatter(options: Intl.DateTimeFormatOptions): Intl.DateTimeFormat {
  const languageTag = getDateLanguageTag();
  const cacheKey = JSON.stringify([languageTag, options]);
  const formatter = formatterCache.get(cacheKey) ?? new Intl.DateTimeFormat(languageTag, options);
  formatterCache.set(cacheKey, formatter);
  return formatter;
}

export function formatDate(dateOrInstant: string, style: keyof typeof DATE_STYLES): string {
  const text = getFormatter(DATE_STYLES[style]).format(convertToPhoneDate(dateOrInstant));
  // Spanish writes months and weekdays in lower case, except at the start of a heading.
  const isHeading = style === 'full' || style === 'monthWithYear';
  return isHeading ? text.charAt(0).toUpperCase() + text.slice(1) : text;
}

/** Formats an `HH:mm` time in the phone's 12 or 24 hour style. */
export function formatTimeOfDay(time: string): string {
  if (getActiveLocale().uses24HourClock) return time;
  // With `hour12: true`, some engines write 12:20 as "0:20 pm" in en-GB.
  return getFormatter({ hour: 'numeric', minute: '2-digit', hourCycle: 'h12' }).format(
    convertToPhoneTime(time),
  );
}

/** Formats the store's wall-clock time of `instant`. */
export function formatTime(instant: string): string {
  return formatTimeOfDay(getTimePart(instant));
}

/** Returns the weekday for the 7 days up to `today`, and the date for earlier ones. */
export function formatRecentDay(dateOrInstant: string, today: string): string {
  return formatDate(
    dateOrInstant,
    countDaysBetween(dateOrInstant, today) < 7 ? 'weekday' : 'short',
  );
}

/** Formats the time of `instant`, preceded by its weekday or date unless that is `today`. */
export function formatRecentTime(instant: string, today: string): string {
  if (countDaysBetween(instant, today) === 0) return formatTime(instant);
  return `${formatRecentDay(instant, today)} ${formatTime(instant)}`;
}

export function formatDateRange({ from, to }: DateRange, today: string): string {
  const style =
    Math.abs(countDaysBetween(from, today)) > MAX_DAYS_WITHOUT_YEAR ? 'shortWithYear' : 'short';
  return from === to
    ? formatDate(from, style)
    : `${formatDate(from, style)} – ${formatDate(to, style)}`;
}

/** For the heading of a day in a list: "Today", "Yesterday" or the date. */
export function formatDayHeading(date: string, today: string): string {
  const ageDays = countDaysBetween(date, today);
  if (ageDays === 0) return t('dates.presets.today');
  if (ageDays === 1) return t('dates.presets.yesterday');
  return formatDate(date, ageDays > MAX_DAYS_WITHOUT_YEAR ? 'shortWithYear' : 'full');
}

export function formatDuration(totalMinutes: number): string {
  return t('dates.duration', {
    hours: Math.floor(totalMinutes / 60),
    minutes: String(totalMinutes % 60).padStart(2, '0'),
  });
}

/** Returns "Thu 7 Jan, 23:00". */
export function formatDayAndTime(instant: string): string {
  return t('shifts.dayAndTime', { date: formatDate(instant, 'medium'), time: formatTime(instant) });
}
