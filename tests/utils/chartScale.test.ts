import { calculateChartScale } from '@/utils/chartScale';

describe('calculateChartScale', () => {
  test('contains profits of 700, -40 and -310', () => {
    expect(calculateChartScale([700, -40, -310])).toEqual({
      stepValue: 500,
      positiveSectionCount: 2,
      negativeSectionCount: 1,
    });
  });

  test('contains a week of losses only', () => {
    expect(calculateChartScale([-120, -80, -980, -15, -300, -45, -1500])).toEqual({
      stepValue: 500,
      positiveSectionCount: 1,
      negativeSectionCount: 3,
    });
  });

  test('has a section below zero for the smallest loss', () => {
    expect(calculateChartScale([90_000, -0.01]).negativeSectionCount).toBe(1);
  });

  test('has a positive step when all values are zero', () => {
    expect(calculateChartScale([0, 0])).toEqual({
      stepValue: 1,
      positiveSectionCount: 1,
      negativeSectionCount: 0,
    });
  });
});
