import type { Database } from '../../db/database.ts';
import { runInTransaction } from '../../db/transaction.ts';
import { ApiError, createFieldError, createNotFoundError } from '../../domain/apiError.ts';
import type { Language } from '../../domain/language.ts';
import { cancelLinkMail } from '../../mail/repository.ts';
import { updatePasswordHash } from '../auth/accountRepository.ts';
import { limitPasswordAttempts } from '../auth/attemptLimits.ts';
import type { AccountContext, CallerContext } from '../auth/callerService.ts';
import { findActiveMemberships, type Membership } from '../auth/membershipRepository.ts';
import { hashPassword, verifyPassword } from '../auth/passwordHash.ts';
import type { AuthTokens } from '../auth/schemas.ts';
import { startAuthSession } from '../auth/sessionService.ts';

import {
  deleteOtherAuthSessions,
  lockSessionAccount,
  updateAccountLanguage,
} from './repository.ts';
import type { ChangePasswordBody, MembershipList } from './schemas.ts';

function replacePassword(
  { caller, dependencies }: AccountContext,
  { currentPassword, newPassword }: ChangePasswordBody,
): Promise<void> {
  const { accountId } = caller;
  return runInTransaction(dependencies.pool, async (db) => {
    const { passwordHash } = await lockSessionAccount(db, caller);
    if (!(await verifyPassword(currentPassword, passwordHash))) {
      // Not a 401, which would make the app refresh its tokens and then sign out.
      throw createFieldError('WRONG_PASSWORD', 'currentPassword', 'currentPassword is incorrect');
    }
    await updatePasswordHash(db, accountId, await hashPassword(newPassword));
    await deleteOtherAuthSessions(db, caller);
    await cancelLinkMail(db, { kind: 'reset', accountId, orgId: null });
  });
}

export async function changePassword(
  context: AccountContext,
  body: ChangePasswordBody,
  clientIp: string,
): Promise<void> {
  const { caller, dependencies } = context;
  const { email } = await runInTransaction(dependencies.pool, (db) =>
    lockSessionAccount(db, caller),
  );
  await limitPasswordAttempts(dependencies, { email, clientIp }, () =>
    replacePassword(context, body),
  );
}

export function setAccountLanguage(
  { caller, dependencies }: AccountContext,
  language: Language,
): Promise<void> {
  return runInTransaction(dependencies.pool, (db) =>
    updateAccountLanguage(db, caller.accountId, language),
  );
}

async function findAcceptedMemberships(db: Database, accountId: string): Promise<Membership[]> {
  const memberships = await findActiveMemberships(db, accountId);
  return memberships.filter(({ acceptedAt }) => acceptedAt !== null);
}

export async function listMemberships({ db, caller }: CallerContext): Promise<MembershipList> {
  const memberships = await findAcceptedMemberships(db, caller.accountId);
  return {
    memberships: memberships
      .map(({ orgId, organisationName, role }) => ({
        orgId,
        organisationName,
        role,
        current: orgId === db.orgId,
      }))
      .sort((first, second) => first.organisationName.localeCompare(second.organisationName, 'en')),
  };
}

/** The current auth session stays valid, so that a lost reply does not sign the person out. */
export function switchOrganisation(
  { caller, dependencies }: AccountContext,
  orgId: string,
): Promise<AuthTokens> {
  return runInTransaction(dependencies.pool, async (db) => {
    const { authenticatedAt } = await lockSessionAccount(db, caller);
    const memberships = await findAcceptedMemberships(db, caller.accountId);
    const membership = memberships.find((candidate) => candidate.orgId === orgId);
    if (!membership) throw createNotFoundError('Organisation', orgId);

    const { memberId, sessionsRevokedAt } = membership;
    if (sessionsRevokedAt && authenticatedAt <= sessionsRevokedAt) {
      throw new ApiError(
        'SIGN_IN_REQUIRED',
        `Member (${memberId}) was signed out everywhere after the caller signed in`,
      );
    }
    return startAuthSession(dependencies, db, membership, authenticatedAt);
  });
}
