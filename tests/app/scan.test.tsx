import { screen } from '@testing-library/react-native';

import { createClockToken } from '@/server/src/domain/clockToken';

import { backend, device, pressButton, renderRoute } from '../support/appTest';

function getCurrentToken(store = backend.store) {
  return createClockToken(store.id, backend.state.clockSecret, backend.timeSource.getCurrentTime());
}

describe('Scanner', () => {
  test('updates the status on Employee Home after a clock-in', async () => {
    renderRoute('/', backend.employee);
    await pressButton('Scan to clock in');

    await device.scanCode(getCurrentToken());
    await pressButton('Done');

    expect(await screen.findByText('Clocked in at High Street since 12:43')).toBeVisible();
  });

  test('sends one request for a code that is seen on many frames', async () => {
    renderRoute('/scan', backend.employee);

    await device.scanCode(getCurrentToken(), 10);

    await screen.findByText('Clocked in');
    expect(backend.getExchanges('submitScan')).toHaveLength(1);
  });

  test('shows the result of a scan that was stored although its reply was lost', async () => {
    renderRoute('/scan', backend.employee);
    backend.faults.set('submitScan', { disconnect: 'after' });
    await device.scanCode(getCurrentToken());
    await screen.findByText("Couldn't confirm your scan");
    backend.faults.clear();
    backend.timeSource.advanceClock(90_000);

    await pressButton('Retry');

    expect(await screen.findByText('Clocked in')).toBeVisible();
  });
});
