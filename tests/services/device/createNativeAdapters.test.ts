import { openSettings } from 'expo-linking';

import { createNativeAdapters } from '@/services/device/native/createNativeAdapters';

jest.mock('@react-native-community/netinfo', () => ({}));
jest.mock('expo-linking', () => ({ openSettings: jest.fn() }));
jest.mock('react-native-mmkv', () => ({ createMMKV: jest.fn() }));
jest.mock('react-native-modal-datetime-picker', () => jest.fn());
jest.mock('react-native-vision-camera', () => ({}));

beforeEach(() => {
  process.env.EXPO_PUBLIC_API_URL = 'https://api.example.com';
});

test('reads the API address from EXPO_PUBLIC_API_URL', () => {
  expect(createNativeAdapters().apiUrl).toBe('https://api.example.com');
});

test('throws when EXPO_PUBLIC_API_URL is empty', () => {
  process.env.EXPO_PUBLIC_API_URL = '';

  expect(createNativeAdapters).toThrow('EXPO_PUBLIC_API_URL must be set');
});

test("opens the app's page in the system settings", () => {
  createNativeAdapters().openAppSettings();

  expect(openSettings).toHaveBeenCalledTimes(1);
});
