import { parseConfig } from './config.ts';
import { migrateDatabase } from './db/migrations.ts';
import { createLogger } from './logger.ts';
import { describeFailure } from './production.ts';

try {
  const config = parseConfig(process.env);
  await migrateDatabase(config.DATABASE_URL, createLogger(config.LOG_LEVEL));
} catch (error) {
  console.error(describeFailure(error));
  process.exitCode = 1;
}
