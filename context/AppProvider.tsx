import type { ReactNode } from 'react';
import { Provider as ReduxProvider } from 'react-redux';

import type { DeviceAdapters } from '@/services/device/types';
import type { ReduxStore } from '@/store/createReduxStore';

import { ColorSchemeProvider } from './ColorSchemeContext';
import { DeviceContext } from './DeviceContext';

interface AppProviderProps {
  adapters: DeviceAdapters;
  store: ReduxStore;
  children: ReactNode;
}

export function AppProvider({ adapters, store, children }: AppProviderProps): ReactNode {
  return (
    <DeviceContext value={adapters}>
      <ReduxProvider store={store}>
        <ColorSchemeProvider>{children}</ColorSchemeProvider>
      </ReduxProvider>
    </DeviceContext>
  );
}
