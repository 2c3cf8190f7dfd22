import { I18n } from 'i18n-js';

import { en } from '@/locales/en';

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

const i18n = new I18n({ en }, { enableFallback: true });

export const DEFAULT_LOCALE: DeviceLocale = {
  languageTag: 'en-GB',
  uses24HourClock: true,
  decimalSeparator: '.',
  groupingSeparator: ',',
  timezone: 'Europe/London',
};

let activeLocale = DEFAULT_LOCALE;

export function setActiveLocale(locale: DeviceLocale): void {
  activeLocale = locale;
}

export function getActiveLocale(): DeviceLocale {
  return activeLocale;
}

/** Translates `key`. A `count` in `values` selects the plural form. */
export function t(key: MessageKey, values?: Record<string, string | number>): string {
  return i18n.t(key, values);
}
