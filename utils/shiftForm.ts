import { string, type AnyObjectSchema } from 'yup';

import type { Shift, ShiftEditBody, Store } from '@/types/api';

import { reasonFormSchema } from './fieldSchemas';
import type { MessageKey } from './locale';
import { addDaysToDate, getDatePart, getTimePart, getWallClock } from './wallClock';

const TYPICAL_SHIFT_MS = 8 * 60 * 60_000;
const EDITABLE_FIELD_NAMES = ['storeId', 'clockIn', 'clockOut'] as const;

/** Times are the store's wall clock, `YYYY-MM-DDTHH:mm`. */
export interface ShiftFormValues {
  memberId: string;
  storeId: string;
  clockIn: string;
  /** Empty for a shift that stays open. */
  clockOut: string;
  reason: string;
}

export const shiftFormSchema = reasonFormSchema.shape({
  memberId: string().required('shiftEditor.memberRequired' satisfies MessageKey),
  storeId: string().required('shiftEditor.storeRequired' satisfies MessageKey),
});

function getWallClockPart(instant: string): string {
  return `${getDatePart(instant)}T${getTimePart(instant)}`;
}

/** A shift lasts at most 24 hours, so it ends at the first `HH:mm` `time` after `clockIn`. */
export function resolveClockOut(clockIn: string, time: string): string {
  return `${addDaysToDate(clockIn, time > getTimePart(clockIn) ? 0 : 1)}T${time}`;
}

/** Returns the end of a typical shift, or the current time if that is earlier. */
export function suggestClockOut(shift: Shift, stores: Store[], nowMs: number): string {
  return getWallClock(
    Math.min(Date.parse(shift.clockIn) + TYPICAL_SHIFT_MS, nowMs),
    stores.find(({ id }) => id === shift.storeId)?.utcOffsetMinutes ?? 0,
  );
}

/** Returns the member's only active store, or the organisation's; otherwise an empty string. */
export function suggestStoreId(stores: Store[], assignedStoreIds: string[]): string {
  const activeIds = stores.filter(({ archived }) => !archived).map(({ id }) => id);
  const assignedIds = activeIds.filter((id) => assignedStoreIds.includes(id));
  return [assignedIds, activeIds].find((ids) => ids.length === 1)?.[0] ?? '';
}

/** Starts on the day before `today`, because no shift time may be in the future. */
export function buildNewShiftValues(
  memberId: string,
  storeId: string,
  today: string,
): ShiftFormValues {
  const date = addDaysToDate(today, -1);
  return { memberId, storeId, clockIn: `${date}T09:00`, clockOut: `${date}T17:00`, reason: '' };
}

export function buildShiftValues({ memberId, storeId, clockIn, clockOut }: Shift): ShiftFormValues {
  return {
    memberId,
    storeId,
    clockIn: getWallClockPart(clockIn),
    clockOut: clockOut ? getWallClockPart(clockOut) : '',
    reason: '',
  };
}

export function hasShiftChanges(shift: Shift, values: Partial<ShiftFormValues>): boolean {
  const storedValues = buildShiftValues(shift);
  return EDITABLE_FIELD_NAMES.some((name) => values[name] !== storedValues[name]);
}

/** Refuses an edit that changes nothing, which would still withdraw the confirmation. */
export function createShiftEditSchema(shift: Shift): AnyObjectSchema {
  return shiftFormSchema.test(
    (values, { createError }) =>
      hasShiftChanges(shift, values) ||
      createError({ path: 'clockIn', message: 'shiftEditor.unchanged' satisfies MessageKey }),
  );
}

/**
 * Omits the unchanged fields, so that a scanned time keeps its seconds and its offset. At a store
 * in another zone the same wall clock is another instant, so there both times count as changed.
 */
export function getShiftChanges(
  shift: Shift,
  values: ShiftFormValues,
  stores: Store[],
): Pick<ShiftEditBody, 'storeId' | 'clockIn' | 'clockOut'> {
  const storedValues = buildShiftValues(shift);
  const findTimezone = (storeId: string): string | undefined =>
    stores.find(({ id }) => id === storeId)?.timezone;
  const isSameZone = findTimezone(shift.storeId) === findTimezone(values.storeId);

  const changes: ShiftEditBody = {};
  for (const name of EDITABLE_FIELD_NAMES) {
    const isUnchanged = isSameZone && values[name] === storedValues[name];
    if (values[name] && !isUnchanged) changes[name] = values[name];
  }
  return changes;
}
