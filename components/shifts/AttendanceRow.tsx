import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { StatusChip } from '@/components/feedback/StatusChip';
import { Avatar } from '@/components/icons/Avatar';
import { ListRow } from '@/components/lists/ListRow';
import type { Shift } from '@/types/api';
import { formatDuration } from '@/utils/dateFormat';
import { t } from '@/utils/locale';
import {
  formatShiftStores,
  formatShiftTimes,
  getShiftMinutes,
  getShiftOriginLabel,
} from '@/utils/shifts';
import { joinDetails } from '@/utils/text';

import { ShiftStatusChip } from './ShiftStatusChip';

const RECENT_CLOCK_IN_MINUTES = 2;

interface AttendanceRowProps {
  shift: Shift;
  today: string;
  nowMs: number;
}

export function AttendanceRow({ shift, today, nowMs }: AttendanceRowProps): ReactNode {
  const minutes = getShiftMinutes(shift, nowMs);
  const rowProps = {
    leading: <Avatar name={shift.memberName} />,
    title: shift.memberName,
    subtitle: joinDetails(
      formatShiftTimes(shift, today),
      shift.clockOutStoreId && formatShiftStores(shift),
      getShiftOriginLabel(shift),
    ),
    onPress: () => router.navigate(`/shifts/${shift.id}`),
  };

  if (shift.status === 'open' && minutes < RECENT_CLOCK_IN_MINUTES) {
    return (
      <ListRow {...rowProps} trailing={<StatusChip tone="success" label={t('shifts.justIn')} />} />
    );
  }
  const hasStatusChip = shift.needsAttention || shift.status === 'confirmed';
  return (
    <ListRow
      {...rowProps}
      value={formatDuration(minutes)}
      trailing={hasStatusChip && <ShiftStatusChip shift={shift} />}
    />
  );
}
