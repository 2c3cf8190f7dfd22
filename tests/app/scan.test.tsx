import { fireEvent, screen } from '@testing-library/react-native';

import { setAppState } from '../support/appState';
import { backend, device, findButton, pressButton, renderRoute } from '../support/appTest';

describe('Scanner', () => {
  test('updates the status on Employee Home after a clock-in', async () => {
    renderRoute('/', backend.employee);
    await pressButton('Scan to clock in');

    await device.scanCode(backend.createClockToken());
    await pressButton('Done');

    expect(await screen.findByText('Clocked in at High Street since 12:43')).toBeVisible();
  });

  test('sends one request for a code that is seen on many frames', async () => {
    renderRoute('/scan', backend.employee);

    await device.scanCode(backend.createClockToken(), 10);

    await screen.findByText('Clocked in');
    expect(backend.getExchanges('submitScan')).toHaveLength(1);
  });

  test('shows the result of a scan that was stored although its reply was lost', async () => {
    renderRoute('/scan', backend.employee);
    backend.faults.set('submitScan', { disconnect: 'after' });
    await device.scanCode(backend.createClockToken());
    await screen.findByText("Couldn't confirm your scan");
    backend.faults.clear();
    backend.timeSource.advanceClock(90_000);

    await pressButton('Retry');

    expect(await screen.findByText('Clocked in')).toBeVisible();
  });

  test('repeats the scanId when a scan that got no reply is scanned again', async () => {
    renderRoute('/scan', backend.employee);
    backend.faults.set('submitScan', { errorCode: 'SERVICE_UNAVAILABLE' });
    await device.scanCode(backend.createClockToken());
    await pressButton('Scan again');
    backend.faults.clear();

    await device.scanCode(backend.createClockToken());

    await screen.findByText('Clocked in');
    const [firstScan, secondScan] = backend.getExchanges('submitScan');
    expect(secondScan.body.scanId).toEqual(expect.any(String));
    expect(secondScan.body.scanId).toBe(firstScan.body.scanId);
  });

  test('sends nothing while offline', async () => {
    renderRoute('/scan', backend.employee);
    await screen.findByTestId('camera');
    device.setOnline(false);

    await device.scanCode(backend.createClockToken());

    expect(await screen.findByText("Your scan wasn't recorded")).toBeVisible();
    expect(backend.getExchanges('submitScan')).toEqual([]);
  });

  test('names both stores after a clock-out elsewhere', async () => {
    backend.addShift({ clockIn: '2026-11-06T09:02:00Z' });
    renderRoute('/scan', backend.employee);

    await device.scanCode(backend.createClockToken(backend.otherStore));

    expect(
      await screen.findByText('High Street → Riverside · 12:43\nYou worked 3h 41m, since 09:02.'),
    ).toBeVisible();
  });

  test("shows the duration and start time after closing the previous day's open shift", async () => {
    backend.addShift({ clockIn: '2026-11-02T09:00:00Z' });
    backend.timeSource.setTime('2026-11-03T08:55:00Z');
    renderRoute('/scan', backend.employee);

    await device.scanCode(backend.createClockToken());

    expect(await screen.findByText('Clocked out')).toBeVisible();
    expect(screen.getByText(/You worked 23h 55m, since Mon 09:00/)).toBeVisible();
  });

  test('warns after a clock-out that ends a shift of more than 16 hours', async () => {
    backend.addShift({ clockIn: '2026-11-05T17:00:00Z' });
    renderRoute('/scan', backend.employee);

    await device.scanCode(backend.createClockToken());

    expect(await screen.findByText(/more than 16 hours/)).toBeVisible();
  });

  test('refuses a code that is 30 s old', async () => {
    const token = backend.createClockToken();
    backend.timeSource.advanceClock(30_000);
    renderRoute('/scan', backend.employee);

    await device.scanCode(token);

    expect(await screen.findByText('Code expired, scan again')).toBeVisible();
  });

  test('plays one error haptic for a refused code', async () => {
    renderRoute('/scan', backend.employee);

    await device.scanCode('5012345678900');

    await findButton('Scan again');
    expect(device.adapters.playHaptic.mock.calls).toEqual([['error']]);
  });

  test.each([
    ['5012345678900', "That isn't a clock-in code"],
    [
      'awning:store:STORE0',
      "This is the store's label. Scan the live code on the manager's screen.",
    ],
    ['0199c0de-0000-7000-8000-000000000000.1.hmac', 'Not your organisation'],
  ])('refuses %s with "%s"', async (text, expectedMessage) => {
    renderRoute('/scan', backend.employee);

    await device.scanCode(text);

    expect(await screen.findByText(expectedMessage)).toBeVisible();
  });

  test.each([
    ['Already clocked in at 09:02', 'DOUBLE_SCAN', 'clock_in'],
    ['Already clocked out at 09:02', 'DOUBLE_SCAN', 'clock_out'],
    ['This store is archived', 'STORE_ARCHIVED', undefined],
  ])('shows "%s" for %s', async (expectedTitle, errorCode, action) => {
    const details = { action, scannedAt: '2026-11-06T09:02:00+00:00' };
    backend.faults.set('submitScan', { errorCode, details });
    renderRoute('/scan', backend.employee);

    await device.scanCode(backend.createClockToken());

    expect(await screen.findByText(expectedTitle)).toBeVisible();
  });
});

describe('Camera access', () => {
  function openScanner(permission) {
    device.adapters.getCameraPermission.mockReturnValue(permission);
    renderRoute('/scan', backend.employee);
  }

  test('starts the camera once the permission is granted', async () => {
    openScanner('undetermined');

    await pressButton('Continue');

    expect(await screen.findByTestId('camera')).toBeVisible();
  });

  test('offers the settings once the permission is refused', async () => {
    device.adapters.requestCameraPermission.mockResolvedValue('denied');
    openScanner('undetermined');
    await pressButton('Continue');
    await screen.findByText('No camera permission');

    await pressButton('Open settings');

    expect(device.adapters.openAppSettings).toHaveBeenCalledTimes(1);
  });

  test('starts the camera on returning from the settings with the permission', async () => {
    openScanner('denied');
    await screen.findByText('No camera permission');
    device.adapters.getCameraPermission.mockReturnValue('granted');

    await setAppState('active');

    expect(await screen.findByTestId('camera')).toBeVisible();
  });

  test('skips the settings when a denied permission can be requested again', async () => {
    openScanner('denied');

    await pressButton('Open settings');

    await screen.findByTestId('camera');
    expect(device.adapters.openAppSettings).not.toHaveBeenCalled();
  });

  test('restarts a camera that failed', async () => {
    openScanner('granted');
    fireEvent(await screen.findByTestId('camera'), 'error', new Error('The camera is in use'));
    await screen.findByText("The camera didn't start");

    await pressButton('Retry');

    expect(await screen.findByTestId('camera')).toBeVisible();
  });

  test('stops the camera in the background', async () => {
    openScanner('granted');
    await screen.findByTestId('camera');

    await setAppState('background');

    expect(screen.queryByTestId('camera')).toBeNull();
  });
});
