import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { FilterBar } from '@/components/buttons/FilterBar';
import { FilterChip } from '@/components/buttons/FilterChip';
import { IconButton } from '@/components/buttons/IconButton';
import { DateRangeFilter } from '@/components/dates/DateRangeFilter';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { PayrollActions } from '@/components/payroll/PayrollActions';
import { PayrollList } from '@/components/payroll/PayrollList';
import { PayrollSummary } from '@/components/payroll/PayrollSummary';
import { EmptyRangeState } from '@/components/reports/EmptyRangeState';
import { ExportSheet } from '@/components/reports/ExportSheet';
import { usePayroll } from '@/hooks/payroll/usePayroll';
import { useRangeFilter } from '@/hooks/useRouteFilters';
import { t } from '@/utils/locale';

export default function PayrollScreen(): ReactNode {
  const { range, setRange } = useRangeFilter('lastWeek');
  const query = usePayroll(range);
  const [isExporting, setIsExporting] = useState(false);
  const payroll = query.currentData;
  const startExport = (): void => setIsExporting(true);

  return (
    <Screen
      isScrollable={false}
      header={
        <>
          <ScreenHeader title={t('payroll.title')}>
            <IconButton
              icon="export-variant"
              label={t('reports.export.title')}
              onPress={startExport}
            />
          </ScreenHeader>
          <FilterBar>
            <DateRangeFilter range={range} onChange={setRange} />
            <FilterChip
              icon="history"
              label={t('payroll.periods.open')}
              onPress={() => router.navigate('/pay-periods')}
            />
          </FilterBar>
        </>
      }
      footer={
        payroll &&
        payroll.members.length > 0 && <PayrollActions payroll={payroll} onExport={startExport} />
      }
    >
      <PayrollList
        query={query}
        header={<PayrollSummary payroll={payroll} range={range} onRangeChange={setRange} />}
        emptyState={<EmptyRangeState reportName="payroll" range={range} onRangeChange={setRange} />}
      />
      {isExporting && (
        <ExportSheet
          request={{ reportName: 'payroll', query: range }}
          onClose={() => setIsExporting(false)}
        />
      )}
    </Screen>
  );
}
