import { once } from 'node:events';
import { get } from 'node:http';
import { setImmediate } from 'node:timers/promises';

import express from 'express';
import supertest from 'supertest';
import { expect, onTestFinished, test } from 'vitest';

import { CsvFile, csvOptionsSchema } from '../../src/http/csvFile.ts';

const COLUMNS = [
  { header: 'Name', getValue: (row) => row.name },
  { header: 'Amount', isNumeric: true, getValue: (row) => row.amount },
];

function createCsvApp({ rows = [], options = {}, ...overrides }) {
  const table = { title: 'Report', columns: COLUMNS, rowCount: rows.length, batches: [rows] };
  const file = new CsvFile({ ...table, ...overrides }, csvOptionsSchema.parse(options));
  return express().get('/', (_request, response) => file.sendTo(response));
}

function downloadCsv(overrides) {
  return supertest(createCsvApp(overrides)).get('/');
}

async function formatRecord(row, options?) {
  return (await downloadCsv({ rows: [row], options })).text.split('\r\n')[1];
}

test('starts with a byte-order mark and ends each record with CRLF', async () => {
  const response = await downloadCsv({ rows: [{ name: 'Café Süd 🍊', amount: '1.50' }] });

  expect(response.headers['content-type']).toBe('text/csv; charset=utf-8');
  expect(response.text).toBe('\uFEFFName,Amount\r\nCafé Süd 🍊,1.50\r\n');
});

test.for([
  ['Rolls, 6" soft', '"Rolls, 6"" soft",'],
  ['two\r\nlines', '"two\nlines",'],
  ['=1+1', "'=1+1,"],
  ['+44 20', "'+44 20,"],
  ['-5.00', "'-5.00,"],
  ['@home', "'@home,"],
])('writes the text %j as one literal cell', async ([name, expectedRecord]) => {
  expect(await formatRecord({ name })).toBe(expectedRecord);
});

test('leaves a negative number unescaped', async () => {
  expect(await formatRecord({ amount: '-5.00' })).toBe(',-5.00');
});

test('writes semicolons and decimal commas on request', async () => {
  const options = { delimiter: 'semicolon', decimalSeparator: 'comma' };

  expect(await formatRecord({ name: 'St. Ives', amount: '7.33' }, options)).toBe('St. Ives;7,33');
});

test('sends the row count in X-Row-Count', async () => {
  expect((await downloadCsv({ rows: [{}, {}] })).headers['x-row-count']).toBe('2');
});

test.for([
  ['Payroll ../<b>"Deli"</b>\r\n', 'Payroll-b-Deli-b.csv'],
  ['a'.repeat(200), `${'a'.repeat(60)}.csv`],
])('makes a safe file name of %j', async ([title, expectedFileName]) => {
  const { headers } = await downloadCsv({ title });

  expect(/filename="?([^"]+)/.exec(headers['content-disposition'])[1]).toBe(expectedFileName);
});

test('aborts the download when a later batch fails', async () => {
  async function* generateBatches() {
    yield [{}];
    await setImmediate();
    throw new Error('The database connection was lost');
  }

  await expect(downloadCsv({ rowCount: 2, batches: generateBatches() })).rejects.toMatchObject({
    code: 'ECONNRESET',
  });
});

test('aborts the download when it has fewer rows than rowCount', async () => {
  await expect(downloadCsv({ rows: [{}], rowCount: 2 })).rejects.toMatchObject({
    code: 'ECONNRESET',
  });
});

test('stops loading batches for a client that reads nothing', async () => {
  const progress = { batchCount: 0, isClosed: false };
  function* generateMegabyteBatches() {
    try {
      while (++progress.batchCount < 200) yield [{ name: 'x'.repeat(1_000_000) }];
    } finally {
      progress.isClosed = true;
    }
  }
  const server = createCsvApp({ batches: generateMegabyteBatches() }).listen(0, '127.0.0.1');
  onTestFinished(() => void server.close());
  await once(server, 'listening');

  const [response] = await once(get(`http://127.0.0.1:${server.address().port}`), 'response');
  response.destroy();

  await expect.poll(() => progress.isClosed).toBe(true);
  expect(progress.batchCount).toBeLessThan(50);
});
