import { describe, expect } from 'vitest';

import { test } from '../support/apiTest.ts';
import { createTestDelivery, verifyDelivery } from '../support/deliveries.ts';
import { subscribeMember } from '../support/live.ts';

function buildExpectedEvent({ id, storeId }) {
  return { type: 'delivery.changed', id, storeId };
}

describe('delivery.changed', () => {
  test.for(['owner', 'manager'])(
    'is sent to the %s on submission',
    async (role, { server, business }) => {
      const socket = await subscribeMember(server, business[role]);

      const delivery = await createTestDelivery(business.employee, business.store);

      expect(await socket.receiveMessage()).toEqual(buildExpectedEvent(delivery));
    },
  );

  test('is sent to the creator on verification', async ({ server, employee, manager, store }) => {
    const delivery = await createTestDelivery(employee, store);
    const socket = await subscribeMember(server, employee);

    await verifyDelivery(manager, delivery);

    expect(await socket.receiveMessage()).toEqual(buildExpectedEvent(delivery));
  });

  test.for(['manager', 'employee'])(
    'is not sent to the %s for an unreadable delivery',
    async (role, { server, business }) => {
      const socket = await subscribeMember(server, business[role]);

      await createTestDelivery(business.owner, business.otherStore);
      const readableDelivery = await createTestDelivery(business.employee, business.store);

      expect(await socket.receiveMessage()).toEqual(buildExpectedEvent(readableDelivery));
    },
  );

  test('is not sent for a repeated submission', async ({ server, owner, store }) => {
    const { id } = await createTestDelivery(owner, store);
    const socket = await subscribeMember(server, owner);

    await createTestDelivery(owner, store, { id });
    const nextDelivery = await createTestDelivery(owner, store);

    expect(await socket.receiveMessage()).toEqual(buildExpectedEvent(nextDelivery));
  });
});
