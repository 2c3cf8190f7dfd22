import { z } from 'zod';

import { idSchema, instantSchema, nameSchema } from '../../http/fieldSchemas.ts';
import { createCursorSchema, createPageSchema, limitSchema } from '../../http/pagination.ts';
import { stationStateSchema } from '../clock/schemas.ts';

const kioskSchema = z
  .object({
    id: idSchema,
    name: z.string(),
    storeId: idSchema,
    storeName: z.string(),
    createdBy: idSchema,
    createdByName: z.string(),
    createdAt: instantSchema,
    lastSeenAt: instantSchema,
    online: z.boolean().describe('lastSeenAt is less than 60 s old'),
  })
  .meta({ id: 'Kiosk' });
export type Kiosk = z.infer<typeof kioskSchema>;

export const kioskPageSchema = createPageSchema(kioskSchema).meta({ id: 'KioskPage' });

export const kioskQuerySchema = z.object({
  store: idSchema.optional(),
  cursor: createCursorSchema(z.object({ id: idSchema })),
  limit: limitSchema,
});
export type KioskQuery = z.infer<typeof kioskQuerySchema>;

export const kioskBodySchema = z.object({ storeId: idSchema, name: nameSchema });
export type KioskBody = z.infer<typeof kioskBodySchema>;

export const createdKioskSchema = kioskSchema
  .extend({
    credential: z.string().describe('The bearer token of the /kiosk routes; returned only once'),
  })
  .meta({ id: 'CreatedKiosk' });
export type CreatedKiosk = z.infer<typeof createdKioskSchema>;

export const kioskStationStateSchema = stationStateSchema
  .extend({ kioskName: z.string(), storeName: z.string() })
  .meta({ id: 'KioskStationState' });
export type KioskStationState = z.infer<typeof kioskStationStateSchema>;
