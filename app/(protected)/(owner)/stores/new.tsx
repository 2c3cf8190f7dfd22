import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { StoreFormScreen } from '@/components/stores/StoreFormScreen';
import { useShowToast } from '@/context/ToastContext';
import { useCreateStoreMutation, type NewStore } from '@/store/api/generatedApi';
import { t } from '@/utils/locale';

export default function NewStoreScreen(): ReactNode {
  const showToast = useShowToast();
  const [createStore] = useCreateStoreMutation();

  async function saveStore(newStore: NewStore): Promise<void> {
    const { id, name } = await createStore({ newStore }).unwrap();
    showToast(t('stores.created', { name }));
    router.replace(`/stores/${id}`);
  }

  return <StoreFormScreen onSubmit={saveStore} />;
}
