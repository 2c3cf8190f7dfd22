import type { WebSocket } from 'ws';

import type { Dependencies } from '../dependencies.ts';
import { ApiError } from '../domain/apiError.ts';
import { runAsCaller } from '../modules/auth/callerService.ts';

import type { Subscriber } from './dispatcher.ts';
import { getLiveEventVersion } from './repository.ts';
import {
  clientMessageSchema,
  CLOSE_CODES,
  type ClientMessage,
  type ServerMessage,
} from './schemas.ts';

const AUTHENTICATION_TIMEOUT_MS = 10_000;
const PING_INTERVAL_MS = 30_000;

function parseClientMessage(data: Buffer): ClientMessage | undefined {
  try {
    return clientMessageSchema.parse(JSON.parse(data.toString()));
  } catch {
    return undefined;
  }
}

function sendMessage(socket: WebSocket, message: ServerMessage): void {
  socket.send(JSON.stringify(message));
}

/** Terminates the socket if a ping is still unanswered when the next one is due. */
function monitorHeartbeat(socket: WebSocket): void {
  let isPongPending = false;
  const timer = setInterval(() => {
    if (isPongPending) socket.terminate();
    else socket.ping();
    isPongPending = true;
  }, PING_INTERVAL_MS);
  socket.on('pong', () => (isPongPending = false));
  socket.on('close', () => clearInterval(timer));
}

/** Handles one socket's messages, and keeps it in `subscribers` from authentication until it closes. */
export function handleConnection(
  dependencies: Dependencies,
  socket: WebSocket,
  subscribers: Set<Subscriber>,
): void {
  const { logger } = dependencies;
  const revokeAccess = (): void => socket.close(CLOSE_CODES.unauthorized);
  const authenticationTimer = setTimeout(revokeAccess, AUTHENTICATION_TIMEOUT_MS);
  let hasSentToken = false;

  async function subscribeSocket(accessToken: string): Promise<void> {
    const subscriber = await runAsCaller<Subscriber>(
      dependencies,
      accessToken,
      async ({ db, caller }) => ({
        orgId: db.orgId,
        authSessionId: caller.authSessionId,
        version: await getLiveEventVersion(db),
        sendEvent: (event) => sendMessage(socket, event),
        revokeAccess,
      }),
    );
    if (socket.readyState !== socket.OPEN) return;

    clearTimeout(authenticationTimer);
    subscribers.add(subscriber);
    socket.on('close', () => subscribers.delete(subscriber));
    sendMessage(socket, { type: 'ready' });
  }

  function handleSubscriptionError(error: unknown): void {
    if (error instanceof ApiError) return revokeAccess();
    logger.error({ err: error }, 'Live subscription failed');
    socket.close(CLOSE_CODES.internalError);
  }

  socket.on('message', (data: Buffer) => {
    const message = parseClientMessage(data);
    if (message?.type === 'ping') {
      sendMessage(socket, { type: 'pong' });
    } else if (message?.type === 'authenticate' && !hasSentToken) {
      hasSentToken = true;
      subscribeSocket(message.accessToken).catch(handleSubscriptionError);
    } else {
      socket.close(CLOSE_CODES.protocolViolation);
    }
  });
  socket.on('error', (error) => logger.debug({ err: error }, 'Live socket failed'));
  socket.on('close', () => clearTimeout(authenticationTimer));
  monitorHeartbeat(socket);
}
