const MAX_SECTION_COUNT = 4;
const STEP_MULTIPLIERS = [1, 2, 5];

interface ChartScale {
  /** The difference between adjacent grid lines. */
  stepValue: number;
  /** At least 1, because the chart library derives its height from it. */
  positiveSectionCount: number;
  negativeSectionCount: number;
}

/** Returns the finest scale with round steps that contains zero and all of `values`. */
export function calculateChartScale(values: number[]): ChartScale {
  const maxValue = Math.max(0, ...values);
  const minValue = Math.min(0, ...values);

  for (let magnitude = 1; ; magnitude *= 10) {
    for (const multiplier of STEP_MULTIPLIERS) {
      const stepValue = multiplier * magnitude;
      const positiveSectionCount = Math.max(1, Math.ceil(maxValue / stepValue));
      const negativeSectionCount = Math.ceil(Math.abs(minValue) / stepValue);
      if (positiveSectionCount + negativeSectionCount <= MAX_SECTION_COUNT) {
        return { stepValue, positiveSectionCount, negativeSectionCount };
      }
    }
  }
}
