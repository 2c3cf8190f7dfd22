import { getWeekRange } from '../../server/src/domain/dateRange.ts';
import { addToDate, getLocalDate } from '../../server/src/domain/storeTime.ts';
import { getOrganisation } from '../../server/src/modules/organisations/repository.ts';
import { insertPayPeriod } from '../../server/src/modules/payPeriods/repository.ts';

import { SEED_TIMEZONE } from './businesses.ts';
import type { SeedContext } from './seedContext.ts';

/** Leaves the shifts of the last two weeks editable. */
const CLOSED_WEEK_AGE_DAYS = 21;

/** Must run after the other seeds, because a closed pay period refuses changes to its wages. */
export async function seedPayPeriods({ db, now, members }: SeedContext): Promise<void> {
  const owner = members.find(({ role }) => role === 'owner');
  if (!owner) throw new Error('members must include an owner');

  const { weekStartsOn } = await getOrganisation(db);
  const date = addToDate(getLocalDate(now, SEED_TIMEZONE), { days: -CLOSED_WEEK_AGE_DAYS });
  const week = getWeekRange(date, weekStartsOn);
  const closedAt = new Date(`${addToDate(week.to, { days: 1 })}T10:15:00Z`);
  await insertPayPeriod(db, week, owner.id, closedAt);
}
