import type { ReactNode } from 'react';

import { Banner } from '@/components/feedback/Banner';
import type { Shift } from '@/types/api';
import { formatRecentTime } from '@/utils/dateFormat';
import { t } from '@/utils/locale';

interface OpenShiftBannerProps {
  shift: Shift;
  today: string;
  onPress?: () => void;
}

export function OpenShiftBanner({ shift, today, onPress }: OpenShiftBannerProps): ReactNode {
  return (
    <Banner
      tone={shift.needsAttention ? 'warning' : 'success'}
      icon={shift.needsAttention ? 'clock-alert-outline' : 'clock-outline'}
      message={t('clock.clockedInStatus', {
        storeName: shift.storeName,
        time: formatRecentTime(shift.clockIn, today),
      })}
      onPress={onPress}
    />
  );
}
