import { IANAZone } from 'luxon';

import { MS_PER_DAY } from './timeUnits.ts';

/** Bounds each zone's cache, and exceeds the longest range that a report can have. */
const MAX_CACHED_DAY_COUNT = 2000;

/** Luxon reads every offset through `Intl`, which is several times slower than all its other work. */
class CachedZone extends IANAZone {
  private readonly offsetsByDayNumber = new Map<number, number>();

  private getDayStartOffset(dayNumber: number): number {
    let offset = this.offsetsByDayNumber.get(dayNumber);
    if (offset === undefined) {
      if (this.offsetsByDayNumber.size === MAX_CACHED_DAY_COUNT) this.offsetsByDayNumber.clear();
      offset = super.offset(dayNumber * MS_PER_DAY);
      this.offsetsByDayNumber.set(dayNumber, offset);
    }
    return offset;
  }

  /** A UTC day that starts and ends with the same offset has no clock change. */
  override offset(timestampMs: number): number {
    const dayNumber = Math.floor(timestampMs / MS_PER_DAY);
    const offset = this.getDayStartOffset(dayNumber);
    return offset === this.getDayStartOffset(dayNumber + 1) ? offset : super.offset(timestampMs);
  }
}

const zonesByName = new Map<string, IANAZone>();

export function getZone(name: string): IANAZone {
  const zone = zonesByName.get(name) ?? new CachedZone(name);
  zonesByName.set(name, zone);
  return zone;
}
