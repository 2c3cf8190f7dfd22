import { router } from 'expo-router';
import { useCallback, useRef } from 'react';

import { useAppDispatch } from '@/store/hooks';
import type { AppThunk } from '@/store/rootReducer';

/** Returns a function that replaces the screen with the draft whose id `startAction` returns. */
export function useOpenNewDraft(): (startAction: AppThunk<string>) => void {
  const dispatch = useAppDispatch();
  // A second tap or camera frame can arrive before the screen closes.
  const hasOpened = useRef(false);

  return useCallback(
    (startAction) => {
      if (hasOpened.current) return;
      hasOpened.current = true;
      router.replace(`/drafts/${dispatch(startAction)}`);
    },
    [dispatch],
  );
}
