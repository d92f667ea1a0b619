import { runner } from 'node-pg-migrate';
import pg from 'pg';
import { expect, onTestFinished, test } from 'vitest';
import { createTemporaryDatabase } from '../../test/database.ts';
import { searchAttendees } from '../features/checkIns/attendeeSearch.ts';
import { countAttendees } from '../features/checkIns/attendeeQueries.ts';
import { createLogger } from '../logger.ts';
import { migrateDatabase } from './migrations.ts';

const FAIR_ID = '00000000-0000-4000-8000-000000000001';

const RELEASE_1_0_MIGRATION_COUNT = 14;

// Two attendees, and the reservation of a deleted account, which has no address and no profile.
const RELEASE_1_0_ROWS = `
  INSERT INTO fairs (id, format, date, open_at, close_at, venue_name, venue_address,
    exhibitor_publish_from)
  VALUES ('${FAIR_ID}', 'general', '2027-01-23', '10:00', '17:00', 'Hall', 'Nagoya', '2027-01-09');

  CREATE TEMPORARY TABLE visitors AS SELECT gen_random_uuid() AS id, * FROM (VALUES
    ('haruka@example.test', '水野 春香', 'ミズノ ハルカ', 'AAA-AAA'),
    ('ren@example.test', '髙橋 蓮', 'タカハシ レン', '7K4-M92'),
    (NULL, NULL, NULL, 'BBB-BBB')
  ) AS visitors (email, name, name_kana, number);

  INSERT INTO users (id, role, email, created_at)
  SELECT id, 'seeker', coalesce(email, 'deleted@example.test'), now() FROM visitors;

  INSERT INTO profiles (user_id, name, name_kana, search_key, birth_year, prefecture,
    current_job_type, years_experience, desired_job_types, desired_areas, skills, updated_at)
  SELECT id, name, name_kana, replace(name, ' ', '') || ' ' || replace(name_kana, ' ', ''), 1995,
    'aichi', 'sales', 6, '{sales}', '{aichi}', 'Audits', now()
  FROM visitors WHERE email IS NOT NULL;

  INSERT INTO reservations (user_id, fair_id, number, status, created_at, checked_in_at)
  SELECT id, '${FAIR_ID}', number, 'checked_in', now(), now() FROM visitors;

  UPDATE users SET email = NULL, deleted_at = now() WHERE email = 'deleted@example.test'`;

/** Fills a database at the schema of release 1.0, then applies the later migrations. */
async function createUpgradedDatabase() {
  const database = await createTemporaryDatabase();
  const pool = new pg.Pool({ connectionString: database.url });
  onTestFinished(async () => {
    await pool.end();
    await database.drop();
  });

  await runner({
    databaseUrl: database.url,
    dir: 'migrations',
    migrationsTable: 'schema_migrations',
    direction: 'up',
    count: RELEASE_1_0_MIGRATION_COUNT,
    log: () => {},
  });
  await pool.query(RELEASE_1_0_ROWS);
  await migrateDatabase(database.url, createLogger('silent'));
  return pool;
}

async function findNames(pool: pg.Pool, term: string): Promise<string[]> {
  return (await searchAttendees(pool, FAIR_ID, { term })).items.map(({ name }) => name);
}

test('lists the attendees of release 1.0 in kana order', async () => {
  const pool = await createUpgradedDatabase();

  expect(await findNames(pool, '')).toEqual(['髙橋 蓮', '水野 春香']);
});

test('finds an attendee of release 1.0 by name, kana, address and number', async () => {
  const pool = await createUpgradedDatabase();

  for (const term of ['橋', 'れん', 'ren@', '7k4m']) {
    expect(await findNames(pool, term), term).toEqual(['髙橋 蓮']);
  }
});

test('keeps the attendance totals of release 1.0', async () => {
  const pool = await createUpgradedDatabase();

  expect(await countAttendees(pool, FAIR_ID)).toEqual({ reserved: 3, checkedIn: 3, exited: 0 });
});
