import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import { createApp } from './app.ts';
import type { Dependencies } from './dependencies.ts';
import { closeHttpServer } from './http/shutdown.ts';
import { startLiveServer } from './live/liveServer.ts';
import { startMailWorker } from './mail/worker.ts';
import { startPurgeWorker } from './purge/worker.ts';

interface RunningServer {
  port: number;
  /** Resolves when requests in progress and background tasks have finished. */
  stop(): Promise<void>;
}

/** Starts the HTTP API, the `/live` WebSocket endpoint and the background tasks. */
export async function startServer(dependencies: Dependencies): Promise<RunningServer> {
  const { PORT, HOST } = dependencies.config;
  const httpServer = createServer(createApp(dependencies));
  await once(httpServer.listen(PORT, HOST), 'listening');

  const backgroundTasks = [
    startLiveServer(httpServer, dependencies),
    startMailWorker(dependencies),
    startPurgeWorker(dependencies),
  ];

  return {
    port: (httpServer.address() as AddressInfo).port,
    async stop() {
      await Promise.all([
        closeHttpServer(httpServer),
        ...backgroundTasks.map((task) => task.stop()),
      ]);
    },
  };
}
