import { router } from 'expo-router';
import type { ReactNode } from 'react';

import type { FinanceFilter } from '@/hooks/finance/useFinanceFilter';
import { useProfile } from '@/hooks/useProfile';
import type { MemberWages } from '@/types/api';
import { formatMoney } from '@/utils/numberFormat';
import { describeRates } from '@/utils/payroll';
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

  return (
    <ListRow
      leading={<Avatar name={wages.memberName} />}
      title={wages.memberName}
      subtitle={joinDetails(...describeRates(wages.rates, currency))}
      value={formatMoney(wages.amount, currency)}
      onPress={() =>
        router.navigate({ pathname: '/shifts', params: { ...filter, member: wages.memberId } })
      }
    />
  );
}
