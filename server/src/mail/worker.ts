import { startPeriodicTask, type BackgroundTask } from '../backgroundTask.ts';
import { createDatabase } from '../db/database.ts';
import { runInTransaction } from '../db/transaction.ts';
import type { Dependencies } from '../dependencies.ts';
import { generateSecretToken, hashToken } from '../domain/secretToken.ts';
import { addToInstant } from '../domain/storeTime.ts';
import { replaceEmailToken } from '../modules/auth/emailTokenRepository.ts';
import { findActiveMembership } from '../modules/auth/membershipRepository.ts';

import { buildLinkMessage } from './linkMessage.ts';
import { isRecipientRejected } from './mailer.ts';
import { lockDueMail, updateMailAttemptState, type QueuedMail } from './repository.ts';

const POLL_INTERVAL_MS = 250;
const LINK_LIFETIMES = { invitation: { days: 7 }, reset: { hours: 1 } };
/** If a process dies while sending, its mail is due again after this time. */
const CLAIM_DURATION = { minutes: 2 };
const MAX_RETRY_DELAY_SECONDS = 60;

function claimDueMail({ pool, timeSource }: Dependencies): Promise<QueuedMail | undefined> {
  const now = timeSource.getCurrentTime();
  return runInTransaction(pool, async (db) => {
    const mail = await lockDueMail(db, now);
    const nextAttemptAt = addToInstant(now, CLAIM_DURATION);
    if (mail) await updateMailAttemptState(db, { ...mail, nextAttemptAt });
    return mail;
  });
}

/** Sends the mail with a new token, and returns its final status. */
async function sendLinkMail(
  { config, pool, mailer, timeSource }: Dependencies,
  mail: QueuedMail,
): Promise<'sent' | 'failed'> {
  const membership = mail.orgId
    ? await findActiveMembership(createDatabase(pool), mail.accountId, mail.orgId)
    : undefined;
  if (mail.kind === 'invitation' && !membership) return 'failed';

  const token = generateSecretToken();
  const expiresAt = addToInstant(timeSource.getCurrentTime(), LINK_LIFETIMES[mail.kind]);
  await runInTransaction(pool, (db) =>
    replaceEmailToken(db, mail, { tokenHash: hashToken(token), expiresAt }),
  );
  await mailer.sendMail(
    buildLinkMessage({
      to: mail.email,
      language: mail.language,
      publicUrl: config.PUBLIC_URL,
      token,
      membership,
    }),
  );
  return 'sent';
}

/** Schedules a retry with exponential backoff, for as long as the link itself would have lasted. */
function scheduleRetry(mail: QueuedMail, error: unknown, now: Date): QueuedMail {
  const isPastDeadline = now >= addToInstant(mail.createdAt, LINK_LIFETIMES[mail.kind]);
  const delaySeconds = Math.min(2 ** mail.failureCount, MAX_RETRY_DELAY_SECONDS);
  return {
    ...mail,
    status: isPastDeadline || isRecipientRejected(error) ? 'failed' : 'pending',
    failureCount: mail.failureCount + 1,
    nextAttemptAt: addToInstant(now, { seconds: delaySeconds }),
  };
}

/** Sends due mail until none is left or an attempt fails. */
async function sendDueMail(dependencies: Dependencies, stopSignal: AbortSignal): Promise<void> {
  const { pool, logger, timeSource } = dependencies;
  const db = createDatabase(pool);
  while (!stopSignal.aborted) {
    const mail = await claimDueMail(dependencies);
    if (!mail) return;
    try {
      await updateMailAttemptState(db, { ...mail, status: await sendLinkMail(dependencies, mail) });
    } catch (error) {
      logger.warn({ err: error, mailId: mail.id }, 'Sending mail failed');
      await updateMailAttemptState(db, scheduleRetry(mail, error, timeSource.getCurrentTime()));
      return;
    }
  }
}

export function startMailWorker(dependencies: Dependencies): BackgroundTask {
  const { logger } = dependencies;
  return startPeriodicTask({ name: 'mail', intervalMs: POLL_INTERVAL_MS, logger }, (stopSignal) =>
    sendDueMail(dependencies, stopSignal),
  );
}
