import { queryRows } from '../db/query.ts';
import type { Dependencies } from '../dependencies.ts';
import type { PushRequest } from '../features/notifications/pushSender.ts';
import { EVENT_CHANNEL, type AddressedEvent } from './events.ts';

export interface Updates {
  events?: AddressedEvent[];
  pushes?: PushRequest[];
}

/**
 * Publishes socket events and enqueues pushes, best effort: a failure is logged and not thrown.
 * Call it after the commit, because NOTIFY inside a transaction takes a global lock at commit.
 */
export async function dispatchUpdates(
  { pool, logger }: Dependencies,
  { events = [], pushes = [] }: Updates,
): Promise<void> {
  try {
    await queryRows(
      pool,
      `SELECT
         (SELECT count(pg_notify($1, event)) FROM unnest($2::text[]) AS event),
         (SELECT count(graphile_worker.add_job('send_push', push, max_attempts => 1))
          FROM unnest($3::json[]) AS push)`,
      [
        EVENT_CHANNEL,
        events.map((event) => JSON.stringify(event)),
        pushes.map((push) => JSON.stringify(push)),
      ],
    );
  } catch (err) {
    logger.error({ err }, 'Failed to dispatch events and pushes');
  }
}
