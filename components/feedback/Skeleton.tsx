import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

import { Card } from '@/components/cards/Card';
import { RADIUS, SPACING } from '@/constants/layout';
import { useColors } from '@/context/ColorSchemeContext';
import { t } from '@/utils/locale';

const PULSE_OPACITY = 0.55;
const PULSE_DURATION_MS = 800;

/** Reanimated skips the animation if the system asks for reduced motion. */
function LoadingPulse({ children }: PropsWithChildren): ReactNode {
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(PULSE_OPACITY, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={{ opacity }}
    >
      {children}
    </Animated.View>
  );
}

/** The placeholder for a card of `height` while it loads. */
export function Skeleton({ height }: { height: number }): ReactNode {
  const colors = useColors();
  return (
    <LoadingPulse>
      <View style={{ height, borderRadius: RADIUS.card, backgroundColor: colors.surfaceMuted }} />
    </LoadingPulse>
  );
}

export function ListSkeleton({ rowCount = 5 }: { rowCount?: number }): ReactNode {
  const fill = { backgroundColor: useColors().surfaceMuted, borderRadius: RADIUS.tile };
  return (
    <LoadingPulse>
      <Card variant="rows">
        {Array.from({ length: rowCount }, (_, rowIndex) => (
          <View key={rowIndex} style={styles.row}>
            <View style={[fill, styles.tile]} />
            <View style={styles.lines}>
              <View style={[fill, styles.title]} />
              <View style={[fill, styles.subtitle]} />
            </View>
            <View style={[fill, styles.chip]} />
          </View>
        ))}
      </Card>
    </LoadingPulse>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  tile: { width: 40, height: 40 },
  lines: { flex: 1, gap: SPACING.sm },
  title: { width: '70%', height: 14 },
  subtitle: { width: '45%', height: 10 },
  chip: { width: 72, height: 22 },
});
