import { router } from 'expo-router';
import { useEffect } from 'react';

import { useShowToast } from '@/context/ToastContext';
import { useAppDispatch } from '@/store/hooks';
import { startDraftSync } from '@/store/thunks/draftSyncThunks';
import { t } from '@/utils/locale';

/** Sends queued drafts, and shows a toast for each result. */
export function useDraftSync(): void {
  const dispatch = useAppDispatch();
  const showToast = useShowToast();

  useEffect(
    () =>
      dispatch(
        startDraftSync({
          onSubmitted: ({ number }) => showToast(t('drafts.submitted', { number })),
          onRefused: ({ id }) =>
            showToast(t('drafts.refused'), {
              label: t('drafts.open'),
              onPress: () => router.navigate(`/drafts/${id}`),
            }),
        }),
      ),
    [dispatch, showToast],
  );
}
