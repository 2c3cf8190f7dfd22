import type { ReactNode } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { TEXT_VARIANTS, type TextVariant } from '@/constants/typography';
import { useColors } from '@/context/ColorSchemeContext';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: TextStyle['textAlign'];
}

export function AppText({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const colors = useColors();
  const { maxScale, ...font } = TEXT_VARIANTS[variant];
  return (
    <Text
      maxFontSizeMultiplier={maxScale}
      style={[
        font,
        { color: colors[color], textAlign: align, fontVariant: ['tabular-nums'] },
        style,
      ]}
      {...textProps}
    />
  );
}
