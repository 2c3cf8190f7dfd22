import { randomBytes, randomUUID } from 'node:crypto';

import type { PreviousScan } from '../../server/src/domain/clockScan.ts';
import type { PayRate } from '../../server/src/domain/payRates.ts';
import { getUtcOffsetMinutes } from '../../server/src/domain/storeTime.ts';
import type { CorrectionRequestDetail } from '../../server/src/modules/correctionRequests/schemas.ts';
import type { Delivery } from '../../server/src/modules/deliveries/schemas.ts';
import type { FinanceEntry } from '../../server/src/modules/finance/entrySchemas.ts';
import type { Kiosk } from '../../server/src/modules/kiosks/schemas.ts';
import type { Member } from '../../server/src/modules/members/schemas.ts';
import type { Organisation } from '../../server/src/modules/organisations/schemas.ts';
import type { PayPeriod } from '../../server/src/modules/payPeriods/schemas.ts';
import type { Profile } from '../../server/src/modules/profile/schemas.ts';
import type { Shift, ShiftAudit } from '../../server/src/modules/shifts/schemas.ts';
import type { Store } from '../../server/src/modules/stores/schemas.ts';
import { MAIN_BUSINESS, SEED_TIMEZONE } from '../seed/businesses.ts';

export type FakeMember = Profile['member'] & {
  hourlyRate: string;
  active: boolean;
  /** Oldest first. Omitted while `hourlyRate` is the only rate. */
  payRates?: PayRate[];
  /** Omitted once the invitation is accepted. */
  invitation?: Pick<Member, 'inviteStatus' | 'mailProblem'>;
};

export interface FakeScan extends PreviousScan {
  scanId: string | undefined;
  storeId: string;
  shift: Shift;
}

/** The fake's database: one organisation. Lists of events are kept newest first. */
export interface FakeState {
  organisation: Organisation;
  stores: Store[];
  members: FakeMember[];
  shifts: Shift[];
  scans: FakeScan[];
  shiftAudits: { shiftId: string; audit: ShiftAudit }[];
  correctionRequests: CorrectionRequestDetail[];
  deliveries: Delivery[];
  financeEntries: FinanceEntry[];
  payPeriods: PayPeriod[];
  kiosks: Kiosk[];
  clockSecret: Buffer;
}

export function createFakeState(now: Date): FakeState {
  const { name, currency } = MAIN_BUSINESS;
  const stores = MAIN_BUSINESS.stores.map((store, storeIndex) => ({
    ...store,
    id: randomUUID(),
    timezone: SEED_TIMEZONE,
    utcOffsetMinutes: getUtcOffsetMinutes(now, SEED_TIMEZONE),
    storeCode: `STORE${storeIndex}`,
    archived: false,
  }));
  const members = MAIN_BUSINESS.members.map(
    ({ displayName, email, role, hourlyRate, storeIndexes, daysSinceLeaving }) => ({
      id: randomUUID(),
      displayName,
      email,
      role,
      hourlyRate,
      storeIds: storeIndexes.flatMap((storeIndex) => stores[storeIndex]?.id ?? []),
      active: daysSinceLeaving === undefined,
    }),
  );

  return {
    organisation: { id: randomUUID(), name, currency, weekStartsOn: 1 },
    stores,
    members,
    shifts: [],
    scans: [],
    shiftAudits: [],
    correctionRequests: [],
    deliveries: [],
    financeEntries: [],
    payPeriods: [],
    kiosks: [],
    clockSecret: randomBytes(32),
  };
}
