import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ScreenLoader } from '@/components/layout/ScreenLoader';
import { MemberFormScreen } from '@/components/members/MemberFormScreen';
import { useGetMemberQuery } from '@/store/api/generatedApi';
import { t } from '@/utils/locale';

export default function EditMemberScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useGetMemberQuery({ id });

  return (
    <ScreenLoader query={query} title={t('team.editTitle')}>
      {(member) => <MemberFormScreen member={member} />}
    </ScreenLoader>
  );
}
