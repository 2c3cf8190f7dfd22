import { Decimal } from 'decimal.js';
import { useLocalSearchParams } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';

import { ErrorState } from '@/components/feedback/ErrorState';
import { Skeleton } from '@/components/feedback/Skeleton';
import { DeleteEntryButton } from '@/components/finance/DeleteEntryButton';
import { EntryFormScreen } from '@/components/finance/EntryFormScreen';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { useProfile } from '@/hooks/useProfile';
import { useEditFinanceEntryMutation, useGetFinanceEntryQuery } from '@/store/api/generatedApi';
import { formatDecimalInput } from '@/utils/decimalInput';
import { t } from '@/utils/locale';
import { navigateBack } from '@/utils/navigation';
import { getCurrencyDecimalPlaces } from '@/utils/numberFormat';

export default function EditEntryScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { currency } = useProfile().organisation;
  const query = useGetFinanceEntryQuery({ id });
  const [editEntry] = useEditFinanceEntryMutation();
  const [isDeleted, setIsDeleted] = useState(false);
  const entry = query.currentData;

  // Leaves only after the form has unmounted, so that it does not ask about unsaved changes.
  useEffect(() => {
    if (isDeleted) navigateBack();
  }, [isDeleted]);

  if (!entry || isDeleted) {
    return (
      <Screen header={<ScreenHeader title={t('finance.editEntryTitle')} />}>
        {query.error && !isDeleted ? <ErrorState query={query} /> : <Skeleton height={360} />}
      </Screen>
    );
  }

  const { storeId, kind, period, periodStart, category } = entry;
  const amount = formatDecimalInput(
    new Decimal(entry.amount).toFixed(getCurrencyDecimalPlaces(currency)),
  );
  return (
    <EntryFormScreen
      header={
        <ScreenHeader title={t('finance.editEntryTitle')}>
          <DeleteEntryButton entry={entry} onDeleted={() => setIsDeleted(true)} />
        </ScreenHeader>
      }
      entryId={id}
      initialValues={{ storeId, kind, period, periodStart, amount, category }}
      onSave={(financeEntryChanges) => editEntry({ id, financeEntryChanges }).unwrap()}
    />
  );
}
