import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/icons/Icon';
import { AppText } from '@/components/text/AppText';
import { TONES, type Tone } from '@/constants/colors';
import { RADIUS, SPACING } from '@/constants/layout';
import { useColors } from '@/context/ColorSchemeContext';
import type { IconName } from '@/types/icons';

export interface StatusAppearance {
  tone: Tone;
  icon?: IconName;
}

export function StatusChip({ label, tone, icon }: StatusAppearance & { label: string }): ReactNode {
  const colors = useColors();
  const { foreground, background } = TONES[tone];
  return (
    <View style={[styles.chip, { backgroundColor: colors[background] }]}>
      {icon && <Icon name={icon} size={14} color={foreground} />}
      <AppText variant="chip" color={foreground} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: 9,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.tile,
  },
  label: { flexShrink: 1 },
});
