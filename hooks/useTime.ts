import { useEffect, useState } from 'react';

import { useAppSelector } from '@/store/hooks';
import type { Calendar } from '@/utils/dateRanges';
import { getDatePart, getWallClock } from '@/utils/wallClock';

import { useIsForeground } from './useDeviceState';
import { useProfile } from './useProfile';
import { useSelectedStore, useStores } from './useStores';

const DEFAULT_TICK_MS = 10_000;

/** The phone's clock, updated every `tickMs`. Use it only for differences. */
export function usePhoneTimeMs(tickMs: number): number {
  const isForeground = useIsForeground();
  const [timeMs, setTimeMs] = useState(Date.now);

  useEffect(() => {
    if (!isForeground) return undefined;
    const updateTime = (): void => setTimeMs(Date.now());
    updateTime();
    const timer = setInterval(updateTime, tickMs);
    return () => clearInterval(timer);
  }, [isForeground, tickMs]);

  return timeMs;
}

/** The server's clock, calculated from the phone's clock and `clockOffsetMs`. */
export function useServerTimeMs(tickMs = DEFAULT_TICK_MS): number {
  return usePhoneTimeMs(tickMs) + useAppSelector((state) => state.offlineCache.clockOffsetMs);
}

/**
 * Today's date at the member's store, and the organisation's first day of the week. An owner who is
 * not clocked in gets the date that Owner Home shows: that of the store whose day ends last.
 */
export function useCalendar(): Calendar {
  const { member, organisation, openShift } = useProfile();
  const stores = useStores();
  const selectedStore = useSelectedStore().store;
  const [westernmostStore] = stores
    .filter(({ archived }) => !archived)
    .sort((first, second) => first.utcOffsetMinutes - second.utcOffsetMinutes);
  const store =
    stores.find(({ id }) => id === openShift?.storeId) ??
    (member.role === 'owner' ? undefined : selectedStore) ??
    westernmostStore;
  return {
    today: getDatePart(getWallClock(useServerTimeMs(), store?.utcOffsetMinutes ?? 0)),
    weekStartsOn: organisation.weekStartsOn,
  };
}
