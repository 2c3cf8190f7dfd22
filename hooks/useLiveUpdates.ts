import { useEffect } from 'react';

import { useAppDispatch } from '@/store/hooks';
import { startLiveUpdates } from '@/store/thunks/liveThunks';

import { useIsForeground, useIsOnline } from './useDeviceState';

/** Keeps the cached queries current while the app is online and in the foreground. */
export function useLiveUpdates(): void {
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();

  useEffect(
    () => (isOnline && isForeground ? dispatch(startLiveUpdates()) : undefined),
    [dispatch, isOnline, isForeground],
  );
}
