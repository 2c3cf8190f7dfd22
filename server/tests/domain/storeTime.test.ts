import { expect, test } from 'vitest';

import {
  addToDate,
  addToInstant,
  formatInstant,
  getLocalDate,
  getStartOfLocalDay,
  getUtcOffsetMinutes,
} from '../../src/domain/storeTime.ts';

test.for([
  ['2026-10-25T00:30Z', 'Europe/London', '2026-10-25T01:30:00+01:00'],
  ['2026-10-25T01:30Z', 'Europe/London', '2026-10-25T01:30:00+00:00'],
  ['2026-07-01T20:00:00.250Z', 'Asia/Kolkata', '2026-07-02T01:30:00.250+05:30'],
])('formats %s in %s as %s', ([instant, timezone, expectedText]) => {
  expect(formatInstant(new Date(instant), timezone)).toBe(expectedText);
});

test('returns the local date when it differs from the UTC date', () => {
  expect(getLocalDate(new Date('2026-04-04T23:20Z'), 'Europe/London')).toBe('2026-04-05');
});

test.for([
  ['2026-10-25T12:00Z', 'Europe/London', '2026-10-24T23:00Z'],
  // The clock change skips midnight, so this day starts at 01:00 local time.
  ['2026-09-06T12:00Z', 'America/Santiago', '2026-09-06T04:00Z'],
])('the day of %s in %s starts at %s', ([instant, timezone, expectedStart]) => {
  expect(getStartOfLocalDay(new Date(instant), timezone)).toEqual(new Date(expectedStart));
});

test('returns a negative offset west of UTC', () => {
  expect(getUtcOffsetMinutes(new Date('2026-01-15T12:00Z'), 'America/St_Johns')).toBe(-210);
});

test('clamps month arithmetic to the last day of the month', () => {
  expect(addToDate('2026-03-31', { months: -1 })).toBe('2026-02-28');
});

test("adds a day as 24 hours across a clock change in the process's zone", () => {
  expect(addToInstant(new Date('2026-04-04T00:00Z'), { days: 1 })).toEqual(
    new Date('2026-04-05T00:00Z'),
  );
});

test('throws for an unknown zone', () => {
  expect(() => getLocalDate(new Date(0), 'Europe/Unknown')).toThrow('Europe/Unknown');
});
