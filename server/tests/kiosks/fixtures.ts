import { test as apiTest } from '../support/apiTest.ts';
import { signInOnNewDevice } from '../support/auth.ts';
import { createApiClient, createRecord } from '../support/builders.ts';

export async function fetchKioskToken(kiosk) {
  return (await kiosk.get('/kiosk/station')).body.token;
}

export const test = apiTest.extend({
  /** Sets up a kiosk on a new device, so `member` stays signed in. The result is also its client. */
  createKiosk: ({ server }, use) =>
    use(async (member, store) => {
      const device = await signInOnNewDevice(server, member);
      const kiosk = await createRecord(device, '/kiosks', {
        storeId: store.id,
        name: 'Till tablet',
      });
      return { ...kiosk, ...createApiClient(server, () => kiosk.credential) };
    }),
  kiosk: async ({ createKiosk, manager, store }, use) => use(await createKiosk(manager, store)),
});
