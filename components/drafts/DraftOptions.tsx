import type { ReactNode } from 'react';

import { Card } from '@/components/cards/Card';
import { ConfirmDialog } from '@/components/feedback/ConfirmDialog';
import { IconTile } from '@/components/icons/IconTile';
import { ListRow } from '@/components/lists/ListRow';
import { Sheet } from '@/components/sheets/Sheet';
import { StorePickerSheet } from '@/components/stores/StorePickerSheet';
import { StoreTile } from '@/components/stores/StoreTile';
import { useDraftStore } from '@/hooks/drafts/useDrafts';
import { useActiveStores } from '@/hooks/useStores';
import { useAppDispatch } from '@/store/hooks';
import { draftDiscarded, draftEdited } from '@/store/slices/draftsSlice';
import type { Draft } from '@/types/drafts';
import { t } from '@/utils/locale';
import { navigateBack } from '@/utils/navigation';

import { DraftNoteForm } from './DraftNoteForm';

export type DraftOption = 'menu' | 'note' | 'store' | 'discard';

interface DraftOptionsProps {
  draft: Draft;
  option: DraftOption;
  onSelect: (option: DraftOption) => void;
  onClose: () => void;
}

/** The menu of actions on a whole draft, and the sheet or dialog of each. */
export function DraftOptions({ draft, option, onSelect, onClose }: DraftOptionsProps): ReactNode {
  const dispatch = useAppDispatch();
  const stores = useActiveStores();
  const storeName = useDraftStore(draft).name;
  const draftId = draft.id;

  function saveNote(note: string): void {
    dispatch(draftEdited({ draftId, note }));
    onClose();
  }

  function discardDraft(): void {
    dispatch(draftDiscarded({ draftId }));
    onClose();
    navigateBack();
  }

  switch (option) {
    case 'menu':
      return (
        <Sheet title={t('drafts.options')} onClose={onClose}>
          <Card variant="rows">
            <ListRow
              leading={<IconTile icon="note-text-outline" tone="warning" />}
              title={t('common.note')}
              subtitle={draft.note || t('drafts.noteHint')}
              onPress={() => onSelect('note')}
            />
            <ListRow
              leading={<StoreTile name={storeName} />}
              title={t('drafts.changeStore')}
              subtitle={storeName}
              onPress={() => onSelect('store')}
            />
            <ListRow
              leading={<IconTile icon="trash-can-outline" tone="danger" />}
              title={t('drafts.discardDraft')}
              subtitle={t('drafts.discardHint')}
              onPress={() => onSelect('discard')}
            />
          </Card>
        </Sheet>
      );
    case 'note':
      return (
        <Sheet title={t('drafts.noteTitle')} onClose={onClose}>
          <DraftNoteForm initialNote={draft.note} onSubmit={saveNote} />
        </Sheet>
      );
    case 'store':
      return (
        <StorePickerSheet
          stores={stores}
          storeId={draft.storeId}
          onChange={(storeId) => dispatch(draftEdited({ draftId, storeId }))}
          onClose={onClose}
        />
      );
    case 'discard':
      return (
        <ConfirmDialog
          title={t('drafts.discardTitle')}
          message={t('drafts.discardMessage')}
          confirmLabel={t('common.discard')}
          cancelLabel={t('common.keepEditing')}
          isDestructive
          onConfirm={discardDraft}
          onCancel={onClose}
        />
      );
  }
}
