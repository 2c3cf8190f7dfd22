import { describe, expect } from 'vitest';

import { routes } from '../../src/routes.ts';
import { createApiClient } from '../support/builders.ts';
import { authenticateSocket } from '../support/live.ts';

import { test } from './fixtures.ts';

describe('a kiosk credential', () => {
  test('is required by only the station and exit routes', () => {
    const kioskRoutes = routes.filter((route) => route.requiresKioskCredential);

    expect(kioskRoutes.map(({ method, path }) => `${method} ${path}`)).toEqual([
      'get /kiosk/station',
      'delete /kiosk',
    ]);
  });

  test('is refused on every route that requires an access token', async ({ kiosk, store }) => {
    for (const { method, path } of routes.filter((route) => route.roles)) {
      const response = await kiosk[method](path.replace(/:\w+/g, store.id));

      expect(response.body, `${method} ${path}`).toMatchObject({
        status: 401,
        code: 'INVALID_TOKEN',
      });
    }
  });

  test('is refused as a refresh token', async ({ kiosk, anonymousClient }) => {
    const response = await anonymousClient.post('/auth/refresh', {
      refreshToken: kiosk.credential,
    });

    expect(response.body.code).toBe('INVALID_TOKEN');
  });

  test('is refused on /live', async ({ server, kiosk }) => {
    const socket = await authenticateSocket(server, kiosk.credential);

    expect(await socket.waitForClose()).toEqual({ closeCode: 4401, messageCount: 0 });
  });
});

describe('GET /kiosk/station authentication', () => {
  test("refuses a member's access token", async ({ owner }) => {
    expect((await owner.get('/kiosk/station')).body.code).toBe('INVALID_KIOSK_CREDENTIAL');
  });

  test('refuses a credential with a wrong secret', async ({ server, kiosk }) => {
    const client = createApiClient(server, () => kiosk.credential.slice(0, -1));

    expect((await client.get('/kiosk/station')).body.code).toBe('INVALID_KIOSK_CREDENTIAL');
  });

  test("refuses a credential with another organisation's id", async ({
    server,
    kiosk,
    organisation,
    otherBusiness,
  }) => {
    const credential = kiosk.credential.replace(organisation.id, otherBusiness.organisation.id);

    const response = await createApiClient(server, () => credential).get('/kiosk/station');

    expect(response.body.code).toBe('INVALID_KIOSK_CREDENTIAL');
  });
});
