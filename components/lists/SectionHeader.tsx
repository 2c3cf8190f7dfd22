import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/text/AppText';
import { SPACING } from '@/constants/layout';

export interface SectionHeaderProps {
  title: string;
  /** A total or column name at the end of the line. */
  detail?: string;
  /** A LinkButton at the end of the line. */
  action?: ReactNode;
}

export function SectionHeader({ title, detail, action }: SectionHeaderProps): ReactNode {
  return (
    <View style={styles.header}>
      <AppText role="heading" variant="label" color="textMuted" style={styles.title}>
        {title}
      </AppText>
      {detail ? (
        <AppText variant="label" color="textMuted">
          {detail}
        </AppText>
      ) : null}
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    flexWrap: 'wrap',
    columnGap: SPACING.lg,
    paddingHorizontal: SPACING.xs,
    paddingTop: 6,
    paddingBottom: SPACING.sm,
  },
  title: { flexGrow: 1, flexShrink: 1 },
});
