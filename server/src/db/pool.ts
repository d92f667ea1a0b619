import pg from 'pg';
import type { Logger } from 'pino';
import type { Config } from '../config.ts';

const CONNECTION_TIMEOUT_MS = 5_000;
const STATEMENT_TIMEOUT_MS = 10_000;
const IDLE_TRANSACTION_TIMEOUT_MS = 30_000;

// SQLSTATE classes: connection exception, insufficient resources, and operator intervention,
// which covers a shutdown and the statement timeout.
const UNAVAILABLE_SQL_STATE = /^(08|53|57)/;
const NETWORK_ERROR_CODE = /^(ECONN|EHOST|ENET|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN)/;
// pg gives its own connection errors no code.
const CONNECTION_ERROR_MESSAGE = /^Connection terminated|when trying to connect$|is not queryable$/;

/** Tells whether `error` means that PostgreSQL is unreachable, restarting or overloaded. */
export function isDatabaseUnavailable(error: Error & { code?: string }): boolean {
  const { code = '', message } = error;
  if (error instanceof pg.DatabaseError) return UNAVAILABLE_SQL_STATE.test(code);
  return NETWORK_ERROR_CODE.test(code) || CONNECTION_ERROR_MESSAGE.test(message);
}

export function createPool(config: Config, logger: Logger): pg.Pool {
  const types = new pg.TypeOverrides();
  // The default parser turns a DATE into a Date at midnight in the process's time zone.
  types.setTypeParser(pg.types.builtins.DATE, (value) => value);

  const pool = new pg.Pool({
    connectionString: config.DATABASE_URL,
    max: config.DATABASE_POOL_SIZE,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    statement_timeout: STATEMENT_TIMEOUT_MS,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
    keepAlive: true,
    types,
  });

  // An unhandled 'error' event ends the process. The pool emits it for idle connections, and a
  // checked-out client emits it between two queries.
  const logConnectionError = (err: Error) => logger.warn({ err }, 'Database connection lost');
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));
  return pool;
}
