import { vi } from 'vitest';
import { queryRows, runTransaction } from '../src/db/query.ts';
import type { TestServer } from './testServer.ts';

const LOCK_WAIT_TIMEOUT_MS = 8000;

const SELECT_BLOCKED_STATEMENTS = `SELECT FROM pg_stat_activity
  WHERE datname = current_database() AND wait_event_type = 'Lock'`;

/** Waits until `count` statements are blocked by a lock. */
export async function waitForBlockedStatements({ pool }: TestServer, count: number): Promise<void> {
  await vi.waitUntil(
    async () => (await queryRows(pool, SELECT_BLOCKED_STATEMENTS)).length === count,
    LOCK_WAIT_TIMEOUT_MS,
  );
}

/** Sends a request while `sql` is uncommitted, and commits once the request waits for its lock. */
export async function sendDuringUpdate<Response>(
  server: TestServer,
  sql: string,
  sendRequest: () => Promise<Response>,
): Promise<Response> {
  const { response } = await runTransaction(server.pool, async (transaction) => {
    await transaction.query(sql);
    const response = sendRequest();
    await waitForBlockedStatements(server, 1);
    return { response };
  });
  return response;
}
