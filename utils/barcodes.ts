// Drafts are edited offline, so the app applies the rules of server/src/domain/barcode.ts itself.
import { MAX_NAME_LENGTH } from '@/constants/limits';

import type { MessageKey } from './locale';
import { isClockToken, parseStoreLabel } from './scannedCodes';

const INVISIBLE_CHARACTERS = /[\p{Cc}\p{Cf}]/gu;
/** Such as `]C1`, which some scanners prepend to a GS1-128 code. */
const SYMBOLOGY_IDENTIFIERS = /^(\s*\][A-Za-z]\d)+/;
/** The GTIN after GS1 application identifier 01, or a GTIN on its own. */
const GTIN = /^(?:01|\(01\))(\d{14})|^(\d{8}|\d{12,14})$/;

/** Labels print the digits in groups, so spaces are ignored. */
function findGtin(text: string): string | undefined {
  const [, embeddedGtin, plainGtin] = GTIN.exec(text.replace(/\s/g, '')) ?? [];
  return (embeddedGtin ?? plainGtin)?.padStart(14, '0');
}

function isCheckDigitValid(gtin14: string): boolean {
  const weightedDigits = Array.from(gtin14, (digit, index) => Number(digit) * (index % 2 ? 1 : 3));
  return weightedDigits.reduce((sum, value) => sum + value) % 10 === 0;
}

/** Returns the same text for UPC-A, its EAN-13 form and the GTIN in a GS1-128 code. */
export function normalizeBarcode(scannedText: string): string {
  const visibleText = scannedText.replace(INVISIBLE_CHARACTERS, '');
  const text = visibleText.replace(SYMBOLOGY_IDENTIFIERS, '').trim();
  const gtin = findGtin(text);
  return gtin && isCheckDigitValid(gtin) ? gtin.replace(/^(0{6}|0)/, '') : text;
}

export function hasWrongCheckDigit(barcode: string): boolean {
  const gtin = findGtin(barcode);
  return gtin !== undefined && !isCheckDigitValid(gtin);
}

/** Returns the reason why the normalized `barcode` cannot identify a product. */
export function findBarcodeError(barcode: string): MessageKey | undefined {
  if (barcode === '') return 'drafts.barcodeRequired';
  if (barcode.length > MAX_NAME_LENGTH) return 'validation.nameTooLong';
  const isOwnCode = parseStoreLabel(barcode) !== undefined || isClockToken(barcode);
  return isOwnCode ? 'drafts.notAProduct' : undefined;
}

/** Returns the normalized barcodes of a camera frame, without store labels and clock tokens. */
export function readProductBarcodes(scannedTexts: string[]): string[] {
  return scannedTexts.map(normalizeBarcode).filter((barcode) => !findBarcodeError(barcode));
}
