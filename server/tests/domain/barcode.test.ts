import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { isProductBarcode, normalizeBarcode } from '../../src/domain/barcode.ts';

describe('normalizeBarcode', () => {
  test.for([
    ['UPC-A', '012345678905', '0012345678905'],
    ['GTIN-14 with a leading zero', '05012345678900', '5012345678900'],
    ['GS1-128', '010501234567890010AB12\u001d17270331', '5012345678900'],
    [
      'GS1-128 with a symbology identifier',
      ']C1010501234567890010AB12\u001d17270331',
      '5012345678900',
    ],
    ['GS1-128 with a leading separator', '\u001d0105012345678900', '5012345678900'],
    ['GS1-128 as printed', '(01) 05012345678900 (10) AB12', '5012345678900'],
    ['UPC-A in GS1-128', '0100012345678905', '0012345678905'],
    ['EAN-8 in GS1-128', '0100000096385074', '96385074'],
    ['a case code in GS1-128', '011501234567890710AB12', '15012345678907'],
    ['digits typed in groups', ' 5 012345 678900 ', '5012345678900'],
    ['UPC-A with a line ending', '012345678905\r\n', '0012345678905'],
    ['pasted text with a zero-width space', '\u200b5012345678900', '5012345678900'],
    ['Code 128 with a control character', 'AB\u001d12', 'AB12'],
  ])('converts %s', ([, scannedText, expectedBarcode]) => {
    expect(normalizeBarcode(scannedText)).toBe(expectedBarcode);
  });

  test.for([
    ['EAN-13 with leading zeros', '0012345678905'],
    ['EAN-8', '96385074'],
    ['12 digits with a wrong check digit', '012345678906'],
    ['a code that starts with 01 but holds no valid GTIN', '0105012345678901'],
    ['a short number with leading zeros', '00042'],
    ['Code 128 text', 'Crate 7-b'],
    ['a URL', 'https://example.com/p?id=7'],
  ])('leaves %s unchanged', ([, barcode]) => {
    expect(normalizeBarcode(barcode)).toBe(barcode);
  });

  test('is idempotent', () => {
    const fragment = fc.oneof(
      fc.constantFrom(']C1', '\u001d', ' ', '01', '(01)', '0', '05012345678900', '96385074'),
      fc.stringMatching(/^\d{1,14}$/),
      fc.string(),
    );

    fc.assert(
      fc.property(fc.array(fragment, { maxLength: 4 }), (fragments) => {
        const barcode = normalizeBarcode(fragments.join(''));
        expect(normalizeBarcode(barcode)).toBe(barcode);
      }),
      { seed: 1, numRuns: 2000 },
    );
  });
});

describe('isProductBarcode', () => {
  test.for([
    ['5012345678900', true],
    ['awning:store:0123456789ABCDEF', false],
    ['0193a1b2-0000-7000-8000-000000000000.179361000.c2lnbmF0dXJl', false],
  ])('classifies %s as %s', ([barcode, expectedResult]) => {
    expect(isProductBarcode(barcode)).toBe(expectedResult);
  });
});
