import { describe, expect } from 'vitest';

import { signInOnNewDevice } from '../support/auth.ts';
import { getSortedStatuses, runConcurrently } from '../support/concurrency.ts';
import { archiveStore } from '../support/stores.ts';

import { test } from './fixtures.ts';

function postKiosk(member, store, name = 'Till tablet') {
  return member.post('/kiosks', { storeId: store.id, name });
}

describe('POST /kiosks', () => {
  test('returns the kiosk with its credential', async ({ manager, store }) => {
    const response = await postKiosk(manager, store);

    expect(response.body).toMatchObject({
      name: 'Till tablet',
      storeName: 'High Street',
      createdByName: 'Priya Shah',
      credential: expect.stringMatching(/^kiosk\./),
    });
  });

  test('stores only a hash of the credential', async ({ organisation, kiosk }) => {
    const rows = await organisation.runInScope((db) => db.queryRows('SELECT * FROM kiosks'));

    expect(rows).toHaveLength(1);
    expect(JSON.stringify(rows)).not.toContain(kiosk.credential.split('.').at(-1));
  });

  test("ends the device's auth session", async ({ manager, store, anonymousClient }) => {
    await postKiosk(manager, store);

    const responses = [
      await manager.get('/me'),
      await anonymousClient.post('/auth/refresh', { refreshToken: manager.refreshToken }),
    ];
    expect(responses.map(({ body }) => body.code)).toEqual(['INVALID_TOKEN', 'INVALID_TOKEN']);
  });

  test("leaves the member's other devices signed in", async ({ server, manager, store }) => {
    await postKiosk(await signInOnNewDevice(server, manager), store);

    expect((await manager.get('/me')).status).toBe(200);
  });

  test('creates one kiosk for concurrent requests from a device', async ({ manager, store }) => {
    const responses = await runConcurrently(4, () => postKiosk(manager, store));

    expect(getSortedStatuses(responses)).toEqual([201, 401, 401, 401]);
  });

  test('keeps the auth session when the request is refused', async ({ manager, otherStore }) => {
    await postKiosk(manager, otherStore);

    expect((await manager.get('/me')).status).toBe(200);
  });

  test.for([
    ['employee', 'store'],
    ['manager', 'otherStore'],
  ])('returns FORBIDDEN for the %s at %s', async ([role, storeKey], { business }) => {
    expect((await postKiosk(business[role], business[storeKey])).body.code).toBe('FORBIDDEN');
  });

  test("returns NOT_FOUND for another organisation's store", async ({ otherBusiness, store }) => {
    expect((await postKiosk(otherBusiness.owner, store)).body.code).toBe('NOT_FOUND');
  });

  test('returns STORE_ARCHIVED for an archived store', async ({ owner, store }) => {
    await archiveStore(owner, store);

    expect((await postKiosk(owner, store)).body.code).toBe('STORE_ARCHIVED');
  });

  test('refuses a blank name', async ({ owner, store }) => {
    expect((await postKiosk(owner, store, ' ')).body.errors).toMatchObject([{ path: 'name' }]);
  });
});

describe('GET /kiosks', () => {
  test("returns the time of the kiosk's last request, and no credential", async ({
    manager,
    store,
    kiosk,
    timeSource,
  }) => {
    timeSource.setTime('2026-11-02T12:43:00Z');
    await kiosk.get('/kiosk/station');

    const response = await manager.get('/kiosks');

    expect(response.body.items).toEqual([
      {
        id: kiosk.id,
        name: 'Till tablet',
        storeId: store.id,
        storeName: 'High Street',
        createdBy: manager.id,
        createdByName: 'Priya Shah',
        createdAt: '2026-11-02T09:00:00+00:00',
        lastSeenAt: '2026-11-02T12:43:00+00:00',
        online: true,
      },
    ]);
  });

  test('reports a kiosk as offline after 60 s without a request', async ({
    owner,
    kiosk,
    timeSource,
  }) => {
    timeSource.advanceClock(60_000);

    expect((await owner.get('/kiosks')).body.items).toMatchObject([
      { id: kiosk.id, online: false },
    ]);
  });

  test('filters by store', async ({ business, kiosk, createKiosk }) => {
    await createKiosk(business.owner, business.otherStore);

    const response = await business.owner.get('/kiosks', { store: business.store.id });

    expect(response.body.items).toMatchObject([{ id: kiosk.id }]);
  });

  test("lists only the kiosks of a manager's stores", async ({ business, kiosk, createKiosk }) => {
    await createKiosk(business.owner, business.otherStore);

    expect((await business.manager.get('/kiosks')).body.items).toMatchObject([{ id: kiosk.id }]);
  });

  test("omits another organisation's kiosks", async ({ owner, otherBusiness, createKiosk }) => {
    await createKiosk(otherBusiness.owner, otherBusiness.store);

    expect((await owner.get('/kiosks')).body.items).toEqual([]);
  });

  test('continues at the cursor', async ({ owner, store, createKiosk }) => {
    await createKiosk(owner, store);
    const secondKiosk = await createKiosk(owner, store);
    const { nextCursor } = (await owner.get('/kiosks', { limit: 1 })).body;

    const response = await owner.get('/kiosks', { cursor: nextCursor });

    expect(response.body).toMatchObject({ items: [{ id: secondKiosk.id }], nextCursor: null });
  });
});
