import { screen } from '@testing-library/react-native';

import {
  backend,
  device,
  fillField,
  findButton,
  pressButton,
  renderRoute,
} from '../support/appTest';

async function submitKioskForm(name = 'Front till') {
  renderRoute('/kiosk-mode', backend.manager);
  await pressButton('Use this device as a kiosk');
  await fillField('Kiosk name', name);
  await pressButton('Start kiosk');
}

async function startKiosk() {
  await submitKioskForm();
  await screen.findByLabelText('Clock-in code');
}

function addOfflineKiosk() {
  backend.state.kiosks.push({
    id: device.adapters.generateId(),
    name: 'Back door',
    storeId: backend.store.id,
    storeName: 'High Street',
    createdBy: backend.owner.id,
    createdByName: 'Olivia Hart',
    createdAt: '2026-11-01T09:00:00+00:00',
    lastSeenAt: '2026-11-05T18:20:00+00:00',
    online: false,
  });
}

describe('Kiosk set-up', () => {
  test('requires a name', async () => {
    await submitKioskForm('  ');

    expect(await screen.findByText(/^Enter a name/)).toBeVisible();
  });

  test('shows why the server refused', async () => {
    backend.faults.set('createKiosk', { errorCode: 'STORE_ARCHIVED' });

    await submitKioskForm();

    expect(await screen.findByText('This store is archived')).toBeVisible();
  });

  test('leaves only the kiosk credential in secure storage', async () => {
    await startKiosk();

    expect(JSON.parse(device.adapters.secureStorage.getItem('authTokens'))).toEqual({
      credential: backend.getExchanges('createKiosk')[0].reply.credential,
      kiosk: { kioskName: 'Front till', storeName: 'High Street' },
    });
  });

  test("removes the manager's cached profile", async () => {
    await startKiosk();

    expect(device.adapters.storage.getItem('offlineCache')).not.toContain('Priya');
  });

  test('completes when the auth session ends before the reply arrives', async () => {
    backend.faults.set('createKiosk', { delayMs: 4000 });
    await submitKioskForm();

    backend.faults.set('getProfile', { errorCode: 'INVALID_TOKEN' });
    backend.closeSockets();

    expect(await screen.findByLabelText('Clock-in code')).toBeVisible();
    expect(backend.getExchanges('getProfile').at(-1).status).toBe(401);
  });
});

describe('Kiosk', () => {
  test('restarts during an outage, paused and with the name of its store', async () => {
    await startKiosk();
    backend.faults.set('getKioskStationState', { disconnect: 'before' });

    renderRoute('/');

    expect(await screen.findByText('Offline – codes paused')).toBeVisible();
    expect(screen.getByText('High Street')).toBeVisible();
  });

  test.each(['/today', '/sign-in', '/set-password?token=maya@example.com', '/unknown'])(
    'stays on its code when a link opens %s',
    async (path) => {
      await startKiosk();

      renderRoute(path);

      expect(await screen.findByLabelText('Clock-in code')).toBeVisible();
    },
  );

  test('deletes its credential when it is revoked', async () => {
    await startKiosk();

    backend.state.kiosks = [];

    await screen.findByText('This kiosk has been turned off.');
    expect(device.adapters.secureStorage.getItem('authTokens')).toBeNull();
  });

  test('can be left during an outage', async () => {
    await startKiosk();
    backend.faults.set('exitKioskMode', { disconnect: 'before' });

    await pressButton('Leave kiosk mode');
    await pressButton('Leave');

    expect(await findButton('Sign in')).toBeVisible();
  });
});

describe('Kiosk list', () => {
  beforeEach(() => {
    addOfflineKiosk();
    renderRoute('/kiosk-mode', backend.manager);
  });

  test('shows when a kiosk was last seen', async () => {
    expect(await screen.findByText(/Last seen Thu 18:20/)).toBeVisible();
  });

  test('shows why a revocation failed', async () => {
    backend.faults.set('revokeKiosk', { disconnect: 'before' });

    await pressButton('Revoke Back door');
    await pressButton('Revoke');

    expect(await screen.findByText(/^Can't reach Awning/)).toBeOnTheScreen();
  });

  test('reports success for a kiosk that someone else has just revoked', async () => {
    await pressButton('Revoke Back door');
    backend.state.kiosks = [];

    await pressButton('Revoke');

    expect(await screen.findByText('Back door was revoked')).toBeOnTheScreen();
  });
});
