import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { QueryContent } from '@/components/feedback/QueryContent';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { EditMemberForm } from '@/components/members/EditMemberForm';
import { useGetMemberQuery } from '@/store/api/generatedApi';
import { t } from '@/utils/locale';

export default function EditMemberScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useGetMemberQuery({ id });

  if (query.currentData) return <EditMemberForm member={query.currentData} />;
  return (
    <Screen header={<ScreenHeader title={t('team.editTitle')} />}>
      <QueryContent query={query}>{() => null}</QueryContent>
    </Screen>
  );
}
