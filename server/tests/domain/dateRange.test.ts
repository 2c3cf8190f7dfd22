import { expect, test } from 'vitest';

import {
  selectBucketSize,
  getPreviousRange,
  getWeekRange,
  getWholeMonths,
  splitIntoBuckets,
} from '../../src/domain/dateRange.ts';

test.for([
  ['2026-03-01', '2026-03-01', '2026-02-28', '2026-02-28'],
  ['2026-03-02', '2026-03-08', '2026-02-23', '2026-03-01'],
  ['2026-03-01', '2026-03-31', '2026-02-01', '2026-02-28'],
  ['2026-03-01', '2026-03-30', '2026-01-30', '2026-02-28'],
  ['2026-01-01', '2026-03-31', '2025-10-01', '2025-12-31'],
  ['2025-01-01', '2025-12-31', '2024-01-01', '2024-12-31'],
])('precedes %s to %s with %s to %s', ([from, to, expectedFrom, expectedTo]) => {
  expect(getPreviousRange({ from, to })).toEqual({ from: expectedFrom, to: expectedTo });
});

test.for([
  [0, '2026-03-08', '2026-03-14'],
  [1, '2026-03-02', '2026-03-08'],
  [6, '2026-03-07', '2026-03-13'],
])('with weekStartsOn %i, puts Sunday 8 March in the week %s to %s', ([weekStartsOn, from, to]) => {
  expect(getWeekRange('2026-03-08', weekStartsOn)).toEqual({ from, to });
});

test.for([
  ['2026-01-14', 'day'],
  ['2026-01-15', 'week'],
  ['2026-04-08', 'week'],
  ['2026-04-09', 'month'],
])('charts 1 January to %s by %s', ([to, expectedSize]) => {
  expect(selectBucketSize({ from: '2026-01-01', to })).toBe(expectedSize);
});

test('splits a range at the start of each week', () => {
  expect(splitIntoBuckets({ from: '2026-03-01', to: '2026-03-17' }, 1)).toEqual([
    { from: '2026-03-01', to: '2026-03-01' },
    { from: '2026-03-02', to: '2026-03-08' },
    { from: '2026-03-09', to: '2026-03-15' },
    { from: '2026-03-16', to: '2026-03-17' },
  ]);
});

test('splits a long range at the start of each month', () => {
  expect(splitIntoBuckets({ from: '2026-01-10', to: '2026-04-20' }, 1)).toEqual([
    { from: '2026-01-10', to: '2026-01-31' },
    { from: '2026-02-01', to: '2026-02-28' },
    { from: '2026-03-01', to: '2026-03-31' },
    { from: '2026-04-01', to: '2026-04-20' },
  ]);
});

test.for([
  ['2026-03-01', '2026-03-31', { from: '2026-03-01', to: '2026-03-31' }],
  ['2025-12-02', '2026-03-30', { from: '2026-01-01', to: '2026-02-28' }],
  ['2026-03-02', '2026-03-30', { from: '2026-04-01', to: '2026-02-28' }],
])('finds the whole months from %s to %s', ([from, to, expectedRange]) => {
  expect(getWholeMonths({ from, to })).toEqual(expectedRange);
});
