import { expect } from '@playwright/test';

import { createTestShift, createTestStore } from '../server/tests/support/builders.ts';

import { getVisibleText, openTab, pressButton } from './support/actions.ts';
import { exportCsv } from './support/downloads.ts';
import { test } from './support/fixtures.ts';

function createThursdayShift({ organisation, employee }, store) {
  return createTestShift(organisation, {
    member: employee,
    store,
    clockIn: '2026-11-05T09:00:00Z',
    clockOut: '2026-11-05T16:20:00Z',
  });
}

test('Acceptance check 12: Manager scope', async ({ openApp, business }) => {
  const page = await openApp(business.manager);
  await openTab(page, 'Reports');

  await pressButton(page, 'All stores');

  await expect(page.getByRole('dialog').getByRole('radio')).toHaveText([
    /All stores/,
    /High Street/,
  ]);
});

test('a manager confirms a day and is named on its shift', async ({ openApp, business }) => {
  await createThursdayShift(business, business.store);
  const page = await openApp(business.manager, { path: '/reports' });

  await pressButton(page, 'Confirm 1 shift');

  await expect(getVisibleText(page, /Confirmed by Priya Shah/)).toBeVisible();
});

test("exports the selected store's shifts as UTF-8 with a byte-order mark", async ({
  openApp,
  business,
}) => {
  const cafe = await createTestStore(business.organisation, { name: 'Café "Süd" 🍊' });
  await createThursdayShift(business, cafe);
  await createThursdayShift({ ...business, employee: business.manager }, business.store);
  const page = await openApp(business.owner, { path: '/reports' });
  await pressButton(page, 'All stores');
  await page.getByRole('radio', { name: 'Café' }).click();

  const { content } = await exportCsv(page);

  expect(content).toBe(
    '\uFEFFDate,Name,Store,Clock-out store,Clock in,Clock out,Minutes,Hours,Status,' +
      'Confirmed by,Confirmed at,Needs attention,Added manually,Edited,Own station\r\n' +
      '2026-11-05,Maya Reyes,"Café ""Süd"" 🍊",,2026-11-05 09:00,2026-11-05 16:20,440,7.33,' +
      'Not confirmed,,,No,No,No,No\r\n',
  );
});

test('exports semicolons and decimal commas on a German phone', async ({ openApp, business }) => {
  await createThursdayShift(business, business.store);
  const page = await openApp(business.owner, { path: '/reports', locale: 'de-DE' });

  expect((await exportCsv(page)).content).toContain(';440;7,33;');
});

test('exports after the access token has expired', async ({ openApp, server, business }) => {
  const page = await openApp(business.owner, { path: '/reports' });
  await expect(getVisibleText(page, 'No shifts on these dates')).toBeVisible();
  server.timeSource.advanceClock(16 * 60_000);

  expect((await exportCsv(page)).fileName).toBe('Attendance-2026-11-02-to-2026-11-08.csv');
});
