import supertest from 'supertest';
import { expect } from 'vitest';

import { createApp } from '../../src/app.ts';
import { createLogger } from '../../src/logger.ts';
import { test } from '../support/apiTest.ts';
import { TEST_PASSWORD } from '../support/builders.ts';

function createRecordingLogger() {
  const lines = [];
  const logger = createLogger('debug', { write: (line) => lines.push(line) });
  return { logger, getLogText: () => lines.join('') };
}

test('the request log contains no password or token', async ({ server, employee }) => {
  const { logger, getLogText } = createRecordingLogger();
  const client = supertest(createApp({ ...server, logger }));

  const { body } = await client
    .post('/auth/login')
    .send({ email: employee.email, password: TEST_PASSWORD });
  await client.get('/me').auth(body.accessToken, { type: 'bearer' });

  await expect.poll(getLogText).toContain('"url":"/me"');
  for (const credential of [TEST_PASSWORD, body.accessToken, body.refreshToken]) {
    expect(getLogText()).not.toContain(credential);
  }
});

test('a logged SQL error contains no parameter value', async ({ server }) => {
  const { logger, getLogText } = createRecordingLogger();

  await server.pool
    .query('SELECT ? FROM missing_table', ['secret-value'])
    .catch((error) => logger.error({ err: error }));

  expect(getLogText()).toContain('ER_NO_SUCH_TABLE');
  expect(getLogText()).not.toContain('secret-value');
});
