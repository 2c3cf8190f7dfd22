import { createHmac, timingSafeEqual } from 'node:crypto';

const WINDOW_DURATION_MS = 10_000;
/** 128 bits resist guessing and keep the QR code coarse enough to scan across a counter. */
const HMAC_BYTE_COUNT = 16;
const CLOCK_TOKEN_PATTERN = /^([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})\.(\d{1,15})\.([\w-]+)$/;

interface ClockToken {
  storeId: string;
  window: number;
  hmac: string;
}

function getWindow(time: Date): number {
  return Math.floor(time.getTime() / WINDOW_DURATION_MS);
}

function calculateHmac(storeId: string, window: number, secret: Buffer): string {
  const digest = createHmac('sha256', secret).update(`${storeId}.${window}`).digest();
  return digest.subarray(0, HMAC_BYTE_COUNT).toString('base64url');
}

export function getMsUntilNextWindow(now: Date): number {
  return WINDOW_DURATION_MS - (now.getTime() % WINDOW_DURATION_MS);
}

/** Returns `storeId.window.hmac` for the window that contains `now`. */
export function createClockToken(storeId: string, secret: Buffer, now: Date): string {
  const window = getWindow(now);
  return `${storeId}.${window}.${calculateHmac(storeId, window, secret)}`;
}

export function parseClockToken(text: string): ClockToken | undefined {
  const [, storeId, window, hmac] = CLOCK_TOKEN_PATTERN.exec(text.trim()) ?? [];
  return storeId && window && hmac ? { storeId, window: Number(window), hmac } : undefined;
}

/** Accepts a token that `secret` signed for the window of `now` or the previous window. */
export function verifyClockToken(token: ClockToken, secret: Buffer, now: Date): boolean {
  const windowAge = getWindow(now) - token.window;
  if (windowAge !== 0 && windowAge !== 1) return false;

  const expectedHmac = Buffer.from(calculateHmac(token.storeId, token.window, secret));
  const actualHmac = Buffer.from(token.hmac);
  return actualHmac.length === expectedHmac.length && timingSafeEqual(actualHmac, expectedHmac);
}
