import type { OrgDatabase } from '../../db/database.ts';

/** The `effectiveFrom` of a member's first pay rate, which covers all earlier work dates. */
export const FIRST_RATE_DATE = '1000-01-01';

export interface PayRate {
  memberId: string;
  effectiveFrom: string;
  hourlyRate: string;
}

export async function insertPayRate(db: OrgDatabase, payRate: PayRate): Promise<void> {
  await db.executeWrite(
    `INSERT INTO pay_rates (org_id, member_id, effective_from, hourly_rate)
     VALUES (:orgId, :memberId, :effectiveFrom, :hourlyRate)`,
    payRate,
  );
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
