import { screen, waitFor } from '@testing-library/react-native';

import { DEFAULT_LOCALE } from '@/utils/locale';

import {
  backend,
  device,
  fillField,
  findButton,
  pressButton,
  pressControl,
  renderRoute,
} from '../support/appTest';

describe('New Store', () => {
  test('is offered to an owner who opens the station without a store', async () => {
    backend.state.stores.length = 0;
    renderRoute('/station', backend.owner);

    await pressButton('Add a store');

    expect(await screen.findByRole('heading', { name: 'New Store' })).toBeVisible();
  });

  test("starts on the phone's time zone", async () => {
    device.adapters.getLocale.mockReturnValue({ ...DEFAULT_LOCALE, timezone: 'Asia/Calcutta' });

    renderRoute('/stores/new', backend.owner);

    expect(await screen.findByText('Kolkata · GMT+5:30')).toBeVisible();
  });

  test('saves a store with the time zone found by a search', async () => {
    renderRoute('/stores/new', backend.owner);
    await fillField('Store name', 'Café Süd');
    await pressButton(/^Time zone:/);
    await fillField('Search for a city or country', 'munich');
    await pressControl('radio', /Berlin/);

    await pressButton('Add store');

    expect(await screen.findByRole('heading', { name: 'Café Süd' })).toBeVisible();
    expect(backend.state.stores.at(-1).timezone).toBe('Europe/Berlin');
  });

  test('adds one store when a save is repeated after a lost reply', async () => {
    backend.faults.set('createStore', { disconnect: 'after' });
    renderRoute('/stores/new', backend.owner);
    await fillField('Store name', 'Quay');
    await pressButton('Add store');
    await screen.findByText(/Can't reach Awning/);
    backend.faults.clear();

    await pressButton('Add store');

    await screen.findByRole('heading', { name: 'Quay' });
    expect(backend.state.stores.filter(({ name }) => name === 'Quay')).toHaveLength(1);
  });

  test('warns about a name that another store has', async () => {
    renderRoute('/stores/new', backend.owner);

    await fillField('Store name', 'high street ');

    expect(await screen.findByText(/^Another store already has this name/)).toBeVisible();
  });
});

describe('Store', () => {
  test('archives the store after a confirmation', async () => {
    renderRoute(`/stores/${backend.store.id}`, backend.owner);
    await pressButton(/^Archive store/);

    await pressButton('Archive');

    expect(await screen.findByText(/^This store is archived/)).toBeVisible();
  });

  test('restores an archived store', async () => {
    backend.store.archived = true;
    renderRoute(`/stores/${backend.store.id}`, backend.owner);

    await pressButton('Restore store');

    expect(await findButton('Open Clock Station')).toBeVisible();
  });

  test('shows an edit in the list after going back', async () => {
    renderRoute('/stores', backend.owner);
    await pressButton(/^Riverside/);
    await pressButton('Edit store');
    await fillField('Store name', 'The Quay');
    await pressButton('Save');
    await screen.findByRole('heading', { name: 'The Quay' });

    await pressButton('Back');

    expect(await findButton(/^The Quay/)).toBeVisible();
  });

  test('shares the label as a PDF that is named after the store', async () => {
    renderRoute(`/stores/${backend.store.id}`, backend.owner);

    await pressButton('Share PDF');

    await waitFor(() =>
      expect(device.adapters.shareHtmlAsPdf).toHaveBeenCalledWith(
        expect.stringContaining('<h1>High Street</h1>'),
        'Store label - High Street.pdf',
      ),
    );
  });

  test('reports a print failure', async () => {
    device.adapters.printHtml.mockRejectedValue(new Error('No print service'));
    renderRoute(`/stores/${backend.store.id}`, backend.owner);

    await pressButton('Print');

    expect(await screen.findByText("Couldn't prepare the label. Try again.")).toBeVisible();
  });
});
