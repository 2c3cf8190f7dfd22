import type { Database } from '../../db/database.ts';
import { generateId } from '../../db/ids.ts';
import { DEFAULT_LANGUAGE, type Language } from '../../domain/language.ts';

export interface Account {
  id: string;
  email: string;
  passwordHash: string | null;
}

export function findAccountByEmail(db: Database, email: string): Promise<Account | undefined> {
  return db.queryFirstRow(
    'SELECT id, email, password_hash AS passwordHash FROM accounts WHERE email = :email',
    { email },
  );
}

/** Returns the account of `email`, which is created with `language` and no password if it is new. */
export async function upsertAccount(
  db: Database,
  email: string,
  now: Date,
  language: Language = DEFAULT_LANGUAGE,
): Promise<Account> {
  await db.executeWrite(
    `INSERT INTO accounts (id, email, language, created_at) VALUES (:id, :email, :language, :now)
     ON DUPLICATE KEY UPDATE id = id`,
    { id: generateId(), email, language, now },
  );
  const account = await findAccountByEmail(db, email);
  if (!account) throw new Error('The upserted account row is missing');
  return account;
}

/** Locks the account, so that its password cannot change before the transaction ends. */
export async function lockPasswordHash(db: Database, accountId: string): Promise<string | null> {
  const account = await db.queryFirstRow<Pick<Account, 'passwordHash'>>(
    'SELECT password_hash AS passwordHash FROM accounts WHERE id = :accountId FOR UPDATE',
    { accountId },
  );
  return account?.passwordHash ?? null;
}

export async function updatePasswordHash(
  db: Database,
  accountId: string,
  passwordHash: string,
): Promise<void> {
  await db.executeWrite('UPDATE accounts SET password_hash = :passwordHash WHERE id = :accountId', {
    accountId,
    passwordHash,
  });
}
