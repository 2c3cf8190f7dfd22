import { expect } from '@playwright/test';

import { createTestShift } from '../server/tests/support/builders.ts';

import { getVisibleText, pickDateTime, pressButton } from './support/actions.ts';
import { test } from './support/fixtures.ts';

function createEmployeeShift({ organisation, store, employee }, clockIn, clockOut?) {
  return createTestShift(organisation, { member: employee, store, clockIn, clockOut });
}

async function openNewShiftForm(openApp, owner) {
  const page = await openApp(owner, { path: '/shifts' });
  await pressButton(page, 'Add a shift');
  await pressButton(page, /^Person:/);
  await page.getByRole('radio', { name: 'Maya Reyes' }).click();
  return page;
}

test('Acceptance check 5: Forced clock-out', async ({ openApp, business }) => {
  const shift = await createEmployeeShift(business, '2026-11-06T09:02:00Z');
  const page = await openApp(business.owner, { path: '/manage' });
  await pressButton(page, /^Shifts/);
  await pressButton(page, /^Maya Reyes/);
  await pressButton(page, 'Clock Maya out');
  await pressButton(page, 'Emergency');

  await pressButton(page, 'Clock out now');

  await expect(getVisibleText(page, 'Olivia Hart ended the shift')).toBeVisible();
  expect((await business.owner.get(`/shifts/${shift.id}`)).body).toMatchObject({
    status: 'closed',
    audits: [{ action: 'force_out', reason: 'Emergency' }],
  });
});

test('an added night shift across the autumn clock change lasts 9 hours', async ({
  openApp,
  business,
}) => {
  const page = await openNewShiftForm(openApp, business.owner);
  await pickDateTime(page, 'Date', '2026-10-24');
  await pickDateTime(page, 'Clock-in time', '22:00');
  await pickDateTime(page, 'Clock-out time', '06:00');
  await expect(getVisibleText(page, '9h 00m')).toBeVisible();
  await pressButton(page, 'No phone');

  await pressButton(page, 'Save shift');

  await expect(
    page.getByRole('button', { name: /^Maya Reyes.*22:00 – 06:00 \+1.*9h 00m/ }),
  ).toBeVisible();
});

test('an overlap names the shift that is in the way', async ({ openApp, business }) => {
  await createEmployeeShift(business, '2026-11-05T12:00:00Z', '2026-11-05T20:00:00Z');

  const page = await openNewShiftForm(openApp, business.owner);

  await expect(
    getVisibleText(page, /^This overlaps Maya's shift at High Street on Thu 5 Nov, 12:00 – 20:00/),
  ).toBeVisible();
});

test('an edit returns to the shift and shows the change in its history', async ({
  openApp,
  business,
}) => {
  await createEmployeeShift(business, '2026-11-05T09:00:00Z', '2026-11-05T17:00:00Z');
  const page = await openApp(business.owner, { path: '/shifts' });
  await pressButton(page, /^Maya Reyes/);
  await pressButton(page, 'Edit shift');
  await pickDateTime(page, 'Clock-in time', '08:30');
  await pressButton(page, 'Late scan');

  await pressButton(page, 'Save changes');

  await expect(getVisibleText(page, 'Clock-in changed from 09:00 to 08:30.')).toBeVisible();
});
