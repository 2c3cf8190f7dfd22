import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Draft, DraftLine } from '@/types/drafts';
import { isDraftEmpty } from '@/utils/drafts';

import type { RootState } from '../rootReducer';

/** The drafts of every member who has used this device, oldest first. Signing out keeps them. */
interface DraftsState {
  drafts: Draft[];
}

type DraftAction<Fields = object> = PayloadAction<{ draftId: string } & Fields>;

const initialState: DraftsState = { drafts: [] };

function findDraft(state: DraftsState, draftId: string): Draft | undefined {
  return state.drafts.find(({ id }) => id === draftId);
}

/** A queued draft is left unchanged, because the server may have stored it already. */
function editDraft(state: DraftsState, draftId: string, applyEdit: (draft: Draft) => void): void {
  const draft = findDraft(state, draftId);
  if (!draft || draft.status === 'queued') return;
  draft.status = 'editing';
  draft.failureCode = null;
  applyEdit(draft);
}

export const draftsSlice = createSlice({
  name: 'drafts',
  initialState,
  reducers: {
    draftStarted(state, { payload }: PayloadAction<Draft>) {
      state.drafts = [...state.drafts.filter((draft) => !isDraftEmpty(draft)), payload];
    },
    draftEdited(state, { payload }: DraftAction<Partial<Pick<Draft, 'storeId' | 'note'>>>) {
      const { draftId, ...changes } = payload;
      editDraft(state, draftId, (draft) => Object.assign(draft, changes));
    },
    /** Replaces the line with the same id, or barcode and unit. `lineIndex` positions a new one. */
    lineSaved(state, { payload }: DraftAction<{ line: DraftLine; lineIndex?: number }>) {
      const { draftId, line, lineIndex } = payload;
      editDraft(state, draftId, ({ lines }) => {
        const storedIndex = lines.findIndex(
          ({ id, barcode, unit }) =>
            id === line.id || (barcode === line.barcode && unit === line.unit),
        );
        if (storedIndex >= 0) lines[storedIndex] = line;
        else lines.splice(lineIndex ?? lines.length, 0, line);
      });
    },
    lineDeleted(state, { payload }: DraftAction<{ lineId: string }>) {
      editDraft(state, payload.draftId, (draft) => {
        draft.lines = draft.lines.filter(({ id }) => id !== payload.lineId);
      });
    },
    /** For a draft that is queued already, this requests an immediate retry. */
    draftQueued(state, { payload }: DraftAction) {
      const draft = findDraft(state, payload.draftId);
      if (!draft || draft.lines.length === 0) return;
      draft.status = 'queued';
      draft.failureCode = null;
    },
    draftDeferred(state, { payload }: DraftAction<Pick<Draft, 'failureCode'>>) {
      const draft = findDraft(state, payload.draftId);
      if (draft) draft.failureCode = payload.failureCode;
    },
    draftRefused(state, { payload }: DraftAction<Pick<Draft, 'failureCode' | 'deliveryId'>>) {
      const draft = findDraft(state, payload.draftId);
      if (!draft) return;
      draft.status = 'failed';
      draft.failureCode = payload.failureCode;
      draft.deliveryId = payload.deliveryId;
      if (payload.failureCode === 'CORRECTED_DELIVERY_NOT_FOUND') draft.correctedDelivery = null;
    },
    draftSubmitted(state, { payload }: DraftAction) {
      state.drafts = state.drafts.filter(({ id }) => id !== payload.draftId);
    },
    draftDiscarded(state, { payload }: DraftAction) {
      state.drafts = state.drafts.filter(
        ({ id, status }) => id !== payload.draftId || status === 'queued',
      );
    },
  },
});

export const {
  draftStarted,
  draftEdited,
  lineSaved,
  lineDeleted,
  draftQueued,
  draftDeferred,
  draftRefused,
  draftSubmitted,
  draftDiscarded,
} = draftsSlice.actions;

/** The only way to read drafts, so that nobody sees or sends those of another member. */
export const selectOwnDrafts: (state: RootState) => Draft[] = createSelector(
  [(state: RootState) => state.drafts.drafts, (state: RootState) => state.auth.identity?.memberId],
  (drafts, memberId) => drafts.filter((draft) => draft.memberId === memberId),
);
