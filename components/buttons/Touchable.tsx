import type { ReactElement, ReactNode } from 'react';
import type { AccessibilityProps, StyleProp, ViewStyle } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { DISABLED_OPACITY } from '@/constants/layout';

interface TouchableProps extends AccessibilityProps {
  onPress: () => void;
  isDisabled?: boolean;
  hitSlop?: number;
  style?: StyleProp<ViewStyle>;
  children: ReactElement;
}

/** The base of every control: press feedback clipped to its shape, and the button role by default. */
export function Touchable({ isDisabled = false, style, ...otherProps }: TouchableProps): ReactNode {
  return (
    <TouchableRipple
      borderless
      role="button"
      disabled={isDisabled}
      style={[style, isDisabled && { opacity: DISABLED_OPACITY }]}
      {...otherProps}
    />
  );
}
