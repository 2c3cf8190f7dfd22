import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { StatusChip, type StatusAppearance } from '@/components/feedback/StatusChip';
import { IconTile } from '@/components/icons/IconTile';
import { ListRow } from '@/components/lists/ListRow';
import { useDraftStore } from '@/hooks/drafts/useDrafts';
import type { Draft } from '@/types/drafts';
import { formatRecentTime } from '@/utils/dateFormat';
import { describeRefusal } from '@/utils/drafts';
import { t } from '@/utils/locale';
import { joinDetails } from '@/utils/text';
import { getWallClock } from '@/utils/wallClock';

const APPEARANCE_BY_STATUS: Record<Draft['status'], Required<StatusAppearance>> = {
  editing: { tone: 'neutral', icon: 'pencil-outline' },
  queued: { tone: 'warning', icon: 'cloud-upload-outline' },
  failed: { tone: 'danger', icon: 'alert-outline' },
};

export function DraftStatusChip({ status }: Pick<Draft, 'status'>): ReactNode {
  return (
    <StatusChip tone={APPEARANCE_BY_STATUS[status].tone} label={t(`drafts.status.${status}`)} />
  );
}

export function DraftRow({ draft, today }: { draft: Draft; today: string }): ReactNode {
  const { id, status, lines, correctedDelivery, createdAtMs, failureCode } = draft;
  const store = useDraftStore(draft);
  const details = joinDetails(
    correctedDelivery && t('drafts.correctionTitle'),
    t('deliveries.lineCount', { count: lines.length }),
    formatRecentTime(getWallClock(createdAtMs, store.utcOffsetMinutes), today),
  );
  return (
    <ListRow
      leading={<IconTile {...APPEARANCE_BY_STATUS[status]} />}
      title={store.name}
      subtitle={status === 'failed' ? `${details}\n${describeRefusal(failureCode)}` : details}
      trailing={<DraftStatusChip status={status} />}
      onPress={() => router.navigate(`/drafts/${id}`)}
    />
  );
}
