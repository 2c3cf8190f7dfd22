import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { Button } from '@/components/buttons/Button';
import { ButtonRow } from '@/components/buttons/ButtonRow';
import { Banner } from '@/components/feedback/Banner';
import { useShowToast } from '@/context/ToastContext';
import { useProfile } from '@/hooks/useProfile';
import {
  useConfirmShiftMutation,
  useListCorrectionRequestsQuery,
  type Shift,
} from '@/store/api/generatedApi';
import { getFailureMessage } from '@/utils/apiFailure';
import { t } from '@/utils/locale';
import { getFirstName } from '@/utils/text';

import { ForceClockOutSheet } from './ForceClockOutSheet';

/** What the member may do with a shift that is not void. */
export function ShiftActions({ shift }: { shift: Shift }): ReactNode {
  const { member } = useProfile();
  const showToast = useShowToast();
  const [isClockingOut, setIsClockingOut] = useState(false);
  const [confirmShift, confirmation] = useConfirmShiftMutation();
  const { currentData: requests } = useListCorrectionRequestsQuery({ shift: shift.id });

  const isOwner = member.role === 'owner';
  const isOpen = shift.status === 'open';
  const hasPendingRequest = requests?.items.some(({ status }) => status === 'pending');
  const canRequestCorrection = !isOwner && shift.memberId === member.id && !hasPendingRequest;

  async function sendConfirmation(): Promise<void> {
    const { data } = await confirmShift({ id: shift.id });
    if (data) showToast(t('shifts.shiftsConfirmed', { count: 1 }));
  }

  return (
    <>
      <Banner tone="danger" message={confirmation.error && getFailureMessage(confirmation.error)} />
      <ButtonRow>
        {canRequestCorrection && (
          <Button
            label={t(isOpen ? 'corrections.forgotToClockOut' : 'corrections.requestEdit')}
            icon="clock-edit-outline"
            variant="secondary"
            onPress={() => router.navigate(`/corrections/new?shift=${shift.id}`)}
          />
        )}
        {isOwner && (
          <Button
            label={t('shiftEditor.editShift')}
            variant={shift.needsAttention && !isOpen ? 'primary' : 'secondary'}
            onPress={() => router.navigate(`/shifts/${shift.id}/edit`)}
          />
        )}
        {isOwner && isOpen && (
          <Button
            label={t('shiftEditor.clockOutMember', { name: getFirstName(shift.memberName) })}
            onPress={() => setIsClockingOut(true)}
          />
        )}
        {shift.canConfirm && (
          <Button
            label={t('shifts.confirmShift')}
            variant={shift.needsAttention ? 'secondary' : 'primary'}
            isDisabled={confirmation.isLoading}
            onPress={() => void sendConfirmation()}
          />
        )}
      </ButtonRow>
      {isClockingOut && isOpen && (
        <ForceClockOutSheet shift={shift} onClose={() => setIsClockingOut(false)} />
      )}
    </>
  );
}
