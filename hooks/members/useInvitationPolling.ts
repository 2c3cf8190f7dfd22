import { useEffect } from 'react';

import type { Member } from '@/types/api';

import { useIsOnline, useIsScreenVisible } from '../useDeviceState';

const MIN_POLL_INTERVAL_MS = 5000;
/** A refetch reloads every loaded page, so a longer list polls less often. */
const POLL_INTERVAL_PER_MEMBER_MS = 100;

/** No live event reports a mail failure or an acceptance, so a screen that shows an invitation polls. */
export function useInvitationPolling(members: Member[], refetchMembers: () => unknown): void {
  const isVisible = useIsScreenVisible();
  const isOnline = useIsOnline();
  const isPolling = isVisible && isOnline && members.some(({ status }) => status === 'invited');
  const intervalMs = Math.max(MIN_POLL_INTERVAL_MS, members.length * POLL_INTERVAL_PER_MEMBER_MS);

  useEffect(() => {
    if (!isPolling) return undefined;
    const timer = setInterval(refetchMembers, intervalMs);
    return () => clearInterval(timer);
  }, [isPolling, intervalMs, refetchMembers]);
}
