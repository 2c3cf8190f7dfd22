import { describe, expect } from 'vitest';

import { test } from '../support/apiTest.ts';
import { fetchClockToken, scanCurrentCode } from '../support/clock.ts';
import { deactivateMember, demoteMember, removeStoreAssignments } from '../support/revocation.ts';

async function fetchStationState(member, store) {
  return (await member.get(`/clock-sessions/${store.id}/token`)).body;
}

test("returns the token and the time to the server's next window", async ({
  timeSource,
  manager,
  store,
}) => {
  timeSource.advanceClock(3250);

  expect(await fetchStationState(manager, store)).toMatchObject({
    token: expect.stringMatching(`^${store.id}\\.179361000\\.[\\w-]{22}$`),
    refreshInMs: 6750,
    lastScan: null,
  });
});

test('forbids an employee', async ({ employee, store }) => {
  expect((await fetchStationState(employee, store)).code).toBe('FORBIDDEN');
});

test('forbids a manager of another store', async ({ manager, otherStore }) => {
  expect((await fetchStationState(manager, otherStore)).code).toBe('FORBIDDEN');
});

test("returns NOT_FOUND for another organisation's store", async ({ owner, otherBusiness }) => {
  expect((await fetchStationState(owner, otherBusiness.store)).code).toBe('NOT_FOUND');
});

test('accepts the codes of two stations at one store', async ({
  employee,
  manager,
  owner,
  store,
}) => {
  const managerToken = await fetchClockToken(manager, store);
  const ownerToken = await fetchClockToken(owner, store);

  expect(ownerToken).not.toBe(managerToken);
  expect((await employee.post('/clock/scan', { token: managerToken })).status).toBe(200);
  expect((await manager.post('/clock/scan', { token: ownerToken })).status).toBe(200);
});

test.for([
  [59_999, 1],
  [60_000, 3],
])(
  'three token requests %i ms apart use %i clock sessions',
  async ([intervalMs, expectedCount], { timeSource, organisation, manager, store }) => {
    for (let requestIndex = 0; requestIndex < 3; requestIndex += 1) {
      await fetchClockToken(manager, store);
      timeSource.advanceClock(intervalMs);
    }

    const sessions = await organisation.runInScope((db) =>
      db.queryRows('SELECT DISTINCT secret FROM clock_sessions'),
    );

    expect(sessions).toHaveLength(expectedCount);
  },
);

describe.for([
  ['deactivation', deactivateMember],
  ['demotion', demoteMember],
  ['removal from the store', removeStoreAssignments],
])("after the manager's %s", ([, revokeAccess]) => {
  test('the displayed code is expired', async ({ organisation, employee, manager, store }) => {
    const token = await fetchClockToken(manager, store);

    await revokeAccess(organisation, manager);

    expect((await employee.post('/clock/scan', { token })).body.code).toBe('CODE_EXPIRED');
  });

  test('the station receives no new code', async ({ organisation, manager, store }) => {
    await revokeAccess(organisation, manager);

    expect((await fetchStationState(manager, store)).status).toBe(403);
  });
});

describe('lastScan', () => {
  test('names the member who scanned last', async ({ timeSource, employee, manager, store }) => {
    await scanCurrentCode(manager, manager, store);
    timeSource.advanceClock(5000);
    await scanCurrentCode(employee, manager, store);

    expect((await fetchStationState(manager, store)).lastScan).toEqual({
      memberName: 'Maya Reyes',
      action: 'clock_in',
      scannedAt: '2026-11-02T09:00:05+00:00',
    });
  });

  test('omits a scan that is over 60 s old', async ({ timeSource, employee, manager, store }) => {
    await scanCurrentCode(employee, manager, store);
    timeSource.advanceClock(60_001);

    expect((await fetchStationState(manager, store)).lastScan).toBeNull();
  });

  test('omits a scan at another store', async ({ employee, owner, store, otherStore }) => {
    await scanCurrentCode(employee, owner, otherStore);

    expect((await fetchStationState(owner, store)).lastScan).toBeNull();
  });
});
