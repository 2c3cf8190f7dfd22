import type { ReactNode } from 'react';

import { Timeline, type TimelineEvent } from '@/components/lists/Timeline';
import type { CorrectionRequest } from '@/types/api';
import { t } from '@/utils/locale';

import { CORRECTION_APPEARANCE } from './CorrectionStatusChip';

export function CorrectionTimeline({ request }: { request: CorrectionRequest }): ReactNode {
  const { status, reviewedAt, reviewedByName } = request;
  const events: TimelineEvent[] = [
    {
      id: 'request',
      icon: 'message-text-outline',
      tone: 'info',
      title: t('corrections.timeline.pending', { name: request.memberName }),
      at: request.createdAt,
      reason: request.reason,
    },
  ];
  if (reviewedAt && reviewedByName) {
    events.push({
      id: 'review',
      ...CORRECTION_APPEARANCE[status],
      title: t(`corrections.timeline.${status}`, { name: reviewedByName }),
      at: reviewedAt,
      reason: request.reviewNote ?? undefined,
    });
  }
  return <Timeline events={events} />;
}
