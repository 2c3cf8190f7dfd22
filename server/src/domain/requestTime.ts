import { DateTime } from 'luxon';

import { createFieldError } from './apiError.ts';

const OFFSET_PATTERN = /(Z|[+-]\d\d:\d\d)$/;
const MINUTE_PRECISION_LENGTH = 'YYYY-MM-DDTHH:mm'.length;

/**
 * Parses the ISO 8601 value of the request field `path`. Without an offset it is a local time in
 * `timezone`: one that a clock change skips is refused, and a repeated one is its first occurrence.
 */
export function parseRequestTime(path: string, text: string, timezone: string): Date {
  const dateTime = DateTime.fromISO(text, { zone: timezone });
  if (OFFSET_PATTERN.test(text)) return dateTime.toJSDate();

  // Luxon moves a skipped time forward, so the parsed local time differs from the text.
  if (!dateTime.toISO()?.startsWith(text.slice(0, MINUTE_PRECISION_LENGTH))) {
    const message = `${path} (${text}) is skipped by a clock change in ${timezone}`;
    throw createFieldError('LOCAL_TIME_SKIPPED', path, message);
  }
  // Luxon's own choice between two occurrences depends on the zone's offset at the current date.
  const occurrences = dateTime.getPossibleOffsets().map((occurrence) => occurrence.toMillis());
  return new Date(Math.min(...occurrences));
}
