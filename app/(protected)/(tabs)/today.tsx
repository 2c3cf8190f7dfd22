import { skipToken } from '@reduxjs/toolkit/query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/buttons/Button';
import { EmptyState } from '@/components/feedback/EmptyState';
import { ListSkeleton, Skeleton } from '@/components/feedback/Skeleton';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { GroupedList } from '@/components/lists/GroupedList';
import { AttendanceRow } from '@/components/shifts/AttendanceRow';
import { AttendanceSummaryCard } from '@/components/shifts/AttendanceSummaryCard';
import { NoStoresState } from '@/components/stores/NoStoresState';
import { StoreFilter } from '@/components/stores/StoreFilter';
import { useSelectedStore } from '@/hooks/useStores';
import { useCalendar, useServerTimeMs } from '@/hooks/useTime';
import { useGetAttendanceQuery } from '@/store/api/generatedApi';
import { formatDate } from '@/utils/dateFormat';
import { t } from '@/utils/locale';

/** No live event marks midnight, when the list changes to the next day. */
const DATE_CHECK_INTERVAL_MS = 60_000;

export default function TodayScreen(): ReactNode {
  const { stores, store, selectStore } = useSelectedStore();
  const calendar = useCalendar();
  const nowMs = useServerTimeMs();
  const query = useGetAttendanceQuery(store ? { id: store.id } : skipToken, {
    pollingInterval: DATE_CHECK_INTERVAL_MS,
    skipPollingIfUnfocused: true,
  });
  const { date: today = calendar.today, shifts = [] } = query.currentData ?? {};

  const header = (
    <ScreenHeader variant="tab" title={t('tabs.today')} subtitle={formatDate(today, 'full')}>
      {store && <StoreFilter stores={stores} storeId={store.id} onChange={selectStore} />}
    </ScreenHeader>
  );
  if (!store) {
    return (
      <Screen header={header}>
        <NoStoresState />
      </Screen>
    );
  }

  return (
    <Screen header={header} isScrollable={false}>
      <GroupedList
        query={query}
        header={
          query.currentData && (
            <AttendanceSummaryCard storeId={store.id} shifts={shifts} today={today} nowMs={nowMs} />
          )
        }
        groups={[
          {
            key: 'open',
            header: { title: t('shifts.inNow') },
            items: shifts.filter(({ status }) => status === 'open'),
          },
          {
            key: 'closed',
            header: { title: t('shifts.haveLeft') },
            items: shifts.filter(({ status }) => status !== 'open'),
          },
        ]}
        renderItem={(shift) => <AttendanceRow shift={shift} today={today} nowMs={nowMs} />}
        skeleton={
          <>
            <Skeleton height={178} />
            <ListSkeleton />
          </>
        }
        emptyState={
          <EmptyState
            icon="account-clock-outline"
            title={t('shifts.noAttendanceTitle')}
            message={t('shifts.noAttendanceMessage')}
          >
            <Button
              label={t('station.showCode')}
              icon="qrcode"
              onPress={() => router.navigate('/station')}
            />
          </EmptyState>
        }
      />
    </Screen>
  );
}
