import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/buttons/Button';
import { Card } from '@/components/cards/Card';
import { BoardEmptyState } from '@/components/deliveries/BoardEmptyState';
import { DeliveryRow } from '@/components/deliveries/DeliveryRow';
import { DeliveryStatusFilter } from '@/components/deliveries/DeliveryStatusFilter';
import { MyDeliveriesRow } from '@/components/drafts/MyDeliveriesRow';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { groupByDay } from '@/components/lists/groupByDay';
import { GroupedList } from '@/components/lists/GroupedList';
import { StoreFilter } from '@/components/stores/StoreFilter';
import { useDeliveryFilters } from '@/hooks/deliveries/useDeliveryFilters';
import { useDrafts } from '@/hooks/drafts/useDrafts';
import { useRole } from '@/hooks/useProfile';
import { useCalendar } from '@/hooks/useTime';
import { useListDeliveryPagesInfiniteQuery } from '@/store/api/deliveriesApi';
import { flattenPages } from '@/store/api/pagination';
import type { DeliverySummary } from '@/types/api';
import { t } from '@/utils/locale';

export default function DeliveriesBoardScreen(): ReactNode {
  const isManager = useRole() === 'manager';
  const { today } = useCalendar();
  const hasDrafts = useDrafts().length > 0;
  const filters = useDeliveryFilters();
  const { stores, storeId, status, setStoreId } = filters;
  const query = useListDeliveryPagesInfiniteQuery({
    store: storeId,
    status: status === 'all' ? undefined : status,
  });
  const days = groupByDay(
    flattenPages(query.currentData),
    ({ deliveryDate }) => deliveryDate,
    today,
  );

  function renderRow(delivery: DeliverySummary): ReactNode {
    if (!isManager || delivery.status !== 'submitted') return <DeliveryRow delivery={delivery} />;
    return delivery.canVerify ? (
      <DeliveryRow
        delivery={delivery}
        onPress={() => router.navigate(`/deliveries/${delivery.id}/verify`)}
      />
    ) : (
      <DeliveryRow delivery={delivery} remark={t('errors.OWN_DELIVERY')} />
    );
  }

  return (
    <Screen
      isScrollable={false}
      header={
        <>
          <ScreenHeader variant="tab" title={t('tabs.deliveries')}>
            <StoreFilter
              stores={stores}
              storeId={storeId}
              onChange={setStoreId}
              onClear={() => setStoreId(undefined)}
            />
          </ScreenHeader>
          <DeliveryStatusFilter filters={filters} />
        </>
      }
      footer={
        <Button
          label={t('drafts.newTitle')}
          icon="plus"
          onPress={() => router.navigate({ pathname: '/drafts/new', params: { store: storeId } })}
        />
      }
    >
      <GroupedList
        // The key resets the scroll position when a filter changes.
        key={`${storeId}/${status}`}
        query={query}
        header={
          hasDrafts && (
            <Card variant="rows">
              <MyDeliveriesRow />
            </Card>
          )
        }
        groups={days}
        renderItem={renderRow}
        emptyState={<BoardEmptyState filters={filters} />}
      />
    </Screen>
  );
}
