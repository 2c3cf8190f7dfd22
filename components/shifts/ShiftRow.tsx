import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Avatar } from '@/components/icons/Avatar';
import { ListRow } from '@/components/lists/ListRow';
import type { Shift } from '@/types/api';
import { formatDuration } from '@/utils/dateFormat';
import { formatShiftStores, formatShiftTimes, getShiftOriginLabel } from '@/utils/shifts';
import { joinDetails } from '@/utils/text';

import { ShiftStatusChip } from './ShiftStatusChip';

interface ShiftRowProps {
  shift: Shift;
  /** Today's date, for a row that is not listed under its work date: adds the shift's day. */
  displayedDate?: string;
  /** A second line of the subtitle. */
  remark?: string;
}

export function ShiftRow({ shift, displayedDate, remark }: ShiftRowProps): ReactNode {
  // The times come first, where a long store name cannot split or displace them.
  const details = joinDetails(
    formatShiftTimes(shift, displayedDate),
    formatShiftStores(shift),
    getShiftOriginLabel(shift),
  );
  return (
    <ListRow
      leading={<Avatar name={shift.memberName} />}
      title={shift.memberName}
      subtitle={remark ? `${details}\n${remark}` : details}
      value={shift.durationMinutes === null ? undefined : formatDuration(shift.durationMinutes)}
      trailing={<ShiftStatusChip shift={shift} />}
      onPress={() => router.navigate(`/shifts/${shift.id}`)}
    />
  );
}
