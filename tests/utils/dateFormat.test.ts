import {
  formatDate,
  formatDayHeading,
  formatDuration,
  formatRecentTime,
  formatTime,
} from '@/utils/dateFormat';
import { DEFAULT_LOCALE, setActiveLocale } from '@/utils/locale';

afterEach(() => setActiveLocale(DEFAULT_LOCALE));

test("formatDate keeps the store's date", () => {
  expect(formatDate('2026-04-05T23:40:00+01:00', 'shortWithYear')).toBe('5 Apr 2026');
});

test('formatTime follows a phone that uses the 12-hour clock', () => {
  setActiveLocale({ ...DEFAULT_LOCALE, languageTag: 'en-US', uses24HourClock: false });

  expect(formatTime('2026-04-05T00:20:00+01:00')).toMatch(/^12:20\sAM$/);
});

test('formatTime writes the hour after noon as 12 on a British 12-hour clock', () => {
  setActiveLocale({ ...DEFAULT_LOCALE, uses24HourClock: false });

  expect(formatTime('2026-04-05T12:20:00+01:00')).toMatch(/^12:20\spm$/);
});

test.each([
  ['2026-11-06T09:02:00+00:00', '09:02'],
  ['2026-10-31T09:02:00+00:00', 'Sat 09:02'],
  ['2026-10-30T09:02:00+00:00', '30 Oct 09:02'],
])('formatRecentTime on 6 November formats %s as "%s"', (instant, expectedText) => {
  expect(formatRecentTime(instant, '2026-11-06')).toBe(expectedText);
});

test.each([
  ['2026-11-06', 'Today'],
  ['2026-11-05', 'Yesterday'],
  ['2026-11-04', 'Wednesday 4 November'],
  ['2025-11-04', '4 Nov 2025'],
])('formatDayHeading on 6 November formats %s as "%s"', (date, expectedText) => {
  expect(formatDayHeading(date, '2026-11-06')).toBe(expectedText);
});

test.each([
  [5, '0h 05m'],
  [1435, '23h 55m'],
  [6000, '100h 00m'],
])('formatDuration formats %i minutes as "%s"', (minutes, expectedText) => {
  expect(formatDuration(minutes)).toBe(expectedText);
});
