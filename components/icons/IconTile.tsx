import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { TONES, type Tone } from '@/constants/colors';
import { RADIUS } from '@/constants/layout';
import { useColors } from '@/context/ColorSchemeContext';
import type { IconName } from '@/types/icons';

import { Icon } from './Icon';

const ICON_SIZES = { row: 22, hero: 44 };

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  variant?: keyof typeof ICON_SIZES;
}

export function IconTile({ icon, tone = 'primary', variant = 'row' }: IconTileProps): ReactNode {
  const colors = useColors();
  const { foreground, background } = TONES[tone];
  return (
    <View style={[styles.tile, styles[variant], { backgroundColor: colors[background] }]}>
      <Icon name={icon} size={ICON_SIZES[variant]} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
  row: { width: 40, height: 40, borderRadius: RADIUS.tile },
  hero: { width: 88, height: 88, borderRadius: RADIUS.full },
});
