import { useState, type ReactNode } from 'react';

import { RequestDialog } from '@/components/feedback/RequestDialog';
import { IconTile } from '@/components/icons/IconTile';
import { ListRow } from '@/components/lists/ListRow';
import { Section } from '@/components/lists/Section';
import { Sheet } from '@/components/sheets/Sheet';
import { useShowToast } from '@/context/ToastContext';
import { useProfile } from '@/hooks/useProfile';
import { useSignOutMemberMutation, type Member } from '@/store/api/generatedApi';
import { t } from '@/utils/locale';
import { getFirstName } from '@/utils/text';

import { DeactivationForm } from './DeactivationForm';

export function MemberAccessSection({ member }: { member: Member }): ReactNode {
  const showToast = useShowToast();
  const isOwnMembership = useProfile().member.id === member.id;
  const [pendingAction, setPendingAction] = useState<'signOut' | 'deactivate'>();
  const [signOutMember] = useSignOutMemberMutation();
  const name = getFirstName(member.displayName);
  const isInvited = member.status === 'invited';
  const closeConfirmation = (): void => setPendingAction(undefined);

  async function signOutEverywhere(): Promise<void> {
    await signOutMember({ id: member.id }).unwrap();
    if (!isOwnMembership) showToast(t('team.access.signedOut', { name }));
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
        <RequestDialog
          title={t('team.access.signOutTitle', { name })}
          message={t(
            isOwnMembership ? 'team.access.signOutOwnMessage' : 'team.access.signOutMessage',
          )}
          confirmLabel={t('settings.signOut')}
          isDestructive
          onConfirm={signOutEverywhere}
          onClose={closeConfirmation}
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
