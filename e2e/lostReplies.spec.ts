import { expect } from '@playwright/test';

import { createClosedShift, createOpenShift } from '../server/tests/support/shifts.ts';

import { pressButton } from './support/actions.ts';
import { test } from './support/fixtures.ts';

/** Lets each POST to `urlPattern` reach the server, and drops its reply. */
function dropReplies(page, urlPattern) {
  return page.route(urlPattern, async (route) => {
    if (route.request().method() !== 'POST') return route.fallback();
    await route.fetch();
    return route.abort();
  });
}

for (const { action, openLabel, reason, submitLabel } of [
  {
    action: 'force-out',
    openLabel: 'Clock Maya out',
    reason: 'Emergency',
    submitLabel: 'Clock out now',
  },
  { action: 'void', openLabel: 'Void this shift', reason: 'Duplicate', submitLabel: 'Void shift' },
]) {
  test(`the ${action} sheet closes when its change is stored without a reply`, async ({
    openApp,
    business,
  }) => {
    const shift = await createOpenShift(business, { clockIn: '2026-11-06T09:00:00Z' });
    const page = await openApp(business.owner, { path: `/shifts/${shift.id}` });
    await dropReplies(page, `**/${action}`);
    await pressButton(page, openLabel);
    await pressButton(page, reason);

    await pressButton(page, submitLabel);

    await expect(page.getByRole('dialog')).toBeHidden();
  });
}

test('the closing dialog closes when the pay period is stored without a reply', async ({
  openApp,
  business,
}) => {
  await createClosedShift(business, { date: '2026-10-27' });
  const page = await openApp(business.owner, { path: '/payroll' });
  await dropReplies(page, '**/pay-periods');
  await pressButton(page, 'Close pay period');

  await pressButton(page, 'Close and lock');

  await expect(page.getByRole('alertdialog')).toBeHidden();
});
