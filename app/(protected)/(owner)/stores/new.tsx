import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { StoreFormScreen } from '@/components/stores/StoreFormScreen';
import { useDevice } from '@/context/DeviceContext';
import { useShowToast } from '@/context/ToastContext';
import { useCreateStoreMutation, type NewStore } from '@/store/api/generatedApi';
import { t } from '@/utils/locale';

export default function NewStoreScreen(): ReactNode {
  const showToast = useShowToast();
  const [createStore] = useCreateStoreMutation();
  // A retry after a lost reply repeats the id, so the store is added once.
  const [id] = useState(useDevice().generateId);

  async function saveStore(fields: NewStore): Promise<void> {
    const { name } = await createStore({ newStore: { ...fields, id } }).unwrap();
    showToast(t('stores.created', { name }));
    router.replace(`/stores/${id}`);
  }

  return <StoreFormScreen onSubmit={saveStore} />;
}
