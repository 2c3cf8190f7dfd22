import { addToInstant, getLocalDate } from '../../server/src/domain/storeTime.ts';
import { inviteMember } from '../../server/src/modules/members/invitationService.ts';
import { changePayRate } from '../../server/src/modules/members/payRateService.ts';

import { SEED_TIMEZONE } from './businesses.ts';
import type { SeedContext } from './seedContext.ts';

const RATE_CHANGE = { email: 'linh@example.com', hourlyRate: '13.80', ageDays: 21 };

/**
 * Adds a past rate increase, and a pending invitation whose mail reaches the development inbox.
 * Must run after the shifts are stored and before a pay period is closed.
 */
export async function seedTeam(context: SeedContext): Promise<void> {
  const member = context.members.find(({ email }) => email === RATE_CHANGE.email);
  if (!member) throw new Error(`context.members has no member with email (${RATE_CHANGE.email})`);

  const changedAt = addToInstant(context.now, { days: -RATE_CHANGE.ageDays });
  await changePayRate(
    context,
    member.id,
    RATE_CHANGE.hourlyRate,
    getLocalDate(changedAt, SEED_TIMEZONE),
  );
  await inviteMember(context, {
    email: 'ben@example.com',
    displayName: 'Ben Carter',
    role: 'employee',
    storeIds: context.storeIds.slice(0, 1),
    hourlyRate: '12.50',
  });
}
