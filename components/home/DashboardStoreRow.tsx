import { router } from 'expo-router';
import type { ReactNode } from 'react';

import type { DashboardStore } from '@/types/api';
import { t } from '@/utils/locale';
import { getFirstName, joinDetails } from '@/utils/text';

import { StatusChip } from '../feedback/StatusChip';
import { StoreProfitRow } from '../finance/StoreProfitRow';

export function DashboardStoreRow({ store }: { store: DashboardStore }): ReactNode {
  const { storeId, openShifts, submittedDeliveryCount } = store;
  const memberNames = openShifts.map(({ memberName }) => getFirstName(memberName)).join(', ');

  return (
    <StoreProfitRow
      store={store}
      subtitle={joinDetails(t('home.inNow', { count: openShifts.length }), memberNames)}
      trailing={
        submittedDeliveryCount > 0 && (
          <StatusChip tone="info" label={t('home.toVerify', { count: submittedDeliveryCount })} />
        )
      }
      onPress={() => router.navigate(`/attendance?store=${storeId}`)}
    />
  );
}
