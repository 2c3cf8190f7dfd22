import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { QueryContent } from '@/components/feedback/QueryContent';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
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

  if (query.currentData) return <StoreFormScreen store={query.currentData} onSubmit={saveStore} />;
  return (
    <Screen header={<ScreenHeader title={t('stores.editTitle')} />}>
      <QueryContent query={query}>{() => null}</QueryContent>
    </Screen>
  );
}
