import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Screen } from '@/components/layout/Screen';
import { SCREEN_MARGIN, SPACING } from '@/constants/layout';
import type { RotatingCode } from '@/hooks/clock/useRotatingCode';
import { useScreenWakeLock } from '@/hooks/useScreenWakeLock';

import { PhoneStationLayout } from './PhoneStationLayout';
import { TabletStationLayout } from './TabletStationLayout';

/** On a shorter phone, the last scan replaces the countdown. */
const MIN_TALL_PHONE_HEIGHT = 680;
/** Fits the countdown beside the last scan. */
const MIN_TABLET_LAYOUT_WIDTH = 700;

interface StationScreenProps {
  code: RotatingCode;
  /** The items of the top row. */
  header: ReactNode;
  /** A button below the last scan. */
  action?: ReactNode;
}

/** Shows the time, the code, its countdown and the last scan, and keeps the display on. */
export function StationScreen({ code, header, action }: StationScreenProps): ReactNode {
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const isTablet = width >= MIN_TABLET_LAYOUT_WIDTH;
  useScreenWakeLock();

  return (
    <Screen isScrollable={false}>
      <View
        style={isTablet ? styles.tablet : styles.phone}
        onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
      >
        <View style={styles.header}>{header}</View>
        {isTablet ? (
          <TabletStationLayout code={code} action={action} isLandscape={width > height} />
        ) : (
          <PhoneStationLayout
            code={code}
            action={action}
            isTall={height >= MIN_TALL_PHONE_HEIGHT}
          />
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  phone: {
    flex: 1,
    gap: SPACING.md,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: SPACING.sm,
  },
  tablet: { flex: 1, gap: SPACING.xl, paddingHorizontal: SPACING.xxl, paddingVertical: SPACING.lg },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.md,
  },
});
