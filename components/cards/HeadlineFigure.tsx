import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Touchable } from '@/components/buttons/Touchable';
import { Icon } from '@/components/icons/Icon';
import { AppText } from '@/components/text/AppText';
import { RADIUS, SPACING } from '@/constants/layout';
import type { TextVariant } from '@/constants/typography';
import type { IconName } from '@/types/icons';

/** A longer value does not fit across a small phone in the display style. */
const MAX_DISPLAY_LENGTH = 10;

interface HeadlineFigureProps {
  label: string;
  value: string;
  variant?: TextVariant;
  align?: 'stretch' | 'flex-end';
  /** Follows the label. */
  icon?: IconName;
  onPress: () => void;
}

/** A main figure on a gradient card. */
export function HeadlineFigure({
  label,
  value,
  variant = value.length > MAX_DISPLAY_LENGTH ? 'title' : 'display',
  align = 'stretch',
  icon,
  onPress,
}: HeadlineFigureProps): ReactNode {
  return (
    <Touchable aria-label={`${label}: ${value}`} onPress={onPress} style={styles.figure}>
      <View style={{ alignItems: align }}>
        <View style={styles.label}>
          <AppText variant="caption" color="onGradient">
            {label}
          </AppText>
          {icon && <Icon name={icon} size={14} color="onGradient" />}
        </View>
        <AppText variant={variant} color="onGradient" numberOfLines={1} adjustsFontSizeToFit>
          {value}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  figure: {
    flexGrow: 1,
    flexShrink: 1,
    padding: SPACING.xs,
    margin: -SPACING.xs,
    borderRadius: RADIUS.tile,
  },
  label: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
