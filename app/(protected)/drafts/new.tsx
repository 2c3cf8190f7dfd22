import { useLocalSearchParams } from 'expo-router';
import { useEffect, type ReactNode } from 'react';

import { CorrectionLoader } from '@/components/drafts/CorrectionLoader';
import { StoreSelectionScreen } from '@/components/drafts/StoreSelectionScreen';
import { useOpenNewDraft } from '@/hooks/drafts/useOpenNewDraft';
import { useStores } from '@/hooks/useStores';
import { startDraft } from '@/store/thunks/draftThunks';

/** `store` skips the choice of a store. `corrects` starts from the delivery with that id. */
export default function NewDraftScreen(): ReactNode {
  const { store, corrects } = useLocalSearchParams<{ store?: string; corrects?: string }>();
  const openNewDraft = useOpenNewDraft();
  const presetStoreId = useStores().find(({ id, archived }) => id === store && !archived)?.id;

  useEffect(() => {
    if (presetStoreId && !corrects) openNewDraft(startDraft(presetStoreId));
  }, [corrects, openNewDraft, presetStoreId]);

  if (corrects) return <CorrectionLoader deliveryId={corrects} />;
  if (presetStoreId) return null;
  return <StoreSelectionScreen onSelect={(storeId) => openNewDraft(startDraft(storeId))} />;
}
