import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { QueryContent } from '@/components/feedback/QueryContent';
import { ListSkeleton, Skeleton } from '@/components/feedback/Skeleton';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { MemberOverview } from '@/components/members/MemberOverview';
import { MemberPrimaryAction } from '@/components/members/MemberPrimaryAction';
import { useInvitationPolling } from '@/hooks/members/useInvitationPolling';
import { useGetMemberQuery } from '@/store/api/generatedApi';
import { t } from '@/utils/locale';

export default function MemberScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useGetMemberQuery({ id }, { refetchOnMountOrArgChange: true });
  useInvitationPolling(query.currentData ? [query.currentData] : [], query.refetch);

  return (
    <Screen
      onRefresh={query.refetch}
      header={<ScreenHeader title={t('team.memberTitle')} />}
      footer={query.currentData && <MemberPrimaryAction member={query.currentData} />}
    >
      <QueryContent
        query={query}
        skeleton={
          <>
            <Skeleton height={216} />
            <ListSkeleton rowCount={4} />
          </>
        }
      >
        {(member) => <MemberOverview member={member} />}
      </QueryContent>
    </Screen>
  );
}
