import { Decimal } from 'decimal.js';
import type { ReactNode } from 'react';

import { useProfile } from '@/hooks/useProfile';
import type { StoreFinance } from '@/types/api';
import { t } from '@/utils/locale';
import { formatMoney } from '@/utils/numberFormat';
import { joinDetails } from '@/utils/text';

import { ListRow } from '../lists/ListRow';
import { StoreTile } from '../stores/StoreTile';

interface StoreProfitRowProps {
  store: Pick<StoreFinance, 'storeName' | 'archived' | 'profit'>;
  subtitle: string;
  trailing?: ReactNode;
  onPress: () => void;
}

export function StoreProfitRow({
  store,
  subtitle,
  trailing,
  onPress,
}: StoreProfitRowProps): ReactNode {
  const { currency } = useProfile().organisation;
  return (
    <ListRow
      leading={<StoreTile name={store.storeName} />}
      title={store.storeName}
      subtitle={joinDetails(store.archived && t('common.archived'), subtitle)}
      value={formatMoney(store.profit, currency)}
      valueColor={new Decimal(store.profit).lessThan(0) ? 'danger' : 'text'}
      trailing={trailing}
      onPress={onPress}
    />
  );
}
