import { randomUUID } from 'node:crypto';

import { jwtDecode } from 'jwt-decode';

import { ApiError } from '../../server/src/domain/apiError.ts';
import type { AuthTokens } from '../../server/src/modules/auth/schemas.ts';

import type { FakeCaller } from './handler.ts';
import type { FakeMember, FakeState } from './state.ts';

function assertActive(member: FakeMember): void {
  if (!member.active)
    throw new ApiError('NO_BUSINESS_ACCOUNT', `Member (${member.id}) is deactivated`);
}

/** The access token is an unsigned JWT, and the refresh token is `memberId.authSessionId`. */
export function issueTokens(
  state: FakeState,
  member: FakeMember,
  authSessionId: string = randomUUID(),
): AuthTokens {
  assertActive(member);
  const claims = {
    sub: member.id,
    orgId: state.organisation.id,
    role: member.role,
    sid: authSessionId,
    jti: randomUUID(),
  };
  const accessToken = `fake.${Buffer.from(JSON.stringify(claims)).toString('base64url')}.unsigned`;
  return { accessToken, refreshToken: `${member.id}.${authSessionId}` };
}

export function resolveCaller(state: FakeState, token: string): FakeCaller {
  const claims = token.startsWith('fake.')
    ? jwtDecode<{ sub: string; sid: string }>(token)
    : undefined;
  const member = state.members.find(({ id }) => id === claims?.sub);
  if (!claims || !member) throw new ApiError('INVALID_TOKEN', 'The token names no member');

  assertActive(member);
  const { id, role, storeIds } = member;
  return { authSessionId: claims.sid, accountId: id, memberId: id, role, storeIds, member };
}
