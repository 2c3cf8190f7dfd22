import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { IconTile } from '@/components/icons/IconTile';
import { ListRow } from '@/components/lists/ListRow';
import { Section } from '@/components/lists/Section';
import type { Store } from '@/types/api';
import { t } from '@/utils/locale';

export function StoreLinksSection({ store: { id, archived } }: { store: Store }): ReactNode {
  return (
    <Section title={t('stores.activity')}>
      {!archived && (
        <ListRow
          leading={<IconTile icon="account-plus-outline" tone="info" />}
          title={t('team.invitation.invite')}
          subtitle={t('stores.inviteHint')}
          onPress={() => router.navigate(`/team/invite?store=${id}`)}
        />
      )}
      <ListRow
        leading={<IconTile icon="calendar-edit" tone="success" />}
        title={t('manage.shifts.title')}
        subtitle={t('stores.shiftsHint')}
        onPress={() => router.navigate(`/shifts?store=${id}`)}
      />
    </Section>
  );
}
