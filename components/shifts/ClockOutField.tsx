import type { ReactNode } from 'react';

import { StatusChip } from '@/components/feedback/StatusChip';
import { DateTimeField } from '@/components/inputs/DateTimeField';
import { formatDayAndTime, formatDuration } from '@/utils/dateFormat';
import { t } from '@/utils/locale';
import { resolveClockOut } from '@/utils/shiftForm';
import { isLongShift } from '@/utils/shifts';
import { getTimePart } from '@/utils/wallClock';

interface ClockOutFieldProps {
  clockIn: string;
  value: string;
  /** Absent while it loads and while the times are refused. */
  durationMinutes?: number | null;
  error: string | undefined;
  onChange: (clockOut: string) => void;
}

/** The user picks only the time. The field shows the day and the duration that follow from it. */
export function ClockOutField({
  clockIn,
  value,
  durationMinutes = null,
  error,
  onChange,
}: ClockOutFieldProps): ReactNode {
  return (
    <DateTimeField
      mode="time"
      label={t('shiftEditor.clockOutTime')}
      value={getTimePart(value)}
      valueText={formatDayAndTime(value)}
      trailing={
        durationMinutes === null ? undefined : (
          <StatusChip
            tone={isLongShift(durationMinutes) ? 'warning' : 'neutral'}
            label={formatDuration(durationMinutes)}
          />
        )
      }
      error={error}
      onChange={(time) => onChange(resolveClockOut(clockIn, time))}
    />
  );
}
