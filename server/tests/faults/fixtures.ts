import { connect } from 'node:net';

import { onTestFinished } from 'vitest';

import { test as apiTest } from '../support/apiTest.ts';
import { createApiClient } from '../support/builders.ts';
import { waitForBlockedStatements } from '../support/concurrency.ts';
import { startTcpServer } from '../support/tcpServer.ts';

/** Access tokens must be valid on a server process, which uses the system clock. */
export const test = apiTest.extend({
  systemTime: [
    async ({ timeSource }, use) => {
      timeSource.setTime(Date.now());
      await use();
    },
    { auto: true },
  ],
});

export function connectMember(serverProcess, member) {
  return createApiClient(serverProcess, member.getAccessToken);
}

/** Forwards connections to the database. To its clients, an outage looks like a stopped MySQL. */
export async function startDatabaseProxy({ config }) {
  const url = new URL(config.DATABASE_URL);
  const { hostname, port } = url;
  const sockets = new Set();
  let isAvailable = true;

  const proxyPort = await startTcpServer((clientSocket) => {
    if (!isAvailable) return clientSocket.destroy();
    const databaseSocket = connect(Number(port || 3306), hostname);
    for (const [source, target] of [
      [clientSocket, databaseSocket],
      [databaseSocket, clientSocket],
    ]) {
      sockets.add(source);
      source
        .setNoDelay()
        .on('error', () => target.destroy())
        .pipe(target);
    }
  });
  url.host = `127.0.0.1:${proxyPort}`;

  return {
    config: { ...config, DATABASE_URL: url.href },
    startOutage() {
      isAvailable = false;
      for (const socket of sockets) socket.destroy();
    },
    endOutage() {
      isAvailable = true;
    },
  };
}

/**
 * Locks the organisation's live event version, which every write updates last. A write therefore
 * blocks after it has stored its rows and before it commits.
 */
export async function blockWrites({ server, id }) {
  const connection = await server.pool.getConnection();
  await connection.beginTransaction();
  await connection.query('SELECT 1 FROM base_live_event_versions WHERE org_id = ? FOR UPDATE', [
    id,
  ]);
  onTestFinished(async () => {
    await connection.rollback();
    connection.release();
  });

  return {
    waitForBlockedWrite: () => waitForBlockedStatements(server, 'UPDATE%live_event_versions%'),
    unblockWrites: () => connection.rollback(),
  };
}
