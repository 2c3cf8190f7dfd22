import { screen, waitFor } from '@testing-library/react-native';

import { DEFAULT_LOCALE } from '@/utils/locale';

import { setAppState } from '../support/appState';
import {
  backend,
  device,
  fillField,
  pressButton,
  pressControl,
  renderRoute,
} from '../support/appTest';

const SPANISH_LOCALE = { ...DEFAULT_LOCALE, languageTag: 'es-ES' };

async function changeDeviceLocale(locale) {
  await setAppState('background');
  device.adapters.getLocale.mockReturnValue(locale);
  await setAppState('active');
}

describe('The language setting', () => {
  test('translates Sign In and keeps the typed email', async () => {
    renderRoute('/sign-in');
    await fillField('Email', 'ana@example.com');
    await pressButton('English');

    await pressControl('radio', 'Español');

    expect(await screen.findByLabelText('Correo')).toHaveDisplayValue('ana@example.com');
  });

  test('translates the screen below Settings', async () => {
    renderRoute('/manage', backend.owner);
    await pressButton(/^Settings/);
    await pressControl('radio', 'Español');

    await pressButton('Atrás');

    expect(await screen.findByText('Invitaciones, roles y tarifas')).toBeVisible();
  });

  test('survives a restart', async () => {
    renderRoute('/settings', backend.owner);
    await pressControl('radio', 'Español');

    renderRoute('/settings');

    expect(await screen.findByText('Ajustes')).toBeVisible();
  });

  test('is reported to the server', async () => {
    renderRoute('/settings', backend.owner);

    await pressControl('radio', 'Español');

    await waitFor(() =>
      expect(backend.getExchanges('setAccountLanguage').at(-1).body).toEqual({ language: 'es' }),
    );
  });
});

describe("A change of the phone's locale", () => {
  test('applies on return to the foreground', async () => {
    renderRoute('/manage', backend.owner);
    await screen.findByText('Payroll');

    await changeDeviceLocale(SPANISH_LOCALE);

    expect(await screen.findByRole('tab', { name: 'Finanzas' })).toBeVisible();
  });

  test("keeps a form's unsaved changes", async () => {
    renderRoute('/team/invite', backend.owner);
    await fillField('Full name', 'Ana Ruiz');

    await changeDeviceLocale(SPANISH_LOCALE);

    expect(screen.getByDisplayValue('Ana Ruiz')).toBeVisible();
  });
});

test("an invitation defaults to the inviter's language", async () => {
  device.adapters.getLocale.mockReturnValue(SPANISH_LOCALE);

  renderRoute('/team/invite', backend.owner);

  expect(await screen.findByRole('radio', { name: 'Español' })).toBeChecked();
});
