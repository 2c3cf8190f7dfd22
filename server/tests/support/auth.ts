import { inviteMember } from '../../src/modules/members/invitationService.ts';

import { receiveMail } from './apiTest.ts';
import { createApiClient, generateEmail, TEST_PASSWORD } from './builders.ts';

export const NEW_PASSWORD = 'new-password';

export function signIn(server, email, password = TEST_PASSWORD) {
  return createApiClient(server).post('/auth/login', { email, password });
}

/** Returns a client for the auth session that `tokenResponse` started. */
export function createSessionClient(server, tokenResponse) {
  return createApiClient(server, () => tokenResponse.body.accessToken);
}

/** Starts a second auth session for `member`, and returns its client. */
export async function signInOnNewDevice(server, member) {
  return createSessionClient(server, await signIn(server, member.email));
}

export function refreshTokens(server, refreshToken) {
  return createApiClient(server).post('/auth/refresh', { refreshToken });
}

export function requestReset(server, email) {
  return createApiClient(server).post('/auth/forgot', { email });
}

export function inspectLink(server, token) {
  return createApiClient(server).post('/auth/inspect-link', { token });
}

export function setPassword(server, token, password = NEW_PASSWORD) {
  return createApiClient(server).post('/auth/set-password', { token, password });
}

export function fetchProfile(server, accessToken) {
  return createApiClient(server, () => accessToken).get('/me');
}

/** Uses "Forgot password" and returns the resulting mail. */
export async function requestLinkMail(server, email) {
  await requestReset(server, email);
  return receiveMail(server, email);
}

export function buildInvitation(overrides = {}) {
  return {
    email: generateEmail(),
    displayName: 'Tom Okafor',
    role: 'employee',
    hourlyRate: '12.00',
    ...overrides,
  };
}

/** Stores an unaccepted membership, queues its mail, and returns the member's `id` and `email`. */
export async function queueInvitation(organisation, overrides = {}) {
  const invitation = buildInvitation(overrides);
  const id = await organisation.runInScope((db, now) => inviteMember({ db, now }, invitation));
  return { id, email: invitation.email };
}

/** Returns the invited member's `id` and `email`, with the fields of the received mail. */
export async function receiveInvitation(organisation, overrides = {}) {
  const member = await queueInvitation(organisation, overrides);
  return { ...member, ...(await receiveMail(organisation.server, member.email)) };
}
