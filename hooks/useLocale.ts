import { useEffect, useLayoutEffect, useRef, useSyncExternalStore } from 'react';

import { useDevice } from '@/context/DeviceContext';
import { useSetAccountLanguageMutation } from '@/store/api/generatedApi';
import { useAppSelector } from '@/store/hooks';
import {
  getActiveLanguage,
  getLocaleKey,
  setActiveLocale,
  subscribeToLocale,
  type Language,
} from '@/utils/locale';

import { useIsForeground, useIsOnline } from './useDeviceState';

/** Applies the language setting, and reads the phone's settings again on return to the foreground. */
export function useLocaleSettings(): void {
  const { getLocale } = useDevice();
  const languageSetting = useAppSelector((state) => state.settings.language);
  const isForeground = useIsForeground();

  useLayoutEffect(() => {
    setActiveLocale(getLocale(), languageSetting);
  }, [getLocale, isForeground, languageSetting]);
}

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
  const lastRequest = useRef<Promise<unknown>>(Promise.resolve());

  useEffect(() => {
    if (!isOnline) return;
    // Concurrent requests could arrive out of order and store the earlier language.
    lastRequest.current = lastRequest.current.then(() =>
      setAccountLanguage({ body: { language } }),
    );
  }, [isOnline, language, setAccountLanguage]);
}
