import type { Schemas } from '../../api/types';
import type { Network } from '../../device/network';

const PROTOCOL: Schemas['SocketProtocol'] = 'meguri';

export const PING_INTERVAL_MS = 25_000;
export const RESPONSE_TIMEOUT_MS = 10_000;
const MIN_BACKOFF_MS = 1000;
const MAX_BACKOFF_MS = 30_000;

interface SocketOptions {
  network: Network;
  url: string;
  token: string;
  onOpen(): void;
  onEvent(event: Schemas['ServerEvent']): void;
  /** Runs when a connection or an attempt fails, but not after `stop`. */
  onFailure(): void;
}

interface ReconnectingSocket {
  /** Call it only between `onOpen` and `onFailure`. */
  sendEvent(event: Schemas['ClientEvent']): void;
  /** Skips the wait before the next attempt, or verifies that an open socket is still alive. */
  checkConnection(): void;
  stop(): void;
}

/** Doubles with each failure. The jitter spreads out the phones that lost the same server. */
export function getBackoffMs(failureCount: number): number {
  const limitMs = Math.min(MAX_BACKOFF_MS, MIN_BACKOFF_MS * 2 ** failureCount);
  return limitMs * (0.5 + Math.random() / 2);
}

export function startSocket(options: SocketOptions): ReconnectingSocket {
  let state: 'backoff' | 'connecting' | 'idle' | 'awaitingResponse' | 'stopped';
  let socket: WebSocket | undefined;
  let timer: ReturnType<typeof setTimeout>;
  let failureCount = 0;

  function enterState(nextState: typeof state, timeoutMs: number, onTimeout: () => void): void {
    state = nextState;
    clearTimeout(timer);
    timer = setTimeout(onTimeout, timeoutMs);
  }

  function discardSocket(): void {
    const discardedSocket = socket;
    socket = undefined;
    discardedSocket?.close();
  }

  function handleFailure(): void {
    discardSocket();
    enterState('backoff', getBackoffMs(failureCount), openSocket);
    failureCount += 1;
    options.onFailure();
  }

  function openSocket(): void {
    enterState('connecting', RESPONSE_TIMEOUT_MS, handleFailure);
    const newSocket = options.network.openSocket(options.url, [PROTOCOL, options.token]);
    socket = newSocket;
    newSocket.addEventListener('open', () => {
      // Closing a socket that is still connecting does not always cancel the attempt.
      if (socket !== newSocket) return newSocket.close();
      enterState('idle', PING_INTERVAL_MS, checkConnection);
      options.onOpen();
    });
    newSocket.addEventListener('message', ({ data }) => {
      if (socket !== newSocket) return;
      failureCount = 0;
      enterState('idle', PING_INTERVAL_MS, checkConnection);
      options.onEvent(JSON.parse(data));
    });
    newSocket.addEventListener('close', () => {
      if (socket === newSocket) handleFailure();
    });
  }

  function sendEvent(event: Schemas['ClientEvent']): void {
    // The server answers every frame, so silence means that the socket is dead.
    if (state === 'idle') enterState('awaitingResponse', RESPONSE_TIMEOUT_MS, handleFailure);
    socket?.send(JSON.stringify(event));
  }

  function checkConnection(): void {
    if (state === 'backoff') openSocket();
    else if (state === 'idle') sendEvent({ type: 'ping' });
  }

  openSocket();
  return {
    sendEvent,
    checkConnection,
    stop() {
      state = 'stopped';
      clearTimeout(timer);
      discardSocket();
    },
  };
}
