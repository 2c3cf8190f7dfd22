import type { ReactNode } from 'react';

import { Button } from '@/components/buttons/Button';
import { EmptyState } from '@/components/feedback/EmptyState';
import { useCalendar } from '@/hooks/useTime';
import type { ExportRequest } from '@/store/api/reportsApi';
import type { DateRange } from '@/types/dates';
import { findPreset, getPresetRange } from '@/utils/dateRanges';
import { t } from '@/utils/locale';

const ICONS = {
  attendance: 'calendar-search',
  deliveries: 'truck-outline',
  payroll: 'cash-multiple',
} as const;

interface EmptyRangeStateProps {
  reportName: ExportRequest['reportName'];
  range: DateRange;
  onRangeChange: (range: DateRange) => void;
}

export function EmptyRangeState({
  reportName,
  range,
  onRangeChange,
}: EmptyRangeStateProps): ReactNode {
  const calendar = useCalendar();
  const suggestedPreset = findPreset(range, calendar) === 'thisMonth' ? 'lastMonth' : 'thisMonth';
  return (
    <EmptyState
      icon={ICONS[reportName]}
      title={t(`reports.empty.${reportName}.title`)}
      message={t(`reports.empty.${reportName}.message`)}
    >
      <Button
        label={t(`reports.showRange.${suggestedPreset}`)}
        variant="secondary"
        onPress={() => onRangeChange(getPresetRange(suggestedPreset, calendar))}
      />
    </EmptyState>
  );
}
