import { test as baseTest, expect } from '@playwright/test';

import { createSmtpMailer } from '../../server/src/mail/mailer.ts';
import { createTestBusiness } from '../../server/tests/support/builders.ts';
import { startTestServer } from '../../server/tests/support/testServer.ts';

import { startMailInbox } from './mailInbox.ts';

/** A Friday, when Europe/London is at UTC+0. The browser keeps the real time, as a wrong phone clock. */
export const START_TIME = '2026-11-06T12:43:00Z';

/** A running clock that a test can move. */
function createAdjustableTimeSource() {
  let offsetMs = 0;
  return {
    getCurrentTime: () => new Date(Date.now() + offsetMs),
    setTime(instant) {
      offsetMs = Date.parse(instant) - Date.now();
    },
    advanceClock(durationMs) {
      offsetMs += durationMs;
    },
  };
}

export const test = baseTest.extend({
  mailInbox: [
    async ({}, use) => {
      const mailInbox = await startMailInbox();
      await use(mailInbox);
      await mailInbox.stop();
    },
    { scope: 'worker' },
  ],

  workerServer: [
    async ({ mailInbox }, use) => {
      const server = await startTestServer({
        timeSource: createAdjustableTimeSource(),
        mailer: createSmtpMailer(mailInbox.smtpUrl, 'Awning <no-reply@example.com>'),
        environment: { CORS_ORIGIN: process.env.PREVIEW_URL },
      });
      await use(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],

  server: async ({ workerServer }, use) => {
    workerServer.timeSource.setTime(START_TIME);
    await use(workerServer);
  },

  business: async ({ server }, use) => use(await createTestBusiness(server)),

  /** Opens the app on a new device, signed in as `member` if given. An uncaught error fails the test. */
  openApp: async ({ browser, server }, use) => {
    const contexts = [];
    const pageErrors = [];

    await use(async (member, { path = '/', storage = {}, ...contextOptions } = {}) => {
      const tokens = member && {
        accessToken: await member.getAccessToken(),
        refreshToken: member.refreshToken,
      };
      const storedItems = {
        'preview.apiUrl': server.url,
        authTokens: JSON.stringify(tokens ?? null),
        ...storage,
      };
      const localStorage = Object.entries(storedItems).map(([name, value]) => ({ name, value }));
      const context = await browser.newContext({
        baseURL: process.env.PREVIEW_URL,
        storageState: { cookies: [], origins: [{ origin: process.env.PREVIEW_URL, localStorage }] },
        ...contextOptions,
      });
      contexts.push(context);

      const page = await context.newPage();
      page.on('pageerror', (error) => pageErrors.push(error));
      await page.goto(path);
      return page;
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(pageErrors).toEqual([]);
  },
});
