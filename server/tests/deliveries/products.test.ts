import { describe, expect } from 'vitest';

import { test } from '../support/apiTest.ts';
import {
  buildDistinctLines,
  createTestDelivery,
  ESPRESSO_BEANS,
  fetchDelivery,
  OAT_MILK,
  verifyDelivery,
} from '../support/deliveries.ts';

async function fetchProducts(member, query?) {
  return (await member.get('/products', query)).body.items;
}

describe('GET /products', () => {
  test('returns the name and unit that any member used last', async ({
    owner,
    employee,
    store,
  }) => {
    await createTestDelivery(employee, store);
    await createTestDelivery(owner, store, { lines: [{ productName: 'Oat drink', unit: 'box' }] });

    expect(await fetchProducts(employee)).toEqual([
      { barcode: '5012345678900', name: 'Oat drink', unit: 'box' },
    ]);
  });

  test('stores one name for UPC-A and its EAN-13 form', async ({ employee, store }) => {
    await createTestDelivery(employee, store, {
      lines: [{ barcode: '012345678905', productName: 'Paper cups' }],
    });
    await createTestDelivery(employee, store, {
      lines: [{ barcode: '0012345678905', productName: undefined }],
    });

    expect(await fetchProducts(employee)).toMatchObject([
      { barcode: '0012345678905', name: 'Paper cups' },
    ]);
  });

  test('includes an unlisted item that a verifier added', async ({ owner, store }) => {
    const unlistedLines = [{ ...ESPRESSO_BEANS, qtyReceived: '1' }];
    await verifyDelivery(owner, await createTestDelivery(owner, store), { unlistedLines });

    expect(await fetchProducts(owner, { barcode: '4006381333931' })).toMatchObject([
      { name: 'Espresso beans' },
    ]);
  });

  test('looks up a product by any encoding of its barcode', async ({ employee, store }) => {
    await createTestDelivery(employee, store, { lines: [OAT_MILK, ESPRESSO_BEANS] });

    const products = await fetchProducts(employee, {
      barcode: ']C1010501234567890010AB12\u001d17270331',
    });

    expect(products).toMatchObject([{ barcode: '5012345678900', name: 'Oat milk 1 l' }]);
  });

  test('distinguishes barcodes by case', async ({ employee, store }) => {
    await createTestDelivery(employee, store, { lines: [{ barcode: 'SKU-a' }] });

    expect(await fetchProducts(employee, { barcode: 'SKU-A' })).toEqual([]);
  });

  test('lists the most recently used product first', async ({ employee, store, timeSource }) => {
    await createTestDelivery(employee, store, { lines: [ESPRESSO_BEANS, OAT_MILK] });
    timeSource.advanceClock(1000);
    await createTestDelivery(employee, store, { lines: [ESPRESSO_BEANS] });

    expect(await fetchProducts(employee)).toMatchObject([
      { name: 'Espresso beans' },
      { name: 'Oat milk 1 l' },
    ]);
  });

  test('pages through the products of one delivery', async ({ employee, store }) => {
    await createTestDelivery(employee, store, { lines: buildDistinctLines(3) });
    const { nextCursor } = (await employee.get('/products', { limit: 2 })).body;

    expect(await fetchProducts(employee, { cursor: nextCursor })).toMatchObject([
      { barcode: 'SKU-0' },
    ]);
  });

  test('keeps names separate for each organisation', async ({ employee, store, otherBusiness }) => {
    await createTestDelivery(employee, store);
    await createTestDelivery(otherBusiness.owner, otherBusiness.store, {
      lines: [{ productName: 'Oat drink' }],
    });

    expect(await fetchProducts(employee)).toMatchObject([{ name: 'Oat milk 1 l' }]);
  });
});

describe('product names on delivery lines', () => {
  test('uses the stored name for a blank name', async ({ employee, store }) => {
    await createTestDelivery(employee, store);

    const { lines } = await createTestDelivery(employee, store, { lines: [{ productName: ' ' }] });

    expect(lines).toMatchObject([{ productName: 'Oat milk 1 l' }]);
  });

  test('leaves earlier deliveries unchanged when a product is renamed', async ({
    employee,
    store,
  }) => {
    const delivery = await createTestDelivery(employee, store);

    await createTestDelivery(employee, store, { lines: [{ productName: 'Oat drink' }] });

    expect((await fetchDelivery(employee, delivery)).lines).toMatchObject([
      { productName: 'Oat milk 1 l' },
    ]);
  });
});
