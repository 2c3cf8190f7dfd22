import { useEffect, useSyncExternalStore } from 'react';

import { useSetAccountLanguageMutation } from '@/store/api/generatedApi';
import { getActiveLanguage, getLocaleKey, subscribeToLocale, type Language } from '@/utils/locale';

import { useIsOnline } from './useDeviceState';

/** Renders the caller again when the language or a regional format changes. */
export function useLocaleKey(): string {
  return useSyncExternalStore(subscribeToLocale, getLocaleKey);
}

export function useLanguage(): Language {
  return useSyncExternalStore(subscribeToLocale, getActiveLanguage);
}

/** Reports the language for the account's mail at each launch, change and reconnection. */
export function useLanguageSync(): void {
  const language = useLanguage();
  const isOnline = useIsOnline();
  const [setAccountLanguage] = useSetAccountLanguageMutation();

  useEffect(() => {
    if (isOnline) void setAccountLanguage({ body: { language } });
  }, [isOnline, language, setAccountLanguage]);
}
