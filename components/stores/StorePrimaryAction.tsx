import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/buttons/Button';
import { useShowToast } from '@/context/ToastContext';
import { useSelectedStore } from '@/hooks/useStores';
import { useEditStoreMutation, type Store } from '@/store/api/generatedApi';
import { getFailureMessage } from '@/utils/apiFailure';
import { t } from '@/utils/locale';

/** Opens the store's Clock Station, or restores the store if it is archived. */
export function StorePrimaryAction({ store: { id, name, archived } }: { store: Store }): ReactNode {
  const showToast = useShowToast();
  const { selectStore } = useSelectedStore();
  const [editStore, { isLoading }] = useEditStoreMutation();

  async function restoreStore(): Promise<void> {
    const { error } = await editStore({ id, storeChanges: { archived: false } });
    showToast(error ? getFailureMessage(error) : t('stores.restored', { name }));
  }

  function openStation(): void {
    selectStore(id);
    router.navigate('/station');
  }

  return archived ? (
    <Button
      label={t('stores.restore')}
      icon="restore"
      isLoading={isLoading}
      onPress={() => void restoreStore()}
    />
  ) : (
    <Button label={t('station.open')} icon="qrcode" onPress={openStation} />
  );
}
