import { createContext, use } from 'react';

import type { DeviceAdapters } from '@/services/device/types';

export const DeviceContext = createContext<DeviceAdapters | null>(null);

export function useDevice(): DeviceAdapters {
  const adapters = use(DeviceContext);
  if (!adapters) throw new Error('useDevice must be called inside AppProvider');
  return adapters;
}
