import { expect } from 'vitest';

import { refreshTokens, signIn } from '../support/auth.ts';
import { startServerProcess } from '../support/childProcess.ts';
import {
  buildSubmission,
  createTestDelivery,
  fetchDeliveryNumbers,
} from '../support/deliveries.ts';
import { subscribeMember } from '../support/live.ts';

import { blockWrites, connectMember, startDatabaseProxy, test as faultTest } from './fixtures.ts';

const test = faultTest.extend({
  startProxiedServer: ({ server }, use) =>
    use(async () => {
      const proxy = await startDatabaseProxy(server);
      return { ...proxy, ...(await startServerProcess(proxy)) };
    }),
});

test('requests get 503 during an outage', async ({ startProxiedServer, employee }) => {
  const proxiedServer = await startProxiedServer();

  proxiedServer.startOutage();

  const responses = await Promise.all([
    connectMember(proxiedServer, employee).get('/me'),
    refreshTokens(proxiedServer, employee.refreshToken),
    signIn(proxiedServer, employee.email),
  ]);
  expect(responses.map(({ status }) => status)).toEqual([503, 503, 503]);
});

test('a refresh that failed during an outage succeeds after it', async ({
  startProxiedServer,
  employee,
}) => {
  const proxiedServer = await startProxiedServer();
  proxiedServer.startOutage();
  await refreshTokens(proxiedServer, employee.refreshToken);

  proxiedServer.endOutage();

  expect((await refreshTokens(proxiedServer, employee.refreshToken)).status).toBe(200);
});

test('a write that an outage interrupts gets 503, and its repeat is stored once', async ({
  startProxiedServer,
  business,
}) => {
  const proxiedServer = await startProxiedServer();
  const client = connectMember(proxiedServer, business.employee);
  const submission = buildSubmission(business.store);
  const { waitForBlockedWrite, unblockWrites } = await blockWrites(business.organisation);
  const interruptedResponse = client.post('/deliveries', submission);
  await waitForBlockedWrite();

  proxiedServer.startOutage();
  expect((await interruptedResponse).status).toBe(503);
  await unblockWrites();
  proxiedServer.endOutage();
  await client.post('/deliveries', submission);

  expect(await fetchDeliveryNumbers(client)).toEqual([1]);
});

test("a socket receives the events that another process stored during its own process's outage", async ({
  startProxiedServer,
  business,
}) => {
  const proxiedServer = await startProxiedServer();
  const socket = await subscribeMember(proxiedServer, business.owner);
  proxiedServer.startOutage();
  const { id } = await createTestDelivery(business.employee, business.store);

  proxiedServer.endOutage();

  expect(await socket.receiveMessage()).toMatchObject({ type: 'delivery.changed', id });
});
