import { expect } from '@playwright/test';

import { createTestShift, TEST_PASSWORD } from '../server/tests/support/builders.ts';

import {
  decodeQrCode,
  getVisibleText,
  openTab,
  pressButton,
  scanCode,
  signIn,
} from './support/actions.ts';
import { test } from './support/fixtures.ts';

test('Acceptance check 2: Clock in', async ({ openApp, business: { manager, employee } }) => {
  const attendancePage = await openApp(manager);
  await expect(getVisibleText(attendancePage, 'Nobody has clocked in yet')).toBeVisible();
  const stationPage = await openApp(manager);
  await openTab(stationPage, 'Station');
  const employeePage = await openApp();
  await signIn(employeePage, employee.email, TEST_PASSWORD);
  await pressButton(employeePage, 'Scan to clock in');

  await scanCode(employeePage, await decodeQrCode(stationPage));

  await expect(employeePage.getByRole('heading', { name: 'Clocked in' })).toBeVisible();
  await expect(getVisibleText(attendancePage, 'Maya Reyes')).toBeVisible({ timeout: 3000 });
});

test('Acceptance check 3: Replay rejected', async ({
  openApp,
  server,
  business: { manager, employee },
}) => {
  const employeePage = await openApp(employee, { path: '/scan' });
  const stationPage = await openApp(manager, { path: '/station' });
  const token = await decodeQrCode(stationPage);
  server.timeSource.advanceClock(30_000);

  await scanCode(employeePage, token);

  await expect(getVisibleText(employeePage, 'Code expired, scan again')).toBeVisible();
  expect((await employee.get('/shifts')).body.items).toEqual([]);
});

test('Acceptance check 4: Clock out elsewhere', async ({ openApp, business }) => {
  const { organisation, store, otherStore, owner, employee } = business;
  await createTestShift(organisation, { member: employee, store, clockIn: '2026-11-06T09:02:00Z' });
  const employeePage = await openApp(employee);
  await pressButton(employeePage, 'Scan to clock out');
  const stationPage = await openApp(owner, { path: '/station' });
  await pressButton(stationPage, 'High Street');
  await stationPage.getByRole('radio', { name: 'Riverside' }).click();
  await expect(stationPage.getByRole('dialog')).toBeHidden();

  await scanCode(employeePage, await decodeQrCode(stationPage));

  await expect(employeePage.getByRole('heading', { name: 'Clocked out' })).toBeVisible();
  expect((await employee.get('/shifts')).body.items).toMatchObject([
    { status: 'closed', storeId: store.id, clockOutStoreId: otherStore.id },
  ]);
});

test('the station pauses while offline and shows a code after reconnecting', async ({
  openApp,
  business,
}) => {
  const page = await openApp(business.manager, { path: '/station' });
  const codeImage = page.getByRole('img', { name: 'Clock-in code' });
  await expect(codeImage).toBeVisible();

  await page.context().setOffline(true);
  await expect(getVisibleText(page, 'Offline – codes paused')).toBeVisible();
  await expect(codeImage).toBeHidden();

  await page.context().setOffline(false);
  await expect(codeImage).toBeVisible();
});
