import fc from 'fast-check';
import { expect } from 'vitest';

import { groupByKey, sumField } from '../../src/domain/collections.ts';
import { addToDate, addToInstant } from '../../src/domain/storeTime.ts';
import { findWorkedTimes } from '../../src/modules/finance/figureRepository.ts';
import { DEFAULT_TEST_TIME, test as apiTest } from '../support/apiTest.ts';
import { createTestBusiness } from '../support/builders.ts';
import { scanCurrentCode } from '../support/clock.ts';
import { MARCH } from '../support/finance.ts';
import { buildDayTimes, createClosedShift } from '../support/shifts.ts';

const reason = 'Correction';
const ALL_DATES = { from: '2026-08-01', to: '2027-01-31' };
const TOTALLED_SHIFTS = "shifts WHERE status IN ('closed', 'confirmed')";

const WRITES = {
  create: ({ owner, member, store, date, minutes }) =>
    owner.post('/shifts', {
      memberId: member.id,
      storeId: store.id,
      ...buildDayTimes(date, minutes),
      reason,
    }),
  edit: ({ owner, shiftId, store, date, minutes }) =>
    owner.patch(`/shifts/${shiftId}`, {
      storeId: store.id,
      ...buildDayTimes(date, minutes),
      reason,
    }),
  void: ({ owner, shiftId }) => owner.post(`/shifts/${shiftId}/void`, { reason }),
  confirm: ({ owner, shiftId }) => owner.post(`/shifts/${shiftId}/confirm`),
  forceOut: ({ owner, openShiftId }) => owner.post(`/shifts/${openShiftId}/force-out`, { reason }),
  changeRate: ({ owner, member, date, hourlyRate }) =>
    owner.patch(`/members/${member.id}`, { hourlyRate, rateEffectiveFrom: date }),
  scan: ({ owner, member, store }) => scanCurrentCode(member, owner, store),
};

/** Sends a random sequence of every kind of shift write. Refused writes are part of the sequence. */
async function applyRandomWrites(business, timeSource) {
  const { owner, manager, employee, store, otherStore } = business;
  const stepArbitrary = fc.record({
    name: fc.constantFrom(...Object.keys(WRITES)),
    member: fc.constantFrom(manager, employee),
    store: fc.constantFrom(store, otherStore),
    date: fc.nat(75).map((days) => addToDate('2026-08-15', { days })),
    minutes: fc.integer({ min: 1, max: 600 }),
    hourlyRate: fc.constantFrom('0.00', '11.44', '12.50'),
    shiftIndex: fc.nat(),
  });

  const acceptedNames = new Set();
  for (const step of fc.sample(stepArbitrary, { seed: 1, numRuns: 200, unbiased: true })) {
    timeSource.setTime(addToInstant(timeSource.getCurrentTime(), { minutes: step.minutes }));
    const { items } = (await owner.get('/shifts')).body;
    const shiftId = items[step.shiftIndex % items.length]?.id;
    const openShiftId = items.find(({ status }) => status === 'open')?.id;
    const { ok } = await WRITES[step.name]({ ...step, owner, shiftId, openShiftId });
    if (ok) acceptedNames.add(step.name);
  }
  expect(acceptedNames).toEqual(new Set(Object.keys(WRITES)));
}

const test = apiTest.extend({
  editedBusiness: [
    async ({ fileServer }, use) => {
      fileServer.timeSource.setTime(DEFAULT_TEST_TIME);
      const business = await createTestBusiness(fileServer);
      await applyRandomWrites(business, fileServer.timeSource);
      await use(business);
    },
    { scope: 'file' },
  ],
});

function queryRows({ organisation }, sql, parameters?) {
  return organisation.runInScope((db) => db.queryRows(sql, parameters));
}

function sumMinutesByKey(workedTimes) {
  const groups = groupByKey(workedTimes, (time) =>
    [time.memberId, time.storeId, time.hourlyRate].join(),
  );
  return new Map([...groups].map(([key, times]) => [key, sumField(times, 'durationMinutes')]));
}

test("the daily rollup equals the shifts' sums", async ({ editedBusiness }) => {
  const totals = await queryRows(
    editedBusiness,
    'SELECT * FROM daily_store_totals WHERE shift_count <> 0 ORDER BY work_date, store_id',
  );

  const expectedTotals = await queryRows(
    editedBusiness,
    `SELECT org_id, work_date, store_id, COUNT(*) AS shift_count,
            CAST(SUM(duration_minutes) AS SIGNED) AS duration_minutes,
            SUM(duration_minutes * hourly_rate) AS rate_minutes
     FROM ${TOTALLED_SHIFTS} GROUP BY org_id, work_date, store_id ORDER BY work_date, store_id`,
  );
  expect(totals).toEqual(expectedTotals);
});

test("the worked times of any range equal the shifts' sums", ({ editedBusiness }) => {
  const property = fc.asyncProperty(fc.nat(120), fc.nat(120), async (startDayIndex, days) => {
    const from = addToDate(ALL_DATES.from, { days: startDayIndex });
    const range = { from, to: addToDate(from, { days }) };

    const workedTimes = await editedBusiness.organisation.runInScope((db) =>
      findWorkedTimes(db, range),
    );

    const shifts = await queryRows(
      editedBusiness,
      `SELECT member_id AS memberId, store_id AS storeId, hourly_rate AS hourlyRate,
              duration_minutes AS durationMinutes
       FROM ${TOTALLED_SHIFTS} AND work_date BETWEEN :from AND :to`,
      range,
    );
    expect(sumMinutesByKey(workedTimes)).toEqual(sumMinutesByKey(shifts));
  });
  return fc.assert(property, { seed: 1, numRuns: 100 });
});

test.for([
  ['owner', undefined],
  ['owner', 'otherStore'],
  ['manager', undefined],
  ['manager', 'store'],
])(
  "the %s's attendance totals equal the sums of the rows with the filter %s",
  async ([role, storeKey], { editedBusiness }) => {
    const query = { ...ALL_DATES, store: editedBusiness[storeKey]?.id, limit: 200 };

    const { items, totals } = (await editedBusiness[role].get('/reports/attendance', query)).body;

    expect(totals).toEqual({
      shiftCount: items.length,
      durationMinutes: sumField(items, 'durationMinutes'),
      openCount: items.filter(({ status }) => status === 'open').length,
      unconfirmedCount: items.filter(({ status }) => status === 'closed').length,
      confirmableCount: items.filter(({ canConfirm }) => canConfirm).length,
    });
  },
);

test('removes a member from payroll when their only shift is voided', async ({
  business,
  owner,
}) => {
  const shift = await createClosedShift(business);

  await owner.post(`/shifts/${shift.id}/void`, { reason });

  expect((await owner.get('/reports/payroll', MARCH)).body.items).toEqual([]);
});
