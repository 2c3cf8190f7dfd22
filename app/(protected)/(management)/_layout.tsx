import type { ReactNode } from 'react';

import { RoleStack } from '@/components/layout/RoleStack';

export default function ManagementLayout(): ReactNode {
  return <RoleStack roles={['owner', 'manager']} />;
}
