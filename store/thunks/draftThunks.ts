import type { Draft } from '@/types/drafts';
import { buildCorrectionLines, isDraftEmpty } from '@/utils/drafts';

import type { Delivery } from '../api/generatedApi';
import type { AppThunk } from '../rootReducer';
import { draftStarted, selectOwnDrafts } from '../slices/draftsSlice';

/** Returns the id of the new draft. */
export function startDraft(
  storeId: string,
  content?: Pick<Draft, 'correctedDelivery' | 'lines'>,
): AppThunk<string> {
  return (dispatch, getState, { adapters }) => {
    const { auth, offlineCache } = getState();
    if (!auth.identity) throw new Error('startDraft requires an auth session');

    const id = adapters.generateId();
    dispatch(
      draftStarted({
        id,
        deliveryId: id,
        memberId: auth.identity.memberId,
        storeId,
        correctedDelivery: null,
        note: '',
        lines: [],
        status: 'editing',
        failureCode: null,
        createdAtMs: Date.now() + offlineCache.clockOffsetMs,
        ...content,
      }),
    );
    return id;
  };
}

/** Returns the id of the member's unsent correction of `delivery`, starting one if there is none. */
export function startCorrectionDraft(delivery: Delivery): AppThunk<string> {
  return (dispatch, getState) => {
    const { id, number, storeId } = delivery;
    const unsentCorrection = selectOwnDrafts(getState()).find(
      (draft) => draft.correctedDelivery?.id === id && !isDraftEmpty(draft),
    );
    if (unsentCorrection) return unsentCorrection.id;

    const lines = buildCorrectionLines(delivery);
    return dispatch(startDraft(storeId, { correctedDelivery: { id, number }, lines }));
  };
}
