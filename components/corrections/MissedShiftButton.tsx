import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/buttons/Button';
import { t } from '@/utils/locale';

export function MissedShiftButton(): ReactNode {
  return (
    <Button
      label={t('corrections.requestShift')}
      icon="calendar-plus"
      variant="secondary"
      onPress={() => router.navigate('/corrections/new')}
    />
  );
}
