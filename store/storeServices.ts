import type { AxiosInstance } from 'axios';

import type { DeviceAdapters } from '@/services/device/types';
import type { TokenStore } from '@/services/http/tokenStore';

/** The extra argument of thunks and of the API's base query. */
export interface StoreServices {
  adapters: DeviceAdapters;
  httpClient: AxiosInstance;
  tokenStore: TokenStore;
}
