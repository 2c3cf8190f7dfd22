import { buildDisjointConditions, joinConditions } from '../../db/conditions.ts';
import type { OrgDatabase } from '../../db/database.ts';
import type { Caller } from '../../domain/access.ts';
import { buildDeliveryFilter, selectDeliveryView } from '../deliveries/listRepository.ts';
import { buildShiftFilter } from '../shifts/listRepository.ts';

import type {
  AttendanceDay,
  AttendanceQuery,
  DeliveryReportQuery,
  DeliveryTotals,
} from './schemas.ts';

/** The SQL form of `findConfirmationErrorCode`, for a closed shift. An owner needs no condition. */
function buildConfirmerCondition({ role, storeIds }: Caller): string | undefined {
  if (role === 'owner') return undefined;
  return storeIds.length > 0
    ? 'store_id IN (:callerStoreIds) AND member_id <> :callerId AND NOT closed_stale'
    : 'FALSE';
}

/** The rollup leaves out open shifts and ignores confirmation, so the status index supplies both. */
const ORGANISATION_DAY_SELECTS = [
  `SELECT work_date, SUM(shift_count) AS shift_count, SUM(duration_minutes) AS duration_minutes,
          0 AS open_count, 0 AS unconfirmed_count, 0 AS confirmable_count
   FROM daily_store_totals
   WHERE org_id = :orgId AND work_date >= :from AND work_date <= :to AND shift_count > 0`,
  `SELECT work_date, SUM(status = 'open'), 0, SUM(status = 'open'), SUM(status = 'closed'),
          SUM(status = 'closed')
   FROM shifts_by_status
   WHERE org_id = :orgId AND work_date >= :from AND work_date <= :to
     AND status IN ('open', 'closed')`,
];

/** Totals the shifts that `findShiftPage` returns for `query`, on this and all later pages. */
export function findAttendanceDays(
  db: OrgDatabase,
  caller: Caller,
  query: AttendanceQuery,
): Promise<AttendanceDay[]> {
  const { store, cursor } = query;
  const { condition, parameters } = buildShiftFilter(caller, query);
  const confirmableCondition = joinConditions([
    "status = 'closed'",
    store && 'store_id = :store',
    buildConfirmerCondition(caller),
  ]);
  const buildDaySelect = (view: string, partition?: string): string =>
    `SELECT work_date, COUNT(*) AS shift_count, SUM(duration_minutes) AS duration_minutes,
            SUM(status = 'open') AS open_count, SUM(status = 'closed') AS unconfirmed_count,
            SUM(${confirmableCondition}) AS confirmable_count
     FROM ${view} shift
     WHERE ${joinConditions([condition, partition])}`;

  const storeIds = store ? [store] : caller.storeIds;
  let daySelects = cursor ? [buildDaySelect('shifts_by_date')] : ORGANISATION_DAY_SELECTS;
  if (store || caller.role !== 'owner') {
    const partitions = buildDisjointConditions([
      storeIds.length > 0 && 'store_id IN (:storeIds)',
      storeIds.length > 0 && 'clock_out_store_id IN (:storeIds)',
      !store && 'member_id = :callerId',
    ]);
    daySelects = partitions.map((partition) => buildDaySelect('shifts', partition));
  }

  return db.queryRows(
    `SELECT work_date AS workDate, CAST(SUM(shift_count) AS UNSIGNED) AS shiftCount,
            CAST(COALESCE(SUM(duration_minutes), 0) AS UNSIGNED) AS durationMinutes,
            CAST(SUM(open_count) AS UNSIGNED) AS openCount,
            CAST(SUM(unconfirmed_count) AS UNSIGNED) AS unconfirmedCount,
            CAST(SUM(confirmable_count) AS UNSIGNED) AS confirmableCount
     FROM (${daySelects.map((select) => `${select} GROUP BY work_date`).join(' UNION ALL ')}) days
     GROUP BY work_date
     ORDER BY work_date DESC`,
    { ...parameters, store, storeIds },
  );
}

/** Totals the deliveries that `findDeliveryPage` returns for `query`, on this and all later pages. */
export async function getDeliveryTotals(
  db: OrgDatabase,
  caller: Caller,
  query: DeliveryReportQuery,
): Promise<DeliveryTotals> {
  const { condition, parameters } = buildDeliveryFilter(caller, query);
  const partitions =
    caller.role === 'owner' || query.store
      ? [undefined]
      : buildDisjointConditions([
          caller.storeIds.length > 0 && 'store_id IN (:callerStoreIds)',
          'created_by = :callerId',
        ]);
  const selects = partitions.map(
    (partition) =>
      `SELECT status, line_count FROM ${selectDeliveryView(caller, query)} delivery
       WHERE ${joinConditions([condition, partition])}`,
  );
  const totals = await db.queryFirstRow<DeliveryTotals>(
    `SELECT COUNT(*) AS deliveryCount, COUNT(IF(status = 'submitted', 1, NULL)) AS submittedCount,
            COUNT(IF(status = 'verified', 1, NULL)) AS verifiedCount,
            COUNT(IF(status = 'discrepancy', 1, NULL)) AS discrepancyCount,
            CAST(COALESCE(SUM(line_count), 0) AS UNSIGNED) AS lineCount
     FROM (${selects.join(' UNION ALL ')}) matches`,
    parameters,
  );
  if (!totals) throw new Error('The aggregate query of deliveries returned no row');
  return totals;
}
