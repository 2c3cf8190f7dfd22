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
}

export function ShiftRow({ shift, displayedDate }: ShiftRowProps): ReactNode {
  return (
    <ListRow
      leading={<Avatar name={shift.memberName} />}
      title={shift.memberName}
      subtitle={joinDetails(
        formatShiftStores(shift),
        formatShiftTimes(shift, displayedDate),
        getShiftOriginLabel(shift),
      )}
      value={shift.durationMinutes === null ? undefined : formatDuration(shift.durationMinutes)}
      trailing={<ShiftStatusChip shift={shift} />}
      onPress={() => router.navigate(`/shifts/${shift.id}`)}
    />
  );
}
