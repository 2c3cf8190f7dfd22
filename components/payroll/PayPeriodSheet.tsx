import { useState, type ReactNode } from 'react';

import { Button } from '@/components/buttons/Button';
import { Card } from '@/components/cards/Card';
import { IconTile } from '@/components/icons/IconTile';
import { FieldLayout } from '@/components/inputs/FieldLayout';
import { ListRow } from '@/components/lists/ListRow';
import { Sheet } from '@/components/sheets/Sheet';
import { AppText } from '@/components/text/AppText';
import { useCalendar } from '@/hooks/useTime';
import type { PayPeriod } from '@/types/api';
import { formatDate, formatDateRange, formatTime } from '@/utils/dateFormat';
import { t } from '@/utils/locale';
import { joinDetails } from '@/utils/text';

import { PAY_PERIOD_TILES } from './PayPeriodRow';
import { ReopenPeriodForm } from './ReopenPeriodForm';

function formatEventTime(instant: string): string {
  return joinDetails(formatDate(instant, 'shortWithYear'), formatTime(instant));
}

function PayPeriodHistory({ period }: { period: PayPeriod }): ReactNode {
  const { closedByName, closedAt, reopenedByName, reopenedAt, reopenReason } = period;
  return (
    <Card variant="rows">
      <ListRow
        leading={<IconTile {...PAY_PERIOD_TILES.closed} />}
        title={t('payroll.periods.closedBy', { name: closedByName })}
        subtitle={formatEventTime(closedAt)}
      />
      {reopenedByName && reopenedAt && (
        <ListRow
          leading={<IconTile {...PAY_PERIOD_TILES.reopened} />}
          title={t('payroll.periods.reopenedBy', { name: reopenedByName })}
          subtitle={formatEventTime(reopenedAt)}
        />
      )}
      {reopenReason && (
        <FieldLayout label={t('shiftEditor.reason')}>
          <AppText>{reopenReason}</AppText>
        </FieldLayout>
      )}
    </Card>
  );
}

interface PayPeriodSheetProps {
  period: PayPeriod;
  onViewPayroll: () => void;
  onClose: () => void;
}

export function PayPeriodSheet({ period, onViewPayroll, onClose }: PayPeriodSheetProps): ReactNode {
  const { today } = useCalendar();
  const [isReopening, setIsReopening] = useState(false);

  return (
    <Sheet title={formatDateRange(period, today)} onClose={onClose}>
      {isReopening ? (
        <ReopenPeriodForm periodId={period.id} onReopened={onClose} />
      ) : (
        <>
          <PayPeriodHistory period={period} />
          <Button
            label={t('payroll.periods.viewPayroll')}
            icon="cash-multiple"
            onPress={onViewPayroll}
          />
          {period.status === 'closed' && (
            <Button
              label={t('payroll.reopen.action')}
              icon="lock-open-variant-outline"
              variant="secondary"
              onPress={() => setIsReopening(true)}
            />
          )}
        </>
      )}
    </Sheet>
  );
}
