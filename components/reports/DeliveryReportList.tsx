import type { ReactNode } from 'react';

import { Button } from '@/components/buttons/Button';
import type { Stat } from '@/components/cards/StatRow';
import { DeliveryRow } from '@/components/deliveries/DeliveryRow';
import { EmptyState } from '@/components/feedback/EmptyState';
import type { ReportScope } from '@/hooks/reports/useReportFilters';
import { useListDeliveryReportPagesInfiniteQuery } from '@/store/api/reportsApi';
import type { DeliveryStatus, DeliverySummary } from '@/types/api';
import { t } from '@/utils/locale';
import { formatDecimal } from '@/utils/numberFormat';

import { ReportList } from './ReportList';

interface DeliveryReportListProps {
  scope: ReportScope;
  status: DeliveryStatus | undefined;
  onStatusChange: (status: DeliveryStatus | undefined) => void;
  /** Shown if `scope` has no delivery of any status. */
  emptyState: ReactNode;
}

function renderDelivery(delivery: DeliverySummary): ReactNode {
  const name = delivery.verifiedByName;
  return (
    <DeliveryRow
      delivery={delivery}
      remark={name ? t('deliveries.detail.verifiedBy', { name }) : undefined}
    />
  );
}

export function DeliveryReportList({
  scope,
  status,
  onStatusChange,
  emptyState,
}: DeliveryReportListProps): ReactNode {
  const query = useListDeliveryReportPagesInfiniteQuery({ ...scope, status });
  const totals = query.currentData?.pages[0]?.totals;

  function buildStat(count: number, countedStatus?: DeliveryStatus): Stat {
    return {
      label: t(countedStatus ? `deliveries.status.${countedStatus}` : 'reports.deliveryTotal'),
      value: formatDecimal(count),
      onPress: () => onStatusChange(countedStatus),
    };
  }

  const stats = totals?.deliveryCount
    ? [
        buildStat(totals.deliveryCount),
        buildStat(totals.submittedCount, 'submitted'),
        buildStat(totals.verifiedCount, 'verified'),
        buildStat(totals.discrepancyCount, 'discrepancy'),
      ]
    : undefined;

  const noMatchesState = (
    <EmptyState
      icon="filter-outline"
      title={t('reports.noStatusMatchTitle')}
      message={t('reports.noStatusMatchMessage')}
    >
      <Button
        label={t('reports.showAll')}
        variant="secondary"
        onPress={() => onStatusChange(undefined)}
      />
    </EmptyState>
  );

  return (
    <ReportList
      query={query}
      stats={stats}
      getDate={(delivery) => delivery.deliveryDate}
      renderItem={renderDelivery}
      emptyState={stats ? noMatchesState : emptyState}
    />
  );
}
