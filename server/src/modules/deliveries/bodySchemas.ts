import { z } from 'zod';

import { formatQuantity } from '../../domain/deliveryLines.ts';
import { MAX_DELIVERY_LINE_COUNT, MAX_QUANTITY } from '../../domain/limits.ts';
import { createDecimalSchema } from '../../http/decimalSchema.ts';
import { idSchema, limitListLength, nameSchema, noteSchema } from '../../http/fieldSchemas.ts';
import { barcodeSchema, unitSchema } from '../products/schemas.ts';

const QUANTITY_LIMITS = { maxDecimalPlaces: 3, min: 0, max: MAX_QUANTITY };
const quantitySchema = createDecimalSchema(QUANTITY_LIMITS).transform(formatQuantity);
const positiveQuantitySchema = createDecimalSchema({
  ...QUANTITY_LIMITS,
  isMinExclusive: true,
}).transform(formatQuantity);

function limitLineCount<Line>(listSchema: z.ZodArray<z.ZodType<Line>>): z.ZodType<Line[]> {
  return limitListLength(listSchema, MAX_DELIVERY_LINE_COUNT, 'lines');
}

const productFields = {
  barcode: barcodeSchema,
  productName: z
    .string()
    .nullish()
    .transform((name) => name?.trim() || null)
    .pipe(nameSchema.nullable())
    .describe("Defaults to the product's stored name"),
  unit: unitSchema,
};

const flagFields = {
  flagged: z.boolean().optional().describe('Defaults to true if there is a flagNote'),
  flagNote: noteSchema.default(''),
};

function applyFlagDefault<Line extends { flagged?: boolean; flagNote: string }>({
  flagged,
  ...line
}: Line): Omit<Line, 'flagged'> & { flagged: boolean } {
  return { ...line, flagged: flagged ?? line.flagNote !== '' };
}

const sentLineSchema = z
  .object({ ...productFields, qtySent: positiveQuantitySchema })
  .meta({ id: 'SentLine' });

export const submissionBodySchema = z
  .object({
    id: idSchema.describe('Idempotency key: a repeat with the same content returns the delivery'),
    storeId: idSchema,
    note: noteSchema.default(''),
    correctsDeliveryId: idSchema.nullable().default(null),
    lines: limitLineCount(z.array(sentLineSchema).min(1, 'must have at least 1 line')),
  })
  .meta({ id: 'DeliverySubmission' });
export type SubmissionBody = z.infer<typeof submissionBodySchema>;

const receivedLineSchema = z
  .object({ id: idSchema, qtyReceived: quantitySchema, ...flagFields })
  .meta({ id: 'ReceivedLine' })
  .transform(applyFlagDefault);

const unlistedLineSchema = z
  .object({ ...productFields, qtyReceived: positiveQuantitySchema, ...flagFields })
  .meta({ id: 'UnlistedLine' })
  .transform(applyFlagDefault);

export const verificationBodySchema = z
  .object({
    lines: limitLineCount(z.array(receivedLineSchema)),
    unlistedLines: limitLineCount(z.array(unlistedLineSchema)).default([]),
  })
  .meta({ id: 'DeliveryVerification' });
export type VerificationBody = z.infer<typeof verificationBodySchema>;
