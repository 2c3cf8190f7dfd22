import type { ReactNode } from 'react';

import { Button } from '@/components/buttons/Button';
import type { QueryState } from '@/types/query';
import { getApiFailure, getFailureMessage } from '@/utils/apiFailure';
import { t } from '@/utils/locale';

import { EmptyState } from './EmptyState';

export function ErrorState({ query }: { query: QueryState }): ReactNode {
  return (
    <EmptyState
      icon={getApiFailure(query.error).isTransient ? 'cloud-off-outline' : 'alert-circle-outline'}
      tone="warning"
      title={t('common.loadFailed')}
      message={getFailureMessage(query.error)}
    >
      <Button
        label={t('common.retry')}
        icon="refresh"
        variant="secondary"
        isLoading={query.isFetching}
        onPress={query.refetch}
      />
    </EmptyState>
  );
}
