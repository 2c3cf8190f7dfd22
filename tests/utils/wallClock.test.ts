import { addDaysToDate, countDaysBetween, getWallClock } from '@/utils/wallClock';

test.each([
  [60, '2026-04-05T00:20'],
  [345, '2026-04-05T05:05'],
  [-420, '2026-04-04T16:20'],
])('getWallClock at 23:20 UTC with an offset of %i minutes is %s', (offset, expectedWallClock) => {
  expect(getWallClock(Date.parse('2026-04-04T23:20:00Z'), offset)).toBe(expectedWallClock);
});

test("addDaysToDate crosses a 25-hour day of the phone's zone", () => {
  expect(addDaysToDate('2026-04-05', 1)).toBe('2026-04-06');
});

test("countDaysBetween counts the store's midnights", () => {
  expect(countDaysBetween('2026-07-01T23:50:00+01:00', '2026-07-02T00:20:00+01:00')).toBe(1);
});
