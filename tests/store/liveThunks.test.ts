import { startLiveUpdates } from '@/store/thunks/liveThunks';

const ALL_TAGS = ['Shift', 'Delivery', 'Member', 'Store', 'CorrectionRequest'];

let sockets;
let invalidations;
let accessToken;
let stopLiveUpdates;

class StubWebSocket {
  send = jest.fn();
  close = jest.fn();
  constructor(url) {
    this.url = url;
    sockets.push(this);
  }
}

function receiveMessage(type) {
  sockets.at(-1).onmessage({ data: JSON.stringify({ type }) });
}

/** Completes the handshake and discards the refetch that follows it. */
function acceptSocket() {
  receiveMessage('ready');
  jest.advanceTimersByTime(400);
  invalidations.length = 0;
}

/** Closes the newest socket and returns the time until the next one opens. */
function measureReconnectDelayMs() {
  const socketCount = sockets.length;
  const closedAtMs = Date.now();
  sockets.at(-1).onclose();
  while (sockets.length === socketCount && Date.now() - closedAtMs < 60_000)
    jest.advanceTimersToNextTimer();
  return Date.now() - closedAtMs;
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(1);
  globalThis.WebSocket = StubWebSocket;
  sockets = [];
  invalidations = [];
  accessToken = 'first-token';
  stopLiveUpdates = startLiveUpdates()(({ payload }) => invalidations.push(payload), undefined, {
    adapters: { apiUrl: 'https://api.example.com/' },
    tokenStore: { getTokens: () => ({ accessToken }) },
  });
});

afterEach(() => stopLiveUpdates());

test('connects to /live without a token in the URL', () => {
  expect(sockets[0].url).toBe('wss://api.example.com/live');
});

test('authenticates a reconnection with the current access token', () => {
  accessToken = 'refreshed-token';
  measureReconnectDelayMs();

  sockets[1].onopen();

  expect(sockets[1].send).toHaveBeenCalledWith(
    '{"type":"authenticate","accessToken":"refreshed-token"}',
  );
});

test('keeps a socket that answers its pings', () => {
  acceptSocket();
  jest.advanceTimersByTime(10_000);

  receiveMessage('pong');
  jest.advanceTimersByTime(10_000);

  expect(sockets[0].send.mock.calls).toEqual([['{"type":"ping"}'], ['{"type":"ping"}']]);
  expect(sockets[0].close).not.toHaveBeenCalled();
});

test('replaces a socket whose ping is unanswered', () => {
  acceptSocket();

  jest.advanceTimersByTime(21_000);

  expect(sockets[0].close).toHaveBeenCalled();
  expect(sockets).toHaveLength(2);
});

test('replaces a socket that never becomes ready', () => {
  jest.advanceTimersByTime(11_000);

  expect(sockets).toHaveLength(2);
});

test('doubles the reconnection delay up to 30 s', () => {
  expect(Array.from({ length: 7 }, measureReconnectDelayMs)).toEqual([
    1000, 2000, 4000, 8000, 16_000, 30_000, 30_000,
  ]);
});

test('shortens the reconnection delay by up to half as jitter', () => {
  Math.random.mockReturnValue(0);

  expect(measureReconnectDelayMs()).toBe(500);
});

test('resets the reconnection delay once a socket is ready', () => {
  measureReconnectDelayMs();
  measureReconnectDelayMs();

  acceptSocket();

  expect(measureReconnectDelayMs()).toBe(1000);
});

test('polls every 5 s while the socket is down', () => {
  jest.advanceTimersByTime(16_000);

  expect(invalidations).toEqual([ALL_TAGS, ALL_TAGS, ALL_TAGS]);
});

test('refetches once and stops polling when the socket becomes ready', () => {
  receiveMessage('ready');

  jest.advanceTimersByTime(16_000);

  expect(invalidations).toEqual([ALL_TAGS]);
});

test('refetches three times for a burst of 100 events in one second', () => {
  acceptSocket();

  for (let eventIndex = 0; eventIndex < 100; eventIndex += 1) {
    receiveMessage('shift.changed');
    jest.advanceTimersByTime(10);
  }
  jest.advanceTimersByTime(1000);

  expect(invalidations).toEqual([['Shift'], ['Shift'], ['Shift']]);
});

test('refetches stores, shifts and deliveries too when a member changes', () => {
  acceptSocket();

  receiveMessage('member.changed');
  jest.advanceTimersByTime(400);

  expect(invalidations).toEqual([['Member', 'Store', 'Shift', 'Delivery']]);
});

test('invalidates no tag for an unknown event type', () => {
  acceptSocket();

  receiveMessage('unknown.changed');
  jest.advanceTimersByTime(400);

  expect(invalidations.flat()).toEqual([]);
});

test('leaves no timer running after it is stopped', () => {
  acceptSocket();
  sockets[0].onclose();

  stopLiveUpdates();

  expect(jest.getTimerCount()).toBe(0);
});
