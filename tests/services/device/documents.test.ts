import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { printHtml, shareCsv, shareHtmlAsPdf } from '@/services/device/native/documents';

const mockFiles = new Map();
const FILE_URI = 'file:///cache/Payroll.csv';

jest.mock('expo-print', () => ({
  printAsync: jest.fn(async () => {}),
  async printToFileAsync({ html }) {
    const uri = 'file:///cache/Print/generated.pdf';
    mockFiles.set(uri, html);
    return { uri };
  },
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: class {
    constructor(...segments) {
      this.uri = segments.join('/');
    }
    create({ overwrite } = {}) {
      if (mockFiles.has(this.uri) && !overwrite) throw new Error(`File (${this.uri}) exists`);
    }
    async move(destination, options) {
      destination.create(options);
      destination.write(mockFiles.get(this.uri));
      mockFiles.delete(this.uri);
    }
    write(content) {
      mockFiles.set(this.uri, content);
    }
  },
}));

beforeEach(() => mockFiles.clear());

describe('printHtml', () => {
  test('opens the print dialog with the HTML', async () => {
    await printHtml('<h1>Deli</h1>');

    expect(printAsync).toHaveBeenCalledWith({ html: '<h1>Deli</h1>' });
  });

  test('resolves when the user closes the dialog', async () => {
    printAsync.mockRejectedValueOnce({ code: 'ERR_PRINT_INCOMPLETE' });

    await expect(printHtml('<h1>Deli</h1>')).resolves.toBeUndefined();
  });

  test('rejects when the print job fails', async () => {
    printAsync.mockRejectedValueOnce({ code: 'ERR_PRINTING_JOB_FAILED' });

    await expect(printHtml('<h1>Deli</h1>')).rejects.toEqual({ code: 'ERR_PRINTING_JOB_FAILED' });
  });
});

describe('shareHtmlAsPdf', () => {
  test('shares the PDF under the given name', async () => {
    await shareHtmlAsPdf('<h1>Deli</h1>', 'Label.pdf');

    expect(shareAsync).toHaveBeenCalledWith('file:///cache/Label.pdf', {
      mimeType: 'application/pdf',
      UTI: 'com.adobe.pdf',
    });
  });

  test('replaces an earlier PDF of the same name', async () => {
    await shareHtmlAsPdf('<h1>Deli</h1>', 'Label.pdf');

    await shareHtmlAsPdf('<h1>Bakery</h1>', 'Label.pdf');

    expect([...mockFiles]).toEqual([['file:///cache/Label.pdf', '<h1>Bakery</h1>']]);
  });
});

describe('shareCsv', () => {
  test('shares the file with the CSV type of both platforms', async () => {
    await shareCsv(Uint8Array.of(0x41), 'Payroll.csv');

    expect(shareAsync).toHaveBeenCalledWith(FILE_URI, {
      mimeType: 'text/csv',
      UTI: 'public.comma-separated-values-text',
    });
  });

  test('replaces an earlier export of the same name', async () => {
    await shareCsv(Uint8Array.of(0x41), 'Payroll.csv');

    await shareCsv(Uint8Array.of(0xef, 0xbb, 0xbf), 'Payroll.csv');

    expect([...mockFiles.get(FILE_URI)]).toEqual([0xef, 0xbb, 0xbf]);
  });
});
