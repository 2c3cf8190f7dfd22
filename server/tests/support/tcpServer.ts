import { once } from 'node:events';
import { createServer } from 'node:net';

import { onTestFinished } from 'vitest';

/** Listens on a free port until the test ends, and returns the port. By default it drops clients. */
export async function startTcpServer(handleSocket = (socket) => socket.end()) {
  const server = createServer(handleSocket);
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void server.close());
  return server.address().port;
}
