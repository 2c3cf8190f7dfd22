import { joinConditions } from '../../db/conditions.ts';
import type { OrgDatabase } from '../../db/database.ts';
import type { LineProduct } from '../../domain/deliveryLines.ts';

import type { Product, ProductQuery } from './schemas.ts';

/** Returns up to `limit + 1` rows, most recently used first. */
export function findProductPage(
  db: OrgDatabase,
  { barcode, cursor, limit }: ProductQuery,
): Promise<(Product & { lastUsedAt: Date })[]> {
  const conditions = [
    'org_id = :orgId',
    barcode && 'barcode = :barcode',
    cursor && 'last_used_at <= :lastUsedAt',
    cursor && '(last_used_at, barcode) < (:lastUsedAt, :lastBarcode)',
  ];
  return db.queryRows(
    `SELECT barcode, name, unit, last_used_at AS lastUsedAt FROM products
     WHERE ${joinConditions(conditions)}
     ORDER BY last_used_at DESC, barcode DESC
     LIMIT :rowCount`,
    { ...cursor, barcode, rowCount: limit + 1 },
  );
}

export async function findProductNames(
  db: OrgDatabase,
  barcodes: string[],
): Promise<Map<string, string | null>> {
  if (barcodes.length === 0) return new Map();
  const products = await db.queryRows<Omit<Product, 'unit'>>(
    'SELECT barcode, name FROM products WHERE org_id = :orgId AND barcode IN (:barcodes)',
    { barcodes },
  );
  return new Map(products.map(({ barcode, name }) => [barcode, name]));
}

/** A line without a product name leaves the stored name unchanged. */
export async function upsertProducts(
  db: OrgDatabase,
  lines: LineProduct[],
  now: Date,
): Promise<void> {
  if (lines.length === 0) return;
  // A verification can run concurrently with a submission, so both lock the rows in barcode order.
  const rows = lines
    .toSorted((first, second) => first.barcode.localeCompare(second.barcode))
    .map((line) => [db.orgId, line.barcode, line.productName, line.unit, now]);
  await db.executeWrite(
    `INSERT INTO products (org_id, barcode, name, unit, last_used_at) VALUES :rows
     ON DUPLICATE KEY UPDATE
       name = COALESCE(VALUES(name), name), unit = VALUES(unit), last_used_at = :now`,
    { now, rows },
  );
}
