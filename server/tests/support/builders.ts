import { randomUUID } from 'node:crypto';

import supertest from 'supertest';

import { generateId } from '../../src/db/ids.ts';
import { runInOrgTransaction } from '../../src/db/transaction.ts';
import { calculateDurationMinutes } from '../../src/domain/shiftTimes.ts';
import { getLocalDate } from '../../src/domain/storeTime.ts';
import { signAccessToken, verifyAccessToken } from '../../src/modules/auth/accessToken.ts';
import { updatePasswordHash, upsertAccount } from '../../src/modules/auth/accountRepository.ts';
import { findActiveMembership } from '../../src/modules/auth/membershipRepository.ts';
import { hashPassword } from '../../src/modules/auth/passwordHash.ts';
import { startAuthSession } from '../../src/modules/auth/sessionService.ts';
import {
  FIRST_RATE_DATE,
  getHourlyRate,
  insertPayRate,
} from '../../src/modules/members/payRateRepository.ts';
import { insertMember, insertStoreAssignments } from '../../src/modules/members/repository.ts';
import { insertOrganisation } from '../../src/modules/organisations/repository.ts';
import { insertShift } from '../../src/modules/shifts/repository.ts';
import { getStore, insertStore } from '../../src/modules/stores/repository.ts';

export const TEST_PASSWORD = 'correct-password';
const testPasswordHash = await hashPassword(TEST_PASSWORD);

export function generateEmail() {
  return `${randomUUID()}@example.com`;
}

/** Sends requests with the bearer token that `getAccessToken` returns, if it is given. */
export function createApiClient(server, getAccessToken?) {
  async function sendRequest(method, path, { query, body }) {
    const accessToken = await getAccessToken?.();
    const request = supertest(server.url)
      [method](path)
      .query(query ?? {});
    if (accessToken) request.auth(accessToken, { type: 'bearer' });
    return request.type('json').send(JSON.stringify(body));
  }
  return {
    get: (path, query?) => sendRequest('get', path, { query }),
    post: (path, body?) => sendRequest('post', path, { body }),
    patch: (path, body?) => sendRequest('patch', path, { body }),
    delete: (path) => sendRequest('delete', path, {}),
  };
}

/** Returns the record that the POST creates, and throws if the request is refused. */
export async function createRecord(member, path, body) {
  const response = await member.post(path, body);
  if (response.status !== 201) throw new Error(`POST ${path} failed: ${response.text}`);
  return response.body;
}

export async function createTestOrganisation(
  server,
  { name = 'Corner & Co', currency = 'GBP' } = {},
) {
  const id = generateId();
  const runInScope = (callback) =>
    runInOrgTransaction(server.pool, id, (db) => callback(db, server.timeSource.getCurrentTime()));
  await runInScope((db, now) => insertOrganisation(db, { name, currency }, now));
  return { id, name, server, runInScope };
}

export function createTestStore(organisation, overrides = {}) {
  const store = { name: 'High Street', address: '', timezone: 'Europe/London', ...overrides };
  return organisation.runInScope(async (db, now) =>
    getStore(db, await insertStore(db, store, now)),
  );
}

/**
 * Creates a signed-in member, with `get`, `post`, `patch` and `delete` for requests as that member.
 * Each request signs a new access token, so the member stays signed in when the clock advances.
 */
export async function createTestMember(organisation, overrides = {}) {
  const { server } = organisation;
  const { JWT_SECRET } = server.config;
  const member = {
    email: generateEmail(),
    displayName: 'Maya Reyes',
    role: 'employee',
    storeIds: [],
    hourlyRate: '12.50',
    ...overrides,
  };

  const { claims, refreshToken } = await organisation.runInScope(async (db, now) => {
    const { id: accountId } = await upsertAccount(db, member.email, now);
    await updatePasswordHash(db, accountId, testPasswordHash);
    const memberId = await insertMember(db, { ...member, accountId }, now);
    await insertStoreAssignments(db, memberId, member.storeIds);
    await insertPayRate(db, { ...member, memberId, effectiveFrom: FIRST_RATE_DATE });
    const membership = await findActiveMembership(db, accountId, db.orgId);
    const tokens = await startAuthSession(server, db, membership);
    return { ...tokens, claims: await verifyAccessToken(tokens.accessToken, JWT_SECRET, now) };
  });

  const getAccessToken = () =>
    signAccessToken(claims, JWT_SECRET, server.timeSource.getCurrentTime());
  return {
    ...member,
    id: claims.sub,
    refreshToken,
    getAccessToken,
    ...createApiClient(server, getAccessToken),
  };
}

/** Creates an organisation with two stores, an owner, a manager of `store` and an employee. */
export async function createTestBusiness(server, overrides = {}) {
  const organisation = await createTestOrganisation(server, overrides);
  const store = await createTestStore(organisation, { name: 'High Street' });
  const storeIds = [store.id];
  return {
    organisation,
    store,
    otherStore: await createTestStore(organisation, { name: 'Riverside' }),
    owner: await createTestMember(organisation, { role: 'owner', displayName: 'Olivia Hart' }),
    manager: await createTestMember(organisation, {
      role: 'manager',
      displayName: 'Priya Shah',
      storeIds,
    }),
    employee: await createTestMember(organisation, { displayName: 'Maya Reyes', storeIds }),
  };
}

/** Stores a shift without validation. It is open if `clockOut` is omitted. Times need an offset. */
export function createTestShift(
  organisation,
  { member, store, clockIn, clockOut = null, ...overrides },
) {
  const start = new Date(clockIn);
  const end = clockOut && new Date(clockOut);
  const workDate = getLocalDate(start, store.timezone);
  return organisation.runInScope(async (db) =>
    insertShift(db, {
      memberId: member.id,
      storeId: store.id,
      clockIn: start,
      clockOut: end,
      workDate,
      durationMinutes: end && calculateDurationMinutes(start, end),
      hourlyRate: await getHourlyRate(db, member.id, workDate),
      source: 'qr',
      status: end ? 'closed' : 'open',
      ...overrides,
    }),
  );
}
