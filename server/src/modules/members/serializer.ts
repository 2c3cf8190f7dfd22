import { getPayRateOnDate } from '../../domain/payRates.ts';
import { getLocalDate } from '../../domain/storeTime.ts';
import type { CallerContext } from '../auth/callerService.ts';
import type { ShiftRow } from '../shifts/repository.ts';
import { serializeShift } from '../shifts/serializer.ts';

import type { AssignedStore, MemberListRow } from './listRepository.ts';
import { FIRST_RATE_DATE, type PayRateRow } from './payRateRepository.ts';
import type { Member } from './schemas.ts';

/** The related rows of one or more members. */
export interface MemberRelations {
  stores: AssignedStore[];
  payRates: PayRateRow[];
  openShifts: ShiftRow[];
}

function serializeInvitation(
  { acceptedAt, active, mailStatus, linkExpiresAt }: MemberListRow,
  now: Date,
): Pick<Member, 'inviteStatus' | 'mailProblem'> {
  if (acceptedAt) return { inviteStatus: 'accepted', mailProblem: null };
  if (active && (mailStatus === 'delayed' || mailStatus === 'undeliverable')) {
    return { inviteStatus: 'pending', mailProblem: mailStatus };
  }
  const isPending = mailStatus === 'queued' || (linkExpiresAt !== null && linkExpiresAt > now);
  return { inviteStatus: isPending ? 'pending' : 'expired', mailProblem: null };
}

function serializePayRates(
  payRates: PayRateRow[],
  today: string,
): Pick<Member, 'today' | 'hourlyRate' | 'payRates'> {
  const currentRate = getPayRateOnDate(payRates, today);
  return {
    today,
    hourlyRate: currentRate.hourlyRate,
    payRates: payRates.toReversed().map(({ effectiveFrom, hourlyRate }) => ({
      effectiveFrom: effectiveFrom === FIRST_RATE_DATE ? null : effectiveFrom,
      hourlyRate,
      current: effectiveFrom === currentRate.effectiveFrom,
    })),
  };
}

/** Omits the account id, whose creation time would reveal an account that existed already. */
export function serializeMember(
  member: MemberListRow,
  relations: MemberRelations,
  context: CallerContext,
): Member {
  const { id, email, displayName, role, active, status } = member;
  const belongsToMember = ({ memberId }: { memberId: string }): boolean => memberId === id;
  const stores = relations.stores.filter(belongsToMember);
  const openShift = relations.openShifts.find(belongsToMember);
  const today = getLocalDate(context.now, member.timezone);
  return {
    id,
    email,
    displayName,
    role,
    storeIds: stores.map((store) => store.id),
    storeNames: stores.map((store) => store.name),
    active,
    status,
    ...serializeInvitation(member, context.now),
    ...serializePayRates(relations.payRates.filter(belongsToMember), today),
    openShift: openShift ? serializeShift(openShift, context) : null,
  };
}
