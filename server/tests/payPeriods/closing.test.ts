import { describe, expect } from 'vitest';

import { createTestMember, createTestStore } from '../support/builders.ts';
import { getSortedStatuses, runConcurrently } from '../support/concurrency.ts';

import { OCTOBER, OCTOBER_TIMES, test } from './fixtures.ts';

const reason = 'Missed overtime';

describe('POST /pay-periods', () => {
  test('records who closed the range and when', async ({ owner }) => {
    const response = await owner.post('/pay-periods', OCTOBER);

    expect(response.status).toBe(201);
    expect(response.body).toMatchObject({
      ...OCTOBER,
      status: 'closed',
      closedByName: 'Olivia Hart',
      closedAt: '2026-11-02T09:00:00+00:00',
    });
  });

  test('refuses a range that includes today', async ({ owner }) => {
    const response = await owner.post('/pay-periods', { from: '2026-10-27', to: '2026-11-02' });

    expect(response.body).toMatchObject({ code: 'PAY_PERIOD_NOT_ENDED', errors: [{ path: 'to' }] });
  });

  test('refuses a range whose last date is still today at one store', async ({
    organisation,
    owner,
  }) => {
    await createTestStore(organisation, { name: 'Waikiki', timezone: 'Pacific/Honolulu' });

    const response = await owner.post('/pay-periods', { from: '2026-10-26', to: '2026-11-01' });

    expect(response.body.code).toBe('PAY_PERIOD_NOT_ENDED');
  });

  test('refuses a range that shares a date with a closed period', async ({
    owner,
    closedPeriod,
  }) => {
    const response = await owner.post('/pay-periods', { from: '2026-10-31', to: '2026-11-01' });

    expect(response.body).toMatchObject({
      code: 'PAY_PERIOD_OVERLAP',
      details: { ...OCTOBER, payPeriodId: closedPeriod.id },
    });
  });

  test('stores one of several concurrent closings', async ({ owner }) => {
    const responses = await runConcurrently(3, () => owner.post('/pay-periods', OCTOBER));

    expect(getSortedStatuses(responses)).toEqual([201, 409, 409]);
  });

  test('ignores unresolved items outside the range', async ({
    business,
    insertShift,
    postRequest,
  }) => {
    const { owner, manager } = business;
    await insertShift({ member: owner, clockOut: null });
    await insertShift({ member: manager, closedStale: true });
    await postRequest();

    const response = await owner.post('/pay-periods', OCTOBER);

    expect(response.status).toBe(201);
  });

  test('accepts a range with work at a zero rate', async ({ owner, insertShift }) => {
    await insertShift({ ...OCTOBER_TIMES, hourlyRate: '0.00' });

    const response = await owner.post('/pay-periods', OCTOBER);

    expect(response.status).toBe(201);
  });
});

describe.for([
  [
    'an open shift',
    'openShifts',
    ({ insertShift }) => insertShift({ ...OCTOBER_TIMES, clockOut: null }),
  ],
  [
    'a shift that needs attention',
    'attentionShifts',
    ({ insertShift }) => insertShift({ ...OCTOBER_TIMES, closedStale: true }),
  ],
  [
    'a request for a missed shift',
    'pendingRequests',
    async ({ postRequest }) => (await postRequest(OCTOBER_TIMES)).body,
  ],
  [
    'a request that moves a shift out of it',
    'pendingRequests',
    async ({ insertShift, postRequest }) => {
      const shift = await insertShift(OCTOBER_TIMES);
      return (await postRequest({ shiftId: shift.id })).body;
    },
  ],
])('a range with %s', ([, listName, createItem]) => {
  test(`lists it in ${listName} only`, async ({ owner, insertShift, postRequest }) => {
    const { id } = await createItem({ insertShift, postRequest });

    const response = await owner.get('/pay-periods/checklist', OCTOBER);

    const emptyLists = { openShifts: [], attentionShifts: [], pendingRequests: [] };
    expect(response.body).toMatchObject({ ...emptyLists, [listName]: [{ id }] });
  });

  test('cannot be closed', async ({ owner, insertShift, postRequest }) => {
    await createItem({ insertShift, postRequest });

    const response = await owner.post('/pay-periods', OCTOBER);

    expect(response.body.code).toBe('PAY_PERIOD_UNRESOLVED');
  });
});

