import { VisionCamera, type PermissionStatus } from 'react-native-vision-camera';

import type { CameraPermission } from '../types';

const PERMISSION_BY_STATUS: Record<PermissionStatus, CameraPermission> = {
  'not-determined': 'undetermined',
  authorized: 'granted',
  denied: 'denied',
  restricted: 'denied',
};

export function getCameraPermission(): CameraPermission {
  return PERMISSION_BY_STATUS[VisionCamera.cameraPermissionStatus];
}

/** Android asks once more after a first refusal, so a refusal can leave it `undetermined`. */
export async function requestCameraPermission(): Promise<CameraPermission> {
  await VisionCamera.requestCameraPermission();
  return getCameraPermission();
}
