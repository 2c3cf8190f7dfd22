import { expect } from '@playwright/test';

import { fillField, getVisibleText, pressButton, scanCode } from './support/actions.ts';
import { test } from './support/fixtures.ts';

async function addLine(page, { barcode, productName, qtySent, unit }) {
  await scanCode(page, barcode);
  await fillField(page, 'Product name', productName);
  await fillField(page, 'Quantity', qtySent);
  await page.getByRole('radio', { name: unit, exact: true }).click();
  await pressButton(page, 'Add line');
  await expect(page.getByRole('dialog')).toBeHidden();
}

const LINES = [
  { barcode: '5012345678900', productName: 'Oat milk 1 l', qtySent: '24', unit: 'pcs' },
  { barcode: '4006381333931', productName: 'Espresso beans', qtySent: '7.5', unit: 'kg' },
];

async function submitDelivery(page) {
  await pressButton(page, /^New Delivery/);
  await pressButton(page, /^High Street/);
  await expect(getVisibleText(page, 'No lines yet')).toBeVisible();
  for (const line of LINES) await addLine(page, line);
  await pressButton(page, 'Submit 2 lines');
  await pressButton(page, 'Submit');
}

/** A phone has the app installed, so the preview's own files still load while it is offline. */
async function disconnectDevice(page) {
  await page.context().route(`${process.env.PREVIEW_URL}/**`, async (route) => {
    await route.fulfill({ response: await route.fetch() });
  });
  // Chromium treats a routed page as public, and such a page needs this to call the local API.
  await page.context().grantPermissions(['local-network-access']);
  await page.context().setOffline(true);
}

test('Acceptance check 6: Delivery', async ({ openApp, business: { owner, employee } }) => {
  const boardPage = await openApp(owner, { path: '/deliveries' });
  await expect(getVisibleText(boardPage, 'No deliveries yet')).toBeVisible();

  await submitDelivery(await openApp(employee));

  await expect(boardPage.getByRole('button', { name: /^High Street · No. 1/ })).toContainText(
    /2 lines.*Submitted/,
    { timeout: 3000 },
  );
});

test('Acceptance check 11: Offline draft', async ({ openApp, business: { owner, employee } }) => {
  const firstPage = await openApp(employee);
  await expect(getVisibleText(firstPage, 'Not clocked in')).toBeVisible();
  await disconnectDevice(firstPage);
  await submitDelivery(firstPage);
  await expect(getVisibleText(firstPage, 'Waiting')).toBeVisible();

  await firstPage.close();
  const restartedPage = await firstPage.context().newPage();
  await restartedPage.goto('/');
  await expect(getVisibleText(restartedPage, /^You're offline/)).toBeVisible();
  await pressButton(restartedPage, /1 waiting to send/);
  expect((await owner.get('/deliveries')).body.items).toEqual([]);

  await restartedPage.context().setOffline(false);

  await expect(getVisibleText(restartedPage, 'Submitted')).toBeVisible();
  const deliveries = (await owner.get('/deliveries')).body.items;
  expect(deliveries).toHaveLength(1);
  expect((await owner.get(`/deliveries/${deliveries[0].id}`)).body.lines).toMatchObject(LINES);
});
