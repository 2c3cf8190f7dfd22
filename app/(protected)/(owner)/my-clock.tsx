import type { ReactNode } from 'react';

import { ClockHomeScreen } from '@/components/clock/ClockHomeScreen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { t } from '@/utils/locale';

export default function MyClockScreen(): ReactNode {
  return <ClockHomeScreen header={<ScreenHeader title={t('manage.myClock.title')} />} />;
}
