import { useState, type ReactNode } from 'react';

import { LinkButton } from '@/components/buttons/LinkButton';
import { useShowToast } from '@/context/ToastContext';
import type { ConfirmationResult } from '@/types/api';
import { getFailureMessage } from '@/utils/apiFailure';
import { t } from '@/utils/locale';

interface ConfirmShiftsButtonProps {
  /** The number of shifts that the member may confirm. The button is hidden while this is 0. */
  count: number;
  confirmShifts: () => Promise<ConfirmationResult>;
}

/** The action of a day's section header. */
export function ConfirmShiftsButton({ count, confirmShifts }: ConfirmShiftsButtonProps): ReactNode {
  const showToast = useShowToast();
  const [isSending, setIsSending] = useState(false);

  async function sendConfirmation(): Promise<void> {
    setIsSending(true);
    try {
      const { confirmedCount } = await confirmShifts();
      showToast(t('shifts.shiftsConfirmed', { count: confirmedCount }));
    } catch (error) {
      showToast(getFailureMessage(error));
    }
    setIsSending(false);
  }

  if (count === 0) return null;
  return (
    <LinkButton
      label={t('shifts.confirmShifts', { count })}
      isDisabled={isSending}
      onPress={() => void sendConfirmation()}
    />
  );
}
