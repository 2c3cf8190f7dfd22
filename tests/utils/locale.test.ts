import { formatDate } from '@/utils/dateFormat';
import { DEFAULT_LOCALE, setActiveLocale, t } from '@/utils/locale';
import { formatMoney } from '@/utils/numberFormat';

afterEach(() => setActiveLocale(DEFAULT_LOCALE));

test.each([
  ['es-MX', 'system', 'Guardar'],
  ['de-DE', 'system', 'Save'],
  ['es-MX', 'en', 'Save'],
  ['en-GB', 'es', 'Guardar'],
])('a phone in %s with the language setting %s shows "%s"', (languageTag, setting, expected) => {
  setActiveLocale({ ...DEFAULT_LOCALE, languageTag }, setting);

  expect(t('common.save')).toBe(expected);
});

test.each([
  [0, 'Nadie'],
  [1, '1 persona'],
  [2, '2 personas'],
])('t selects the Spanish plural form for a count of %d', (count, expected) => {
  setActiveLocale(DEFAULT_LOCALE, 'es');

  expect(t('shifts.peopleCount', { count })).toBe(expected);
});

test.each([
  ['en-US', 'en', 'Jan 8'],
  ['es-US', 'en', 'Jan 8'],
  ['es-MX', 'en', '8 Jan'],
  ['de-DE', 'system', '8 Jan'],
  ['en-GB', 'es', '8 ene'],
])(
  'a phone in %s with the language setting %s writes the date "%s"',
  (languageTag, setting, expected) => {
    setActiveLocale({ ...DEFAULT_LOCALE, languageTag }, setting);

    expect(formatDate('2027-01-08', 'short')).toBe(expected);
  },
);

test('a Spanish date heading starts with a capital', () => {
  setActiveLocale(DEFAULT_LOCALE, 'es');

  expect(formatDate('2027-01-08', 'full')).toBe('Viernes, 8 de enero');
});

test("an amount follows the phone's region in another language", () => {
  setActiveLocale(DEFAULT_LOCALE, 'es');

  expect(formatMoney('1234.50', 'GBP')).toBe('£1,234.50');
});
