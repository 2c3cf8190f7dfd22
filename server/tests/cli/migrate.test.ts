import { expect, onTestFinished, test } from 'vitest';

import { runScript } from '../support/childProcess.ts';
import { startTcpServer } from '../support/tcpServer.ts';
import { createEmptyDatabase } from '../support/testDatabase.ts';

test('prints the migrations that it applied', async () => {
  const database = await createEmptyDatabase();
  onTestFinished(database.drop);

  const result = await runScript('src/cli/migrate.ts', { DATABASE_URL: database.url });

  expect(result.exitCode).toBe(0);
  expect(result.stdout).toContain('Applied migrations: accounts-and-organisations, ');
});

test('names the address and DATABASE_URL, but not the password, when MySQL is unreachable', async () => {
  const address = `127.0.0.1:${await startTcpServer()}`;

  const result = await runScript('src/cli/migrate.ts', {
    DATABASE_URL: `mysql://awning:secret@${address}/awning`,
  });

  expect(result.exitCode).toBe(1);
  expect(result.stderr).toBe(
    `Cannot connect to MySQL at ${address} (PROTOCOL_CONNECTION_LOST). ` +
      'Start MySQL, or set DATABASE_URL in the environment or in server/.env.\n',
  );
});
