import { IANAZone } from 'luxon';
import { expect, test } from 'vitest';

import { getZone } from '../../src/domain/zone.ts';

const HOURS_OF_2026 = Array.from({ length: 8760 }, (_, hour) => Date.UTC(2026, 0, 1, hour));

test.for(['Europe/London', 'Africa/Casablanca', 'Australia/Lord_Howe', 'America/Santiago'])(
  "returns Luxon's offset of %s for every hour of a year",
  (name) => {
    const listOffsets = (zone) => HOURS_OF_2026.map((timestampMs) => zone.offset(timestampMs));

    expect(listOffsets(getZone(name))).toEqual(listOffsets(IANAZone.create(name)));
  },
);

test('changes the offset at the millisecond of a clock change', () => {
  const zone = getZone('Europe/London');
  const changeTime = Date.parse('2026-03-29T01:00:00Z');

  expect([zone.offset(changeTime - 1), zone.offset(changeTime)]).toEqual([0, 60]);
});
