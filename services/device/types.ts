import type { ComponentType, Ref } from 'react';
import type { TextInput, TextInputProps } from 'react-native';

import type { DeviceLocale } from '@/utils/locale';

export interface KeyValueStorage {
  getItem: (key: string) => string | null;
  setItem: (key: string, value: string) => void;
  removeItem: (key: string) => void;
}

export type CameraPermission = 'undetermined' | 'granted' | 'denied';

export interface CodeScannerProps {
  /** `all` adds EAN-13, EAN-8, UPC-A and Code 128 to QR. */
  formats: 'qr' | 'all';
  isActive: boolean;
  isTorchOn: boolean;
  /** Called for each camera frame that contains at least one code. */
  onCodesScanned: (values: string[]) => void;
  onError: (error: Error) => void;
}

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  /** `YYYY-MM-DD` or `HH:mm`, according to `mode`. */
  value: string;
  maximumDate?: string;
  isDark: boolean;
  onConfirm: (value: string) => void;
  onCancel: () => void;
}

export type HapticEffect = 'success' | 'error' | 'selection';

/** Everything that the app needs from the device. The entry point supplies the implementation. */
export interface DeviceAdapters {
  apiUrl: string;
  storage: KeyValueStorage;
  secureStorage: KeyValueStorage;
  generateId: () => string;
  getLocale: () => DeviceLocale;
  /** Reports the current state and each change, until the returned function is called. */
  observeConnectivity: (listener: (isOnline: boolean) => void) => () => void;
  getCameraPermission: () => CameraPermission;
  requestCameraPermission: () => Promise<CameraPermission>;
  openAppSettings: () => void;
  playHaptic: (effect: HapticEffect) => void;
  /** Keeps the screen on at full brightness, until the returned function is called. */
  acquireScreenWakeLock: () => () => void;
  printHtml: (html: string) => Promise<void>;
  shareHtmlAsPdf: (html: string, fileName: string) => Promise<void>;
  shareCsv: (bytes: Uint8Array<ArrayBuffer>, fileName: string) => Promise<void>;
  CodeScanner: ComponentType<CodeScannerProps>;
  /** Is open while it is mounted. */
  DateTimePicker: ComponentType<DateTimePickerProps>;
  /** A text input that lifts its bottom sheet above the keyboard. */
  SheetTextInput: ComponentType<TextInputProps & { ref?: Ref<TextInput> }>;
}
