import type { ReactNode } from 'react';

import { EmptyState } from '@/components/feedback/EmptyState';
import { useRole } from '@/hooks/useProfile';
import { t } from '@/utils/locale';

import { AddStoreButton } from './AddStoreButton';

export function NoStoresState(): ReactNode {
  const isOwner = useRole() === 'owner';
  return (
    <EmptyState
      icon="storefront-outline"
      title={t('common.noStoresTitle')}
      message={t(isOwner ? 'common.noStoresOwner' : 'common.noStoresManager')}
    >
      {isOwner && <AddStoreButton />}
    </EmptyState>
  );
}
