import { randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';

import { fillField, pressButton } from './support/actions.ts';
import { test } from './support/fixtures.ts';

test('an invitation in Spanish links to the Spanish set-password page', async ({
  page,
  openApp,
  mailInbox,
  business,
}) => {
  const email = `${randomUUID()}@example.com`;
  const ownerPage = await openApp(business.owner, { path: '/team/invite' });
  await fillField(ownerPage, 'Full name', 'Ana Ruiz');
  await fillField(ownerPage, 'Email', email);
  await fillField(ownerPage, 'Hourly rate', '12');
  await ownerPage.getByRole('radio', { name: 'Español' }).click();
  await pressButton(ownerPage, 'Send invitation');

  await page.goto((await mailInbox.receiveMail(email)).link);

  await expect(page.getByRole('heading')).toHaveText('Únete a Corner & Co');
});
