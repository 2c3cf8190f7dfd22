import { openLiveConnection } from '@/services/live/openLiveConnection';

import { api, type addTagTypes, type LiveEvent } from '../api/generatedApi';
import type { AppThunk } from '../rootReducer';

type CacheTag = (typeof addTagTypes)[number];

const POLL_INTERVAL_MS = 5000;
/** Events within this time of each other cause one refetch. */
const BATCH_WINDOW_MS = 400;

const TAGS_BY_EVENT_TYPE: Record<LiveEvent['type'], CacheTag[]> = {
  'shift.changed': ['Shift'],
  'delivery.changed': ['Delivery'],
  // A member's role and stores decide which stores, shifts and deliveries their screens show.
  'member.changed': ['Member', 'Store', 'Shift', 'Delivery'],
  'correctionRequest.changed': ['CorrectionRequest'],
};

/**
 * Refetches the queries that live events affect, and polls while the socket is down, until the
 * returned function is called.
 */
export function startLiveUpdates(): AppThunk<() => void> {
  return (dispatch, _getState, { adapters, tokenStore }) => {
    const pendingTags = new Set<CacheTag>();
    let batchTimer: ReturnType<typeof setTimeout> | undefined;
    let isSocketReady = false;

    function invalidateTags(tags: CacheTag[]): void {
      for (const tag of tags) pendingTags.add(tag);
      batchTimer ??= setTimeout(() => {
        dispatch(api.util.invalidateTags([...pendingTags]));
        pendingTags.clear();
        batchTimer = undefined;
      }, BATCH_WINDOW_MS);
    }

    function invalidateAllTags(): void {
      invalidateTags(Object.values(TAGS_BY_EVENT_TYPE).flat());
    }

    const pollTimer = setInterval(() => {
      if (!isSocketReady) invalidateAllTags();
    }, POLL_INTERVAL_MS);

    const closeConnection = openLiveConnection({
      apiUrl: adapters.apiUrl,
      getAccessToken: () => tokenStore.getTokens()?.accessToken,
      // A server that is newer than the app can send a type that has no tags here.
      onEvent: (event) => invalidateTags(TAGS_BY_EVENT_TYPE[event.type] ?? []),
      // After a connect, the refetch covers missed events. After a disconnect, it detects a revocation.
      onReadyChange: (isReady) => {
        isSocketReady = isReady;
        invalidateAllTags();
      },
    });

    return () => {
      closeConnection();
      clearInterval(pollTimer);
      clearTimeout(batchTimer);
    };
  };
}
