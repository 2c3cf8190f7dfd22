import type { ReactNode } from 'react';

import { Button } from '@/components/buttons/Button';
import type { QueryState } from '@/types/query';
import { getApiFailure, getFailureMessage } from '@/utils/apiFailure';
import { t } from '@/utils/locale';
import { resetNavigation } from '@/utils/navigation';

import { EmptyState } from './EmptyState';

export function ErrorState({ query }: { query: QueryState }): ReactNode {
  const { code, isTransient } = getApiFailure(query.error);
  return (
    <EmptyState
      icon={isTransient ? 'cloud-off-outline' : 'alert-circle-outline'}
      tone="warning"
      title={t('common.loadFailed')}
      message={getFailureMessage(query.error)}
    >
      {code === 'NOT_FOUND' ? (
        <Button label={t('common.goHome')} variant="secondary" onPress={resetNavigation} />
      ) : (
        <Button
          label={t('common.retry')}
          icon="refresh"
          variant="secondary"
          isLoading={query.isFetching}
          onPress={query.refetch}
        />
      )}
    </EmptyState>
  );
}
