import { randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';

import { createOrganisation } from '../server/src/modules/organisations/service.ts';
import {
  createTestMember,
  createTestOrganisation,
  TEST_PASSWORD,
} from '../server/tests/support/builders.ts';

import {
  decodeQrCode,
  fillField,
  getVisibleText,
  pressButton,
  scanCode,
  signIn,
} from './support/actions.ts';
import { test } from './support/fixtures.ts';

const NEW_PASSWORD = 'a new password';

function generateEmail() {
  return `${randomUUID()}@example.com`;
}

async function submitInvitation(page, email) {
  await pressButton(page, /^Invite someone/);
  await fillField(page, 'Full name', 'Ben Carter');
  await fillField(page, 'Email', email);
  await fillField(page, 'Hourly rate', '12.50');
  await pressButton(page, 'Send invitation');
}

async function createInvitedMember(owner, email = generateEmail()) {
  const invitation = { email, displayName: 'Ben Carter', role: 'employee', hourlyRate: '12.50' };
  return (await owner.post('/members', invitation)).body;
}

/** Works both in the app and on the server's web page. */
async function submitNewPassword(page, password = NEW_PASSWORD) {
  await fillField(page, 'New password', password);
  await pressButton(page, 'Set password');
}

async function acceptInvitationInApp(openApp, { token }) {
  const page = await openApp(undefined, { path: `/set-password?token=${token}` });
  await submitNewPassword(page);
  return page;
}

test('Acceptance check 1: Invite', async ({ openApp, mailInbox, business }) => {
  const email = generateEmail();
  await submitInvitation(await openApp(business.owner, { path: '/team' }), email);

  const page = await acceptInvitationInApp(openApp, await mailInbox.receiveMail(email));

  await expect(page.getByRole('heading', { name: 'Hi, Ben' })).toBeVisible();
  await expect(getVisibleText(page, 'Not clocked in')).toBeVisible();
});

test('a new organisation gets from its first email to its first clock-in', async ({
  openApp,
  mailInbox,
  server,
}) => {
  const [ownerEmail, employeeEmail] = [generateEmail(), generateEmail()];
  const organisation = {
    name: 'Bloom Bakery',
    currency: 'GBP',
    ownerEmail,
    ownerName: 'Noah Bloom',
  };
  await createOrganisation(server.pool, organisation, server.timeSource.getCurrentTime());
  const ownerPage = await acceptInvitationInApp(openApp, await mailInbox.receiveMail(ownerEmail));

  await pressButton(ownerPage, /^Add a store/);
  await fillField(ownerPage, 'Store name', 'Market Square');
  await pressButton(ownerPage, 'Add store');
  await submitInvitation(ownerPage, employeeEmail);
  await pressButton(ownerPage, 'Open Clock Station');

  const invitationMail = await mailInbox.receiveMail(employeeEmail);
  const employeePage = await acceptInvitationInApp(openApp, invitationMail);
  await pressButton(employeePage, 'Scan to clock in');
  await scanCode(employeePage, await decodeQrCode(ownerPage));

  await expect(employeePage.getByRole('heading', { name: 'Clocked in' })).toBeVisible();
});

test('the team list shows an acceptance without a reload', async ({
  openApp,
  mailInbox,
  business: { owner },
}) => {
  const { email } = await createInvitedMember(owner);
  const ownerPage = await openApp(owner, { path: '/team' });
  const memberRow = ownerPage.getByRole('button', { name: 'Ben Carter' });
  await expect(memberRow).toContainText('Invited');

  await acceptInvitationInApp(openApp, await mailInbox.receiveMail(email));

  await expect(memberRow).toContainText('Active');
});

test('a corrected address receives the invitation', async ({
  openApp,
  mailInbox,
  business: { owner },
}) => {
  const { id } = await createInvitedMember(owner);
  const correctedEmail = generateEmail();
  const page = await openApp(owner, { path: `/team/${id}` });

  await pressButton(page, /^Correct the address/);
  await fillField(page, 'Email', correctedEmail);
  await pressButton(page, 'Send invitation');

  expect((await mailInbox.receiveMail(correctedEmail)).subject).toContain('Corner & Co');
});

test('the printed label encodes the store code', async ({
  openApp,
  business: { owner, store },
}) => {
  const page = await openApp(owner, { path: `/stores/${store.id}` });

  const [labelPage] = await Promise.all([page.waitForEvent('popup'), pressButton(page, 'Print')]);

  expect(await decodeQrCode(labelPage, 'Store code')).toBe(`awning:store:${store.storeCode}`);
});

test("switching business opens the start screen of the other membership's role", async ({
  openApp,
  server,
  business: { employee },
}) => {
  const organisation = await createTestOrganisation(server, { name: 'Bloom Bakery' });
  await createTestMember(organisation, { email: employee.email, role: 'manager' });
  const page = await openApp(employee);
  await pressButton(page, 'Settings');
  await pressButton(page, /^Switch business/);

  await page.getByRole('radio', { name: 'Bloom Bakery' }).click();

  await expect(page.getByRole('heading', { name: 'Today' })).toBeVisible();
});

test('a password that is changed in Settings signs in on another device', async ({
  openApp,
  business: { employee },
}) => {
  const page = await openApp(employee, { path: '/settings' });
  await pressButton(page, /^Change password/);
  await fillField(page, 'Current password', TEST_PASSWORD);
  await fillField(page, 'New password', NEW_PASSWORD);
  await pressButton(page, 'Save password');
  await expect(getVisibleText(page, 'Your password has been changed')).toBeVisible();

  const otherPage = await openApp();
  await signIn(otherPage, employee.email, NEW_PASSWORD);

  await expect(otherPage.getByRole('heading', { name: 'Hi, Maya' })).toBeVisible();
});

test.describe('the set-password web page', () => {
  let email;
  let mail;

  test.beforeEach(async ({ page, mailInbox, business }) => {
    ({ email } = await createInvitedMember(business.owner));
    mail = await mailInbox.receiveMail(email);
    await page.goto(mail.link);
  });

  test('sets a password that signs in to the app', async ({ page, openApp }) => {
    await submitNewPassword(page);
    await expect(page.getByRole('heading')).toHaveText("You've joined Corner & Co");

    const appPage = await openApp();
    await signIn(appPage, email, NEW_PASSWORD);

    await expect(appPage.getByRole('heading', { name: 'Hi, Ben' })).toBeVisible();
  });

  test('passes its token to the app in a deep link', async ({ page }) => {
    await expect(page.getByRole('link', { name: 'Open in the app' })).toHaveAttribute(
      'href',
      `awning://set-password?token=${mail.token}`,
    );
  });

  test('refuses a password of 7 characters', async ({ page }) => {
    await submitNewPassword(page, '1234567');

    await expect(page.getByRole('alert').first()).toHaveText('Use 8 to 128 characters.');
  });

  test('rejects a link that has been used', async ({ page }) => {
    await submitNewPassword(page);
    await expect(page.getByRole('link', { name: 'Open Awning' })).toBeVisible();

    await page.reload();

    await expect(page.getByRole('heading')).toHaveText('This link no longer works');
  });
});
