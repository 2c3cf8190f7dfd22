import type { ReactNode } from 'react';

import { IconTile } from '@/components/icons/IconTile';
import { getNameTone } from '@/utils/text';

export function StoreTile({ name }: { name: string }): ReactNode {
  return <IconTile icon="storefront-outline" tone={getNameTone(name)} />;
}
