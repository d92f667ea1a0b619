import { fileURLToPath } from 'node:url';
import { runMigrations as runJobQueueMigrations } from 'graphile-worker';
import { runner } from 'node-pg-migrate';
import type { Logger } from 'pino';
import { createJobLogger } from '../jobs/jobLogger.ts';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));

/** Applies the pending migrations of the application schema and of the job queue. */
export async function migrateDatabase(databaseUrl: string, logger: Logger): Promise<void> {
  const applied = await runner({
    databaseUrl,
    dir: MIGRATIONS_DIRECTORY,
    migrationsTable: 'schema_migrations',
    direction: 'up',
    log: (message) => logger.debug(message),
  });
  await runJobQueueMigrations({ connectionString: databaseUrl, logger: createJobLogger(logger) });
  logger.info({ appliedCount: applied.length }, 'Database schema is current');
}
