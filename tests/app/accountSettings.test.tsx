import { randomUUID } from 'node:crypto';

import { screen, waitFor } from '@testing-library/react-native';

import { issueTokens } from '@/dev/fake-api/tokens';
import { createTokenStore } from '@/services/http/tokenStore';

import {
  backend,
  device,
  fillField,
  pressButton,
  pressControl,
  renderRoute,
} from '../support/appTest';

describe('Organisation settings', () => {
  test('are hidden from a manager', async () => {
    renderRoute('/settings', backend.manager);

    await screen.findByText('Change password');
    expect(screen.queryByText('Business name')).toBeNull();
  });

  test('rename the organisation', async () => {
    renderRoute('/settings', backend.owner);
    await pressButton(/^Business name/);
    await fillField('Business name', 'Hart & Daughters');

    await pressButton('Save');

    expect(await screen.findByText('Owner · Hart & Daughters')).toBeVisible();
  });

  test('set Sunday as the first day of the week', async () => {
    renderRoute('/settings', backend.owner);
    await pressButton(/^First day of the week/);

    await pressControl('radio', 'Sunday');

    await waitFor(() => expect(backend.state.organisation.weekStartsOn).toBe(0));
  });
});

test('Change Password keeps the input when the current password is wrong', async () => {
  renderRoute('/settings/password', backend.employee);
  await fillField('Current password', 'incorrect');
  await fillField('New password', 'a new password');

  await pressButton('Save password');

  await screen.findByText("That isn't your current password.");
  expect(screen.getByLabelText('New password')).toHaveDisplayValue('a new password');
});

describe('Switch business', () => {
  async function openOrganisationPicker() {
    const { id: orgId, name } = backend.state.organisation;
    backend.handlers.listMemberships = () => ({
      memberships: [
        { orgId: randomUUID(), organisationName: 'Bloom Bakery', role: 'manager', current: false },
        { orgId, organisationName: name, role: 'employee', current: true },
      ],
    });
    backend.handlers.switchOrganisation = () => issueTokens(backend.state, backend.manager);
    renderRoute('/settings', backend.employee);
    await pressButton(/^Switch business/);
  }

  test('ends the previous auth session', async () => {
    await openOrganisationPicker();
    const { refreshToken } = createTokenStore(device.adapters.secureStorage).getTokens();

    await pressControl('radio', /Bloom Bakery/);

    await screen.findByRole('heading', { name: 'Today' });
    expect(backend.getExchanges('signOut')).toMatchObject([{ body: { refreshToken } }]);
  });

  test('explains a refusal by the other organisation', async () => {
    await openOrganisationPicker();
    backend.faults.set('switchOrganisation', { errorCode: 'SIGN_IN_REQUIRED' });

    await pressControl('radio', /Bloom Bakery/);

    expect(await screen.findByText(/^That business has signed you out/)).toBeVisible();
  });
});
