import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/buttons/Button';
import { useShowToast } from '@/context/ToastContext';
import {
  useEditMemberMutation,
  useResendInvitationMutation,
  type Member,
} from '@/store/api/generatedApi';
import { getFailureMessage } from '@/utils/apiFailure';
import { t } from '@/utils/locale';

export function MemberPrimaryAction({ member }: { member: Member }): ReactNode {
  const { id, email, displayName: name, status } = member;
  const showToast = useShowToast();
  const [resendInvitation, { isLoading: isResending }] = useResendInvitationMutation();
  const [editMember, { isLoading: isReactivating }] = useEditMemberMutation();

  async function sendInvitation(): Promise<void> {
    const { error } = await resendInvitation({ id });
    showToast(error ? getFailureMessage(error) : t('team.invitation.sent', { email }));
  }

  async function reactivateMember(): Promise<void> {
    const { error } = await editMember({ id, memberChanges: { active: true } });
    showToast(error ? getFailureMessage(error) : t('team.access.reactivated', { name }));
  }

  switch (status) {
    case 'invited':
      return (
        <Button
          label={t('team.invitation.resend')}
          icon="email-fast-outline"
          isLoading={isResending}
          onPress={() => void sendInvitation()}
        />
      );
    case 'deactivated':
      return (
        <Button
          label={t('team.access.reactivate')}
          icon="account-reactivate-outline"
          isLoading={isReactivating}
          onPress={() => void reactivateMember()}
        />
      );
    case 'active':
      return (
        <Button
          label={t('team.edit')}
          icon="pencil-outline"
          onPress={() => router.navigate(`/team/${id}/edit`)}
        />
      );
  }
}
