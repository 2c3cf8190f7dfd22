import {
  buildShiftValues,
  getShiftChanges,
  resolveClockOut,
  suggestClockOut,
  suggestStoreId,
} from '@/utils/shiftForm';

const stores = [
  { id: 'lewes', timezone: 'Europe/London', utcOffsetMinutes: 60 },
  { id: 'seaford', timezone: 'Europe/London', utcOffsetMinutes: 60 },
  { id: 'dieppe', timezone: 'Europe/Paris', utcOffsetMinutes: 120 },
  { id: 'archived', timezone: 'Europe/London', archived: true },
];
const shift = {
  storeId: 'lewes',
  clockIn: '2026-07-01T09:00:41+01:00',
  clockOut: '2026-07-01T17:00:12+01:00',
};

describe('resolveClockOut', () => {
  test.each([
    ['2026-03-31T09:00', '17:00', '2026-03-31T17:00'],
    ['2026-03-31T22:00', '06:00', '2026-04-01T06:00'],
    ['2026-03-31T12:00', '12:00', '2026-04-01T12:00'],
    ['2026-04-05T00:20:10+01:00', '08:00', '2026-04-05T08:00'],
  ])('resolves a shift from %s to %s as ending at %s', (clockIn, time, expectedClockOut) => {
    expect(resolveClockOut(clockIn, time)).toBe(expectedClockOut);
  });
});

describe('getShiftChanges', () => {
  function getChanges(changedValues, storedShift = shift) {
    return getShiftChanges(
      storedShift,
      { ...buildShiftValues(storedShift), ...changedValues },
      stores,
    );
  }

  test('omits the unchanged fields', () => {
    expect(getChanges({ clockOut: '2026-07-01T18:00' })).toEqual({ clockOut: '2026-07-01T18:00' });
  });

  test('omits both times on a move within the zone', () => {
    expect(getChanges({ storeId: 'seaford' })).toEqual({ storeId: 'seaford' });
  });

  test('includes the displayed times on a move to another zone', () => {
    expect(getChanges({ storeId: 'dieppe' })).toEqual({
      storeId: 'dieppe',
      clockIn: '2026-07-01T09:00',
      clockOut: '2026-07-01T17:00',
    });
  });

  test('includes no clockOut for an open shift', () => {
    expect(getChanges({ storeId: 'dieppe' }, { ...shift, clockOut: null })).not.toHaveProperty(
      'clockOut',
    );
  });
});

describe('suggestClockOut', () => {
  test('suggests 8 hours after the clock-in of a stale shift', () => {
    expect(suggestClockOut(shift, stores, Date.parse('2026-07-02T08:00Z'))).toBe(
      '2026-07-01T17:00',
    );
  });

  test('suggests no time in the future', () => {
    expect(suggestClockOut(shift, stores, Date.parse('2026-07-01T10:15Z'))).toBe(
      '2026-07-01T11:15',
    );
  });
});

describe('suggestStoreId', () => {
  test('ignores an archived store', () => {
    expect(suggestStoreId(stores, ['archived', 'seaford'])).toBe('seaford');
  });

  test('suggests nothing for a member of several stores', () => {
    expect(suggestStoreId(stores, ['lewes', 'seaford'])).toBe('');
  });

  test("suggests the organisation's only store for an unassigned member", () => {
    expect(suggestStoreId([stores[0]], [])).toBe('lewes');
  });
});
