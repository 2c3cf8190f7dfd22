import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Icon } from '@/components/icons/Icon';
import { AppText } from '@/components/text/AppText';
import { TONES, type ColorPair } from '@/constants/colors';
import { BUTTON_HEIGHT, RADIUS, SPACING } from '@/constants/layout';
import { FOOTER_TEXT_PROPS } from '@/constants/typography';
import { useColors } from '@/context/ColorSchemeContext';
import type { IconName } from '@/types/icons';

import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { foreground: 'onPrimary', background: 'primary' },
  secondary: { foreground: 'text', background: 'surfaceMuted' },
  danger: TONES.danger,
  text: { foreground: 'primary', background: 'transparent' },
} satisfies Record<string, ColorPair>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  isDisabled?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isLoading = false,
  isDisabled,
}: ButtonProps): ReactNode {
  const colors = useColors();
  const { foreground, background } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      isDisabled={isDisabled}
      onPress={() => {
        if (!isLoading) onPress();
      }}
      style={{ borderRadius: RADIUS.full, backgroundColor: colors[background] }}
    >
      <View style={styles.content}>
        {isLoading && <ActivityIndicator color={colors[foreground]} />}
        {!isLoading && icon && <Icon name={icon} color={foreground} />}
        <AppText
          {...FOOTER_TEXT_PROPS}
          variant="bodyMedium"
          color={foreground}
          align="center"
          style={styles.label}
        >
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  content: {
    minHeight: BUTTON_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.sm,
  },
  label: { flexShrink: 1 },
});
