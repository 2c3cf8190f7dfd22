import type { ReactNode } from 'react';

import { StatusChip, type StatusAppearance } from '@/components/feedback/StatusChip';
import type { Member } from '@/types/api';
import { t } from '@/utils/locale';
import { getInvitationState, type InvitationState } from '@/utils/members';

export const INVITATION_APPEARANCES = {
  pending: { tone: 'info', icon: 'email-outline' },
  delayed: { tone: 'warning', icon: 'email-sync-outline' },
  expired: { tone: 'warning', icon: 'clock-alert-outline' },
  undeliverable: { tone: 'danger', icon: 'email-alert-outline' },
} satisfies Record<InvitationState, StatusAppearance>;

export function MemberStatusChip({ member }: { member: Member }): ReactNode {
  const label = t(`team.status.${member.status}`);
  if (member.status === 'active') return <StatusChip tone="success" icon="check" label={label} />;
  if (member.status === 'deactivated') return <StatusChip tone="neutral" label={label} />;

  const state = getInvitationState(member);
  return (
    <StatusChip
      {...INVITATION_APPEARANCES[state]}
      label={state === 'pending' ? label : t(`team.invitation.problems.${state}`)}
    />
  );
}
