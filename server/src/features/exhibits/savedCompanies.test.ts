import { expect } from 'vitest';
import { createCompany, createExhibit } from '../../../test/fixtures/companies.ts';
import { createExhibitors } from '../../../test/fixtures/exhibitors.ts';
import { createFair } from '../../../test/fixtures/fairs.ts';
import { createRecruiter, createSeeker } from '../../../test/fixtures/users.ts';
import { test } from '../../../test/test.ts';
import { queryRows } from '../../db/query.ts';
import { MAX_SAVED_COMPANY_COUNT } from './savedCompanies.ts';

const NOTE = 'Ask about night shifts';

async function createScenario(server) {
  const seeker = await createSeeker(server);
  const fair = await createFair(server);
  const company = await createCompany(server);
  await createExhibit(server, company, fair);
  return { seeker, fair, company, path: `/me/saved-companies/${company.id}` };
}

async function listSavedCompanies(seeker) {
  return (await seeker.api.get('/me/saved-companies')).body.items;
}

async function saveOtherCompanies(server, { seeker, fair, company }, count) {
  await createExhibitors(server, fair, count);
  await queryRows(
    server.pool,
    `INSERT INTO saved_companies (user_id, company_id, created_at)
     SELECT $1, id, $3 FROM companies WHERE id <> $2`,
    [seeker.id, company.id, server.clock.now()],
  );
}

test('saves a company without a note', async ({ server }) => {
  const { seeker, company, path } = await createScenario(server);

  await seeker.api.put(path, {});

  expect(await listSavedCompanies(seeker)).toEqual([{ companyId: company.id, note: null }]);
});

test('keeps the note when the company is saved again without one', async ({ server }) => {
  const { seeker, company, path } = await createScenario(server);
  await seeker.api.put(path, { note: NOTE });

  await seeker.api.put(path, {});

  expect(await listSavedCompanies(seeker)).toEqual([{ companyId: company.id, note: NOTE }]);
});

test('removes the note when a blank one is sent', async ({ server }) => {
  const { seeker, company, path } = await createScenario(server);
  await seeker.api.put(path, { note: NOTE });

  await seeker.api.put(path, { note: ' ' });

  expect(await listSavedCompanies(seeker)).toEqual([{ companyId: company.id, note: null }]);
});

test('accepts a note of 500 code points', async ({ server }) => {
  const { seeker, path } = await createScenario(server);

  expect((await seeker.api.put(path, { note: '𠮷'.repeat(500) })).status).toBe(204);
});

test.for([
  ['501 code points', 'a'.repeat(501)],
  ['a NUL', 'a\0b'],
])('refuses a note with %s and keeps the stored one', async ([, note], { server }) => {
  const { seeker, path } = await createScenario(server);
  await seeker.api.put(path, { note: NOTE });

  const response = await seeker.api.put(path, { note });

  expect(response.body.code).toBe('validation_failed');
  expect(await listSavedCompanies(seeker)).toMatchObject([{ note: NOTE }]);
});

test('removes a saved company', async ({ server }) => {
  const { seeker, path } = await createScenario(server);
  await seeker.api.put(path, { note: NOTE });

  await seeker.api.delete(path);

  expect(await listSavedCompanies(seeker)).toEqual([]);
});

test("keeps each seeker's saved companies separate", async ({ server }) => {
  const { seeker, path } = await createScenario(server);
  const otherSeeker = await createSeeker(server);
  await seeker.api.put(path, { note: NOTE });

  expect(await listSavedCompanies(otherSeeker)).toEqual([]);
  await otherSeeker.api.delete(path);
  expect(await listSavedCompanies(seeker)).toHaveLength(1);
});

test('refuses a recruiter', async ({ server }) => {
  const { company } = await createScenario(server);
  const recruiter = await createRecruiter(server, company);

  expect((await recruiter.api.get('/me/saved-companies')).status).toBe(403);
});

test('hides a saved company while its exhibit is withdrawn', async ({ server }) => {
  const { seeker, path } = await createScenario(server);
  await seeker.api.put(path, { note: NOTE });

  await queryRows(server.pool, 'UPDATE exhibits SET is_withdrawn = true');
  expect(await listSavedCompanies(seeker)).toEqual([]);
  await queryRows(server.pool, 'UPDATE exhibits SET is_withdrawn = false');
  expect(await listSavedCompanies(seeker)).toMatchObject([{ note: NOTE }]);
});

test('refuses a company beyond the limit', async ({ server }) => {
  const scenario = await createScenario(server);
  await saveOtherCompanies(server, scenario, MAX_SAVED_COMPANY_COUNT);

  const response = await scenario.seeker.api.put(scenario.path, {});

  expect(response.body.code).toBe('limit_reached');
});

test('changes a note at the limit', async ({ server }) => {
  const scenario = await createScenario(server);
  await scenario.seeker.api.put(scenario.path, {});
  await saveOtherCompanies(server, scenario, MAX_SAVED_COMPANY_COUNT - 1);

  const response = await scenario.seeker.api.put(scenario.path, { note: NOTE });

  expect(response.status).toBe(204);
});

test('holds the limit against simultaneous saves', async ({ server }) => {
  const scenario = await createScenario(server);
  const { seeker, fair } = scenario;
  await saveOtherCompanies(server, scenario, MAX_SAVED_COMPANY_COUNT - 1);
  const otherCompany = await createCompany(server);
  await createExhibit(server, otherCompany, fair);

  await Promise.all([
    seeker.api.put(scenario.path, {}),
    seeker.api.put(`/me/saved-companies/${otherCompany.id}`, {}),
  ]);

  expect(await listSavedCompanies(seeker)).toHaveLength(MAX_SAVED_COMPANY_COUNT);
});
