import type { Database } from '../../db/database.ts';
import { runInTransaction } from '../../db/transaction.ts';
import type { Dependencies } from '../../dependencies.ts';
import { ApiError, createFieldError } from '../../domain/apiError.ts';
import { hashToken } from '../../domain/secretToken.ts';
import { enqueueMail } from '../../mail/repository.ts';

import { findAccountByEmail, updatePasswordHash } from './accountRepository.ts';
import {
  clearPasswordAttempts,
  countResetRequest,
  limitPasswordAttempts,
} from './attemptLimits.ts';
import { deleteEmailTokens, lockEmailToken, type EmailTokenRow } from './emailTokenRepository.ts';
import {
  findActiveMembership,
  findActiveMemberships,
  type Membership,
} from './membershipRepository.ts';
import { hashPassword, verifyPassword } from './passwordHash.ts';
import type { AuthTokens, EmailLink, SetPasswordBody } from './schemas.ts';
import { deleteAccountAuthSessions } from './sessionRepository.ts';
import { signInToLastMembership, startAuthSession } from './sessionService.ts';

/** Queues a reset link or, for an account without a password, its invitations again. */
export async function requestPasswordReset(
  dependencies: Dependencies,
  email: string,
  clientIp: string,
): Promise<void> {
  await countResetRequest(dependencies, { email, clientIp });
  const now = dependencies.timeSource.getCurrentTime();

  await runInTransaction(dependencies.pool, async (db) => {
    const account = await findAccountByEmail(db, email);
    if (!account) return;

    if (account.passwordHash) {
      await enqueueMail(db, { kind: 'reset', accountId: account.id, orgId: null }, now);
      return;
    }
    for (const { accountId, orgId } of await findActiveMemberships(db, account.id)) {
      await enqueueMail(db, { kind: 'invitation', accountId, orgId }, now);
    }
  });
}

/** Returns the token's row and, for an invitation, the invited membership. */
async function resolveEmailToken(
  { timeSource }: Dependencies,
  db: Database,
  token: string,
): Promise<EmailTokenRow & { membership?: Membership }> {
  const emailToken = await lockEmailToken(db, hashToken(token), timeSource.getCurrentTime());
  if (!emailToken) throw new ApiError('INVALID_LINK', 'token is unknown, expired or already used');
  if (emailToken.kind === 'reset') return emailToken;

  const membership = await findActiveMembership(db, emailToken.accountId, emailToken.orgId);
  if (!membership) throw new ApiError('NO_BUSINESS_ACCOUNT', 'The invited member is deactivated');
  return { ...emailToken, membership };
}

export function inspectEmailLink(dependencies: Dependencies, token: string): Promise<EmailLink> {
  return runInTransaction(dependencies.pool, async (db) => {
    const { kind, email, passwordHash, membership } = await resolveEmailToken(
      dependencies,
      db,
      token,
    );
    return {
      email,
      organisationName: membership?.organisationName ?? null,
      requiresCurrentPassword: kind === 'invitation' && passwordHash !== null,
    };
  });
}

async function consumeEmailToken(
  dependencies: Dependencies,
  { token, password }: SetPasswordBody,
): Promise<AuthTokens> {
  const { account, tokens } = await runInTransaction(dependencies.pool, async (db) => {
    const emailToken = await resolveEmailToken(dependencies, db, token);
    const { kind, accountId, membership } = emailToken;
    let { passwordHash } = emailToken;

    if (kind === 'reset' || passwordHash === null) {
      passwordHash = await hashPassword(password);
      await updatePasswordHash(db, accountId, passwordHash);
      await deleteAccountAuthSessions(db, accountId);
    } else if (!(await verifyPassword(password, passwordHash))) {
      const message = "password must be the invited account's current password";
      throw createFieldError('INVALID_CREDENTIALS', 'password', message);
    }
    await deleteEmailTokens(db, emailToken);
    return {
      account: { id: accountId, passwordHash },
      tokens: membership && (await startAuthSession(dependencies, db, membership)),
    };
  });

  // A reset commits before the sign-in, so it also holds for an account that cannot sign in now.
  return tokens ?? signInToLastMembership(dependencies, account);
}

export async function setPassword(
  dependencies: Dependencies,
  body: SetPasswordBody,
  clientIp: string,
): Promise<AuthTokens> {
  const { email, requiresCurrentPassword } = await inspectEmailLink(dependencies, body.token);
  if (requiresCurrentPassword) {
    return limitPasswordAttempts(dependencies, { email, clientIp }, () =>
      consumeEmailToken(dependencies, body),
    );
  }
  // The failed sign-ins that led to a reset must not block the new password.
  await clearPasswordAttempts(dependencies, email);
  return consumeEmailToken(dependencies, body);
}
