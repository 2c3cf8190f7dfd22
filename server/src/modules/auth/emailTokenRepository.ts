import type { Database } from '../../db/database.ts';

/** What an emailed link is for. Each subject has at most one valid token. */
export type LinkSubject =
  | { kind: 'invitation'; accountId: string; orgId: string }
  | { kind: 'reset'; accountId: string; orgId: null };

export type EmailTokenRow = LinkSubject & { email: string; passwordHash: string | null };

export async function deleteEmailTokens(db: Database, subject: LinkSubject): Promise<void> {
  await db.executeWrite(
    'DELETE FROM email_tokens WHERE account_id = :accountId AND org_id <=> :subjectOrgId',
    { accountId: subject.accountId, subjectOrgId: subject.orgId },
  );
}

export async function replaceEmailToken(
  db: Database,
  subject: LinkSubject,
  token: { tokenHash: string; expiresAt: Date },
): Promise<void> {
  await deleteEmailTokens(db, subject);
  await db.executeWrite(
    `INSERT INTO email_tokens (token_hash, kind, account_id, org_id, expires_at)
     VALUES (:tokenHash, :kind, :accountId, :orgId, :expiresAt)`,
    { ...subject, ...token },
  );
}

/** Locks an unexpired token and its account, so that concurrent uses serialize. */
export function lockEmailToken(
  db: Database,
  tokenHash: string,
  now: Date,
): Promise<EmailTokenRow | undefined> {
  return db.queryFirstRow(
    `SELECT token.kind, token.account_id AS accountId, token.org_id AS orgId,
            accounts.email, accounts.password_hash AS passwordHash
     FROM email_tokens token
     JOIN accounts ON accounts.id = token.account_id
     WHERE token.token_hash = :tokenHash AND token.expires_at > :now
     FOR UPDATE`,
    { tokenHash, now },
  );
}
