import { createInterface } from 'node:readline';

import { expect, test } from 'vitest';

import { createSmtpMailer, isRecipientRejected } from '../../src/mail/mailer.ts';
import { startTcpServer } from '../support/tcpServer.ts';

/** Starts an SMTP stub that answers RCPT TO with `recipientReply` and records the received lines. */
async function startSmtpStub(recipientReply) {
  const repliesByCommand = {
    EHLO: '250 OK',
    MAIL: '250 OK',
    RCPT: recipientReply,
    DATA: '354 Continue',
    '.': '250 OK',
  };
  const lines = [];
  const port = await startTcpServer((socket) => {
    socket.write('220 Ready\r\n');
    createInterface({ input: socket }).on('line', (line) => {
      lines.push(line);
      const reply = repliesByCommand[line.split(' ')[0]];
      if (reply) socket.write(`${reply}\r\n`);
    });
  });
  return { port, lines };
}

function sendTestMail(port) {
  const mailer = createSmtpMailer(`smtp://127.0.0.1:${port}`, 'Awning <no-reply@example.com>');
  return mailer.sendMail({
    to: 'sam@example.com',
    subject: 'Hello',
    text: 'Hi',
    html: '<p>Hi</p>',
  });
}

test('sends both parts of a message from the configured sender', async () => {
  const { port, lines } = await startSmtpStub('250 OK');

  await sendTestMail(port);

  expect(lines).toEqual(
    expect.arrayContaining([
      'RCPT TO:<sam@example.com>',
      'From: Awning <no-reply@example.com>',
      'Subject: Hello',
      'Hi',
      '<p>Hi</p>',
    ]),
  );
});

test('classifies a 550 reply to RCPT TO as a rejected recipient', async () => {
  const { port } = await startSmtpStub('550 Unknown user');

  expect(await sendTestMail(port).catch(isRecipientRejected)).toBe(true);
});

test('classifies a 450 reply to RCPT TO as retryable', async () => {
  const { port } = await startSmtpStub('450 Mailbox busy');

  expect(await sendTestMail(port).catch(isRecipientRejected)).toBe(false);
});

test('classifies a closed connection as retryable', async () => {
  const port = await startTcpServer();

  expect(await sendTestMail(port).catch(isRecipientRejected)).toBe(false);
});
