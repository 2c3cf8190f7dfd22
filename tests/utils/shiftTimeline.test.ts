import { listShiftEvents } from '@/utils/shiftTimeline';

const scannedState = {
  storeId: 'a',
  storeName: 'High Street',
  clockIn: '2026-11-02T09:00:00Z',
  clockOut: '2026-11-03T08:55:00Z',
};

function buildAuditedShift(changes, { action = 'edit', before = scannedState } = {}) {
  const after = { ...scannedState, ...changes };
  const audit = {
    id: 'audit',
    action,
    actorName: 'Olivia Hart',
    before,
    after,
    at: '2026-11-03T10:00:00Z',
  };
  return { ...after, source: before ? 'qr' : 'manual', audits: [audit] };
}

function listEventTypes(shift) {
  return listShiftEvents(shift).map(({ type }) => type);
}

describe('listShiftEvents', () => {
  test.each([
    [{ clockIn: '2026-11-02T08:30:00Z' }, 'Clock-in changed from 09:00 to 08:30.'],
    [
      { clockOut: '2026-11-02T17:00:00Z' },
      'Clock-out changed from Tue 3 Nov, 08:55 to Mon 2 Nov, 17:00.',
    ],
    [{ storeId: 'b', storeName: 'Riverside' }, 'Moved from High Street to Riverside.'],
  ])('describes the edit %j', (changes, expectedText) => {
    expect(listShiftEvents(buildAuditedShift(changes)).at(-1).changes).toEqual([expectedText]);
  });

  test('keeps the scanned times after an edit', () => {
    const shift = buildAuditedShift({
      clockIn: '2026-11-02T08:30:00Z',
      clockOut: '2026-11-02T17:00:00Z',
    });

    expect(listShiftEvents(shift).slice(0, 2)).toMatchObject([
      { type: 'clock_in', at: '2026-11-02T09:00:00Z' },
      { type: 'clock_out', at: '2026-11-03T08:55:00Z' },
    ]);
  });

  test('lists no clock-out scan for a forced clock-out', () => {
    const shift = buildAuditedShift(
      {},
      { action: 'force_out', before: { ...scannedState, clockOut: null } },
    );

    expect(listEventTypes(shift)).toEqual(['clock_in', 'force_out']);
  });

  test('lists no scans for a manual shift', () => {
    expect(listEventTypes(buildAuditedShift({}, { action: 'create', before: null }))).toEqual([
      'create',
    ]);
  });
});
