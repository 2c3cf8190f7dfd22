import type { ReactNode } from 'react';

import { StatusChip, type StatusAppearance } from '@/components/feedback/StatusChip';
import type { CorrectionRequestStatus } from '@/types/api';
import { t } from '@/utils/locale';

export const CORRECTION_APPEARANCE: Record<CorrectionRequestStatus, Required<StatusAppearance>> = {
  pending: { tone: 'warning', icon: 'clock-outline' },
  approved: { tone: 'success', icon: 'check' },
  rejected: { tone: 'danger', icon: 'close' },
};

export function CorrectionStatusChip({ status }: { status: CorrectionRequestStatus }): ReactNode {
  return (
    <StatusChip {...CORRECTION_APPEARANCE[status]} label={t(`corrections.status.${status}`)} />
  );
}
