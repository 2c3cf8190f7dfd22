import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useDevice } from '@/context/DeviceContext';
import type { CameraPermission } from '@/services/device/types';

export interface CameraAccess {
  status: CameraPermission | 'failed';
  /** Asks for the permission, opens Settings or restarts the camera, according to `status`. */
  resolveAccess: () => void;
  reportFailure: () => void;
}

export function useCameraAccess(): CameraAccess {
  const { getCameraPermission, requestCameraPermission, openAppSettings } = useDevice();
  const [status, setStatus] = useState<CameraAccess['status']>(getCameraPermission);

  // The user can change the permission in Settings while the app is in the background.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') setStatus(getCameraPermission());
    });
    return () => subscription.remove();
  }, [getCameraPermission]);

  function resolveAccess(): void {
    if (status === 'undetermined') void requestCameraPermission().then(setStatus);
    else if (status === 'denied') openAppSettings();
    else setStatus(getCameraPermission());
  }

  return { status, resolveAccess, reportFailure: () => setStatus('failed') };
}
