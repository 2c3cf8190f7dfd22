import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import QRCode from 'react-native-qrcode-svg';

import { setAppState } from '../support/appState';
import { backend, device, findButton, pressButton, renderRoute } from '../support/appTest';

/** The server's clock is fixed, so the station refreshes every 500 ms from this time. */
const WINDOW_END_TIME = '2026-11-06T12:43:09.500Z';

async function openStation() {
  renderRoute('/station', backend.manager);
  await screen.findByLabelText('Clock-in code');
}

function getDisplayedWindow() {
  return screen.UNSAFE_getByType(QRCode).props.value.split('.')[1];
}

describe('Clock Station', () => {
  test("shows the server's time, not the phone's", async () => {
    await openStation();

    expect(screen.getByText('12:43')).toBeVisible();
  });

  test("shows the next code at each of the server's window boundaries", async () => {
    backend.timeSource.setTime(WINDOW_END_TIME);
    await openStation();

    for (const expectedWindow of ['179396899', '179396900', '179396901']) {
      backend.timeSource.advanceClock(10_000);
      await waitFor(() => expect(getDisplayedWindow()).toBe(expectedWindow), { timeout: 8000 });
    }
  });

  test('hides the code as soon as the device is offline', async () => {
    await openStation();

    device.setOnline(false);

    expect(screen.getByText('Offline – codes paused')).toBeVisible();
    expect(screen.queryByLabelText('Clock-in code')).toBeNull();
  });

  test('hides the code for as long as no fresh one arrives', async () => {
    backend.timeSource.setTime(WINDOW_END_TIME);
    await openStation();

    backend.faults.set('getStationState', { errorCode: 'SERVICE_UNAVAILABLE' });
    await screen.findByText('Offline – codes paused');
    backend.faults.clear();

    expect(await screen.findByLabelText('Clock-in code')).toBeVisible();
  });

  test('hides the code while the app is inactive', async () => {
    await openStation();

    await setAppState('inactive');

    expect(screen.queryByLabelText('Clock-in code')).toBeNull();
  });

  test('stops when the server refuses the manager', async () => {
    backend.timeSource.setTime(WINDOW_END_TIME);
    await openStation();

    backend.faults.set('getStationState', { errorCode: 'FORBIDDEN' });

    expect(await screen.findByText('Codes stopped')).toBeVisible();
  });

  test('holds the wake lock until it is closed', async () => {
    await openStation();
    const releaseWakeLock = device.adapters.acquireScreenWakeLock.mock.results[0].value;
    expect(releaseWakeLock).not.toHaveBeenCalled();

    await pressButton('Close');

    await waitFor(() => expect(releaseWakeLock).toHaveBeenCalledTimes(1));
  });

  test('clocks the manager in with its own code', async () => {
    await openStation();

    await pressButton('Clock me in');

    await screen.findByText('Clocked in');
    expect(backend.state.shifts).toMatchObject([{ memberName: 'Priya Shah', status: 'open' }]);
  });

  test('shows the last scan', async () => {
    await openStation();

    await pressButton('Clock me in');
    await pressButton('Done');

    expect(await screen.findByText('Priya Shah')).toBeVisible();
    expect(screen.getByText('Clocked in at 12:43')).toBeVisible();
  });

  test('clocks the manager out hours after a clock-in whose reply was lost', async () => {
    const shiftDurationMs = 8 * 60 * 60_000;
    backend.timeSource.setTime(WINDOW_END_TIME);
    await openStation();
    backend.faults.set('submitScan', { disconnect: 'after' });
    await pressButton('Clock me in');
    await screen.findByText("Couldn't confirm your scan");
    await pressButton('Not now');
    backend.faults.clear();
    backend.timeSource.advanceClock(shiftDurationMs);
    await screen.findByText('20:43');
    const button = await findButton('Clock me out');
    const dateNowSpy = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + shiftDurationMs);

    fireEvent.press(button);
    dateNowSpy.mockRestore();

    expect(await screen.findByText('Clocked out')).toBeVisible();
  });
});
