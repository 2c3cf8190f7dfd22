import { getAdjacentRange, getRangeType } from '@/utils/calendarRanges';

const CALENDAR = { today: '2026-03-31', weekStartsOn: 1 };

describe('getAdjacentRange', () => {
  test('precedes March with all of February', () => {
    expect(getAdjacentRange({ from: '2026-03-01', to: '2026-03-31' }, -1, CALENDAR)).toEqual({
      from: '2026-02-01',
      to: '2026-02-28',
    });
  });

  test('keeps the length of a custom range', () => {
    expect(getAdjacentRange({ from: '2026-03-20', to: '2026-03-29' }, 1, CALENDAR)).toEqual({
      from: '2026-03-30',
      to: '2026-04-08',
    });
  });
});

describe('getRangeType', () => {
  test.each([
    [0, 'week'],
    [1, 'custom'],
  ])('with weekStartsOn %d classifies Sunday to Saturday as %s', (weekStartsOn, expectedType) => {
    expect(
      getRangeType({ from: '2026-03-01', to: '2026-03-07' }, { ...CALENDAR, weekStartsOn }),
    ).toBe(expectedType);
  });
});
