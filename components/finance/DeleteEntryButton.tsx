import { useState, type ReactNode } from 'react';

import { RequestDialog } from '@/components/feedback/RequestDialog';
import { useShowToast } from '@/context/ToastContext';
import { useProfile } from '@/hooks/useProfile';
import { useDeleteFinanceEntryMutation, type FinanceEntry } from '@/store/api/generatedApi';
import { ignoreNotFound } from '@/utils/apiFailure';
import { t } from '@/utils/locale';
import { formatMoney } from '@/utils/numberFormat';

import { IconButton } from '../buttons/IconButton';

interface DeleteEntryButtonProps {
  entry: FinanceEntry;
  onDeleted: () => void;
}

export function DeleteEntryButton({ entry, onDeleted }: DeleteEntryButtonProps): ReactNode {
  const { currency } = useProfile().organisation;
  const showToast = useShowToast();
  const [deleteEntry] = useDeleteFinanceEntryMutation();
  const [isConfirming, setIsConfirming] = useState(false);
  const { id, category, storeName, amount } = entry;

  async function confirmDeletion(): Promise<void> {
    await deleteEntry({ id }).unwrap().catch(ignoreNotFound);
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
        <RequestDialog
          title={t('finance.deleteTitle')}
          message={t('finance.deleteMessage', {
            category,
            storeName,
            amount: formatMoney(amount, currency),
          })}
          confirmLabel={t('finance.delete')}
          isDestructive
          onConfirm={confirmDeletion}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
