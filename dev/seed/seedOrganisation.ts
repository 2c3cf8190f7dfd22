import { addToInstant } from '../../server/src/domain/storeTime.ts';
import {
  updatePasswordHash,
  upsertAccount,
} from '../../server/src/modules/auth/accountRepository.ts';
import type { OrgContext } from '../../server/src/modules/auth/callerService.ts';
import { hashPassword } from '../../server/src/modules/auth/passwordHash.ts';
import {
  FIRST_RATE_DATE,
  insertPayRate,
} from '../../server/src/modules/members/payRateRepository.ts';
import {
  insertMember,
  insertStoreAssignments,
} from '../../server/src/modules/members/repository.ts';
import { insertOrganisation } from '../../server/src/modules/organisations/repository.ts';
import { insertStore } from '../../server/src/modules/stores/repository.ts';
import { TEST_PASSWORD } from '../testLogins.ts';

import { SEED_TIMEZONE, type SeedBusiness, type SeedMember } from './businesses.ts';
import { HISTORY_DAY_COUNT, type SeedContext, type SeededMember } from './seedContext.ts';

async function seedMember(
  { db, now }: OrgContext,
  member: SeedMember,
  allStoreIds: string[],
): Promise<SeededMember> {
  const { id: accountId } = await upsertAccount(db, member.email, now);
  await updatePasswordHash(db, accountId, await hashPassword(TEST_PASSWORD));

  const memberId = await insertMember(db, { ...member, accountId }, now);
  const storeIds = member.storeIndexes.flatMap((storeIndex) => allStoreIds[storeIndex] ?? []);
  await insertStoreAssignments(db, memberId, storeIds);
  await insertPayRate(db, { ...member, memberId, effectiveFrom: FIRST_RATE_DATE });
  await db.executeWrite(
    'UPDATE members SET accepted_at = :now, active = :active WHERE org_id = :orgId AND id = :memberId',
    {
      memberId,
      now,
      active: member.daysSinceLeaving === undefined,
    },
  );
  return { ...member, id: memberId, storeIds };
}

export async function seedOrganisation(
  { db, now }: OrgContext,
  business: SeedBusiness,
): Promise<SeedContext> {
  const createdAt = addToInstant(now, { days: -HISTORY_DAY_COUNT - 1 });
  await insertOrganisation(db, business, createdAt);

  const storeIds: string[] = [];
  for (const store of business.stores) {
    storeIds.push(await insertStore(db, { ...store, timezone: SEED_TIMEZONE }, createdAt));
  }
  const members: SeededMember[] = [];
  for (const member of business.members) {
    members.push(await seedMember({ db, now: createdAt }, member, storeIds));
  }
  return { db, now, storeIds, members };
}
