import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/text/AppText';
import { TONES } from '@/constants/colors';
import { RADIUS } from '@/constants/layout';
import { useColors } from '@/context/ColorSchemeContext';
import { getInitials, getNameTone } from '@/utils/text';

interface AvatarProps {
  name: string;
  variant?: 'row' | 'hero';
}

export function Avatar({ name, variant = 'row' }: AvatarProps): ReactNode {
  const colors = useColors();
  const { foreground, background } = TONES[getNameTone(name)];
  return (
    <View
      aria-hidden
      style={[styles.circle, styles[variant], { backgroundColor: colors[background] }]}
    >
      <AppText
        variant={variant === 'hero' ? 'title' : 'label'}
        color={foreground}
        allowFontScaling={false}
      >
        {getInitials(name)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.full },
  row: { width: 40, height: 40 },
  hero: { width: 72, height: 72 },
});
