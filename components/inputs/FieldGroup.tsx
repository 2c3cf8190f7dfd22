import type { PropsWithChildren, ReactNode } from 'react';

import { Card } from '@/components/cards/Card';

export function FieldGroup({ children }: PropsWithChildren): ReactNode {
  return <Card variant="rows">{children}</Card>;
}
