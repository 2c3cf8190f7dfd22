import {
  configureStore,
  createListenerMiddleware,
  type Store,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';

import type { DeviceAdapters } from '@/services/device/types';
import { createHttpClient } from '@/services/http/createHttpClient';
import { createTokenStore } from '@/services/http/tokenStore';
import { setActiveLocale } from '@/utils/locale';

import { baseApi } from './api/baseApi';
import { refusedQueryMiddleware } from './api/refusedQueryMiddleware';
import { createPersistenceMiddleware, loadPersistedState } from './persistence';
import { rootReducer, type RootState } from './rootReducer';
import type { StoreServices } from './storeServices';
import { clearAuthSession, restoreSession } from './thunks/authThunks';

export type AppDispatch = ThunkDispatch<RootState, StoreServices, UnknownAction>;
export type ReduxStore = Store<RootState> & { dispatch: AppDispatch };

/** Creates the store with the state and the auth session that the device has saved. */
export function createReduxStore(adapters: DeviceAdapters): ReduxStore {
  const tokenStore = createTokenStore(adapters.secureStorage);
  const httpClient = createHttpClient({
    apiUrl: adapters.apiUrl,
    tokenStore,
    onSessionRejected: (reason) => store.dispatch(clearAuthSession(reason)),
  });
  const services: StoreServices = { adapters, httpClient, tokenStore };

  const store: ReduxStore = configureStore({
    reducer: rootReducer,
    preloadedState: loadPersistedState(adapters.storage),
    middleware: (getDefaultMiddleware) =>
      // The two development checks traverse the whole state on each action, which stalls long lists.
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        immutableCheck: false,
        serializableCheck: false,
      })
        // Listeners run after the rest of the chain, so a draft is saved before it is sent.
        .prepend(createListenerMiddleware().middleware)
        .concat(
          baseApi.middleware,
          refusedQueryMiddleware,
          createPersistenceMiddleware(adapters.storage),
        ),
  });

  setActiveLocale(adapters.getLocale());
  store.dispatch(restoreSession());
  return store;
}
