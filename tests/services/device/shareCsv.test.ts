import { shareAsync } from 'expo-sharing';

import { shareCsv } from '@/services/device/native/documents';

const mockFiles = new Map();
const FILE_URI = 'file:///cache/Payroll.csv';

jest.mock('expo-print', () => ({}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: class {
    constructor(directory, name) {
      this.uri = `${directory}/${name}`;
    }
    create({ overwrite } = {}) {
      if (mockFiles.has(this.uri) && !overwrite) throw new Error(`File (${this.uri}) exists`);
    }
    write(content) {
      mockFiles.set(this.uri, content);
    }
  },
}));

beforeEach(() => mockFiles.clear());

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
