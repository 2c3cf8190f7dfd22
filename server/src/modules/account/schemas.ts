import { z } from 'zod';

import { idSchema } from '../../http/fieldSchemas.ts';
import { newPasswordSchema, passwordSchema } from '../auth/schemas.ts';
import { languageSchema, roleSchema } from '../members/schemas.ts';

export const changePasswordBodySchema = z.object({
  currentPassword: passwordSchema,
  newPassword: newPasswordSchema,
});
export type ChangePasswordBody = z.infer<typeof changePasswordBodySchema>;

const membershipSchema = z
  .object({
    orgId: idSchema,
    organisationName: z.string(),
    role: roleSchema,
    current: z.boolean().describe('The caller is signed in to this membership'),
  })
  .meta({ id: 'Membership' });

export const membershipListSchema = z.object({ memberships: z.array(membershipSchema) });
export type MembershipList = z.infer<typeof membershipListSchema>;

export const switchOrganisationBodySchema = z.object({ orgId: idSchema });

export const accountLanguageBodySchema = z.object({ language: languageSchema });
