import type { CameraPermission } from '@/services/device/types';

import { DEV_PORTS } from '../ports';

/** The end-to-end tests, or a developer in the browser console, set these keys in localStorage. */
export const PREVIEW_KEYS = {
  apiUrl: 'preview.apiUrl',
  cameraPermission: 'preview.cameraPermission',
  fontScale: 'preview.fontScale',
};

export function getApiUrl(): string {
  return (
    localStorage.getItem(PREVIEW_KEYS.apiUrl) ?? `http://${location.hostname}:${DEV_PORTS.api}`
  );
}

export function getCameraPermission(): CameraPermission {
  return (localStorage.getItem(PREVIEW_KEYS.cameraPermission) ?? 'granted') as CameraPermission;
}

export function getFontScale(): number {
  return Number(localStorage.getItem(PREVIEW_KEYS.fontScale) ?? 1);
}
