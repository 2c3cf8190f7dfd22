import { useRef, useState, type ReactNode } from 'react';

import { CameraCard } from '@/components/camera/CameraCard';
import { Banner } from '@/components/feedback/Banner';
import { useDevice } from '@/context/DeviceContext';
import { useStores } from '@/hooks/useStores';
import { t } from '@/utils/locale';
import { parseStoreLabel } from '@/utils/scannedCodes';

/** Resolves a printed label against the cached stores, so it also works offline. */
export function StoreLabelScanner({
  onSelect,
}: {
  onSelect: (storeId: string) => void;
}): ReactNode {
  const { playHaptic } = useDevice();
  const stores = useStores();
  const [errorMessage, setErrorMessage] = useState<string>();
  const previousText = useRef<string>(undefined);

  function handleFrame(scannedTexts: string[]): void {
    // A frame can contain a clock token as well as the store's label.
    const text = scannedTexts.find(parseStoreLabel) ?? scannedTexts[0];
    if (text === undefined || text === previousText.current) return;
    previousText.current = text;

    const storeCode = parseStoreLabel(text);
    const store = stores.find((candidate) => candidate.storeCode === storeCode);
    playHaptic(store && !store.archived ? 'success' : 'error');
    if (!store)
      setErrorMessage(t(storeCode ? 'drafts.unknownStoreLabel' : 'drafts.notAStoreLabel'));
    else if (store.archived)
      setErrorMessage(t('drafts.archivedStoreLabel', { storeName: store.name }));
    else onSelect(store.id);
  }

  return (
    <>
      <CameraCard formats="qr" hint={t('drafts.storeLabelHint')} onCodesScanned={handleFrame} />
      <Banner tone="danger" message={errorMessage} />
    </>
  );
}
