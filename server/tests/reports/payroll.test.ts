import { expect } from 'vitest';

import { test } from '../support/apiTest.ts';
import { MARCH } from '../support/finance.ts';
import { fetchCsvRecords } from '../support/reports.ts';
import { createClosedShift } from '../support/shifts.ts';

const PATH = '/reports/payroll';

async function createShiftAtEachStore(business) {
  const minutes = 440;
  await createClosedShift(business, { minutes });
  await createClosedShift(business, { minutes, date: '2026-03-11', store: business.otherStore });
}

test("splits a member's gross pay by store", async ({ business, owner }) => {
  await createShiftAtEachStore(business);

  expect((await owner.get(PATH, MARCH)).body.items).toMatchObject([
    {
      memberName: 'Maya Reyes',
      durationMinutes: 880,
      hours: '14.67',
      rates: [{ hourlyRate: '12.50', durationMinutes: 880 }],
      amount: '183.33',
      stores: [
        { storeName: 'High Street', hours: '7.33', amount: '91.67' },
        { storeName: 'Riverside', hours: '7.33', amount: '91.66' },
      ],
    },
  ]);
});

test('pages by name, with the totals of all members', async ({ business, owner, manager }) => {
  await createClosedShift(business, { member: manager });
  await createClosedShift(business);
  const firstPage = await owner.get(PATH, { ...MARCH, limit: 1 });

  const { body } = await owner.get(PATH, { ...MARCH, cursor: firstPage.body.nextCursor });

  expect(body).toMatchObject({
    items: [{ memberName: 'Priya Shah' }],
    nextCursor: null,
    totals: { memberCount: 2, durationMinutes: 900, hours: '15.00', amount: '187.50' },
  });
});

test('lists a member whose rate is zero', async ({ business, owner }) => {
  await createClosedShift(business, { hourlyRate: '0' });

  const { body } = await owner.get(PATH, MARCH);

  expect(body.items).toMatchObject([{ durationMinutes: 450, amount: '0.00' }]);
});

test("exports a record for each store and the member's total once", async ({
  business,
  employee,
}) => {
  await createShiftAtEachStore(business);

  expect(await fetchCsvRecords(business.owner, PATH, MARCH)).toEqual([
    `Maya Reyes,${employee.email},High Street,440,7.33,12.50,91.67,183.33`,
    `Maya Reyes,${employee.email},Riverside,440,7.33,12.50,91.66,`,
  ]);
});

test('exports each of several rates with a decimal comma', async ({
  business,
  owner,
  employee,
}) => {
  await createClosedShift(business, { minutes: 480, hourlyRate: '9.50' });
  await createClosedShift(business, { minutes: 480, hourlyRate: '13.00', date: '2026-03-20' });
  const query = { ...MARCH, delimiter: 'semicolon', decimalSeparator: 'comma' };

  expect(await fetchCsvRecords(owner, PATH, query)).toEqual([
    `Maya Reyes;${employee.email};High Street;960;16,00;9,50 / 13,00;180,00;180,00`,
  ]);
});
