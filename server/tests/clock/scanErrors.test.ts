import { randomUUID } from 'node:crypto';

import { describe, expect } from 'vitest';

import { test } from '../support/apiTest.ts';
import { fetchClockToken, scanCurrentCode } from '../support/clock.ts';
import { runConcurrently } from '../support/concurrency.ts';
import { archiveStore } from '../support/stores.ts';

async function scanText(member, token) {
  return (await member.post('/clock/scan', { token })).body;
}

describe('INVALID_CODE', () => {
  test("is returned for the store's printed label", async ({ employee, store }) => {
    expect((await scanText(employee, `awning:store:${store.storeCode}`)).code).toBe('INVALID_CODE');
  });

  test.for(['', '5012345678900', 'a.1.b'])('is returned for %j', async (text, { employee }) => {
    expect((await scanText(employee, text)).code).toBe('INVALID_CODE');
  });
});

describe('WRONG_ORG', () => {
  test("is returned for another organisation's code", async ({ employee, otherBusiness }) => {
    const { body } = await scanCurrentCode(employee, otherBusiness.manager, otherBusiness.store);

    expect(body.code).toBe('WRONG_ORG');
  });

  test('precedes CODE_EXPIRED', async ({ employee, otherBusiness }) => {
    expect((await scanText(employee, `${otherBusiness.store.id}.1.hmac`)).code).toBe('WRONG_ORG');
  });

  test('is also returned for a store that does not exist', async ({ employee }) => {
    expect((await scanText(employee, `${randomUUID()}.1.hmac`)).code).toBe('WRONG_ORG');
  });
});

describe('CODE_EXPIRED', () => {
  test('is not returned until the next window ends', async ({
    timeSource,
    employee,
    manager,
    store,
  }) => {
    const token = await fetchClockToken(manager, store);
    timeSource.advanceClock(19_999);

    expect((await scanText(employee, token)).action).toBe('clock_in');
  });

  test.for([20_000, 30_000, -1])(
    'is returned at a token age of %i ms, and no shift is stored',
    async (ageMs, { timeSource, employee, manager, store }) => {
      const token = await fetchClockToken(manager, store);
      timeSource.advanceClock(ageMs);

      expect((await scanText(employee, token)).code).toBe('CODE_EXPIRED');
      expect((await employee.get('/shifts')).body.items).toEqual([]);
    },
  );

  test('is returned for the HMAC of an earlier window', async ({
    timeSource,
    employee,
    manager,
    store,
  }) => {
    const [storeId, window, hmac] = (await fetchClockToken(manager, store)).split('.');
    timeSource.advanceClock(30_000);

    const { code } = await scanText(employee, `${storeId}.${Number(window) + 3}.${hmac}`);

    expect(code).toBe('CODE_EXPIRED');
  });

  test('is returned for the HMAC of another store', async ({
    employee,
    owner,
    store,
    otherStore,
  }) => {
    await fetchClockToken(owner, otherStore);
    const token = (await fetchClockToken(owner, store)).replace(store.id, otherStore.id);

    expect((await scanText(employee, token)).code).toBe('CODE_EXPIRED');
  });

  test('precedes DOUBLE_SCAN', async ({ timeSource, employee, manager, store }) => {
    const token = await fetchClockToken(manager, store);
    await scanText(employee, token);
    timeSource.advanceClock(30_000);

    expect((await scanText(employee, token)).code).toBe('CODE_EXPIRED');
  });
});

describe('DOUBLE_SCAN', () => {
  test('names the action and time of a scan that is under 60 s old', async ({
    timeSource,
    employee,
    manager,
    store,
  }) => {
    await scanCurrentCode(employee, manager, store);
    timeSource.advanceClock(59_999);

    const { body } = await scanCurrentCode(employee, manager, store);

    expect(body).toMatchObject({
      code: 'DOUBLE_SCAN',
      details: { action: 'clock_in', scannedAt: '2026-11-02T09:00:00+00:00' },
    });
  });

  test('is returned after a clock-out, also at another store', async ({
    timeSource,
    employee,
    owner,
    store,
    otherStore,
  }) => {
    await scanCurrentCode(employee, owner, store);
    timeSource.advanceClock(60_000);
    await scanCurrentCode(employee, owner, store);

    const { body } = await scanCurrentCode(employee, owner, otherStore);

    expect(body).toMatchObject({ code: 'DOUBLE_SCAN', details: { action: 'clock_out' } });
  });

  test('does not restart the 60 s interval', async ({ timeSource, employee, manager, store }) => {
    await scanCurrentCode(employee, manager, store);
    timeSource.advanceClock(30_000);
    await scanCurrentCode(employee, manager, store);
    timeSource.advanceClock(30_000);

    expect((await scanCurrentCode(employee, manager, store)).body.action).toBe('clock_out');
  });

  test('is not returned when another member used the token', async ({
    employee,
    manager,
    store,
  }) => {
    const token = await fetchClockToken(manager, store);
    await scanText(manager, token);

    expect((await scanText(employee, token)).action).toBe('clock_in');
  });

  test('is returned for 49 of 50 concurrent scans', async ({ employee, manager, store }) => {
    const token = await fetchClockToken(manager, store);

    const results = await runConcurrently(50, () => scanText(employee, token));

    expect(results.filter(({ code }) => code === 'DOUBLE_SCAN')).toHaveLength(49);
    expect((await employee.get('/shifts')).body.items).toMatchObject([{ status: 'open' }]);
  });
});

describe('STORE_ARCHIVED', () => {
  test('is returned for a clock-in', async ({ owner, employee, manager, store }) => {
    await archiveStore(owner, store);

    expect((await scanCurrentCode(employee, manager, store)).body.code).toBe('STORE_ARCHIVED');
  });

  test('is not returned for a clock-out', async ({
    timeSource,
    owner,
    employee,
    manager,
    store,
  }) => {
    await scanCurrentCode(employee, manager, store);
    await archiveStore(owner, store);
    timeSource.advanceClock(60_000);

    expect((await scanCurrentCode(employee, manager, store)).body.action).toBe('clock_out');
  });
});
