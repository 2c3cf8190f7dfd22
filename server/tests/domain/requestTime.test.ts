import { describe, expect, test } from 'vitest';

import { parseRequestTime } from '../../src/domain/requestTime.ts';

describe('parseRequestTime', () => {
  test.for([
    ['2026-10-25T01:30', 'Europe/London', '2026-10-25T00:30Z'],
    ['2026-04-05T02:30', 'Australia/Sydney', '2026-04-04T15:30Z'],
  ])('reads the repeated time %s in %s as its first occurrence', ([text, timezone, expected]) => {
    expect(parseRequestTime('clockIn', text, timezone)).toEqual(new Date(expected));
  });

  test('selects the second occurrence by its offset', () => {
    const instant = parseRequestTime('clockIn', '2026-10-25T01:30+00:00', 'Europe/London');

    expect(instant).toEqual(new Date('2026-10-25T01:30Z'));
  });

  test('refuses the first minute that a clock change skips', () => {
    expect(() => parseRequestTime('clockIn', '2026-03-29T01:00', 'Europe/London')).toThrow(
      'clockIn (2026-03-29T01:00) is skipped by a clock change in Europe/London',
    );
  });

  test('accepts the first minute after the skipped hour', () => {
    const instant = parseRequestTime('clockIn', '2026-03-29T02:00', 'Europe/London');

    expect(instant).toEqual(new Date('2026-03-29T01:00Z'));
  });
});
