import { WebSocket as NodeWebSocket } from 'ws';

import { buildDelivery } from '@/dev/fake-api/fixtures/deliveries';
import { buildShift } from '@/dev/fake-api/fixtures/shifts';
import { startFakeApi } from '@/dev/fake-api/startFakeApi';
import { TEST_LOGINS } from '@/dev/testLogins';
import { createClockToken } from '@/server/src/domain/clockToken';
import { createStubTimeSource } from '@/server/tests/support/stubs';

/** A Friday, when Europe/London is at UTC+0. The phone keeps the real time, as a wrong clock would. */
const START_TIME = '2026-11-06T12:43:00Z';

// Unlike a phone's WebSocket, that of `ws` throws errors that have no listener.
globalThis.WebSocket = class extends NodeWebSocket {
  constructor(url) {
    super(url);
    this.on('error', () => {});
  }
};

/** Starts a fake API at START_TIME, with shortcuts to its members and stores. */
export async function startFakeBackend() {
  const timeSource = createStubTimeSource();
  timeSource.setTime(START_TIME);
  const fakeApi = await startFakeApi({ timeSource });
  const { members, stores, shifts, deliveries } = fakeApi.state;
  const findMember = (role) => members.find(({ email }) => email === TEST_LOGINS[role]);

  return {
    ...fakeApi,
    timeSource,
    owner: findMember('owner'),
    manager: findMember('manager'),
    employee: findMember('employee'),
    store: stores[0],
    otherStore: stores[1],
    getExchanges: (operationId) =>
      fakeApi.exchanges.filter((exchange) => exchange.operationId === operationId),
    /** Returns the token that the station of `store` currently shows. */
    createClockToken: (store = stores[0]) =>
      createClockToken(store.id, fakeApi.state.clockSecret, timeSource.getCurrentTime()),
    /** Adds a shift, by default of the employee at High Street. */
    addShift(options) {
      const shift = buildShift({ member: findMember('employee'), store: stores[0], ...options });
      shifts.push(shift);
      return shift;
    },
    /** Adds a delivery, by default one that the employee has just submitted at High Street. */
    addDelivery(options?) {
      const delivery = buildDelivery({
        member: findMember('employee'),
        store: stores[0],
        submittedAt: START_TIME,
        number: deliveries.length + 1,
        ...options,
      });
      deliveries.push(delivery);
      return delivery;
    },
  };
}
