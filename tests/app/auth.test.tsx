import { screen } from '@testing-library/react-native';

import { TEST_LOGINS, TEST_PASSWORD } from '@/dev/testLogins';

import {
  backend,
  device,
  fillField,
  findButton,
  pressButton,
  renderRoute,
} from '../support/appTest';

async function signIn(email, password = TEST_PASSWORD) {
  renderRoute('/');
  await fillField('Email', email);
  await fillField('Password', password);
  await pressButton('Sign in');
}

/** The fake accepts a member's email address as the token of their link. */
async function setPassword(email, password = 'a new password') {
  renderRoute(`/set-password?token=${email}`);
  await fillField('New password', password);
  await pressButton('Set password');
}

describe('Sign In', () => {
  test('accepts an address with capitals and surrounding spaces', async () => {
    await signIn(' Maya@Example.com ');

    expect(await screen.findByText('Hi, Maya')).toBeVisible();
  });

  test('keeps the address after a wrong password', async () => {
    await signIn('maya@example.com', 'wrong password');

    await screen.findByText("That email and password don't match.");
    expect(screen.getByLabelText('Email')).toHaveDisplayValue('maya@example.com');
  });

  test('shows "No business account" to a deactivated member', async () => {
    await signIn(TEST_LOGINS.deactivatedEmployee);

    expect(await screen.findByText(/^No business account/)).toBeVisible();
  });

  test('replaces the screen of a member who is deactivated while signed in', async () => {
    renderRoute('/', backend.employee);
    await screen.findByText('Hi, Maya');

    backend.employee.active = false;
    backend.closeSockets();

    await findButton('Sign in');
    expect(screen.getByText(/^No business account/)).toBeVisible();
  });

  test('is skipped after a restart without a connection', async () => {
    await signIn('maya@example.com');
    await screen.findByText('Hi, Maya');
    device.setOnline(false);
    backend.faults.set('getProfile', { disconnect: 'before' });

    renderRoute('/');

    expect(await screen.findByText('Hi, Maya')).toBeVisible();
  });
});

describe('Forgot Password', () => {
  test('requests a link for the address that was typed on Sign In', async () => {
    renderRoute('/');
    await fillField('Email', 'maya+shop@example.com');
    await pressButton('Forgot password');

    await pressButton('Send link');

    await screen.findByText('Check your email');
    expect(backend.getExchanges('requestPasswordReset')).toMatchObject([
      { body: { email: 'maya+shop@example.com' } },
    ]);
  });
});

describe('Set Password', () => {
  test('refuses a password of 7 characters', async () => {
    await setPassword('maya@example.com', '1234567');

    expect(await screen.findByText('Use at least 8 characters.')).toBeVisible();
  });

  test('signs the invited member in, replacing whoever was signed in', async () => {
    renderRoute('/me', backend.manager);
    await screen.findByText('Hi, Priya');

    await setPassword('maya@example.com');

    expect(await screen.findByText('Hi, Maya')).toBeVisible();
  });

  test('navigates from an expired link to Forgot Password', async () => {
    renderRoute('/set-password?token=expired');

    await pressButton('Get a new link');

    expect(await findButton('Send link')).toBeVisible();
  });

  test('explains a link that was used after the form opened', async () => {
    backend.faults.set('setPassword', { errorCode: 'INVALID_LINK' });

    await setPassword('maya@example.com');

    expect(await screen.findByText(/sign in with your new password/)).toBeVisible();
  });

  test('says that a reset was saved for an account without an active membership', async () => {
    const email = TEST_LOGINS.deactivatedEmployee;
    backend.handlers.inspectEmailLink = () => ({
      email,
      organisationName: null,
      requiresCurrentPassword: false,
    });

    await setPassword(email);

    expect(await screen.findByText('Your password was saved')).toBeVisible();
    expect(screen.getByText(/^No business account/)).toBeVisible();
  });

  test("does not say that a password was saved for a deactivated member's invitation", async () => {
    await setPassword(TEST_LOGINS.deactivatedEmployee);

    await screen.findByText(/^No business account/);
    expect(screen.queryByText('Your password was saved')).toBeNull();
  });
});
