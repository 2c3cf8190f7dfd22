import { describe, expect } from 'vitest';

import { insertCorrectionRequest } from '../../src/modules/correctionRequests/repository.ts';
import { scanCurrentCode } from '../support/clock.ts';
import { changeRate } from '../support/members.ts';
import { buildDayTimes } from '../support/shifts.ts';

import { OCTOBER, OCTOBER_TIMES, test as periodTest } from './fixtures.ts';

const reason = 'Wrong time';
const CLOSED_PROBLEM = { code: 'PAY_PERIOD_CLOSED', details: OCTOBER };

const test = periodTest.extend({
  /** The employee's shift of 15 October, after which the owner has closed October. */
  paidShift: [
    async ({ owner, insertShift }, use) => {
      const shift = await insertShift(OCTOBER_TIMES);
      await owner.post('/pay-periods', OCTOBER);
      await use(shift);
    },
    { auto: true },
  ],
});

describe('shifts of a closed pay period', () => {
  test.for(['2026-10-01', '2026-10-31'])('cannot be added on %s', async (date, { postShift }) => {
    const response = await postShift(buildDayTimes(date));

    expect(response.body).toMatchObject({ ...CLOSED_PROBLEM, errors: [{ path: 'clockIn' }] });
  });

  test('exclude an overnight shift that starts on the day before', async ({ postShift }) => {
    const response = await postShift({ clockIn: '2026-09-30T22:00', clockOut: '2026-10-01T06:00' });

    expect(response.status).toBe(201);
  });

  test('cannot be edited', async ({ owner, paidShift }) => {
    const response = await owner.patch(`/shifts/${paidShift.id}`, {
      clockOut: '2026-10-15T19:00',
      reason,
    });

    expect(response.body).toMatchObject(CLOSED_PROBLEM);
  });

  test('cannot be moved out', async ({ owner, paidShift }) => {
    const response = await owner.patch(`/shifts/${paidShift.id}`, {
      ...buildDayTimes('2026-11-01'),
      reason,
    });

    expect(response.body).toMatchObject(CLOSED_PROBLEM);
  });

  test('cannot be moved in', async ({ owner, insertShift }) => {
    const { id } = await insertShift();

    const response = await owner.patch(`/shifts/${id}`, { ...buildDayTimes('2026-10-20'), reason });

    expect(response.body).toMatchObject(CLOSED_PROBLEM);
  });

  test('cannot be voided', async ({ owner, paidShift }) => {
    const response = await owner.post(`/shifts/${paidShift.id}/void`, { reason });

    expect(response.body).toMatchObject(CLOSED_PROBLEM);
  });

  test('accept no correction request', async ({ paidShift, postRequest }) => {
    const response = await postRequest({ shiftId: paidShift.id });

    expect(response.body).toMatchObject(CLOSED_PROBLEM);
  });

  test('accept no approval', async ({ organisation, owner, paidShift }) => {
    const request = await organisation.runInScope((db, createdAt) =>
      insertCorrectionRequest(db, {
        ...paidShift,
        kind: 'shift_edit',
        shiftId: paidShift.id,
        reason,
        createdAt,
      }),
    );

    const response = await owner.post(`/correction-requests/${request.id}/approve`);

    expect(response.body).toMatchObject(CLOSED_PROBLEM);
  });

  test('cannot be opened by a scan that arrived before the closing', async ({
    business,
    timeSource,
  }) => {
    const { owner, employee, store } = business;
    timeSource.setTime('2026-10-31T23:59:59Z');

    const response = await scanCurrentCode(employee, owner, store);

    expect(response.body).toMatchObject(CLOSED_PROBLEM);
  });

  test('can be confirmed', async ({ manager, paidShift }) => {
    const response = await manager.post(`/shifts/${paidShift.id}/confirm`);

    expect(response.body.status).toBe('confirmed');
  });
});

describe('a backdated pay rate', () => {
  test.for(['2026-09-01', '2026-10-15'])(
    'is refused from %s, which covers a shift of a closed period',
    async (date, { owner, employee }) => {
      const problem = await changeRate(owner, employee, '13.00', date);

      expect(problem).toMatchObject({
        ...CLOSED_PROBLEM,
        errors: [{ path: 'rateEffectiveFrom' }],
      });
    },
  );

  test('cannot be removed once it has paid a closed period', async ({
    owner,
    employee,
    insertShift,
  }) => {
    await insertShift();
    await changeRate(owner, employee, '13.00', '2026-11-01');
    await owner.post('/pay-periods', { from: '2026-11-01', to: '2026-11-01' });

    const response = await owner.delete(`/members/${employee.id}/pay-rates/2026-11-01`);

    expect(response.body.code).toBe('PAY_PERIOD_CLOSED');
  });

  test('is accepted when it changes no shift of a closed period', async ({
    owner,
    employee,
    insertShift,
  }) => {
    await insertShift();

    const member = await changeRate(owner, employee, '13.00', '2026-10-16');

    expect(member.hourlyRate).toBe('13.00');
  });
});
