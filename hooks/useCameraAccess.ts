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

  // Also asks when denied: Android keeps that status after "Ask every time" is set in Settings.
  async function requestAccess(): Promise<void> {
    const permission = await requestCameraPermission();
    setStatus(permission);
    if (status === 'denied' && permission === 'denied') openAppSettings();
  }

  function resolveAccess(): void {
    if (status === 'failed') setStatus(getCameraPermission());
    else void requestAccess();
  }

  return { status, resolveAccess, reportFailure: () => setStatus('failed') };
}
