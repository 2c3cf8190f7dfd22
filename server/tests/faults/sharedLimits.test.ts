import { expect } from 'vitest';

import { signIn } from '../support/auth.ts';
import { startServerProcess } from '../support/childProcess.ts';
import { runConcurrently } from '../support/concurrency.ts';

import { test } from './fixtures.ts';

test('failed sign-ins on one process count on another', async ({ server, employee }) => {
  const secondProcess = await startServerProcess(server);

  await runConcurrently(10, () => signIn(server, employee.email, 'wrong-password'));

  expect((await signIn(secondProcess, employee.email)).body.code).toBe('TOO_MANY_ATTEMPTS');
});
