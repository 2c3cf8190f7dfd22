import { z } from 'zod';

import { dateSchema, idSchema, instantSchema, validateDateRange } from '../../http/fieldSchemas.ts';
import { createCursorSchema, createPageSchema, limitSchema } from '../../http/pagination.ts';

export const shiftStatusSchema = z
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

export const shiftPageSchema = createPageSchema(shiftSchema).meta({ id: 'ShiftPage' });

const shiftSortKeySchema = z.object({
  workDate: dateSchema,
  clockIn: z.iso.datetime().transform((instant) => new Date(instant)),
  id: idSchema,
});

export const shiftQuerySchema = z
  .object({
    store: idSchema.optional().describe('Matches the clock-in store or the clock-out store'),
    member: idSchema.optional(),
    status: shiftStatusSchema.optional(),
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
