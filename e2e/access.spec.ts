import { expect } from '@playwright/test';

import { createTestMember } from '../server/tests/support/builders.ts';
import { createClosedShift } from '../server/tests/support/shifts.ts';

import { getVisibleText, openTab, pressButton } from './support/actions.ts';
import { test } from './support/fixtures.ts';

const YESTERDAY = { date: '2026-11-05' };

function assignManager({ owner, manager }, stores) {
  return owner.patch(`/members/${manager.id}`, { storeIds: stores.map(({ id }) => id) });
}

/** The shift is added after the report has loaded, so its row shows that live updates have started. */
async function openLiveReport(openApp, business) {
  const page = await openApp(business.manager, { path: '/reports' });
  await expect(getVisibleText(page, 'No shifts on these dates')).toBeVisible();
  await business.owner.post('/shifts', {
    memberId: business.employee.id,
    storeId: business.store.id,
    clockIn: '2026-11-04T09:00',
    clockOut: '2026-11-04T17:00',
    reason: 'No phone',
  });
  await expect(getVisibleText(page, 'Maya Reyes')).toBeVisible();
  return page;
}

test('an open report drops the shifts of a store that its manager loses', async ({
  openApp,
  business,
}) => {
  const page = await openLiveReport(openApp, business);

  await assignManager(business, [business.otherStore]);

  await expect(getVisibleText(page, 'No shifts on these dates')).toBeVisible();
});

test('an open report gains the shifts of a newly assigned store', async ({ openApp, business }) => {
  await createClosedShift(business, { ...YESTERDAY, store: business.otherStore });
  const page = await openLiveReport(openApp, business);

  await assignManager(business, [business.store, business.otherStore]);

  await expect(getVisibleText(page, '09:00 – 16:30 · Riverside')).toBeVisible();
});

test('New Delivery lists a store that was added while the app was open', async ({
  openApp,
  business,
}) => {
  const page = await openLiveReport(openApp, business);
  await business.owner.post('/stores', { name: 'Quay', timezone: 'Europe/London' });
  await openTab(page, 'Deliveries');

  await pressButton(page, 'New Delivery');

  await expect(getVisibleText(page, 'Quay')).toBeVisible();
});

test('a shift leaves the screen of a manager who loses its store', async ({
  openApp,
  business,
}) => {
  const shift = await createClosedShift(business, YESTERDAY);
  const page = await openApp(business.manager, { path: `/shifts/${shift.id}` });
  await expect(getVisibleText(page, 'Maya Reyes')).toBeVisible();

  await assignManager(business, [business.otherStore]);

  await expect(getVisibleText(page, /^We couldn't find that/)).toBeVisible();
});

test('a demotion closes an owner form that has unsaved changes', async ({ openApp, business }) => {
  const secondOwner = await createTestMember(business.organisation, { role: 'owner' });
  const page = await openApp(secondOwner, { path: '/shifts/new' });
  await pressButton(page, 'No phone');

  await business.owner.patch(`/members/${secondOwner.id}`, { role: 'employee' });

  await expect(getVisibleText(page, 'Not clocked in')).toBeVisible();
});

test('a restart after a promotion keeps the new role', async ({ openApp, business }) => {
  const page = await openApp(business.employee);
  await business.owner.patch(`/members/${business.employee.id}`, { role: 'owner' });
  await openTab(page, 'Manage');
  await page.waitForURL('/manage');

  await page.reload();

  await expect(page.getByRole('heading', { name: 'Manage' })).toBeVisible();
});
