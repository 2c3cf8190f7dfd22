import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { IconButton } from '@/components/buttons/IconButton';
import { Banner } from '@/components/feedback/Banner';
import { QueryContent } from '@/components/feedback/QueryContent';
import { ListSkeleton, Skeleton } from '@/components/feedback/Skeleton';
import { KioskSection } from '@/components/kiosks/KioskSection';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { ArchiveStoreSection } from '@/components/stores/ArchiveStoreSection';
import { StoreLabelSection } from '@/components/stores/StoreLabelSection';
import { StoreLinksSection } from '@/components/stores/StoreLinksSection';
import { StorePrimaryAction } from '@/components/stores/StorePrimaryAction';
import { StoreSummaryCard } from '@/components/stores/StoreSummaryCard';
import { useGetStoreQuery } from '@/store/api/generatedApi';
import { t } from '@/utils/locale';

export default function StoreScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useGetStoreQuery({ id });

  return (
    <Screen
      onRefresh={query.refetch}
      header={
        <ScreenHeader title={t('common.store')}>
          {query.currentData && (
            <IconButton
              icon="pencil-outline"
              label={t('stores.edit')}
              onPress={() => router.navigate(`/stores/${id}/edit`)}
            />
          )}
        </ScreenHeader>
      }
      footer={query.currentData && <StorePrimaryAction store={query.currentData} />}
    >
      <QueryContent
        query={query}
        skeleton={
          <>
            <Skeleton height={160} />
            <ListSkeleton rowCount={4} />
          </>
        }
      >
        {(store) => (
          <>
            {store.archived && (
              <Banner tone="warning" icon="archive-outline" message={t('stores.archivedNotice')} />
            )}
            <StoreSummaryCard store={store} />
            <StoreLinksSection store={store} />
            {!store.archived && <StoreLabelSection store={store} />}
            <KioskSection storeId={id} />
            {!store.archived && <ArchiveStoreSection store={store} />}
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
