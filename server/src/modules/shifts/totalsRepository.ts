import type { OrgDatabase } from '../../db/database.ts';
import { getMonthStart } from '../../domain/dateRange.ts';
import { formatMoney, Money } from '../../domain/money.ts';

import type { ShiftFields } from './repository.ts';

/** The statuses of the shifts that earn wages, and that the rollups contain. */
export const TOTALLED_STATUSES: ShiftFields['status'][] = ['closed', 'confirmed'];

export type TotalledShift = Pick<
  ShiftFields,
  'memberId' | 'storeId' | 'workDate' | 'status' | 'durationMinutes' | 'hourlyRate'
>;

interface Difference extends TotalledShift {
  shiftCount: number;
  durationMinutes: number;
}

const ADD_DIFFERENCE = `
  ON DUPLICATE KEY UPDATE shift_count = shift_count + VALUES(shift_count),
                          duration_minutes = duration_minutes + VALUES(duration_minutes)`;

function buildDifferences(shifts: TotalledShift[], sign: 1 | -1): Difference[] {
  return shifts
    .filter(({ status }) => TOTALLED_STATUSES.includes(status))
    .map((shift) => ({
      ...shift,
      shiftCount: sign,
      durationMinutes: sign * (shift.durationMinutes ?? 0),
    }));
}

/**
 * Replaces the shifts `before` with the shifts `after` in both rollups. Every write that changes a
 * field of TotalledShift calls this in its transaction, except a confirmation, which changes no total.
 */
export async function updateShiftTotals(
  db: OrgDatabase,
  { before, after }: Record<'before' | 'after', TotalledShift[]>,
): Promise<void> {
  // Members share the daily rows, so writes lock them in key order to avoid deadlocks.
  const differences = [...buildDifferences(before, -1), ...buildDifferences(after, 1)].sort(
    (first, second) =>
      first.workDate.localeCompare(second.workDate) || first.storeId.localeCompare(second.storeId),
  );
  if (differences.length === 0) return;

  await db.executeWrite(
    `INSERT INTO monthly_member_totals
       (org_id, month_start, member_id, store_id, hourly_rate, shift_count, duration_minutes)
     VALUES :rows ${ADD_DIFFERENCE}`,
    {
      rows: differences.map((difference) => [
        db.orgId,
        getMonthStart(difference.workDate),
        difference.memberId,
        difference.storeId,
        difference.hourlyRate,
        difference.shiftCount,
        difference.durationMinutes,
      ]),
    },
  );
  await db.executeWrite(
    `INSERT INTO daily_store_totals
       (org_id, work_date, store_id, shift_count, duration_minutes, rate_minutes)
     VALUES :rows ${ADD_DIFFERENCE}, rate_minutes = rate_minutes + VALUES(rate_minutes)`,
    {
      rows: differences.map((difference) => [
        db.orgId,
        difference.workDate,
        difference.storeId,
        difference.shiftCount,
        difference.durationMinutes,
        formatMoney(Money.mul(difference.hourlyRate, difference.durationMinutes)),
      ]),
    },
  );
}
