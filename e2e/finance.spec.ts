import { expect } from '@playwright/test';

import { createTestEntry } from '../server/tests/support/finance.ts';
import { createClosedShift } from '../server/tests/support/shifts.ts';

import { fillField, getVisibleText, openTab, pressButton } from './support/actions.ts';
import { test } from './support/fixtures.ts';

const YESTERDAY = '2026-11-05';

function getFigure(page, name) {
  return page.getByRole('button', { name, exact: true });
}

async function recordEntry(page, { kind, amount, category }) {
  await page.getByRole('button', { name: 'Add an entry' }).first().click();
  await pressButton(page.getByRole('dialog'), new RegExp(`^${kind}`));
  await fillField(page, 'Amount', amount);
  await pressButton(page, /^Store:/);
  await page.getByRole('radio', { name: 'High Street' }).click();
  await pressButton(page, category);
  await pressButton(page, /^Save/);
  await expect(page.getByRole('heading', { name: 'New Entry' })).toBeHidden();
}

test('Acceptance check 9: Wage calculation', async ({ openApp, business }) => {
  await createClosedShift(business, { date: YESTERDAY, minutes: 450 });
  const page = await openApp(business.owner);

  await openTab(page, 'Finance');

  await expect(getFigure(page, 'Wages: £93.75')).toBeVisible();
  await expect(getFigure(page, 'Maya Reyes 7h 30m at £12.50/h £93.75')).toBeVisible();
});

test('Acceptance check 10: Profit', async ({ openApp, business }) => {
  await createClosedShift(business, { date: YESTERDAY, minutes: 450 });
  const page = await openApp(business.owner);
  await openTab(page, 'Finance');
  await page.getByRole('radio', { name: 'Day' }).click();
  await pressButton(page, 'Previous period');

  await recordEntry(page, { kind: 'Sale', amount: '1000', category: 'Takings' });
  await recordEntry(page, { kind: 'Expense', amount: '200', category: 'Stock' });

  await expect(getFigure(page, 'Profit: £706.25')).toBeVisible();
  await expect(getFigure(page, 'Cash flow: £800')).toBeVisible();
});

test('Owner Home shows a clock-in live', async ({ openApp, business }) => {
  const { owner, manager, employee, store } = business;
  await createTestEntry(business, { periodStart: YESTERDAY });
  const page = await openApp(owner);
  await expect(getVisibleText(page, 'Nobody')).toBeVisible();

  const { token } = (await manager.get(`/clock-sessions/${store.id}/token`)).body;
  await employee.post('/clock/scan', { token });

  await expect(getFigure(page, /^High Street 1 in now · Maya/)).toBeVisible({ timeout: 3000 });
});

test("Finance opens on Owner Home's week while one store is in the next week", async ({
  openApp,
  business,
  server,
}) => {
  await business.owner.post('/stores', { name: 'Akiba', timezone: 'Asia/Tokyo' });
  server.timeSource.setTime('2026-11-08T16:00:00Z');

  const page = await openApp(business.owner, { path: '/finance' });

  await expect(page.getByRole('heading', { name: '2 Nov – 8 Nov' })).toBeVisible();
});
