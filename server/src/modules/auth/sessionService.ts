import { createDatabase, type Database } from '../../db/database.ts';
import { generateId } from '../../db/ids.ts';
import { runInTransaction } from '../../db/transaction.ts';
import type { Dependencies } from '../../dependencies.ts';
import { ApiError } from '../../domain/apiError.ts';
import { generateSecretToken, hashToken } from '../../domain/secretToken.ts';
import { addToInstant } from '../../domain/storeTime.ts';

import { signAccessToken } from './accessToken.ts';
import { findAccountByEmail, lockPasswordHash, type Account } from './accountRepository.ts';
import { limitPasswordAttempts } from './attemptLimits.ts';
import {
  findActiveMembership,
  findActiveMemberships,
  recordSignIn,
  type Membership,
} from './membershipRepository.ts';
import { verifyPassword } from './passwordHash.ts';
import type { AuthTokens, Credentials } from './schemas.ts';
import {
  deleteAuthSession,
  insertAuthSession,
  insertRefreshToken,
  lockRefreshToken,
  recordRefreshTokenUse,
  type RefreshTokenRow,
} from './sessionRepository.ts';

const AUTH_SESSION_IDLE_TIMEOUT = { days: 90 };

interface TokenGrant {
  membership: Membership;
  authSessionId: string;
  parentTokenHash: string | null;
}

async function issueTokens(
  { config, timeSource }: Dependencies,
  db: Database,
  { membership, authSessionId, parentTokenHash }: TokenGrant,
): Promise<AuthTokens> {
  const now = timeSource.getCurrentTime();
  const refreshToken = generateSecretToken();
  const tokenHash = hashToken(refreshToken);
  await insertRefreshToken(db, { tokenHash, authSessionId, parentTokenHash }, now);

  const { memberId, orgId, role } = membership;
  const claims = { sub: memberId, orgId, role, sid: authSessionId };
  return { accessToken: await signAccessToken(claims, config.JWT_SECRET, now), refreshToken };
}

/** `authenticatedAt` is when the person entered their password, if not in this request. */
export async function startAuthSession(
  dependencies: Dependencies,
  db: Database,
  membership: Membership,
  authenticatedAt?: Date,
): Promise<AuthTokens> {
  const now = dependencies.timeSource.getCurrentTime();
  const authSessionId = generateId();
  const expiresAt = addToInstant(now, AUTH_SESSION_IDLE_TIMEOUT);
  await recordSignIn(db, membership, now);
  await insertAuthSession(db, { ...membership, authSessionId, expiresAt }, authenticatedAt ?? now);
  return issueTokens(dependencies, db, { membership, authSessionId, parentTokenHash: null });
}

function createCredentialsError(): ApiError {
  return new ApiError('INVALID_CREDENTIALS', 'email or password is incorrect');
}

/**
 * Starts an auth session for the accepted membership that the account used last. `passwordHash` is
 * the hash that the caller verified; a sign-in that overlaps a password change fails on it.
 */
export function signInToLastMembership(
  dependencies: Dependencies,
  { id: accountId, passwordHash }: Pick<Account, 'id' | 'passwordHash'>,
): Promise<AuthTokens> {
  return runInTransaction(dependencies.pool, async (db) => {
    if ((await lockPasswordHash(db, accountId)) !== passwordHash) throw createCredentialsError();

    const memberships = await findActiveMemberships(db, accountId);
    const membership = memberships.find(({ acceptedAt }) => acceptedAt !== null);
    if (!membership) {
      throw new ApiError('NO_BUSINESS_ACCOUNT', 'The account has no active, accepted membership');
    }
    return startAuthSession(dependencies, db, membership);
  });
}

export async function signIn(
  dependencies: Dependencies,
  { email, password }: Credentials,
  clientIp: string,
): Promise<AuthTokens> {
  const verifiedAccount = await limitPasswordAttempts(
    dependencies,
    { email, clientIp },
    async () => {
      const account = await findAccountByEmail(createDatabase(dependencies.pool), email);
      const isPasswordCorrect = await verifyPassword(password, account?.passwordHash);
      if (!account || !isPasswordCorrect) throw createCredentialsError();
      return account;
    },
  );
  return signInToLastMembership(dependencies, verifiedAccount);
}

/** A token stays valid after its use, in case the reply was lost, until a successor is used. */
function isTokenSuperseded({
  tokenHash,
  parentTokenHash,
  lastUsedTokenHash,
}: RefreshTokenRow): boolean {
  return lastUsedTokenHash !== tokenHash && lastUsedTokenHash !== parentTokenHash;
}

export async function refreshAuthSession(
  dependencies: Dependencies,
  refreshToken: string,
): Promise<AuthTokens> {
  const now = dependencies.timeSource.getCurrentTime();
  const tokens = await runInTransaction(dependencies.pool, async (db) => {
    const token = await lockRefreshToken(db, hashToken(refreshToken));
    if (!token) return undefined;

    const { authSessionId, accountId, orgId, memberId, tokenHash } = token;
    if (token.expiresAt <= now || isTokenSuperseded(token)) {
      // Return instead of throwing, so that the deletion commits.
      await deleteAuthSession(db, authSessionId);
      return undefined;
    }

    const membership = await findActiveMembership(db, accountId, orgId);
    if (!membership)
      throw new ApiError('NO_BUSINESS_ACCOUNT', `Member (${memberId}) is deactivated`);

    await recordRefreshTokenUse(db, token, addToInstant(now, AUTH_SESSION_IDLE_TIMEOUT));
    return issueTokens(dependencies, db, { membership, authSessionId, parentTokenHash: tokenHash });
  });

  if (!tokens)
    throw new ApiError('INVALID_TOKEN', 'refreshToken is unknown, expired or superseded');
  return tokens;
}

export function signOut({ pool }: Dependencies, refreshToken: string): Promise<void> {
  return runInTransaction(pool, async (db) => {
    const token = await lockRefreshToken(db, hashToken(refreshToken));
    if (token) await deleteAuthSession(db, token.authSessionId);
  });
}
