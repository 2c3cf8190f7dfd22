import { useEffect } from 'react';

import type { StationState } from '@/types/api';
import type { QueryState } from '@/types/query';
import { getApiFailure } from '@/utils/apiFailure';

import { useIsForeground, useIsOnline } from '../useDeviceState';
import { usePhoneTimeMs } from '../useTime';

const TICK_MS = 1000;
const RETRY_DELAY_MS = 2000;
/** The server still accepts the previous window's code, so it stays on screen during a slow refresh. */
const REFRESH_GRACE_MS = 3000;

interface StationQuery extends QueryState<StationState> {
  startedTimeStamp?: number;
  fulfilledTimeStamp?: number;
}

export type RotatingCode =
  | { status: 'loading' | 'paused' | 'refused' }
  | { status: 'current'; station: StationState; refreshAtMs: number };

/** Refetches `query` at each of the server's window boundaries, and never returns a stale code. */
export function useRotatingCode(query: StationQuery): RotatingCode {
  const {
    currentData: station,
    startedTimeStamp,
    fulfilledTimeStamp = 0,
    error,
    isFetching,
    refetch,
  } = query;
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();
  const refreshAtMs = fulfilledTimeStamp + (station?.refreshInMs ?? 0);
  const nowMs = usePhoneTimeMs(TICK_MS);

  useEffect(() => {
    if (isFetching || !isOnline || !isForeground) return undefined;
    const timer = setTimeout(refetch, error ? RETRY_DELAY_MS : refreshAtMs - Date.now());
    return () => clearTimeout(timer);
  }, [error, isFetching, isForeground, isOnline, refetch, refreshAtMs]);

  if (error && !getApiFailure(error).isTransient) return { status: 'refused' };
  if (!isOnline) return { status: 'paused' };
  // iOS can keep an inactive app on screen, where its code would not be refreshed.
  if (!isForeground) return { status: 'loading' };
  if (station && nowMs < refreshAtMs + REFRESH_GRACE_MS)
    return { status: 'current', station, refreshAtMs };
  const isReplyOverdue = isFetching && nowMs >= (startedTimeStamp ?? nowMs) + REFRESH_GRACE_MS;
  return { status: error || isReplyOverdue ? 'paused' : 'loading' };
}
