import { expect } from 'vitest';

import { createDatabase } from '../../src/db/database.ts';
import { findAccountByEmail } from '../../src/modules/auth/accountRepository.ts';
import { receiveMail, test } from '../support/apiTest.ts';
import { fetchProfile, setPassword } from '../support/auth.ts';
import { runScript } from '../support/childProcess.ts';

function runCreateOrganisation({ config }, options) {
  const scriptArguments = Object.entries(options).flatMap(([name, value]) => [`--${name}`, value]);
  const { DATABASE_URL } = config;
  return runScript('src/cli/createOrganisation.ts', { DATABASE_URL }, scriptArguments);
}

test('creates an organisation whose owner signs in through the emailed link', async ({
  server,
  timeSource,
}) => {
  const { exitCode } = await runCreateOrganisation(server, {
    name: ' Café Süd 🍊 ',
    currency: 'eur',
    'owner-email': 'Lena@Example.com',
    'owner-name': 'Lena Vogel',
  });
  // The command queues the mail by the system clock.
  timeSource.setTime(Date.now());

  expect(exitCode).toBe(0);
  const { token } = await receiveMail(server, 'lena@example.com');
  const { body } = await setPassword(server, token);
  expect((await fetchProfile(server, body.accessToken)).body).toMatchObject({
    member: { displayName: 'Lena Vogel', role: 'owner' },
    organisation: { name: 'Café Süd 🍊', currency: 'EUR' },
  });
});

test('names an invalid option and stores nothing', async ({ server }) => {
  const { exitCode, stderr } = await runCreateOrganisation(server, {
    name: 'Deli',
    currency: 'pounds',
    'owner-email': 'sam@example.com',
    'owner-name': 'Sam',
  });

  expect(exitCode).toBe(1);
  expect(stderr).toMatch(/must be an ISO 4217 code\s+→ at currency/);
  expect(await findAccountByEmail(createDatabase(server.pool), 'sam@example.com')).toBeUndefined();
});

test('prints the usage when options are missing', async ({ server }) => {
  const { stderr } = await runCreateOrganisation(server, {});

  expect(stderr).toContain('Usage: npm run create-organisation -- --name NAME');
});
