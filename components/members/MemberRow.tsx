import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Avatar } from '@/components/icons/Avatar';
import { ListRow } from '@/components/lists/ListRow';
import type { Member } from '@/types/api';
import { t } from '@/utils/locale';
import { formatMemberStores } from '@/utils/members';
import { joinDetails } from '@/utils/text';

import { MemberStatusChip } from './MemberStatusChip';

export function MemberRow({ member }: { member: Member }): ReactNode {
  return (
    <ListRow
      leading={<Avatar name={member.displayName} />}
      title={member.displayName}
      subtitle={joinDetails(t(`common.roles.${member.role}`), formatMemberStores(member))}
      trailing={<MemberStatusChip member={member} />}
      onPress={() => router.navigate(`/team/${member.id}`)}
    />
  );
}
