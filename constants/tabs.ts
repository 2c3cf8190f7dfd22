import type { Role } from '@/types/api';
import type { IconName } from '@/types/icons';

/** The keys are route names. `station` is a full-screen route outside the tab navigator. */
export const TAB_ICONS = {
  home: 'home-variant-outline',
  today: 'account-clock-outline',
  station: 'qrcode',
  deliveries: 'truck-outline',
  reports: 'file-chart-outline',
  finance: 'finance',
  me: 'account-outline',
  manage: 'storefront-outline',
} as const satisfies Record<string, IconName>;
export type TabName = keyof typeof TAB_ICONS;

/** Each role lands on its first tab. A single tab is shown without a tab bar. */
export const TABS_BY_ROLE: Record<Role, [TabName, ...TabName[]]> = {
  owner: ['home', 'deliveries', 'reports', 'finance', 'manage'],
  manager: ['today', 'station', 'deliveries', 'reports', 'me'],
  employee: ['me'],
};
