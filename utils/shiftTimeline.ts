import type { ShiftAudit, ShiftDetail } from '@/types/api';

import { formatDate, formatDayAndTime, formatTime } from './dateFormat';
import { t } from './locale';
import { formatShiftTimes } from './shifts';
import { joinDetails } from './text';
import { getDatePart } from './wallClock';

export interface ShiftEvent {
  id: string;
  type: ShiftAudit['action'] | 'clock_in' | 'clock_out' | 'confirm';
  title: string;
  at: string;
  changes?: string[];
  reason?: string;
}

/** Names the days only if the change moves the time to another day. */
function describeTimeChange(
  key: 'startChanged' | 'endChanged',
  before: string,
  after: string,
): string[] {
  const formatInstant = getDatePart(before) === getDatePart(after) ? formatTime : formatDayAndTime;
  const texts = { before: formatInstant(before), after: formatInstant(after) };
  return texts.before === texts.after ? [] : [t(`shifts.timeline.${key}`, texts)];
}

function describeAuditChanges({ before, after }: ShiftAudit): string[] {
  if (!after) return [];
  if (!before) {
    return [
      joinDetails(after.storeName, formatDate(after.clockIn, 'medium'), formatShiftTimes(after)),
    ];
  }

  const changes = describeTimeChange('startChanged', before.clockIn, after.clockIn);
  if (before.clockOut && after.clockOut) {
    changes.push(...describeTimeChange('endChanged', before.clockOut, after.clockOut));
  } else if (after.clockOut) {
    changes.push(t('shifts.timeline.endSet', { time: formatDayAndTime(after.clockOut) }));
  }
  if (before.storeId !== after.storeId) {
    changes.push(
      t('shifts.timeline.storeChanged', { before: before.storeName, after: after.storeName }),
    );
  }
  return changes;
}

/** Scans are not audited, so their times are read from the state before the first edit. */
function listScanEvents(shift: ShiftDetail): ShiftEvent[] {
  if (shift.source === 'manual') return [];

  const { audits } = shift;
  const { clockIn, storeName } = audits[0]?.before ?? shift;
  const events: ShiftEvent[] = [
    {
      id: 'clock_in',
      type: 'clock_in',
      title: t('shifts.timeline.clock_in', { storeName }),
      at: clockIn,
    },
  ];

  const scannedState = audits.find(({ after }) => after?.clockOut)?.before ?? shift;
  if (scannedState.clockOut) {
    events.push({
      id: 'clock_out',
      type: 'clock_out',
      title: t('shifts.timeline.clock_out', {
        storeName: shift.clockOutStoreName ?? scannedState.storeName,
      }),
      at: scannedState.clockOut,
    });
  }
  return events;
}

/** Returns the scans, audits and confirmation of `shift`, oldest first. */
export function listShiftEvents(shift: ShiftDetail): ShiftEvent[] {
  const events = [
    ...listScanEvents(shift),
    ...shift.audits.map<ShiftEvent>((audit) => ({
      id: audit.id,
      type: audit.action,
      title: t(`shifts.timeline.${audit.action}`, { name: audit.actorName }),
      at: audit.at,
      changes: describeAuditChanges(audit),
      reason: audit.reason,
    })),
  ];
  if (shift.confirmedAt && shift.confirmedByName) {
    events.push({
      id: 'confirm',
      type: 'confirm',
      title: t('shifts.timeline.confirm', { name: shift.confirmedByName }),
      at: shift.confirmedAt,
    });
  }
  return events.sort((first, second) => Date.parse(first.at) - Date.parse(second.at));
}
