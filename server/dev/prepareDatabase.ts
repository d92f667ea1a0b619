import pg from 'pg';
import { runMaintenanceStatement } from './databases.ts';

const MISSING_DATABASE = '3D000';
const INSUFFICIENT_PRIVILEGE = '42501';
const AUTHORIZATION_ERROR_CLASS = '28';

function describeFailure(error: unknown, { host, username }: URL): string {
  const code = error instanceof pg.DatabaseError ? error.code : undefined;
  const isPasswordMissing = error instanceof Error && error.message.startsWith('SASL');
  if (code?.startsWith(AUTHORIZATION_ERROR_CLASS) || isPasswordMissing) {
    return `PostgreSQL at ${host} refused the login of "${username}".`;
  }
  if (code === INSUFFICIENT_PRIVILEGE) {
    return `The role "${username}" may not create a database. Grant it CREATEDB.`;
  }
  return `PostgreSQL is not reachable at ${host}. Start it, or use another address.`;
}

async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: 5000 });
  try {
    await client.connect();
  } catch (error) {
    if (!(error instanceof pg.DatabaseError && error.code === MISSING_DATABASE)) throw error;
    const name = pg.escapeIdentifier(client.database ?? '');
    await runMaintenanceStatement(databaseUrl, `CREATE DATABASE ${name}`);
  } finally {
    await client.end();
  }
}

/** Creates the dev database if it is missing. A failure's message says what to do. */
export async function prepareDatabase(databaseUrl: string): Promise<void> {
  try {
    await createDatabaseIfMissing(databaseUrl);
  } catch (cause) {
    throw new Error(
      `${describeFailure(cause, new URL(databaseUrl))}\n` +
        'Set DATABASE_URL in the environment or in server/.env, for example:\n' +
        '  DATABASE_URL=postgres://USER:PASSWORD@localhost:5432/meguri_dev',
      { cause },
    );
  }
}
