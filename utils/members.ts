import type { Member } from '@/types/api';

import { createDecimalSchema, createNameSchema, type DecimalRules } from './fieldSchemas';
import { t } from './locale';

const MAX_HOURLY_RATE = 10_000;
const MAX_LISTED_STORE_NAMES = 3;

export const HOURLY_RATE_RULES: DecimalRules = {
  maxDecimalPlaces: 2,
  requiredMessage: 'team.pay.rateRequired',
  findRangeError: (rate) =>
    rate.greaterThan(MAX_HOURLY_RATE) ? 'team.pay.rateTooHigh' : undefined,
};

export const hourlyRateSchema = createDecimalSchema(HOURLY_RATE_RULES);

export const memberNameSchema = createNameSchema('team.nameRequired');

/** Lists a few stores by name, and gives the count of more. */
export function formatStoreNames(storeNames: string[]): string {
  if (storeNames.length === 0) return t('team.noStore');
  return storeNames.length > MAX_LISTED_STORE_NAMES
    ? t('stores.storeCount', { count: storeNames.length })
    : storeNames.join(', ');
}

/** An owner manages every store, regardless of store assignments. */
export function formatMemberStores({ role, storeNames }: Member): string {
  return role === 'owner' ? t('common.allStores') : formatStoreNames(storeNames);
}

export type InvitationState = NonNullable<Member['mailProblem']> | 'pending' | 'expired';

/** For a member whose status is `invited`. */
export function getInvitationState({ mailProblem, inviteStatus }: Member): InvitationState {
  return mailProblem ?? (inviteStatus === 'expired' ? 'expired' : 'pending');
}
