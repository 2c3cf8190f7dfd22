import { DateTime, type DurationLike } from 'luxon';

import { MS_PER_MINUTE } from './timeUnits.ts';
import { getZone } from './zone.ts';

function requireValidDateTime(dateTime: DateTime<true> | DateTime<false>): DateTime<true> {
  if (!dateTime.isValid)
    throw new RangeError(`Invalid date or zone: ${dateTime.invalidExplanation}`);
  return dateTime;
}

function convertToZone(instant: Date, timezone: string): DateTime<true> {
  return requireValidDateTime(DateTime.fromJSDate(instant, { zone: getZone(timezone) }));
}

/** Returns ISO 8601 with the offset of `timezone`, such as `2026-07-01T09:02:00+01:00`. */
export function formatInstant(instant: Date, timezone: string): string {
  return convertToZone(instant, timezone).toISO({ suppressMilliseconds: true });
}

function padNumber(value: number): string {
  return value < 10 ? `0${value}` : `${value}`;
}

/**
 * Returns `2026-07-01 09:02`, which spreadsheets read as a date and time. An export calls this for
 * every row, so it avoids the cost of a DateTime.
 */
export function formatLocalTime(instant: Date | null, timezone: string): string | null {
  if (!instant) return null;
  const offsetMs = getZone(timezone).offset(instant.getTime()) * MS_PER_MINUTE;
  const local = new Date(instant.getTime() + offsetMs);
  const monthAndDay = `${padNumber(local.getUTCMonth() + 1)}-${padNumber(local.getUTCDate())}`;
  const time = `${padNumber(local.getUTCHours())}:${padNumber(local.getUTCMinutes())}`;
  return `${local.getUTCFullYear()}-${monthAndDay} ${time}`;
}

/** Returns the `YYYY-MM-DD` date of `instant` in `timezone`. */
export function getLocalDate(instant: Date, timezone: string): string {
  return convertToZone(instant, timezone).toISODate();
}

/** An organisation has no zone of its own. Its day lasts until it has ended at every active store. */
export function getOrganisationDate(
  stores: { timezone: string; archived: boolean }[],
  now: Date,
): string {
  const timezones = new Set(
    stores.filter(({ archived }) => !archived).map(({ timezone }) => timezone),
  );
  const [earliestDate] = Array.from(timezones, (timezone) => getLocalDate(now, timezone)).sort();
  return earliestDate ?? getLocalDate(now, 'utc');
}

export function getStartOfLocalDay(instant: Date, timezone: string): Date {
  return convertToZone(instant, timezone).startOf('day').toJSDate();
}

export function getUtcOffsetMinutes(instant: Date, timezone: string): number {
  return convertToZone(instant, timezone).offset;
}

/** Adds a calendar duration, which may be negative, to a `YYYY-MM-DD` date. */
export function addToDate(date: string, duration: DurationLike): string {
  return requireValidDateTime(DateTime.fromISO(date, { zone: 'utc' }))
    .plus(duration)
    .toISODate();
}

/** Adds an elapsed duration, which may be negative, to an instant. */
export function addToInstant(instant: Date, duration: DurationLike): Date {
  return DateTime.fromJSDate(instant, { zone: 'utc' }).plus(duration).toJSDate();
}
