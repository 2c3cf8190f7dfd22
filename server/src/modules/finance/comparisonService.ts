import { findComparedRanges, type DateRange } from '../../domain/dateRange.ts';
import { isDayView, type Figures } from '../../domain/finance.ts';
import { getOrganisationDate } from '../../domain/storeTime.ts';
import type { CallerContext } from '../auth/callerService.ts';

import { loadFigures, type FinanceScope } from './figureService.ts';
import { serializeComparison } from './serializer.ts';
import type { FinanceComparison } from './summarySchemas.ts';

/** `totals` are those of the whole of `range`, and save a query if it has ended. */
export async function loadComparison(
  { db, now }: CallerContext,
  scope: FinanceScope,
  range: DateRange,
  totals: Figures,
): Promise<FinanceComparison | null> {
  const ranges = findComparedRanges(range, getOrganisationDate(scope.stores, now));
  if (!ranges) return null;

  const options = { excludesWeeklyEntries: isDayView(range) };
  const loadTotals = async (comparedRange: DateRange): Promise<Figures> =>
    (await loadFigures(db, scope, comparedRange, options)).totals;
  const [current, previous] = await Promise.all([
    ranges.current.to === range.to ? totals : loadTotals(ranges.current),
    loadTotals(ranges.previous),
  ]);
  return serializeComparison(ranges, current, previous);
}
