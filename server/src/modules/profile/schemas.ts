import { z } from 'zod';

import { idSchema, instantSchema } from '../../http/fieldSchemas.ts';
import { roleSchema } from '../members/schemas.ts';
import { organisationSchema } from '../organisations/schemas.ts';
import { shiftSchema } from '../shifts/schemas.ts';

export const profileSchema = z
  .object({
    member: z.object({
      id: idSchema,
      email: z.string(),
      displayName: z.string(),
      role: roleSchema,
      storeIds: z.array(idSchema),
    }),
    organisation: organisationSchema,
    openShift: z.union([shiftSchema, z.null()]),
    serverTime: instantSchema.describe("Lets the app correct for an error in the phone's clock"),
  })
  .meta({ id: 'Profile' });
export type Profile = z.infer<typeof profileSchema>;
