import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/buttons/Button';
import { Card } from '@/components/cards/Card';
import { StatRow } from '@/components/cards/StatRow';
import { ListRow } from '@/components/lists/ListRow';
import { Section } from '@/components/lists/Section';
import { Sheet } from '@/components/sheets/Sheet';
import { StoreTile } from '@/components/stores/StoreTile';
import { useProfile } from '@/hooks/useProfile';
import { useCalendar } from '@/hooks/useTime';
import type { PayrollMember } from '@/types/api';
import type { DateRange } from '@/types/dates';
import { formatDateRange } from '@/utils/dateFormat';
import { t } from '@/utils/locale';
import { formatDecimal, formatMoney } from '@/utils/numberFormat';
import { describeRates } from '@/utils/payroll';

interface MemberPaySheetProps {
  member: PayrollMember;
  range: DateRange;
  onClose: () => void;
}

export function MemberPaySheet({ member, range, onClose }: MemberPaySheetProps): ReactNode {
  const { currency } = useProfile().organisation;
  const { today } = useCalendar();

  function openShifts(): void {
    onClose();
    router.navigate({ pathname: '/shifts', params: { ...range, member: member.memberId } });
  }

  return (
    <Sheet title={member.memberName} onClose={onClose}>
      <Card>
        <StatRow
          stats={[
            { label: t('payroll.grossPay'), value: formatMoney(member.amount, currency) },
            { label: t('payroll.hours'), value: formatDecimal(member.hours, 2) },
            { label: t('payroll.minutes'), value: formatDecimal(member.durationMinutes) },
          ]}
        />
      </Card>
      <Section title={t('payroll.byStore')} detail={formatDateRange(range, today)}>
        {member.stores.map(({ storeId, storeName, rates, amount }) => (
          <ListRow
            key={storeId}
            leading={<StoreTile name={storeName} />}
            title={storeName}
            subtitle={describeRates(rates, currency).join('\n')}
            value={formatMoney(amount, currency)}
          />
        ))}
      </Section>
      <Button
        label={t('payroll.seeShifts')}
        icon="calendar-clock-outline"
        variant="secondary"
        onPress={openShifts}
      />
    </Sheet>
  );
}
