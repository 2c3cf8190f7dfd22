import fc from 'fast-check';
import { expect, test } from 'vitest';

import {
  createClockToken,
  getMsUntilNextWindow,
  parseClockToken,
  verifyClockToken,
} from '../../src/domain/clockToken.ts';

const STORE_ID = '0199a000-0000-7000-8000-000000000001';
const SECRET = Buffer.from('secret');
const WINDOW_START = new Date('2026-11-02T09:00:00Z');
const TOKEN = { storeId: STORE_ID, window: 179361000, hmac: 'TXRGSOSK98-s39H8MllnPw' };
const TOKEN_TEXT = `${STORE_ID}.179361000.${TOKEN.hmac}`;

test('creates storeId.window.hmac with a truncated HMAC-SHA256', () => {
  expect(createClockToken(STORE_ID, SECRET, WINDOW_START)).toBe(TOKEN_TEXT);
});

test('parses a token with surrounding whitespace', () => {
  expect(parseClockToken(` ${TOKEN_TEXT}\r\n`)).toEqual(TOKEN);
});

test.for([
  `${STORE_ID}.1`,
  `${STORE_ID}.-1.hmac`,
  `${STORE_ID}.1e3.hmac`,
  `${STORE_ID}.1.hmac.extra`,
])('does not parse %s', (text) => {
  expect(parseClockToken(text)).toBeUndefined();
});

test('accepts any token at an age of 10 s and rejects it at 20 s', () => {
  const property = fc.property(fc.integer({ min: 0, max: 4e12 }), (createdAtMs) => {
    const token = parseClockToken(createClockToken(STORE_ID, SECRET, new Date(createdAtMs)));

    expect(verifyClockToken(token, SECRET, new Date(createdAtMs + 10_000))).toBe(true);
    expect(verifyClockToken(token, SECRET, new Date(createdAtMs + 20_000))).toBe(false);
  });
  fc.assert(property, { seed: 1 });
});

test('rejects a token that another secret signed', () => {
  expect(verifyClockToken(TOKEN, Buffer.from('other'), WINDOW_START)).toBe(false);
});

test('rejects an HMAC of the wrong length', () => {
  const token = { ...TOKEN, hmac: TOKEN.hmac.slice(0, -1) };

  expect(verifyClockToken(token, SECRET, WINDOW_START)).toBe(false);
});

test.for([
  ['2026-11-02T09:00:00.000Z', 10_000],
  ['2026-11-02T09:00:09.999Z', 1],
])('the window after %s starts in %i ms', ([time, expectedMs]) => {
  expect(getMsUntilNextWindow(new Date(time))).toBe(expectedMs);
});
