import { hash, verify } from '@node-rs/argon2';

/** The library's default algorithm is argon2id. */
export function hashPassword(password: string): Promise<string> {
  return hash(password);
}

/** Takes the same time without a `passwordHash`, so that timing does not reveal unknown addresses. */
export async function verifyPassword(
  password: string,
  passwordHash: string | null | undefined,
): Promise<boolean> {
  if (passwordHash) return verify(passwordHash, password);
  await hashPassword(password);
  return false;
}
