import type { Server } from 'node:http';

import { WebSocketServer } from 'ws';

import { startPeriodicTask, type BackgroundTask } from '../backgroundTask.ts';
import type { Dependencies } from '../dependencies.ts';

import { handleConnection } from './connection.ts';
import { dispatchLiveEvents, type Subscriber } from './dispatcher.ts';
import { CLOSE_CODES } from './schemas.ts';

const POLL_INTERVAL_MS = 100;
const MAX_MESSAGE_BYTES = 4096;
/** A phone that has lost its network never answers the close frame. */
const CLOSE_TIMEOUT_MS = 2000;

/** Serves the WebSocket endpoint `/live`. */
export function startLiveServer(httpServer: Server, dependencies: Dependencies): BackgroundTask {
  const { pool, logger } = dependencies;
  const subscribers = new Set<Subscriber>();

  const socketServer = new WebSocketServer({
    server: httpServer,
    path: '/live',
    maxPayload: MAX_MESSAGE_BYTES,
  });
  socketServer.on('connection', (socket) => handleConnection(dependencies, socket, subscribers));

  const poller = startPeriodicTask(
    { name: 'live-events', intervalMs: POLL_INTERVAL_MS, logger },
    () => dispatchLiveEvents(pool, subscribers),
  );

  return {
    async stop() {
      socketServer.close();
      for (const socket of socketServer.clients) {
        socket.close(CLOSE_CODES.serverStopping);
        setTimeout(() => socket.terminate(), CLOSE_TIMEOUT_MS).unref();
      }
      await poller.stop();
    },
  };
}
