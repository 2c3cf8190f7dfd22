import type { Database } from '../db/database.ts';
import type { Language } from '../domain/language.ts';
import { deleteEmailTokens, type LinkSubject } from '../modules/auth/emailTokenRepository.ts';

interface MailAttemptState {
  id: number;
  status: 'pending' | 'sent' | 'failed';
  failureCount: number;
  nextAttemptAt: Date;
}

export type QueuedMail = LinkSubject &
  MailAttemptState & { email: string; language: Language; createdAt: Date };

/** Queues a link mail in the caller's transaction. The worker creates its token when sending. */
export async function enqueueMail(db: Database, subject: LinkSubject, now: Date): Promise<void> {
  await db.executeWrite(
    `INSERT INTO mail_queue (kind, account_id, org_id, next_attempt_at, created_at)
     VALUES (:kind, :accountId, :orgId, :now, :now)`,
    { ...subject, now },
  );
}

/** Invalidates the subject's link, and removes its mail so that the worker creates no new one. */
export async function cancelLinkMail(db: Database, subject: LinkSubject): Promise<void> {
  await db.executeWrite(
    'DELETE FROM mail_queue WHERE account_id = :accountId AND org_id <=> :subjectOrgId',
    { accountId: subject.accountId, subjectOrgId: subject.orgId },
  );
  await deleteEmailTokens(db, subject);
}

/** Locks the mail that has been due longest, skipping those that other processes have locked. */
export function lockDueMail(db: Database, now: Date): Promise<QueuedMail | undefined> {
  return db.queryFirstRow(
    `SELECT id, kind, account_id AS accountId, org_id AS orgId, status,
            failure_count AS failureCount, next_attempt_at AS nextAttemptAt, created_at AS createdAt,
            (SELECT email FROM accounts WHERE accounts.id = mail_queue.account_id) AS email,
            (SELECT language FROM accounts WHERE accounts.id = mail_queue.account_id) AS language
     FROM mail_queue
     WHERE status = 'pending' AND next_attempt_at <= :now
     ORDER BY next_attempt_at, id
     LIMIT 1
     FOR UPDATE SKIP LOCKED`,
    { now },
  );
}

export async function updateMailAttemptState(db: Database, state: MailAttemptState): Promise<void> {
  await db.executeWrite(
    `UPDATE mail_queue
     SET status = :status, failure_count = :failureCount, next_attempt_at = :nextAttemptAt
     WHERE id = :id`,
    state,
  );
}
