import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { ListRow } from '@/components/lists/ListRow';
import type { DeliverySummary } from '@/types/api';
import { formatRecentTime } from '@/utils/dateFormat';
import { t } from '@/utils/locale';
import { getFirstName, joinDetails } from '@/utils/text';

import { DeliveryStatusChip, DeliveryStatusTile } from './DeliveryStatusChip';

interface DeliveryRowProps {
  delivery: DeliverySummary;
  /** For a list without day headings: a time on another date is preceded by its day. */
  today?: string;
  /** A second line of the subtitle. */
  remark?: string;
  /** By default the row opens the delivery's detail. */
  onPress?: () => void;
}

export function DeliveryRow({
  delivery,
  today = delivery.deliveryDate,
  remark,
  onPress = () => router.navigate(`/deliveries/${delivery.id}`),
}: DeliveryRowProps): ReactNode {
  const { storeName, number, status, lineCount, createdByName, submittedAt } = delivery;
  const details = joinDetails(
    t('deliveries.lineCount', { count: lineCount }),
    getFirstName(createdByName),
    formatRecentTime(submittedAt, today),
  );
  return (
    <ListRow
      leading={<DeliveryStatusTile status={status} />}
      title={joinDetails(storeName, t('deliveries.number', { number }))}
      subtitle={remark ? `${details}\n${remark}` : details}
      trailing={<DeliveryStatusChip status={status} />}
      onPress={onPress}
    />
  );
}
