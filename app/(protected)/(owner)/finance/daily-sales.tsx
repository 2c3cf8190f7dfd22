import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { Skeleton } from '@/components/feedback/Skeleton';
import { DailySalesFormScreen } from '@/components/finance/DailySalesFormScreen';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { NoStoresScreen } from '@/components/stores/NoStoresScreen';
import { useActiveStores } from '@/hooks/useStores';
import { useCalendar } from '@/hooks/useTime';
import { useListFinanceCategoriesQuery } from '@/store/api/generatedApi';
import { isValidDate } from '@/utils/dateRanges';
import { t } from '@/utils/locale';

export default function DailySalesScreen(): ReactNode {
  const { date } = useLocalSearchParams<{ date?: string }>();
  const { today } = useCalendar();
  const stores = useActiveStores();
  const { currentData, error } = useListFinanceCategoriesQuery({ kind: 'sale' });
  const header = (
    <ScreenHeader title={t('finance.dailySales.title')} subtitle={t('finance.dailySales.hint')} />
  );

  if (stores.length === 0) return <NoStoresScreen header={header} />;
  if (!currentData && !error) {
    return (
      <Screen header={header}>
        <Skeleton height={64} />
        <Skeleton height={220} />
      </Screen>
    );
  }

  return (
    <DailySalesFormScreen
      header={header}
      stores={stores}
      initialDate={date && isValidDate(date) ? date : today}
      initialCategory={currentData?.categories[0] ?? t('finance.defaultCategories.takings')}
    />
  );
}
