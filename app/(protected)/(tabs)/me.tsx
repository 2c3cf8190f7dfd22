import type { ReactNode } from 'react';

import { ClockHomeScreen } from '@/components/clock/ClockHomeScreen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { SettingsButton } from '@/components/settings/SettingsButton';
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
          <SettingsButton />
        </ScreenHeader>
      }
    />
  );
}
