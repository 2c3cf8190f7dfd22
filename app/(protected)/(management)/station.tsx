import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { IconButton } from '@/components/buttons/IconButton';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { StoreStation } from '@/components/station/StoreStation';
import { NoStoresScreen } from '@/components/stores/NoStoresScreen';
import { StoreFilter } from '@/components/stores/StoreFilter';
import { useSelectedStore } from '@/hooks/useStores';
import { t } from '@/utils/locale';
import { navigateBack } from '@/utils/navigation';

export default function ClockStationScreen(): ReactNode {
  const { stores, store, selectStore } = useSelectedStore();
  if (!store) {
    return <NoStoresScreen header={<ScreenHeader title={t('manage.station.title')} />} />;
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
