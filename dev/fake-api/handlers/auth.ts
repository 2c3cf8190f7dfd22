import { ApiError } from '../../../server/src/domain/apiError.ts';
import { parseInput } from '../../../server/src/http/problem.ts';
import {
  credentialsSchema,
  emailTokenBodySchema,
  forgotPasswordBodySchema,
  refreshTokenBodySchema,
  setPasswordBodySchema,
  type AuthTokens,
  type EmailLink,
} from '../../../server/src/modules/auth/schemas.ts';
import type { Profile } from '../../../server/src/modules/profile/schemas.ts';
import { TEST_PASSWORD } from '../../testLogins.ts';
import type { FakeHandlers } from '../handler.ts';
import type { FakeMember, FakeState } from '../state.ts';
import { issueTokens } from '../tokens.ts';

import { findOpenShift } from './shifts.ts';

/** The fake sends no mail. It accepts a member's email address as the token of their link. */
function resolveLinkToken(state: FakeState, token: string): FakeMember {
  const member = state.members.find(({ email }) => email === token);
  if (!member) throw new ApiError('INVALID_LINK', "token must be a member's email address");
  return member;
}

export const authHandlers: FakeHandlers = {
  signIn({ state, body }): AuthTokens {
    const { email, password } = parseInput(credentialsSchema, body);
    const member = state.members.find((candidate) => candidate.email === email);
    if (!member || password !== TEST_PASSWORD)
      throw new ApiError('INVALID_CREDENTIALS', 'email or password is incorrect');
    return issueTokens(state, member);
  },

  refreshAuthSession({ state, body }): AuthTokens {
    const { refreshToken } = parseInput(refreshTokenBodySchema, body);
    const [memberId, authSessionId] = refreshToken.split('.');
    const member = state.members.find(({ id }) => id === memberId);
    if (!member) throw new ApiError('INVALID_TOKEN', 'refreshToken names no member');
    return issueTokens(state, member, authSessionId);
  },

  signOut({ body }): void {
    parseInput(refreshTokenBodySchema, body);
  },

  requestPasswordReset({ body }): void {
    parseInput(forgotPasswordBodySchema, body);
  },

  inspectEmailLink({ state, body }): EmailLink {
    const { email } = resolveLinkToken(state, parseInput(emailTokenBodySchema, body).token);
    return { email, organisationName: state.organisation.name, requiresCurrentPassword: false };
  },

  setPassword({ state, body }): AuthTokens {
    const member = resolveLinkToken(state, parseInput(setPasswordBodySchema, body).token);
    member.invitation = undefined;
    return issueTokens(state, member);
  },

  getProfile({ state, now, getCaller }): Profile {
    const { id, email, displayName, role, storeIds } = getCaller().member;
    return {
      member: { id, email, displayName, role, storeIds },
      organisation: state.organisation,
      openShift: findOpenShift(state, id) ?? null,
      serverTime: now.toISOString(),
    };
  },
};
