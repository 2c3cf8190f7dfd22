import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { Roboto_400Regular } from '@expo-google-fonts/roboto/400Regular';
import { Roboto_500Medium } from '@expo-google-fonts/roboto/500Medium';
import { Roboto_700Bold } from '@expo-google-fonts/roboto/700Bold';
import { useFonts } from 'expo-font';
import { Stack, type ErrorBoundaryProps } from 'expo-router';
import { hideAsync } from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';
import { Dimensions } from 'react-native';

import { Button } from '@/components/buttons/Button';
import { EmptyState } from '@/components/feedback/EmptyState';
import { renderLocaleBoundary } from '@/components/layout/LocaleBoundary';
import { Screen } from '@/components/layout/Screen';
import { UiProviders } from '@/components/layout/UiProviders';
import { MIN_TABLET_SIZE } from '@/constants/layout';
import { useDeviceStateListeners } from '@/hooks/useDeviceState';
import { useLocaleSettings } from '@/hooks/useLocale';
import { useAppSelector } from '@/store/hooks';
import { selectIsKiosk } from '@/store/slices/authSlice';
import { t } from '@/utils/locale';

const FONT_ASSETS = {
  Roboto_400Regular,
  Roboto_500Medium,
  Roboto_700Bold,
  ...MaterialCommunityIcons.font,
};

/** Phones stay upright, as app.config.ts sets. A tablet follows the way it is held or mounted. */
function getOrientation(): 'default' | undefined {
  const { width, height } = Dimensions.get('screen');
  return Math.min(width, height) >= MIN_TABLET_SIZE ? 'default' : undefined;
}

export function ErrorBoundary({ retry }: ErrorBoundaryProps): ReactNode {
  useEffect(() => void hideAsync(), []);
  return (
    <UiProviders>
      <Screen footer={<Button label={t('common.retry')} onPress={() => void retry()} />}>
        <EmptyState
          icon="alert-circle-outline"
          tone="danger"
          title={t('common.crashTitle')}
          message={t('common.crashMessage')}
        />
      </Screen>
    </UiProviders>
  );
}

export default function RootLayout(): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const isReady = areFontsLoaded || fontError !== null;
  const isSignedIn = useAppSelector((state) => state.auth.identity !== null);
  const isKiosk = useAppSelector(selectIsKiosk);
  useDeviceStateListeners();
  useLocaleSettings();

  useEffect(() => {
    if (isReady) void hideAsync();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <UiProviders>
      <Stack
        screenLayout={renderLocaleBoundary}
        screenOptions={{ headerShown: false, orientation: getOrientation() }}
      >
        <Stack.Protected guard={isSignedIn}>
          <Stack.Screen name="(protected)" />
        </Stack.Protected>
        <Stack.Protected guard={isKiosk}>
          <Stack.Screen name="kiosk" />
        </Stack.Protected>
        <Stack.Protected guard={!isSignedIn && !isKiosk}>
          <Stack.Screen name="(public)/sign-in" />
        </Stack.Protected>
        <Stack.Protected guard={!isKiosk}>
          <Stack.Screen name="(public)/forgot-password" />
          <Stack.Screen name="(public)/set-password" />
        </Stack.Protected>
      </Stack>
    </UiProviders>
  );
}
