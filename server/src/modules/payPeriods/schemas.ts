import { z } from 'zod';

import {
  dateRangeSchema,
  dateSchema,
  idSchema,
  instantSchema,
  validateDateRange,
} from '../../http/fieldSchemas.ts';
import { createCursorSchema, createPageSchema, limitSchema } from '../../http/pagination.ts';
import { correctionRequestSchema } from '../correctionRequests/schemas.ts';
import { shiftSchema } from '../shifts/schemas.ts';

export const MAX_CHECKLIST_ITEM_COUNT = 200;

const payPeriodStatusSchema = z.enum(['closed', 'reopened']).meta({ id: 'PayPeriodStatus' });

export const payPeriodSchema = z
  .object({
    id: idSchema,
    from: dateSchema,
    to: dateSchema,
    status: payPeriodStatusSchema,
    closedByName: z.string(),
    closedAt: instantSchema,
    reopenedByName: z.string().nullable(),
    reopenedAt: instantSchema.nullable(),
    reopenReason: z.string().nullable(),
  })
  .meta({ id: 'PayPeriod' });
export type PayPeriod = z.infer<typeof payPeriodSchema>;

export const payPeriodPageSchema = createPageSchema(payPeriodSchema).meta({ id: 'PayPeriodPage' });

export const payPeriodQuerySchema = z
  .object({
    status: payPeriodStatusSchema.optional(),
    from: dateSchema.optional().describe('Matches the periods that overlap the range'),
    to: dateSchema.optional(),
    cursor: createCursorSchema(z.object({ toDate: dateSchema, id: idSchema })),
    limit: limitSchema,
  })
  .superRefine(validateDateRange);
export type PayPeriodQuery = z.infer<typeof payPeriodQuerySchema>;

export const payPeriodRangeSchema = dateRangeSchema.superRefine(validateDateRange);

const zeroRateMemberSchema = z
  .object({
    memberId: idSchema,
    memberName: z.string(),
    firstWorkDate: dateSchema.describe('Of the unpaid shifts in the range'),
    durationMinutes: z.int(),
  })
  .meta({ id: 'ZeroRateMember' });
export type ZeroRateMember = z.infer<typeof zeroRateMemberSchema>;

export const payPeriodChecklistSchema = z
  .object({
    hasEnded: z.boolean().describe('The last date of the range is over at every active store'),
    closedPeriods: z.array(payPeriodSchema).describe('Those that overlap the range'),
    openShifts: z.array(shiftSchema),
    attentionShifts: z.array(shiftSchema).describe('Closed shifts that need attention'),
    pendingRequests: z.array(correctionRequestSchema),
    zeroRateMembers: z.array(zeroRateMemberSchema).describe('These do not prevent closing'),
  })
  .meta({
    id: 'PayPeriodChecklist',
    description: `Each list holds at most ${MAX_CHECKLIST_ITEM_COUNT} items.`,
  });
export type PayPeriodChecklist = z.infer<typeof payPeriodChecklistSchema>;
