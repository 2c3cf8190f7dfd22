import { z } from 'zod';

import { idSchema, nameSchema, noteSchema } from '../../http/fieldSchemas.ts';
import { createCursorSchema, createPageSchema, limitSchema } from '../../http/pagination.ts';

export const storeSchema = z
  .object({
    id: idSchema,
    name: z.string(),
    address: z.string(),
    timezone: z.string(),
    archived: z.boolean(),
    storeCode: z.string().describe("The store's label encodes awning:store:<storeCode>"),
    utcOffsetMinutes: z.int().describe("The zone's offset at the time of the request"),
  })
  .meta({ id: 'Store' });
export type Store = z.infer<typeof storeSchema>;

export const storePageSchema = createPageSchema(storeSchema).meta({ id: 'StorePage' });

export const storeQuerySchema = z.object({
  cursor: createCursorSchema(z.object({ name: nameSchema, id: idSchema })),
  limit: limitSchema,
});
export type StoreQuery = z.infer<typeof storeQuerySchema>;

const storeFieldsSchema = z.object({
  name: nameSchema,
  address: noteSchema,
  timezone: nameSchema.describe('A name or an alias from GET /time-zones'),
});

export const newStoreSchema = storeFieldsSchema
  .extend({ id: idSchema.describe('Idempotency key: a repeat updates the stored store') })
  .partial({ id: true, address: true })
  .meta({ id: 'NewStore' });
export type NewStore = z.infer<typeof newStoreSchema>;

export const storeChangesSchema = storeFieldsSchema
  .extend({ archived: z.boolean() })
  .partial()
  .meta({ id: 'StoreChanges' });
export type StoreChanges = z.infer<typeof storeChangesSchema>;

const timezoneSchema = z
  .object({
    name: z.string().describe('The IANA name, such as Europe/London'),
    displayName: z.string().describe('Such as Central European Time'),
    country: z.string().describe('Empty for UTC'),
    cities: z.array(z.string()).describe('The largest cities, largest first'),
    aliases: z.array(z.string()).describe('Other IANA names that a phone may report for the zone'),
    utcOffsetMinutes: storeSchema.shape.utcOffsetMinutes,
  })
  .meta({ id: 'Timezone' });

export const timezoneListSchema = z.object({ timezones: z.array(timezoneSchema) });
export type TimezoneList = z.infer<typeof timezoneListSchema>;
