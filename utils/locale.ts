import { I18n } from 'i18n-js';

import { en } from '@/locales/en';
import { es } from '@/locales/es';

export const LANGUAGES = ['en', 'es'] as const;
export const LANGUAGE_SETTINGS = ['system', ...LANGUAGES] as const;

export type Language = (typeof LANGUAGES)[number];
export type LanguageSetting = (typeof LANGUAGE_SETTINGS)[number];

/** The phone's regional settings. */
export interface DeviceLocale {
  /** BCP 47, such as `en-GB`. */
  languageTag: string;
  uses24HourClock: boolean;
  decimalSeparator: string;
  groupingSeparator: string;
  /** IANA name. */
  timezone: string;
}

/** The dotted paths of the strings in `Messages`. A plural group counts as one string. */
type MessagePath<Messages> = {
  [Key in keyof Messages & string]: Messages[Key] extends string | { one: string; other: string }
    ? Key
    : `${Key}.${MessagePath<Messages[Key]>}`;
}[keyof Messages & string];

export type MessageKey = MessagePath<typeof en>;

const i18n = new I18n({ en, es });

export const DEFAULT_LOCALE: DeviceLocale = {
  languageTag: 'en-GB',
  uses24HourClock: true,
  decimalSeparator: '.',
  groupingSeparator: ',',
  timezone: 'Europe/London',
};

let activeLocale = DEFAULT_LOCALE;
let activeLanguage: Language = 'en';
const listeners = new Set<() => void>();

function getSystemLanguage({ languageTag }: DeviceLocale): Language {
  return LANGUAGES.find((language) => language === languageTag.split('-')[0]) ?? 'en';
}

export function setActiveLocale(
  locale: DeviceLocale,
  languageSetting: LanguageSetting = 'system',
): void {
  activeLocale = locale;
  activeLanguage = languageSetting === 'system' ? getSystemLanguage(locale) : languageSetting;
  for (const listener of listeners) listener();
}

/** Calls `listener` after each `setActiveLocale`. Returns the function that unsubscribes it. */
export function subscribeToLocale(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function getActiveLanguage(): Language {
  return activeLanguage;
}

/** Identifies the settings that affect text. The time zone does not, as times are the store's. */
export function getLocaleKey(): string {
  return JSON.stringify({ ...activeLocale, timezone: undefined, activeLanguage });
}

export function getActiveLocale(): DeviceLocale {
  return activeLocale;
}

/** Translates `key`. A `count` in `values` selects the plural form. */
export function t(key: MessageKey, values?: Record<string, string | number>): string {
  return i18n.t(key, { ...values, locale: activeLanguage });
}
