import type { OrgDatabase } from '../../db/database.ts';
import type { DateRange } from '../../domain/dateRange.ts';
import { buildDeliverySelect, type DeliveryRow } from '../deliveries/repository.ts';
import type { EntryRow } from '../finance/entryRepository.ts';

import type { SetupProgress } from './schemas.ts';

/** A discrepancy dates from its verification, which can be long after the delivery. */
export function findDiscrepanciesSince(db: OrgDatabase, since: Date): Promise<DeliveryRow[]> {
  return db.queryRows(
    `${buildDeliverySelect()} AND delivery.status = 'discrepancy' AND delivery.verified_at >= :since
     ORDER BY delivery.verified_at DESC, delivery.number DESC`,
    { since },
  );
}

/** Returns the periods of the sales whose `periodStart` is in `range`. */
export function findSalePeriods(
  db: OrgDatabase,
  range: DateRange,
): Promise<Pick<EntryRow, 'storeId' | 'period' | 'periodStart'>[]> {
  return db.queryRows(
    `SELECT store_id AS storeId, period, period_start AS periodStart FROM finance_entries
     WHERE org_id = :orgId AND kind = 'sale' AND period_start BETWEEN :from AND :to`,
    range,
  );
}

export async function getSetupProgress(db: OrgDatabase, callerId: string): Promise<SetupProgress> {
  const row = await db.queryFirstRow<Record<keyof SetupProgress, number>>(
    `SELECT EXISTS (SELECT 1 FROM stores WHERE org_id = :orgId) AS hasStore,
            EXISTS (SELECT 1 FROM members WHERE org_id = :orgId AND id <> :callerId) AS hasTeamMember,
            EXISTS (SELECT 1 FROM shifts WHERE org_id = :orgId) AS hasShift,
            EXISTS (SELECT 1 FROM deliveries WHERE org_id = :orgId) AS hasDelivery,
            EXISTS (SELECT 1 FROM finance_entries WHERE org_id = :orgId) AS hasFinanceEntry`,
    { callerId },
  );
  return {
    hasStore: Boolean(row?.hasStore),
    hasTeamMember: Boolean(row?.hasTeamMember),
    hasShift: Boolean(row?.hasShift),
    hasDelivery: Boolean(row?.hasDelivery),
    hasFinanceEntry: Boolean(row?.hasFinanceEntry),
  };
}
