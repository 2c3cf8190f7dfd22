import type { ReactNode } from 'react';

import { RoleStack } from '@/components/layout/RoleStack';

export default function OwnerLayout(): ReactNode {
  return <RoleStack roles={['owner']} />;
}
