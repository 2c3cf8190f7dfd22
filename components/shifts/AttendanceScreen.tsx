import { skipToken } from '@reduxjs/toolkit/query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/buttons/Button';
import { EmptyState } from '@/components/feedback/EmptyState';
import { ListSkeleton, Skeleton } from '@/components/feedback/Skeleton';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { GroupedList } from '@/components/lists/GroupedList';
import { NoStoresScreen } from '@/components/stores/NoStoresScreen';
import { StoreFilter } from '@/components/stores/StoreFilter';
import { useSelectedStore } from '@/hooks/useStores';
import { useCalendar, useServerTimeMs } from '@/hooks/useTime';
import {
  useConfirmAttendanceMutation,
  useGetAttendanceQuery,
  type Store,
} from '@/store/api/generatedApi';
import { formatDate } from '@/utils/dateFormat';
import { t } from '@/utils/locale';

import { AttendanceRow } from './AttendanceRow';
import { AttendanceSummaryCard } from './AttendanceSummaryCard';
import { ConfirmShiftsButton } from './ConfirmShiftsButton';

/** No live event marks midnight, when the list changes to the next day. */
const DATE_CHECK_INTERVAL_MS = 60_000;

interface AttendanceScreenProps {
  variant: 'tab' | 'stack';
  /** Undefined if the member has no store. */
  store: Store | undefined;
  onStoreChange: (storeId: string) => void;
}

/** Today's Attendance: the manager's first tab, and a screen that an owner opens for a store. */
export function AttendanceScreen({
  variant,
  store,
  onStoreChange,
}: AttendanceScreenProps): ReactNode {
  const { stores, selectStore } = useSelectedStore();
  const calendar = useCalendar();
  const nowMs = useServerTimeMs();
  const [confirmAttendance] = useConfirmAttendanceMutation();
  const query = useGetAttendanceQuery(store ? { id: store.id } : skipToken, {
    pollingInterval: DATE_CHECK_INTERVAL_MS,
    skipPollingIfUnfocused: true,
  });
  const { date: today = calendar.today, shifts = [] } = query.currentData ?? {};

  const header = (
    <ScreenHeader
      variant={variant}
      title={t('tabs.today')}
      subtitle={formatDate(today, variant === 'tab' ? 'full' : 'medium')}
    >
      {store && <StoreFilter stores={stores} storeId={store.id} onChange={onStoreChange} />}
    </ScreenHeader>
  );
  if (!store) return <NoStoresScreen header={header} />;

  const openStation = (): void => {
    selectStore(store.id);
    router.navigate('/station');
  };
  const confirmButton = (
    <ConfirmShiftsButton
      count={shifts.filter(({ canConfirm }) => canConfirm).length}
      confirmShifts={() => confirmAttendance({ id: store.id }).unwrap()}
    />
  );

  return (
    <Screen header={header} isScrollable={false}>
      <GroupedList
        query={query}
        header={
          query.currentData && (
            <AttendanceSummaryCard
              storeId={store.id}
              shifts={shifts}
              today={today}
              nowMs={nowMs}
              onOpenStation={openStation}
            />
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
            header: { title: t('shifts.haveLeft'), action: confirmButton },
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
            <Button label={t('station.showCode')} icon="qrcode" onPress={openStation} />
          </EmptyState>
        }
      />
    </Screen>
  );
}
