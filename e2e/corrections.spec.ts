import { expect } from '@playwright/test';

import { createTestShift } from '../server/tests/support/builders.ts';

import { getVisibleText, pickDateTime, pressButton, scanCode } from './support/actions.ts';
import { test } from './support/fixtures.ts';

test("a correction request goes from the employee's history to the owner's approval", async ({
  openApp,
  business: { organisation, store, owner, employee },
}) => {
  const shift = await createTestShift(organisation, {
    member: employee,
    store,
    clockIn: '2026-11-05T09:30:00Z',
    clockOut: '2026-11-05T17:00:00Z',
  });
  const ownerPage = await openApp(owner, { path: '/corrections' });
  const employeePage = await openApp(employee);
  await pressButton(employeePage, /^History/);
  await pressButton(employeePage, /09:30 – 17:00/);
  await pressButton(employeePage, 'Ask for a correction');
  await pickDateTime(employeePage, 'Clock-in time', '09:00');
  await pressButton(employeePage, 'Late scan');
  await pressButton(employeePage, 'Send request');
  await pressButton(ownerPage, /^Maya Reyes/);
  await expect(getVisibleText(ownerPage, '+£6.25')).toBeVisible();

  await pressButton(ownerPage, 'Approve');
  await pressButton(ownerPage, 'Approve request');

  await expect(
    employeePage.getByRole('button', { name: /^Change of times.*Approved/ }),
  ).toBeVisible();
  expect((await employee.get(`/shifts/${shift.id}`)).body).toMatchObject({
    durationMinutes: 480,
    audits: [{ action: 'edit', actorName: 'Olivia Hart', reason: 'Late scan' }],
  });
});

test('a scan that closes a long shift leads into a correction request', async ({
  openApp,
  business: { organisation, store, manager, employee },
}) => {
  await createTestShift(organisation, { member: employee, store, clockIn: '2026-11-05T09:00:00Z' });
  const page = await openApp(employee);
  await pressButton(page, 'Scan to clock out');
  await scanCode(page, (await manager.get(`/clock-sessions/${store.id}/token`)).body.token);

  await pressButton(page, /^Forgot to clock out\?/);
  await pickDateTime(page, 'Clock-out time', '17:00');
  await pressButton(page, 'Send request');

  await expect(page.getByRole('button', { name: 'Scan to clock in' })).toBeVisible();
  expect((await employee.get('/correction-requests')).body.items).toMatchObject([
    { status: 'pending', durationMinutes: 480, reason: 'Forgot to clock out' },
  ]);
});
