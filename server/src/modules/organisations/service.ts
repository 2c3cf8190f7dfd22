import type { Pool } from 'mysql2/promise';

import { generateId } from '../../db/ids.ts';
import { runInOrgTransaction } from '../../db/transaction.ts';
import type { CallerContext } from '../auth/callerService.ts';
import { inviteMember } from '../members/invitationService.ts';

import { getOrganisation, insertOrganisation, updateOrganisation } from './repository.ts';
import type { Organisation, OrganisationChanges } from './schemas.ts';

export interface NewOrganisation {
  name: string;
  currency: string;
  ownerEmail: string;
  ownerName: string;
}

/** Creates an organisation with its first owner, and queues the owner's invitation. */
export function createOrganisation(
  pool: Pool,
  organisation: NewOrganisation,
  now: Date,
): Promise<{ orgId: string; ownerId: string }> {
  return runInOrgTransaction(pool, generateId(), async (db) => {
    await insertOrganisation(db, organisation, now);
    const ownerId = await inviteMember(
      { db, now },
      {
        email: organisation.ownerEmail,
        displayName: organisation.ownerName,
        role: 'owner',
        storeIds: [],
        hourlyRate: '0.00',
      },
    );
    return { orgId: db.orgId, ownerId };
  });
}

export async function editOrganisation(
  { db }: CallerContext,
  changes: OrganisationChanges,
): Promise<Organisation> {
  await updateOrganisation(db, changes);
  return getOrganisation(db);
}
