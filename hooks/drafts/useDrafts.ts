import { useAppSelector } from '@/store/hooks';
import type { RootState } from '@/store/rootReducer';
import { selectOwnDrafts } from '@/store/slices/draftsSlice';
import type { Draft } from '@/types/drafts';
import { isDraftEmpty } from '@/utils/drafts';

/** The member's drafts that have any content, newest first. */
export function useDrafts(): Draft[] {
  return useAppSelector(selectOwnDrafts)
    .filter((draft) => !isDraftEmpty(draft))
    .reverse();
}

/** `draft` keeps its last value after the draft is removed, while its screen is closing. */
export function useDraft(draftId: string): { draft: Draft | undefined; isSubmitted: boolean } {
  const selectDraft = (state: RootState): Draft | undefined =>
    selectOwnDrafts(state).find(({ id }) => id === draftId);
  const isRemoved = useAppSelector(selectDraft) === undefined;
  const draft = useAppSelector(selectDraft, (previous, next) => !next || previous === next);
  return { draft, isSubmitted: isRemoved && draft?.status === 'queued' };
}
