import { createPool } from 'mysql2/promise';
import supertest from 'supertest';
import { expect, onTestFinished } from 'vitest';

import { createApp } from '../../src/app.ts';
import { createLogger } from '../../src/logger.ts';
import { test } from '../support/apiTest.ts';
import { startTcpServer } from '../support/tcpServer.ts';

function createClientWithPool(server, pool) {
  return supertest(createApp({ ...server, pool, logger: createLogger('silent') }));
}

async function createUnreachablePool() {
  const pool = createPool({ host: '127.0.0.1', port: await startTcpServer() });
  onTestFinished(() => pool.end());
  return pool;
}

test('GET /health succeeds while the database answers', async ({ anonymousClient }) => {
  expect((await anonymousClient.get('/health')).body).toEqual({ status: 'ok' });
});

test('GET /health returns 503 while the database is unreachable', async ({ server }) => {
  const client = createClientWithPool(server, await createUnreachablePool());

  const { body } = await client.get('/health');

  expect(body).toMatchObject({ status: 503, code: 'SERVICE_UNAVAILABLE' });
});

test('a refresh returns 503, not 401, while the database is unreachable', async ({
  server,
  employee,
}) => {
  const client = createClientWithPool(server, await createUnreachablePool());

  const response = await client.post('/auth/refresh').send({ refreshToken: employee.refreshToken });

  expect(response.status).toBe(503);
});

test('an unexpected error returns 500 without its message', async ({ server }) => {
  const pool = { getConnection: () => Promise.reject(new Error('Internal detail')) };

  const { body } = await createClientWithPool(server, pool).get('/health');

  expect(body).toMatchObject({ status: 500, detail: 'The server failed to process the request' });
});
