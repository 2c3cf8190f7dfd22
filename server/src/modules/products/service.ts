import type { LineProduct } from '../../domain/deliveryLines.ts';
import { buildPage, type Page } from '../../http/pagination.ts';
import type { OrgContext } from '../auth/callerService.ts';

import { findProductNames, findProductPage, upsertProducts } from './repository.ts';
import type { Product, ProductQuery } from './schemas.ts';

export async function listProducts(
  { db }: OrgContext,
  query: ProductQuery,
): Promise<Page<Product>> {
  return buildPage(
    await findProductPage(db, query),
    query.limit,
    ({ lastUsedAt, barcode }) => ({ lastUsedAt, lastBarcode: barcode }),
    ({ barcode, name, unit }) => ({ barcode, name, unit }),
  );
}

/** Stores each line's name and unit, and returns the lines with stored names in place of missing ones. */
export async function saveProducts<Line extends LineProduct>(
  { db, now }: OrgContext,
  lines: Line[],
): Promise<Line[]> {
  await upsertProducts(db, lines, now);
  const namesByBarcode = await findProductNames(
    db,
    lines.filter(({ productName }) => productName === null).map(({ barcode }) => barcode),
  );
  return lines.map((line) => ({
    ...line,
    productName: line.productName ?? namesByBarcode.get(line.barcode) ?? null,
  }));
}
