import { z } from 'zod';

import { idSchema, nameSchema } from '../../http/fieldSchemas.ts';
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
