import { useAppSelector } from '@/store/hooks';
import type { RootState } from '@/store/rootReducer';
import { selectOwnDrafts } from '@/store/slices/draftsSlice';
import type { Store } from '@/types/api';
import type { Draft } from '@/types/drafts';
import { isDraftEmpty } from '@/utils/drafts';
import { t } from '@/utils/locale';

import { useStores } from '../useStores';

/** The member's drafts that have any content, newest first. */
export function useDrafts(): Draft[] {
  return useAppSelector(selectOwnDrafts)
    .filter((draft) => !isDraftEmpty(draft))
    .reverse();
}

/** For an action that ends the auth session, without which submitted drafts cannot be sent. */
export function useUnsentDraftWarning(): string | undefined {
  const count = useDrafts().filter(({ status }) => status !== 'editing').length;
  return count > 0 ? t('drafts.unsentWarning', { count }) : undefined;
}

/** `draft` keeps its last value after the draft is removed, while its screen is closing. */
export function useDraft(draftId: string): { draft: Draft | undefined; isSubmitted: boolean } {
  const selectDraft = (state: RootState): Draft | undefined =>
    selectOwnDrafts(state).find(({ id }) => id === draftId);
  const isRemoved = useAppSelector(selectDraft) === undefined;
  const draft = useAppSelector(selectDraft, (previous, next) => !next || previous === next);
  return { draft, isSubmitted: isRemoved && draft?.status === 'queued' };
}

/** A store can be missing after the server is restored from a backup. It then counts as archived. */
export function useDraftStore({
  storeId,
}: Draft): Pick<Store, 'name' | 'archived' | 'utcOffsetMinutes'> {
  const store = useStores().find(({ id }) => id === storeId);
  return store ?? { name: t('common.store'), archived: true, utcOffsetMinutes: 0 };
}
