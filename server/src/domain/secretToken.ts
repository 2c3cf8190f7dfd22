import { createHash, randomBytes } from 'node:crypto';

/** Returns 256 random bits, for a refresh token, an email token or a kiosk credential. */
export function generateSecretToken(): string {
  return randomBytes(32).toString('base64url');
}

/** The database stores only this digest, so a dump contains no usable credential. */
export function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('hex');
}
