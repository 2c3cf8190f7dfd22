import { expect } from '@playwright/test';

import { createTestShift } from '../server/tests/support/builders.ts';

import { fillField, getVisibleText, pressButton } from './support/actions.ts';
import { exportCsv } from './support/downloads.ts';
import { test } from './support/fixtures.ts';

const LAST_WEEK = { from: '2026-10-26', to: '2026-11-01' };

async function voidShift(page, shiftId) {
  await page.goto(`/shifts/${shiftId}`);
  await pressButton(page, 'Void this shift');
  await fillField(page, 'Reason', 'Scanned by mistake');
  await pressButton(page, 'Void shift');
}

function createShift(business, date = '2026-10-27', store = business.store) {
  return createTestShift(business.organisation, {
    member: business.employee,
    store,
    clockIn: `${date}T09:00:00Z`,
    clockOut: `${date}T16:20:00Z`,
  });
}

test("splits a person's gross pay by store, to the penny", async ({ openApp, business }) => {
  await createShift(business);
  await createShift(business, '2026-10-28', business.otherStore);
  const page = await openApp(business.owner, { path: '/manage' });
  await pressButton(page, /^Payroll/);

  await pressButton(page, /^Maya Reyes.*£183\.33/);

  await expect(page.getByRole('dialog')).toContainText(/High Street.*£91\.67.*Riverside.*£91\.66/);
});

test('a rate entered from the zero-rate warning pays the unpaid shifts', async ({
  openApp,
  business,
}) => {
  await business.owner.patch(`/members/${business.employee.id}`, { hourlyRate: '0' });
  await createShift(business);
  const page = await openApp(business.owner, { path: '/payroll' });
  await pressButton(page, /^No pay rate/);
  await fillField(page, 'Hourly rate', '12.50');

  await pressButton(page, 'Save rate');
  await pressButton(page, 'Back');

  await expect(page.getByRole('button', { name: 'Gross pay: £91.67' })).toBeVisible();
});

test('exports the payroll', async ({ openApp, business }) => {
  await createShift(business);
  const page = await openApp(business.owner, { path: '/payroll' });

  expect(await exportCsv(page)).toEqual({
    fileName: 'Payroll-2026-10-26-to-2026-11-01.csv',
    content:
      '\uFEFFName,Email,Store,Minutes,Hours,Hourly rates,Gross pay at store,Total gross pay\r\n' +
      `Maya Reyes,${business.employee.email},High Street,440,7.33,12.50,91.67,91.67\r\n`,
  });
});

test('after a pay period is closed, a change to its shift is refused', async ({
  openApp,
  business,
}) => {
  const { id: shiftId } = await createShift(business);
  const page = await openApp(business.owner, { path: '/payroll' });
  await pressButton(page, 'Close pay period');
  await pressButton(page, 'Close and lock');
  await expect(getVisibleText(page, 'Closed')).toBeVisible();

  await voidShift(page, shiftId);

  await expect(getVisibleText(page, /closed pay period/)).toBeVisible();
});

test('reopening a pay period allows a change to its shift again', async ({ openApp, business }) => {
  const { owner } = business;
  const { id: shiftId } = await createShift(business);
  await owner.post('/pay-periods', LAST_WEEK);
  const page = await openApp(owner, { path: '/payroll' });
  await pressButton(page, 'Pay periods');
  await pressButton(page, /Closed by Olivia Hart/);
  await pressButton(page, 'Reopen');
  await fillField(page, 'Reason', 'Maya stayed late on Tuesday');
  await pressButton(page, 'Reopen pay period');
  await expect(getVisibleText(page, 'Reopened by Olivia Hart')).toBeVisible();

  await voidShift(page, shiftId);

  await expect(getVisibleText(page, 'Shift voided')).toBeVisible();
});
