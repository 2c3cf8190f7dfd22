import { randomUUID } from 'node:crypto';

import { createFieldError } from '../../../server/src/domain/apiError.ts';
import { normalizePayRates, type PayRate } from '../../../server/src/domain/payRates.ts';
import { idParamsSchema } from '../../../server/src/http/fieldSchemas.ts';
import { buildPage } from '../../../server/src/http/pagination.ts';
import { parseInput } from '../../../server/src/http/problem.ts';
import {
  invitationSchema,
  memberChangesSchema,
  memberQuerySchema,
  payRateParamsSchema,
  type MemberDetail,
  type MemberPage,
} from '../../../server/src/modules/members/schemas.ts';
import { buildMemberDetail, getPayRates } from '../fixtures/members.ts';
import { getRecord, type FakeHandlers, type FakeRequest } from '../handler.ts';
import type { FakeMember, FakeState } from '../state.ts';

const PENDING_INVITATION = { inviteStatus: 'pending', mailProblem: null } as const;

function getRequestedMember({ state, params }: FakeRequest): FakeMember {
  return getRecord(state.members, parseInput(idParamsSchema, params).id);
}

/** Throws if storing `member` would repeat an email address or leave no active owner. */
function assertMemberValid(state: FakeState, member: FakeMember): void {
  const otherMembers = state.members.filter(({ id }) => id !== member.id);
  const duplicate = otherMembers.find(({ email }) => email === member.email);
  if (duplicate) {
    const code = duplicate.active ? 'DUPLICATE_MEMBER' : 'DUPLICATE_DEACTIVATED_MEMBER';
    const details = { memberId: duplicate.id, memberName: duplicate.displayName };
    throw createFieldError(code, 'email', `email (${member.email}) is in use`, details);
  }
  if (![member, ...otherMembers].some(({ role, active }) => role === 'owner' && active)) {
    const message = `Member (${member.id}) is the last active owner`;
    throw createFieldError('LAST_OWNER', member.active ? 'role' : 'active', message);
  }
}

/** Replaces the rate change of `date`, if any, with `newRates`. */
function replacePayRate(
  request: FakeRequest,
  member: FakeMember,
  date: string,
  newRates: PayRate[],
): void {
  const keptRates = getPayRates(member).filter(({ effectiveFrom }) => effectiveFrom !== date);
  member.payRates = normalizePayRates([...keptRates, ...newRates]);
  member.hourlyRate = buildMemberDetail(request, member).hourlyRate;
}

function changePayRate(
  request: FakeRequest,
  member: FakeMember,
  hourlyRate: string,
  date?: string,
): void {
  const { today, hasShifts } = buildMemberDetail(request, member);
  const effectiveFrom = date ?? today;
  if (!hasShifts && effectiveFrom <= today)
    Object.assign(member, { hourlyRate, payRates: undefined });
  else replacePayRate(request, member, effectiveFrom, [{ effectiveFrom, hourlyRate }]);
}

function publishMemberChange(request: FakeRequest, member: FakeMember): MemberDetail {
  request.publishEvent({ type: 'member.changed', id: member.id, storeId: null });
  return buildMemberDetail(request, member);
}

export const memberHandlers: FakeHandlers = {
  listMembers(request): MemberPage {
    const {
      search = '',
      status,
      role,
      store,
      cursor,
      limit,
    } = parseInput(memberQuerySchema, request.query);
    const members = request.state.members
      .map((member) => buildMemberDetail(request, member))
      .filter(({ displayName, email }) =>
        `${displayName} ${email}`.toLowerCase().includes(search.toLowerCase()),
      )
      .filter((member) => !status || member.status === status)
      .filter((member) => !role || member.role === role)
      .filter((member) => !store || member.storeIds.includes(store))
      .sort((first, second) => first.displayName.localeCompare(second.displayName));
    const page = buildPage(
      members.slice(members.findIndex(({ id }) => id === cursor?.id) + 1),
      limit,
      ({ displayName, id }) => ({ displayName, id }),
      ({ hasShifts: _hasShifts, ...member }) => member,
    );
    return { ...page, totalCount: members.length };
  },

  getMember: (request) => buildMemberDetail(request, getRequestedMember(request)),

  inviteMember(request): MemberDetail {
    const { storeIds = [], ...fields } = parseInput(invitationSchema, request.body);
    const member = {
      ...fields,
      id: randomUUID(),
      storeIds,
      active: true,
      invitation: PENDING_INVITATION,
    };
    assertMemberValid(request.state, member);
    request.state.members.push(member);
    return publishMemberChange(request, member);
  },

  editMember(request): MemberDetail {
    const member = getRequestedMember(request);
    const { hourlyRate, rateEffectiveFrom, ...fields } = parseInput(
      memberChangesSchema,
      request.body,
    );
    assertMemberValid(request.state, { ...member, ...fields });
    Object.assign(member, fields, fields.email && { invitation: PENDING_INVITATION });
    if (hourlyRate) changePayRate(request, member, hourlyRate, rateEffectiveFrom);
    return publishMemberChange(request, member);
  },

  deletePayRate(request): MemberDetail {
    const member = getRequestedMember(request);
    const { effectiveFrom } = parseInput(payRateParamsSchema, request.params);
    replacePayRate(request, member, effectiveFrom, []);
    return publishMemberChange(request, member);
  },

  resendInvitation(request): MemberDetail {
    const member = getRequestedMember(request);
    member.invitation = PENDING_INVITATION;
    return publishMemberChange(request, member);
  },

  /** The fake stores no auth sessions, so the member's tokens stay valid. */
  signOutMember: (request) => publishMemberChange(request, getRequestedMember(request)),
};
