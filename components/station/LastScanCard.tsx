import type { ReactNode } from 'react';

import { Card } from '@/components/cards/Card';
import { Avatar } from '@/components/icons/Avatar';
import { Icon } from '@/components/icons/Icon';
import { ListRow } from '@/components/lists/ListRow';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { StationScan } from '@/types/api';
import { t } from '@/utils/locale';

export function LastScanCard({ scan }: { scan: NonNullable<StationScan> }): ReactNode {
  const title = t(`station.lastScan.${scan.action}`, { name: scan.memberName });
  useAnnouncement(title);
  return (
    <Card variant="rows">
      <ListRow
        leading={<Avatar name={scan.memberName} />}
        title={title}
        subtitle={t('station.justNow')}
        trailing={
          scan.action === 'clock_in' ? (
            <Icon name="check-circle" color="success" />
          ) : (
            <Icon name="logout" color="info" />
          )
        }
      />
    </Card>
  );
}
