import axios, { AxiosHeaders, CanceledError } from 'axios';

import { downloadCsv } from '@/services/http/downloadCsv';

const TIMEOUT_MS = 10_000;
const ONE_ROW_CSV = '\uFEFFName\r\nMaya\r\n';

/** Starts a download on a stub adapter whose progress and reply the test controls. */
function startDownload() {
  const controller = new AbortController();
  const onProgress = jest.fn();
  let request;
  let resolveResponse;
  const sendRequest = (config) =>
    new Promise((resolve, reject) => {
      request = config;
      resolveResponse = resolve;
      config.signal.addEventListener('abort', () => reject(new CanceledError()));
      if (config.timeout) setTimeout(() => reject(new Error('timeout exceeded')), config.timeout);
    });

  const result = downloadCsv(
    axios.create({ adapter: sendRequest, timeout: TIMEOUT_MS }),
    { url: '/reports/attendance', params: {} },
    { signal: controller.signal, onProgress },
  );
  return {
    result,
    controller,
    onProgress,
    isAborted: () => request.signal.aborted,
    receiveBytes: (loaded) => request.onDownloadProgress({ loaded }),
    finishReply(content, headers = {}) {
      resolveResponse({
        status: 200,
        data: Buffer.from(content),
        headers: new AxiosHeaders({
          'content-disposition': 'attachment; filename=Report.csv',
          'x-row-count': '1',
          ...headers,
        }),
      });
      return result;
    },
  };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('downloadCsv', () => {
  test('does not time out while data keeps arriving', async () => {
    const download = startDownload();
    for (const byteCount of [4, 8, 12]) {
      await jest.advanceTimersByTimeAsync(TIMEOUT_MS - 1);
      download.receiveBytes(byteCount);
    }

    expect(await download.finishReply(ONE_ROW_CSV)).toMatchObject({ file: { rowCount: 1 } });
  });

  test('returns TIMEOUT when the data stops for the length of the timeout', async () => {
    const download = startDownload();
    download.receiveBytes(4);

    await jest.advanceTimersByTimeAsync(TIMEOUT_MS);

    expect((await download.result).failure.code).toBe('TIMEOUT');
  });

  test('reports the number of bytes received', () => {
    const download = startDownload();

    download.receiveBytes(4096);

    expect(download.onProgress).toHaveBeenCalledWith(4096);
  });

  test('aborts the request when the caller cancels', () => {
    const download = startDownload();

    download.controller.abort();

    expect(download.isAborted()).toBe(true);
  });

  test.each([
    ['lacks a record', '\uFEFFName\r\n', {}],
    ['ends inside a record', '\uFEFFName\r\nMa', {}],
    ['has no row count', ONE_ROW_CSV, { 'x-row-count': undefined }],
  ])('returns no file for a successful reply that %s', async (_description, content, headers) => {
    expect(await startDownload().finishReply(content, headers)).toEqual({
      failure: { code: 'NETWORK_ERROR', isTransient: true },
    });
  });

  test('does not count a line break inside a cell as a record', async () => {
    const { file } = await startDownload().finishReply('Note\r\n"Torn\nand wet"\r\n');

    expect(file.rowCount).toBe(1);
  });

  test('prefers the UTF-8 form of the file name', async () => {
    const { file } = await startDownload().finishReply(ONE_ROW_CSV, {
      'content-disposition': `attachment; filename="Caf?.csv"; filename*=UTF-8''Caf%C3%A9.csv`,
    });

    expect(file.name).toBe('Café.csv');
  });
});
