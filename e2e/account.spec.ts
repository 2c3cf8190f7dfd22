import { expect } from '@playwright/test';

import { TEST_PASSWORD } from '../server/tests/support/builders.ts';

import { fillField, getVisibleText, pressButton, signIn } from './support/actions.ts';
import { test } from './support/fixtures.ts';

test('a member resets a forgotten password through the emailed link', async ({
  openApp,
  mailInbox,
  business: { employee },
}) => {
  const page = await openApp();
  await pressButton(page, 'Forgot password');
  await fillField(page, 'Email', employee.email);
  await pressButton(page, 'Send link');
  const { token } = await mailInbox.receiveMail(employee.email);

  await page.goto(`/set-password?token=${token}`);
  await fillField(page, 'New password', 'a new password');
  await pressButton(page, 'Set password');

  await expect(getVisibleText(page, 'Not clocked in')).toBeVisible();
});

test("the next member to sign in on a device lands on their own role's screen", async ({
  openApp,
  business,
}) => {
  const page = await openApp(business.employee);
  await pressButton(page, 'Settings');
  await pressButton(page, 'Sign out');
  await pressButton(page.getByRole('alertdialog'), 'Sign out');

  await signIn(page, business.manager.email, TEST_PASSWORD);

  await expect(page.getByRole('heading', { name: 'Today' })).toBeVisible();
});

test('a member stays signed in when a lost refresh is repeated an hour later', async ({
  openApp,
  server,
  business,
}) => {
  const page = await openApp(business.employee);
  await expect(getVisibleText(page, 'Not clocked in')).toBeVisible();
  await page.route('**/auth/refresh', async (route) => {
    await route.fetch();
    await route.abort();
  });
  server.timeSource.advanceClock(16 * 60_000);
  await pressButton(page, /^History/);
  await expect(getVisibleText(page, "Couldn't load this")).toBeVisible();

  server.timeSource.advanceClock(60 * 60_000);
  await page.unrouteAll({ behavior: 'wait' });
  await page.reload();

  await expect(getVisibleText(page, 'No shifts yet')).toBeVisible();
});

test('a deactivated member is told that their reset password was saved', async ({
  openApp,
  mailInbox,
  business: { owner, employee },
}) => {
  await owner.patch(`/members/${employee.id}`, { active: false });
  await employee.post('/auth/forgot', { email: employee.email });
  const { token } = await mailInbox.receiveMail(employee.email);
  const page = await openApp(undefined, { path: `/set-password?token=${token}` });

  await fillField(page, 'New password', 'a new password');
  await pressButton(page, 'Set password');

  await expect(getVisibleText(page, 'Your password was saved')).toBeVisible();
});
