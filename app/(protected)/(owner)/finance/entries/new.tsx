import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { EntryFormScreen } from '@/components/finance/EntryFormScreen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { NoStoresScreen } from '@/components/stores/NoStoresScreen';
import { useDevice } from '@/context/DeviceContext';
import { useStores } from '@/hooks/useStores';
import { useCalendar } from '@/hooks/useTime';
import { useCreateFinanceEntryMutation } from '@/store/api/generatedApi';
import { isValidDate } from '@/utils/dateRanges';
import { t } from '@/utils/locale';

export default function NewEntryScreen(): ReactNode {
  const params = useLocalSearchParams<{ kind?: string; store?: string; date?: string }>();
  const { today } = useCalendar();
  const stores = useStores();
  const [createEntry] = useCreateFinanceEntryMutation();
  // A retry after a lost reply repeats the id, so the entry is stored once.
  const [id] = useState(useDevice().generateId);
  const header = <ScreenHeader title={t('finance.newEntryTitle')} />;

  if (stores.length === 0) return <NoStoresScreen header={header} />;

  const activeStores = stores.filter(({ archived }) => !archived);
  const onlyStore = activeStores.length === 1 ? activeStores[0] : undefined;
  return (
    <EntryFormScreen
      header={header}
      entryId={id}
      initialValues={{
        storeId: params.store ?? onlyStore?.id ?? '',
        kind: params.kind === 'expense' ? 'expense' : 'sale',
        period: 'day',
        periodStart: params.date && isValidDate(params.date) ? params.date : today,
        amount: '',
        category: '',
      }}
      onSave={(fields) => createEntry({ newFinanceEntry: { ...fields, id } }).unwrap()}
    />
  );
}
