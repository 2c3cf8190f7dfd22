import { router } from 'expo-router';
import type { ReactNode } from 'react';

import type { DashboardStore } from '@/types/api';
import { t } from '@/utils/locale';
import { getFirstName, joinDetails } from '@/utils/text';

import { StoreProfitRow } from '../finance/StoreProfitRow';

export function DashboardStoreRow({ store }: { store: DashboardStore }): ReactNode {
  const { storeId, openShifts, submittedDeliveryCount } = store;
  const counts = joinDetails(
    t('home.inNow', { count: openShifts.length }),
    submittedDeliveryCount > 0 && t('home.toVerify', { count: submittedDeliveryCount }),
  );
  const memberNames = openShifts.map(({ memberName }) => getFirstName(memberName)).join(', ');

  return (
    <StoreProfitRow
      store={store}
      subtitle={memberNames ? `${counts}\n${memberNames}` : counts}
      onPress={() => router.navigate(`/attendance?store=${storeId}`)}
    />
  );
}
