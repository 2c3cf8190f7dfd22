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

export async function requestCameraPermission(): Promise<CameraPermission> {
  return (await VisionCamera.requestCameraPermission()) ? 'granted' : 'denied';
}
