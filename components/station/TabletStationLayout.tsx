import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/cards/Card';
import { AppText } from '@/components/text/AppText';
import { GRADIENTS } from '@/constants/colors';
import { RADIUS, SPACING } from '@/constants/layout';
import type { RotatingCode } from '@/hooks/clock/useRotatingCode';
import { formatDate, formatTime } from '@/utils/dateFormat';
import { t } from '@/utils/locale';

import { CodeCard } from './CodeCard';
import { CountdownRing } from './CountdownRing';
import { LastScanCard } from './LastScanCard';

interface TabletStationLayoutProps {
  code: RotatingCode;
  action: ReactNode;
  isLandscape: boolean;
}

const CLOCK_TEXT_PROPS = { color: 'onGradient', align: 'center' } as const;

/** Large enough to read from across a room. */
export function TabletStationLayout({
  code,
  action,
  isLandscape,
}: TabletStationLayoutProps): ReactNode {
  if (code.status !== 'current') return <CodeCard code={code} />;

  const { serverTime, lastScan } = code.station;
  const clock = (
    <LinearGradient
      colors={GRADIENTS.brand}
      style={[styles.clock, isLandscape ? styles.landscapeClock : styles.portraitClock]}
    >
      <AppText {...CLOCK_TEXT_PROPS} variant="figure">
        {formatDate(serverTime, 'full')}
      </AppText>
      <AppText {...CLOCK_TEXT_PROPS} variant="clock" numberOfLines={1} adjustsFontSizeToFit>
        {formatTime(serverTime)}
      </AppText>
      <AppText {...CLOCK_TEXT_PROPS} variant="figure">
        {t('station.instruction')}
      </AppText>
    </LinearGradient>
  );
  const statusCards = (
    <>
      <Card style={styles.countdown}>
        <CountdownRing refreshAtMs={code.refreshAtMs} />
      </Card>
      <LastScanCard scan={lastScan} variant="large" />
    </>
  );

  return isLandscape ? (
    <View style={styles.landscape}>
      <View style={styles.columns}>
        <View style={styles.column}>
          {clock}
          {statusCards}
          {action}
        </View>
        <CodeCard code={code} />
      </View>
    </View>
  ) : (
    <>
      {clock}
      <CodeCard code={code} />
      <View style={styles.statusRow}>{statusCards}</View>
      {action}
    </>
  );
}

const styles = StyleSheet.create({
  clock: { justifyContent: 'center', paddingHorizontal: SPACING.lg, borderRadius: RADIUS.sheet },
  portraitClock: { paddingVertical: SPACING.xl },
  landscapeClock: { flex: 3 },
  countdown: {
    flex: 1,
    minHeight: 90,
    justifyContent: 'center',
    alignItems: 'flex-start',
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.gradientCard,
  },
  landscape: { flex: 1, justifyContent: 'center' },
  // Two squares and the gap between them.
  columns: {
    width: '100%',
    maxHeight: '100%',
    aspectRatio: 2.05,
    alignSelf: 'center',
    flexDirection: 'row',
    gap: SPACING.xl,
  },
  column: { flex: 1, gap: SPACING.md },
  statusRow: { minHeight: 106, flexDirection: 'row', gap: SPACING.lg },
});
