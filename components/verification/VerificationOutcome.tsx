import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/buttons/Button';
import { EmptyState, type StateMessage } from '@/components/feedback/EmptyState';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useProfile } from '@/hooks/useProfile';
import type { Delivery } from '@/types/api';
import { t } from '@/utils/locale';
import { navigateBack } from '@/utils/navigation';

const APPEARANCE_BY_STATUS = {
  verified: { icon: 'package-variant-closed-check', tone: 'success' },
  discrepancy: { icon: 'package-variant-remove', tone: 'danger' },
} as const;

function describeOutcome(delivery: Delivery, memberId: string): StateMessage {
  const { status, verifiedBy, verifiedByName, discrepancyCount } = delivery;
  if (status === 'submitted') {
    return {
      icon: 'account-clock-outline',
      tone: 'info',
      title: t('deliveries.verify.ownDeliveryTitle'),
      message: t('errors.OWN_DELIVERY'),
    };
  }
  if (verifiedByName && verifiedBy !== memberId) {
    return {
      icon: 'account-check-outline',
      tone: 'info',
      title: t('deliveries.verify.alreadyVerifiedTitle'),
      message: t('errors.ALREADY_VERIFIED', { verifiedByName }),
    };
  }
  return {
    ...APPEARANCE_BY_STATUS[status],
    title: t(`deliveries.verify.resultTitles.${status}`),
    message: t('deliveries.outcome', { count: discrepancyCount }),
  };
}

/** Replaces the editor when the member cannot verify `delivery`: it is final, or their own. */
export function VerificationOutcome({ delivery }: { delivery: Delivery }): ReactNode {
  const outcome = describeOutcome(delivery, useProfile().member.id);
  useAnnouncement(outcome.title);
  return (
    <>
      <EmptyState {...outcome} />
      <Button label={t('common.done')} onPress={navigateBack} />
      <Button
        label={t('deliveries.verify.viewDelivery')}
        variant="secondary"
        onPress={() => router.dismissTo(`/deliveries/${delivery.id}`)}
      />
    </>
  );
}
