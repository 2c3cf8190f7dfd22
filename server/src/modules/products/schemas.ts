import { z } from 'zod';

import { isProductBarcode, normalizeBarcode } from '../../domain/barcode.ts';
import { UNITS } from '../../domain/deliveryLines.ts';
import { nameSchema } from '../../http/fieldSchemas.ts';
import {
  createCursorSchema,
  createPageSchema,
  cursorInstantSchema,
  limitSchema,
} from '../../http/pagination.ts';

export const unitSchema = z.enum(UNITS).meta({ id: 'Unit' });

export const barcodeSchema = z
  .string()
  .transform(normalizeBarcode)
  .pipe(nameSchema.refine(isProductBarcode, 'must not be a store label or a clock token'))
  .describe('The scanned or typed text, which the server normalizes');

const productSchema = z
  .object({ barcode: z.string(), name: z.string().nullable(), unit: unitSchema })
  .meta({ id: 'Product' });
export type Product = z.infer<typeof productSchema>;

export const productPageSchema = createPageSchema(productSchema).meta({ id: 'ProductPage' });

const productSortKeySchema = z.object({
  lastUsedAt: cursorInstantSchema,
  lastBarcode: nameSchema,
});

export const productQuerySchema = z.object({
  barcode: barcodeSchema.optional(),
  cursor: createCursorSchema(productSortKeySchema),
  limit: limitSchema,
});
export type ProductQuery = z.infer<typeof productQuerySchema>;
