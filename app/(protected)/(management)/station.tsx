import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/buttons/IconButton';
import { Screen } from '@/components/layout/Screen';
import { StoreStation } from '@/components/station/StoreStation';
import { NoStoresState } from '@/components/stores/NoStoresState';
import { StoreFilter } from '@/components/stores/StoreFilter';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/layout';
import { useSelectedStore } from '@/hooks/useStores';
import { t } from '@/utils/locale';
import { navigateBack } from '@/utils/navigation';

export default function ClockStationScreen(): ReactNode {
  const { stores, store, selectStore } = useSelectedStore();
  const header = (
    <View style={styles.header}>
      <IconButton icon="close" label={t('common.close')} onPress={navigateBack} />
      {store && <StoreFilter stores={stores} storeId={store.id} onChange={selectStore} />}
      <View style={styles.spacer} />
    </View>
  );

  return store ? (
    <StoreStation storeId={store.id} header={header} />
  ) : (
    <Screen header={header}>
      <NoStoresState />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.md,
  },
  spacer: { width: MIN_TOUCH_SIZE },
});
