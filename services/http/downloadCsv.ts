import type { AxiosInstance, AxiosResponse, AxiosResponseTransformer } from 'axios';

import type { ApiFailure } from '@/utils/apiFailure';

import { convertToApiFailure } from './failures';

const CARRIAGE_RETURN = 0x0d;
const LINE_FEED = 0x0a;

export interface CsvFile {
  name: string;
  bytes: Uint8Array<ArrayBuffer>;
  /** Excludes the header record. */
  rowCount: number;
}

export type DownloadResult =
  { file: CsvFile; failure?: never } | { file?: never; failure: ApiFailure };

export interface DownloadOptions {
  signal: AbortSignal;
  onProgress: (byteCount: number) => void;
}

/** The token refresh and the failure messages depend on the `code` in an error reply's body. */
const parseProblemBody: AxiosResponseTransformer = (body: ArrayBuffer, headers): unknown =>
  String(headers['content-type']).includes('json')
    ? JSON.parse(new TextDecoder().decode(new Uint8Array(body)))
    : body;

/** The server writes CRLF only at the end of a record. */
function countRecords(bytes: Uint8Array): number {
  let recordCount = 0;
  let index = bytes.indexOf(LINE_FEED);
  while (index !== -1) {
    if (bytes[index - 1] === CARRIAGE_RETURN) recordCount += 1;
    index = bytes.indexOf(LINE_FEED, index + 1);
  }
  return recordCount;
}

function parseFileName(contentDisposition: string): string | undefined {
  const encodedName = /filename\*=UTF-8''([^;]+)/i.exec(contentDisposition)?.[1];
  return encodedName
    ? decodeURIComponent(encodedName)
    : /filename="?([^";]+)/.exec(contentDisposition)?.[1];
}

/** A proxy can end an interrupted reply normally, so only the record count proves it complete. */
function readCsvFile({ data, headers }: AxiosResponse<ArrayBuffer>): DownloadResult {
  const bytes = new Uint8Array(data);
  const rowCount = Number(headers['x-row-count']);
  const name = parseFileName(String(headers['content-disposition']));
  return name && countRecords(bytes) === rowCount + 1
    ? { file: { name, bytes, rowCount } }
    : { failure: { code: 'NETWORK_ERROR', isTransient: true } };
}

/** Applies the timeout of `httpClient` to each pause in the data, not to the whole download. */
export async function downloadCsv(
  httpClient: AxiosInstance,
  request: { url: string; params: object },
  { signal, onProgress }: DownloadOptions,
): Promise<DownloadResult> {
  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();
  signal.addEventListener('abort', abortRequest);
  let idleTimer = setTimeout(abortRequest, httpClient.defaults.timeout);

  try {
    const response = await httpClient.request<ArrayBuffer>({
      ...request,
      // Decoding the body as text would remove the byte-order mark.
      responseType: 'arraybuffer',
      transformResponse: parseProblemBody,
      timeout: 0,
      signal: controller.signal,
      onDownloadProgress: ({ loaded }) => {
        clearTimeout(idleTimer);
        idleTimer = setTimeout(abortRequest, httpClient.defaults.timeout);
        onProgress(loaded);
      },
    });
    return readCsvFile(response);
  } catch (error) {
    const hasTimedOut = controller.signal.aborted && !signal.aborted;
    return {
      failure: hasTimedOut ? { code: 'TIMEOUT', isTransient: true } : convertToApiFailure(error),
    };
  } finally {
    clearTimeout(idleTimer);
  }
}
