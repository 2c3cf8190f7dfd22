import { useState, type ReactNode } from 'react';

import { Button } from '@/components/buttons/Button';
import { ConfirmDialog } from '@/components/feedback/ConfirmDialog';
import { useShowToast } from '@/context/ToastContext';
import { useWithdrawCorrectionRequestMutation } from '@/store/api/generatedApi';
import { getFailureMessage } from '@/utils/apiFailure';
import { t } from '@/utils/locale';
import { navigateBack } from '@/utils/navigation';

export function WithdrawButton({ requestId }: { requestId: string }): ReactNode {
  const showToast = useShowToast();
  const [isConfirming, setIsConfirming] = useState(false);
  const [withdrawRequest, { isLoading, error, reset }] = useWithdrawCorrectionRequestMutation();

  function closeDialog(): void {
    setIsConfirming(false);
    reset();
  }

  async function sendWithdrawal(): Promise<void> {
    const result = await withdrawRequest({ id: requestId });
    if (result.error) return;
    closeDialog();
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
        <ConfirmDialog
          title={t('corrections.withdrawTitle')}
          message={t('corrections.withdrawMessage')}
          confirmLabel={t('corrections.withdrawConfirm')}
          isDestructive
          isLoading={isLoading}
          failureMessage={error && getFailureMessage(error)}
          onConfirm={() => void sendWithdrawal()}
          onCancel={closeDialog}
        />
      )}
    </>
  );
}
