import type { OrgDatabase } from '../../db/database.ts';
import { createNotFoundError } from '../../domain/apiError.ts';
import type { VerificationResult } from '../../domain/deliveryVerification.ts';

import type { DeliverySummary } from './schemas.ts';

export interface DeliveryRow extends Omit<
  DeliverySummary,
  'submittedAt' | 'verifiedAt' | 'canVerify'
> {
  submittedAt: Date;
  verifiedAt: Date | null;
  timezone: string;
  submissionHash: string;
  verificationHash: string | null;
}

type NewDelivery = Pick<
  DeliveryRow,
  | 'id'
  | 'storeId'
  | 'createdBy'
  | 'correctsDeliveryId'
  | 'note'
  | 'submittedAt'
  | 'deliveryDate'
  | 'lineCount'
  | 'submissionHash'
>;

interface Verification extends VerificationResult {
  verifiedBy: string;
  verifiedAt: Date;
  verificationHash: string;
}

/** Selects DeliveryRow from `deliverySource`, a table expression that defines the alias `delivery`. */
export function buildDeliverySelect(deliverySource = 'deliveries delivery'): string {
  return `
    SELECT STRAIGHT_JOIN
      delivery.id, delivery.number, delivery.store_id AS storeId, delivery.status, delivery.note,
      delivery.created_by AS createdBy, delivery.submitted_at AS submittedAt,
      delivery.delivery_date AS deliveryDate, delivery.verified_by AS verifiedBy,
      delivery.verified_at AS verifiedAt, delivery.corrects_delivery_id AS correctsDeliveryId,
      delivery.line_count AS lineCount, delivery.discrepancy_count AS discrepancyCount,
      delivery.shortage_count AS shortageCount, delivery.submission_hash AS submissionHash,
      delivery.verification_hash AS verificationHash, store.name AS storeName, store.timezone,
      creator.display_name AS createdByName, verifier.display_name AS verifiedByName
    FROM ${deliverySource}
    JOIN stores store ON store.org_id = delivery.org_id AND store.id = delivery.store_id
    JOIN members creator ON creator.org_id = delivery.org_id AND creator.id = delivery.created_by
    LEFT JOIN members verifier
      ON verifier.org_id = delivery.org_id AND verifier.id = delivery.verified_by
    WHERE delivery.org_id = :orgId`;
}

export function findDelivery(
  db: OrgDatabase,
  deliveryId: string,
): Promise<DeliveryRow | undefined> {
  return db.queryFirstRow(`${buildDeliverySelect()} AND delivery.id = :deliveryId`, { deliveryId });
}

async function getDelivery(db: OrgDatabase, deliveryId: string): Promise<DeliveryRow> {
  const delivery = await findDelivery(db, deliveryId);
  if (!delivery) throw createNotFoundError('Delivery', deliveryId);
  return delivery;
}

/** Locks in a statement of its own, because FOR UPDATE on the join would also lock the members. */
export async function lockDelivery(db: OrgDatabase, deliveryId: string): Promise<DeliveryRow> {
  await db.queryRows(
    'SELECT id FROM deliveries WHERE org_id = :orgId AND id = :deliveryId FOR UPDATE',
    { deliveryId },
  );
  return getDelivery(db, deliveryId);
}

export function findCorrections(db: OrgDatabase, deliveryId: string): Promise<DeliveryRow[]> {
  return db.queryRows(
    `${buildDeliverySelect()} AND delivery.corrects_delivery_id = :deliveryId
     ORDER BY delivery.number`,
    { deliveryId },
  );
}

/** Serializes the organisation's submissions. Its first submission creates the counter. */
export async function lockDeliveryCounter(db: OrgDatabase): Promise<void> {
  await db.executeWrite(
    `INSERT INTO delivery_counters (org_id) VALUES (:orgId)
     ON DUPLICATE KEY UPDATE last_number = last_number`,
  );
}

/** Gives the delivery the organisation's next number. Requires the counter lock. */
export async function insertDelivery(db: OrgDatabase, delivery: NewDelivery): Promise<DeliveryRow> {
  await db.executeWrite(
    'UPDATE delivery_counters SET last_number = last_number + 1 WHERE org_id = :orgId',
  );
  await db.executeWrite(
    `INSERT INTO deliveries (
       org_id, id, number, store_id, created_by, corrects_delivery_id, status, note, submitted_at,
       delivery_date, line_count, submission_hash
     )
     SELECT org_id, :id, last_number, :storeId, :createdBy, :correctsDeliveryId, 'submitted', :note,
            :submittedAt, :deliveryDate, :lineCount, :submissionHash
     FROM delivery_counters
     WHERE org_id = :orgId`,
    delivery,
  );
  return getDelivery(db, delivery.id);
}

/** Requires the delivery lock. */
export async function recordVerification(
  db: OrgDatabase,
  deliveryId: string,
  verification: Verification,
): Promise<DeliveryRow> {
  await db.executeWrite(
    `UPDATE deliveries
     SET status = :status, verified_by = :verifiedBy, verified_at = :verifiedAt,
         verification_hash = :verificationHash, line_count = :lineCount,
         discrepancy_count = :discrepancyCount, shortage_count = :shortageCount
     WHERE org_id = :orgId AND id = :deliveryId`,
    { ...verification, deliveryId },
  );
  return getDelivery(db, deliveryId);
}
