import type { CallerContext } from '../auth/callerService.ts';
import { getMember } from '../members/repository.ts';
import { getOrganisation } from '../organisations/repository.ts';
import { findOpenShift } from '../shifts/repository.ts';
import { serializeShift } from '../shifts/serializer.ts';

import type { Profile } from './schemas.ts';

export async function getProfile(context: CallerContext): Promise<Profile> {
  const { db, caller, now } = context;
  const { id, email, displayName, role } = await getMember(db, caller.memberId);
  const openShift = await findOpenShift(db, id);
  return {
    member: { id, email, displayName, role, storeIds: caller.storeIds },
    organisation: await getOrganisation(db),
    openShift: openShift ? serializeShift(openShift, context) : null,
    serverTime: now.toISOString(),
  };
}
