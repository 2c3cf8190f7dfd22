import { useState, type ReactNode } from 'react';

import { useShowToast } from '@/context/ToastContext';
import { useProfile } from '@/hooks/useProfile';
import { useDeleteFinanceEntryMutation, type FinanceEntry } from '@/store/api/generatedApi';
import { getApiFailure, getFailureMessage } from '@/utils/apiFailure';
import { t } from '@/utils/locale';
import { formatMoney } from '@/utils/numberFormat';

import { IconButton } from '../buttons/IconButton';
import { ConfirmDialog } from '../feedback/ConfirmDialog';

interface DeleteEntryButtonProps {
  entry: FinanceEntry;
  onDeleted: () => void;
}

export function DeleteEntryButton({ entry, onDeleted }: DeleteEntryButtonProps): ReactNode {
  const { currency } = useProfile().organisation;
  const showToast = useShowToast();
  const [deleteEntry, { isLoading, error, reset }] = useDeleteFinanceEntryMutation();
  const [isConfirming, setIsConfirming] = useState(false);
  const { id, category, storeName, amount } = entry;

  async function confirmDeletion(): Promise<void> {
    const result = await deleteEntry({ id });
    // NOT_FOUND answers the retry of a deletion whose reply was lost.
    if (result.error && getApiFailure(result.error).code !== 'NOT_FOUND') return;
    showToast(t('finance.entryDeleted'));
    onDeleted();
  }

  return (
    <>
      <IconButton
        icon="trash-can-outline"
        label={t('finance.deleteEntry')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title={t('finance.deleteTitle')}
          message={t('finance.deleteMessage', {
            category,
            storeName,
            amount: formatMoney(amount, currency),
          })}
          confirmLabel={t('finance.delete')}
          isDestructive
          isLoading={isLoading}
          failureMessage={error && getFailureMessage(error)}
          onConfirm={() => void confirmDeletion()}
          onCancel={() => {
            reset();
            setIsConfirming(false);
          }}
        />
      )}
    </>
  );
}
