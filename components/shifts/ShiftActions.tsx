import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { Button } from '@/components/buttons/Button';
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

function ConfirmShiftButton({ shift }: { shift: Shift }): ReactNode {
  const showToast = useShowToast();
  const [confirmShift, { isLoading, error }] = useConfirmShiftMutation();

  async function sendConfirmation(): Promise<void> {
    const { data } = await confirmShift({ id: shift.id });
    if (data) showToast(t('shifts.shiftsConfirmed', { count: 1 }));
  }

  return (
    <>
      <Banner tone="danger" message={error && getFailureMessage(error)} />
      <Button
        label={t('shifts.confirmShift')}
        icon="check"
        variant={shift.needsAttention ? 'secondary' : 'primary'}
        isLoading={isLoading}
        onPress={() => void sendConfirmation()}
      />
    </>
  );
}

function ClockOutButton({ shift }: { shift: Shift }): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        label={t('shiftEditor.clockOutMember', { name: getFirstName(shift.memberName) })}
        icon="logout"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <ForceClockOutSheet shift={shift} onClose={() => setIsOpen(false)} />}
    </>
  );
}

function RequestCorrectionButton({ shift }: { shift: Shift }): ReactNode {
  const { currentData: requests } = useListCorrectionRequestsQuery({ shift: shift.id });
  if (requests?.items.some(({ status }) => status === 'pending')) return null;
  return (
    <Button
      label={t(
        shift.status === 'open' ? 'corrections.forgotToClockOut' : 'corrections.requestEdit',
      )}
      icon="clock-edit-outline"
      variant="secondary"
      onPress={() => router.navigate(`/corrections/new?shift=${shift.id}`)}
    />
  );
}

/** What the member may do with a shift that is not void. */
export function ShiftActions({ shift }: { shift: Shift }): ReactNode {
  const { member } = useProfile();
  const isOwner = member.role === 'owner';
  return (
    <>
      {isOwner && shift.status === 'open' && <ClockOutButton shift={shift} />}
      {shift.canConfirm && <ConfirmShiftButton shift={shift} />}
      {isOwner && (
        <Button
          label={t('shiftEditor.editShift')}
          icon="pencil-outline"
          variant={shift.needsAttention && shift.status === 'closed' ? 'primary' : 'secondary'}
          onPress={() => router.navigate(`/shifts/${shift.id}/edit`)}
        />
      )}
      {!isOwner && shift.memberId === member.id && <RequestCorrectionButton shift={shift} />}
    </>
  );
}
