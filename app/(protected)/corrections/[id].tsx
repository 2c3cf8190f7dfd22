import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { Card } from '@/components/cards/Card';
import { CorrectionComparison } from '@/components/corrections/CorrectionComparison';
import { CorrectionStatusChip } from '@/components/corrections/CorrectionStatusChip';
import { CorrectionTimeline } from '@/components/corrections/CorrectionTimeline';
import { ReviewActions } from '@/components/corrections/ReviewActions';
import { WageChangeCard } from '@/components/corrections/WageChangeCard';
import { WithdrawButton } from '@/components/corrections/WithdrawButton';
import { EmptyState } from '@/components/feedback/EmptyState';
import { QueryContent } from '@/components/feedback/QueryContent';
import { ListSkeleton, Skeleton } from '@/components/feedback/Skeleton';
import { Avatar } from '@/components/icons/Avatar';
import { IconTile } from '@/components/icons/IconTile';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { ListRow } from '@/components/lists/ListRow';
import { useProfile } from '@/hooks/useProfile';
import {
  useGetCorrectionRequestQuery,
  type CorrectionRequestDetail,
} from '@/store/api/generatedApi';
import { getApiFailure } from '@/utils/apiFailure';
import { formatDate } from '@/utils/dateFormat';
import { t } from '@/utils/locale';
import { joinDetails } from '@/utils/text';

function CorrectionDetail({ request }: { request: CorrectionRequestDetail }): ReactNode {
  const { shiftId, wageChange } = request;
  return (
    <>
      <Card variant="rows">
        <ListRow
          leading={<Avatar name={request.memberName} />}
          title={request.memberName}
          subtitle={joinDetails(formatDate(request.workDate, 'medium'), request.storeName)}
          trailing={<CorrectionStatusChip status={request.status} />}
        />
      </Card>
      <CorrectionComparison request={request} />
      {wageChange && <WageChangeCard wageChange={wageChange} />}
      <CorrectionTimeline request={request} />
      {shiftId !== null && (
        <Card variant="rows">
          <ListRow
            leading={<IconTile icon="calendar-clock-outline" tone="neutral" />}
            title={t('corrections.viewShift')}
            onPress={() => router.navigate(`/shifts/${shiftId}`)}
          />
        </Card>
      )}
    </>
  );
}

export default function CorrectionScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { member } = useProfile();
  const query = useGetCorrectionRequestQuery({ id });
  const request = query.currentData;
  const header = (
    <ScreenHeader
      title={t('corrections.detailTitle')}
      subtitle={request && t(`corrections.kinds.${request.kind}`)}
    />
  );

  // Withdrawal deletes the request, which can happen while the owner has it open.
  if (getApiFailure(query.error).code === 'NOT_FOUND') {
    return (
      <Screen header={header}>
        <EmptyState
          icon="undo-variant"
          tone="neutral"
          title={t('corrections.missingTitle')}
          message={t('corrections.missingMessage')}
        />
      </Screen>
    );
  }

  return (
    <Screen
      header={header}
      footer={
        request?.status === 'pending' && (
          <>
            {request.memberId === member.id && <WithdrawButton requestId={id} />}
            {member.role === 'owner' && <ReviewActions request={request} />}
          </>
        )
      }
      onRefresh={query.refetch}
    >
      <QueryContent
        query={query}
        skeleton={
          <>
            <ListSkeleton rowCount={1} />
            <Skeleton height={170} />
            <ListSkeleton rowCount={2} />
          </>
        }
      >
        {(loadedRequest) => <CorrectionDetail request={loadedRequest} />}
      </QueryContent>
    </Screen>
  );
}
