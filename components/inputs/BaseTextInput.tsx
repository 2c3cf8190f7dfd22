import { use, type ComponentProps, type ReactNode } from 'react';
import { TextInput } from 'react-native';

import { TEXT_VARIANTS } from '@/constants/typography';
import { useColors, useIsDark } from '@/context/ColorSchemeContext';
import { useDevice } from '@/context/DeviceContext';
import { SheetContext } from '@/context/SheetContext';
import type { DeviceAdapters } from '@/services/device/types';

const { fontFamily, fontSize, lineHeight, maxScale } = TEXT_VARIANTS.body;

/** A themed text input that works both on a screen and in a bottom sheet. */
export function BaseTextInput({
  style,
  ...inputProps
}: ComponentProps<DeviceAdapters['SheetTextInput']>): ReactNode {
  const colors = useColors();
  const isDark = useIsDark();
  const { SheetTextInput } = useDevice();
  const Input = use(SheetContext) ? SheetTextInput : TextInput;

  return (
    <Input
      keyboardAppearance={isDark ? 'dark' : 'light'}
      maxFontSizeMultiplier={maxScale}
      placeholderTextColor={colors.textMuted}
      cursorColor={colors.primary}
      style={[
        { fontFamily, fontSize, minHeight: lineHeight, padding: 0, color: colors.text },
        style,
      ]}
      {...inputProps}
    />
  );
}
