import { readdir } from 'node:fs/promises';
import { parse } from 'node:path';
import { fileURLToPath } from 'node:url';
import { runMigrations as runJobQueueMigrations } from 'graphile-worker';
import { runner } from 'node-pg-migrate';
import type { Pool } from 'pg';
import type { Logger } from 'pino';
import { createJobLogger } from '../jobs/jobLogger.ts';
import { queryRow, queryRows } from './query.ts';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));

/** Applies the pending migrations of the application schema and of the job queue. */
export async function migrateDatabase(databaseUrl: string, logger: Logger): Promise<void> {
  const applied = await runner({
    databaseUrl,
    dir: MIGRATIONS_DIRECTORY,
    migrationsTable: 'schema_migrations',
    direction: 'up',
    advisoryLockMode: 'wait',
    log: (message) => logger.debug(message),
  });
  await runJobQueueMigrations({ connectionString: databaseUrl, logger: createJobLogger(logger) });
  logger.info({ appliedCount: applied.length }, 'Database schema is current');
}

async function listAppliedMigrations(pool: Pool): Promise<string[]> {
  const { hasTable } = await queryRow<{ hasTable: boolean }>(
    pool,
    `SELECT to_regclass('schema_migrations') IS NOT NULL AS "hasTable"`,
  );
  if (!hasTable) return [];
  const rows = await queryRows<{ name: string }>(pool, 'SELECT name FROM schema_migrations');
  return rows.map(({ name }) => name);
}

export async function assertNoPendingMigrations(pool: Pool): Promise<void> {
  const appliedNames = await listAppliedMigrations(pool);
  const pendingNames = (await readdir(MIGRATIONS_DIRECTORY))
    .filter((fileName) => fileName.endsWith('.sql'))
    .map((fileName) => parse(fileName).name)
    .filter((name) => !appliedNames.includes(name));
  if (pendingNames.length > 0) {
    throw new Error(`Migrations are pending: ${pendingNames.join(', ')}. Run "npm run migrate".`);
  }
}
