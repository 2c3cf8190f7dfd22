import { randomUUID } from 'node:crypto';

import { receiveMail } from './apiTest.ts';
import { createApiClient, TEST_PASSWORD } from './builders.ts';
import { inviteMember } from '../../src/modules/members/invitationService.ts';

export const NEW_PASSWORD = 'new-password';

export function generateEmail() {
  return `${randomUUID()}@example.com`;
}

export function signIn(server, email, password = TEST_PASSWORD) {
  return createApiClient(server).post('/auth/login', { email, password });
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

/** Stores an unaccepted membership, queues its mail, and returns the member's `id` and `email`. */
export async function queueInvitation(organisation, overrides = {}) {
  const invitation = {
    email: generateEmail(),
    displayName: 'Sam Okafor',
    role: 'employee',
    storeIds: [],
    hourlyRate: '12.50',
    ...overrides,
  };
  const id = await organisation.runInScope((db, now) => inviteMember({ db, now }, invitation));
  return { id, email: invitation.email };
}

/** Returns the invited member's `id` and `email`, with the fields of the received mail. */
export async function receiveInvitation(organisation, overrides = {}) {
  const member = await queueInvitation(organisation, overrides);
  return { ...member, ...(await receiveMail(organisation.server, member.email)) };
}
