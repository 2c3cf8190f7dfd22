import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/cards/Card';
import { GradientCard } from '@/components/cards/GradientCard';
import { AppText } from '@/components/text/AppText';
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

function ClockCard({ serverTime }: { serverTime: string }): ReactNode {
  const textProps = { color: 'onGradient', align: 'center' } as const;
  return (
    <GradientCard gradient="brand">
      <View style={styles.clock}>
        <AppText {...textProps} variant="figure">
          {formatDate(serverTime, 'full')}
        </AppText>
        <AppText {...textProps} variant="clock" numberOfLines={1} adjustsFontSizeToFit>
          {formatTime(serverTime)}
        </AppText>
        <AppText {...textProps} variant="figure">
          {t('station.instruction')}
        </AppText>
      </View>
    </GradientCard>
  );
}

/** Large enough to read from across a room. */
export function TabletStationLayout({
  code,
  action,
  isLandscape,
}: TabletStationLayoutProps): ReactNode {
  if (code.status !== 'current') return <CodeCard code={code} />;

  const clock = <ClockCard serverTime={code.station.serverTime} />;
  const statusCards = (
    <>
      <Card style={styles.countdown}>
        <CountdownRing refreshAtMs={code.refreshAtMs} />
      </Card>
      <LastScanCard scan={code.station.lastScan} variant="large" />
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
  clock: { paddingVertical: SPACING.sm },
  countdown: { flex: 1, justifyContent: 'center', borderRadius: RADIUS.gradientCard },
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
  statusRow: { flexDirection: 'row', gap: SPACING.lg },
});
