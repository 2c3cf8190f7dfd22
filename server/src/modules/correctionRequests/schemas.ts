import { z } from 'zod';

import { dateSchema, idSchema, instantSchema, validateDateRange } from '../../http/fieldSchemas.ts';
import { createCursorSchema, createPageSchema, limitSchema } from '../../http/pagination.ts';
import {
  auditedWriteSchema,
  reasonSchema,
  requestTimeSchema,
  shiftStateSchema,
} from '../shifts/schemas.ts';

const correctionStatusSchema = z
  .enum(['pending', 'approved', 'rejected'])
  .meta({ id: 'CorrectionRequestStatus' });

export const correctionRequestSchema = z
  .object({
    id: idSchema,
    kind: z.enum(['shift_edit', 'missed_shift']),
    shiftId: idSchema.nullable().describe('For a missed shift, null until it is approved'),
    memberId: idSchema,
    memberName: z.string(),
    storeId: idSchema,
    storeName: z.string(),
    clockIn: instantSchema,
    clockOut: instantSchema,
    workDate: dateSchema,
    durationMinutes: z.int(),
    reason: z.string(),
    status: correctionStatusSchema,
    createdAt: instantSchema,
    reviewedByName: z.string().nullable(),
    reviewedAt: instantSchema.nullable(),
    reviewNote: z.string().nullable().describe('Set for a rejected request'),
  })
  .meta({ id: 'CorrectionRequest' });
export type CorrectionRequest = z.infer<typeof correctionRequestSchema>;

const wageChangeSchema = z
  .object({ before: z.string(), after: z.string(), difference: z.string() })
  .meta({ id: 'WageChange' });
export type WageChange = z.infer<typeof wageChangeSchema>;

export const correctionRequestDetailSchema = correctionRequestSchema
  .extend({
    before: shiftStateSchema
      .nullable()
      .describe('The shift now or, once reviewed, before the review. Null for a missed shift.'),
    wageChange: wageChangeSchema.nullable().describe('Set for owners while the request is pending'),
  })
  .meta({ id: 'CorrectionRequestDetail' });
export type CorrectionRequestDetail = z.infer<typeof correctionRequestDetailSchema>;

export const correctionRequestPageSchema = createPageSchema(correctionRequestSchema).meta({
  id: 'CorrectionRequestPage',
});

export const correctionRequestQuerySchema = z
  .object({
    status: correctionStatusSchema.optional(),
    member: idSchema.optional(),
    shift: idSchema.optional(),
    from: dateSchema.optional().describe("Matches the requested work date or the shift's own"),
    to: dateSchema.optional(),
    cursor: createCursorSchema(z.object({ id: idSchema })),
    limit: limitSchema,
  })
  .superRefine(validateDateRange);
export type CorrectionRequestQuery = z.infer<typeof correctionRequestQuerySchema>;

export const correctionRequestBodySchema = auditedWriteSchema
  .safeExtend({
    shiftId: idSchema
      .optional()
      .describe("One of the caller's shifts. Omitted for a missed shift."),
    storeId: idSchema,
    clockIn: requestTimeSchema,
    clockOut: requestTimeSchema,
  })
  .meta({ id: 'CorrectionRequestBody' });
export type CorrectionRequestBody = z.infer<typeof correctionRequestBodySchema>;

export const rejectionBodySchema = z.object({ note: reasonSchema }).meta({ id: 'RejectionBody' });
