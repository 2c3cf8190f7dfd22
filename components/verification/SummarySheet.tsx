import type { ReactNode } from 'react';

import { Button } from '@/components/buttons/Button';
import { Card } from '@/components/cards/Card';
import { DeliveryLineRow } from '@/components/deliveries/DeliveryLineRow';
import { Banner } from '@/components/feedback/Banner';
import { ListRow } from '@/components/lists/ListRow';
import { Sheet } from '@/components/sheets/Sheet';
import { AppText } from '@/components/text/AppText';
import { useDevice } from '@/context/DeviceContext';
import { useVerifyDeliveryMutation, type Delivery } from '@/store/api/generatedApi';
import { getApiFailure, getFailureMessage } from '@/utils/apiFailure';
import { t } from '@/utils/locale';
import { buildVerificationBody, hasDiscrepancy, type VerificationLine } from '@/utils/verification';

/** A sheet is not a virtual list. */
const MAX_ROW_COUNT = 25;

interface SummarySheetProps {
  delivery: Delivery;
  lines: VerificationLine[];
  onConfirmed: (delivery: Delivery) => void;
  onClose: () => void;
}

function describeFailure(error: unknown): string {
  return getApiFailure(error).isTransient
    ? t('deliveries.verify.retryMessage')
    : getFailureMessage(error);
}

/** Lists the differences, and sends the final confirmation. */
export function SummarySheet({
  delivery,
  lines,
  onConfirmed,
  onClose,
}: SummarySheetProps): ReactNode {
  const { playHaptic } = useDevice();
  const [verifyDelivery, { isLoading, error }] = useVerifyDeliveryMutation();
  const differences = lines.filter(hasDiscrepancy);
  const status = differences.length === 0 ? 'verified' : 'discrepancy';
  const hiddenRowCount = differences.length - MAX_ROW_COUNT;

  async function confirmDelivery(): Promise<void> {
    const { data } = await verifyDelivery({
      id: delivery.id,
      deliveryVerification: buildVerificationBody(lines),
    });
    playHaptic(data ? 'success' : 'error');
    if (data) onConfirmed(data);
  }

  return (
    <Sheet
      title={t('deliveries.verify.summaryTitle', { number: delivery.number })}
      onClose={onClose}
    >
      <Banner
        tone={status === 'verified' ? 'success' : 'warning'}
        message={t('deliveries.outcome', { count: differences.length })}
      />
      {status === 'discrepancy' && (
        <Card variant="rows">
          {differences.slice(0, MAX_ROW_COUNT).map((line) => (
            <DeliveryLineRow key={line.id} line={line} />
          ))}
          {hiddenRowCount > 0 && (
            <ListRow title={t('deliveries.verify.moreDifferences', { count: hiddenRowCount })} />
          )}
        </Card>
      )}
      <AppText variant="caption" color="textMuted" align="center">
        {t('deliveries.verify.finalWarning')}
      </AppText>
      <Banner tone="danger" message={error && describeFailure(error)} />
      <Button
        label={t(error ? 'common.retry' : `deliveries.verify.confirmAs.${status}`)}
        isLoading={isLoading}
        onPress={() => void confirmDelivery()}
      />
      <Button label={t('deliveries.verify.keepCounting')} variant="secondary" onPress={onClose} />
    </Sheet>
  );
}
