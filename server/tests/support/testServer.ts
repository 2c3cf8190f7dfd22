import { parseConfig } from '../../src/config.ts';
import { connectPool } from '../../src/db/pool.ts';
import { createLogger } from '../../src/logger.ts';
import { startServer } from '../../src/server.ts';

import { createTestDatabase } from './testDatabase.ts';

/** Starts the real server on a free port, with a database of its own. */
export async function startTestServer({
  timeSource,
  mailer,
  environment = {},
  logger = createLogger('error'),
}) {
  const database = await createTestDatabase();
  const config = parseConfig({
    DATABASE_URL: database.url,
    JWT_SECRET: 'test-secret-with-at-least-32-characters',
    SMTP_URL: 'smtp://127.0.0.1:1025',
    MAIL_FROM: 'Awning <no-reply@example.com>',
    PUBLIC_URL: 'http://127.0.0.1',
    PORT: '0',
    ...environment,
  });
  const pool = await connectPool(database.url);
  const dependencies = { config, pool, timeSource, mailer, logger };
  const server = await startServer(dependencies);
  config.PUBLIC_URL = `http://127.0.0.1:${server.port}`;

  return {
    ...dependencies,
    url: config.PUBLIC_URL,
    async stop() {
      await server.stop();
      await pool.end();
      await database.drop();
    },
  };
}
