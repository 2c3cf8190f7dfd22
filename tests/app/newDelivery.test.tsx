import { screen, waitFor } from '@testing-library/react-native';

import {
  backend,
  device,
  fillField,
  findButton,
  pressButton,
  pressControl,
  renderRoute,
} from '../support/appTest';
import { addDraft, buildDraftLine, readStoredDrafts } from '../support/drafts';

function openDraft(overrides?) {
  renderRoute(`/drafts/${addDraft(overrides).id}`, backend.employee);
}

function readStoredLines() {
  return readStoredDrafts()[0].lines;
}

async function addQuantity(quantity) {
  await fillField('Quantity', quantity);
  await pressButton('Add line');
}

async function typeBarcode(text) {
  await pressButton('Type a barcode');
  await fillField('Barcode', text);
  await pressButton('Next');
}

describe('starting a delivery', () => {
  test('resolves a store label after an offline restart', async () => {
    renderRoute('/me', backend.employee);
    await screen.findByText('Not clocked in');
    backend.faults.set('listStores', { disconnect: 'before' });
    device.setOnline(false);
    renderRoute('/drafts/new');

    await device.scanCode('awning:store:STORE1');

    expect(await screen.findByText('Riverside · draft saved')).toBeVisible();
  });

  test("refuses an archived store's label", async () => {
    backend.otherStore.archived = true;
    renderRoute('/drafts/new', backend.employee);

    await device.scanCode('awning:store:STORE1');

    expect(await screen.findByText('Riverside is archived and takes no deliveries.')).toBeVisible();
  });

  test('offers no Submit while there are no lines', async () => {
    renderRoute(`/drafts/new?store=${backend.store.id}`, backend.employee);

    await screen.findByText('No lines yet');

    expect(screen.queryByRole('button', { name: /Submit/ })).toBeNull();
  });

  test('submits a correction with the quantities that the original received', async () => {
    const { id } = backend.addDelivery({
      lines: [{ qtyReceived: '9' }, { barcode: '96385074', qtyReceived: '0' }],
    });
    renderRoute(`/drafts/new?corrects=${id}`, backend.employee);

    await pressButton('Submit 1 line');
    await pressButton('Submit');

    await screen.findByText('Delivery No. 2 submitted');
    expect(backend.state.deliveries[1]).toMatchObject({
      correctsDeliveryId: id,
      lines: [{ barcode: '5012345678900', qtySent: '9' }],
    });
  });
});

describe('scanning', () => {
  test('adds one line, for the code on which the frames agree', async () => {
    openDraft({ lines: [] });

    await device.scanCode('5012345678917', 1);
    await device.scanCode('5012345678900', 10);
    await addQuantity('2,75');

    expect(readStoredLines()).toMatchObject([{ barcode: '5012345678900', qtySent: '2.75' }]);
  });

  test('opens the line of a UPC-A code when its EAN-13 form is scanned', async () => {
    openDraft({ lines: [] });
    await typeBarcode('012345678905');
    await fillField('Product name', 'Paper cups');
    await addQuantity('6');

    await device.scanCode('0012345678905');
    await fillField('Quantity', '8');
    await pressButton('Save');

    expect(readStoredLines()).toMatchObject([{ productName: 'Paper cups', qtySent: '8' }]);
  });

  test('ignores a store label', async () => {
    openDraft();

    await device.scanCode('awning:store:STORE1');

    expect(screen.queryByLabelText('Quantity')).toBeNull();
  });

  test('fills in the name and unit of a recent product after an offline restart', async () => {
    backend.addDelivery({ lines: [{ barcode: '96385074', productName: 'Beans', unit: 'kg' }] });
    renderRoute('/me', backend.employee);
    await screen.findByText('Not clocked in');
    await waitFor(() => expect(device.adapters.storage.getItem('recentProducts')).toMatch('Beans'));
    backend.faults.set('listProducts', { disconnect: 'before' });
    openDraft({ lines: [] });

    await device.scanCode('96385074');
    await addQuantity('7.5');

    expect(readStoredLines()).toMatchObject([{ productName: 'Beans', unit: 'kg' }]);
  });

  test('keeps a second unit of a product on its own line', async () => {
    openDraft();
    await device.scanCode('5012345678900');

    await pressButton('Add in another unit');
    await pressControl('radio', 'box');
    await addQuantity('2');

    expect(readStoredLines()).toMatchObject([
      { qtySent: '24', unit: 'pcs' },
      { qtySent: '2', unit: 'box' },
    ]);
  });

  test('names the limit when a draft has 1,000 lines', async () => {
    openDraft({
      lines: Array.from({ length: 1000 }, (_, index) => buildDraftLine({ barcode: `SKU${index}` })),
    });

    await device.scanCode('96385074');

    expect(await screen.findByText(/A delivery can have 1,000 lines/)).toBeVisible();
  });
});

