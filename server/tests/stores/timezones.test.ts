import { describe, expect } from 'vitest';

import { test } from '../support/apiTest.ts';

async function fetchTimezones(owner) {
  return (await owner.get('/time-zones')).body.timezones;
}

describe('GET /time-zones', () => {
  test('describes a zone by country, cities and former names', async ({ owner }) => {
    expect(await fetchTimezones(owner)).toContainEqual({
      name: 'Asia/Kolkata',
      displayName: 'India Time',
      country: 'India',
      cities: expect.arrayContaining(['Mumbai']),
      aliases: ['Asia/Calcutta'],
      utcOffsetMinutes: 330,
    });
  });

  test.for([
    ['2026-01-15T12:00Z', 0],
    ['2026-07-15T12:00Z', 60],
  ])(
    "returns London's offset at %s as %i",
    async ([instant, expectedOffset], { owner, timeSource }) => {
      timeSource.setTime(instant);

      const london = (await fetchTimezones(owner)).find(({ name }) => name === 'Europe/London');

      expect(london.utcOffsetMinutes).toBe(expectedOffset);
    },
  );

  test('lists UTC and every zone of the runtime as a name or an alias', async ({ owner }) => {
    const names = (await fetchTimezones(owner)).flatMap(({ name, aliases }) => [name, ...aliases]);

    expect(names).toEqual(expect.arrayContaining(['UTC', ...Intl.supportedValuesOf('timeZone')]));
  });
});
