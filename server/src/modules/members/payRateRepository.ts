import type { OrgDatabase } from '../../db/database.ts';
import type { PayRate } from '../../domain/payRates.ts';
import { updateShiftTotals, type TotalledShift } from '../shifts/totalsRepository.ts';

/** The `effectiveFrom` of a member's first pay rate, which covers all earlier work dates. */
export const FIRST_RATE_DATE = '1000-01-01';

export interface PayRateRow extends PayRate {
  memberId: string;
}

/** Returns the pay rates of `memberIds`, oldest first. */
export function findPayRates(db: OrgDatabase, memberIds: string[]): Promise<PayRateRow[]> {
  return db.queryRows(
    `SELECT member_id AS memberId, effective_from AS effectiveFrom, hourly_rate AS hourlyRate
     FROM pay_rates
     WHERE org_id = :orgId AND member_id IN (:memberIds)
     ORDER BY effective_from`,
    { memberIds },
  );
}

export async function insertPayRate(db: OrgDatabase, payRate: PayRateRow): Promise<void> {
  await db.executeWrite(
    `INSERT INTO pay_rates (org_id, member_id, effective_from, hourly_rate)
     VALUES (:orgId, :memberId, :effectiveFrom, :hourlyRate)`,
    payRate,
  );
}

export async function deletePayRates(db: OrgDatabase, memberId: string): Promise<void> {
  await db.executeWrite('DELETE FROM pay_rates WHERE org_id = :orgId AND member_id = :memberId', {
    memberId,
  });
}

export async function getHourlyRate(
  db: OrgDatabase,
  memberId: string,
  workDate: string,
): Promise<string> {
  const payRate = await db.queryFirstRow<Pick<PayRate, 'hourlyRate'>>(
    `SELECT hourly_rate AS hourlyRate FROM pay_rates
     WHERE org_id = :orgId AND member_id = :memberId AND effective_from <= :workDate
     ORDER BY effective_from DESC
     LIMIT 1`,
    { memberId, workDate },
  );
  if (!payRate) throw new Error(`Member (${memberId}) has no pay rate on workDate (${workDate})`);
  return payRate.hourlyRate;
}

const RATE_ON_WORK_DATE = `(
  SELECT rate.hourly_rate FROM pay_rates rate
  WHERE rate.org_id = :orgId AND rate.member_id = :memberId
    AND rate.effective_from <= shifts.work_date
  ORDER BY rate.effective_from DESC
  LIMIT 1
)`;

/** Returns the latest shift of a closed pay period whose wages `updateShiftRates` would change. */
export function findAffectedClosedPeriodShift(
  db: OrgDatabase,
  memberId: string,
): Promise<{ workDate: string } | undefined> {
  return db.queryFirstRow(
    `SELECT work_date AS workDate FROM shifts
     WHERE org_id = :orgId AND member_id = :memberId AND status <> 'void'
       AND hourly_rate <> ${RATE_ON_WORK_DATE}
       AND EXISTS (
         SELECT 1 FROM pay_periods
         WHERE pay_periods.org_id = :orgId AND pay_periods.status = 'closed'
           AND shifts.work_date BETWEEN from_date AND to_date
       )
     ORDER BY work_date DESC
     LIMIT 1`,
    { memberId },
  );
}

/** Void shifts do not count, because they earn no wages. */
export async function hasShifts(db: OrgDatabase, memberId: string): Promise<boolean> {
  const shift = await db.queryFirstRow(
    `SELECT id FROM shifts
     WHERE org_id = :orgId AND member_id = :memberId AND status <> 'void'
     LIMIT 1`,
    { memberId },
  );
  return shift !== undefined;
}

/** Stores on each of the member's shifts the pay rate of its work date. Requires the member lock. */
export async function updateShiftRates(db: OrgDatabase, memberId: string): Promise<void> {
  const shifts = await db.queryRows<TotalledShift & { id: string; newRate: string }>(
    `SELECT id, member_id AS memberId, store_id AS storeId, work_date AS workDate, status,
            duration_minutes AS durationMinutes, hourly_rate AS hourlyRate,
            ${RATE_ON_WORK_DATE} AS newRate
     FROM shifts
     WHERE org_id = :orgId AND member_id = :memberId AND hourly_rate <> ${RATE_ON_WORK_DATE}`,
    { memberId },
  );
  if (shifts.length === 0) return;

  await db.executeWrite(
    `UPDATE shifts SET hourly_rate = ${RATE_ON_WORK_DATE}
     WHERE org_id = :orgId AND id IN (:shiftIds)`,
    { memberId, shiftIds: shifts.map(({ id }) => id) },
  );
  await updateShiftTotals(db, {
    before: shifts,
    after: shifts.map((shift) => ({ ...shift, hourlyRate: shift.newRate })),
  });
}
