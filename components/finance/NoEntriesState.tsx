import type { ReactNode } from 'react';

import type { FinanceFilter } from '@/hooks/finance/useFinanceFilter';
import type { FinanceEntryKind } from '@/types/api';
import { t } from '@/utils/locale';

import { EmptyState } from '../feedback/EmptyState';

import { AddEntryButton } from './AddEntryButton';

interface NoEntriesStateProps {
  filter: FinanceFilter;
  kind?: FinanceEntryKind | 'all';
}

export function NoEntriesState({ filter, kind = 'all' }: NoEntriesStateProps): ReactNode {
  return (
    <EmptyState
      icon="cash-register"
      title={t(`finance.noEntriesTitles.${kind}`)}
      message={t('finance.noEntriesMessage')}
    >
      <AddEntryButton filter={filter} />
    </EmptyState>
  );
}
