import type { ReactNode } from 'react';

import type { FinanceEntryKind } from '@/types/api';

import { IconTile } from '../icons/IconTile';

export function EntryKindTile({ kind }: { kind: FinanceEntryKind }): ReactNode {
  return kind === 'sale' ? (
    <IconTile icon="cash-register" tone="success" />
  ) : (
    <IconTile icon="receipt-text-outline" tone="primary" />
  );
}
