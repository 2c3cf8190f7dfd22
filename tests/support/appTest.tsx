// Importing this module gives each test of the file a new fake backend and a new stub device.
import { act, configure, fireEvent, render, screen } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';

import { AppProvider } from '@/context/AppProvider';
import { issueTokens } from '@/dev/fake-api/tokens';
import { createTokenStore } from '@/services/http/tokenStore';
import { baseApi } from '@/store/api/baseApi';
import { createReduxStore } from '@/store/createReduxStore';

import { findContractViolations } from './apiContract';
import { startFakeBackend } from './fakeBackend';
import { createStubDevice } from './stubDevice';

configure({ asyncUtilTimeout: 15_000 });

export let backend;
export let device;
let reduxStore;
let renderedApp;

function stopApp() {
  renderedApp?.unmount();
  reduxStore?.dispatch(baseApi.util.resetApiState());
}

beforeEach(async () => {
  // The app runs on real timers and HTTP, so React schedules updates itself, as on a phone.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  backend = await startFakeBackend();
  device = createStubDevice(backend.url);
});

afterEach(async () => {
  stopApp();
  await backend.stop();
  expect(backend.exchanges.flatMap(findContractViolations)).toEqual([]);
});

/**
 * Starts the whole app at `path`, signed in as `member` if given. A second call restarts the app
 * with what the device has stored.
 */
export function renderRoute(path, member?) {
  stopApp();
  if (member)
    createTokenStore(device.adapters.secureStorage).setTokens(issueTokens(backend.state, member));
  reduxStore = createReduxStore(device.adapters);
  renderedApp = render(
    <AppProvider adapters={device.adapters} store={reduxStore}>
      <ExpoRoot context={getMockContext('app')} location={path} />
    </AppProvider>,
  );
}

export function findButton(name) {
  return screen.findByRole('button', { name });
}

export async function pressControl(role, name) {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}

export function pressButton(name) {
  return pressControl('button', name);
}

export async function fillField(label, text) {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
}
