import { expect } from '@playwright/test';

import { TEST_PASSWORD } from '../server/tests/support/builders.ts';

import {
  decodeQrCode,
  fillField,
  getVisibleText,
  openTab,
  pressButton,
  scanCode,
  signIn,
} from './support/actions.ts';
import { test as baseTest } from './support/fixtures.ts';

const DAY_MS = 24 * 60 * 60_000;

const test = baseTest.extend({
  /** A tablet that the manager has set up as the kiosk of High Street. */
  kioskPage: async ({ openApp, business }, use) => {
    const page = await openApp(business.manager, {
      viewport: { width: 1180, height: 820 },
      hasTouch: true,
    });
    await openTab(page, 'Station');
    await pressButton(page, 'Kiosk Mode');
    await pressButton(page, 'Use this device as a kiosk');
    await fillField(page, 'Kiosk name', 'Front till');
    await pressButton(page, 'Start kiosk');
    await expect(page.getByRole('button', { name: 'Leave kiosk mode' })).toBeVisible();
    await expect(page.getByRole('dialog')).toBeHidden();
    await use(page);
  },
});

test('a kiosk clocks an employee in and shows their name', async ({
  kioskPage,
  openApp,
  business,
}) => {
  const employeePage = await openApp(business.employee, { path: '/scan' });

  await scanCode(employeePage, await decodeQrCode(kioskPage));

  await expect(employeePage.getByRole('heading', { name: 'Clocked in' })).toBeVisible();
  await expect(getVisibleText(kioskPage, 'Maya Reyes')).toBeVisible();
});

test('a kiosk shows a valid code after a restart 100 days later', async ({
  kioskPage,
  server,
  business,
}) => {
  server.timeSource.advanceClock(100 * DAY_MS);

  await kioskPage.goto('/');

  const token = await decodeQrCode(kioskPage);
  expect((await business.employee.post('/clock/scan', { token })).body.action).toBe('clock_in');
});

test('a kiosk pauses during a server outage and resumes after it', async ({ kioskPage }) => {
  await kioskPage.route('**/kiosk/station', (route) => route.abort());
  await expect(getVisibleText(kioskPage, 'Offline – codes paused')).toBeVisible();

  await kioskPage.unrouteAll();

  await expect(kioskPage.getByRole('img', { name: 'Clock-in code' })).toBeVisible();
});

test('a kiosk stops when the owner revokes it', async ({ kioskPage, openApp, business }) => {
  const ownerPage = await openApp(business.owner, { path: '/kiosk-mode' });

  await pressButton(ownerPage, 'Revoke Front till');
  await pressButton(ownerPage, 'Revoke');

  await expect(getVisibleText(ownerPage, 'No kiosks yet')).toBeVisible();
  await expect(getVisibleText(kioskPage, 'This kiosk has been turned off.')).toBeVisible();
});

test('a kiosk stops when its manager is removed from the store', async ({
  kioskPage,
  business: { owner, manager, otherStore },
}) => {
  await owner.patch(`/members/${manager.id}`, { storeIds: [otherStore.id] });

  await expect(getVisibleText(kioskPage, 'This kiosk has been turned off.')).toBeVisible();
});

test('leaving kiosk mode revokes the kiosk and leads to Sign In', async ({
  kioskPage,
  business: { owner, employee },
}) => {
  await pressButton(kioskPage, 'Leave kiosk mode');
  await pressButton(kioskPage, 'Leave');

  await signIn(kioskPage, employee.email, TEST_PASSWORD);

  await expect(getVisibleText(kioskPage, 'Not clocked in')).toBeVisible();
  expect((await owner.get('/kiosks')).body.items).toEqual([]);
});
