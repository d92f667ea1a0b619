import pg from 'pg';
import { EVENT_CHANNEL, type AddressedEvent } from '../src/realtime/events.ts';
import type { TestServer } from './testServer.ts';

/** Runs `action` and returns the events that it published between processes. */
export async function recordEvents(
  server: TestServer,
  action: () => Promise<unknown>,
): Promise<AddressedEvent[]> {
  const events: AddressedEvent[] = [];
  const listener = new pg.Client(server.config.DATABASE_URL);
  listener.on('notification', ({ payload = '' }) => events.push(JSON.parse(payload)));
  await listener.connect();
  try {
    await listener.query(`LISTEN ${EVENT_CHANNEL}`);
    await action();
    // PostgreSQL delivers pending notifications before it completes the next statement.
    await listener.query('SELECT 1');
    return events;
  } finally {
    await listener.end();
  }
}
