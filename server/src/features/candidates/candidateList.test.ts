import { describe, expect } from 'vitest';
import { createCompany, createExhibit } from '../../../test/fixtures/companies.ts';
import { createFair } from '../../../test/fixtures/fairs.ts';
import {
  createBooth,
  createCandidate,
  createCandidateBatch,
} from '../../../test/fixtures/interviews.ts';
import { createRecruiter, type TestUser } from '../../../test/fixtures/users.ts';
import { test } from '../../../test/test.ts';
import type { CandidatePage } from './schemas.ts';

interface Booth {
  recruiter: TestUser;
  fair: { id: string };
}

async function getPage({ recruiter, fair }: Booth, query = {}): Promise<CandidatePage> {
  const path = `/fairs/${fair.id}/candidates?${new URLSearchParams(query)}`;
  return (await recruiter.api.get(path)).body;
}

async function getNames(booth: Booth, query = {}): Promise<string[]> {
  const { items } = await getPage(booth, query);
  return items.map(({ profileSnapshot }) => profileSnapshot.name);
}

describe('candidate list', () => {
  test('lists the newest candidate first', async ({ server }) => {
    const booth = await createBooth(server);
    await createCandidate(server, booth.exhibit, { name: 'Daiki Ito' });
    server.clock.advanceSeconds(1);
    await createCandidate(server, booth.exhibit, { name: 'Yui Kondo' });

    expect(await getNames(booth)).toEqual(['Yui Kondo', 'Daiki Ito']);
  });

  test('returns each candidate once over several pages with equal times', async ({ server }) => {
    const booth = await createBooth(server);
    await createCandidateBatch(server, booth.exhibit, 120);

    let page = await getPage(booth);
    const candidates = [...page.items];
    while (page.nextCursor) {
      page = await getPage(booth, { cursor: page.nextCursor });
      candidates.push(...page.items);
    }

    expect(candidates).toHaveLength(120);
    expect(new Set(candidates.map(({ interviewId }) => interviewId)).size).toBe(120);
  });

  test("contains neither the seeker's user id nor the address", async ({ server }) => {
    const booth = await createBooth(server);
    const { seeker } = await createCandidate(server, booth.exhibit);

    const text = JSON.stringify(await getPage(booth));

    expect(text).toContain(seeker.profile.name);
    expect(text).not.toMatch(new RegExp(`${seeker.id}|${seeker.email}`));
  });

  test("omits another company's candidates at the same fair", async ({ server }) => {
    const { fair, exhibit } = await createBooth(server);
    await createCandidate(server, exhibit);
    const otherCompany = await createCompany(server);
    await createExhibit(server, otherCompany, fair);
    const recruiter = await createRecruiter(server, otherCompany);

    expect(await getPage({ recruiter, fair })).toMatchObject({
      items: [],
      statusCounts: { new: 0 },
    });
  });

  test("keeps a past fair's candidates apart from today's", async ({ server }) => {
    const booth = await createBooth(server);
    const fair = await createFair(server, { date: '2026-11-14', status: 'closed' });
    const pastExhibit = await createExhibit(server, booth.company, fair);
    await createCandidate(server, pastExhibit, { name: 'Daiki Ito' });
    await createCandidate(server, booth.exhibit, { name: 'Yui Kondo' });

    expect(await getNames({ ...booth, fair })).toEqual(['Daiki Ito']);
  });

  test('omits a seeker who has deleted the account', async ({ server }) => {
    const booth = await createBooth(server);
    const { seeker } = await createCandidate(server, booth.exhibit);

    await seeker.api.delete('/me');

    expect(await getPage(booth)).toMatchObject({ items: [], statusCounts: { new: 0 } });
  });

  test('filters by status and still counts every status', async ({ server }) => {
    const booth = await createBooth(server);
    await createCandidate(server, booth.exhibit);
    const { interviewId } = await createCandidate(server, booth.exhibit);
    await booth.recruiter.api.put(`/candidates/${interviewId}/status`, { status: 'shortlisted' });

    expect(await getPage(booth, { status: 'shortlisted' })).toMatchObject({
      items: [{ interviewId }],
      statusCounts: { new: 1, shortlisted: 1, contacted: 0, declined: 0 },
    });
  });
});

describe('candidate search', () => {
  test.for([
    ['a name without its space', '髙橋蓮'],
    ['hiragana for the kana name', 'たかはし'],
    ['half-width kana', 'ﾀｶﾊｼ'],
    ['a skill in full-width lower case', 'ｐｌｃ'],
    ['two words from different fields', 'plc\u3000れん'],
    ['% as an ordinary character', '%'],
    ['_ as an ordinary character', '_'],
  ])('matches %s', async ([, search], { server }) => {
    const booth = await createBooth(server);
    await createCandidate(server, booth.exhibit);
    await createCandidate(server, booth.exhibit, {
      name: '髙橋 蓮',
      nameKana: 'タカハシ レン',
      skills: 'PLC programming, 99% uptime, open_plc',
    });

    expect(await getPage(booth, { search })).toMatchObject({
      items: [{ profileSnapshot: { name: '髙橋 蓮' } }],
      statusCounts: { new: 1 },
    });
  });

  test('refuses NUL', async ({ server }) => {
    const page = await getPage(await createBooth(server), { search: 'a\0' });

    expect(page).toMatchObject({ code: 'validation_failed' });
  });
});

describe("the company's exhibits", () => {
  test('include past and unpublished ones, oldest first', async ({ server }) => {
    const { company, recruiter } = await createBooth(server);
    const nextFair = await createFair(server, { date: '2027-01-30' });
    await createExhibit(server, company, nextFair, { publishedAt: null });
    await createExhibit(server, company, await createFair(server, { date: '2026-11-14' }));

    expect((await recruiter.api.get('/me/exhibits')).body.items).toMatchObject([
      { fair: { date: '2026-11-14' }, isVisible: true },
      { fair: { date: '2027-01-23' }, isVisible: true },
      { fair: { date: '2027-01-30' }, isVisible: false },
    ]);
  });

  test('count the candidates and identify the latest', async ({ server }) => {
    const { exhibit, recruiter } = await createBooth(server);
    await createCandidate(server, exhibit);
    server.clock.advanceSeconds(1);
    const { interviewId } = await createCandidate(server, exhibit);

    expect((await recruiter.api.get('/me/exhibits')).body.items).toMatchObject([
      { boothNo: 'A-04', candidateCount: 2, latestInterview: { id: interviewId } },
    ]);
  });

  test('include a withdrawn one only if it has candidates', async ({ server }) => {
    const { company, fair, exhibit, recruiter } = await createBooth(server);
    await createCandidate(server, exhibit);
    await createExhibit(server, company, await createFair(server));
    await server.pool.query('UPDATE exhibits SET is_withdrawn = true');

    expect((await recruiter.api.get('/me/exhibits')).body.items).toMatchObject([
      { fair: { id: fair.id } },
    ]);
  });
});
