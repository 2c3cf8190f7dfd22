import { z } from 'zod';

import { ENTRY_KINDS, ENTRY_PERIODS } from '../../domain/finance.ts';
import { MONEY_SCALE } from '../../domain/money.ts';
import { createDecimalSchema } from '../../http/decimalSchema.ts';
import {
  dateSchema,
  idSchema,
  limitListLength,
  nameSchema,
  validateDateRange,
} from '../../http/fieldSchemas.ts';
import { createCursorSchema, createPageSchema, limitSchema } from '../../http/pagination.ts';

const MAX_AMOUNT = '9999999999.99';
export const MAX_BATCH_SIZE = 1000;

const kindSchema = z.enum(ENTRY_KINDS).meta({ id: 'FinanceEntryKind' });
const periodSchema = z.enum(ENTRY_PERIODS).meta({ id: 'FinanceEntryPeriod' });

const entryFieldsSchema = z.object({
  storeId: idSchema,
  kind: kindSchema,
  period: periodSchema,
  periodStart: dateSchema,
  // Zero records a day on which the store was closed.
  amount: createDecimalSchema({ maxDecimalPlaces: MONEY_SCALE, min: 0, max: MAX_AMOUNT }),
  category: nameSchema,
});
export type EntryFields = z.infer<typeof entryFieldsSchema>;

export const entrySchema = entryFieldsSchema
  .extend({ id: idSchema, storeName: z.string(), periodEnd: dateSchema })
  .meta({ id: 'FinanceEntry' });
export type FinanceEntry = z.infer<typeof entrySchema>;

export const newEntrySchema = entryFieldsSchema
  .extend({
    id: idSchema.optional().describe('Idempotency key: a repeat returns the stored entry'),
  })
  .meta({ id: 'NewFinanceEntry' });
export type NewEntry = z.infer<typeof newEntrySchema>;

export const entryBatchSchema = z
  .object({ entries: limitListLength(z.array(newEntrySchema).min(1), MAX_BATCH_SIZE, 'entries') })
  .meta({ id: 'FinanceEntryBatch' });

export const entryChangesSchema = entryFieldsSchema.partial().meta({ id: 'FinanceEntryChanges' });

export const entryListSchema = z
  .object({ entries: z.array(entrySchema) })
  .meta({ id: 'FinanceEntryList' });
export type EntryList = z.infer<typeof entryListSchema>;

const listedEntrySchema = entrySchema
  .extend({
    amountInRange: z
      .string()
      .nullable()
      .describe("The part that the range's totals include. Null for a weekly entry in a day view"),
  })
  .meta({ id: 'ListedFinanceEntry' });
export type ListedEntry = z.infer<typeof listedEntrySchema>;

export const entryPageSchema = createPageSchema(listedEntrySchema).meta({ id: 'FinanceEntryPage' });

export const entryQuerySchema = z
  .object({
    store: idSchema.optional(),
    kind: kindSchema.optional(),
    from: dateSchema.optional(),
    to: dateSchema.optional(),
    cursor: createCursorSchema(z.object({ periodStart: dateSchema, id: idSchema })),
    limit: limitSchema,
  })
  .superRefine(validateDateRange);
export type EntryQuery = z.infer<typeof entryQuerySchema>;

export const overlapQuerySchema = entryFieldsSchema.omit({ storeId: true, amount: true }).extend({
  store: idSchema.optional().describe('Omitted to check all stores'),
  excludeId: idSchema.optional().describe('The entry that is being edited'),
});
export type OverlapQuery = z.infer<typeof overlapQuerySchema>;

export const categoryQuerySchema = z.object({ kind: kindSchema });
export const categoryListSchema = z.object({ categories: z.array(z.string()) });
