import {
  describeDateRange,
  findDateRangeError,
  getPresetRange,
  getWeekRange,
} from '@/utils/dateRanges';

test.each([
  ['today', '2026-04-05', '2026-04-05', '2026-04-05'],
  ['yesterday', '2026-01-01', '2025-12-31', '2025-12-31'],
  ['thisWeek', '2026-03-29', '2026-03-23', '2026-03-29'],
  ['lastWeek', '2026-01-05', '2025-12-29', '2026-01-04'],
  ['thisMonth', '2028-02-10', '2028-02-01', '2028-02-29'],
  ['lastMonth', '2026-03-31', '2026-02-01', '2026-02-28'],
  ['lastMonth', '2026-01-15', '2025-12-01', '2025-12-31'],
])('the preset %s on %s is %s to %s', (preset, today, from, to) => {
  expect(getPresetRange(preset, { today, weekStartsOn: 1 })).toEqual({ from, to });
});

test("getWeekRange starts on the organisation's first weekday", () => {
  expect(getWeekRange('2026-03-29', 0)).toEqual({ from: '2026-03-29', to: '2026-04-04' });
});

test.each([
  ['2026-02-01', '2026-02-28', 'Last month'],
  ['2026-03-02', '2026-03-04', '2 Mar – 4 Mar'],
  ['2026-03-02', '2026-03-02', '2 Mar'],
  ['2025-03-02', '2025-03-04', '2 Mar 2025 – 4 Mar 2025'],
])('describeDateRange describes %s to %s as "%s"', (from, to, expectedText) => {
  const calendar = { today: '2026-03-31', weekStartsOn: 1 };
  expect(describeDateRange({ from, to }, calendar)).toBe(expectedText);
});

test.each([
  ['2025-12-31', 'validation.rangeReversed'],
  ['2026-01-01', undefined],
  ['2028-12-31', undefined],
  ['2029-01-01', 'validation.rangeTooLong'],
])('the error of the range from 2026-01-01 to %s is %s', (to, expectedKey) => {
  expect(findDateRangeError({ from: '2026-01-01', to })).toBe(expectedKey);
});
