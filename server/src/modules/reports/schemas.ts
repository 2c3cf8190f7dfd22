import { z } from 'zod';

import { csvOptionsSchema } from '../../http/csvFile.ts';
import { dateSchema, idSchema } from '../../http/fieldSchemas.ts';
import { createCursorSchema, createPageSchema, limitSchema } from '../../http/pagination.ts';
import { deliveryQuerySchema, deliverySummarySchema } from '../deliveries/schemas.ts';
import {
  memberWagesSchema,
  rangeQuerySchema,
  wageDetailsSchema,
} from '../finance/summarySchemas.ts';
import { shiftQuerySchema, shiftSchema } from '../shifts/schemas.ts';

const STATUS_DESCRIPTION = 'Restricts the rows, but not the totals';

const reportQuerySchema = rangeQuerySchema.safeExtend({
  ...csvOptionsSchema.shape,
  limit: limitSchema,
});

export const attendanceQuerySchema = reportQuerySchema.safeExtend({
  status: shiftQuerySchema.shape.status.describe(STATUS_DESCRIPTION),
  cursor: shiftQuerySchema.shape.cursor,
});
export type AttendanceQuery = z.infer<typeof attendanceQuerySchema>;

const attendanceTotalsSchema = z.object({
  durationMinutes: z.int().describe('Excludes open shifts'),
  shiftCount: z.int(),
  openCount: z.int(),
  unconfirmedCount: z.int().describe('Closed shifts that nobody has confirmed'),
  confirmableCount: z
    .int()
    .describe('The shifts that confirmDay would confirm for this caller and store filter'),
});

const attendanceDaySchema = attendanceTotalsSchema
  .extend({ workDate: dateSchema })
  .meta({ id: 'AttendanceDay' });
export type AttendanceDay = z.infer<typeof attendanceDaySchema>;

export const attendanceReportSchema = createPageSchema(shiftSchema)
  .extend({
    totals: attendanceTotalsSchema,
    days: z.array(attendanceDaySchema).describe('Each work date of the whole range, newest first'),
  })
  .meta({ id: 'AttendanceReport' });
export type AttendanceReport = z.infer<typeof attendanceReportSchema>;

export const deliveryReportQuerySchema = reportQuerySchema.safeExtend({
  status: deliveryQuerySchema.shape.status.describe(STATUS_DESCRIPTION),
  cursor: deliveryQuerySchema.shape.cursor,
});
export type DeliveryReportQuery = z.infer<typeof deliveryReportQuerySchema>;

const deliveryTotalsSchema = z.object({
  deliveryCount: z.int(),
  submittedCount: z.int(),
  verifiedCount: z.int(),
  discrepancyCount: z.int().describe('Deliveries whose status is discrepancy'),
  lineCount: z.int(),
});
export type DeliveryTotals = z.infer<typeof deliveryTotalsSchema>;

export const deliveryReportSchema = createPageSchema(deliverySummarySchema)
  .extend({ totals: deliveryTotalsSchema })
  .meta({ id: 'DeliveryReport' });
export type DeliveryReport = z.infer<typeof deliveryReportSchema>;

export const payrollQuerySchema = reportQuerySchema.safeExtend({
  cursor: createCursorSchema(z.object({ memberId: idSchema })),
});
export type PayrollQuery = z.infer<typeof payrollQuerySchema>;

const payrollMemberSchema = z
  .object({
    ...memberWagesSchema.shape,
    email: z.string(),
    stores: z.array(wageDetailsSchema.extend({ storeId: idSchema, storeName: z.string() })),
  })
  .meta({ id: 'PayrollMember' });
export type PayrollMember = z.infer<typeof payrollMemberSchema>;

export const payrollReportSchema = createPageSchema(payrollMemberSchema)
  .extend({ totals: wageDetailsSchema.omit({ rates: true }).extend({ memberCount: z.int() }) })
  .meta({ id: 'PayrollReport' });
export type PayrollReport = z.infer<typeof payrollReportSchema>;
