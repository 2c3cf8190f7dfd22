import { describe, expect } from 'vitest';

import { fetchKioskToken, test } from './fixtures.ts';

const REVOKED_PROBLEM = { status: 401, code: 'INVALID_KIOSK_CREDENTIAL' };

describe('DELETE /kiosks/:id', () => {
  test.for(['owner', 'manager'])(
    'lets the %s revoke the credential',
    async (role, { business, kiosk }) => {
      await business[role].delete(`/kiosks/${kiosk.id}`);

      expect((await kiosk.get('/kiosk/station')).body).toMatchObject(REVOKED_PROBLEM);
    },
  );

  test("expires the kiosk's current token", async ({ owner, employee, kiosk }) => {
    const token = await fetchKioskToken(kiosk);

    await owner.delete(`/kiosks/${kiosk.id}`);

    expect((await employee.post('/clock/scan', { token })).body.code).toBe('CODE_EXPIRED');
  });

  test('returns FORBIDDEN to the manager of another store', async ({ business, createKiosk }) => {
    const kiosk = await createKiosk(business.owner, business.otherStore);

    expect((await business.manager.delete(`/kiosks/${kiosk.id}`)).body.code).toBe('FORBIDDEN');
  });

  test('returns NOT_FOUND to another organisation', async ({ otherBusiness, kiosk }) => {
    expect((await otherBusiness.owner.delete(`/kiosks/${kiosk.id}`)).body.code).toBe('NOT_FOUND');
  });
});

describe('DELETE /kiosk', () => {
  test('revokes the calling kiosk', async ({ kiosk }) => {
    await kiosk.delete('/kiosk');

    expect((await kiosk.get('/kiosk/station')).body).toMatchObject(REVOKED_PROBLEM);
  });

  test("leaves the token of the creator's other kiosk valid", async ({
    business,
    kiosk,
    createKiosk,
  }) => {
    await fetchKioskToken(kiosk);
    const token = await fetchKioskToken(await createKiosk(business.manager, business.store));

    await kiosk.delete('/kiosk');

    expect((await business.employee.post('/clock/scan', { token })).body.action).toBe('clock_in');
  });
});

describe.for([
  ['deactivated', { active: false }],
  ['demoted', { role: 'employee' }],
  ['moved to another store', { isMoved: true }],
])('a kiosk whose creator is %s', ([, { isMoved, ...changes }]) => {
  function removeAccess({ owner, manager, otherStore }) {
    return owner.patch(`/members/${manager.id}`, isMoved ? { storeIds: [otherStore.id] } : changes);
  }

  test('is revoked', async ({ business, kiosk }) => {
    await removeAccess(business);

    expect((await kiosk.get('/kiosk/station')).body).toMatchObject(REVOKED_PROBLEM);
  });

  test('stays revoked when access is restored before its next request', async ({
    business,
    kiosk,
  }) => {
    const { owner, manager, store } = business;
    await removeAccess(business);

    await owner.patch(`/members/${manager.id}`, {
      active: true,
      role: 'manager',
      storeIds: [store.id],
    });

    expect((await kiosk.get('/kiosk/station')).body).toMatchObject(REVOKED_PROBLEM);
  });

  test('does not remain when its creation is concurrent with the change', async ({ business }) => {
    const { owner, manager, store } = business;

    await Promise.all([
      removeAccess(business),
      manager.post('/kiosks', { storeId: store.id, name: 'Till tablet' }),
    ]);

    expect((await owner.get('/kiosks')).body.items).toEqual([]);
  });
});

describe('a kiosk whose creator keeps access to its store', () => {
  test('still works after the creator is assigned another store', async ({ business, kiosk }) => {
    const { owner, manager, store, otherStore } = business;

    await owner.patch(`/members/${manager.id}`, { storeIds: [otherStore.id, store.id] });

    expect((await kiosk.get('/kiosk/station')).status).toBe(200);
  });
});
