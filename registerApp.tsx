import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { Fragment, type ComponentType, type PropsWithChildren, type ReactNode } from 'react';

import { AppProvider } from '@/context/AppProvider';
import type { DeviceAdapters } from '@/services/device/types';
import { createReduxStore } from '@/store/createReduxStore';

const routeModules = require.context('./app', true, /\.tsx$/);

/** Starts the app on `adapters`, inside `Frame` if the entry point supplies one. */
export function registerApp(
  adapters: DeviceAdapters,
  Frame: ComponentType<PropsWithChildren> = Fragment,
): void {
  const store = createReduxStore(adapters);
  void preventAutoHideAsync();

  function Root(): ReactNode {
    return (
      <AppProvider adapters={adapters} store={store}>
        <ExpoRoot context={routeModules} wrapper={Frame} />
      </AppProvider>
    );
  }
  registerRootComponent(Root);
}
