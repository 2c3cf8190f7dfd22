import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { IconTile } from '@/components/icons/IconTile';
import { ListRow } from '@/components/lists/ListRow';
import { Section } from '@/components/lists/Section';
import { useListMembershipsQuery } from '@/store/api/generatedApi';
import { t } from '@/utils/locale';

import { OrganisationPickerSheet } from './OrganisationPickerSheet';

export function AccountSection(): ReactNode {
  const { data } = useListMembershipsQuery(undefined, { refetchOnMountOrArgChange: true });
  const memberships = data?.memberships ?? [];
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <>
      <Section title={t('account.heading')}>
        {memberships.length > 1 && (
          <ListRow
            leading={<IconTile icon="swap-horizontal" tone="success" />}
            title={t('account.switchBusiness')}
            subtitle={t('account.businessCount', { count: memberships.length })}
            onPress={() => setIsPickerOpen(true)}
          />
        )}
        <ListRow
          leading={<IconTile icon="lock-outline" tone="warning" />}
          title={t('account.changePassword')}
          subtitle={t('account.changePasswordHint')}
          onPress={() => router.navigate('/settings/password')}
        />
      </Section>
      {isPickerOpen && (
        <OrganisationPickerSheet memberships={memberships} onClose={() => setIsPickerOpen(false)} />
      )}
    </>
  );
}
