import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/buttons/IconButton';
import { ConfirmDialog } from '@/components/feedback/ConfirmDialog';
import { StatusChip } from '@/components/feedback/StatusChip';
import { ListRow } from '@/components/lists/ListRow';
import { SPACING } from '@/constants/layout';
import { useShowToast } from '@/context/ToastContext';
import { useProfile } from '@/hooks/useProfile';
import { useDeletePayRateMutation, type Member, type PayRate } from '@/store/api/generatedApi';
import { getFailureMessage } from '@/utils/apiFailure';
import { formatDate } from '@/utils/dateFormat';
import { t } from '@/utils/locale';
import { formatMoney } from '@/utils/numberFormat';

interface RemoveRateButtonProps {
  memberId: string;
  effectiveFrom: string;
  /** The formatted hourly rate. */
  amount: string;
}

function RemoveRateButton({ memberId, effectiveFrom, amount }: RemoveRateButtonProps): ReactNode {
  const showToast = useShowToast();
  const [isConfirming, setIsConfirming] = useState(false);
  const [deletePayRate, { isLoading, error, reset }] = useDeletePayRateMutation();
  const date = formatDate(effectiveFrom, 'shortWithYear');

  function closeDialog(): void {
    setIsConfirming(false);
    reset();
  }

  async function removeRate(): Promise<void> {
    const result = await deletePayRate({ id: memberId, effectiveFrom });
    if (result.error) return;
    showToast(t('team.pay.removed'));
    closeDialog();
  }

  return (
    <>
      <View style={styles.removeButton}>
        <IconButton
          icon="trash-can-outline"
          label={t('team.pay.remove', { date })}
          variant="plain"
          onPress={() => setIsConfirming(true)}
        />
      </View>
      {isConfirming && (
        <ConfirmDialog
          title={t('team.pay.removeTitle')}
          message={t('team.pay.removeMessage', { amount, date })}
          confirmLabel={t('team.pay.removeConfirm')}
          isDestructive
          isLoading={isLoading}
          failureMessage={error && getFailureMessage(error)}
          onConfirm={() => void removeRate()}
          onCancel={closeDialog}
        />
      )}
    </>
  );
}

export function PayRateRow({ member, payRate }: { member: Member; payRate: PayRate }): ReactNode {
  const { effectiveFrom, hourlyRate, current } = payRate;
  const amount = formatMoney(hourlyRate, useProfile().organisation.currency);
  const isUpcoming = effectiveFrom !== null && effectiveFrom > member.today;
  return (
    <ListRow
      title={t('team.pay.perHour', { amount })}
      subtitle={
        effectiveFrom
          ? t('team.pay.fromDate', { date: formatDate(effectiveFrom, 'shortWithYear') })
          : t('team.pay.firstRate')
      }
      trailing={
        current ? (
          <StatusChip tone="success" label={t('team.pay.current')} />
        ) : (
          isUpcoming && <StatusChip tone="info" label={t('team.pay.upcoming')} />
        )
      }
      accessory={
        effectiveFrom && (
          <RemoveRateButton memberId={member.id} effectiveFrom={effectiveFrom} amount={amount} />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  // Aligns the icon, rather than its touch area, with the row's edge.
  removeButton: { marginRight: -SPACING.md },
});
