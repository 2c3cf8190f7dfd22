import { listTimezones } from '@/server/src/modules/stores/timezoneService';
import { findTimezone, formatUtcOffset, searchTimezones } from '@/utils/timezones';

const { timezones } = listTimezones(new Date('2026-11-06T12:00:00Z'));

describe('searchTimezones', () => {
  test.each([
    [' LONDON ', 'Europe/London'],
    ['united kingdom', 'Europe/London'],
    ['Europe/Paris', 'Europe/Paris'],
    ['America/New_York', 'America/New_York'],
    ['São Paulo', 'America/Sao_Paulo'],
    ['mumbai', 'Asia/Kolkata'],
    ['india', 'Asia/Kolkata'],
    ['kiev', 'Europe/Kyiv'],
    ['GMT+5:45', 'Asia/Kathmandu'],
    ['utc', 'Etc/UTC'],
  ])('ranks the zone for "%s" first', (searchText, expectedName) => {
    expect(searchTimezones(timezones, searchText)[0].name).toBe(expectedName);
  });

  test('returns nothing for an unknown location', () => {
    expect(searchTimezones(timezones, 'Narnia')).toEqual([]);
  });
});

test('findTimezone resolves an older name that a phone reports', () => {
  expect(findTimezone(timezones, 'Asia/Calcutta').name).toBe('Asia/Kolkata');
});

test.each([
  [0, 'GMT'],
  [60, 'GMT+1'],
  [330, 'GMT+5:30'],
  [-210, 'GMT-3:30'],
])('formatUtcOffset formats %i minutes as %s', (offsetMinutes, expectedText) => {
  expect(formatUtcOffset(offsetMinutes)).toBe(expectedText);
});
