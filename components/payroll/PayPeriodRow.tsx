import type { ReactNode } from 'react';

import { StatusChip } from '@/components/feedback/StatusChip';
import { IconTile } from '@/components/icons/IconTile';
import { ListRow } from '@/components/lists/ListRow';
import type { PayPeriod } from '@/types/api';
import { formatDateRange } from '@/utils/dateFormat';
import { t } from '@/utils/locale';

export const PAY_PERIOD_TILES = {
  closed: { icon: 'lock-outline', tone: 'success' },
  reopened: { icon: 'lock-open-variant-outline', tone: 'warning' },
} as const;

interface PayPeriodRowProps {
  period: PayPeriod;
  today: string;
  onPress: () => void;
}

export function PayPeriodRow({ period, today, onPress }: PayPeriodRowProps): ReactNode {
  const { status, closedByName, reopenedByName } = period;
  const tile = PAY_PERIOD_TILES[status];
  return (
    <ListRow
      leading={<IconTile {...tile} />}
      title={formatDateRange(period, today)}
      subtitle={
        reopenedByName
          ? t('payroll.periods.reopenedBy', { name: reopenedByName })
          : t('payroll.periods.closedBy', { name: closedByName })
      }
      trailing={<StatusChip tone={tile.tone} label={t(`payroll.periods.status.${status}`)} />}
      onPress={onPress}
    />
  );
}
