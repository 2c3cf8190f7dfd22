import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/buttons/Button';
import { Card } from '@/components/cards/Card';
import { QueryContent } from '@/components/feedback/QueryContent';
import { ListSkeleton } from '@/components/feedback/Skeleton';
import { IconTile } from '@/components/icons/IconTile';
import { ListRow } from '@/components/lists/ListRow';
import { SectionHeader } from '@/components/lists/SectionHeader';
import { SPACING } from '@/constants/layout';
import { useListKioskPagesInfiniteQuery } from '@/store/api/kiosksApi';
import { flattenPages } from '@/store/api/pagination';
import type { Kiosk } from '@/types/api';
import { t } from '@/utils/locale';

import { KioskRow } from './KioskRow';
import { RevokeKioskDialog } from './RevokeKioskDialog';

/** No live event marks a kiosk going online or offline. */
const POLL_INTERVAL_MS = 15_000;

/** Lists a store's kiosks, each with when it was last seen and a button that revokes it. */
export function KioskSection({ storeId }: { storeId: string }): ReactNode {
  const query = useListKioskPagesInfiniteQuery(
    { store: storeId },
    {
      pollingInterval: POLL_INTERVAL_MS,
      skipPollingIfUnfocused: true,
      refetchOnMountOrArgChange: true,
    },
  );
  const kiosks = flattenPages(query.currentData);
  const [kioskToRevoke, setKioskToRevoke] = useState<Kiosk>();

  return (
    <View>
      <SectionHeader title={t('kiosks.title')} />
      <View style={styles.content}>
        <QueryContent query={query} skeleton={<ListSkeleton rowCount={1} />}>
          {() => (
            <Card variant="rows">
              {kiosks.map((kiosk) => (
                <KioskRow key={kiosk.id} kiosk={kiosk} onRevoke={() => setKioskToRevoke(kiosk)} />
              ))}
              {kiosks.length === 0 && (
                <ListRow
                  leading={<IconTile icon="tablet" tone="neutral" />}
                  title={t('kiosks.emptyTitle')}
                  subtitle={t('kiosks.emptyMessage')}
                />
              )}
            </Card>
          )}
        </QueryContent>
        {query.hasNextPage && (
          <Button
            label={t('common.showMore')}
            variant="text"
            isLoading={query.isFetchingNextPage}
            onPress={() => void query.fetchNextPage()}
          />
        )}
      </View>
      {kioskToRevoke && (
        <RevokeKioskDialog kiosk={kioskToRevoke} onClose={() => setKioskToRevoke(undefined)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md },
});
