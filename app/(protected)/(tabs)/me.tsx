import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { IconButton } from '@/components/buttons/IconButton';
import { ClockHomeScreen } from '@/components/clock/ClockHomeScreen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { useProfile } from '@/hooks/useProfile';
import { useCalendar } from '@/hooks/useTime';
import { formatDate } from '@/utils/dateFormat';
import { t } from '@/utils/locale';
import { getFirstName } from '@/utils/text';

export default function EmployeeHomeScreen(): ReactNode {
  const { member } = useProfile();
  const { today } = useCalendar();
  return (
    <ClockHomeScreen
      header={
        <ScreenHeader
          variant="tab"
          title={t('clock.greeting', { name: getFirstName(member.displayName) })}
          subtitle={formatDate(today, 'full')}
        >
          <IconButton
            icon="cog-outline"
            label={t('settings.title')}
            onPress={() => router.navigate('/settings')}
          />
        </ScreenHeader>
      }
    />
  );
}
