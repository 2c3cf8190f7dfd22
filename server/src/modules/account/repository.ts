import type { Database } from '../../db/database.ts';
import type { Caller } from '../../domain/access.ts';
import { ApiError } from '../../domain/apiError.ts';
import type { Language } from '../../domain/language.ts';

interface SessionAccount {
  email: string;
  passwordHash: string | null;
  /** When the password was entered for the auth session, or for the one it was switched from. */
  authenticatedAt: Date;
}

/** Locks the caller's account and auth session, so that a concurrent password reset serializes. */
export async function lockSessionAccount(db: Database, caller: Caller): Promise<SessionAccount> {
  const { accountId, authSessionId } = caller;
  const account = await db.queryFirstRow<SessionAccount>(
    `SELECT STRAIGHT_JOIN accounts.email, accounts.password_hash AS passwordHash,
            session.created_at AS authenticatedAt
     FROM accounts
     JOIN auth_sessions session ON session.account_id = accounts.id
     WHERE accounts.id = :accountId AND session.id = :authSessionId
     FOR UPDATE`,
    { accountId, authSessionId },
  );
  if (!account) throw new ApiError('INVALID_TOKEN', `Auth session (${authSessionId}) has ended`);
  return account;
}

export async function deleteOtherAuthSessions(
  db: Database,
  { accountId, authSessionId }: Caller,
): Promise<void> {
  await db.executeWrite(
    'DELETE FROM auth_sessions WHERE account_id = :accountId AND id <> :authSessionId',
    { accountId, authSessionId },
  );
}

export async function updateAccountLanguage(
  db: Database,
  accountId: string,
  language: Language,
): Promise<void> {
  await db.executeWrite('UPDATE accounts SET language = :language WHERE id = :accountId', {
    accountId,
    language,
  });
}