describe('GET /pay-periods/checklist', () => {
  test('lists the members who worked at a zero rate', async ({
    organisation,
    owner,
    insertShift,
  }) => {
    const member = await createTestMember(organisation, {
      displayName: 'Joe Marsh',
      hourlyRate: '0.00',
    });
    await insertShift(OCTOBER_TIMES);
    await insertShift({ ...OCTOBER_TIMES, member });
    await insertShift({ ...OCTOBER_TIMES, member, status: 'void' });

    const response = await owner.get('/pay-periods/checklist', OCTOBER);

    expect(response.body.zeroRateMembers).toEqual([
      {
        memberId: member.id,
        memberName: 'Joe Marsh',
        firstWorkDate: '2026-10-15',
        durationMinutes: 480,
      },
    ]);
  });
});

describe('POST /pay-periods/:id/reopen', () => {
  test('keeps the reopening in the list after the range is closed again', async ({
    owner,
    closedPeriod,
  }) => {
    await owner.post(`/pay-periods/${closedPeriod.id}/reopen`, { reason });
    await owner.post('/pay-periods', OCTOBER);

    const response = await owner.get('/pay-periods');

    expect(response.body.items).toMatchObject([
      { status: 'closed', reopenReason: null },
      { status: 'reopened', reopenReason: reason, reopenedByName: 'Olivia Hart' },
    ]);
  });

  test('allows writes to the range again', async ({ owner, closedPeriod, postShift }) => {
    await owner.post(`/pay-periods/${closedPeriod.id}/reopen`, { reason });

    const response = await postShift(OCTOBER_TIMES);

    expect(response.status).toBe(201);
  });

  test('requires a reason', async ({ owner, closedPeriod }) => {
    const response = await owner.post(`/pay-periods/${closedPeriod.id}/reopen`, { reason: '' });

    expect(response.body).toMatchObject({ status: 400, errors: [{ path: 'reason' }] });
  });

  test('refuses a reopened period', async ({ owner, closedPeriod }) => {
    await owner.post(`/pay-periods/${closedPeriod.id}/reopen`, { reason });

    const response = await owner.post(`/pay-periods/${closedPeriod.id}/reopen`, { reason });

    expect(response.body.code).toBe('PAY_PERIOD_NOT_CLOSED');
  });

  test("returns 404 to another organisation's owner", async ({ otherBusiness, closedPeriod }) => {
    const response = await otherBusiness.owner.post(`/pay-periods/${closedPeriod.id}/reopen`, {
      reason,
    });

    expect(response.status).toBe(404);
  });
});

describe('GET /pay-periods', () => {
  test('pages through adjacent periods, latest range first', async ({ owner, closedPeriod }) => {
    await owner.post('/pay-periods', { from: '2026-09-01', to: '2026-09-30' });

    const { body: firstPage } = await owner.get('/pay-periods', { limit: 1 });
    const { body: lastPage } = await owner.get('/pay-periods', { cursor: firstPage.nextCursor });

    expect(firstPage.items).toEqual([closedPeriod]);
    expect(lastPage).toMatchObject({ items: [{ from: '2026-09-01' }], nextCursor: null });
  });
});

test.for([
  ['get', '/pay-periods'],
  ['get', '/pay-periods/checklist'],
  ['post', '/pay-periods'],
])('%s %s refuses a manager', async ([method, path], { manager }) => {
  const response = await manager[method](path, OCTOBER);

  expect(response.body.code).toBe('FORBIDDEN');
});
