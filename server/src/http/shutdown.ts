import { once } from 'node:events';
import type { Server } from 'node:http';

const SHUTDOWN_TIMEOUT_MS = 10_000;
const IDLE_CHECK_INTERVAL_MS = 100;

/** Stops listening and lets requests finish. A download still running at the timeout is aborted. */
export async function closeHttpServer(server: Server): Promise<void> {
  // A keep-alive connection that is busy now would otherwise go on serving new requests.
  server.prependListener('request', (_request, response) =>
    response.setHeader('Connection', 'close'),
  );
  const idleTimer = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
  const abortTimer = setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);

  await once(server.close(), 'close');
  clearInterval(idleTimer);
  clearTimeout(abortTimer);
}
