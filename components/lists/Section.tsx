import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/cards/Card';

import { SectionHeader, type SectionHeaderProps } from './SectionHeader';

/** A heading above a card of a few rows. Use GroupedList where the row count is unbounded. */
export function Section({
  children,
  ...headerProps
}: PropsWithChildren<SectionHeaderProps>): ReactNode {
  return (
    <View>
      <SectionHeader {...headerProps} />
      <Card variant="rows">{children}</Card>
    </View>
  );
}
