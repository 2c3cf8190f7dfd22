import { getCalendars, getLocales } from 'expo-localization';

import { getLocale } from '@/services/device/native/locale';

jest.mock('expo-localization', () => ({ getCalendars: jest.fn(), getLocales: jest.fn() }));

test('returns the settings of the first preferred locale', () => {
  getLocales.mockReturnValue([
    { languageTag: 'es-CO', decimalSeparator: ',', digitGroupingSeparator: '.' },
    { languageTag: 'en-GB', decimalSeparator: '.', digitGroupingSeparator: ',' },
  ]);
  getCalendars.mockReturnValue([{ uses24hourClock: false, timeZone: 'America/Bogota' }]);

  expect(getLocale()).toEqual({
    languageTag: 'es-CO',
    uses24HourClock: false,
    decimalSeparator: ',',
    groupingSeparator: '.',
    timezone: 'America/Bogota',
  });
});

test('returns defaults for the settings that the phone does not report', () => {
  getLocales.mockReturnValue([
    { languageTag: 'en', decimalSeparator: null, digitGroupingSeparator: null },
  ]);
  getCalendars.mockReturnValue([{ uses24hourClock: null, timeZone: null }]);

  expect(getLocale()).toEqual({
    languageTag: 'en',
    uses24HourClock: true,
    decimalSeparator: '.',
    groupingSeparator: ' ',
    timezone: 'UTC',
  });
});
