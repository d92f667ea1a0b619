import { randomBytes } from 'node:crypto';
import { existsSync, readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import { DEFAULT_DATABASE_URL } from '../dev/config.ts';
import { replaceDatabaseName, runMaintenanceStatement } from '../dev/databases.ts';
import { migrateDatabase } from '../src/db/migrations.ts';
import { createLogger } from '../src/logger.ts';

interface TemporaryDatabase {
  name: string;
  url: string;
  drop(): Promise<void>;
}

/** Tests use the PostgreSQL server that the dev entry uses, but never its database. */
function getServerUrl(): string {
  const path = new URL('../.env', import.meta.url);
  const fileValues: NodeJS.Dict<string> = existsSync(path)
    ? (parseEnv(readFileSync(path, 'utf8')) as NodeJS.Dict<string>)
    : {};
  return process.env.DATABASE_URL || fileValues.DATABASE_URL || DEFAULT_DATABASE_URL;
}

export async function createTemporaryDatabase(template = 'template0'): Promise<TemporaryDatabase> {
  const serverUrl = getServerUrl();
  const name = `meguri_test_${randomBytes(8).toString('hex')}`;
  await runMaintenanceStatement(serverUrl, `CREATE DATABASE ${name} TEMPLATE ${template}`);
  return {
    name,
    url: replaceDatabaseName(serverUrl, name),
    drop: () => runMaintenanceStatement(serverUrl, `DROP DATABASE ${name} WITH (FORCE)`),
  };
}

export async function createMigratedDatabase(): Promise<TemporaryDatabase> {
  const database = await createTemporaryDatabase();
  await migrateDatabase(database.url, createLogger('silent'));
  return database;
}
