import { describe, expect } from 'vitest';

import { test } from '../support/apiTest.ts';
import { createApiClient, createTestMember } from '../support/builders.ts';
import { startServerProcess } from '../support/childProcess.ts';
import { fetchClockToken, scanCurrentCode } from '../support/clock.ts';
import { runConcurrently } from '../support/concurrency.ts';
import { openLiveSocket, subscribeMember } from '../support/live.ts';
import { deactivateMember, demoteMember, removeStoreAssignments } from '../support/revocation.ts';

/** Scans the owner's code as `member`, and returns the event that is expected for the scan. */
async function changeShift({ owner, store: defaultStore }, member, store = defaultStore) {
  const { shift } = (await scanCurrentCode(member, owner, store)).body;
  return { type: 'shift.changed', id: shift.id, storeId: shift.storeId };
}

// Events arrive in commit order, so receiving a later event first shows that one was withheld.
describe('visibility', () => {
  test.for(['owner', 'manager', 'employee'])(
    "the %s receives the employee's clock-in",
    async (role, { server, business, employee }) => {
      const socket = await subscribeMember(server, business[role]);

      const expectedEvent = await changeShift(business, employee);

      expect(await socket.receiveMessage()).toEqual(expectedEvent);
    },
  );

  test("an employee does not receive another member's shift", async ({
    server,
    business,
    employee,
    manager,
  }) => {
    const socket = await subscribeMember(server, employee);

    await changeShift(business, manager);
    const expectedEvent = await changeShift(business, employee);

    expect(await socket.receiveMessage()).toEqual(expectedEvent);
  });

  test("a manager does not receive another store's shift", async ({
    server,
    business,
    employee,
    manager,
    owner,
  }) => {
    const socket = await subscribeMember(server, manager);

    await changeShift(business, employee, business.otherStore);
    const expectedEvent = await changeShift(business, owner);

    expect(await socket.receiveMessage()).toEqual(expectedEvent);
  });

  test('the manager of the clock-out store receives the shift', async ({
    server,
    timeSource,
    business,
    employee,
    manager,
  }) => {
    await changeShift(business, employee, business.otherStore);
    const socket = await subscribeMember(server, manager);
    timeSource.advanceClock(60_000);

    const expectedEvent = await changeShift(business, employee);

    expect(await socket.receiveMessage()).toEqual(expectedEvent);
  });

  test("each owner receives only their own organisation's shift", async ({
    server,
    business,
    otherBusiness,
  }) => {
    const socket = await subscribeMember(server, business.owner);
    const otherSocket = await subscribeMember(server, otherBusiness.owner);

    const otherEvent = await changeShift(otherBusiness, otherBusiness.employee);
    const expectedEvent = await changeShift(business, business.employee);

    expect(await otherSocket.receiveMessage()).toEqual(otherEvent);
    expect(await socket.receiveMessage()).toEqual(expectedEvent);
  });

  test('an unauthenticated socket receives no event', async ({ server, business, owner }) => {
    const socket = await openLiveSocket(server);
    const ownerSocket = await subscribeMember(server, owner);
    await changeShift(business, owner);
    await ownerSocket.receiveMessage();

    socket.sendMessage({ type: 'ping' });

    expect(await socket.receiveMessage()).toEqual({ type: 'pong' });
  });
});

describe('revocation', () => {
  const CLOSED_AFTER_READY = { closeCode: 4401, messageCount: 1 };

  test('deactivation closes the socket in place of the next event', async ({
    server,
    business,
    manager,
  }) => {
    const socket = await subscribeMember(server, manager);

    await deactivateMember(business.organisation, manager);
    await changeShift(business, business.employee);

    expect(await socket.waitForClose()).toEqual(CLOSED_AFTER_READY);
  });

  test('sign-out closes the socket in place of the next event', async ({
    server,
    business,
    manager,
  }) => {
    const socket = await subscribeMember(server, manager);

    await manager.post('/auth/logout', { refreshToken: manager.refreshToken });
    await changeShift(business, business.employee);

    expect(await socket.waitForClose()).toEqual(CLOSED_AFTER_READY);
  });

  test.for([
    ['demotion', demoteMember],
    ['removal from the store', removeStoreAssignments],
  ])("%s stops the store's events", async ([, revokeAccess], { server, business, manager }) => {
    const socket = await subscribeMember(server, manager);

    await revokeAccess(business.organisation, manager);
    await changeShift(business, business.employee);
    const expectedEvent = await changeShift(business, manager);

    expect(await socket.receiveMessage()).toEqual(expectedEvent);
  });
});

describe('dispatch', () => {
  test('omits events from before the subscription', async ({ server, business, owner }) => {
    await changeShift(business, business.employee);
    const socket = await subscribeMember(server, owner);

    const expectedEvent = await changeShift(business, owner);

    expect(await socket.receiveMessage()).toEqual(expectedEvent);
  });

  test('sends one event for each of 20 concurrent clock-ins', async ({
    server,
    organisation,
    owner,
    store,
  }) => {
    const members = await runConcurrently(20, () => createTestMember(organisation));
    const token = await fetchClockToken(owner, store);
    const socket = await subscribeMember(server, owner);

    await Promise.all(members.map((member) => member.post('/clock/scan', { token })));

    const events = await Promise.all(members.map(() => socket.receiveMessage()));
    expect(new Set(events.map(({ id }) => id)).size).toBe(20);
  });

  test('sends an event that a second server process stored', async ({
    server,
    timeSource,
    business,
    owner,
    employee,
  }) => {
    const secondServer = await startServerProcess(server);
    timeSource.setTime(Date.now());
    const socket = await subscribeMember(server, owner);

    const expectedEvent = await changeShift(
      business,
      createApiClient(secondServer, employee.getAccessToken),
    );

    expect(await socket.receiveMessage()).toEqual(expectedEvent);
  });
});
