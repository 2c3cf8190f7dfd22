const STORE_LABEL_PREFIX = 'awning:store:';
const CLOCK_TOKEN_PATTERN = /^[0-9a-f-]{36}\.\d+\.[\w-]+$/;

export function encodeStoreLabel(storeCode: string): string {
  return STORE_LABEL_PREFIX + storeCode;
}

/** Returns the store code if `scannedText` comes from a store's printed label. */
export function parseStoreLabel(scannedText: string): string | undefined {
  return scannedText.startsWith(STORE_LABEL_PREFIX)
    ? scannedText.slice(STORE_LABEL_PREFIX.length)
    : undefined;
}

/** Checks only the shape `storeId.window.hmac`. The server decides whether a token is valid. */
export function isClockToken(scannedText: string): boolean {
  return CLOCK_TOKEN_PATTERN.test(scannedText);
}
