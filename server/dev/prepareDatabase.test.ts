import pg from 'pg';
import { expect, test } from 'vitest';
import { createTemporaryDatabase } from '../test/database.ts';
import { Mailbox } from './mailbox.ts';
import { prepareDatabase } from './prepareDatabase.ts';
import { startSmtpCatcher } from './smtpCatcher.ts';

test('creates a missing database', async () => {
  const database = await createTemporaryDatabase();
  await database.drop();

  await prepareDatabase(database.url);

  const client = new pg.Client(database.url);
  await client.connect();
  const { rows } = await client.query('SELECT current_database() AS name');
  await client.end();
  await database.drop();
  expect(rows).toEqual([{ name: database.name }]);
});

test('names the role whose login PostgreSQL refuses', async () => {
  const database = await createTemporaryDatabase();
  await database.drop();
  const url = Object.assign(new URL(database.url), { username: 'missing_role' });

  await expect(prepareDatabase(url.href)).rejects.toThrow('refused the login of "missing_role"');
});

test('names the address at which PostgreSQL is unreachable', async () => {
  const stoppedServer = await startSmtpCatcher(new Mailbox());
  await stoppedServer.close();
  const { host } = new URL(stoppedServer.url);

  await expect(prepareDatabase(`postgres://postgres@${host}/meguri`)).rejects.toThrow(
    `not reachable at ${host}`,
  );
});
