import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import {
  createCompany,
  createExhibit,
  createJobPosting,
} from '../../../test/fixtures/companies.ts';
import { createExhibitors } from '../../../test/fixtures/exhibitors.ts';
import { createCheckedInReservation, createFair } from '../../../test/fixtures/fairs.ts';
import { createInterview } from '../../../test/fixtures/interviews.ts';
import { createSeeker } from '../../../test/fixtures/users.ts';
import { countSqlStatements } from '../../../test/statementCounter.ts';
import { test } from '../../../test/test.ts';
import { TODAY } from '../../../test/testClock.ts';
import { addDays, getJapanInstant } from '../../time/japanTime.ts';

async function createScenario(server, { fairValues, companyValues, exhibitValues } = {}) {
  const seeker = await createSeeker(server);
  const fair = await createFair(server, fairValues);
  const company = await createCompany(server, companyValues);
  const exhibit = await createExhibit(server, company, fair, exhibitValues);
  return { seeker, fair, company, exhibit };
}

async function listExhibits({ seeker, fair }) {
  return (await seeker.api.get(`/fairs/${fair.id}/exhibits`)).body.items;
}

/** Returns what each route that can reveal the scenario's company shows of it. */
async function probeRoutes(scenario) {
  const { seeker, company } = scenario;
  return {
    listedCount: (await listExhibits(scenario)).length,
    exhibitorCount: (await seeker.api.get('/fairs')).body.items[0].exhibitorCount,
    detailStatus: (await seeker.api.get(`/companies/${company.id}`)).status,
    saveStatus: (await seeker.api.put(`/me/saved-companies/${company.id}`, {})).status,
  };
}

const HIDDEN = { listedCount: 0, exhibitorCount: 0, detailStatus: 404, saveStatus: 404 };
const VISIBLE = { listedCount: 1, exhibitorCount: 1, detailStatus: 200, saveStatus: 204 };

test('lists an exhibit with its company and job postings', async ({ server }) => {
  const companyValues = {
    hqCity: 'Ichinomiya',
    foundedYear: 1952,
    localSiteCount: 2,
    localEmployeePercent: 94,
    hasNoRelocation: true,
    hasReturnSupport: false,
    localTies: 'Began as a repair shop for wool looms.',
  };
  const scenario = await createScenario(server, { companyValues });
  const posting = await createJobPosting(server, scenario.company, { salaryMax: null });

  const exhibits = await listExhibits(scenario);

  expect(exhibits).toEqual([
    {
      id: scenario.exhibit.id,
      boothNo: 'A-04',
      publishedAt: expect.any(String),
      isMet: false,
      company: { ...scenario.company, isLocal: true },
      jobPostings: [{ ...posting, companyId: undefined, updatedAt: expect.any(String) }],
    },
  ]);
});

test('marks a head office outside REGION_PREFECTURES as not local', async ({ server }) => {
  const scenario = await createScenario(server, { companyValues: { hqPrefecture: 'tokyo' } });

  expect(await listExhibits(scenario)).toMatchObject([{ company: { isLocal: false } }]);
});

test('omits a withdrawn job posting', async ({ server }) => {
  const scenario = await createScenario(server);
  await createJobPosting(server, scenario.company, { isWithdrawn: true });

  expect(await listExhibits(scenario)).toMatchObject([{ jobPostings: [] }]);
});

test("omits another fair's exhibits", async ({ server }) => {
  const { seeker } = await createScenario(server);
  const fair = await createFair(server, { format: 'engineer' });

  expect(await listExhibits({ seeker, fair })).toEqual([]);
});

test('returns 404 for the exhibits of an unknown fair', async ({ server }) => {
  const seeker = await createSeeker(server);

  expect((await seeker.api.get(`/fairs/${randomUUID()}/exhibits`)).status).toBe(404);
});

