import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { IconButton } from '@/components/buttons/IconButton';
import { QueryContent } from '@/components/feedback/QueryContent';
import { ListSkeleton, Skeleton } from '@/components/feedback/Skeleton';
import { DashboardContent } from '@/components/home/DashboardContent';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { useProfile } from '@/hooks/useProfile';
import { useCalendar } from '@/hooks/useTime';
import { useGetDashboardQuery, useListCorrectionRequestsQuery } from '@/store/api/generatedApi';
import { formatDate } from '@/utils/dateFormat';
import { t } from '@/utils/locale';
import { joinDetails } from '@/utils/text';

/** No live event marks midnight, a shift becoming stale, or another owner's entry. */
const REFRESH_INTERVAL_MS = 60_000;

export default function OwnerHomeScreen(): ReactNode {
  const { organisation } = useProfile();
  const { today } = useCalendar();
  const query = useGetDashboardQuery(undefined, {
    pollingInterval: REFRESH_INTERVAL_MS,
    skipPollingIfUnfocused: true,
  });
  const requestQuery = useListCorrectionRequestsQuery({ status: 'pending' });
  const refetchAll = (): unknown => Promise.all([query.refetch(), requestQuery.refetch()]);

  return (
    <Screen
      onRefresh={refetchAll}
      header={
        <ScreenHeader
          variant="tab"
          title={t('tabs.home')}
          subtitle={joinDetails(
            organisation.name,
            formatDate(query.currentData?.date ?? today, 'full'),
          )}
        >
          <IconButton
            icon="qrcode-scan"
            label={t('station.open')}
            onPress={() => router.navigate('/station')}
          />
        </ScreenHeader>
      }
    >
      <QueryContent
        query={{
          // Waiting for both avoids showing "All caught up" just before a request appears.
          currentData:
            requestQuery.currentData || requestQuery.error ? query.currentData : undefined,
          error: query.error ?? (query.currentData && requestQuery.error),
          isFetching: query.isFetching,
          refetch: refetchAll,
        }}
        skeleton={
          <>
            <Skeleton height={178} />
            <ListSkeleton rowCount={2} />
            <ListSkeleton rowCount={3} />
          </>
        }
      >
        {(dashboard) => (
          <DashboardContent
            dashboard={dashboard}
            correctionRequests={requestQuery.currentData?.items ?? []}
          />
        )}
      </QueryContent>
    </Screen>
  );
}
