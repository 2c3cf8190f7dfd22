import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Touchable } from '@/components/buttons/Touchable';
import { AppText } from '@/components/text/AppText';
import { RADIUS, SPACING } from '@/constants/layout';
import { useIsNarrow } from '@/hooks/useLayoutSize';

export interface Stat {
  label: string;
  value: string;
  /** Opens the rows behind the figure. */
  onPress?: () => void;
}

interface StatRowProps {
  stats: Stat[];
  isOnGradient?: boolean;
}

export function StatRow({ stats, isOnGradient = false }: StatRowProps): ReactNode {
  const gradientVariant = useIsNarrow() ? 'bodyMedium' : 'figure';
  const columnGap = useWindowDimensions().fontScale > 1 ? SPACING.sm : 0;
  return (
    <View style={[styles.row, { columnGap }]}>
      {stats.map(({ label, value, onPress }) => {
        const cellProps = {
          accessible: true,
          'aria-label': `${label}: ${value}`,
          style: styles.cell,
        };
        const content = (
          <View style={!isOnGradient && styles.valueFirst}>
            <AppText variant="caption" color={isOnGradient ? 'onGradient' : 'textMuted'}>
              {label}
            </AppText>
            <AppText
              variant={isOnGradient ? gradientVariant : 'heading'}
              color={isOnGradient ? 'onGradient' : 'text'}
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {value}
            </AppText>
          </View>
        );
        return onPress ? (
          <Touchable key={label} {...cellProps} onPress={onPress}>
            {content}
          </Touchable>
        ) : (
          <View key={label} {...cellProps}>
            {content}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.xs },
  cell: { flexGrow: 1, maxWidth: '100%', padding: SPACING.xs, borderRadius: RADIUS.tile },
  valueFirst: { flexDirection: 'column-reverse' },
});
