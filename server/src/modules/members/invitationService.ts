import { FIRST_RATE_DATE, insertPayRate } from './payRateRepository.ts';
import { insertMember, insertStoreAssignments } from './repository.ts';
import type { Role } from '../../domain/access.ts';
import { enqueueMail } from '../../mail/repository.ts';
import { upsertAccount } from '../auth/accountRepository.ts';
import type { OrgContext } from '../auth/callerService.ts';

export interface Invitation {
  email: string;
  displayName: string;
  role: Role;
  storeIds: string[];
  hourlyRate: string;
}

/** Creates the membership, queues its invitation mail and returns the member id. */
export async function inviteMember(
  { db, now }: OrgContext,
  { email, displayName, role, storeIds, hourlyRate }: Invitation,
): Promise<string> {
  const { id: accountId } = await upsertAccount(db, email, now);
  const memberId = await insertMember(db, { accountId, displayName, role }, now);
  await insertStoreAssignments(db, memberId, storeIds);
  await insertPayRate(db, { memberId, effectiveFrom: FIRST_RATE_DATE, hourlyRate });
  await enqueueMail(db, { kind: 'invitation', accountId, orgId: db.orgId }, now);
  return memberId;
}
