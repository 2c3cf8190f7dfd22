import type { ReactNode } from 'react';

import { IconTile } from '@/components/icons/IconTile';
import type { Role } from '@/types/api';

const APPEARANCE_BY_ROLE = {
  employee: { icon: 'account-outline', tone: 'success' },
  manager: { icon: 'account-tie-outline', tone: 'info' },
  owner: { icon: 'key-outline', tone: 'primary' },
} as const;

export function RoleTile({ role }: { role: Role }): ReactNode {
  return <IconTile {...APPEARANCE_BY_ROLE[role]} />;
}
