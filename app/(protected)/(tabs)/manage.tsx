import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { IconTile } from '@/components/icons/IconTile';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { ListRow } from '@/components/lists/ListRow';
import { Section } from '@/components/lists/Section';
import { SettingsButton } from '@/components/settings/SettingsButton';
import { useProfile } from '@/hooks/useProfile';
import { t } from '@/utils/locale';

const SECTIONS = [
  {
    name: 'business',
    links: [
      { name: 'stores', href: '/stores', icon: 'storefront-outline', tone: 'primary' },
      { name: 'team', href: '/team', icon: 'account-group-outline', tone: 'info' },
    ],
  },
  {
    name: 'hours',
    links: [
      { name: 'shifts', href: '/shifts', icon: 'calendar-edit', tone: 'success' },
      { name: 'corrections', href: '/corrections', icon: 'clock-edit-outline', tone: 'warning' },
      { name: 'payroll', href: '/payroll', icon: 'cash-multiple', tone: 'info' },
    ],
  },
  {
    name: 'clock',
    links: [
      { name: 'station', href: '/station', icon: 'qrcode', tone: 'primary' },
      { name: 'myClock', href: '/my-clock', icon: 'clock-outline', tone: 'success' },
    ],
  },
] as const;

export default function ManageScreen(): ReactNode {
  const { organisation } = useProfile();
  return (
    <Screen
      header={
        <ScreenHeader variant="tab" title={t('tabs.manage')} subtitle={organisation.name}>
          <SettingsButton />
        </ScreenHeader>
      }
    >
      {SECTIONS.map((section) => (
        <Section key={section.name} title={t(`manage.sections.${section.name}`)}>
          {section.links.map(({ name, href, icon, tone }) => (
            <ListRow
              key={name}
              leading={<IconTile icon={icon} tone={tone} />}
              title={t(`manage.${name}.title`)}
              subtitle={t(`manage.${name}.hint`)}
              onPress={() => router.navigate(href)}
            />
          ))}
        </Section>
      ))}
    </Screen>
  );
}
