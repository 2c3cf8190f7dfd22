import { z } from 'zod';

import {
  dateSchema,
  idSchema,
  instantSchema,
  noteSchema,
  validateDateRange,
} from '../../http/fieldSchemas.ts';
import {
  createCursorSchema,
  createPageSchema,
  cursorInstantSchema,
  limitSchema,
} from '../../http/pagination.ts';

const shiftStatusSchema = z
  .enum(['open', 'closed', 'confirmed', 'void'])
  .meta({ id: 'ShiftStatus' });

export const shiftSchema = z
  .object({
    id: idSchema,
    memberId: idSchema,
    memberName: z.string(),
    storeId: idSchema,
    storeName: z.string(),
    clockOutStoreId: idSchema.nullable().describe('Set if the member clocked out at another store'),
    clockOutStoreName: z.string().nullable(),
    clockIn: instantSchema,
    clockOut: instantSchema.nullable(),
    workDate: dateSchema,
    durationMinutes: z.int().nullable(),
    source: z.enum(['qr', 'manual']),
    status: shiftStatusSchema,
    needsAttention: z.boolean(),
    canConfirm: z.boolean().describe('The caller may confirm the shift now'),
    ownStation: z.boolean().describe('The member used a code from their own clock station'),
    edited: z.boolean(),
    confirmedByName: z.string().nullable(),
    confirmedAt: instantSchema.nullable(),
  })
  .meta({ id: 'Shift' });
export type Shift = z.infer<typeof shiftSchema>;

export const shiftStateSchema = shiftSchema
  .pick({
    storeId: true,
    storeName: true,
    clockIn: true,
    clockOut: true,
    durationMinutes: true,
    status: true,
  })
  .meta({ id: 'ShiftState' });
export type ShiftState = z.infer<typeof shiftStateSchema>;

const shiftAuditSchema = z
  .object({
    id: idSchema,
    action: z.enum(['create', 'edit', 'force_out', 'void']),
    reason: z.string(),
    actorName: z.string(),
    before: shiftStateSchema.nullable(),
    after: shiftStateSchema,
    at: instantSchema,
  })
  .meta({ id: 'ShiftAudit' });
export type ShiftAudit = z.infer<typeof shiftAuditSchema>;

export const shiftDetailSchema = shiftSchema
  .extend({ audits: z.array(shiftAuditSchema).describe('Oldest first') })
  .meta({ id: 'ShiftDetail' });
export type ShiftDetail = z.infer<typeof shiftDetailSchema>;

export const shiftPageSchema = createPageSchema(shiftSchema).meta({ id: 'ShiftPage' });

const shiftSortKeySchema = z.object({
  workDate: dateSchema,
  clockIn: cursorInstantSchema,
  id: idSchema,
});

export const shiftQuerySchema = z
  .object({
    store: idSchema.optional().describe('Matches the clock-in store or the clock-out store'),
    member: idSchema.optional(),
    status: shiftStatusSchema.optional(),
    needsAttention: z.stringbool().meta({ type: 'boolean' }).optional(),
    from: dateSchema.optional(),
    to: dateSchema.optional(),
    cursor: createCursorSchema(shiftSortKeySchema),
    limit: limitSchema,
  })
  .superRefine(validateDateRange);
export type ShiftQuery = z.infer<typeof shiftQuerySchema>;

export const attendanceSchema = z
  .object({ date: dateSchema.describe("Today's date at the store"), shifts: z.array(shiftSchema) })
  .meta({ id: 'Attendance' });
export type Attendance = z.infer<typeof attendanceSchema>;

export const workDayQuerySchema = z
  .object({ from: dateSchema.optional(), to: dateSchema.optional() })
  .superRefine(validateDateRange);
export type WorkDayQuery = z.infer<typeof workDayQuerySchema>;

const workDaySchema = z
  .object({
    workDate: dateSchema,
    durationMinutes: z.int().describe('Excludes an open shift'),
    shiftCount: z.int(),
    confirmedCount: z.int(),
  })
  .meta({ id: 'WorkDay' });
export type WorkDay = z.infer<typeof workDaySchema>;

export const workDayListSchema = z.object({ days: z.array(workDaySchema) });

export const requestTimeSchema = z
  .union(
    [
      z.iso.datetime({ offset: true, local: true, abort: true }),
      z.iso.datetime({ offset: true, precision: z.TimePrecision.Minute, abort: true }),
    ],
    'must be an ISO 8601 date and time',
  )
  .refine(
    (time) => dateSchema.safeParse(time.split('T')[0]).success,
    'must be in the years 1970 to 2999',
  )
  .refine((time) => !/\.\d{10}/.test(time), 'must have at most 9 decimal places of a second')
  .meta({
    type: 'string',
    description: 'ISO 8601. Without an offset, the local time at the store',
  });

export const reasonSchema = noteSchema.min(1);

export const reasonBodySchema = z.object({ reason: reasonSchema }).meta({ id: 'ReasonBody' });

const shiftInputSchema = z.object({
  memberId: idSchema,
  storeId: idSchema,
  clockIn: requestTimeSchema,
  clockOut: requestTimeSchema,
});

/** An editor shows the result of a dry run before the user has entered a reason. */
export const auditedWriteSchema = z
  .object({
    reason: noteSchema.default('').describe('Required unless dryRun is true'),
    dryRun: z.boolean().optional().describe('Returns the result or the error, and stores nothing'),
  })
  .refine(({ reason, dryRun }) => dryRun || reason !== '', {
    path: ['reason'],
    error: 'must not be empty unless dryRun is true',
  });

export const newShiftBodySchema = auditedWriteSchema
  .safeExtend(shiftInputSchema.shape)
  .meta({ id: 'NewShiftBody' });
export type NewShiftBody = z.infer<typeof newShiftBodySchema>;

export const shiftEditBodySchema = auditedWriteSchema
  .safeExtend(shiftInputSchema.partial().shape)
  .meta({
    id: 'ShiftEditBody',
    description: 'Omitted fields keep their values. memberId is fixed.',
  });
export type ShiftEditBody = z.infer<typeof shiftEditBodySchema>;

export const forceOutBodySchema = auditedWriteSchema
  .safeExtend({ clockOut: requestTimeSchema.optional() })
  .meta({ id: 'ForceOutBody' });
export type ForceOutBody = z.infer<typeof forceOutBodySchema>;

export const dayConfirmationBodySchema = z
  .object({
    date: dateSchema,
    storeId: idSchema.optional().describe('Omitted for all stores that the caller manages'),
  })
  .meta({ id: 'DayConfirmationBody' });
export type DayConfirmationBody = z.infer<typeof dayConfirmationBodySchema>;

export const confirmationResultSchema = z
  .object({ confirmedCount: z.int() })
  .meta({ id: 'ConfirmationResult' });
export type ConfirmationResult = z.infer<typeof confirmationResultSchema>;
