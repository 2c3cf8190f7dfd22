import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/icons/Icon';
import type { ColorPair } from '@/constants/colors';
import { MIN_TOUCH_SIZE, RADIUS } from '@/constants/layout';
import { useColors } from '@/context/ColorSchemeContext';
import type { IconName } from '@/types/icons';

import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { foreground: 'onPrimary', background: 'primary' },
  secondary: { foreground: 'text', background: 'surfaceMuted' },
  plain: { foreground: 'textMuted', background: 'transparent' },
  onGradient: { foreground: 'onGradient', background: 'onGradientFaint' },
  onCamera: { foreground: 'onGradient', background: 'cameraControl' },
} satisfies Record<string, ColorPair>;

interface IconButtonProps {
  icon: IconName;
  /** For screen readers. */
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'secondary',
  isDisabled,
}: IconButtonProps): ReactNode {
  const colors = useColors();
  const { foreground, background } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      isDisabled={isDisabled}
      onPress={onPress}
      style={[styles.button, { backgroundColor: colors[background] }]}
    >
      <Icon name={icon} color={foreground} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
  },
});