test('shows an exhibit on every route from the second of its publishedAt', async ({ server }) => {
  const publishedAt = getJapanInstant(TODAY, '12:00');
  const scenario = await createScenario(server, { exhibitValues: { publishedAt } });

  server.clock.setJapanTime(TODAY, '11:59:59');
  expect(await probeRoutes(scenario)).toEqual(HIDDEN);
  server.clock.advanceSeconds(1);
  expect(await probeRoutes(scenario)).toEqual(VISIBLE);
});

test('shows an exhibit on every route from 00:00 in Japan on exhibitorPublishFrom', async ({
  server,
}) => {
  const scenario = await createScenario(server, { fairValues: { date: addDays(TODAY, 15) } });

  server.clock.setJapanTime(TODAY, '23:59:59');
  expect(await probeRoutes(scenario)).toEqual(HIDDEN);
  server.clock.advanceSeconds(1);
  expect(await probeRoutes(scenario)).toEqual(VISIBLE);
});

test.for([{ publishedAt: null }, { isWithdrawn: true }])(
  'hides an exhibit with %o on every route',
  async (exhibitValues, { server }) => {
    const scenario = await createScenario(server, { exhibitValues });

    expect(await probeRoutes(scenario)).toEqual(HIDDEN);
  },
);

test('dates an exhibit that was published early from the start of the window', async ({
  server,
}) => {
  const scenario = await createScenario(server, { fairValues: { date: addDays(TODAY, 14) } });

  const [exhibit] = await listExhibits(scenario);

  expect(new Date(exhibit.publishedAt)).toEqual(getJapanInstant(TODAY));
});

test('marks an exhibit as met only for the seeker who had the interview', async ({ server }) => {
  const { seeker, fair, exhibit } = await createScenario(server);
  const otherSeeker = await createSeeker(server);
  await createCheckedInReservation(server, seeker, fair);
  await createInterview(server, seeker, exhibit);

  expect(await listExhibits({ seeker, fair })).toMatchObject([{ isMet: true }]);
  expect(await listExhibits({ seeker: otherSeeker, fair })).toMatchObject([{ isMet: false }]);
});

test('returns the same company detail by id as in the list', async ({ server }) => {
  const scenario = await createScenario(server);
  await createJobPosting(server, scenario.company);
  const [{ company, jobPostings }] = await listExhibits(scenario);

  const response = await scenario.seeker.api.get(`/companies/${company.id}`);

  expect(response.body).toEqual({ company, jobPostings });
});

test('keeps a withdrawn company readable only for a seeker who has met it', async ({ server }) => {
  const { seeker, fair, company, exhibit } = await createScenario(server, {
    exhibitValues: { isWithdrawn: true },
  });
  const otherSeeker = await createSeeker(server);
  await createCheckedInReservation(server, seeker, fair);
  await createInterview(server, seeker, exhibit);

  expect((await seeker.api.get(`/companies/${company.id}`)).status).toBe(200);
  expect((await otherSeeker.api.get(`/companies/${company.id}`)).status).toBe(404);
});

test('compresses the list for a client that accepts gzip', async ({ server }) => {
  const { seeker, fair } = await createScenario(server);
  await createExhibitors(server, fair, 10);

  const response = await fetch(`${server.url}/fairs/${fair.id}/exhibits`, {
    headers: { Authorization: `Bearer ${seeker.token}`, 'Accept-Encoding': 'gzip' },
  });

  expect(response.headers.get('Content-Encoding')).toBe('gzip');
  expect((await response.json()).items).toHaveLength(11);
});

test.for([250, 2500])(
  'lists %i exhibitors with three SQL statements',
  async (exhibitorCount, { server }) => {
    const seeker = await createSeeker(server);
    const fair = await createFair(server);
    await createExhibitors(server, fair, exhibitorCount);

    const statementCount = await countSqlStatements(async () => {
      expect(await listExhibits({ seeker, fair })).toHaveLength(exhibitorCount);
    });

    expect(statementCount).toBe(3);
  },
);
