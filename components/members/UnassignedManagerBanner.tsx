import type { ReactNode } from 'react';

import { Banner } from '@/components/feedback/Banner';
import type { Member } from '@/types/api';
import { t } from '@/utils/locale';

export function UnassignedManagerBanner({
  member,
}: {
  member: Pick<Member, 'role' | 'storeIds'>;
}): ReactNode {
  if (member.role !== 'manager' || member.storeIds.length > 0) return null;
  return <Banner tone="warning" message={t('team.managerWithoutStore')} />;
}
