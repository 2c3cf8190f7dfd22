import { useState, type ReactNode } from 'react';

import { Button } from '@/components/buttons/Button';
import { RequestDialog } from '@/components/feedback/RequestDialog';
import { useShowToast } from '@/context/ToastContext';
import { useWithdrawCorrectionRequestMutation } from '@/store/api/generatedApi';
import { t } from '@/utils/locale';
import { navigateBack } from '@/utils/navigation';

export function WithdrawButton({ requestId }: { requestId: string }): ReactNode {
  const showToast = useShowToast();
  const [isConfirming, setIsConfirming] = useState(false);
  const [withdrawRequest] = useWithdrawCorrectionRequestMutation();

  async function sendWithdrawal(): Promise<void> {
    await withdrawRequest({ id: requestId }).unwrap();
    showToast(t('corrections.withdrawn'));
    navigateBack();
  }

  return (
    <>
      <Button
        label={t('corrections.withdraw')}
        icon="undo-variant"
        variant="secondary"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <RequestDialog
          title={t('corrections.withdrawTitle')}
          message={t('corrections.withdrawMessage')}
          confirmLabel={t('corrections.withdrawConfirm')}
          isDestructive
          onConfirm={sendWithdrawal}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
