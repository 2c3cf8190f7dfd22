import type { ReactNode } from 'react';

import { ExpandableSection } from '@/components/lists/ExpandableSection';
import { useProfile } from '@/hooks/useProfile';
import type { StoreFinance } from '@/types/api';
import { t } from '@/utils/locale';
import { formatMoney } from '@/utils/numberFormat';

import { StoreProfitRow } from './StoreProfitRow';

const COLLAPSED_ROW_COUNT = 6;

interface StoreFiguresSectionProps {
  stores: StoreFinance[];
  onSelect: (storeId: string) => void;
}

export function StoreFiguresSection({ stores, onSelect }: StoreFiguresSectionProps): ReactNode {
  const { currency } = useProfile().organisation;
  if (stores.length === 0) return null;

  return (
    <ExpandableSection
      title={t('finance.byStore')}
      detail={t('finance.figures.profit')}
      collapsedRowCount={COLLAPSED_ROW_COUNT}
    >
      {stores.map((store) => (
        <StoreProfitRow
          key={store.storeId}
          store={store}
          subtitle={t('finance.storeCashFlow', { amount: formatMoney(store.cashFlow, currency) })}
          onPress={() => onSelect(store.storeId)}
        />
      ))}
    </ExpandableSection>
  );
}
