import { runCommand } from '../server/src/cli/runCommand.ts';
import { migrateDatabase } from '../server/src/db/migrations.ts';
import { connectPool, getDatabaseName, openScriptConnection } from '../server/src/db/pool.ts';

import { DEV_PORTS } from './ports.ts';
import { getLanApiUrl, PREVIEW_URL, runDevProcesses } from './processes.ts';
import { seedDatabase } from './seed/seedDatabase.ts';

/** The environment and server/.env override these. */
const DEVELOPMENT_DEFAULTS = {
  DATABASE_URL: 'mysql://root@127.0.0.1:3306/awning_dev',
  JWT_SECRET: 'development-only-secret-do-not-deploy',
  SMTP_URL: `smtp://127.0.0.1:${DEV_PORTS.smtp}?ignoreTLS=true`,
  MAIL_FROM: 'Awning <no-reply@example.com>',
  PUBLIC_URL: getLanApiUrl(),
  HOST: '0.0.0.0',
  CORS_ORIGIN: PREVIEW_URL,
  LOG_LEVEL: 'warn',
};

async function prepareDatabase(databaseUrl: string): Promise<void> {
  const serverUrl = new URL(databaseUrl);
  serverUrl.pathname = '/';
  const connection = await openScriptConnection(serverUrl.href);
  await connection.query('CREATE DATABASE IF NOT EXISTS ??', [getDatabaseName(databaseUrl)]);
  await connection.end();

  await migrateDatabase(databaseUrl);
  const pool = await connectPool(databaseUrl);
  const isSeeded = await seedDatabase(pool, new Date());
  await pool.end();
  console.log(
    isSeeded
      ? 'Seeded the demo businesses.\n'
      : 'The database has organisations, so it was not seeded.\n',
  );
}

await runCommand(async () => {
  const env = { ...DEVELOPMENT_DEFAULTS, ...process.env, PORT: DEV_PORTS.api };
  await prepareDatabase(env.DATABASE_URL);

  console.log(`Mail inbox:      http://localhost:${DEV_PORTS.mailInbox}`);
  await runDevProcesses([
    { name: 'api', command: 'tsx watch --clear-screen=false server/src/main.ts', env },
    {
      name: 'mail',
      command: `maildev --ip 127.0.0.1 --smtp ${DEV_PORTS.smtp} --web-ip 127.0.0.1 --web ${DEV_PORTS.mailInbox}`,
    },
  ]);
});
