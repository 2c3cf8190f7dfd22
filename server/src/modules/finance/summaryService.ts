import type { Decimal } from 'decimal.js';

import { groupByKey } from '../../domain/collections.ts';
import { selectBucketSize, splitIntoBuckets, type DateRange } from '../../domain/dateRange.ts';
import { calculateFigures, calculateWageShare, type EntryAmount } from '../../domain/finance.ts';
import { allocateByWeight, sumAmounts } from '../../domain/money.ts';
import type { CallerContext } from '../auth/callerService.ts';
import { findMemberNames, type MemberNameRow } from '../members/nameRepository.ts';

import { findDailyAmounts } from './amountRepository.ts';
import { loadComparison } from './comparisonService.ts';
import {
  countUnresolvedShifts,
  findDailyShiftTotals,
  type DailyShiftTotals,
} from './figureRepository.ts';
import {
  loadFigures,
  loadFinanceScope,
  type MemberStoreWages,
  type RangeFigures,
} from './figureService.ts';
import { serializeFigures, serializeStoreFigures, serializeWages } from './serializer.ts';
import type { ChartBucket, FinanceSummary, MemberWages, RangeQuery } from './summarySchemas.ts';

/** Rounding each bucket's wages would not add up, so the rounded total is shared between them. */
function buildChartSeries(
  { totals, weeklyEntries }: RangeFigures,
  dailyEntries: EntryAmount[],
  days: DailyShiftTotals[],
  buckets: DateRange[],
  minorUnit: Decimal,
): ChartBucket[] {
  const entries = [...dailyEntries, ...weeklyEntries];
  const sumRateMinutes = ({ from, to }: DateRange): Decimal =>
    sumAmounts(
      days
        .filter(({ workDate }) => workDate >= from && workDate <= to)
        .map(({ rateMinutes }) => rateMinutes),
    );
  return allocateByWeight(totals.wages, buckets, sumRateMinutes, minorUnit).map(
    ([bucket, wages]) => ({
      ...bucket,
      ...serializeFigures(calculateFigures(entries, wages, bucket, minorUnit)),
    }),
  );
}

function buildMemberWages(members: MemberNameRow[], wages: MemberStoreWages[]): MemberWages[] {
  const wagesByMemberId = groupByKey(wages, ({ memberId }) => memberId);
  return members.flatMap(({ memberId, memberName }) => {
    const memberWages = wagesByMemberId.get(memberId);
    return memberWages ? { memberId, memberName, ...serializeWages(memberWages) } : [];
  });
}

export async function getSummary(
  context: CallerContext,
  query: RangeQuery,
): Promise<FinanceSummary> {
  const { db } = context;
  const scope = await loadFinanceScope(db, query.store);
  const buckets = splitIntoBuckets(query, scope.weekStartsOn);
  const [current, dailyEntries, days, shiftCounts, members] = await Promise.all([
    loadFigures(db, scope, query, { buckets }),
    findDailyAmounts(db, query),
    findDailyShiftTotals(db, query),
    countUnresolvedShifts(db, query),
    findMemberNames(db),
  ]);

  return {
    totals: serializeFigures(current.totals),
    wageSharePercent: calculateWageShare(current.totals),
    comparison: await loadComparison(context, scope, query, current.totals),
    stores: current.stores.map(serializeStoreFigures),
    memberWages: buildMemberWages(members, current.wages),
    chartBucketSize: selectBucketSize(query),
    chartSeries: buildChartSeries(current, dailyEntries, days, buckets, scope.minorUnit),
    excludedWeeklyEntryCount: current.excludedWeeklyEntryCount,
    excludedOpenShiftCount: shiftCounts.openCount,
    needsAttentionShiftCount: shiftCounts.needsAttentionCount,
  };
}
