import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { AppText } from '@/components/text/AppText';
import { SPACING } from '@/constants/layout';
import { FIXED_TEXT_PROPS } from '@/constants/typography';
import { useColors } from '@/context/ColorSchemeContext';
import { usePhoneTimeMs } from '@/hooks/useTime';
import { t } from '@/utils/locale';

const WINDOW_DURATION_MS = 10_000;
const TICK_MS = 100;
const DIAMETER = 68;
const STROKE_WIDTH = 6;
const RING = { cx: DIAMETER / 2, cy: DIAMETER / 2, r: (DIAMETER - STROKE_WIDTH) / 2 };
const CIRCUMFERENCE = 2 * Math.PI * RING.r;

export function CountdownRing({ refreshAtMs }: { refreshAtMs: number }): ReactNode {
  const colors = useColors();
  const remainingMs = Math.min(
    Math.max(refreshAtMs - usePhoneTimeMs(TICK_MS), 1),
    WINDOW_DURATION_MS,
  );
  const remainingSeconds = Math.ceil(remainingMs / 1000);

  return (
    <View style={styles.row}>
      <View aria-hidden style={styles.ring}>
        <Svg
          width={DIAMETER}
          height={DIAMETER}
          fill="none"
          strokeWidth={STROKE_WIDTH}
          style={styles.arc}
        >
          <Circle {...RING} stroke={colors.surfaceMuted} />
          <Circle
            {...RING}
            stroke={colors.primary}
            strokeLinecap="round"
            strokeDasharray={CIRCUMFERENCE}
            strokeDashoffset={CIRCUMFERENCE * (1 - remainingMs / WINDOW_DURATION_MS)}
          />
        </Svg>
        <AppText variant="headline" allowFontScaling={false}>
          {remainingSeconds}
        </AppText>
      </View>
      <View style={styles.text}>
        <AppText {...FIXED_TEXT_PROPS} numberOfLines={1} adjustsFontSizeToFit variant="bodyMedium">
          {t('station.countdown', { count: remainingSeconds })}
        </AppText>
        <AppText
          {...FIXED_TEXT_PROPS}
          numberOfLines={1}
          adjustsFontSizeToFit
          variant="caption"
          color="textMuted"
        >
          {t('station.countdownHint')}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACING.lg },
  ring: { width: DIAMETER, height: DIAMETER, alignItems: 'center', justifyContent: 'center' },
  arc: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
  text: { flexShrink: 1, minWidth: 180 },
});
