import { expect } from 'vitest';

import { test as apiTest } from '../support/apiTest.ts';
import { createApiClient, TEST_PASSWORD } from '../support/builders.ts';

/** Starts a second auth session for `member`, as on another device. */
export async function signInOnNewDevice(server, { email }) {
  const { body } = await createApiClient(server).post('/auth/login', {
    email,
    password: TEST_PASSWORD,
  });
  return createApiClient(server, () => body.accessToken);
}

export async function fetchKioskToken(kiosk) {
  return (await kiosk.get('/kiosk/station')).body.token;
}

export const test = apiTest.extend({
  /** Sets up a kiosk on a new device, so `member` stays signed in. The result is also its client. */
  createKiosk: ({ server }, use) =>
    use(async (member, store) => {
      const device = await signInOnNewDevice(server, member);
      const response = await device.post('/kiosks', { storeId: store.id, name: 'Till tablet' });
      expect(response.status, response.text).toBe(201);
      return { ...response.body, ...createApiClient(server, () => response.body.credential) };
    }),
  kiosk: async ({ createKiosk, manager, store }, use) => use(await createKiosk(manager, store)),
});
