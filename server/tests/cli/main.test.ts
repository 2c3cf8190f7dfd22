import { expect } from 'vitest';

import { test } from '../support/apiTest.ts';
import { buildServerEnvironment, runScript, startServerProcess } from '../support/childProcess.ts';
import { openLiveSocket } from '../support/live.ts';
import { startTcpServer } from '../support/tcpServer.ts';

test('closes open sockets and exits with status 0 on SIGTERM', async ({ server }) => {
  const serverProcess = await startServerProcess(server);
  const socket = await openLiveSocket(serverProcess);

  const { exitCode } = await serverProcess.stopProcess();

  expect(exitCode).toBe(0);
  expect((await socket.waitForClose()).closeCode).toBe(1001);
});

test('exits with one message when the port is in use', async ({ server }) => {
  const port = await startTcpServer();
  const environment = { ...(await buildServerEnvironment(server)), PORT: port };

  expect(await runScript('src/main.ts', environment)).toMatchObject({
    exitCode: 1,
    stderr: `listen EADDRINUSE: address already in use 127.0.0.1:${port}\n`,
  });
});
