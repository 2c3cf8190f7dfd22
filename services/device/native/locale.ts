import { getCalendars, getLocales } from 'expo-localization';

import type { DeviceLocale } from '@/utils/locale';

export function getLocale(): DeviceLocale {
  const [locale] = getLocales();
  const [calendar] = getCalendars();
  return {
    languageTag: locale.languageTag,
    uses24HourClock: calendar.uses24hourClock ?? true,
    decimalSeparator: locale.decimalSeparator === ',' ? ',' : '.',
    groupingSeparator: locale.digitGroupingSeparator ?? ' ',
    timezone: calendar.timeZone ?? 'UTC',
  };
}
