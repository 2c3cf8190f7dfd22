import { useState, type ReactNode } from 'react';

import { BarcodeCameraCard } from '@/components/barcodes/BarcodeCameraCard';
import { Button } from '@/components/buttons/Button';
import { IconButton } from '@/components/buttons/IconButton';
import { Banner } from '@/components/feedback/Banner';
import { ConfirmDialog } from '@/components/feedback/ConfirmDialog';
import { EmptyState } from '@/components/feedback/EmptyState';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { useShowToast } from '@/context/ToastContext';
import { useDraftStore } from '@/hooks/drafts/useDrafts';
import { useIsOnline } from '@/hooks/useDeviceState';
import { useAppDispatch } from '@/store/hooks';
import { draftQueued } from '@/store/slices/draftsSlice';
import type { Draft } from '@/types/drafts';
import { describeRefusal, findLineTarget, type LineTarget } from '@/utils/drafts';
import { t } from '@/utils/locale';

import { DraftLineList } from './DraftLineList';
import { DraftLineSheet } from './DraftLineSheet';
import { DraftOptions, type DraftOption } from './DraftOptions';

type Overlay =
  | { kind: 'line'; target?: LineTarget }
  | { kind: 'options'; option: DraftOption }
  | { kind: 'submit' };

export function DraftEditorScreen({ draft }: { draft: Draft }): ReactNode {
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const isOnline = useIsOnline();
  const store = useDraftStore(draft);
  const [overlay, setOverlay] = useState<Overlay>();
  const summary = { count: draft.lines.length, storeName: store.name };
  const refusalCode = store.archived ? 'STORE_ARCHIVED' : draft.failureCode;

  const closeOverlay = (): void => setOverlay(undefined);
  const openOption = (option: DraftOption): void => setOverlay({ kind: 'options', option });
  // A second barcode can be reported before the pause has rendered.
  const openLine = (target?: LineTarget): void =>
    setOverlay((openOverlay) => openOverlay ?? { kind: 'line', target });

  function queueDraft(): void {
    dispatch(draftQueued({ draftId: draft.id }));
    // This replaces any offer to undo a deletion, which a queued draft would ignore.
    showToast(t('drafts.queued'));
  }

  const header = (
    <>
      <ScreenHeader
        title={t(draft.correctedDelivery ? 'drafts.correctionTitle' : 'drafts.newTitle')}
        subtitle={t('drafts.savedAtStore', { storeName: store.name })}
      >
        <IconButton
          icon="keyboard-outline"
          label={t('drafts.typeBarcode')}
          onPress={() => openLine()}
        />
        <IconButton
          icon="dots-horizontal"
          label={t('drafts.options')}
          onPress={() => openOption('menu')}
        />
      </ScreenHeader>
      <BarcodeCameraCard
        isPaused={overlay !== undefined}
        onBarcodeScanned={(barcode) => openLine(findLineTarget(draft, barcode))}
      />
    </>
  );

  const footer = (
    <>
      {refusalCode && (
        <Banner
          tone="danger"
          message={describeRefusal(refusalCode)}
          onPress={refusalCode === 'STORE_ARCHIVED' ? () => openOption('store') : undefined}
        />
      )}
      {!refusalCode && !isOnline && summary.count > 0 && (
        <Banner tone="warning" icon="cloud-off-outline" message={t('drafts.offlineHint')} />
      )}
      {summary.count === 0 ? (
        <Button
          label={t('drafts.typeFirstBarcode')}
          icon="keyboard-outline"
          variant="secondary"
          onPress={() => openLine()}
        />
      ) : (
        <Button
          label={t('drafts.submitLines', summary)}
          isDisabled={store.archived}
          onPress={() => setOverlay({ kind: 'submit' })}
        />
      )}
    </>
  );

  return (
    <Screen isScrollable={false} header={header} footer={footer}>
      <DraftLineList
        draft={draft}
        onPressLine={(line) => openLine({ barcode: line.barcode, line })}
        onPressNote={() => openOption('note')}
        emptyState={
          <EmptyState
            icon="barcode-scan"
            title={t('drafts.noLinesTitle')}
            message={t('drafts.noLinesMessage')}
          />
        }
      />
      {overlay?.kind === 'line' && (
        <DraftLineSheet draft={draft} initialTarget={overlay.target} onClose={closeOverlay} />
      )}
      {overlay?.kind === 'options' && (
        <DraftOptions
          draft={draft}
          option={overlay.option}
          onSelect={openOption}
          onClose={closeOverlay}
        />
      )}
      {overlay?.kind === 'submit' && (
        <ConfirmDialog
          title={t('drafts.submitTitle')}
          message={t('drafts.submitMessage', summary)}
          confirmLabel={t('drafts.submit')}
          cancelLabel={t('common.keepEditing')}
          onConfirm={queueDraft}
          onCancel={closeOverlay}
        />
      )}
    </Screen>
  );
}
