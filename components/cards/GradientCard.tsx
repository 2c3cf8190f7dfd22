import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CARD_SHADOW, GRADIENTS, type GradientName } from '@/constants/colors';
import { RADIUS, SPACING } from '@/constants/layout';
import { useColors } from '@/context/ColorSchemeContext';
import { useIsNarrow } from '@/hooks/useLayoutSize';

import { StatRow, type Stat } from './StatRow';

interface GradientCardProps {
  gradient: GradientName;
  /** Shown below `children` and a divider. */
  stats?: Stat[];
  children: ReactNode;
}

export function GradientCard({ gradient, stats, children }: GradientCardProps): ReactNode {
  const colors = useColors();
  const isNarrow = useIsNarrow();
  return (
    <View style={styles.shadow}>
      <LinearGradient
        colors={GRADIENTS[gradient]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={[styles.card, isNarrow && styles.narrowCard]}
      >
        <View style={[styles.edge, { borderColor: colors.onGradientFaint }]} />
        {children}
        {stats && (
          <>
            <View style={{ height: 1, backgroundColor: colors.onGradientFaint }} />
            <StatRow stats={stats} isOnGradient />
          </>
        )}
      </LinearGradient>
    </View>
  );
}

const styles = StyleSheet.create({
  shadow: { borderRadius: RADIUS.gradientCard, boxShadow: CARD_SHADOW },
  card: { padding: 20, gap: SPACING.md, borderRadius: RADIUS.gradientCard },
  narrowCard: { padding: SPACING.lg },
  edge: { position: 'absolute', inset: 0, borderWidth: 1, borderRadius: RADIUS.gradientCard },
});
