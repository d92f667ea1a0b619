import pg from 'pg';
import type { Logger } from 'pino';
import type { Config } from '../config.ts';

const CONNECTION_TIMEOUT_MS = 5_000;
const STATEMENT_TIMEOUT_MS = 10_000;

export function createPool(config: Config, logger: Logger): pg.Pool {
  const types = new pg.TypeOverrides();
  // The default parser turns a DATE into a Date at midnight in the process's time zone.
  types.setTypeParser(pg.types.builtins.DATE, (value) => value);

  const pool = new pg.Pool({
    connectionString: config.DATABASE_URL,
    max: config.DATABASE_POOL_SIZE,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    statement_timeout: STATEMENT_TIMEOUT_MS,
    types,
  });

  // An unhandled 'error' event ends the process. The pool emits it for idle connections, and a
  // checked-out client emits it between two queries.
  const logConnectionError = (err: Error) => logger.warn({ err }, 'Database connection lost');
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));
  return pool;
}
