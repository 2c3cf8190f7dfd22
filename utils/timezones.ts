import type { Timezone } from '@/types/api';

import { t } from './locale';
import { splitSearchWords } from './search';

/** A phone can report an older name for its zone, such as Asia/Calcutta for Asia/Kolkata. */
export function findTimezone(timezones: Timezone[], name: string): Timezone | undefined {
  return (
    timezones.find((timezone) => timezone.name === name) ??
    timezones.find(({ aliases }) => aliases.includes(name))
  );
}

/** Returns "Los Angeles" for America/Los_Angeles. */
export function getTimezoneCity(name: string): string {
  return name.replace(/^.*\//, '').replace(/_/g, ' ');
}

/** Returns "GMT", "GMT-8" or "GMT+5:30". */
export function formatUtcOffset(offsetMinutes: number): string {
  const sign = offsetMinutes < 0 ? '-' : '+';
  const hours = Math.floor(Math.abs(offsetMinutes) / 60);
  const minutes = Math.abs(offsetMinutes) % 60;
  const offset = minutes === 0 ? `${sign}${hours}` : `${sign}${hours}:${minutes}`;
  return t('stores.timezone.offset', { offset: offsetMinutes === 0 ? '' : offset });
}

function hasEveryPrefix(texts: string[], prefixes: string[]): boolean {
  const words = splitSearchWords(texts.join(' '));
  return prefixes.every((prefix) => words.some((word) => word.startsWith(prefix)));
}

/** Matches on a zone's country or main cities come before matches on its other names or offset. */
export function searchTimezones(timezones: Timezone[], searchText: string): Timezone[] {
  const prefixes = splitSearchWords(searchText);
  const matches = timezones.filter((zone) => {
    const offset = formatUtcOffset(zone.utcOffsetMinutes);
    const names = [zone.name, zone.displayName, zone.country, ...zone.cities, ...zone.aliases];
    return hasEveryPrefix([...names, offset], prefixes);
  });
  const locationMatches = matches.filter(({ name, country, cities }) =>
    hasEveryPrefix([getTimezoneCity(name), country, ...cities], prefixes),
  );
  return [...new Set([...locationMatches, ...matches])];
}
