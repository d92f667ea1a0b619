import { hash } from 'node:crypto';
import type { Pool, PoolClient, QueryResultRow } from 'pg';

/** The client that `runTransaction` passes to its callback. */
export type Transaction = PoolClient;
export type Database = Pool | Transaction;

/** Runs one statement as a named prepared statement, so `sql` must not embed values. */
export async function queryRows<Row extends QueryResultRow>(
  database: Database,
  sql: string,
  values: unknown[] = [],
): Promise<Row[]> {
  const result = await database.query<Row>({ name: hash('sha1', sql), text: sql, values });
  return result.rows;
}

export async function queryOptionalRow<Row extends QueryResultRow>(
  database: Database,
  sql: string,
  values: unknown[] = [],
): Promise<Row | undefined> {
  const [row] = await queryRows<Row>(database, sql, values);
  return row;
}

export async function queryRow<Row extends QueryResultRow>(
  database: Database,
  sql: string,
  values: unknown[] = [],
): Promise<Row> {
  const row = await queryOptionalRow<Row>(database, sql, values);
  if (!row) throw new Error(`Expected one row but received none from: ${sql}`);
  return row;
}

export async function runTransaction<Result>(
  pool: Pool,
  callback: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect();
  try {
    await client.query('BEGIN');
    const result = await callback(client);
    await client.query('COMMIT');
    return result;
  } catch (error) {
    await client.query('ROLLBACK');
    throw error;
  } finally {
    client.release();
  }
}
