import { describe, expect } from 'vitest';

import { test } from '../support/apiTest.ts';
import { createTestMember } from '../support/builders.ts';
import {
  createTestDelivery,
  ESPRESSO_BEANS,
  fetchDelivery,
  fetchDeliveryNumbers,
  submitDelivery,
  verifyDelivery,
} from '../support/deliveries.ts';

/** Creates deliveries 1 to 3 at `store` and 4 to 6 at `otherStore`, by owner, manager and employee. */
async function createDeliveriesForAllRoles({ owner, manager, employee, store, otherStore }) {
  const deliveries = [];
  for (const targetStore of [store, otherStore]) {
    for (const member of [owner, manager, employee]) {
      deliveries.push(await createTestDelivery(member, targetStore));
    }
  }
  return deliveries;
}

describe.for([
  { verifier: 'owner', creator: 'employee', storeKey: 'otherStore', expected: 'verified' },
  { verifier: 'owner', creator: 'manager', storeKey: 'store', expected: 'verified' },
  { verifier: 'owner', creator: 'owner', storeKey: 'store', expected: 'verified' },
  { verifier: 'manager', creator: 'employee', storeKey: 'store', expected: 'verified' },
  { verifier: 'manager', creator: 'owner', storeKey: 'store', expected: 'verified' },
  { verifier: 'manager', creator: 'manager', storeKey: 'store', expected: 'OWN_DELIVERY' },
  { verifier: 'manager', creator: 'employee', storeKey: 'otherStore', expected: 'FORBIDDEN' },
  { verifier: 'employee', creator: 'manager', storeKey: 'store', expected: 'FORBIDDEN' },
  { verifier: 'employee', creator: 'employee', storeKey: 'store', expected: 'FORBIDDEN' },
])(
  'verifier $verifier, creator $creator, at $storeKey',
  ({ verifier, creator, storeKey, expected }) => {
    test(`returns ${expected}`, async ({ business }) => {
      const delivery = await createTestDelivery(business[creator], business[storeKey]);

      const { body } = await verifyDelivery(business[verifier], delivery);

      expect(body.code ?? body.status).toBe(expected);
    });
  },
);

describe("a manager's own delivery", () => {
  test('can be verified by another manager of the store', async ({
    organisation,
    manager,
    store,
  }) => {
    const otherManager = await createTestMember(organisation, {
      role: 'manager',
      storeIds: [store.id],
    });
    const delivery = await createTestDelivery(manager, store);

    const response = await verifyDelivery(otherManager, delivery);

    expect(response.body.status).toBe('verified');
  });
});

describe.for([
  { role: 'owner', readableNumbers: [6, 5, 4, 3, 2, 1], verifiableNumbers: [6, 5, 4, 3, 2, 1] },
  { role: 'manager', readableNumbers: [5, 3, 2, 1], verifiableNumbers: [3, 1] },
  { role: 'employee', readableNumbers: [6, 3], verifiableNumbers: [] },
])('visibility for the role $role', ({ role, readableNumbers, verifiableNumbers }) => {
  test('lists only readable deliveries', async ({ business }) => {
    await createDeliveriesForAllRoles(business);

    expect(await fetchDeliveryNumbers(business[role])).toEqual(readableNumbers);
  });

  test('returns the detail of only readable deliveries', async ({ business }) => {
    const deliveries = await createDeliveriesForAllRoles(business);

    const details = await Promise.all(
      deliveries.map((delivery) => fetchDelivery(business[role], delivery)),
    );

    expect(details.flatMap(({ number }) => number ?? []).reverse()).toEqual(readableNumbers);
  });

  test('sets canVerify on only verifiable deliveries', async ({ business }) => {
    await createDeliveriesForAllRoles(business);

    const { items } = (await business[role].get('/deliveries')).body;

    expect(items.filter(({ canVerify }) => canVerify).map(({ number }) => number)).toEqual(
      verifiableNumbers,
    );
  });
});

describe('visibility for a manager without stores', () => {
  test('lists only their own deliveries', async ({ organisation, employee, store }) => {
    const manager = await createTestMember(organisation, { role: 'manager' });
    await createTestDelivery(employee, store);
    await createTestDelivery(manager, store);

    expect(await fetchDeliveryNumbers(manager)).toEqual([2]);
  });
});

describe('GET /deliveries/pending-count', () => {
  test("excludes a manager's own deliveries and other stores", async ({ business }) => {
    await createDeliveriesForAllRoles(business);

    const response = await business.manager.get('/deliveries/pending-count');

    expect(response.body).toEqual({
      deliveryCount: 2,
      stores: [{ storeId: business.store.id, deliveryCount: 2 }],
    });
  });

  test('counts all submitted deliveries per store for an owner', async ({ business }) => {
    const [delivery] = await createDeliveriesForAllRoles(business);
    await verifyDelivery(business.owner, delivery);

    const response = await business.owner.get('/deliveries/pending-count');

    expect(response.body).toEqual({
      deliveryCount: 5,
      stores: expect.arrayContaining([
        { storeId: business.store.id, deliveryCount: 2 },
        { storeId: business.otherStore.id, deliveryCount: 3 },
      ]),
    });
  });
});

describe('organisation isolation', () => {
  test("returns NOT_FOUND for another organisation's delivery", async ({
    employee,
    store,
    otherBusiness,
  }) => {
    const delivery = await createTestDelivery(employee, store);

    expect(await fetchDelivery(otherBusiness.owner, delivery)).toMatchObject({
      status: 404,
      code: 'NOT_FOUND',
    });
  });

  test("lists nothing for another organisation's store", async ({
    employee,
    store,
    otherBusiness,
  }) => {
    await createTestDelivery(employee, store);

    expect(await fetchDeliveryNumbers(otherBusiness.owner, { store: store.id })).toEqual([]);
  });

  test("refuses to verify another organisation's delivery", async ({
    employee,
    store,
    otherBusiness,
  }) => {
    const delivery = await createTestDelivery(employee, store);

    const response = await verifyDelivery(otherBusiness.owner, delivery);

    expect(response.body.code).toBe('NOT_FOUND');
  });

  test("refuses a delivery to another organisation's store", async ({ store, otherBusiness }) => {
    const response = await submitDelivery(otherBusiness.owner, store);

    expect(response.body.code).toBe('NOT_FOUND');
  });

  test('keeps ids and numbers separate for each organisation', async ({
    employee,
    store,
    otherBusiness,
  }) => {
    const delivery = await createTestDelivery(employee, store);
    const content = { id: delivery.id, lines: [ESPRESSO_BEANS] };

    const response = await submitDelivery(otherBusiness.employee, otherBusiness.store, content);

    expect(response.body).toMatchObject({ ...content, number: 1 });
    expect(await fetchDelivery(employee, delivery)).toEqual(delivery);
  });
});
