import { screen } from '@testing-library/react-native';

import {
  backend,
  fillField,
  findButton,
  pressButton,
  pressControl,
  renderRoute,
} from '../support/appTest';
import { addFinanceEntry } from '../support/finance';
import { addClosedShift, addCorrectionRequest } from '../support/shifts';

describe('Owner Home', () => {
  test('shows the set-up checklist to a business without shifts or entries', async () => {
    renderRoute('/', backend.owner);

    expect(await screen.findByText('2 of 4 done')).toBeVisible();
  });

  test('lists a stale shift with its store and duration', async () => {
    backend.addShift({ clockIn: '2026-11-05T17:30:30Z', needsAttention: true });

    renderRoute('/', backend.owner);

    expect(await findButton(/Maya Reyes is still clocked in/)).toHaveTextContent(
      /High Street · 19h 12m/,
    );
  });

  test('opens a pending correction request', async () => {
    addCorrectionRequest({ storedShift: addClosedShift(), reason: 'My phone was flat' });
    renderRoute('/', backend.owner);

    await pressButton(/Maya asked for a correction/);

    expect(await screen.findByText(/My phone was flat/)).toBeVisible();
  });

  test('combines several submitted deliveries in one row', async () => {
    backend.addDelivery();
    backend.addDelivery();

    renderRoute('/', backend.owner);

    expect(await findButton(/2 deliveries need verifying/)).toBeVisible();
  });

  test('clears missing sales once they are entered', async () => {
    for (const { id } of backend.state.stores.slice(1))
      addFinanceEntry({ storeId: id, periodStart: '2026-11-05' });
    renderRoute('/', backend.owner);

    await pressButton(/High Street · Yesterday/);
    await fillField('High Street', '0');
    await pressButton('Save sales');

    expect(await screen.findByText('All caught up')).toBeVisible();
  });

  test('opens this week in Finance again after its range was changed', async () => {
    addFinanceEntry();
    renderRoute('/', backend.owner);
    await pressButton('Profit this week: £1,000');
    await pressButton('Previous period');
    await pressControl('tab', 'Home');

    await pressButton('Profit this week: £1,000');

    expect(await screen.findByText('2 Nov – 8 Nov')).toBeVisible();
  });
});
