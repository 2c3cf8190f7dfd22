import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/buttons/IconButton';
import { RequestDialog } from '@/components/feedback/RequestDialog';
import { StatusChip } from '@/components/feedback/StatusChip';
import { ListRow } from '@/components/lists/ListRow';
import { SPACING } from '@/constants/layout';
import { useShowToast } from '@/context/ToastContext';
import { useProfile } from '@/hooks/useProfile';
import { useDeletePayRateMutation, type Member, type PayRate } from '@/store/api/generatedApi';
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
  const [deletePayRate] = useDeletePayRateMutation();
  const date = formatDate(effectiveFrom, 'shortWithYear');

  async function removeRate(): Promise<void> {
    await deletePayRate({ id: memberId, effectiveFrom }).unwrap();
    showToast(t('team.pay.removed'));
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
        <RequestDialog
          title={t('team.pay.removeTitle')}
          message={t('team.pay.removeMessage', { amount, date })}
          confirmLabel={t('team.pay.removeConfirm')}
          isDestructive
          onConfirm={removeRate}
          onClose={() => setIsConfirming(false)}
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