describe('editing', () => {
  test('adds a typed barcode while the camera is denied', async () => {
    device.adapters.getCameraPermission.mockReturnValue('denied');
    openDraft({ lines: [] });
    await screen.findByText('No camera permission');

    await typeBarcode('5 012345 678900');
    await addQuantity('3');

    expect(readStoredLines()).toMatchObject([{ barcode: '5012345678900', qtySent: '3' }]);
  });

  test('accepts a wrong check digit only after confirmation', async () => {
    openDraft({ lines: [] });
    await typeBarcode('5012345678901');

    await pressButton('Use it anyway');
    await addQuantity('1');

    expect(readStoredLines()).toMatchObject([{ barcode: '5012345678901' }]);
  });

  test('refuses a quantity of 0', async () => {
    openDraft({ lines: [] });
    await device.scanCode('96385074');

    await addQuantity('0');

    expect(await screen.findByText('Enter a quantity above 0.')).toBeVisible();
  });

  test('restores a deleted line at its index on Undo', async () => {
    const lines = [buildDraftLine(), buildDraftLine({ barcode: '96385074', productName: 'Beans' })];
    openDraft({ lines });
    await pressButton(/Oat milk 1 l/);
    await pressButton('Delete line');
    await findButton('Submit 1 line');

    await pressButton('Undo');

    expect(readStoredLines()).toEqual(lines);
  });

  test('saves a note', async () => {
    openDraft();

    await pressButton('Add a note');
    await fillField('Note', ' Invoice 4471 ');
    await pressButton('Save');

    expect(readStoredDrafts()[0].note).toBe('Invoice 4471');
  });

  test('removes a discarded draft from the device', async () => {
    addDraft();
    renderRoute('/my-deliveries', backend.employee);
    await pressButton(/High Street/);

    await pressButton('Delivery options');
    await pressButton(/Discard draft/);
    await pressButton('Discard');

    expect(readStoredDrafts()).toEqual([]);
  });

  test('opens a draft stored in format version 1', async () => {
    device.adapters.storage.setItem(
      'drafts',
      `{"version":1,"state":{"drafts":[{
        "id":"3b0c8a52-7f0e-4c58-9a52-0d6f1b1f5a01","deliveryId":"3b0c8a52-7f0e-4c58-9a52-0d6f1b1f5a01",
        "memberId":"${backend.employee.id}","storeId":"${backend.store.id}",
        "correctedDelivery":null,"note":"Invoice 4471","status":"editing","failureCode":null,
        "createdAtMs":1793957400000,
        "lines":[{"id":"3b0c8a52-7f0e-4c58-9a52-0d6f1b1f5a02","barcode":"4006381333931",
          "productName":"Espresso beans","qtySent":"7.5","unit":"kg"}]}]}}`,
    );
    renderRoute('/my-deliveries', backend.employee);

    await pressButton(/1 line · 09:30/);

    expect(await findButton(/Espresso beans/)).toHaveTextContent(/4006381333931.*7\.5 kg/);
  });
});
