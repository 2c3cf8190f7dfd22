import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { DefaultTheme, ThemeProvider as NavigationThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren, ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import {
  configureFonts,
  MD3DarkTheme,
  MD3LightTheme,
  PaperProvider,
  type MD3Theme,
} from 'react-native-paper';

import { ToastProvider } from '@/components/feedback/ToastProvider';
import { DARK_COLORS, LIGHT_COLORS, type Colors } from '@/constants/colors';
import { FONTS } from '@/constants/typography';
import { useColors, useIsDark } from '@/context/ColorSchemeContext';

function buildPaperTheme(colors: Colors, isDark: boolean): MD3Theme {
  const baseTheme = isDark ? MD3DarkTheme : MD3LightTheme;
  return {
    ...baseTheme,
    fonts: configureFonts({ config: { fontFamily: FONTS.medium, fontWeight: 'normal' } }),
    colors: {
      ...baseTheme.colors,
      primary: colors.primary,
      onPrimary: colors.onPrimary,
      primaryContainer: colors.primaryContainer,
      background: colors.background,
      surface: colors.surface,
      surfaceVariant: colors.surfaceMuted,
      onSurface: colors.text,
      onSurfaceVariant: colors.textMuted,
      error: colors.danger,
      backdrop: colors.backdrop,
      inverseSurface: colors.text,
      inverseOnSurface: colors.background,
      inversePrimary: (isDark ? LIGHT_COLORS : DARK_COLORS).primary,
    },
  };
}

/** Configures the UI libraries with the app's theme. */
export function UiProviders({ children }: PropsWithChildren): ReactNode {
  const colors = useColors();
  const isDark = useIsDark();
  const navigationTheme = {
    ...DefaultTheme,
    dark: isDark,
    colors: { ...DefaultTheme.colors, background: colors.background },
  };

  return (
    <GestureHandlerRootView>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <KeyboardProvider>
        <NavigationThemeProvider value={navigationTheme}>
          <PaperProvider theme={buildPaperTheme(colors, isDark)}>
            <ToastProvider>
              <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
            </ToastProvider>
          </PaperProvider>
        </NavigationThemeProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
