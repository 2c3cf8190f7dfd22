import type { ReactNode } from 'react';

import { useIsOnline } from '@/hooks/useDeviceState';
import { t } from '@/utils/locale';

import { Banner } from './Banner';

/** Shown above cached data while the phone is offline or a refetch has failed. */
export function StaleDataBanner({ error }: { error: unknown }): ReactNode {
  const isOnline = useIsOnline();
  if (isOnline && !error) return null;
  return (
    <Banner
      tone="warning"
      icon="cloud-off-outline"
      message={t(isOnline ? 'common.refreshFailed' : 'common.offline')}
    />
  );
}
