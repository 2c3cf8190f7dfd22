import { describe, expect } from 'vitest';

import { test } from '../support/apiTest.ts';
import { buildDistinctLines, submitDelivery } from '../support/deliveries.ts';

describe('POST /deliveries validation', () => {
  test.for([
    ['no lines', { lines: [] }, 'lines'],
    ['a quantity of 0', { lines: [{ qtySent: '0' }] }, 'lines.0.qtySent'],
    ['a negative quantity', { lines: [{ qtySent: '-1' }] }, 'lines.0.qtySent'],
    ['four decimal places', { lines: [{ qtySent: '1.0005' }] }, 'lines.0.qtySent'],
    ['a quantity that is not a number', { lines: [{ qtySent: 'ten' }] }, 'lines.0.qtySent'],
    ['a quantity above the maximum', { lines: [{ qtySent: '1000000000' }] }, 'lines.0.qtySent'],
    [
      'a merged quantity above the maximum',
      { lines: [{ qtySent: '999999999' }, {}] },
      'lines.1.qtySent',
    ],
    ['an unknown unit', { lines: [{ unit: 'crate' }] }, 'lines.0.unit'],
    ['a barcode of control characters', { lines: [{ barcode: '\u001d' }] }, 'lines.0.barcode'],
    [
      'a store label as a barcode',
      { lines: [{ barcode: 'awning:store:AB12' }] },
      'lines.0.barcode',
    ],
    ['a 201-character barcode', { lines: [{ barcode: 'x'.repeat(201) }] }, 'lines.0.barcode'],
    ['a 201-character name', { lines: [{ productName: 'x'.repeat(201) }] }, 'lines.0.productName'],
    ['a 1,001-character note', { note: 'x'.repeat(1001) }, 'note'],
  ])('refuses %s', async ([, overrides, path], { employee, store }) => {
    const response = await submitDelivery(employee, store, overrides);

    expect(response.body).toMatchObject({ code: 'VALIDATION_FAILED', errors: [{ path }] });
  });

  test('accepts each field at its limit', async ({ employee, store }) => {
    const line = {
      barcode: 'x'.repeat(200),
      productName: 'é'.repeat(200),
      qtySent: '999999999.999',
    };
    const content = { note: 'x'.repeat(1000), lines: [line] };

    const response = await submitDelivery(employee, store, content);

    expect(response.body).toMatchObject(content);
  });

  test('accepts 1,000 lines', async ({ employee, store }) => {
    const lines = buildDistinctLines(1000);

    const response = await submitDelivery(employee, store, { lines });

    expect(response.body.lines).toMatchObject(lines);
  });

  test('names the limit when there are 1,001 lines', async ({ employee, store }) => {
    const response = await submitDelivery(employee, store, { lines: buildDistinctLines(1001) });

    expect(response.body.errors).toEqual([
      { path: 'lines', message: 'must have at most 1000 lines' },
    ]);
  });
});
