import type { LiveEvent } from '@/types/api';
import { calculateBackoffMs } from '@/utils/backoff';

const HEARTBEAT_INTERVAL_MS = 10_000;

type ServerMessage = LiveEvent | { type: 'ready' } | { type: 'pong' };

interface LiveConnectionOptions {
  apiUrl: string;
  getAccessToken: () => string | undefined;
  onEvent: (event: LiveEvent) => void;
  /** Called with true when events start to arrive, and with false when they stop. */
  onReadyChange: (isReady: boolean) => void;
}

/** Keeps a WebSocket to `/live` open, with reconnection, until the returned function is called. */
export function openLiveConnection({
  apiUrl,
  getAccessToken,
  onEvent,
  onReadyChange,
}: LiveConnectionOptions): () => void {
  let socket: WebSocket;
  let heartbeatTimer: ReturnType<typeof setInterval>;
  let reconnectTimer: ReturnType<typeof setTimeout>;
  let failureCount = 0;

  function closeSocket(): void {
    clearInterval(heartbeatTimer);
    clearTimeout(reconnectTimer);
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
  }

  function openSocket(): void {
    let isReady = false;
    let isReplyPending = true;

    function reconnectLater(): void {
      closeSocket();
      reconnectTimer = setTimeout(openSocket, calculateBackoffMs(failureCount));
      failureCount += 1;
      if (isReady) onReadyChange(false);
    }

    socket = new WebSocket(`${apiUrl.replace(/^http/, 'ws').replace(/\/$/, '')}/live`);
    socket.onopen = () =>
      socket.send(JSON.stringify({ type: 'authenticate', accessToken: getAccessToken() }));
    socket.onclose = reconnectLater;
    socket.onmessage = ({ data }) => {
      isReplyPending = false;
      const message = JSON.parse(String(data)) as ServerMessage;
      if (message.type === 'ready') {
        isReady = true;
        failureCount = 0;
        onReadyChange(true);
      } else if (message.type !== 'pong') {
        onEvent(message);
      }
    };

    // A socket can die without a close event, for example when the phone changes networks.
    heartbeatTimer = setInterval(() => {
      if (isReplyPending) return reconnectLater();
      isReplyPending = true;
      socket.send(JSON.stringify({ type: 'ping' }));
    }, HEARTBEAT_INTERVAL_MS);
  }

  openSocket();
  return closeSocket;
}
