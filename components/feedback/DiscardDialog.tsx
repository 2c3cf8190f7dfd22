import { useEffect, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { t } from '@/utils/locale';

import { ConfirmDialog } from './ConfirmDialog';

interface DiscardDialogProps {
  onDiscard: () => void;
  onCancel: () => void;
}

export function DiscardDialog({ onDiscard, onCancel }: DiscardDialogProps): ReactNode {
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <ConfirmDialog
      title={t('common.discardTitle')}
      message={t('common.discardMessage')}
      confirmLabel={t('common.discard')}
      cancelLabel={t('common.keepEditing')}
      isDestructive
      onConfirm={onDiscard}
      onCancel={onCancel}
    />
  );
}
