import type { ReactNode } from 'react';

import { StatusChip, type StatusAppearance } from '@/components/feedback/StatusChip';
import { IconTile } from '@/components/icons/IconTile';
import type { DeliveryStatus } from '@/types/api';
import type { IconName } from '@/types/icons';
import { t } from '@/utils/locale';

const APPEARANCE_BY_STATUS: Record<DeliveryStatus, StatusAppearance & { tileIcon: IconName }> = {
  submitted: { tone: 'info', icon: 'clock-outline', tileIcon: 'truck-outline' },
  verified: { tone: 'success', icon: 'check', tileIcon: 'package-variant-closed-check' },
  discrepancy: { tone: 'danger', icon: 'alert', tileIcon: 'package-variant-remove' },
};

export function DeliveryStatusChip({ status }: { status: DeliveryStatus }): ReactNode {
  const { tone, icon } = APPEARANCE_BY_STATUS[status];
  return <StatusChip tone={tone} icon={icon} label={t(`deliveries.status.${status}`)} />;
}

export function DeliveryStatusTile({ status }: { status: DeliveryStatus }): ReactNode {
  const { tone, tileIcon } = APPEARANCE_BY_STATUS[status];
  return <IconTile tone={tone} icon={tileIcon} />;
}
