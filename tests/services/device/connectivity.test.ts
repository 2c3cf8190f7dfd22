import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import { observeConnectivity } from '@/services/device/native/connectivity';

import { setAppState } from '../../support/appState';

jest.mock('@react-native-community/netinfo', () => ({
  addEventListener: jest.fn(() => jest.fn()),
  configure: jest.fn(),
  refresh: jest.fn(),
}));

const listener = jest.fn();

test.each([
  [true, true],
  [false, false],
  [null, true],
])('reports isConnected %s as isOnline %s', (isConnected, expectedIsOnline) => {
  observeConnectivity(listener);

  NetInfo.addEventListener.mock.lastCall[0]({ isConnected, isInternetReachable: false });

  expect(listener).toHaveBeenCalledWith(expectedIsOnline);
});

test("disables the library's reachability requests", () => {
  observeConnectivity(listener);

  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});

test('refreshes the state on returning to the foreground', async () => {
  observeConnectivity(listener);

  await setAppState('background');
  await setAppState('active');

  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});

test('removes its subscriptions when stopped', () => {
  const stopObserving = observeConnectivity(listener);

  stopObserving();

  expect(NetInfo.addEventListener.mock.results[0].value).toHaveBeenCalledTimes(1);
  expect(AppState.addEventListener.mock.results[0].value.remove).toHaveBeenCalledTimes(1);
});
