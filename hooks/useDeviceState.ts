import { setupListeners } from '@reduxjs/toolkit/query';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useDevice } from '@/context/DeviceContext';
import { useAppDispatch, useAppSelector } from '@/store/hooks';

/** Reports connectivity and foreground state to RTK Query, which refetches when either returns. */
export function useDeviceStateListeners(): void {
  const { observeConnectivity } = useDevice();
  const appDispatch = useAppDispatch();

  useEffect(
    () =>
      setupListeners(appDispatch, (dispatch, { onOnline, onOffline, onFocus, onFocusLost }) => {
        const stopObserving = observeConnectivity((isOnline) =>
          dispatch(isOnline ? onOnline() : onOffline()),
        );
        const subscription = AppState.addEventListener('change', (appState) =>
          dispatch(appState === 'active' ? onFocus() : onFocusLost()),
        );
        return () => {
          stopObserving();
          subscription.remove();
        };
      }),
    [appDispatch, observeConnectivity],
  );
}

export function useIsOnline(): boolean {
  return useAppSelector((state) => state.api.config.online);
}

export function useIsForeground(): boolean {
  return useAppSelector((state) => state.api.config.focused);
}

export function useIsScreenVisible(): boolean {
  const isFocused = useIsFocused();
  return useIsForeground() && isFocused;
}
