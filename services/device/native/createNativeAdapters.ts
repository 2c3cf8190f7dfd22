import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { randomUUID } from 'expo-crypto';
import { openSettings } from 'expo-linking';

import type { DeviceAdapters } from '../types';

import { getCameraPermission, requestCameraPermission } from './cameraPermission';
import { CodeScanner } from './CodeScanner';
import { observeConnectivity } from './connectivity';
import { DateTimePicker } from './DateTimePicker';
import { printHtml, shareCsv, shareHtmlAsPdf } from './documents';
import { playHaptic } from './haptics';
import { getLocale } from './locale';
import { acquireScreenWakeLock } from './screenWakeLock';
import { createSecureStorage, createStorage } from './storage';

export function createNativeAdapters(): DeviceAdapters {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL must be set when the app is bundled');

  const storage = createStorage();
  return {
    apiUrl,
    storage,
    secureStorage: createSecureStorage(storage),
    generateId: randomUUID,
    getLocale,
    observeConnectivity,
    getCameraPermission,
    requestCameraPermission,
    openAppSettings: () => void openSettings(),
    playHaptic,
    acquireScreenWakeLock,
    printHtml,
    shareHtmlAsPdf,
    shareCsv,
    CodeScanner,
    DateTimePicker,
    // The library types its ref as gesture-handler's wrapper, which forwards to a TextInput.
    SheetTextInput: BottomSheetTextInput as DeviceAdapters['SheetTextInput'],
  };
}
