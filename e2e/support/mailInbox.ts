import { expect } from '@playwright/test';
import getPort from 'get-port';
import { MailDev } from 'maildev';

/** Starts a real SMTP server on a free port. */
export async function startMailInbox() {
  const [smtpPort, webPort] = [await getPort(), await getPort()];
  const mailDev = new MailDev({
    ip: '127.0.0.1',
    smtp: smtpPort,
    webIp: '127.0.0.1',
    web: webPort,
    silent: true,
  });
  await mailDev.start();

  async function findLastMessage(email) {
    const messages = await (await fetch(`http://127.0.0.1:${webPort}/api/email`)).json();
    return messages.findLast((message) => message.to[0].address === email);
  }

  return {
    smtpUrl: `smtp://127.0.0.1:${smtpPort}?ignoreTLS=true`,
    stop: () => mailDev.stop(),
    /** Waits for a message to `email`, and adds its link and the link's token. */
    async receiveMail(email) {
      await expect.poll(() => findLastMessage(email)).toBeDefined();
      const message = await findLastMessage(email);
      const [link, token] = /\S+#token=(\S+)/.exec(message.text);
      return { ...message, link, token };
    },
  };
}
