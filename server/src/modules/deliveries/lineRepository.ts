import type { OrgDatabase } from '../../db/database.ts';
import { generateId } from '../../db/ids.ts';
import type { SentLine } from '../../domain/deliveryLines.ts';

import type { DeliveryLine } from './schemas.ts';

export type DeliveryLineRow = Omit<DeliveryLine, 'qtyDifference' | 'hasDiscrepancy'>;

const LINE_COLUMNS = `
  id, barcode, product_name AS productName, unit, qty_sent AS qtySent, qty_received AS qtyReceived,
  flagged, flag_note AS flagNote`;

export function findDeliveryLines(db: OrgDatabase, deliveryId: string): Promise<DeliveryLineRow[]> {
  return db.queryRows(
    `SELECT ${LINE_COLUMNS} FROM delivery_lines
     WHERE org_id = :orgId AND delivery_id = :deliveryId
     ORDER BY line_index`,
    { deliveryId },
  );
}

export async function findLinesOfDeliveries(
  db: OrgDatabase,
  deliveries: { id: string }[],
): Promise<(DeliveryLineRow & { deliveryId: string })[]> {
  if (deliveries.length === 0) return [];
  return db.queryRows(
    `SELECT delivery_id AS deliveryId, ${LINE_COLUMNS} FROM delivery_lines
     WHERE org_id = :orgId AND delivery_id IN (:deliveryIds)
     ORDER BY delivery_id, line_index`,
    { deliveryIds: deliveries.map(({ id }) => id) },
  );
}

/**
 * Writes all of a delivery's lines in one statement. `lines` is in display order, stored lines
 * first. Of a stored line, only the verifier's columns change.
 */
export async function upsertDeliveryLines(
  db: OrgDatabase,
  deliveryId: string,
  lines: (SentLine & Partial<DeliveryLineRow>)[],
): Promise<void> {
  const rows = lines.map((line, lineIndex) => [
    db.orgId,
    deliveryId,
    lineIndex,
    line.id ?? generateId(),
    line.barcode,
    line.productName,
    line.unit,
    line.qtySent,
    line.qtyReceived ?? null,
    line.flagged ?? false,
    line.flagNote ?? '',
  ]);
  await db.executeWrite(
    `INSERT INTO delivery_lines (
       org_id, delivery_id, line_index, id, barcode, product_name, unit, qty_sent, qty_received,
       flagged, flag_note
     ) VALUES :rows
     ON DUPLICATE KEY UPDATE
       qty_received = VALUES(qty_received), flagged = VALUES(flagged), flag_note = VALUES(flag_note)`,
    { rows },
  );
}
