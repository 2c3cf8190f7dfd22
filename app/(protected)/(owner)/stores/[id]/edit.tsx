import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ScreenLoader } from '@/components/layout/ScreenLoader';
import { StoreFormScreen } from '@/components/stores/StoreFormScreen';
import { useShowToast } from '@/context/ToastContext';
import {
  useEditStoreMutation,
  useGetStoreQuery,
  type StoreChanges,
} from '@/store/api/generatedApi';
import { t } from '@/utils/locale';
import { navigateBack } from '@/utils/navigation';

export default function EditStoreScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const showToast = useShowToast();
  const query = useGetStoreQuery({ id });
  const [editStore] = useEditStoreMutation();

  async function saveStore(storeChanges: StoreChanges): Promise<void> {
    await editStore({ id, storeChanges }).unwrap();
    showToast(t('common.changesSaved'));
    navigateBack();
  }

  return (
    <ScreenLoader query={query} title={t('stores.editTitle')}>
      {(store) => <StoreFormScreen store={store} onSubmit={saveStore} />}
    </ScreenLoader>
  );
}
