import type { ChartBucket, FinanceFigures, FinanceSummary } from '@/types/api';
import type { DateRange } from '@/types/dates';
import { formatRangeTitle } from '@/utils/calendarRanges';
import { formatDate } from '@/utils/dateFormat';
import type { Calendar } from '@/utils/dateRanges';

/** One pair of bars. */
export interface ChartColumn extends Pick<FinanceFigures, 'cashFlow' | 'profit'> {
  axisLabel: string;
  title: string;
  /** A future column can already have its part of a weekly entry. */
  isFuture?: boolean;
}

function formatAxisLabel(
  { from }: ChartBucket,
  { chartBucketSize, chartSeries }: FinanceSummary,
): string {
  if (chartBucketSize === 'week') return formatDate(from, 'short');
  if (chartBucketSize === 'day')
    return formatDate(from, chartSeries.length > 7 ? 'day' : 'weekday');
  return formatDate(from, chartSeries.length > 12 ? 'shortMonthWithYear' : 'shortMonth');
}

/** A single day has no series over time, so its columns are the stores. */
export function buildChartColumns(
  summary: FinanceSummary,
  range: DateRange,
  calendar: Calendar,
): ChartColumn[] {
  if (range.from === range.to) {
    return summary.stores.map((store) => ({
      ...store,
      axisLabel: store.storeName,
      title: store.storeName,
    }));
  }
  return summary.chartSeries.map((bucket) => ({
    ...bucket,
    axisLabel: formatAxisLabel(bucket, summary),
    title: formatRangeTitle(bucket, calendar),
    isFuture: bucket.from > calendar.today,
  }));
}
