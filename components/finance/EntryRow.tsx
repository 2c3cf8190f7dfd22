import { Decimal } from 'decimal.js';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useProfile } from '@/hooks/useProfile';
import { useCalendar } from '@/hooks/useTime';
import type { ListedFinanceEntry } from '@/types/api';
import { formatDateRange } from '@/utils/dateFormat';
import { t } from '@/utils/locale';
import { formatMoney } from '@/utils/numberFormat';
import { joinDetails } from '@/utils/text';

import { ListRow } from '../lists/ListRow';
import { AppText } from '../text/AppText';

import { EntryKindTile } from './EntryKindTile';

interface EntryRowProps {
  entry: ListedFinanceEntry;
  /** False below a heading that names the date. */
  isDateShown?: boolean;
}

export function EntryRow({ entry, isDateShown = true }: EntryRowProps): ReactNode {
  const { currency } = useProfile().organisation;
  const { today } = useCalendar();
  const { kind, period, periodStart, periodEnd, amount, amountInRange } = entry;
  const isCountedSale = kind === 'sale' && amountInRange !== null;
  const signedAmount = Decimal.mul(amountInRange ?? amount, kind === 'sale' ? 1 : -1).toFixed();

  return (
    <ListRow
      leading={<EntryKindTile kind={kind} />}
      title={entry.category}
      subtitle={joinDetails(
        entry.storeName,
        (isDateShown || period === 'week') &&
          formatDateRange({ from: periodStart, to: periodEnd }, today),
      )}
      value={formatMoney(signedAmount, currency)}
      valueColor={isCountedSale ? 'success' : 'text'}
      trailing={
        amountInRange !== amount && (
          <AppText variant="caption" color="textMuted" align="right">
            {amountInRange === null
              ? t('finance.notCounted')
              : t('finance.partOfAmount', { amount: formatMoney(amount, currency) })}
          </AppText>
        )
      }
      onPress={() => router.navigate(`/finance/entries/${entry.id}`)}
    />
  );
}
