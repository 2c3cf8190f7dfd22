import { useEffect } from 'react';

import { useDevice } from '@/context/DeviceContext';

import { useIsScreenVisible } from './useDeviceState';

/** Keeps the display on and bright while the calling screen is visible. */
export function useScreenWakeLock(): void {
  const { acquireScreenWakeLock } = useDevice();
  const isVisible = useIsScreenVisible();
  useEffect(
    () => (isVisible ? acquireScreenWakeLock() : undefined),
    [acquireScreenWakeLock, isVisible],
  );
}
