import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { IconButton } from '@/components/buttons/IconButton';
import { t } from '@/utils/locale';

export function SettingsButton(): ReactNode {
  return (
    <IconButton
      icon="cog-outline"
      label={t('settings.title')}
      onPress={() => router.navigate('/settings')}
    />
  );
}
