import type { BottomSheetBackdropProps, BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';

import { RADIUS } from '@/constants/layout';
import { useColors } from '@/context/ColorSchemeContext';
import { t } from '@/utils/locale';

/** Unlike the library's backdrop, this one leaves the decision to close to `onPress`. */
export function SheetBackdrop({
  animatedIndex,
  style,
  onPress,
}: BottomSheetBackdropProps & { onPress: () => void }): ReactNode {
  const colors = useColors();
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: interpolate(animatedIndex.get(), [-1, 0], [0, 1], 'clamp'),
  }));
  return (
    <Animated.View style={[style, fadeStyle, { backgroundColor: colors.backdrop }]}>
      <Pressable
        role="button"
        aria-label={t('common.dismiss')}
        onPress={onPress}
        style={StyleSheet.absoluteFill}
      />
    </Animated.View>
  );
}

/** Unlike the library's background, this one is not announced by screen readers. */
export function SheetBackground({ style }: BottomSheetBackgroundProps): ReactNode {
  const colors = useColors();
  return <View style={[style, styles.background, { backgroundColor: colors.sheet }]} />;
}

const styles = StyleSheet.create({
  background: { borderTopLeftRadius: RADIUS.sheet, borderTopRightRadius: RADIUS.sheet },
});
