import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';
import type { Dependencies } from '../dependencies.ts';
import { EVENT_CHANNEL, type AddressedEvent } from './events.ts';

export const LISTENER_APPLICATION_NAME = 'meguri-event-listener';

const PROBE_INTERVAL_MS = 10_000;
const QUERY_TIMEOUT_MS = 5_000;
const RECONNECT_DELAY_MS = 1_000;

interface EventHandlers {
  onEvent(event: AddressedEvent): void;
  /** Runs whenever LISTEN starts. Events published before that moment were not received. */
  onListening(): void;
}

/** Listens on one connection, and rejects when that connection fails or `stopSignal` aborts. */
async function listenUntilFailure(
  { config, logger }: Dependencies,
  { onEvent, onListening }: EventHandlers,
  stopSignal: AbortSignal,
): Promise<never> {
  const client = new pg.Client({
    connectionString: config.DATABASE_URL,
    application_name: LISTENER_APPLICATION_NAME,
    connectionTimeoutMillis: QUERY_TIMEOUT_MS,
    query_timeout: QUERY_TIMEOUT_MS,
  });
  const failure = new AbortController();
  const signal = AbortSignal.any([stopSignal, failure.signal]);
  client.on('error', (error) => failure.abort(error));
  client.on('notification', ({ payload = '' }) => {
    try {
      onEvent(JSON.parse(payload));
    } catch (err) {
      logger.error({ err }, `Failed to handle a notification on ${EVENT_CHANNEL}`);
    }
  });

  try {
    await client.connect();
    await client.query(`LISTEN ${EVENT_CHANNEL}`);
    onListening();
    // A connection that only listens would never notice that its peer is gone.
    for (;;) {
      await sleep(PROBE_INTERVAL_MS, undefined, { signal });
      await client.query('SELECT 1');
    }
  } finally {
    await client.end();
  }
}

/** Receives the events of all processes, and returns the function that stops it. */
export async function startEventListener(
  dependencies: Dependencies,
  handlers: EventHandlers,
): Promise<() => Promise<void>> {
  const stop = new AbortController();

  async function listenUntilStopped(onAttemptSettled: () => void): Promise<void> {
    function onListening(): void {
      handlers.onListening();
      onAttemptSettled();
    }
    while (!stop.signal.aborted) {
      try {
        await listenUntilFailure(dependencies, { ...handlers, onListening }, stop.signal);
      } catch (err) {
        if (stop.signal.aborted) return;
        dependencies.logger.warn({ err }, `LISTEN failed; retrying in ${RECONNECT_DELAY_MS} ms`);
        onAttemptSettled();
        await sleep(RECONNECT_DELAY_MS);
      }
    }
  }

  let listening: Promise<void>;
  await new Promise<void>((resolve) => {
    listening = listenUntilStopped(resolve);
  });
  return async () => {
    stop.abort();
    await listening;
  };
}
