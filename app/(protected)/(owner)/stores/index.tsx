import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { IconTile } from '@/components/icons/IconTile';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { GroupedList } from '@/components/lists/GroupedList';
import { ListRow } from '@/components/lists/ListRow';
import { AddStoreButton } from '@/components/stores/AddStoreButton';
import { NoStoresState } from '@/components/stores/NoStoresState';
import { StoreTile } from '@/components/stores/StoreTile';
import { useStores } from '@/hooks/useStores';
import { useListAllStoresQuery } from '@/store/api/storesApi';
import { t } from '@/utils/locale';

export default function StoresScreen(): ReactNode {
  const query = useListAllStoresQuery(undefined, { refetchOnMountOrArgChange: true });
  const stores = useStores();
  const activeStores = stores.filter(({ archived }) => !archived);

  return (
    <Screen
      isScrollable={false}
      header={<ScreenHeader title={t('stores.title')} />}
      footer={stores.length > 0 && <AddStoreButton />}
    >
      <GroupedList
        query={query}
        groups={[
          {
            key: 'active',
            header: { title: t('stores.storeCount', { count: activeStores.length }) },
            items: activeStores,
          },
          {
            key: 'archived',
            header: { title: t('common.archived') },
            items: stores.filter(({ archived }) => archived),
          },
        ]}
        renderItem={({ id, name, address, archived }) => (
          <ListRow
            leading={
              archived ? (
                <IconTile icon="archive-outline" tone="neutral" />
              ) : (
                <StoreTile name={name} />
              )
            }
            title={name}
            subtitle={address}
            onPress={() => router.navigate(`/stores/${id}`)}
          />
        )}
        emptyState={<NoStoresState />}
      />
    </Screen>
  );
}
