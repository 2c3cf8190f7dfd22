import { joinConditions } from '../../db/conditions.ts';
import type { OrgDatabase } from '../../db/database.ts';
import { countDays, DAYS_PER_WEEK, type DateRange } from '../../domain/dateRange.ts';
import { ENTRY_KINDS, getEarliestWeekStart, type EntryAmount } from '../../domain/finance.ts';

export interface EntryAmountRow extends EntryAmount {
  storeId: string;
}

const SELECT_STORE_AMOUNTS = `
  SELECT store_id AS storeId, kind, period, MIN(period_start) AS periodStart, SUM(amount) AS amount`;

/** The number of the bucket that contains day `dayIndex` of an entry, or 0 before the range. */
function buildBucketNumber(dayIndex: number): string {
  return `INTERVAL(DATEDIFF(period_start, :from) + ${dayIndex}, 0, :bucketEndOffsets)`;
}

/**
 * Sums the entries that cover a day of `range` by store and kind, which gives the same figures from
 * far fewer rows. Weekly entries are summed only within a bucket. One that crosses a bucket's edge
 * is rounded on its own, and therefore keeps its own row.
 */
export async function findEntryAmounts(
  db: OrgDatabase,
  storeIds: string[],
  { from, to }: DateRange,
  buckets: DateRange[],
): Promise<EntryAmountRow[]> {
  if (storeIds.length === 0) return [];
  const firstBucket = buildBucketNumber(0);
  const lastBucket = buildBucketNumber(DAYS_PER_WEEK - 1);
  return db.queryRows(
    `${SELECT_STORE_AMOUNTS} FROM finance_entries_for_store_totals
     WHERE org_id = :orgId AND period = 'day' AND store_id IN (:storeIds) AND kind IN (:kinds)
       AND period_start >= :from AND period_start <= :to
     GROUP BY period, store_id, kind
     UNION ALL
     ${SELECT_STORE_AMOUNTS} FROM finance_entries_for_date_totals
     WHERE org_id = :orgId AND period = 'week' AND store_id IN (:storeIds)
       AND period_start >= :earliestWeekStart AND period_start <= :to
     GROUP BY period, store_id, kind, IF(${firstBucket} = ${lastBucket}, ${firstBucket}, id)`,
    {
      storeIds,
      from,
      to,
      kinds: ENTRY_KINDS,
      earliestWeekStart: getEarliestWeekStart(from),
      bucketEndOffsets: buckets.map((bucket) => countDays({ from, to: bucket.to })),
    },
  );
}

/** Sums the daily entries by date and kind. */
export function findDailyAmounts(
  db: OrgDatabase,
  filter: DateRange & { store?: string },
): Promise<EntryAmount[]> {
  const conditions = [
    "org_id = :orgId AND period = 'day' AND period_start >= :from AND period_start <= :to",
    filter.store && 'store_id = :store',
  ];
  return db.queryRows(
    `SELECT period, period_start AS periodStart, kind, SUM(amount) AS amount
     FROM finance_entries_for_date_totals
     WHERE ${joinConditions(conditions)}
     GROUP BY period, period_start, kind`,
    filter,
  );
}
