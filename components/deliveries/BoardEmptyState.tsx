import type { ReactNode } from 'react';

import { Button } from '@/components/buttons/Button';
import { EmptyState } from '@/components/feedback/EmptyState';
import type { DeliveryFilters } from '@/hooks/deliveries/useDeliveryFilters';
import { t } from '@/utils/locale';

export function BoardEmptyState({ filters }: { filters: DeliveryFilters }): ReactNode {
  const { storeId, status, setStoreId, setStatus } = filters;
  if (status === 'all' && !storeId) {
    return (
      <EmptyState
        icon="truck-outline"
        title={t('deliveries.board.emptyTitle')}
        message={t('deliveries.board.emptyMessage')}
      />
    );
  }

  const showAllButton = (
    <Button
      label={t('deliveries.board.showAll')}
      variant="secondary"
      onPress={() => {
        setStoreId(undefined);
        setStatus('all');
      }}
    />
  );
  return status === 'submitted' ? (
    <EmptyState
      icon="truck-check-outline"
      tone="success"
      title={t('deliveries.board.nothingToVerifyTitle')}
      message={t('deliveries.board.emptyMessage')}
    >
      {showAllButton}
    </EmptyState>
  ) : (
    <EmptyState
      icon="filter-outline"
      title={t('deliveries.board.noMatchesTitle')}
      message={t('deliveries.board.noMatchesMessage')}
    >
      {showAllButton}
    </EmptyState>
  );
}
