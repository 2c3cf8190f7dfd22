import { z } from 'zod';

import { DELIVERY_STATUSES } from '../../domain/deliveryVerification.ts';
import { dateSchema, idSchema, instantSchema, validateDateRange } from '../../http/fieldSchemas.ts';
import { createCursorSchema, createPageSchema, limitSchema } from '../../http/pagination.ts';
import { unitSchema } from '../products/schemas.ts';

const deliveryStatusSchema = z.enum(DELIVERY_STATUSES).meta({ id: 'DeliveryStatus' });

export const deliverySummarySchema = z
  .object({
    id: idSchema,
    number: z.int().describe('Consecutive within the organisation'),
    storeId: idSchema,
    storeName: z.string(),
    status: deliveryStatusSchema,
    note: z.string(),
    createdBy: idSchema,
    createdByName: z.string(),
    submittedAt: instantSchema,
    deliveryDate: dateSchema.describe('The date of submittedAt at the store'),
    verifiedBy: idSchema.nullable(),
    verifiedByName: z.string().nullable(),
    verifiedAt: instantSchema.nullable(),
    correctsDeliveryId: idSchema.nullable(),
    lineCount: z.int(),
    discrepancyCount: z.int().describe('Lines that are flagged or whose quantities differ'),
    shortageCount: z.int().describe('Lines of which less was received than sent'),
    canVerify: z.boolean().describe('The delivery is submitted and the caller may verify it'),
  })
  .meta({ id: 'DeliverySummary' });
export type DeliverySummary = z.infer<typeof deliverySummarySchema>;

export const deliveryPageSchema = createPageSchema(deliverySummarySchema).meta({
  id: 'DeliveryPage',
});

const deliveryLineSchema = z
  .object({
    id: idSchema,
    barcode: z.string(),
    productName: z.string().nullable(),
    unit: unitSchema,
    qtySent: z.string().describe('"0" for an unlisted item that the verifier added'),
    qtyReceived: z.string().nullable(),
    qtyDifference: z.string().nullable().describe('qtyReceived minus qtySent'),
    flagged: z.boolean(),
    flagNote: z.string(),
    hasDiscrepancy: z.boolean(),
  })
  .meta({ id: 'DeliveryLine' });
export type DeliveryLine = z.infer<typeof deliveryLineSchema>;

export const deliverySchema = deliverySummarySchema
  .extend({
    lines: z.array(deliveryLineSchema),
    correctedDelivery: deliverySummarySchema
      .nullable()
      .describe('The delivery that this one corrects, if the caller may read it'),
    corrections: z
      .array(deliverySummarySchema)
      .describe('The deliveries that correct this one and that the caller may read'),
  })
  .meta({ id: 'Delivery' });
export type Delivery = z.infer<typeof deliverySchema>;

export const deliveryQuerySchema = z
  .object({
    store: idSchema.optional(),
    member: idSchema.optional().describe('The member who created the delivery'),
    status: deliveryStatusSchema.optional(),
    from: dateSchema.optional(),
    to: dateSchema.optional(),
    cursor: createCursorSchema(z.object({ deliveryDate: dateSchema, number: z.int() })),
    limit: limitSchema,
  })
  .superRefine(validateDateRange);
export type DeliveryQuery = z.infer<typeof deliveryQuerySchema>;

const storePendingCountSchema = z.object({ storeId: idSchema, deliveryCount: z.int() });
export type StorePendingCount = z.infer<typeof storePendingCountSchema>;

export const pendingDeliveryCountSchema = z
  .object({
    deliveryCount: z.int(),
    stores: z.array(storePendingCountSchema).describe('Omits stores whose count is 0'),
  })
  .meta({ id: 'PendingDeliveryCount' });
export type PendingDeliveryCount = z.infer<typeof pendingDeliveryCountSchema>;
