import { test as baseTest, vi } from 'vitest';

import { createApiClient, createTestBusiness } from './builders.ts';
import { createStubMailer, createStubTimeSource } from './stubs.ts';
import { startTestServer } from './testServer.ts';

/** A Monday, when Europe/London is at UTC+0, and the start of a clock token window. */
export const DEFAULT_TEST_TIME = '2026-11-02T09:00:00Z';

/** Each test file gets one server and database. Each test gets its own business in it. */
export const test = baseTest.extend({
  fileServer: [
    async ({}, use) => {
      const server = await startTestServer({
        timeSource: createStubTimeSource(),
        mailer: createStubMailer(),
      });
      await use(server);
      await server.stop();
    },
    { scope: 'file' },
  ],
  server: async ({ fileServer }, use) => {
    fileServer.timeSource.setTime(DEFAULT_TEST_TIME);
    fileServer.mailer.sendError = undefined;
    await use(fileServer);
  },
  timeSource: ({ server }, use) => use(server.timeSource),
  anonymousClient: ({ server }, use) => use(createApiClient(server)),
  business: async ({ server }, use) => use(await createTestBusiness(server)),
  otherBusiness: async ({ server }, use) =>
    use(await createTestBusiness(server, { name: 'Bloom Bakery' })),
  organisation: ({ business }, use) => use(business.organisation),
  store: ({ business }, use) => use(business.store),
  otherStore: ({ business }, use) => use(business.otherStore),
  owner: ({ business }, use) => use(business.owner),
  manager: ({ business }, use) => use(business.manager),
  employee: ({ business }, use) => use(business.employee),
});

/** Waits for the next message to `email`, removes it from the stub mailer and adds its link token. */
export function receiveMail(server, email) {
  return vi.waitFor(
    () => {
      const index = server.mailer.messages.findIndex((message) => message.to === email);
      if (index === -1) throw new Error(`No message was sent to ${email}`);
      const [message] = server.mailer.messages.splice(index, 1);
      return { ...message, token: /#token=(\S+)/.exec(message.text)[1] };
    },
    { timeout: 10_000 },
  );
}
