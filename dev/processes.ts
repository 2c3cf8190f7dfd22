import { networkInterfaces } from 'node:os';
import { fileURLToPath } from 'node:url';

import { concurrently, type CloseEvent, type ConcurrentlyCommandInput } from 'concurrently';

import { DEV_PORTS } from './ports.ts';
import { TEST_LOGINS, TEST_PASSWORD } from './testLogins.ts';

export const PREVIEW_URL = `http://localhost:${DEV_PORTS.preview}`;

/** Returns the API's address on the local network, so that a phone can reach it. */
export function getLanApiUrl(): string {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find((entry) => entry?.family === 'IPv4' && !entry.internal);
  return `http://${lanInterface?.address ?? 'localhost'}:${DEV_PORTS.api}`;
}

/** Runs `backendCommands`, Metro and the browser preview until one exits or the user interrupts. */
export async function runDevProcesses(backendCommands: ConcurrentlyCommandInput[]): Promise<void> {
  const apiUrl = getLanApiUrl();
  const env = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_PUBLIC_API_URL: apiUrl };
  const previewDirectory = fileURLToPath(new URL('preview', import.meta.url));

  console.log(`API:             ${apiUrl}`);
  console.log(`Metro (phone):   http://${new URL(apiUrl).hostname}:${DEV_PORTS.metro}`);
  console.log(`Browser preview: ${PREVIEW_URL}`);
  console.log(
    `Test login:      ${TEST_LOGINS.owner} / ${TEST_PASSWORD} (more in dev/testLogins.ts)\n`,
  );

  const { result } = concurrently(
    [
      ...backendCommands,
      { name: 'metro', command: `expo start --dev-client --port ${DEV_PORTS.metro}`, env },
      {
        name: 'preview',
        command: `expo start --port ${DEV_PORTS.preview}`,
        cwd: previewDirectory,
        env,
      },
    ],
    { killOthersOn: ['failure', 'success'], prefixColors: ['auto'] },
  );
  await result.catch(([firstExit]: CloseEvent[]) => {
    throw new Error(`Process (${firstExit?.command.name}) exited with ${firstExit?.exitCode}`);
  });
}
