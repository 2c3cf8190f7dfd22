import type { ReactNode } from 'react';

import { Timeline, type TimelineEvent } from '@/components/lists/Timeline';
import type { ShiftDetail } from '@/types/api';
import { listShiftEvents, type ShiftEvent } from '@/utils/shiftTimeline';

const APPEARANCE_BY_TYPE: Record<ShiftEvent['type'], Pick<TimelineEvent, 'icon' | 'tone'>> = {
  clock_in: { icon: 'login', tone: 'neutral' },
  clock_out: { icon: 'logout', tone: 'neutral' },
  create: { icon: 'plus', tone: 'info' },
  edit: { icon: 'pencil-outline', tone: 'info' },
  force_out: { icon: 'clock-alert-outline', tone: 'warning' },
  void: { icon: 'cancel', tone: 'danger' },
  confirm: { icon: 'check', tone: 'success' },
};

export function ShiftTimeline({ shift }: { shift: ShiftDetail }): ReactNode {
  return (
    <Timeline
      events={listShiftEvents(shift).map((event) => ({
        ...event,
        ...APPEARANCE_BY_TYPE[event.type],
      }))}
    />
  );
}
