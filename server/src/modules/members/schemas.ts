import { z } from 'zod';

import { ALL_ROLES } from '../../domain/access.ts';
import { LANGUAGES } from '../../domain/language.ts';
import { MAX_NAME_LENGTH } from '../../domain/limits.ts';
import { MONEY_SCALE } from '../../domain/money.ts';
import { createDecimalSchema } from '../../http/decimalSchema.ts';
import {
  dateSchema,
  emailSchema,
  idParamsSchema,
  idSchema,
  nameSchema,
} from '../../http/fieldSchemas.ts';
import { createCursorSchema, createPageSchema, limitSchema } from '../../http/pagination.ts';
import { shiftSchema } from '../shifts/schemas.ts';

export const roleSchema = z.enum(ALL_ROLES).meta({ id: 'Role' });

const memberStatusSchema = z
  .enum(['invited', 'active', 'deactivated'])
  .meta({ id: 'MemberStatus' });

const payRateSchema = z
  .object({
    effectiveFrom: dateSchema
      .nullable()
      .describe('Null for the first rate, which covers all earlier dates'),
    hourlyRate: z.string(),
    current: z.boolean(),
  })
  .meta({ id: 'PayRate' });

const memberSchema = z
  .object({
    id: idSchema,
    email: z.string(),
    displayName: z.string(),
    role: roleSchema,
    storeIds: z.array(idSchema),
    storeNames: z.array(z.string()).describe('In the order of storeIds, which is by name'),
    active: z.boolean(),
    status: memberStatusSchema,
    inviteStatus: z.enum(['pending', 'expired', 'accepted']),
    mailProblem: z
      .enum(['delayed', 'undeliverable'])
      .nullable()
      .describe('The invitation could not be sent; a delayed one is still being retried'),
    today: dateSchema.describe("The date at the member's store, and the default of a rate change"),
    hourlyRate: z.string().describe("Today's pay rate"),
    payRates: z.array(payRateSchema).describe('Newest first, including future rates'),
    openShift: z.union([shiftSchema, z.null()]),
  })
  .meta({ id: 'Member' });
export type Member = z.infer<typeof memberSchema>;

export const memberDetailSchema = memberSchema
  .extend({
    hasShifts: z
      .boolean()
      .describe('While false, a rate change up to today replaces the first rate'),
  })
  .meta({ id: 'MemberDetail' });
export type MemberDetail = z.infer<typeof memberDetailSchema>;

export const memberPageSchema = createPageSchema(memberSchema)
  .extend({ totalCount: z.int().describe('The number of members that match the filters') })
  .meta({ id: 'MemberPage' });
export type MemberPage = z.infer<typeof memberPageSchema>;

export const memberQuerySchema = z.object({
  search: z
    .string()
    .normalize()
    .max(MAX_NAME_LENGTH)
    .optional()
    .describe('Each word must occur in the name or the email address'),
  status: memberStatusSchema.optional(),
  role: roleSchema.optional(),
  store: idSchema.optional().describe('Matches the members who are assigned to the store'),
  cursor: createCursorSchema(z.object({ displayName: nameSchema, id: idSchema })),
  limit: limitSchema,
});
export type MemberQuery = z.infer<typeof memberQuerySchema>;

const memberFieldsSchema = z.object({
  email: emailSchema,
  displayName: nameSchema,
  role: roleSchema,
  storeIds: z.array(idSchema),
  hourlyRate: createDecimalSchema({ maxDecimalPlaces: MONEY_SCALE, min: 0, max: 10_000 }),
});

export const languageSchema = z.enum(LANGUAGES).meta({ id: 'Language' });

export const invitationSchema = memberFieldsSchema
  .partial({ storeIds: true })
  .extend({
    language: languageSchema
      .optional()
      .describe(
        'For the mail to a new account; English if omitted. An existing account keeps its own.',
      ),
  })
  .meta({ id: 'Invitation' });
export type Invitation = z.infer<typeof invitationSchema>;

export const memberChangesSchema = memberFieldsSchema
  .extend({ active: z.boolean(), rateEffectiveFrom: dateSchema })
  .partial()
  .refine(({ hourlyRate, rateEffectiveFrom }) => hourlyRate !== undefined || !rateEffectiveFrom, {
    path: ['hourlyRate'],
    error: 'is required with rateEffectiveFrom',
  })
  .meta({ id: 'MemberChanges' });
export type MemberChanges = z.infer<typeof memberChangesSchema>;

export const payRateParamsSchema = idParamsSchema.extend({ effectiveFrom: dateSchema });
