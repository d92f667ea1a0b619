import { expect } from 'vitest';
import { createCompany, createExhibit } from '../../../test/fixtures/companies.ts';
import { createFair } from '../../../test/fixtures/fairs.ts';
import { createBooth, createCheckedInSeeker } from '../../../test/fixtures/interviews.ts';
import { createRecruiter } from '../../../test/fixtures/users.ts';
import { test } from '../../../test/test.ts';

test('issues a token that is valid for 10 minutes', async ({ server }) => {
  const { fair, recruiter } = await createBooth(server);

  const { body } = await recruiter.api.get(`/fairs/${fair.id}/booth-token`);

  expect(Date.parse(body.expiresAt) - Date.parse(body.issuedAt)).toBe(600_000);
});

test("keeps one phone's token valid after a second phone obtains its own", async ({ server }) => {
  const { fair, company, recruiter } = await createBooth(server);
  const colleague = await createRecruiter(server, company);
  const first = await recruiter.api.get(`/fairs/${fair.id}/booth-token`);
  server.clock.advanceSeconds(120);
  const second = await colleague.api.get(`/fairs/${fair.id}/booth-token`);

  for (const { token } of [first.body, second.body]) {
    const seeker = await createCheckedInSeeker(server, fair);
    expect((await seeker.api.post('/interviews', { token })).body.result).toBe('ok');
  }
});

test('refuses a company that does not exhibit at the fair', async ({ server }) => {
  const { fair } = await createBooth(server);
  const recruiter = await createRecruiter(server, await createCompany(server));

  expect((await recruiter.api.get(`/fairs/${fair.id}/booth-token`)).status).toBe(404);
});

test('refuses an unpublished exhibit', async ({ server }) => {
  const { company, recruiter } = await createBooth(server);
  const fair = await createFair(server, { format: 'engineer' });
  await createExhibit(server, company, fair, { publishedAt: null });

  expect((await recruiter.api.get(`/fairs/${fair.id}/booth-token`)).status).toBe(404);
});

test('refuses a fair of another date', async ({ server }) => {
  const { company, recruiter } = await createBooth(server);
  const fair = await createFair(server, { date: '2027-01-24' });
  await createExhibit(server, company, fair);

  const { body } = await recruiter.api.get(`/fairs/${fair.id}/booth-token`);

  expect(body.code).toBe('fair_not_active');
});
