import { z } from 'zod';

import { dateRangeSchema, dateSchema, idSchema } from '../../http/fieldSchemas.ts';
import { deliverySummarySchema } from '../deliveries/schemas.ts';
import { figuresSchema, wageShareSchema } from '../finance/summarySchemas.ts';
import { shiftSchema } from '../shifts/schemas.ts';

export const MAX_LISTED_DELIVERY_COUNT = 5;
export const MAX_LISTED_SHIFT_COUNT = 100;

const setupProgressSchema = z
  .object({
    hasStore: z.boolean(),
    hasTeamMember: z.boolean().describe('The organisation has a second member, invited or joined'),
    hasShift: z.boolean(),
    hasDelivery: z.boolean(),
    hasFinanceEntry: z.boolean(),
  })
  .meta({ id: 'SetupProgress' });
export type SetupProgress = z.infer<typeof setupProgressSchema>;

const deliveryGroupSchema = z
  .object({
    totalCount: z.int(),
    items: z.array(deliverySummarySchema).describe(`The newest ${MAX_LISTED_DELIVERY_COUNT}`),
  })
  .meta({ id: 'DashboardDeliveries' });
export type DeliveryGroup = z.infer<typeof deliveryGroupSchema>;

const missingSalesSchema = z
  .object({
    storeId: idSchema,
    storeName: z.string(),
    dates: z
      .array(dateSchema)
      .describe('Those of the seven days before today that no sale covers, oldest first'),
  })
  .meta({ id: 'MissingSales' });
export type MissingSales = z.infer<typeof missingSalesSchema>;

const dashboardStoreSchema = z
  .object({
    storeId: idSchema,
    storeName: z.string(),
    archived: z.boolean(),
    profit: z.string().describe("This week's profit"),
    openShifts: z
      .array(shiftSchema.pick({ id: true, memberId: true, memberName: true, clockIn: true }))
      .describe('Who is in now, earliest first'),
    submittedDeliveryCount: z.int(),
  })
  .meta({ id: 'DashboardStore' });
export type DashboardStore = z.infer<typeof dashboardStoreSchema>;

export const dashboardSchema = z
  .object({
    date: dateSchema.describe('The earliest current date among the active stores'),
    week: dateRangeSchema,
    totals: figuresSchema,
    wageSharePercent: wageShareSchema,
    openShiftCount: z.int(),
    staleShifts: z
      .array(shiftSchema)
      .describe(`The newest ${MAX_LISTED_SHIFT_COUNT} open or closed shifts that need attention`),
    submittedDeliveries: deliveryGroupSchema,
    recentDiscrepancies: deliveryGroupSchema,
    missingSales: z.array(missingSalesSchema),
    stores: z
      .array(dashboardStoreSchema)
      .describe('By name. Omits archived stores without activity'),
    setupProgress: setupProgressSchema,
  })
  .meta({ id: 'Dashboard' });
export type Dashboard = z.infer<typeof dashboardSchema>;
