import type { OrgDatabase } from '../../db/database.ts';
import { generateId } from '../../db/ids.ts';
import { createNotFoundError } from '../../domain/apiError.ts';

import type { Shift } from './schemas.ts';
import { updateShiftTotals } from './totalsRepository.ts';

/** The stored columns that a write sets. */
export interface ShiftFields {
  memberId: string;
  storeId: string;
  clockOutStoreId: string | null;
  clockIn: Date;
  clockOut: Date | null;
  workDate: string;
  durationMinutes: number | null;
  hourlyRate: string;
  source: Shift['source'];
  status: Shift['status'];
  ownStation: boolean;
  closedStale: boolean;
  edited: boolean;
  confirmedBy: string | null;
  confirmedAt: Date | null;
}

export interface StoredShift extends ShiftFields {
  id: string;
}

export interface ShiftRow extends StoredShift {
  memberName: string;
  storeName: string;
  /** The zone of the clock-in store. */
  timezone: string;
  clockOutStoreName: string | null;
  confirmedByName: string | null;
}

const NEW_SHIFT_DEFAULTS = {
  clockOutStoreId: null,
  clockOut: null,
  durationMinutes: null,
  ownStation: false,
  closedStale: false,
  edited: false,
  confirmedBy: null,
  confirmedAt: null,
} satisfies Partial<ShiftFields>;

export type NewShift = Omit<ShiftFields, keyof typeof NEW_SHIFT_DEFAULTS> & Partial<ShiftFields>;

export type ShiftChanges = Partial<Omit<ShiftFields, 'memberId' | 'source'>>;

/** The columns of StoredShift, for a query that defines the alias `shift`. */
export const SHIFT_COLUMNS = `
  shift.id, shift.member_id AS memberId, shift.store_id AS storeId,
  shift.clock_out_store_id AS clockOutStoreId, shift.clock_in AS clockIn,
  shift.clock_out AS clockOut, shift.work_date AS workDate,
  shift.duration_minutes AS durationMinutes, shift.hourly_rate AS hourlyRate, shift.source,
  shift.status, shift.own_station AS ownStation, shift.closed_stale AS closedStale,
  shift.edited, shift.confirmed_by AS confirmedBy, shift.confirmed_at AS confirmedAt`;

/**
 * Selects ShiftRow from `shiftSource`, a table expression that defines the alias `shift`.
 * STRAIGHT_JOIN keeps the optimizer from starting at the smaller tables and sorting all shifts.
 */
export function buildShiftSelect(shiftSource = 'shifts shift'): string {
  return `
    SELECT STRAIGHT_JOIN
      ${SHIFT_COLUMNS},
      members.display_name AS memberName, store.name AS storeName, store.timezone,
      clock_out_store.name AS clockOutStoreName, confirmer.display_name AS confirmedByName
    FROM ${shiftSource}
    JOIN members ON members.org_id = shift.org_id AND members.id = shift.member_id
    JOIN stores store ON store.org_id = shift.org_id AND store.id = shift.store_id
    LEFT JOIN stores clock_out_store
      ON clock_out_store.org_id = shift.org_id AND clock_out_store.id = shift.clock_out_store_id
    LEFT JOIN members confirmer
      ON confirmer.org_id = shift.org_id AND confirmer.id = shift.confirmed_by
    WHERE shift.org_id = :orgId`;
}

export async function getShift(db: OrgDatabase, shiftId: string): Promise<ShiftRow> {
  const shift = await db.queryFirstRow<ShiftRow>(`${buildShiftSelect()} AND shift.id = :shiftId`, {
    shiftId,
  });
  if (!shift) throw createNotFoundError('Shift', shiftId);
  return shift;
}

export function findOpenShift(db: OrgDatabase, memberId: string): Promise<ShiftRow | undefined> {
  return db.queryFirstRow(
    `${buildShiftSelect()} AND shift.open_marker = 1 AND shift.member_id = :memberId`,
    { memberId },
  );
}

/**
 * Returns the member's first shift, other than `excludedId`, that ends after `instant` or is open.
 * A member's shifts never overlap, so no other shift that ends after `instant` starts earlier.
 */
export async function findNextShift(
  db: OrgDatabase,
  memberId: string,
  instant: Date,
  excludedId = '',
): Promise<ShiftRow | undefined> {
  const endedShift = await db.queryFirstRow<ShiftRow>(
    `${buildShiftSelect()} AND shift.member_id = :memberId AND shift.clock_out > :instant
       AND shift.status <> 'void' AND shift.id <> :excludedId
     ORDER BY shift.clock_out
     LIMIT 1`,
    { memberId, instant, excludedId },
  );
  const nextShift = endedShift ?? (await findOpenShift(db, memberId));
  return nextShift?.id === excludedId ? undefined : nextShift;
}

/** Returns the member's shifts that are open or end after `instant`. */
export function findShiftsEndingAfter(
  db: OrgDatabase,
  memberId: string,
  instant: Date,
): Promise<StoredShift[]> {
  return db.queryRows(
    `SELECT ${SHIFT_COLUMNS} FROM shifts shift
     WHERE org_id = :orgId AND member_id = :memberId AND status <> 'void'
       AND (clock_out IS NULL OR clock_out > :instant)`,
    { memberId, instant },
  );
}

/** Requires the member lock. */
export async function insertShift(db: OrgDatabase, shift: NewShift): Promise<ShiftRow> {
  const id = generateId();
  const fields = { ...NEW_SHIFT_DEFAULTS, ...shift };
  await db.executeWrite(
    `INSERT INTO shifts (
       org_id, id, member_id, store_id, clock_out_store_id, clock_in, clock_out, work_date,
       duration_minutes, hourly_rate, source, status, own_station, closed_stale, edited,
       confirmed_by, confirmed_at
     ) VALUES (
       :orgId, :id, :memberId, :storeId, :clockOutStoreId, :clockIn, :clockOut, :workDate,
       :durationMinutes, :hourlyRate, :source, :status, :ownStation, :closedStale, :edited,
       :confirmedBy, :confirmedAt
     )`,
    { ...fields, id },
  );
  await updateShiftTotals(db, { before: [], after: [fields] });
  return getShift(db, id);
}

/** Requires the member lock, and a `shift` that was read after the lock was taken. */
export async function updateShift(
  db: OrgDatabase,
  shift: StoredShift,
  changes: ShiftChanges,
): Promise<ShiftRow> {
  const fields = { ...shift, ...changes };
  await db.executeWrite(
    `UPDATE shifts
     SET store_id = :storeId, clock_out_store_id = :clockOutStoreId, clock_in = :clockIn,
         clock_out = :clockOut, work_date = :workDate, duration_minutes = :durationMinutes,
         hourly_rate = :hourlyRate, status = :status, own_station = :ownStation,
         closed_stale = :closedStale, edited = :edited, confirmed_by = :confirmedBy,
         confirmed_at = :confirmedAt
     WHERE org_id = :orgId AND id = :id`,
    fields,
  );
  await updateShiftTotals(db, { before: [shift], after: [fields] });
  return getShift(db, shift.id);
}
