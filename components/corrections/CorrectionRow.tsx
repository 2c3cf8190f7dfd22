import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Avatar } from '@/components/icons/Avatar';
import { IconTile } from '@/components/icons/IconTile';
import { ListRow } from '@/components/lists/ListRow';
import { useRole } from '@/hooks/useProfile';
import type { CorrectionRequest } from '@/types/api';
import { formatDate } from '@/utils/dateFormat';
import { t } from '@/utils/locale';
import { formatShiftTimes } from '@/utils/shifts';
import { joinDetails } from '@/utils/text';

import { CORRECTION_APPEARANCE, CorrectionStatusChip } from './CorrectionStatusChip';

const ICON_BY_KIND = { shift_edit: 'clock-edit-outline', missed_shift: 'calendar-plus' } as const;

/** Names the requester only for an owner: everyone else sees only their own requests. */
export function CorrectionRow({ request }: { request: CorrectionRequest }): ReactNode {
  const isOwner = useRole() === 'owner';
  const { kind, status, memberName } = request;
  const kindLabel = t(`corrections.kinds.${kind}`);
  const times = joinDetails(formatDate(request.workDate, 'medium'), formatShiftTimes(request));

  return (
    <ListRow
      leading={
        isOwner ? (
          <Avatar name={memberName} />
        ) : (
          <IconTile icon={ICON_BY_KIND[kind]} tone={CORRECTION_APPEARANCE[status].tone} />
        )
      }
      title={isOwner ? memberName : kindLabel}
      subtitle={isOwner ? `${kindLabel}\n${times}` : times}
      trailing={<CorrectionStatusChip status={status} />}
      onPress={() => router.navigate(`/corrections/${request.id}`)}
    />
  );
}
