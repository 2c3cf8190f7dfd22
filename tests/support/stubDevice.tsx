import { randomUUID } from 'node:crypto';

import { act, fireEvent, screen } from '@testing-library/react-native';
import { TextInput, View } from 'react-native';

import { DEFAULT_LOCALE } from '@/utils/locale';

export function createMemoryStorage() {
  const items = new Map();
  return {
    getItem: (key) => items.get(key) ?? null,
    setItem: (key, value) => items.set(key, value),
    removeItem: (key) => items.delete(key),
  };
}

/** Stub adapters, with functions that simulate connectivity, scans and picker input. */
export function createStubDevice(apiUrl) {
  const connectivityListeners = new Set();
  let isOnline = true;

  const adapters = {
    apiUrl,
    storage: createMemoryStorage(),
    secureStorage: createMemoryStorage(),
    generateId: () => randomUUID(),
    getLocale: jest.fn(() => DEFAULT_LOCALE),
    observeConnectivity(listener) {
      connectivityListeners.add(listener);
      listener(isOnline);
      return () => connectivityListeners.delete(listener);
    },
    getCameraPermission: jest.fn(() => 'granted'),
    requestCameraPermission: jest.fn(async () => 'granted'),
    openAppSettings: jest.fn(),
    playHaptic: jest.fn(),
    acquireScreenWakeLock: jest.fn(() => jest.fn()),
    printHtml: jest.fn(async () => {}),
    shareHtmlAsPdf: jest.fn(async () => {}),
    shareCsv: jest.fn(async () => {}),
    CodeScanner: (props) => props.isActive && <View testID="camera" {...props} />,
    DateTimePicker: (props) => <View testID="date-time-picker" {...props} />,
    SheetTextInput: TextInput,
  };

  return {
    adapters,
    setOnline(nextIsOnline) {
      isOnline = nextIsOnline;
      act(() => connectivityListeners.forEach((listener) => listener(isOnline)));
    },
    /** Waits for an active camera and shows it `text` for `frameCount` frames. */
    async scanCode(text, frameCount = 3) {
      const { onCodesScanned } = (await screen.findByTestId('camera')).props;
      await act(async () => {
        for (let frameIndex = 0; frameIndex < frameCount; frameIndex += 1) onCodesScanned([text]);
      });
    },
    /** Opens a date or time field and picks `value`, which is `YYYY-MM-DD` or `HH:mm`. */
    async pickDateTime(label, value) {
      fireEvent.press(await screen.findByRole('button', { name: new RegExp(`^${label}:`) }));
      await act(async () => screen.getByTestId('date-time-picker').props.onConfirm(value));
    },
  };
}
