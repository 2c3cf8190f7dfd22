import { joinConditions } from '../../db/conditions.ts';
import type { OrgDatabase } from '../../db/database.ts';
import { generateId } from '../../db/ids.ts';
import { createNotFoundError } from '../../domain/apiError.ts';
import type { DateRange } from '../../domain/dateRange.ts';
import { TOTALLED_STATUSES } from '../shifts/totalsRepository.ts';

import type { PayPeriod, PayPeriodQuery, ZeroRateMember } from './schemas.ts';

export interface PayPeriodRow extends Omit<PayPeriod, 'closedAt' | 'reopenedAt'> {
  closedAt: Date;
  reopenedAt: Date | null;
}

const SELECT_PAY_PERIODS = `
  SELECT STRAIGHT_JOIN
    pay_period.id, pay_period.from_date AS 'from', pay_period.to_date AS 'to', pay_period.status,
    closer.display_name AS closedByName, pay_period.closed_at AS closedAt,
    reopener.display_name AS reopenedByName, pay_period.reopened_at AS reopenedAt,
    pay_period.reopen_reason AS reopenReason
  FROM pay_periods pay_period
  JOIN members closer ON closer.org_id = pay_period.org_id AND closer.id = pay_period.closed_by
  LEFT JOIN members reopener
    ON reopener.org_id = pay_period.org_id AND reopener.id = pay_period.reopened_by
  WHERE pay_period.org_id = :orgId`;

export async function getPayPeriod(db: OrgDatabase, periodId: string): Promise<PayPeriodRow> {
  const period = await db.queryFirstRow<PayPeriodRow>(
    `${SELECT_PAY_PERIODS} AND pay_period.id = :periodId`,
    { periodId },
  );
  if (!period) throw createNotFoundError('Pay period', periodId);
  return period;
}

/** Returns up to `limit + 1` rows, latest range first. */
export function findPayPeriodPage(db: OrgDatabase, query: PayPeriodQuery): Promise<PayPeriodRow[]> {
  const { status, from, to, cursor, limit } = query;
  const filteredSelect = joinConditions([
    SELECT_PAY_PERIODS,
    status && 'pay_period.status = :status',
    from && 'pay_period.to_date >= :from',
    to && 'pay_period.from_date <= :to',
    cursor && '(pay_period.to_date, pay_period.id) < (:toDate, :id)',
  ]);
  return db.queryRows(
    `${filteredSelect} ORDER BY pay_period.to_date DESC, pay_period.id DESC LIMIT :rowCount`,
    { ...query, ...cursor, rowCount: limit + 1 },
  );
}

export function findClosedPayPeriod(
  db: OrgDatabase,
  workDate: string,
): Promise<Pick<PayPeriodRow, 'id' | 'from' | 'to'> | undefined> {
  return db.queryFirstRow(
    `SELECT id, from_date AS 'from', to_date AS 'to' FROM pay_periods
     WHERE org_id = :orgId AND status = 'closed' AND from_date <= :workDate AND to_date >= :workDate`,
    { workDate },
  );
}

/** Requires the organisation lock. */
export async function insertPayPeriod(
  db: OrgDatabase,
  range: DateRange,
  closedBy: string,
  now: Date,
): Promise<PayPeriodRow> {
  const id = generateId();
  await db.executeWrite(
    `INSERT INTO pay_periods (org_id, id, from_date, to_date, closed_by, closed_at)
     VALUES (:orgId, :id, :from, :to, :closedBy, :now)`,
    { ...range, id, closedBy, now },
  );
  return getPayPeriod(db, id);
}

/** Returns false if no closed pay period has the id `periodId`. */
export async function markPayPeriodReopened(
  db: OrgDatabase,
  periodId: string,
  reopening: { reopenedBy: string; reopenedAt: Date; reason: string },
): Promise<boolean> {
  const rowCount = await db.executeWrite(
    `UPDATE pay_periods
     SET status = 'reopened', reopened_by = :reopenedBy, reopened_at = :reopenedAt,
         reopen_reason = :reason
     WHERE org_id = :orgId AND id = :periodId AND status = 'closed'`,
    { ...reopening, periodId },
  );
  return rowCount > 0;
}

export function findZeroRateMembers(
  db: OrgDatabase,
  query: DateRange & { limit: number },
): Promise<ZeroRateMember[]> {
  return db.queryRows(
    `SELECT STRAIGHT_JOIN
       members.id AS memberId, members.display_name AS memberName,
       MIN(shift.work_date) AS firstWorkDate,
       CAST(SUM(shift.duration_minutes) AS UNSIGNED) AS durationMinutes
     FROM shifts shift
     JOIN members ON members.org_id = shift.org_id AND members.id = shift.member_id
     WHERE shift.org_id = :orgId AND shift.work_date BETWEEN :from AND :to
       AND shift.hourly_rate = 0 AND shift.status IN (:totalledStatuses)
     GROUP BY members.id, members.display_name
     ORDER BY members.display_name, members.id
     LIMIT :limit`,
    { ...query, totalledStatuses: TOTALLED_STATUSES },
  );
}

/** A pay period belongs to no store, so its instants use the zone of the oldest active store. */
export async function getPayPeriodTimezone(db: OrgDatabase): Promise<string> {
  const store = await db.queryFirstRow<{ timezone: string }>(
    `SELECT timezone FROM stores WHERE org_id = :orgId AND NOT archived
     ORDER BY created_at, id LIMIT 1`,
  );
  return store?.timezone ?? 'UTC';
}
