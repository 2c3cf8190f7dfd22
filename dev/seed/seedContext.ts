import { createHash } from 'node:crypto';

import type { OrgContext } from '../../server/src/modules/auth/callerService.ts';

import type { SeedMember } from './businesses.ts';

export interface SeededMember extends SeedMember {
  id: string;
  storeIds: string[];
}

/** A business whose organisation, stores and members are stored. */
export interface SeedContext extends OrgContext {
  storeIds: string[];
  members: SeededMember[];
}

export const HISTORY_DAY_COUNT = 56;

/** Returns an integer from `min` to `max` that depends only on `key`, so the seed is repeatable. */
export function pickInteger(key: string, min: number, max: number): number {
  return min + (createHash('sha256').update(key).digest().readUInt32BE() % (max - min + 1));
}
