import { router } from 'expo-router';
import type { ReactNode } from 'react';

import type { FinanceFilter } from '@/hooks/finance/useFinanceFilter';
import { useProfile } from '@/hooks/useProfile';
import type { MemberWages } from '@/types/api';
import { formatDuration } from '@/utils/dateFormat';
import { t } from '@/utils/locale';
import { formatMoney } from '@/utils/numberFormat';
import { joinDetails } from '@/utils/text';

import { Avatar } from '../icons/Avatar';
import { ListRow } from '../lists/ListRow';

export function WageRow({
  wages,
  filter,
}: {
  wages: MemberWages;
  filter: FinanceFilter;
}): ReactNode {
  const { currency } = useProfile().organisation;
  const rateLines = wages.rates.map(({ durationMinutes, hourlyRate }) =>
    t('finance.timeAtRate', {
      duration: formatDuration(durationMinutes),
      rate: formatMoney(hourlyRate, currency),
    }),
  );

  return (
    <ListRow
      leading={<Avatar name={wages.memberName} />}
      title={wages.memberName}
      subtitle={joinDetails(...rateLines)}
      value={formatMoney(wages.amount, currency)}
      onPress={() =>
        router.navigate({ pathname: '/shifts', params: { ...filter, member: wages.memberId } })
      }
    />
  );
}
