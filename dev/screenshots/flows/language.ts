import { openPath, pressButton } from '../steps.ts';

/** Spanish text is longer, so the densest screens are also captured in it. */
const DENSE_SCREENS = [
  'home',
  'attendance',
  'deliveries',
  'reports',
  'finance',
  'payroll',
  'shifts',
  'corrections',
  'station',
];

export const LANGUAGE_FLOWS = [
  { scenes: { 'language-menu': [pressButton(/English/)] } },
  {
    login: 'owner',
    locale: 'es-ES',
    scenes: Object.fromEntries(
      DENSE_SCREENS.map((screen) => [`${screen}-spanish`, [openPath(`/${screen}`)]]),
    ),
  },
];
