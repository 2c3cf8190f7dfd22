import { useState, type ReactNode } from 'react';

import { FilterBar } from '@/components/buttons/FilterBar';
import { FilterChip } from '@/components/buttons/FilterChip';
import { IconButton } from '@/components/buttons/IconButton';
import { SegmentedControl } from '@/components/buttons/SegmentedControl';
import { DateRangeFilter } from '@/components/dates/DateRangeFilter';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { AttendanceReportList } from '@/components/reports/AttendanceReportList';
import { DeliveryReportList } from '@/components/reports/DeliveryReportList';
import { EmptyRangeState } from '@/components/reports/EmptyRangeState';
import { ExportSheet } from '@/components/reports/ExportSheet';
import { NoStoresScreen } from '@/components/stores/NoStoresScreen';
import { StoreFilter } from '@/components/stores/StoreFilter';
import { useReportFilters, type ReportView } from '@/hooks/reports/useReportFilters';
import { t } from '@/utils/locale';

const REPORT_NAMES = ['attendance', 'deliveries'] as const;

function getStatusLabel({ name, status }: ReportView): string | undefined {
  if (!status) return undefined;
  return t(name === 'attendance' ? `shifts.status.${status}` : `deliveries.status.${status}`);
}

export default function ReportsScreen(): ReactNode {
  const { stores, scope, view, setStoreId, setRange, setView } = useReportFilters();
  const [isExporting, setIsExporting] = useState(false);
  const statusLabel = getStatusLabel(view);

  if (stores.length === 0) {
    return <NoStoresScreen header={<ScreenHeader variant="tab" title={t('tabs.reports')} />} />;
  }

  const header = (
    <>
      <ScreenHeader variant="tab" title={t('tabs.reports')}>
        <IconButton
          icon="export-variant"
          label={t('reports.export.title')}
          onPress={() => setIsExporting(true)}
        />
      </ScreenHeader>
      <SegmentedControl
        label={t('reports.report')}
        options={REPORT_NAMES}
        getOptionLabel={(name) => t(`reports.names.${name}`)}
        value={view.name}
        onChange={(name) => setView({ name })}
      />
      <FilterBar>
        {statusLabel && (
          <FilterChip
            icon="close"
            label={statusLabel}
            isSelected
            onPress={() => setView({ name: view.name })}
          />
        )}
        <StoreFilter
          stores={stores}
          storeId={scope.store}
          onChange={setStoreId}
          onClear={() => setStoreId(undefined)}
        />
        <DateRangeFilter range={{ from: scope.from, to: scope.to }} onChange={setRange} />
      </FilterBar>
    </>
  );
  const emptyState = (
    <EmptyRangeState reportName={view.name} range={scope} onRangeChange={setRange} />
  );

  return (
    <Screen header={header} isScrollable={false}>
      {view.name === 'attendance' ? (
        <AttendanceReportList
          scope={scope}
          status={view.status}
          onStatusChange={(status) => setView({ ...view, status })}
          emptyState={emptyState}
        />
      ) : (
        <DeliveryReportList
          scope={scope}
          status={view.status}
          onStatusChange={(status) => setView({ ...view, status })}
          emptyState={emptyState}
        />
      )}
      {isExporting && (
        <ExportSheet
          request={{ reportName: view.name, query: { ...scope, status: view.status } }}
          statusLabel={statusLabel}
          onClose={() => setIsExporting(false)}
        />
      )}
    </Screen>
  );
}
