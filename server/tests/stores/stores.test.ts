import { randomUUID } from 'node:crypto';

import { describe, expect } from 'vitest';

import { test } from '../support/apiTest.ts';
import { createTestShift } from '../support/builders.ts';
import { scanCurrentCode } from '../support/clock.ts';
import { runConcurrently } from '../support/concurrency.ts';
import { archiveStore } from '../support/stores.ts';

const NEW_STORE = { name: 'Café Süd 🍊', address: '1 Quay\nBristol', timezone: 'Europe/Berlin' };

describe('POST /stores', () => {
  test('returns the store with its code and offset', async ({ owner }) => {
    const response = await owner.post('/stores', NEW_STORE);

    expect(response.status).toBe(201);
    expect(response.body).toEqual({
      ...NEW_STORE,
      id: expect.any(String),
      archived: false,
      storeCode: expect.stringMatching(/^[0-9A-F]{16}$/),
      utcOffsetMinutes: 60,
    });
  });

  test('adds one store for concurrent requests with one id', async ({ owner }) => {
    const body = { ...NEW_STORE, id: randomUUID() };

    const responses = await runConcurrently(3, () => owner.post('/stores', body));

    expect(responses.map((response) => response.body.id)).toEqual([body.id, body.id, body.id]);
  });

  test('applies a name that was corrected before the retry', async ({ owner }) => {
    const { body: store } = await owner.post('/stores', { ...NEW_STORE, id: randomUUID() });

    const response = await owner.post('/stores', { ...NEW_STORE, id: store.id, name: 'Quay' });

    expect(response.body).toEqual({ ...store, name: 'Quay' });
  });

  test('stores an empty address when none is given', async ({ owner }) => {
    const response = await owner.post('/stores', { ...NEW_STORE, address: undefined });

    expect(response.body.address).toBe('');
  });

  test.for([
    [' europe/london ', 'Europe/London'],
    ['Asia/Kolkata', 'Asia/Kolkata'],
    ['Asia/Calcutta', 'Asia/Calcutta'],
    ['utc', 'UTC'],
  ])('stores timezone "%s" as %s', async ([timezone, expectedTimezone], { owner }) => {
    const response = await owner.post('/stores', { ...NEW_STORE, timezone });

    expect(response.body.timezone).toBe(expectedTimezone);
  });

  test.for(['Europe/Bristol', 'BST', '+01:00'])(
    'returns UNKNOWN_TIMEZONE for %s',
    async (timezone, { owner }) => {
      const response = await owner.post('/stores', { ...NEW_STORE, timezone });

      expect(response.body).toMatchObject({
        code: 'UNKNOWN_TIMEZONE',
        errors: [{ path: 'timezone' }],
      });
    },
  );

  test('refuses a blank name', async ({ owner }) => {
    const response = await owner.post('/stores', { ...NEW_STORE, name: '  ' });

    expect(response.body).toMatchObject({ code: 'VALIDATION_FAILED', errors: [{ path: 'name' }] });
  });

  test.for(['manager', 'employee'])('returns FORBIDDEN for role %s', async (role, { business }) => {
    const response = await business[role].post('/stores', NEW_STORE);

    expect(response.body.code).toBe('FORBIDDEN');
  });
});

describe('GET /stores/:id', () => {
  test('returns a store to which the employee is not assigned', async ({
    employee,
    otherStore,
  }) => {
    const response = await employee.get(`/stores/${otherStore.id}`);

    expect(response.body.name).toBe('Riverside');
  });

  test("returns NOT_FOUND for another organisation's store", async ({ owner, otherBusiness }) => {
    const response = await owner.get(`/stores/${otherBusiness.store.id}`);

    expect(response.body.code).toBe('NOT_FOUND');
  });
});

describe('PATCH /stores/:id', () => {
  test('keeps the fields that the request omits', async ({ owner }) => {
    const { body: store } = await owner.post('/stores', NEW_STORE);

    const response = await owner.patch(`/stores/${store.id}`, { name: 'Harbour' });

    expect(response.body).toEqual({ ...store, name: 'Harbour' });
  });

  test('stops clock-ins at an archived store', async ({ owner, employee, store }) => {
    await archiveStore(owner, store);

    const response = await scanCurrentCode(employee, owner, store);

    expect(response.body.code).toBe('STORE_ARCHIVED');
  });

  test('allows clock-ins at a restored store', async ({ owner, employee, store }) => {
    await archiveStore(owner, store);
    await owner.patch(`/stores/${store.id}`, { archived: false });

    const response = await scanCurrentCode(employee, owner, store);

    expect(response.body.action).toBe('clock_in');
  });

  test('keeps stored work dates when the timezone changes', async ({ business }) => {
    const { organisation, owner, employee: member, store } = business;
    await createTestShift(organisation, { member, store, clockIn: '2026-11-01T22:00Z' });

    await owner.patch(`/stores/${store.id}`, { timezone: 'Asia/Tokyo' });

    const response = await owner.get('/shifts');
    expect(response.body.items).toMatchObject([
      { workDate: '2026-11-01', clockIn: '2026-11-02T07:00:00+09:00' },
    ]);
  });

  test("returns FORBIDDEN for the store's manager", async ({ manager, store }) => {
    const response = await manager.patch(`/stores/${store.id}`, { name: 'Harbour' });

    expect(response.body.code).toBe('FORBIDDEN');
  });

  test("does not change another organisation's store", async ({ owner, store, otherBusiness }) => {
    const response = await otherBusiness.owner.patch(`/stores/${store.id}`, { name: 'Harbour' });

    expect(response.body.code).toBe('NOT_FOUND');
    expect((await owner.get(`/stores/${store.id}`)).body.name).toBe('High Street');
  });
});
