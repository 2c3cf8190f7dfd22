import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/buttons/Button';
import { DeliveryLineRow } from '@/components/deliveries/DeliveryLineRow';
import { DeliveryOverview } from '@/components/deliveries/DeliveryOverview';
import { ListSkeleton, Skeleton } from '@/components/feedback/Skeleton';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { GroupedList, type ListGroup } from '@/components/lists/GroupedList';
import { useGetDeliveryQuery, type Delivery, type DeliveryLine } from '@/store/api/generatedApi';
import { t } from '@/utils/locale';

function groupLines({ status, lines }: Delivery): ListGroup<DeliveryLine>[] {
  if (status === 'submitted') {
    const title = t('deliveries.lineCount', { count: lines.length });
    return [{ key: 'sent', header: { title, detail: t('deliveries.detail.sent') }, items: lines }];
  }
  const detail = t('deliveries.detail.received');
  return [
    {
      key: 'differences',
      header: { title: t('deliveries.detail.differences'), detail },
      items: lines.filter((line) => line.hasDiscrepancy),
    },
    {
      key: 'asSent',
      header: { title: t('deliveries.detail.asSent'), detail },
      items: lines.filter((line) => !line.hasDiscrepancy),
    },
  ];
}

function DeliveryAction({ delivery }: { delivery: Delivery }): ReactNode {
  const { id, storeId, canVerify } = delivery;
  return canVerify ? (
    <Button
      label={t('deliveries.detail.verify')}
      icon="clipboard-check-outline"
      onPress={() => router.navigate(`/deliveries/${id}/verify`)}
    />
  ) : (
    <Button
      label={t('deliveries.detail.recordCorrection')}
      icon="pencil-plus-outline"
      variant="secondary"
      onPress={() =>
        router.navigate({ pathname: '/drafts/new', params: { store: storeId, corrects: id } })
      }
    />
  );
}

export default function DeliveryDetailScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useGetDeliveryQuery({ id });
  const delivery = query.currentData;
  const title = delivery
    ? t('deliveries.detail.numberedTitle', { number: delivery.number })
    : t('deliveries.detail.title');

  return (
    <Screen
      isScrollable={false}
      header={<ScreenHeader title={title} subtitle={delivery?.storeName} />}
      footer={delivery && <DeliveryAction delivery={delivery} />}
    >
      <GroupedList
        query={query}
        header={delivery && <DeliveryOverview delivery={delivery} />}
        groups={delivery ? groupLines(delivery) : []}
        renderItem={(line) => <DeliveryLineRow line={line} />}
        skeleton={
          <>
            <Skeleton height={96} />
            <ListSkeleton />
          </>
        }
        emptyState={null}
      />
    </Screen>
  );
}
