import { screen, waitFor } from '@testing-library/react-native';

import { buildVerifiedFields } from '@/dev/fake-api/fixtures/deliveries';

import {
  backend,
  device,
  fillField,
  pressButton,
  pressControl,
  renderRoute,
} from '../support/appTest';

const OAT_MILK = { productName: 'Oat milk', barcode: '5012345678900', qtySent: '10' };
const PAPER_CUPS = { productName: 'Paper cups', barcode: '0036000291452', qtySent: '6' };

function buildLines(lineCount) {
  return Array.from({ length: lineCount }, (_, index) => ({
    barcode: `SKU-${index}`,
    productName: `Product ${index}`,
  }));
}

/** Returns the fake's record, which a verification changes. */
function openVerification(lines = [OAT_MILK, PAPER_CUPS]) {
  const delivery = backend.addDelivery({ lines });
  renderRoute(`/deliveries/${delivery.id}/verify`, backend.manager);
  return delivery;
}

async function typeQuantity(productName, text) {
  await pressButton(`${productName} received: not counted`);
  await fillField('Received quantity', text);
  await pressButton('Save');
}

async function confirmRestAsSent(finalButtonName) {
  await pressButton('Rest as sent');
  await pressButton('Confirm');
  await pressButton(finalButtonName);
}

describe('Verify Delivery', () => {
  test('blocks Confirm while a line is not counted', async () => {
    openVerification();

    await pressControl('checkbox', 'Oat milk arrived as sent');

    expect(await screen.findByText('1 of 2 lines checked')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Confirm' })).toBeDisabled();
  });

  test('keeps a stepped count when the rest is counted as sent', async () => {
    const delivery = openVerification();
    await pressButton('Oat milk received: one less');

    await confirmRestAsSent('Confirm with Discrepancy');

    await screen.findByText('Discrepancy recorded');
    expect(delivery.lines).toMatchObject([{ qtyReceived: '9' }, { qtyReceived: '6' }]);
  });

  test('undoes only the counts that "Rest as sent" entered', async () => {
    openVerification();
    await pressControl('checkbox', 'Oat milk arrived as sent');
    await pressButton('Rest as sent');

    await pressButton('Undo');

    expect(await screen.findByText('1 of 2 lines checked')).toBeVisible();
  });

  test('shows 6 short for 0 received of 6', async () => {
    openVerification();

    await typeQuantity('Paper cups', '0');

    expect(await screen.findByText('6 short')).toBeVisible();
  });

  test('refuses a fourth decimal place without rounding it', async () => {
    openVerification();

    await typeQuantity('Oat milk', '2.7505');

    expect(await screen.findByText('Use at most 3 decimal places.')).toBeVisible();
    expect(screen.getByLabelText('Received quantity')).toHaveDisplayValue('2.7505');
  });

  test('matches a typed 7,50 with a sent 7.5', async () => {
    openVerification([{ ...OAT_MILK, qtySent: '7.5' }]);

    await typeQuantity('Oat milk', '7,50');

    expect(await screen.findByRole('checkbox', { checked: true })).toBeVisible();
  });

  test('records a discrepancy for a flagged line whose quantity matches', async () => {
    const delivery = openVerification([OAT_MILK]);
    await pressButton('Oat milk received: not counted');
    await fillField('Flag with a note', ' Two cartons dented ');
    await pressButton('Save');

    await confirmRestAsSent('Confirm with Discrepancy');

    await screen.findByText('Discrepancy recorded');
    expect(delivery.lines).toMatchObject([
      { qtyReceived: '10', flagged: true, flagNote: 'Two cartons dented' },
    ]);
  });

  test('highlights the EAN-13 line of a scanned UPC-A code', async () => {
    openVerification();
    await pressButton('Scan an item');

    await device.scanCode('036000291452');

    expect(await screen.findByRole('button', { selected: true })).toHaveTextContent(/Paper cups/);
  });

  test('stores a scanned item that was not listed as sent 0', async () => {
    const delivery = openVerification([OAT_MILK]);
    await pressButton('Scan an item');
    await device.scanCode('96385074');
    await fillField('Quantity', '2');
    await pressButton('Add item');

    await confirmRestAsSent('Confirm with Discrepancy');

    await screen.findByText('Discrepancy recorded');
    expect(delivery.lines[1]).toMatchObject({
      barcode: '96385074',
      qtySent: '0',
      qtyReceived: '2',
    });
  });

  test('renders fewer than 50 rows of a 1,000-line delivery', async () => {
    openVerification(buildLines(1000));

    expect((await screen.findAllByText('Sent 10 pcs')).length).toBeLessThan(50);
  });

  test('finds a line by its name, whatever the case and accents', async () => {
    openVerification([...buildLines(100), { ...OAT_MILK, productName: 'Crème fraîche' }]);
    await pressButton('Search the lines');

    await fillField('Name or barcode', 'CREME ');

    expect(await screen.findByText('Crème fraîche')).toBeVisible();
  });

  test('sends the kept counts on Retry after a network failure', async () => {
    openVerification();
    backend.faults.set('verifyDelivery', { disconnect: 'before' });
    await confirmRestAsSent('Confirm as Verified');
    await screen.findByText(/^Couldn't confirm\. Your counts are saved\./);
    backend.faults.clear();

    await pressButton('Retry');

    expect(await screen.findByText('Delivery verified')).toBeVisible();
  });

  test('shows the result of a confirmation that was stored although its reply was lost', async () => {
    openVerification();
    backend.faults.set('verifyDelivery', { disconnect: 'after' });

    await confirmRestAsSent('Confirm as Verified');

    expect(await screen.findByText('Delivery verified')).toBeVisible();
  });

  test('names the member who verified first', async () => {
    const delivery = openVerification();
    await pressButton('Oat milk received: one less');

    const lines = [{ qtyReceived: '10', flagged: false, flagNote: '' }];
    const verifiedAt = delivery.submittedAt;
    Object.assign(delivery, buildVerifiedFields({ verifier: backend.owner, verifiedAt, lines }));
    backend.publishEvent({ type: 'delivery.changed', id: delivery.id, storeId: delivery.storeId });

    expect(
      await screen.findByText('Olivia Hart has already verified this delivery.'),
    ).toBeVisible();
  });

  test.each([
    ['manager', '1 of 2 lines checked'],
    ['owner', '0 of 2 lines checked'],
  ])('after a restart, shows the %s only their own counts', async (role, expectedProgress) => {
    const delivery = openVerification();
    await pressButton('Oat milk received: one less');

    renderRoute(`/deliveries/${delivery.id}/verify`, backend[role]);

    expect(await screen.findByText(expectedProgress)).toBeVisible();
  });

  test('removes the saved counts of a confirmed delivery from the device', async () => {
    openVerification();

    await confirmRestAsSent('Confirm as Verified');

    await waitFor(() =>
      expect(JSON.parse(device.adapters.storage.getItem('verifications')).state).toEqual({}),
    );
  });
});
