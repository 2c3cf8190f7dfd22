import { setImmediate as flushPromises } from 'node:timers/promises';

import { Platform } from 'react-native';

import { acquireScreenWakeLock } from '@/services/device/native/screenWakeLock';

const mockDisplay = {};

jest.mock('expo-brightness', () => ({
  getBrightnessAsync: async () => mockDisplay.brightness,
  setBrightnessAsync: async (brightness) => (mockDisplay.brightness = brightness),
  restoreSystemBrightnessAsync: async () => (mockDisplay.brightness = 'system'),
}));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: async () => (mockDisplay.isKeptAwake = true),
  deactivateKeepAwake: async () => (mockDisplay.isKeptAwake = false),
}));

const RESTORED_DISPLAY = {
  isKeptAwake: false,
  brightness: Platform.select({ ios: 0.4, android: 'system' }),
};

beforeEach(() => {
  Object.assign(mockDisplay, { isKeptAwake: false, brightness: 0.4 });
});

test('keeps the display on at full brightness', async () => {
  acquireScreenWakeLock();
  await flushPromises();

  expect(mockDisplay).toEqual({ isKeptAwake: true, brightness: 1 });
});

test('restores the display on release', async () => {
  const releaseLock = acquireScreenWakeLock();
  await flushPromises();

  releaseLock();
  await flushPromises();

  expect(mockDisplay).toEqual(RESTORED_DISPLAY);
});

test('restores the display when a second lock was acquired during the release of the first', async () => {
  const releaseFirstLock = acquireScreenWakeLock();
  await flushPromises();
  releaseFirstLock();
  const releaseSecondLock = acquireScreenWakeLock();

  releaseSecondLock();
  await flushPromises();

  expect(mockDisplay).toEqual(RESTORED_DISPLAY);
});
