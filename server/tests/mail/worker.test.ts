import { expect, onTestFinished } from 'vitest';

import { createDatabase } from '../../src/db/database.ts';
import { startMailWorker } from '../../src/mail/worker.ts';
import { receiveMail, test } from '../support/apiTest.ts';
import {
  inspectLink,
  queueInvitation,
  receiveInvitation,
  requestLinkMail,
  requestReset,
  setPassword,
} from '../support/auth.ts';
import { runConcurrently } from '../support/concurrency.ts';
import { deactivateMember } from '../support/revocation.ts';

const OUTAGE_ERROR = new Error('SMTP connection refused');

function waitForQueueState(server, email, expectedState) {
  const findQueuedMail = () =>
    createDatabase(server.pool).queryFirstRow(
      `SELECT status, failure_count AS failureCount, next_attempt_at AS nextAttemptAt
       FROM mail_queue JOIN accounts ON accounts.id = mail_queue.account_id
       WHERE accounts.email = :email`,
      { email },
    );
  return expect.poll(findQueuedMail).toMatchObject(expectedState);
}

async function inviteDuringOutage(server, organisation) {
  server.mailer.sendError = OUTAGE_ERROR;
  const member = await queueInvitation(organisation);
  await waitForQueueState(server, member.email, { status: 'pending', failureCount: 1 });
  return member;
}

test('sends a valid invitation when SMTP returns after an outage', async ({
  server,
  timeSource,
  organisation,
}) => {
  const { email } = await inviteDuringOutage(server, organisation);

  server.mailer.sendError = undefined;
  timeSource.advanceClock(1000);

  const { token } = await receiveMail(server, email);
  expect((await setPassword(server, token)).status).toBe(200);
});

test("starts a link's lifetime when its mail is sent", async ({
  server,
  timeSource,
  organisation,
}) => {
  const { email } = await inviteDuringOutage(server, organisation);
  server.mailer.sendError = undefined;
  timeSource.setTime('2026-11-05T09:00:00Z');
  const { token } = await receiveMail(server, email);

  timeSource.setTime('2026-11-12T08:59:00Z');

  expect((await inspectLink(server, token)).status).toBe(200);
});

test('doubles the retry delay after a second failure', async ({
  server,
  timeSource,
  organisation,
}) => {
  const { email } = await inviteDuringOutage(server, organisation);

  timeSource.setTime('2026-11-02T09:00:01Z');

  await waitForQueueState(server, email, {
    failureCount: 2,
    nextAttemptAt: new Date('2026-11-02T09:00:03Z'),
  });
});

test('stops retrying a reset mail after an hour', async ({ server, timeSource, employee }) => {
  server.mailer.sendError = OUTAGE_ERROR;
  await requestReset(server, employee.email);
  await waitForQueueState(server, employee.email, { status: 'pending', failureCount: 1 });

  timeSource.setTime('2026-11-02T10:00:00Z');

  await waitForQueueState(server, employee.email, { status: 'failed' });
});

test('does not retry a rejected recipient', async ({ server, organisation }) => {
  server.mailer.sendError = Object.assign(new Error('Unknown user'), {
    command: 'RCPT TO',
    responseCode: 550,
  });

  const { email } = await queueInvitation(organisation);

  await waitForQueueState(server, email, { status: 'failed', failureCount: 1 });
});

test('does not send the queued invitation of a deactivated member', async ({
  server,
  timeSource,
  organisation,
}) => {
  const member = await inviteDuringOutage(server, organisation);
  await deactivateMember(organisation, member);

  server.mailer.sendError = undefined;
  timeSource.advanceClock(1000);

  await waitForQueueState(server, member.email, { status: 'failed' });
  expect(server.mailer.messages.map(({ to }) => to)).not.toContain(member.email);
});

test('sends each mail once when two workers run', async ({ server, organisation }) => {
  const secondWorker = startMailWorker(server);
  onTestFinished(() => secondWorker.stop());

  const members = await runConcurrently(20, () => queueInvitation(organisation));

  for (const { email } of members) {
    await waitForQueueState(server, email, { status: 'sent' });
    expect(server.mailer.messages.filter(({ to }) => to === email)).toHaveLength(1);
  }
});

test('a new reset link cancels the old one', async ({ server, employee }) => {
  const oldMail = await requestLinkMail(server, employee.email);

  const newMail = await requestLinkMail(server, employee.email);

  expect((await inspectLink(server, oldMail.token)).body.code).toBe('INVALID_LINK');
  expect((await inspectLink(server, newMail.token)).status).toBe(200);
});

test('a new invitation link cancels the old one', async ({ server, organisation }) => {
  const { email, token } = await receiveInvitation(organisation);

  await requestLinkMail(server, email);

  expect((await inspectLink(server, token)).body.code).toBe('INVALID_LINK');
});

test("stores only the SHA-256 digest of a link's token", async ({ server, organisation }) => {
  const { token } = await receiveInvitation(organisation);

  const rows = await createDatabase(server.pool).queryRows(
    'SELECT * FROM email_tokens WHERE token_hash = SHA2(:token, 256)',
    { token },
  );

  expect(rows).toHaveLength(1);
  expect(JSON.stringify(rows)).not.toContain(token);
});
