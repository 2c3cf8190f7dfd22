import { getTimeZones, type RawTimeZone } from '@vvo/tzdb';

import { createFieldError } from '../../domain/apiError.ts';
import { getUtcOffsetMinutes } from '../../domain/storeTime.ts';

import type { TimezoneList } from './schemas.ts';

let cachedZones: RawTimeZone[] | undefined;

/** The library tests each zone against the runtime's own data, which is too slow for each request. */
function getSupportedZones(): RawTimeZone[] {
  cachedZones ??= getTimeZones({ includeUtc: true });
  return cachedZones;
}

export function listTimezones(now: Date): TimezoneList {
  const timezones = getSupportedZones().map((zone) => ({
    name: zone.name,
    displayName: zone.alternativeName,
    country: zone.countryName,
    cities: zone.mainCities.filter(Boolean),
    aliases: zone.group.filter((alias) => alias !== zone.name),
    utcOffsetMinutes: getUtcOffsetMinutes(now, zone.name),
  }));
  return {
    timezones: timezones.sort((first, second) => first.utcOffsetMinutes - second.utcOffsetMinutes),
  };
}

/**
 * Returns the IANA spelling of `timezone`. The runtime's own check is not used, because it also
 * accepts abbreviations, and reads BST as Bangladesh.
 */
export function resolveTimezone(timezone: string): string {
  const name = getSupportedZones()
    .flatMap(({ group }) => group)
    .find((candidate) => candidate.toLowerCase() === timezone.toLowerCase());
  if (!name) {
    const message = `timezone (${timezone}) must be an IANA name, such as Europe/London`;
    throw createFieldError('UNKNOWN_TIMEZONE', 'timezone', message);
  }
  return name;
}
