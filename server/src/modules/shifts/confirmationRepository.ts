import { joinConditions } from '../../db/conditions.ts';
import type { OrgDatabase } from '../../db/database.ts';

import type { ShiftRow } from './repository.ts';

/** The columns that decide who may confirm a shift and who receives its live event. */
export type ConfirmationRow = Pick<
  ShiftRow,
  'id' | 'memberId' | 'storeId' | 'clockOutStoreId' | 'status' | 'closedStale'
>;

const SELECT_CONFIRMATION_ROWS = `
  SELECT id, member_id AS memberId, store_id AS storeId, clock_out_store_id AS clockOutStoreId,
         status, closed_stale AS closedStale
  FROM shifts
  WHERE org_id = :orgId`;

export function findClosedShifts(
  db: OrgDatabase,
  workDate: string,
  storeId: string | undefined,
): Promise<ConfirmationRow[]> {
  const conditions = [
    "status = 'closed' AND work_date = :workDate",
    storeId && 'store_id = :storeId',
  ];
  return db.queryRows(`${SELECT_CONFIRMATION_ROWS} AND ${joinConditions(conditions)}`, {
    workDate,
    storeId,
  });
}

/**
 * Takes the member locks in id order, and returns `shifts` as the previous holders left them. The
 * confirmer is included, because the foreign key of confirmed_by would lock their row out of order.
 */
export async function lockShifts(
  db: OrgDatabase,
  shifts: ConfirmationRow[],
  confirmedBy: string,
): Promise<ConfirmationRow[]> {
  if (shifts.length === 0) return [];
  await db.queryRows(
    'SELECT id FROM members WHERE org_id = :orgId AND id IN (:memberIds) ORDER BY id FOR UPDATE',
    { memberIds: [confirmedBy, ...shifts.map(({ memberId }) => memberId)] },
  );
  return db.queryRows(`${SELECT_CONFIRMATION_ROWS} AND id IN (:shiftIds)`, {
    shiftIds: shifts.map(({ id }) => id),
  });
}

/** Requires the member locks. */
export async function markShiftsConfirmed(
  db: OrgDatabase,
  shifts: ConfirmationRow[],
  confirmedBy: string,
  now: Date,
): Promise<void> {
  await db.executeWrite(
    `UPDATE shifts
     SET status = 'confirmed', closed_stale = FALSE, confirmed_by = :confirmedBy,
         confirmed_at = :now
     WHERE org_id = :orgId AND id IN (:shiftIds)`,
    { shiftIds: shifts.map(({ id }) => id), confirmedBy, now },
  );
}
