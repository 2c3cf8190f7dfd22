import { getLocale } from '@/services/device/native/locale';
import type { DeviceAdapters } from '@/services/device/types';

import { getApiUrl, getCameraPermission, PREVIEW_KEYS } from './previewSettings';
import { StubCodeScanner } from './StubCodeScanner';
import { StubDateTimePicker } from './StubDateTimePicker';
import { StubSheetTextInput } from './StubSheetTextInput';

function observeConnectivity(listener: (isOnline: boolean) => void): () => void {
  const controller = new AbortController();
  const reportState = (): void => listener(navigator.onLine);
  window.addEventListener('online', reportState, controller);
  window.addEventListener('offline', reportState, controller);
  reportState();
  return () => controller.abort();
}

function grantCameraPermission(): void {
  localStorage.removeItem(PREVIEW_KEYS.cameraPermission);
}

function openHtmlInNewTab(html: string): Promise<void> {
  window.open(URL.createObjectURL(new Blob([html], { type: 'text/html' })));
  return Promise.resolve();
}

function downloadFile(bytes: Uint8Array<ArrayBuffer>, fileName: string): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([bytes]));
  link.download = fileName;
  link.click();
  return Promise.resolve();
}

export function createStubAdapters(): DeviceAdapters {
  return {
    apiUrl: getApiUrl(),
    storage: localStorage,
    secureStorage: localStorage,
    generateId: () => crypto.randomUUID(),
    getLocale,
    observeConnectivity,
    getCameraPermission,
    requestCameraPermission: () => {
      grantCameraPermission();
      return Promise.resolve('granted');
    },
    // Acts like a user who allows the camera in Settings and returns to the app.
    openAppSettings: () => {
      grantCameraPermission();
      document.dispatchEvent(new Event('visibilitychange'));
    },
    playHaptic: () => undefined,
    acquireScreenWakeLock: () => () => undefined,
    printHtml: openHtmlInNewTab,
    shareHtmlAsPdf: openHtmlInNewTab,
    shareCsv: downloadFile,
    CodeScanner: StubCodeScanner,
    DateTimePicker: StubDateTimePicker,
    SheetTextInput: StubSheetTextInput,
  };
}
