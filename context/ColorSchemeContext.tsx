import { createContext, use, type PropsWithChildren, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { DARK_COLORS, LIGHT_COLORS, type Colors } from '@/constants/colors';
import { useAppSelector } from '@/store/hooks';

const IsDarkContext = createContext(false);

export function ColorSchemeProvider({ children }: PropsWithChildren): ReactNode {
  const appearance = useAppSelector((state) => state.settings.appearance);
  const systemScheme = useColorScheme();
  const scheme = appearance === 'system' ? systemScheme : appearance;
  return <IsDarkContext value={scheme === 'dark'}>{children}</IsDarkContext>;
}

export function useIsDark(): boolean {
  return use(IsDarkContext);
}

export function useColors(): Colors {
  return useIsDark() ? DARK_COLORS : LIGHT_COLORS;
}
