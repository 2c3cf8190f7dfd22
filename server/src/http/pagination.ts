import { z } from 'zod';

const DEFAULT_PAGE_SIZE = 50;
const MAX_PAGE_SIZE = 200;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

function decodeCursor(cursor: string, context: z.RefinementCtx): unknown {
  try {
    return JSON.parse(Buffer.from(cursor, 'base64url').toString());
  } catch {
    context.addIssue({ code: 'custom', message: 'must be the nextCursor of a previous page' });
    return z.NEVER;
  }
}

export const limitSchema = z.coerce
  .number()
  .int()
  .min(1)
  .max(MAX_PAGE_SIZE)
  .default(DEFAULT_PAGE_SIZE);

/** A Date in a sort key, which a cursor holds as JSON text. */
export const cursorInstantSchema = z.iso.datetime().transform((instant) => new Date(instant));

/** A cursor encodes the sort key of the previous page's last row, and parses to that key. */
export function createCursorSchema<SortKey>(
  sortKeySchema: z.ZodType<SortKey>,
): z.ZodOptional<z.ZodType<SortKey, string>> {
  return z.string().transform(decodeCursor).pipe(sortKeySchema).optional();
}

export function createPageSchema<ItemSchema extends z.ZodType>(
  itemSchema: ItemSchema,
): z.ZodObject<{ items: z.ZodArray<ItemSchema>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}

/** `rows` comes from a query for `limit + 1` rows; the extra row shows that a next page exists. */
export function buildPage<Row, Item>(
  rows: Row[],
  limit: number,
  getSortKey: (row: Row) => object,
  serializeRow: (row: Row) => Item,
): Page<Item> {
  const lastRow = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit).map(serializeRow),
    nextCursor: lastRow
      ? Buffer.from(JSON.stringify(getSortKey(lastRow))).toString('base64url')
      : null,
  };
}
