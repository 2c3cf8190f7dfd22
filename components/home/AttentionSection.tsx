import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { ExpandableSection } from '@/components/lists/ExpandableSection';
import { t } from '@/utils/locale';

import type { StatusAppearance } from '../feedback/StatusChip';
import { IconTile } from '../icons/IconTile';
import { ListRow } from '../lists/ListRow';
import { Section } from '../lists/Section';

import type { AttentionItem } from './buildAttentionItems';

const COLLAPSED_ROW_COUNT = 3;

const APPEARANCE_BY_TYPE: Record<AttentionItem['type'], Required<StatusAppearance>> = {
  staleShift: { icon: 'clock-alert-outline', tone: 'warning' },
  correctionRequest: { icon: 'clock-edit-outline', tone: 'warning' },
  submittedDelivery: { icon: 'truck-outline', tone: 'info' },
  discrepancy: { icon: 'package-variant-remove', tone: 'danger' },
  missingSales: { icon: 'cash-register', tone: 'primary' },
};

export function AttentionSection({ items }: { items: AttentionItem[] }): ReactNode {
  if (items.length === 0) {
    return (
      <Section title={t('home.needsAttention')}>
        <ListRow
          leading={<IconTile icon="check-all" tone="success" />}
          title={t('home.allClear.title')}
          subtitle={t('home.allClear.hint')}
        />
      </Section>
    );
  }

  return (
    <ExpandableSection title={t('home.needsAttention')} collapsedRowCount={COLLAPSED_ROW_COUNT}>
      {items.map(({ type, title, subtitle, href }) => (
        <ListRow
          key={href}
          leading={<IconTile {...APPEARANCE_BY_TYPE[type]} />}
          title={title}
          subtitle={subtitle}
          onPress={() => router.navigate(href)}
        />
      ))}
    </ExpandableSection>
  );
}
