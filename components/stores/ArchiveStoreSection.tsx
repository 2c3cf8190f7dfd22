import { useState, type ReactNode } from 'react';

import { RequestDialog } from '@/components/feedback/RequestDialog';
import { IconTile } from '@/components/icons/IconTile';
import { ListRow } from '@/components/lists/ListRow';
import { Section } from '@/components/lists/Section';
import { useShowToast } from '@/context/ToastContext';
import { useEditStoreMutation, type Store } from '@/store/api/generatedApi';
import { t } from '@/utils/locale';

function ArchiveDialog({
  store: { id, name },
  onClose,
}: {
  store: Store;
  onClose: () => void;
}): ReactNode {
  const showToast = useShowToast();
  const [editStore] = useEditStoreMutation();

  async function archiveStore(): Promise<void> {
    await editStore({ id, storeChanges: { archived: true } }).unwrap();
    showToast(t('stores.archived', { name }));
  }

  return (
    <RequestDialog
      title={t('stores.archiveTitle', { name })}
      message={t('stores.archiveMessage')}
      confirmLabel={t('stores.archiveConfirm')}
      isDestructive
      onConfirm={archiveStore}
      onClose={onClose}
    />
  );
}

export function ArchiveStoreSection({ store }: { store: Store }): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Section title={t('stores.closure')}>
        <ListRow
          leading={<IconTile icon="archive-outline" tone="danger" />}
          title={t('stores.archive')}
          subtitle={t('stores.archiveHint')}
          onPress={() => setIsConfirming(true)}
        />
      </Section>
      {isConfirming && <ArchiveDialog store={store} onClose={() => setIsConfirming(false)} />}
    </>
  );
}
