import { joinConditions } from '../../db/conditions.ts';
import type { OrgDatabase } from '../../db/database.ts';
import { getWholeMonths, type DateRange } from '../../domain/dateRange.ts';
import type { WorkedTime } from '../../domain/wages.ts';
import { TOTALLED_STATUSES } from '../shifts/totalsRepository.ts';

export interface DailyShiftTotals {
  workDate: string;
  /** The sum of minutes × rate. */
  rateMinutes: string;
}

interface ShiftFilter extends DateRange {
  store?: string;
}

interface UnresolvedShiftCounts {
  needsAttentionCount: number;
  openCount: number;
}

function buildRangeCondition({ store }: ShiftFilter): string {
  return joinConditions([
    'org_id = :orgId AND work_date >= :from AND work_date <= :to',
    store && 'store_id = :store',
  ]);
}

/**
 * Sums the minutes of closed and confirmed shifts by member, store and rate. Whole months come from
 * the rollup and the other days from the shifts, so each combination has up to two rows.
 */
export function findWorkedTimes(
  db: OrgDatabase,
  { from, to }: DateRange,
): Promise<(WorkedTime & { memberId: string; storeId: string })[]> {
  const months = getWholeMonths({ from, to });
  const selects = [
    `monthly_member_totals
     WHERE org_id = :orgId AND month_start >= :monthsFrom AND month_start <= :monthsTo
       AND shift_count > 0`,
    `shifts_by_date
     WHERE ${buildRangeCondition({ from, to })} AND status IN (:totalledStatuses)
       AND (work_date < :monthsFrom OR work_date > :monthsTo)`,
  ].map(
    (source) =>
      `SELECT member_id AS memberId, store_id AS storeId, hourly_rate AS hourlyRate,
              CAST(SUM(duration_minutes) AS UNSIGNED) AS durationMinutes
       FROM ${source}
       GROUP BY member_id, store_id, hourly_rate`,
  );
  return db.queryRows(selects.join(' UNION ALL '), {
    from,
    to,
    monthsFrom: months.from,
    monthsTo: months.to,
    totalledStatuses: TOTALLED_STATUSES,
  });
}

export function findDailyShiftTotals(
  db: OrgDatabase,
  filter: ShiftFilter,
): Promise<DailyShiftTotals[]> {
  return db.queryRows(
    `SELECT work_date AS workDate, SUM(rate_minutes) AS rateMinutes
     FROM daily_store_totals
     WHERE ${buildRangeCondition(filter)}
     GROUP BY work_date`,
    filter,
  );
}

export async function countUnresolvedShifts(
  db: OrgDatabase,
  filter: ShiftFilter,
): Promise<UnresolvedShiftCounts> {
  const countSelect = `SELECT COUNT(*) FROM shifts WHERE ${buildRangeCondition(filter)}`;
  const counts = await db.queryFirstRow<UnresolvedShiftCounts>(
    `SELECT (${countSelect} AND closed_stale = TRUE AND status <> 'void') AS needsAttentionCount,
            (${countSelect} AND status = 'open') AS openCount`,
    filter,
  );
  return counts ?? { needsAttentionCount: 0, openCount: 0 };
}
