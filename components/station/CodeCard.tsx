import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { Card } from '@/components/cards/Card';
import { EmptyState } from '@/components/feedback/EmptyState';
import { Skeleton } from '@/components/feedback/Skeleton';
import { CARD_SHADOW } from '@/constants/colors';
import { RADIUS } from '@/constants/layout';
import { useColors } from '@/context/ColorSchemeContext';
import type { RotatingCode } from '@/hooks/clock/useRotatingCode';
import { t } from '@/utils/locale';

/** The rest of the card is the quiet zone, which must be at least four modules wide. */
const CODE_SIZE_RATIO = 0.8;
const SIZE_BEFORE_LAYOUT = 200;

function CodeContent({ code, size }: { code: RotatingCode; size: number }): ReactNode {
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
      style={[styles.code, { height: size, backgroundColor: colors.qrBackground }]}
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

/** The largest square that fits the free space, with the code or the reason why there is none. */
export function CodeCard({ code }: { code: RotatingCode }): ReactNode {
  const [size, setSize] = useState(SIZE_BEFORE_LAYOUT);
  return (
    <View
      style={styles.area}
      onLayout={({ nativeEvent: { layout } }) => setSize(Math.min(layout.width, layout.height))}
    >
      <View style={{ width: size }}>
        <CodeContent code={code} size={size} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  code: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.sheet,
    boxShadow: CARD_SHADOW,
  },
});
