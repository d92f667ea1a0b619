import type { Schemas } from '../src/api/types';

/** A WebSocket whose server side the test plays. */
class FakeSocket {
  readonly sentEvents: Schemas['ClientEvent'][] = [];
  isClosed = false;
  private readonly listeners = new Map<string, (event: { data?: string }) => void>();

  constructor(
    readonly url: string,
    readonly protocols: string[],
  ) {}

  addEventListener(type: string, listener: (event: { data?: string }) => void): void {
    this.listeners.set(type, listener);
  }

  send(frame: string): void {
    this.sentEvents.push(JSON.parse(frame));
  }

  close(): void {
    this.isClosed = true;
    this.listeners.get('close')?.({});
  }

  open(): void {
    this.listeners.get('open')?.({});
  }

  receiveEvent(event: Schemas['ServerEvent']): void {
    this.listeners.get('message')?.({ data: JSON.stringify(event) });
  }
}

export function createFakeSockets() {
  const all: FakeSocket[] = [];
  return {
    all,
    openSocket(url: string, protocols: string[]): WebSocket {
      const socket = new FakeSocket(url, protocols);
      all.push(socket);
      return socket as unknown as WebSocket;
    },
    getLatest(): FakeSocket {
      const socket = all.at(-1);
      if (!socket) throw new Error('No socket has been opened');
      return socket;
    },
  };
}
