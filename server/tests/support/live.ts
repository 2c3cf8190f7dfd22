import { on, once } from 'node:events';

import { expect, onTestFinished } from 'vitest';
import { WebSocket } from 'ws';

import { findLiveEventsAfter } from '../../src/live/repository.ts';

/** Opens `/live` until the test ends. `receiveMessage` returns the server's messages in order. */
export async function openLiveSocket(server) {
  const socket = new WebSocket(`${server.url}/live`);
  const messages = on(socket, 'message');
  const closeCode = new Promise((resolve) => socket.on('close', resolve));
  let messageCount = 0;
  socket.on('message', () => (messageCount += 1));
  onTestFinished(() => socket.terminate());
  await once(socket, 'open');

  return {
    sendText: (text) => socket.send(text),
    sendMessage: (message) => socket.send(JSON.stringify(message)),
    receiveMessage: async () => JSON.parse((await messages.next()).value[0]),
    waitForClose: async () => ({ closeCode: await closeCode, messageCount }),
  };
}

export async function authenticateSocket(server, accessToken) {
  const socket = await openLiveSocket(server);
  socket.sendMessage({ type: 'authenticate', accessToken });
  return socket;
}

/** Opens `/live` as `member`, and consumes the `ready` message. */
export async function subscribeMember(server, member) {
  const socket = await authenticateSocket(server, await member.getAccessToken());
  expect(await socket.receiveMessage()).toEqual({ type: 'ready' });
  return socket;
}

export function listLiveEvents(organisation) {
  return organisation.runInScope((db) => findLiveEventsAfter(db, 0));
}
