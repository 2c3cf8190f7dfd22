import { z } from 'zod';

import { idSchema, nameSchema } from '../../http/fieldSchemas.ts';

export const currencySchema = z
  .string()
  .trim()
  .toUpperCase()
  .refine((code) => Intl.supportedValuesOf('currency').includes(code), 'must be an ISO 4217 code');

export const organisationSchema = z
  .object({
    id: idSchema,
    name: z.string(),
    currency: z.string(),
    weekStartsOn: z
      .enum({ sunday: 0, monday: 1, tuesday: 2, wednesday: 3, thursday: 4, friday: 5, saturday: 6 })
      .meta({ id: 'Weekday', description: '0 is Sunday' }),
  })
  .meta({ id: 'Organisation' });
export type Organisation = z.infer<typeof organisationSchema>;

export const organisationChangesSchema = z
  .object({ name: nameSchema, weekStartsOn: organisationSchema.shape.weekStartsOn })
  .partial()
  .meta({ id: 'OrganisationChanges' });
export type OrganisationChanges = z.infer<typeof organisationChangesSchema>;
