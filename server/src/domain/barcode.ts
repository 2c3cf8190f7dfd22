import { parseClockToken } from './clockToken.ts';

const STORE_LABEL_PREFIX = 'awning:store:';
const INVISIBLE_CHARACTER_PATTERN = /[\p{Cc}\p{Cf}]/gu;
/** Some scanners prepend the symbology identifier, such as `]C1` for GS1-128. */
const SYMBOLOGY_IDENTIFIER_PATTERN = /^(\s*\][A-Za-z]\d)+/;
/** GS1 application identifier 01 precedes the GTIN. Labels print it in parentheses. */
const GS1_GTIN_PATTERN = /^(?:01|\(01\))(\d{14})/;
const GTIN_PATTERN = /^(\d{8}|\d{12,14})$/;

function isValidGtin(text: string): boolean {
  if (!GTIN_PATTERN.test(text)) return false;
  const checksum = [...text]
    .reverse()
    .reduce((sum, digit, index) => sum + Number(digit) * (index % 2 === 0 ? 1 : 3), 0);
  return checksum % 10 === 0;
}

/** Returns the EAN-8 or EAN-13 form. A case code, whose first of 14 digits is not 0, has neither. */
function formatGtin(gtin: string): string {
  return gtin.padStart(14, '0').replace(/^(0{6}|0)/, '');
}

/**
 * Returns the same text for every encoding of one product: UPC-A, its EAN-13 form and the GTIN in a
 * GS1-128 code. Any other code only loses its invisible characters and surrounding spaces.
 */
export function normalizeBarcode(scannedText: string): string {
  const text = scannedText
    .replace(INVISIBLE_CHARACTER_PATTERN, '')
    .replace(SYMBOLOGY_IDENTIFIER_PATTERN, '')
    .trim();
  // Labels print the digits in groups, and people type them that way.
  const compactText = text.replace(/\s/g, '');
  const gtin = GS1_GTIN_PATTERN.exec(compactText)?.[1] ?? compactText;
  return isValidGtin(gtin) ? formatGtin(gtin) : text;
}

/** Returns false for the app's own QR codes: a store's label and a clock token. */
export function isProductBarcode(barcode: string): boolean {
  return !barcode.startsWith(STORE_LABEL_PREFIX) && !parseClockToken(barcode);
}
