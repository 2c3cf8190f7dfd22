import { DEFAULT_LOCALE, setActiveLocale } from '@/utils/locale';
import { formatCompactMoney, formatMoney } from '@/utils/numberFormat';

afterEach(() => setActiveLocale(DEFAULT_LOCALE));

describe('formatMoney', () => {
  test.each([
    ['1905.50', '£1,905.50'],
    ['14820.00', '£14,820'],
    ['-128.25', '−£128.25'],
    ['-0.00', '£0'],
    ['9007199254740993.01', '£9,007,199,254,740,993.01'],
  ])('formats %s as %s', (amount, expectedText) => {
    expect(formatMoney(amount, 'GBP')).toBe(expectedText);
  });

  test("uses the locale's separators and sign position", () => {
    setActiveLocale({
      ...DEFAULT_LOCALE,
      languageTag: 'de-DE',
      decimalSeparator: ',',
      groupingSeparator: '.',
    });

    expect(formatMoney('1250.50', 'EUR')).toBe('1.250,50\u00A0€');
  });
});

describe('formatCompactMoney', () => {
  test.each([
    [500, '£500'],
    [-1500, '−£1.5k'],
    [2_000_000, '£2m'],
  ])('formats %d as %s', (amount, expectedText) => {
    expect(formatCompactMoney(amount, 'GBP')).toBe(expectedText);
  });
});
