import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Banner } from '@/components/feedback/Banner';
import { EmptyState } from '@/components/feedback/EmptyState';
import { StatusChip } from '@/components/feedback/StatusChip';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { GroupedList } from '@/components/lists/GroupedList';
import { ListRow } from '@/components/lists/ListRow';
import { NoStoresState } from '@/components/stores/NoStoresState';
import { StoreTile } from '@/components/stores/StoreTile';
import { useDrafts } from '@/hooks/drafts/useDrafts';
import { useProfile } from '@/hooks/useProfile';
import { useActiveStores } from '@/hooks/useStores';
import { useListAllStoresQuery } from '@/store/api/storesApi';
import { t } from '@/utils/locale';

import { StoreLabelScanner } from './StoreLabelScanner';

export function StoreSelectionScreen({
  onSelect,
}: {
  onSelect: (storeId: string) => void;
}): ReactNode {
  // No live event reports a store that was added or archived.
  useListAllStoresQuery(undefined, { refetchOnMountOrArgChange: true });
  const { member, openShift } = useProfile();
  const stores = useActiveStores();
  const unfinishedCount = useDrafts().filter(({ status }) => status !== 'queued').length;
  const ownStores = stores.filter(
    ({ id }) =>
      member.role === 'owner' || member.storeIds.includes(id) || id === openShift?.storeId,
  );
  const otherStores = stores.filter((store) => !ownStores.includes(store));

  return (
    <Screen
      isScrollable={false}
      header={<ScreenHeader title={t('drafts.newTitle')} subtitle={t('drafts.storeQuestion')} />}
    >
      <GroupedList
        header={
          <>
            {stores.length > 0 && <StoreLabelScanner onSelect={onSelect} />}
            {unfinishedCount > 0 && (
              <Banner
                tone="info"
                icon="pencil-outline"
                message={t('drafts.unfinishedReminder', { count: unfinishedCount })}
                onPress={() => router.dismissTo('/my-deliveries')}
              />
            )}
          </>
        }
        groups={[
          { key: 'own', header: { title: t('drafts.ownStores') }, items: ownStores },
          { key: 'other', header: { title: t('drafts.otherStores') }, items: otherStores },
        ]}
        renderItem={({ id, name, address }) => (
          <ListRow
            leading={<StoreTile name={name} />}
            title={name}
            subtitle={address}
            trailing={
              id === openShift?.storeId && (
                <StatusChip tone="success" label={t('drafts.clockedInHere')} />
              )
            }
            onPress={() => onSelect(id)}
          />
        )}
        emptyState={
          member.role === 'owner' ? (
            <NoStoresState />
          ) : (
            <EmptyState
              icon="storefront-outline"
              title={t('common.noStoresTitle')}
              message={t('drafts.noStoresMessage')}
            />
          )
        }
      />
    </Screen>
  );
}
