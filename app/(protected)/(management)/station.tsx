import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { IconButton } from '@/components/buttons/IconButton';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { StoreStation } from '@/components/station/StoreStation';
import { NoStoresState } from '@/components/stores/NoStoresState';
import { StoreFilter } from '@/components/stores/StoreFilter';
import { useSelectedStore } from '@/hooks/useStores';
import { t } from '@/utils/locale';
import { navigateBack } from '@/utils/navigation';

export default function ClockStationScreen(): ReactNode {
  const { stores, store, selectStore } = useSelectedStore();
  if (!store) {
    return (
      <Screen header={<ScreenHeader title={t('manage.station.title')} />}>
        <NoStoresState />
      </Screen>
    );
  }

  return (
    <StoreStation
      storeId={store.id}
      header={
        <>
          <IconButton icon="close" label={t('common.close')} onPress={navigateBack} />
          <StoreFilter stores={stores} storeId={store.id} onChange={selectStore} />
          <IconButton
            icon="cellphone-lock"
            label={t('kiosks.modeTitle')}
            onPress={() => router.navigate('/kiosk-mode')}
          />
        </>
      }
    />
  );
}
