import { randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';

import { createTestBusiness } from '../server/tests/support/builders.ts';

import { fillField, getVisibleText, openTab, pressButton, scanCode } from './support/actions.ts';
import { test } from './support/fixtures.ts';

const OAT_MILK = { barcode: '5012345678900', productName: 'Oat milk 1 l' };

/** The employee submits 10 pieces of each of `products`. */
async function createDelivery({ employee, store }, products = [OAT_MILK]) {
  const lines = products.map((product) => ({ ...product, qtySent: '10', unit: 'pcs' }));
  return (await employee.post('/deliveries', { id: randomUUID(), storeId: store.id, lines })).body;
}

test('Acceptance check 7: Discrepancy', async ({ openApp, business }) => {
  const delivery = await createDelivery(business);
  const boardPage = await openApp(business.owner, { path: '/deliveries' });
  const boardRow = boardPage.getByRole('button', { name: 'High Street · No. 1' });
  await expect(boardRow).toContainText('Submitted');
  const managerPage = await openApp(business.manager);
  await openTab(managerPage, 'Deliveries');
  await pressButton(managerPage, /High Street · No\. 1/);

  await pressButton(managerPage, 'Oat milk 1 l received: not counted');
  await fillField(managerPage, 'Received quantity', '9');
  await pressButton(managerPage, 'Save');
  await pressButton(managerPage, 'Confirm');
  await pressButton(managerPage, 'Confirm with Discrepancy');

  await expect(getVisibleText(managerPage, 'Discrepancy recorded')).toBeVisible();
  await expect(boardRow).toContainText('Discrepancy');
  expect((await business.owner.get(`/deliveries/${delivery.id}`)).body).toMatchObject({
    status: 'discrepancy',
    lines: [{ qtySent: '10', qtyReceived: '9' }],
  });
});

test('Acceptance check 8: Isolation', async ({ openApp, server, business }) => {
  const delivery = await createDelivery(business);
  const { owner: otherOwner } = await createTestBusiness(server);

  const page = await openApp(otherOwner, { path: `/deliveries/${delivery.id}` });

  await expect(
    getVisibleText(page, "We couldn't find that. It may have been removed."),
  ).toBeVisible();
  expect((await otherOwner.get(`/deliveries/${delivery.id}`)).status).toBe(404);
  expect((await otherOwner.get('/deliveries')).body.items).toEqual([]);
  expect((await business.owner.get(`/deliveries/${delivery.id}`)).status).toBe(200);
});

test('a scan jumps to its line in a delivery of 1,000 lines', async ({ openApp, business }) => {
  const products = Array.from({ length: 1000 }, (_, index) => ({
    barcode: `SKU-${index}`,
    // Names that wrap make the row heights differ from the list's estimate.
    productName: index % 3 === 1 ? 'Organic wholegrain stoneground spelt flour 1.5 kg' : null,
  }));
  const delivery = await createDelivery(business, products);
  const page = await openApp(business.manager, { path: `/deliveries/${delivery.id}/verify` });
  await pressButton(page, 'Scan an item');

  await scanCode(page, 'SKU-870');

  await expect(page.getByRole('checkbox', { name: 'SKU-870 arrived as sent' })).toBeInViewport();
});
