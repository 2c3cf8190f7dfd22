import type { Server } from 'node:http';

import { WebSocketServer } from 'ws';

import { clientMessageSchema, type LiveEvent } from '../../server/src/live/schemas.ts';

export interface LiveEndpoint {
  /** Sends `event` to every socket, whatever its member may read. */
  publishEvent: (event: LiveEvent) => void;
  closeSockets: () => void;
}

export function attachLiveEndpoint(server: Server): LiveEndpoint {
  const { clients } = new WebSocketServer({ server, path: '/live' }).on('connection', (socket) => {
    socket.on('message', (data: Buffer) => {
      const isPing =
        clientMessageSchema.safeParse(JSON.parse(data.toString())).data?.type === 'ping';
      socket.send(JSON.stringify({ type: isPing ? 'pong' : 'ready' }));
    });
  });
  return {
    publishEvent: (event) => clients.forEach((socket) => socket.send(JSON.stringify(event))),
    closeSockets: () => clients.forEach((socket) => socket.terminate()),
  };
}
