import { describe, expect } from 'vitest';

import { test as apiTest } from '../support/apiTest.ts';
import { createTestMember, createTestShift, createTestStore } from '../support/builders.ts';
import { fetchClockToken } from '../support/clock.ts';
import { fetchWages } from '../support/finance.ts';
import { changeRate, editMember, fetchMember } from '../support/members.ts';
import { buildDayTimes, createClosedShift } from '../support/shifts.ts';

/** `member` has a rate of 12.00, and worked 8 hours on 10 March and on 20 March. */
const test = apiTest.extend({
  member: async ({ organisation, store }, use) => {
    const member = await createTestMember(organisation, { hourlyRate: '12.00' });
    for (const date of ['2026-03-10', '2026-03-20']) {
      await createTestShift(organisation, { member, store, ...buildDayTimes(date) });
    }
    await use(member);
  },
});

describe('a rate change for a member with shifts', () => {
  test('applies from today by default', async ({ owner, member }) => {
    const { payRates } = await changeRate(owner, member, '13.00');

    expect(payRates).toEqual([
      { effectiveFrom: '2026-11-02', hourlyRate: '13.00', current: true },
      { effectiveFrom: null, hourlyRate: '12.00', current: false },
    ]);
  });

  test("takes today from the member's store", async ({ organisation, owner, member }) => {
    const store = await createTestStore(organisation, { timezone: 'Pacific/Honolulu' });
    await editMember(owner, member, { storeIds: [store.id] });

    const { payRates } = await changeRate(owner, member, '13.00');

    expect(payRates[0].effectiveFrom).toBe('2026-11-01');
  });

  test.for([
    ['2026-03-16', '200.00'],
    ['2026-03-20', '200.00'],
    ['2026-03-21', '192.00'],
  ])('from %s gives wages of %s', async ([date, expectedWages], { owner, member }) => {
    await changeRate(owner, member, '13.00', date);

    expect(await fetchWages(owner)).toBe(expectedWages);
  });

  test('updates earlier shifts when it is backdated', async ({ owner, member }) => {
    await changeRate(owner, member, '13.00', '2026-03-16');

    await changeRate(owner, member, '13.00', '2026-03-01');

    expect(await fetchWages(owner)).toBe('208.00');
  });

  test('applies only until the next rate', async ({ owner, member }) => {
    await changeRate(owner, member, '14.00', '2026-03-16');

    await changeRate(owner, member, '13.00', '2026-03-01');

    expect(await fetchWages(owner)).toBe('216.00');
  });

  test('replaces a rate of the same date', async ({ owner, member }) => {
    await changeRate(owner, member, '31.00', '2026-03-16');

    await changeRate(owner, member, '13.00', '2026-03-16');

    expect(await fetchWages(owner)).toBe('200.00');
  });

  test('adds no history entry for an unchanged rate', async ({ owner, member }) => {
    const { payRates } = await changeRate(owner, member, '12');

    expect(payRates).toEqual([{ effectiveFrom: null, hourlyRate: '12.00', current: true }]);
  });

  test("leaves other members' wages unchanged", async ({ business, owner, member }) => {
    await createClosedShift(business, { minutes: 480 });

    await changeRate(owner, member, '0', '2026-03-01');

    expect(await fetchWages(owner)).toBe('100.00');
  });

  test('becomes current on its future date', async ({ owner, member, timeSource }) => {
    await changeRate(owner, member, '13.00', '2026-12-01');

    timeSource.setTime('2026-12-01T00:00Z');

    expect((await fetchMember(owner, member)).hourlyRate).toBe('13.00');
  });

  test('applies to a shift that starts concurrently', async ({
    owner,
    member,
    store,
    timeSource,
  }) => {
    const token = await fetchClockToken(owner, store);

    await Promise.all([changeRate(owner, member, '13.00'), member.post('/clock/scan', { token })]);

    timeSource.setTime('2026-11-02T10:00Z');
    await member.post('/clock/scan', { token: await fetchClockToken(owner, store) });
    expect(await fetchWages(owner, { from: '2026-11-02', to: '2026-11-02' })).toBe('13.00');
  });
});

describe('a rate change for a member without shifts', () => {
  test('replaces the first rate', async ({ owner, employee }) => {
    const { payRates } = await changeRate(owner, employee, '13.00');

    expect(payRates).toEqual([{ effectiveFrom: null, hourlyRate: '13.00', current: true }]);
  });

  test('keeps the first rate until a future date', async ({ owner, employee }) => {
    const { payRates } = await changeRate(owner, employee, '13.00', '2026-12-01');

    expect(payRates).toEqual([
      { effectiveFrom: '2026-12-01', hourlyRate: '13.00', current: false },
      { effectiveFrom: null, hourlyRate: '12.50', current: true },
    ]);
  });
});

describe('hourlyRate', () => {
  test.for([
    ['0', '0.00'],
    ['10000', '10000.00'],
    [' 9.500 ', '9.50'],
  ])('"%s" is stored as %s', async ([hourlyRate, expectedRate], { owner, employee }) => {
    expect((await changeRate(owner, employee, hourlyRate)).hourlyRate).toBe(expectedRate);
  });

  test.for(['-0.01', '10000.01', '12.505', '1e2', '', 12.5])(
    '%j is refused',
    async (hourlyRate, { owner, employee }) => {
      const problem = await changeRate(owner, employee, hourlyRate);

      expect(problem).toMatchObject({
        code: 'VALIDATION_FAILED',
        errors: [{ path: 'hourlyRate' }],
      });
    },
  );

  test('is required with rateEffectiveFrom', async ({ owner, employee }) => {
    const { errors } = await changeRate(owner, employee, undefined, '2026-03-01');

    expect(errors).toEqual([{ path: 'hourlyRate', message: 'is required with rateEffectiveFrom' }]);
  });
});

describe('DELETE /members/:id/pay-rates/:effectiveFrom', () => {
  test('restores the previous rate on shifts', async ({ owner, member }) => {
    await changeRate(owner, member, '31.00', '2026-03-16');

    await owner.delete(`/members/${member.id}/pay-rates/2026-03-16`);

    expect(await fetchWages(owner)).toBe('192.00');
  });

  test('refuses the date under which the first rate is stored', async ({ owner, member }) => {
    const response = await owner.delete(`/members/${member.id}/pay-rates/1000-01-01`);

    expect(response.body.code).toBe('VALIDATION_FAILED');
  });
});
