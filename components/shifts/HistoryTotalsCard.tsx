import type { ReactNode } from 'react';

import { Card } from '@/components/cards/Card';
import { StatRow } from '@/components/cards/StatRow';
import type { WorkDay } from '@/types/api';
import { sumValues } from '@/utils/collections';
import { formatDuration } from '@/utils/dateFormat';
import { t } from '@/utils/locale';

export function HistoryTotalsCard({ days }: { days: WorkDay[] }): ReactNode {
  return (
    <Card>
      <StatRow
        stats={[
          {
            label: t('shifts.worked'),
            value: formatDuration(sumValues(days, (day) => day.durationMinutes)),
          },
          {
            label: t('shifts.shiftCount'),
            value: String(sumValues(days, (day) => day.shiftCount)),
          },
          {
            label: t('shifts.status.confirmed'),
            value: String(sumValues(days, (day) => day.confirmedCount)),
          },
        ]}
      />
    </Card>
  );
}
