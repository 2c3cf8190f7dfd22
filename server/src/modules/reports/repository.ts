import type {
  AttendanceDay,
  AttendanceQuery,
  DeliveryReportQuery,
  DeliveryTotals,
} from './schemas.ts';
import { joinConditions } from '../../db/conditions.ts';
import type { OrgDatabase } from '../../db/database.ts';
import type { Caller } from '../../domain/access.ts';
import { buildDeliveryFilter } from '../deliveries/listRepository.ts';
import { buildShiftFilter } from '../shifts/listRepository.ts';

/** The SQL form of `findConfirmationErrorCode`, for a closed shift. An owner needs no condition. */
function buildConfirmerCondition({ role, storeIds }: Caller): string | undefined {
  if (role === 'owner') return undefined;
  return storeIds.length > 0
    ? 'store_id IN (:callerStoreIds) AND member_id <> :callerId AND NOT closed_stale'
    : 'FALSE';
}

/** Totals the shifts that `findShiftPage` returns for `query`, on this and all later pages. */
export function findAttendanceDays(
  db: OrgDatabase,
  caller: Caller,
  query: AttendanceQuery,
): Promise<AttendanceDay[]> {
  const { condition, parameters } = buildShiftFilter(caller, query);
  const storeCondition = query.store && '(store_id = :store OR clock_out_store_id = :store)';
  const confirmableCondition = joinConditions([
    "status = 'closed'",
    query.store && 'store_id = :store',
    buildConfirmerCondition(caller),
  ]);
  return db.queryRows(
    `SELECT work_date AS workDate, COUNT(*) AS shiftCount,
            CAST(COALESCE(SUM(duration_minutes), 0) AS UNSIGNED) AS durationMinutes,
            COUNT(*) - COUNT(duration_minutes) AS openCount,
            COUNT(IF(status = 'closed', 1, NULL)) AS unconfirmedCount,
            COUNT(IF(${confirmableCondition}, 1, NULL)) AS confirmableCount
     FROM shifts_for_totals shift
     WHERE ${joinConditions([condition, storeCondition])}
     GROUP BY work_date
     ORDER BY work_date DESC`,
    { ...parameters, store: query.store },
  );
}

/** Totals the deliveries that `findDeliveryPage` returns for `query`, on this and all later pages. */
export async function getDeliveryTotals(
  db: OrgDatabase,
  caller: Caller,
  query: DeliveryReportQuery,
): Promise<DeliveryTotals> {
  const { condition, parameters } = buildDeliveryFilter(caller, query);
  const totals = await db.queryFirstRow<DeliveryTotals>(
    `SELECT COUNT(*) AS deliveryCount, COUNT(IF(status = 'submitted', 1, NULL)) AS submittedCount,
            COUNT(IF(status = 'verified', 1, NULL)) AS verifiedCount,
            COUNT(IF(status = 'discrepancy', 1, NULL)) AS discrepancyCount,
            CAST(COALESCE(SUM(line_count), 0) AS UNSIGNED) AS lineCount
     FROM deliveries delivery
     WHERE ${condition}`,
    parameters,
  );
  if (!totals) throw new Error('The aggregate query of deliveries returned no row');
  return totals;
}
