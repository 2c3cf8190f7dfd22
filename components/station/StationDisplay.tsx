import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { Card } from '@/components/cards/Card';
import { EmptyState } from '@/components/feedback/EmptyState';
import { Skeleton } from '@/components/feedback/Skeleton';
import { AppText } from '@/components/text/AppText';
import { CARD_SHADOW } from '@/constants/colors';
import { CONTENT_COLUMN, RADIUS, SPACING } from '@/constants/layout';
import { useColors } from '@/context/ColorSchemeContext';
import type { RotatingCode } from '@/hooks/clock/useRotatingCode';
import { useScreenWakeLock } from '@/hooks/useScreenWakeLock';
import { formatTime } from '@/utils/dateFormat';
import { t } from '@/utils/locale';

import { CountdownRing } from './CountdownRing';
import { LastScanCard } from './LastScanCard';

/** The rest of the card is the quiet zone, which must be at least four modules wide. */
const CODE_SIZE_RATIO = 0.8;
/** In a shorter window, the last scan takes the place of the countdown. */
const MIN_TALL_WINDOW_HEIGHT = 740;

function CodeCard({ code, size }: { code: RotatingCode; size: number }): ReactNode {
  const colors = useColors();
  if (code.status === 'loading') return <Skeleton height={size} />;
  if (code.status !== 'current') {
    return (
      <Card style={{ minHeight: size, borderRadius: RADIUS.sheet }}>
        <EmptyState
          icon={code.status === 'paused' ? 'wifi-off' : 'lock-outline'}
          tone="warning"
          title={t(`station.${code.status}Title`)}
          message={t(`station.${code.status}Message`)}
        />
      </Card>
    );
  }
  return (
    <View
      accessible
      role="img"
      aria-label={t('station.codeLabel')}
      style={[styles.code, { width: size, height: size, backgroundColor: colors.qrBackground }]}
    >
      <QRCode
        value={code.station.token}
        size={Math.round(size * CODE_SIZE_RATIO)}
        color={colors.qrForeground}
        backgroundColor={colors.qrBackground}
      />
    </View>
  );
}

/** Fills a screen with the time, the largest code that fits, its countdown and the last scan. */
export function StationDisplay({ code }: { code: RotatingCode }): ReactNode {
  const [codeSize, setCodeSize] = useState(200);
  const current = code.status === 'current' ? code : undefined;
  const lastScan = current?.station.lastScan;
  const isTall = useWindowDimensions().height >= MIN_TALL_WINDOW_HEIGHT;
  useScreenWakeLock();

  return (
    <View style={styles.display}>
      {current && (
        <View>
          <AppText variant="display" align="center">
            {formatTime(current.station.serverTime)}
          </AppText>
          <AppText color="textMuted" align="center">
            {t('station.instruction')}
          </AppText>
        </View>
      )}
      <View
        style={styles.codeArea}
        onLayout={({ nativeEvent: { layout } }) =>
          setCodeSize(Math.min(layout.width, layout.height))
        }
      >
        <CodeCard code={code} size={codeSize} />
      </View>
      {current && (
        <View style={isTall && styles.tallStatus}>
          {(isTall || !lastScan) && <CountdownRing refreshAtMs={current.refreshAtMs} />}
          {lastScan && <LastScanCard scan={lastScan} />}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  display: { ...CONTENT_COLUMN, flex: 1, gap: SPACING.md, paddingBottom: SPACING.md },
  codeArea: { flex: 1, justifyContent: 'center' },
  code: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.sheet,
    boxShadow: CARD_SHADOW,
  },
  // Reserves the last scan's space, so that the code does not move while people are scanning it.
  tallStatus: { minHeight: 148, justifyContent: 'space-between', gap: SPACING.md },
});
