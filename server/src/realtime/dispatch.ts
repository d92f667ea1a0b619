import { queryRows } from '../db/query.ts';
import type { Dependencies } from '../dependencies.ts';
import type { PushRequest } from '../features/notifications/pushSender.ts';
import { EVENT_CHANNEL, type AddressedEvent } from './events.ts';

export interface Updates {
  events?: AddressedEvent[];
  pushes?: PushRequest[];
}

export interface DispatchQueue {
  pendingUpdates: Updates[];
  /** Resolves when the latest batch, which takes all of `pendingUpdates`, has been published. */
  lastBatch: Promise<void>;
}

export function createDispatchQueue(): DispatchQueue {
  return { pendingUpdates: [], lastBatch: Promise.resolve() };
}

async function publishBatch({ pool, logger }: Dependencies, batch: Updates[]): Promise<void> {
  const payloads = batch.flatMap(({ events = [] }) => events.map((event) => JSON.stringify(event)));
  const jobSpecs = batch.flatMap(({ pushes = [] }) =>
    pushes.map((payload) => ({ identifier: 'send_push', payload, max_attempts: 1 })),
  );
  try {
    // NOTIFY holds a global lock until the commit returns, so the commit does not wait for the disk.
    await queryRows(
      pool,
      `SELECT set_config('synchronous_commit', 'off', true),
         (SELECT count(pg_notify($1, payload)) FROM json_array_elements_text($2) AS payload),
         (SELECT count(*) FROM graphile_worker.add_jobs(ARRAY(
            SELECT json_populate_recordset(NULL::graphile_worker.job_spec, $3)))
          WHERE json_array_length($3) > 0)`,
      [EVENT_CHANNEL, JSON.stringify(payloads), JSON.stringify(jobSpecs)],
    );
  } catch (err) {
    logger.error({ err }, 'Failed to dispatch events and pushes');
  }
}

/**
 * Publishes socket events and enqueues pushes, best effort: a failure is logged and not thrown.
 * Call it after the commit, because NOTIFY inside a transaction takes a global lock at commit.
 *
 * Calls that arrive while a statement is running share the next one. PostgreSQL delivers identical
 * events of one statement once.
 */
export function dispatchUpdates(dependencies: Dependencies, updates: Updates): Promise<void> {
  const queue = dependencies.dispatchQueue;

  if (queue.pendingUpdates.length === 0) {
    queue.lastBatch = queue.lastBatch.then(() =>
      publishBatch(dependencies, queue.pendingUpdates.splice(0)),
    );
  }
  queue.pendingUpdates.push(updates);
  return queue.lastBatch;
}
