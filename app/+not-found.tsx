import { Redirect, router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/buttons/Button';
import { EmptyState } from '@/components/feedback/EmptyState';
import { Screen } from '@/components/layout/Screen';
import { useAppSelector } from '@/store/hooks';
import { selectIsKiosk } from '@/store/slices/authSlice';
import { t } from '@/utils/locale';

export default function NotFoundScreen(): ReactNode {
  const isKiosk = useAppSelector(selectIsKiosk);
  if (isKiosk) return <Redirect href="/kiosk" />;

  return (
    <Screen footer={<Button label={t('common.goHome')} onPress={() => router.replace('/')} />}>
      <EmptyState
        icon="map-marker-question-outline"
        title={t('common.notFoundTitle')}
        message={t('common.notFoundMessage')}
      />
    </Screen>
  );
}
