import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/buttons/Button';
import { DeliveryRow } from '@/components/deliveries/DeliveryRow';
import { DraftRow } from '@/components/drafts/DraftRow';
import { EmptyState } from '@/components/feedback/EmptyState';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { GroupedList } from '@/components/lists/GroupedList';
import { useDrafts } from '@/hooks/drafts/useDrafts';
import { useProfile } from '@/hooks/useProfile';
import { useCalendar } from '@/hooks/useTime';
import { useListDeliveryPagesInfiniteQuery } from '@/store/api/deliveriesApi';
import { flattenPages } from '@/store/api/pagination';
import type { DeliverySummary } from '@/types/api';
import type { Draft } from '@/types/drafts';
import { groupDraftsByStatus } from '@/utils/drafts';
import { t } from '@/utils/locale';

export default function MyDeliveriesScreen(): ReactNode {
  const { member } = useProfile();
  const { today } = useCalendar();
  const query = useListDeliveryPagesInfiniteQuery({ member: member.id });
  const draftGroups = groupDraftsByStatus(useDrafts()).map(({ status, drafts }) => ({
    key: status,
    header: { title: t(`drafts.groups.${status}`) },
    items: drafts,
  }));

  return (
    <Screen
      isScrollable={false}
      header={<ScreenHeader title={t('drafts.listTitle')} />}
      footer={
        <Button
          label={t('drafts.newTitle')}
          icon="plus"
          onPress={() => router.navigate('/drafts/new')}
        />
      }
    >
      <GroupedList<Draft | DeliverySummary>
        query={query}
        groups={[
          ...draftGroups,
          {
            key: 'sent',
            header: { title: t('drafts.groups.sent') },
            items: flattenPages(query.currentData),
          },
        ]}
        renderItem={(item) =>
          'lines' in item ? (
            <DraftRow draft={item} today={today} />
          ) : (
            <DeliveryRow delivery={item} today={today} />
          )
        }
        emptyState={
          <EmptyState
            icon="package-variant-closed"
            title={t('drafts.emptyTitle')}
            message={t('drafts.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
