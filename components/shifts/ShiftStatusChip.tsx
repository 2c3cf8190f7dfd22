import type { ReactNode } from 'react';

import { StatusChip, type StatusAppearance } from '@/components/feedback/StatusChip';
import type { Shift, ShiftStatus } from '@/types/api';
import { t } from '@/utils/locale';

const APPEARANCE_BY_STATUS: Record<ShiftStatus, StatusAppearance> = {
  open: { tone: 'info', icon: 'clock-outline' },
  closed: { tone: 'neutral' },
  confirmed: { tone: 'success', icon: 'check' },
  void: { tone: 'danger', icon: 'cancel' },
};

export function ShiftStatusChip({ shift }: { shift: Shift }): ReactNode {
  if (shift.needsAttention) return <StatusChip tone="warning" label={t('shifts.needsAttention')} />;
  return (
    <StatusChip
      {...APPEARANCE_BY_STATUS[shift.status]}
      label={t(`shifts.status.${shift.status}`)}
    />
  );
}
