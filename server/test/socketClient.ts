import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { WebSocket, type ClientOptions } from 'ws';
import { SOCKET_PATH } from '../src/realtime/contract.ts';
import { SOCKET_PROTOCOL } from '../src/realtime/handshake.ts';

const EVENT_TIMEOUT_MS = 20_000;

type ReceivedEvent = ReturnType<typeof JSON.parse>;
export type SocketClient = Awaited<ReturnType<typeof openSocket>>;

/** Connects to `server` as `user` and records every event. Rejects if the handshake is refused. */
export async function openSocket(
  server: { url: string },
  user: { token: string },
  options?: ClientOptions,
) {
  const url = `${server.url.replace('http', 'ws')}${SOCKET_PATH}`;
  const socket = new WebSocket(url, [SOCKET_PROTOCOL, user.token], options);
  // Each pending wait adds a listener.
  socket.setMaxListeners(0);
  const events: ReceivedEvent[] = [];
  const closeCode = new Promise<number>((resolve) => socket.on('close', resolve));
  socket.on('message', (data) => events.push(JSON.parse(data.toString())));
  await once(socket, 'open');

  /** Returns the first matching event from index `startIndex` on, waiting for it if necessary. */
  async function waitUntil(isMatch: (event: ReceivedEvent) => boolean, startIndex = 0) {
    const signal = AbortSignal.timeout(EVENT_TIMEOUT_MS);
    for (;;) {
      const event = events.slice(startIndex).find(isMatch);
      if (event) return event;
      await once(socket, 'message', { signal });
    }
  }

  function getEvents(type: string): ReceivedEvent[] {
    return events.filter((event) => event.type === type);
  }

  function sendEvent(event: object): void {
    socket.send(JSON.stringify(event));
  }

  return {
    socket,
    events,
    /** Resolves with the close code once the socket has closed. */
    closeCode,
    getEvents,
    sendEvent,
    waitForEvent: (type: string) => waitUntil((event) => event.type === type),
    async waitForEvents(type: string, count: number): Promise<ReceivedEvent[]> {
      await waitUntil(() => getEvents(type).length >= count);
      return getEvents(type);
    },
    /** Returns the `message.ack` or `message.refused` that answers the message. */
    sendMessage(conversationId: string, body: string, clientId: string = randomUUID()) {
      sendEvent({ type: 'message.send', conversationId, clientId, body });
      return waitUntil((event) => event.clientId === clientId, events.length);
    },
  };
}
