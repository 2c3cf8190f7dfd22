import { expect } from 'vitest';

import { startServerProcess } from '../support/childProcess.ts';
import { buildSubmission, fetchDeliveryNumbers, submitDelivery } from '../support/deliveries.ts';
import { openLiveSocket } from '../support/live.ts';

import { blockWrites, connectMember, test } from './fixtures.ts';

test('SIGKILL before a commit stores nothing', async ({
  server,
  business: { organisation, employee, store },
}) => {
  const serverProcess = await startServerProcess(server);
  const { waitForBlockedWrite, unblockWrites } = await blockWrites(organisation);
  const outcome = submitDelivery(connectMember(serverProcess, employee), store).catch(
    (error) => error,
  );
  await waitForBlockedWrite();

  await serverProcess.stopProcess('SIGKILL');
  await unblockWrites();

  expect(await outcome).toMatchObject({ code: 'ECONNRESET' });
  await submitDelivery(employee, store);
  expect(await fetchDeliveryNumbers(employee)).toEqual([1]);
});

test('after SIGKILL, repeating the unacknowledged writes stores each write once', async ({
  server,
  employee,
  store,
}) => {
  const serverProcess = await startServerProcess(server);
  const client = connectMember(serverProcess, employee);
  const submissions = Array.from({ length: 40 }, () => buildSubmission(store));
  const acknowledgements = submissions.map((body) =>
    client.post('/deliveries', body).then(
      ({ ok }) => ok,
      () => false,
    ),
  );

  await Promise.race(acknowledgements);
  await serverProcess.stopProcess('SIGKILL');
  for (const [index, submission] of submissions.entries()) {
    if (!(await acknowledgements[index])) await employee.post('/deliveries', submission);
  }

  const { items } = (await employee.get('/deliveries')).body;
  expect(items.map(({ id }) => id).sort()).toEqual(submissions.map(({ id }) => id).sort());
});

test('SIGTERM lets a request in progress finish', async ({
  server,
  business: { organisation, employee, store },
}) => {
  const serverProcess = await startServerProcess(server);
  const socket = await openLiveSocket(serverProcess);
  const { waitForBlockedWrite, unblockWrites } = await blockWrites(organisation);
  const response = submitDelivery(connectMember(serverProcess, employee), store);
  await waitForBlockedWrite();

  const exit = serverProcess.stopProcess('SIGTERM');
  await socket.waitForClose();
  await unblockWrites();

  expect((await response).status).toBe(201);
  expect((await exit).exitCode).toBe(0);
});
