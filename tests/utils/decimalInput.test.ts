import { formatDecimalInput, parseDecimalInput } from '@/utils/decimalInput';
import { DEFAULT_LOCALE, setActiveLocale } from '@/utils/locale';

const GERMAN_LOCALE = { ...DEFAULT_LOCALE, decimalSeparator: ',', groupingSeparator: '.' };

afterEach(() => setActiveLocale(DEFAULT_LOCALE));

describe('parseDecimalInput', () => {
  test.each([
    ['1.250,50', '1250.5'],
    ['£1,250.50', '1250.5'],
    ['1\u202F250,50\u00A0€', '1250.5'],
    ['CHF 1’250.50', '1250.5'],
    ['1 250,50 kr', '1250.5'],
    ['₹12,34,567.80', '1234567.8'],
    ['\u200F١٢٫٥', '12.5'],
    [' 12, ', '12'],
    ['.5', '0.5'],
    ['0', '0'],
    ['9999999999.99', '9999999999.99'],
  ])('parses the amount %j as %s', (input, expectedValue) => {
    expect(parseDecimalInput(input, 2)).toEqual({ value: expectedValue });
  });

  test.each([
    ['12.345', 'validation.maxDecimalPlaces2'],
    ['0,001', 'validation.maxDecimalPlaces2'],
    ['1250,500', 'validation.numberAmbiguous'],
    ['-£5', 'validation.numberNegative'],
    ['1.25.000', 'validation.numberInvalid'],
    ['1,250,50', 'validation.numberInvalid'],
    ['12 50', 'validation.numberInvalid'],
    ['1e3', 'validation.numberInvalid'],
    ['5k', 'validation.numberInvalid'],
    ['£', 'validation.numberInvalid'],
  ])('refuses the amount %j with %s', (input, expectedKey) => {
    expect(parseDecimalInput(input, 2)).toEqual({ errorKey: expectedKey });
  });

  test('parses a quantity with a decimal comma', () => {
    expect(parseDecimalInput('2,75', 3)).toEqual({ value: '2.75' });
  });

  test('parses the amount 1,250 as 1250 where the locale groups with commas', () => {
    expect(parseDecimalInput('1,250', 2)).toEqual({ value: '1250' });
  });

  test('refuses the amount 1,250 where the comma is the decimal separator', () => {
    setActiveLocale(GERMAN_LOCALE);

    expect(parseDecimalInput('1,250', 2)).toEqual({ errorKey: 'validation.maxDecimalPlaces2' });
  });

  test('refuses the quantity 1,250 where the locale groups with commas', () => {
    expect(parseDecimalInput('1,250', 3)).toEqual({ errorKey: 'validation.numberAmbiguous' });
  });

  test('refuses a fraction when maxDecimalPlaces is 0', () => {
    expect(parseDecimalInput('12.5', 0)).toEqual({ errorKey: 'validation.maxDecimalPlaces0' });
  });

  test('parses the output of formatDecimalInput to the same quantity', () => {
    setActiveLocale(GERMAN_LOCALE);

    expect(parseDecimalInput(formatDecimalInput('1.125'), 3)).toEqual({ value: '1.125' });
  });
});
