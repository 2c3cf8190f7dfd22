import { normalizeBarcode as normalizeOnServer } from '@/server/src/domain/barcode';
import { hasWrongCheckDigit, normalizeBarcode, readProductBarcodes } from '@/utils/barcodes';

const NORMALIZATION_CASES = [
  ['012345678905', '0012345678905'],
  ['0012345678905', '0012345678905'],
  ['96385074', '96385074'],
  ['010501234567890010AB12\u001d17270331', '5012345678900'],
  [']C1010501234567890010AB12\u001d17270331', '5012345678900'],
  ['(01)05012345678900', '5012345678900'],
  ['15012345678907', '15012345678907'],
  [' 5 012345 678900 ', '5012345678900'],
  ['012345678906', '012345678906'],
  ['SKU 12\u001d/b\n', 'SKU 12/b'],
];

describe('normalizeBarcode', () => {
  test.each(NORMALIZATION_CASES)('converts %j to %j', (text, expectedBarcode) => {
    expect(normalizeBarcode(text)).toBe(expectedBarcode);
  });

  test('agrees with the server', () => {
    const texts = NORMALIZATION_CASES.map(([text]) => text);
    expect(texts.map(normalizeBarcode)).toEqual(texts.map(normalizeOnServer));
  });
});

describe('hasWrongCheckDigit', () => {
  test.each(['96385075', '012345678906', '5012345678901'])('is true for %s', (barcode) => {
    expect(hasWrongCheckDigit(barcode)).toBe(true);
  });

  test.each(['96385074', '5012345678900', '12345', 'SKU-0001'])('is false for %s', (barcode) => {
    expect(hasWrongCheckDigit(barcode)).toBe(false);
  });
});

describe('readProductBarcodes', () => {
  test.each([
    ['a store label', 'awning:store:STORE0'],
    ['a clock token', '0b9f6c1e-6a57-4a55-9d0c-3f1f6f6f0a11.179396898.c2lnbmF0dXJl'],
    ['a code of 201 characters', 'x'.repeat(201)],
    ['a code of only control characters', '\u001d'],
  ])('omits %s', (_description, text) => {
    expect(readProductBarcodes([text, '96385074'])).toEqual(['96385074']);
  });
});
