import type { ReactNode } from 'react';

import { ConfirmDialog } from '@/components/feedback/ConfirmDialog';
import { useShowToast } from '@/context/ToastContext';
import { useRevokeKioskMutation, type Kiosk } from '@/store/api/generatedApi';
import { getApiFailure, getFailureMessage } from '@/utils/apiFailure';
import { t } from '@/utils/locale';

interface RevokeKioskDialogProps {
  kiosk: Kiosk;
  onClose: () => void;
}

export function RevokeKioskDialog({
  kiosk: { id, name },
  onClose,
}: RevokeKioskDialogProps): ReactNode {
  const showToast = useShowToast();
  const [revokeKiosk, { isLoading, error }] = useRevokeKioskMutation();

  async function confirmRevocation(): Promise<void> {
    const result = await revokeKiosk({ id });
    // NOT_FOUND means that the kiosk has been revoked already.
    if (result.error && getApiFailure(result.error).code !== 'NOT_FOUND') return;
    onClose();
    showToast(t('kiosks.revoked', { name }));
  }

  return (
    <ConfirmDialog
      title={t('kiosks.revokeTitle', { name })}
      message={t('kiosks.revokeMessage')}
      confirmLabel={t('kiosks.revoke')}
      isDestructive
      isLoading={isLoading}
      failureMessage={error && getFailureMessage(error)}
      onConfirm={() => void confirmRevocation()}
      onCancel={onClose}
    />
  );
}
