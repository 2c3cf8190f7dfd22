import type { ReactNode } from 'react';

import { Button } from '@/components/buttons/Button';
import { EmptyState } from '@/components/feedback/EmptyState';
import type { SectionHeaderProps } from '@/components/lists/SectionHeader';
import { ConfirmShiftsButton } from '@/components/shifts/ConfirmShiftsButton';
import { ShiftRow } from '@/components/shifts/ShiftRow';
import type { ReportScope } from '@/hooks/reports/useReportFilters';
import { useConfirmDayMutation, type Shift } from '@/store/api/generatedApi';
import { useListAttendanceReportPagesInfiniteQuery } from '@/store/api/reportsApi';
import { formatDuration } from '@/utils/dateFormat';
import { t } from '@/utils/locale';
import { formatDecimal } from '@/utils/numberFormat';

import { ReportList } from './ReportList';

interface AttendanceReportListProps {
  scope: ReportScope;
  status: 'closed' | undefined;
  onStatusChange: (status: 'closed' | undefined) => void;
  /** Shown if `scope` has no shift of any status. */
  emptyState: ReactNode;
}

function renderShift(shift: Shift): ReactNode {
  const name = shift.confirmedByName;
  return <ShiftRow shift={shift} remark={name ? t('reports.confirmedBy', { name }) : undefined} />;
}

export function AttendanceReportList({
  scope,
  status,
  onStatusChange,
  emptyState,
}: AttendanceReportListProps): ReactNode {
  const query = useListAttendanceReportPagesInfiniteQuery({ ...scope, status });
  const [confirmDay] = useConfirmDayMutation();
  const { totals, days } = query.currentData?.pages[0] ?? {};
  const clearStatus = (): void => onStatusChange(undefined);

  function getDayHeaderProps(date: string): Omit<SectionHeaderProps, 'title'> {
    const day = days?.find(({ workDate }) => workDate === date);
    if (!day?.confirmableCount) {
      return day?.durationMinutes && !status ? { detail: formatDuration(day.durationMinutes) } : {};
    }
    return {
      action: (
        // The key keeps a recycled list cell from inheriting another day's pending state.
        <ConfirmShiftsButton
          key={date}
          count={day.confirmableCount}
          confirmShifts={() =>
            confirmDay({ dayConfirmationBody: { date, storeId: scope.store } }).unwrap()
          }
        />
      ),
    };
  }

  const stats = totals?.shiftCount
    ? [
        {
          label: t('shifts.worked'),
          value: formatDuration(totals.durationMinutes),
          onPress: clearStatus,
        },
        {
          label: t('shifts.shiftCount'),
          value: formatDecimal(totals.shiftCount),
          onPress: clearStatus,
        },
        {
          label: t('reports.toConfirm'),
          value: formatDecimal(totals.unconfirmedCount),
          onPress: () => onStatusChange('closed'),
        },
      ]
    : undefined;

  const noMatchesState = (
    <EmptyState
      icon="check-all"
      tone="success"
      title={t('reports.allConfirmedTitle')}
      message={t('reports.allConfirmedMessage')}
    >
      <Button label={t('reports.showAll')} variant="secondary" onPress={clearStatus} />
    </EmptyState>
  );

  return (
    <ReportList
      query={query}
      stats={stats}
      getDate={(shift) => shift.workDate}
      getDayHeaderProps={getDayHeaderProps}
      renderItem={renderShift}
      emptyState={stats ? noMatchesState : emptyState}
    />
  );
}
