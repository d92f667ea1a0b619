import { mock } from 'node:test';
import pg from 'pg';

/** Returns the number of SQL statements that this process sends while `action` runs. */
export async function countSqlStatements(action: () => Promise<unknown>): Promise<number> {
  const query = mock.method(pg.Client.prototype, 'query');
  try {
    await action();
    return query.mock.callCount();
  } finally {
    query.mock.restore();
  }
}
