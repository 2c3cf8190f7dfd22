import { useState, type ReactNode } from 'react';

import { ConfirmDialog } from '@/components/feedback/ConfirmDialog';
import { IconTile } from '@/components/icons/IconTile';
import { ListRow } from '@/components/lists/ListRow';
import { Section } from '@/components/lists/Section';
import { Sheet } from '@/components/sheets/Sheet';
import { useShowToast } from '@/context/ToastContext';
import { useProfile } from '@/hooks/useProfile';
import { useSignOutMemberMutation, type Member } from '@/store/api/generatedApi';
import { getFailureMessage } from '@/utils/apiFailure';
import { t } from '@/utils/locale';
import { getFirstName } from '@/utils/text';

import { DeactivationForm } from './DeactivationForm';

export function MemberAccessSection({ member }: { member: Member }): ReactNode {
  const showToast = useShowToast();
  const isOwnMembership = useProfile().member.id === member.id;
  const [pendingAction, setPendingAction] = useState<'signOut' | 'deactivate'>();
  const [signOutMember, { isLoading, error, reset }] = useSignOutMemberMutation();
  const name = getFirstName(member.displayName);
  const isInvited = member.status === 'invited';

  function closeConfirmation(): void {
    setPendingAction(undefined);
    reset();
  }

  async function signOutEverywhere(): Promise<void> {
    const result = await signOutMember({ id: member.id });
    if (result.error) return;
    if (!isOwnMembership) showToast(t('team.access.signedOut', { name }));
    closeConfirmation();
  }

  return (
    <>
      {member.active && (
        <Section title={t('team.access.heading')}>
          {!isInvited && (
            <ListRow
              leading={<IconTile icon="cellphone-remove" tone="warning" />}
              title={t('team.access.signOut')}
              subtitle={t('team.access.signOutHint')}
              onPress={() => setPendingAction('signOut')}
            />
          )}
          {!isOwnMembership && (
            <ListRow
              leading={<IconTile icon="account-off-outline" tone="danger" />}
              title={t('team.access.deactivateMember', { name })}
              subtitle={t(
                isInvited ? 'team.access.deactivateInvitedHint' : 'team.access.deactivateHint',
              )}
              onPress={() => setPendingAction('deactivate')}
            />
          )}
        </Section>
      )}
      {pendingAction === 'signOut' && (
        <ConfirmDialog
          title={t('team.access.signOutTitle', { name })}
          message={t(
            isOwnMembership ? 'team.access.signOutOwnMessage' : 'team.access.signOutMessage',
          )}
          confirmLabel={t('settings.signOut')}
          isDestructive
          isLoading={isLoading}
          failureMessage={error && getFailureMessage(error)}
          onConfirm={() => void signOutEverywhere()}
          onCancel={closeConfirmation}
        />
      )}
      {pendingAction === 'deactivate' && (
        <Sheet title={t('team.access.deactivateTitle', { name })} onClose={closeConfirmation}>
          <DeactivationForm member={member} onClose={closeConfirmation} />
        </Sheet>
      )}
    </>
  );
}
