import type { ReactNode } from 'react';

import { IconButton } from '@/components/buttons/IconButton';
import { IconTile } from '@/components/icons/IconTile';
import { ListRow } from '@/components/lists/ListRow';
import { useCalendar } from '@/hooks/useTime';
import type { Kiosk } from '@/types/api';
import { formatRecentTime } from '@/utils/dateFormat';
import { t } from '@/utils/locale';
import { joinDetails } from '@/utils/text';

export function KioskRow({ kiosk, onRevoke }: { kiosk: Kiosk; onRevoke: () => void }): ReactNode {
  const { today } = useCalendar();
  const { name, online, lastSeenAt, createdByName } = kiosk;
  const status = joinDetails(
    t(online ? 'kiosks.online' : 'kiosks.offline'),
    t('kiosks.lastSeen', { time: formatRecentTime(lastSeenAt, today) }),
  );

  return (
    <ListRow
      leading={
        <IconTile icon={online ? 'tablet' : 'wifi-off'} tone={online ? 'success' : 'warning'} />
      }
      title={name}
      subtitle={`${status}\n${t('kiosks.createdBy', { name: createdByName })}`}
      accessory={
        <IconButton icon="power" label={t('kiosks.revokeLabel', { name })} onPress={onRevoke} />
      }
    />
  );
}
