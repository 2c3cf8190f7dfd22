import { webcrypto } from 'node:crypto';

import { jwtVerify, SignJWT } from 'jose';
import { z } from 'zod';

import { ALL_ROLES } from '../../domain/access.ts';
import { ApiError } from '../../domain/apiError.ts';
import { addToInstant } from '../../domain/storeTime.ts';

const ALGORITHM = 'HS256';
const KEY_ALGORITHM = { name: 'HMAC', hash: 'SHA-256' };
const ACCESS_TOKEN_LIFETIME = { minutes: 15 };

/** `sub` is the member id and `sid` the auth session id. */
const claimsSchema = z.object({
  sub: z.uuid(),
  orgId: z.uuid(),
  role: z.enum(ALL_ROLES),
  sid: z.uuid(),
});
type AccessTokenClaims = z.infer<typeof claimsSchema>;

const keysBySecret = new Map<string, Promise<webcrypto.CryptoKey>>();

/** Given the secret's bytes, jose would import them as a key on every request. */
function getSigningKey(secret: string): Promise<webcrypto.CryptoKey> {
  const key =
    keysBySecret.get(secret) ??
    webcrypto.subtle.importKey('raw', Buffer.from(secret), KEY_ALGORITHM, false, [
      'sign',
      'verify',
    ]);
  keysBySecret.set(secret, key);
  return key;
}

export async function signAccessToken(
  claims: AccessTokenClaims,
  secret: string,
  now: Date,
): Promise<string> {
  return new SignJWT(claims)
    .setProtectedHeader({ alg: ALGORITHM })
    .setIssuedAt(now)
    .setExpirationTime(addToInstant(now, ACCESS_TOKEN_LIFETIME))
    .sign(await getSigningKey(secret));
}

export async function verifyAccessToken(
  accessToken: string,
  secret: string,
  now: Date,
): Promise<AccessTokenClaims> {
  try {
    const { payload } = await jwtVerify(accessToken, await getSigningKey(secret), {
      algorithms: [ALGORITHM],
      currentDate: now,
    });
    return claimsSchema.parse(payload);
  } catch {
    throw new ApiError('INVALID_TOKEN', 'accessToken is invalid or expired');
  }
}
