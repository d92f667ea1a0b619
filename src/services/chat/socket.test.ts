import { createFakeSockets } from '../../../test/fakeSockets';
import { getBackoffMs, PING_INTERVAL_MS, RESPONSE_TIMEOUT_MS, startSocket } from './socket';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function startTestSocket() {
  const sockets = createFakeSockets();
  const handlers = { onOpen: jest.fn(), onEvent: jest.fn(), onFailure: jest.fn() };
  const socket = startSocket({
    network: sockets,
    url: 'wss://api/ws',
    token: 'secret',
    ...handlers,
  });
  return { socket, sockets, ...handlers };
}

test('passes the token as a subprotocol and not in the URL', () => {
  const { sockets } = startTestSocket();

  expect(sockets.getLatest()).toMatchObject({
    url: 'wss://api/ws',
    protocols: ['meguri', 'secret'],
  });
});

test.each([
  [0, 500, 1000],
  [3, 4000, 8000],
  [2000, 15_000, 30_000],
])('after %i failures, waits a varying time from %i to %i ms', (failureCount, minMs, maxMs) => {
  const delays = Array.from({ length: 50 }, () => getBackoffMs(failureCount));

  expect(Math.min(...delays)).toBeGreaterThanOrEqual(minMs);
  expect(Math.max(...delays)).toBeLessThanOrEqual(maxMs);
  expect(new Set(delays).size).toBeGreaterThan(1);
});

test('waits longer after each failed attempt', () => {
  const { sockets } = startTestSocket();
  for (const maxDelayMs of [1000, 2000]) {
    sockets.getLatest().close();
    jest.advanceTimersByTime(maxDelayMs);
  }

  sockets.getLatest().close();
  jest.advanceTimersByTime(1999);

  expect(sockets.all).toHaveLength(3);
});

test('abandons an attempt that never opens', () => {
  const { sockets } = startTestSocket();

  jest.advanceTimersByTime(RESPONSE_TIMEOUT_MS + 1000);

  expect(sockets.all.map(({ isClosed }) => isClosed)).toEqual([true, false]);
});

test('replaces a socket that does not answer a ping', () => {
  const { sockets } = startTestSocket();
  sockets.getLatest().open();

  jest.advanceTimersByTime(PING_INTERVAL_MS + RESPONSE_TIMEOUT_MS + 1000);

  expect(sockets.all).toMatchObject([
    { sentEvents: [{ type: 'ping' }], isClosed: true },
    { isClosed: false },
  ]);
});

test('keeps a socket that answers a ping', () => {
  const { sockets, onFailure } = startTestSocket();
  sockets.getLatest().open();
  jest.advanceTimersByTime(PING_INTERVAL_MS);

  sockets.getLatest().receiveEvent({ type: 'pong' });
  jest.advanceTimersByTime(RESPONSE_TIMEOUT_MS);

  expect(onFailure).not.toHaveBeenCalled();
});

test('ignores a late event from a replaced socket', () => {
  const { sockets, onEvent } = startTestSocket();
  const replacedSocket = sockets.getLatest();
  jest.advanceTimersByTime(RESPONSE_TIMEOUT_MS + 1000);

  replacedSocket.receiveEvent({ type: 'fairs.changed' });

  expect(onEvent).not.toHaveBeenCalled();
});

test('does not reconnect after it is stopped', () => {
  const { socket, sockets } = startTestSocket();

  socket.stop();
  socket.checkConnection();
  jest.runAllTimers();

  expect(sockets.all).toMatchObject([{ isClosed: true }]);
});
