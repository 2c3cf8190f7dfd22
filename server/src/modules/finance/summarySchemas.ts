import { z } from 'zod';

import { BUCKET_SIZES } from '../../domain/dateRange.ts';
import { mapFigures } from '../../domain/finance.ts';
import { dateRangeSchema, idSchema, validateDateRange } from '../../http/fieldSchemas.ts';

const percentSchema = z.string().nullable();

export const rangeQuerySchema = dateRangeSchema
  .extend({ store: idSchema.optional() })
  .superRefine(validateDateRange);
export type RangeQuery = z.infer<typeof rangeQuerySchema>;

export const figuresSchema = z.object(mapFigures(() => z.string())).meta({ id: 'FinanceFigures' });

export const wageShareSchema = percentSchema.describe(
  'Wages as a percentage of sales, such as "20.6". Null without sales',
);

export const storeFinanceSchema = z
  .object({
    storeId: idSchema,
    storeName: z.string(),
    archived: z.boolean(),
    ...figuresSchema.shape,
    wageSharePercent: wageShareSchema,
  })
  .meta({ id: 'StoreFinance' });
export type StoreFinance = z.infer<typeof storeFinanceSchema>;

export const wageDetailsSchema = z.object({
  durationMinutes: z.int(),
  hours: z.string().describe('Decimal hours, such as "7.33"'),
  rates: z
    .array(z.object({ hourlyRate: z.string(), durationMinutes: z.int() }))
    .describe('The time worked at each rate, lowest rate first'),
  amount: z.string().describe('Gross pay'),
});
export type WageDetails = z.infer<typeof wageDetailsSchema>;

export const memberWagesSchema = wageDetailsSchema
  .extend({ memberId: idSchema, memberName: z.string() })
  .meta({ id: 'MemberWages' });
export type MemberWages = z.infer<typeof memberWagesSchema>;

const changeSchema = z
  .object({
    amount: z.string().describe('The figure minus that of the previous period'),
    percent: percentSchema.describe('Has the sign of amount. Null if the previous figure is zero'),
  })
  .meta({ id: 'FigureChange' });

const comparedPeriodSchema = dateRangeSchema.extend({ totals: figuresSchema });

const comparisonSchema = z.object({
  currentPeriod: comparedPeriodSchema.describe('The days of the range that have ended'),
  previousPeriod: comparedPeriodSchema.describe('The matching days of the previous range'),
  changes: z.object(mapFigures(() => changeSchema)),
});
export type FinanceComparison = z.infer<typeof comparisonSchema>;

const chartBucketSchema = dateRangeSchema.extend(figuresSchema.shape).meta({ id: 'ChartBucket' });
export type ChartBucket = z.infer<typeof chartBucketSchema>;

export const summarySchema = z
  .object({
    totals: figuresSchema,
    wageSharePercent: wageShareSchema,
    comparison: comparisonSchema
      .nullable()
      .describe('Null until the first day of the range has ended'),
    stores: z.array(storeFinanceSchema).describe('By name. Omits archived stores without activity'),
    memberWages: z.array(memberWagesSchema).describe('By name'),
    chartBucketSize: z.enum(BUCKET_SIZES),
    chartSeries: z.array(chartBucketSchema).describe('Covers the range and adds up to totals'),
    excludedWeeklyEntryCount: z.int().describe('Weekly entries that a one-day range leaves out'),
    excludedOpenShiftCount: z.int(),
    needsAttentionShiftCount: z.int().describe('Shifts in the wages that need attention'),
  })
  .meta({ id: 'FinanceSummary' });
export type FinanceSummary = z.infer<typeof summarySchema>;
