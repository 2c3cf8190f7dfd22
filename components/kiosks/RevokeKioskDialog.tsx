import type { ReactNode } from 'react';

import { RequestDialog } from '@/components/feedback/RequestDialog';
import { useShowToast } from '@/context/ToastContext';
import { useRevokeKioskMutation, type Kiosk } from '@/store/api/generatedApi';
import { ignoreNotFound } from '@/utils/apiFailure';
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
  const [revokeKiosk] = useRevokeKioskMutation();

  async function confirmRevocation(): Promise<void> {
    await revokeKiosk({ id }).unwrap().catch(ignoreNotFound);
    showToast(t('kiosks.revoked', { name }));
  }

  return (
    <RequestDialog
      title={t('kiosks.revokeTitle', { name })}
      message={t('kiosks.revokeMessage')}
      confirmLabel={t('kiosks.revoke')}
      isDestructive
      onConfirm={confirmRevocation}
      onClose={onClose}
    />
  );
}
