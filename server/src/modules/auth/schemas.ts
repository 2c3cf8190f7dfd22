import { z } from 'zod';

import { MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH } from '../../domain/limits.ts';
import { emailSchema } from '../../http/fieldSchemas.ts';

const secretTokenSchema = z.string().trim().min(1).max(200);

// Keyboards differ in how they encode accented letters, so passwords are compared in NFC.
export const passwordSchema = z.string().normalize().min(1).max(MAX_PASSWORD_LENGTH);
export const newPasswordSchema = z
  .string()
  .normalize()
  .min(MIN_PASSWORD_LENGTH)
  .max(MAX_PASSWORD_LENGTH);

export const credentialsSchema = z.object({ email: emailSchema, password: passwordSchema });
export type Credentials = z.infer<typeof credentialsSchema>;

export const refreshTokenBodySchema = z.object({ refreshToken: secretTokenSchema });
export const forgotPasswordBodySchema = z.object({ email: emailSchema });
export const emailTokenBodySchema = z.object({ token: secretTokenSchema });

export const setPasswordBodySchema = emailTokenBodySchema.extend({ password: newPasswordSchema });
export type SetPasswordBody = z.infer<typeof setPasswordBodySchema>;

export const authTokensSchema = z
  .object({ accessToken: z.string(), refreshToken: z.string() })
  .meta({ id: 'AuthTokens' });
export type AuthTokens = z.infer<typeof authTokensSchema>;

export const emailLinkSchema = z
  .object({
    email: z.string(),
    organisationName: z.string().nullable().describe('The inviting organisation; null for a reset'),
    requiresCurrentPassword: z
      .boolean()
      .describe('The invited account already has a password, and accepts with it'),
  })
  .meta({ id: 'EmailLink' });
export type EmailLink = z.infer<typeof emailLinkSchema>;
