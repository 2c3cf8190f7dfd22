// The app has no time-zone database. The server sends each instant with its store's offset, so the
// leading part of the string is the store's wall clock. UTCDate holds that part unchanged,
// whatever the phone's zone is.
import { UTCDate } from '@date-fns/utc';
import { addDays } from 'date-fns/addDays';
import { addMinutes } from 'date-fns/addMinutes';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { lightFormat } from 'date-fns/lightFormat';

/** Returns the `YYYY-MM-DD` part of an instant. */
export function getDatePart(instant: string): string {
  return instant.slice(0, 10);
}

/** Returns the `HH:mm` part of an instant. */
export function getTimePart(instant: string): string {
  return instant.slice(11, 16);
}

export function parseDate(dateOrInstant: string): UTCDate {
  return new UTCDate(getDatePart(dateOrInstant));
}

export function serializeDate(date: Date): string {
  return lightFormat(date, 'yyyy-MM-dd');
}

/** Returns noon of the date in the phone's zone, for APIs that work only in that zone. */
export function convertToPhoneDate(dateOrInstant: string): Date {
  const date = parseDate(dateOrInstant);
  return new Date(date.getFullYear(), date.getMonth(), date.getDate(), 12);
}

/** Returns the `HH:mm` time in the phone's zone, on a date on which no zone changed its offset. */
export function convertToPhoneTime(time: string): Date {
  return new Date(2020, 0, 15, Number(time.slice(0, 2)), Number(time.slice(3)));
}

export function addDaysToDate(date: string, dayCount: number): string {
  return serializeDate(addDays(parseDate(date), dayCount));
}

/** Counts the calendar days from `start` to `end`, each a date or an instant. */
export function countDaysBetween(start: string, end: string): number {
  return differenceInCalendarDays(parseDate(end), parseDate(start));
}

/** Returns the wall clock, `YYYY-MM-DDTHH:mm`, at `timeMs` in a zone with the given offset. */
export function getWallClock(timeMs: number, utcOffsetMinutes: number): string {
  return lightFormat(addMinutes(new UTCDate(timeMs), utcOffsetMinutes), "yyyy-MM-dd'T'HH:mm");
}
