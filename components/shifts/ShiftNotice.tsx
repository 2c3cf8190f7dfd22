import type { ReactNode } from 'react';

import { Banner } from '@/components/feedback/Banner';
import { useProfile } from '@/hooks/useProfile';
import type { Shift } from '@/types/api';
import { t } from '@/utils/locale';

/** Explains what is unusual about `shift`, or why a manager cannot confirm it. */
export function ShiftNotice({ shift }: { shift: Shift }): ReactNode {
  const { member } = useProfile();

  if (shift.status === 'void') return <Banner tone="info" message={t('shifts.notices.void')} />;
  if (shift.needsAttention) {
    const ownerNotice = shift.status === 'open' ? 'staleOpen' : 'staleClosed';
    return (
      <Banner
        tone="warning"
        icon="clock-alert-outline"
        message={t(
          member.role === 'owner' ? `shifts.notices.${ownerNotice}` : 'clock.longShiftWarning',
        )}
      />
    );
  }
  if (member.role !== 'manager' || shift.status !== 'closed' || shift.canConfirm) return null;
  return (
    <Banner
      tone="info"
      message={
        shift.memberId === member.id
          ? t('errors.OWN_SHIFT')
          : t('shifts.notices.otherStore', { storeName: shift.storeName })
      }
    />
  );
}
