import axios from 'axios';

import type { CodeScannerProps } from '@/services/device/types';
import type { AuthTokens, StationState, Store } from '@/types/api';
import { encodeStoreLabel } from '@/utils/scannedCodes';

import { TEST_LOGINS, TEST_PASSWORD } from '../testLogins';

import { getApiUrl } from './previewSettings';

const SAMPLE_BARCODES = {
  'EAN-13': '5012345678900',
  'EAN-8': '96385074',
  'UPC-A': '036000291452',
  'GS1-128': ']C1010400638133393110AB12',
};

export interface SampleCode {
  label: string;
  getText: () => string | Promise<string>;
}

/** Runs a station as the owner test login, so it works only for the seeded business's stores. */
async function fetchClockToken(storeId: string): Promise<string> {
  const client = axios.create({ baseURL: getApiUrl() });
  const { data: tokens } = await client.post<AuthTokens>('/auth/login', {
    email: TEST_LOGINS.owner,
    password: TEST_PASSWORD,
  });
  const { data: station } = await client.get<StationState>(`/clock-sessions/${storeId}/token`, {
    headers: { Authorization: `Bearer ${tokens.accessToken}` },
  });
  await client.post('/auth/logout', tokens);
  return station.token;
}

export function listSampleCodes(
  stores: Store[],
  formats: CodeScannerProps['formats'],
): SampleCode[] {
  const barcodes = Object.entries(SAMPLE_BARCODES).map(([label, barcode]) => ({
    label,
    getText: () => barcode,
  }));
  return [
    ...(formats === 'all' ? barcodes : []),
    ...stores.map(({ id, name }) => ({
      label: `Clock code: ${name}`,
      getText: () => fetchClockToken(id),
    })),
    ...stores
      .slice(0, 1)
      .map(({ id }) => ({ label: 'Expired clock code', getText: () => `${id}.1.expired` })),
    ...stores.map(({ name, storeCode }) => ({
      label: `Label: ${name}`,
      getText: () => encodeStoreLabel(storeCode),
    })),
  ];
}
