import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/buttons/Button';
import { t } from '@/utils/locale';

export function AddStoreButton(): ReactNode {
  return (
    <Button label={t('stores.add')} icon="plus" onPress={() => router.navigate('/stores/new')} />
  );
}
