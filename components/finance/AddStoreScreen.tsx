import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { t } from '@/utils/locale';

import { Button } from '../buttons/Button';
import { Screen } from '../layout/Screen';
import { NoStoresState } from '../stores/NoStoresState';

/** Replaces a finance screen until the business has a store. */
export function AddStoreScreen({ header }: { header: ReactNode }): ReactNode {
  return (
    <Screen
      header={header}
      footer={
        <Button
          icon="plus"
          label={t('home.setup.hasStore.title')}
          onPress={() => router.navigate('/stores/new')}
        />
      }
    >
      <NoStoresState />
    </Screen>
  );
}
