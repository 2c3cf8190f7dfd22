import { joinConditions } from '../../db/conditions.ts';
import type { OrgDatabase } from '../../db/database.ts';
import type { DateRange } from '../../domain/dateRange.ts';
import type { WorkedTime } from '../../domain/wages.ts';

export interface FinanceStoreRow {
  id: string;
  name: string;
  timezone: string;
  archived: boolean;
  createdAt: Date;
}

export interface MemberNameRow {
  memberId: string;
  memberName: string;
  email: string;
}

export interface DailyShiftTotals {
  workDate: string;
  /** The sum of minutes × rate. */
  rateMinutes: string;
  needsAttentionCount: number;
  openCount: number;
}

const IN_RANGE = "org_id = :orgId AND work_date >= :from AND work_date <= :to AND status <> 'void'";

export function findAllStores(db: OrgDatabase): Promise<FinanceStoreRow[]> {
  return db.queryRows(
    `SELECT id, name, timezone, archived, created_at AS createdAt FROM stores
     WHERE org_id = :orgId
     ORDER BY name, id`,
  );
}

/** Includes deactivated members, whose wages stay in the figures. */
export function findMemberNames(db: OrgDatabase): Promise<MemberNameRow[]> {
  return db.queryRows(
    `SELECT STRAIGHT_JOIN members.id AS memberId, display_name AS memberName, email
     FROM members JOIN accounts ON accounts.id = members.account_id
     WHERE org_id = :orgId
     ORDER BY display_name, members.id`,
  );
}

/** Sums the minutes of closed and confirmed shifts for each member, store and rate. */
export function findWorkedTimes(
  db: OrgDatabase,
  range: DateRange,
): Promise<(WorkedTime & { memberId: string; storeId: string })[]> {
  return db.queryRows(
    `SELECT member_id AS memberId, store_id AS storeId, hourly_rate AS hourlyRate,
            CAST(SUM(duration_minutes) AS UNSIGNED) AS durationMinutes
     FROM shifts_for_totals
     WHERE ${IN_RANGE} AND duration_minutes IS NOT NULL
     GROUP BY member_id, store_id, hourly_rate`,
    range,
  );
}

export function findDailyShiftTotals(
  db: OrgDatabase,
  filter: DateRange & { store?: string },
): Promise<DailyShiftTotals[]> {
  const conditions = [IN_RANGE, filter.store && 'store_id = :store'];
  return db.queryRows(
    `SELECT work_date AS workDate, COALESCE(SUM(hourly_rate * duration_minutes), 0) AS rateMinutes,
            COUNT(IF(closed_stale, 1, NULL)) AS needsAttentionCount,
            COUNT(*) - COUNT(duration_minutes) AS openCount
     FROM shifts_for_totals
     WHERE ${joinConditions(conditions)}
     GROUP BY work_date`,
    filter,
  );
}
