import { expect } from 'vitest';

import { test } from '../support/apiTest.ts';
import { authenticateSocket, openLiveSocket, subscribeMember } from '../support/live.ts';
import { deactivateMember } from '../support/revocation.ts';

test('answers a ping', async ({ server, employee }) => {
  const socket = await subscribeMember(server, employee);

  socket.sendMessage({ type: 'ping' });

  expect(await socket.receiveMessage()).toEqual({ type: 'pong' });
});

test('closes with 4401 for a malformed access token', async ({ server }) => {
  const socket = await authenticateSocket(server, 'malformed');

  expect(await socket.waitForClose()).toEqual({ closeCode: 4401, messageCount: 0 });
});

test('closes with 4401 for an expired access token', async ({ server, timeSource, employee }) => {
  const accessToken = await employee.getAccessToken();
  timeSource.advanceClock(15 * 60_000);

  const socket = await authenticateSocket(server, accessToken);

  expect(await socket.waitForClose()).toEqual({ closeCode: 4401, messageCount: 0 });
});

test('closes with 4401 for a deactivated member', async ({ server, organisation, employee }) => {
  await deactivateMember(organisation, employee);

  const socket = await authenticateSocket(server, await employee.getAccessToken());

  expect(await socket.waitForClose()).toEqual({ closeCode: 4401, messageCount: 0 });
});

test.for(['{', 'null', '{"type":"subscribe"}', '{"type":"authenticate"}'])(
  'closes with 1008 for the message %s',
  async (text, { server }) => {
    const socket = await openLiveSocket(server);

    socket.sendText(text);

    expect((await socket.waitForClose()).closeCode).toBe(1008);
  },
);

test('closes with 1008 for a second authentication', async ({ server, employee, owner }) => {
  const socket = await subscribeMember(server, employee);

  socket.sendMessage({ type: 'authenticate', accessToken: await owner.getAccessToken() });

  expect((await socket.waitForClose()).closeCode).toBe(1008);
});

test('closes with 1009 for a message of over 4096 bytes', async ({ server }) => {
  const socket = await openLiveSocket(server);

  socket.sendText('x'.repeat(4097));

  expect((await socket.waitForClose()).closeCode).toBe(1009);
});
