import { runCommand } from '../server/src/cli/runCommand.ts';

import { startFakeApi } from './fake-api/startFakeApi.ts';
import { DEV_PORTS } from './ports.ts';
import { runDevProcesses } from './processes.ts';

await runCommand(async () => {
  const fakeApi = await startFakeApi({ host: '0.0.0.0', port: DEV_PORTS.api });
  await runDevProcesses([]);
  await fakeApi.stop();
});
