import {
  addListener,
  createAction,
  isAnyOf,
  type Action,
  type ListenerEffectAPI,
  type UnsubscribeListener,
} from '@reduxjs/toolkit';

import type { Draft } from '@/types/drafts';
import { getApiFailure, type ApiFailure } from '@/utils/apiFailure';
import { calculateBackoffMs } from '@/utils/backoff';
import { buildSubmission } from '@/utils/drafts';

import { api, type Delivery } from '../api/generatedApi';
import type { AppDispatch } from '../createReduxStore';
import type { AppThunk, RootState } from '../rootReducer';
import {
  draftDeferred,
  draftQueued,
  draftRefused,
  draftSubmitted,
  selectOwnDrafts,
} from '../slices/draftsSlice';

/** These concern the auth session and say nothing of the draft, which therefore stays queued. */
const AUTH_FAILURE_CODES: ApiFailure['code'][] = [
  'INVALID_TOKEN',
  'NO_BUSINESS_ACCOUNT',
  'TOO_MANY_ATTEMPTS',
];

const syncRequested = createAction('drafts/syncRequested');
const { onOnline, onFocus } = api.internalActions;
const isRetryTrigger = isAnyOf(onOnline, onFocus, draftQueued, syncRequested);

/** The listener middleware answers `addListener` with the function that removes the listener. */
type ListenerDispatch = (action: Action<typeof addListener.type>) => UnsubscribeListener;

interface SyncCallbacks {
  onSubmitted: (delivery: Delivery) => void;
  onRefused: (draft: Draft) => void;
}

function selectSendableDrafts(state: RootState): Draft[] {
  if (!state.api.config.online) return [];
  return selectOwnDrafts(state).filter(({ status }) => status === 'queued');
}

/** Resolves to true if the server stored or refused `draft`, and to false if it stays queued. */
function sendDraft(draft: Draft, callbacks: SyncCallbacks): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, { adapters }) => {
    const draftId = draft.id;
    const { data: delivery, error } = await dispatch(
      api.endpoints.submitDelivery.initiate(
        { deliverySubmission: buildSubmission(draft) },
        { track: false },
      ),
    );
    if (delivery) {
      dispatch(draftSubmitted({ draftId }));
      callbacks.onSubmitted(delivery);
      return true;
    }

    const { code: failureCode, isTransient } = getApiFailure(error);
    if (isTransient || AUTH_FAILURE_CODES.includes(failureCode)) {
      dispatch(draftDeferred({ draftId, failureCode }));
      return false;
    }

    // After a conflict the server never accepts the same id.
    const deliveryId =
      failureCode === 'DELIVERY_CONFLICT' ? adapters.generateId() : draft.deliveryId;
    dispatch(draftRefused({ draftId, failureCode, deliveryId }));
    callbacks.onRefused(draft);
    return true;
  };
}

async function drainQueue(
  listenerApi: ListenerEffectAPI<RootState, AppDispatch>,
  callbacks: SyncCallbacks,
): Promise<void> {
  const { dispatch, condition } = listenerApi;
  let failureCount = 0;
  while (true) {
    const drafts = selectSendableDrafts(listenerApi.getState());
    // Each failure moves on to the next draft, so that one draft cannot block the queue.
    const draft = drafts[failureCount % drafts.length];
    if (!draft) return;

    const isAnswered = await listenerApi.pause(dispatch(sendDraft(draft, callbacks)));
    if (!isAnswered) {
      const timer = setTimeout(() => dispatch(syncRequested()), calculateBackoffMs(failureCount));
      await condition(isRetryTrigger).finally(() => clearTimeout(timer));
    }
    failureCount = isAnswered ? 0 : failureCount + 1;
  }
}

/** Sends the signed-in member's queued drafts one at a time, until the returned function is called. */
export function startDraftSync(callbacks: SyncCallbacks): AppThunk<() => void> {
  return (dispatch) => {
    let isDraining = false;
    const removeListener = (dispatch as ListenerDispatch)(
      addListener.withTypes<RootState, AppDispatch>()({
        predicate: (_action, state) => !isDraining && selectSendableDrafts(state).length > 0,
        effect: async (_action, listenerApi) => {
          isDraining = true;
          await drainQueue(listenerApi, callbacks).finally(() => (isDraining = false));
        },
      }),
    );
    dispatch(syncRequested());
    return () => removeListener({ cancelActive: true });
  };
}
