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
import { test } from './support/fixtures.ts';

test('the app contacts no host but its own API', async ({ openApp, server, business }) => {
  const page = await openApp();
  const contactedHosts = new Set();
  page.on('request', (request) => contactedHosts.add(new URL(request.url()).host));
  page.on('websocket', (socket) => contactedHosts.add(new URL(socket.url()).host));
  await page.reload();

  await signIn(page, business.manager.email, TEST_PASSWORD);
  await openTab(page, 'Station');
  await decodeQrCode(page);
  await pressButton(page, 'Clock me in');
  await pressButton(page, 'Done');
  await pressButton(page, 'Close');
  for (const tabName of ['Deliveries', 'Reports', 'Me']) await openTab(page, tabName);
  await pressButton(page, /^New Delivery/);
  await pressButton(page, /^High Street/);
  await scanCode(page, '5012345678900');
  await fillField(page, 'Quantity', '24');
  await pressButton(page, 'Add line');
  await pressButton(page, 'Submit 1 line');
  await pressButton(page, 'Submit');
  await expect(getVisibleText(page, 'Submitted')).toBeVisible();

  // The preview's own host serves the files that a phone has in its bundle.
  contactedHosts.delete(new URL(page.url()).host);
  expect([...contactedHosts]).toEqual([new URL(server.url).host]);
});
