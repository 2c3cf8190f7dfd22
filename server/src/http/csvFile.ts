import { pipeline } from 'node:stream/promises';
import { setImmediate } from 'node:timers/promises';

import { stringify } from 'csv-stringify/sync';
import type { Response } from 'express';
import { z } from 'zod';

export const ROW_COUNT_HEADER = 'X-Row-Count';
const STALLED_CLIENT_TIMEOUT_MS = 60_000;
/** In code points, of up to 4 bytes each. File systems limit a name to 255 bytes. */
const MAX_FILE_NAME_LENGTH = 60;

const ROWS_PER_CHUNK = 100;

const FORMULA_PREFIXES = new Set('=+-@\t\r＝＋－＠');
const DELIMITERS = { comma: ',', semicolon: ';' };

export const csvOptionsSchema = z.object({
  format: z.enum(['json', 'csv']).default('json').describe('csv returns all rows as a file'),
  delimiter: z.enum(['comma', 'semicolon']).default('comma'),
  decimalSeparator: z.enum(['point', 'comma']).default('point'),
});
type CsvOptions = z.infer<typeof csvOptionsSchema>;

type CsvValue = string | number | null;

export interface CsvColumn<Row> {
  header: string;
  /** A numeric cell takes the decimal separator. Any other cell is escaped as text. */
  isNumeric?: boolean;
  getValue(row: Row): CsvValue;
}

export interface CsvRows<Row> {
  rowCount: number;
  /** The next batch is requested only when the client has read the previous one. */
  batches: AsyncIterable<Row[]> | Iterable<Row[]>;
}

interface CsvTable<Row> extends CsvRows<Row> {
  title: string;
  columns: CsvColumn<Row>[];
}

/**
 * The apostrophe keeps a spreadsheet from evaluating the text. CRLF is reserved for record ends,
 * so that a client can count records without parsing them.
 */
function escapeText(text: string): string {
  const inertText = FORMULA_PREFIXES.has(text.charAt(0)) ? `'${text}` : text;
  return inertText.includes('\r') ? inertText.replace(/\r\n?/g, '\n') : inertText;
}

function formatNumber(text: string, { decimalSeparator }: CsvOptions): string {
  return decimalSeparator === 'comma' ? text.replaceAll('.', ',') : text;
}

function formatCell<Row>(column: CsvColumn<Row>, row: Row, options: CsvOptions): string {
  const text = String(column.getValue(row) ?? '');
  return column.isNumeric ? formatNumber(text, options) : escapeText(text);
}

function buildFileName(title: string): string {
  const codePoints = [...title.replace(/[^\p{L}\p{M}\p{N}]+/gu, '-')];
  return `${codePoints.slice(0, MAX_FILE_NAME_LENGTH).join('').replace(/-$/, '')}.csv`;
}

async function* generateChunks<Row>(
  { columns, rowCount, batches }: CsvTable<Row>,
  options: CsvOptions,
): AsyncGenerator<string> {
  const dialect = {
    delimiter: DELIMITERS[options.delimiter],
    record_delimiter: '\r\n',
    quoted_match: '\n',
  };
  const formatRow = (row: Row): string[] =>
    columns.map((column) => formatCell(column, row, options));
  yield stringify([columns.map(({ header }) => header)], { ...dialect, bom: true });

  let sentRowCount = 0;
  for await (const rows of batches) {
    sentRowCount += rows.length;
    for (let index = 0; index < rows.length; index += ROWS_PER_CHUNK) {
      // Other requests, and the query of the next batch, proceed between chunks.
      await setImmediate();
      yield stringify(rows.slice(index, index + ROWS_PER_CHUNK).map(formatRow), dialect);
    }
  }
  if (sentRowCount !== rowCount) {
    throw new Error(`Rows changed during the export: sent ${sentRowCount}, expected ${rowCount}`);
  }
}

/** The reply of a route with `hasCsvFormat`. It is sent after the route's transaction has ended. */
export class CsvFile<Row = unknown> {
  private readonly table: CsvTable<Row>;
  private readonly options: CsvOptions;

  constructor(table: CsvTable<Row>, options: CsvOptions) {
    this.table = table;
    this.options = options;
  }

  /** A failure destroys the connection, so the client cannot take a partial file for a whole one. */
  async sendTo(response: Response): Promise<void> {
    response.attachment(buildFileName(this.table.title)).set({
      'Cache-Control': 'no-store',
      [ROW_COUNT_HEADER]: this.table.rowCount,
      'Access-Control-Expose-Headers': `Content-Disposition, ${ROW_COUNT_HEADER}`,
    });
    response.setTimeout(STALLED_CLIENT_TIMEOUT_MS);
    try {
      await pipeline(generateChunks(this.table, this.options), response);
    } catch (error) {
      // A client that cancels its download is not a server failure.
      if ((error as NodeJS.ErrnoException).code !== 'ERR_STREAM_PREMATURE_CLOSE') throw error;
    }
  }
}
