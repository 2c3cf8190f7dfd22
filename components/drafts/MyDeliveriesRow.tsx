import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { IconTile } from '@/components/icons/IconTile';
import { ListRow } from '@/components/lists/ListRow';
import { useDrafts } from '@/hooks/drafts/useDrafts';
import { groupDraftsByStatus } from '@/utils/drafts';
import { t } from '@/utils/locale';
import { joinDetails } from '@/utils/text';

/** The link to My Deliveries, with the counts of the drafts that are still on this device. */
export function MyDeliveriesRow(): ReactNode {
  const counts = groupDraftsByStatus(useDrafts()).map(({ status, drafts }) =>
    t(`drafts.counts.${status}`, { count: drafts.length }),
  );
  return (
    <ListRow
      leading={
        counts.length > 0 ? (
          <IconTile icon="truck-alert-outline" tone="warning" />
        ) : (
          <IconTile icon="truck-outline" tone="success" />
        )
      }
      title={t('drafts.listTitle')}
      subtitle={joinDetails(...counts) || t('drafts.listHint')}
      onPress={() => router.navigate('/my-deliveries')}
    />
  );
}
