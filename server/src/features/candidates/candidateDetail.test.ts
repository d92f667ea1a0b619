import { expect } from 'vitest';
import { recordEvents } from '../../../test/eventRecorder.ts';
import { createCompany } from '../../../test/fixtures/companies.ts';
import { createBooth, createCandidate } from '../../../test/fixtures/interviews.ts';
import { createRecruiter } from '../../../test/fixtures/users.ts';
import { test } from '../../../test/test.ts';
import type { TestServer } from '../../../test/testServer.ts';

const FIRST_NOTE = { note: 'Keen on the plant tour.', previousNote: '' };

async function prepareCandidate(server: TestServer) {
  const booth = await createBooth(server);
  const candidate = await createCandidate(server, booth.exhibit);
  const colleague = await createRecruiter(server, booth.company);
  return { ...booth, ...candidate, colleague, path: `/candidates/${candidate.interviewId}` };
}

test('returns the snapshot and the conversation of a new candidate', async ({ server }) => {
  const { recruiter, seeker, conversationId, path } = await prepareCandidate(server);

  expect((await recruiter.api.get(path)).body).toMatchObject({
    profileSnapshot: seeker.profile,
    conversationId,
    status: 'new',
    note: '',
  });
});

test('shares the status and the note with a colleague', async ({ server }) => {
  const { recruiter, colleague, path } = await prepareCandidate(server);

  await recruiter.api.put(`${path}/status`, { status: 'shortlisted' });
  await recruiter.api.put(`${path}/note`, FIRST_NOTE);

  const { body } = await colleague.api.get(path);
  expect(body).toMatchObject({ status: 'shortlisted', note: FIRST_NOTE.note });
});

test.for([
  ['status', { status: 'contacted' }],
  ['note', FIRST_NOTE],
] as const)('notifies only the company of a changed %s', async ([field, body], { server }) => {
  const { recruiter, company, fair, path } = await prepareCandidate(server);

  const events = await recordEvents(server, () => recruiter.api.put(`${path}/${field}`, body));

  expect(events).toEqual([
    {
      audiences: [`company:${company.id}`],
      event: { type: 'candidates.changed', fairId: fair.id },
    },
  ]);
});

test('does not let another company read a candidate', async ({ server }) => {
  const { path } = await prepareCandidate(server);
  const otherRecruiter = await createRecruiter(server, await createCompany(server));

  expect((await otherRecruiter.api.get(path)).status).toBe(404);
});

test('does not let another company change a candidate', async ({ server }) => {
  const { recruiter, path } = await prepareCandidate(server);
  const otherRecruiter = await createRecruiter(server, await createCompany(server));

  await otherRecruiter.api.put(`${path}/status`, { status: 'declined' });
  await otherRecruiter.api.put(`${path}/note`, FIRST_NOTE);

  expect((await recruiter.api.get(path)).body).toMatchObject({ status: 'new', note: '' });
});

test('does not let the seeker read the status and the note', async ({ server }) => {
  const { seeker, path } = await prepareCandidate(server);

  expect((await seeker.api.get(path)).status).toBe(403);
});

test("does not overwrite a colleague's note that the recruiter has not seen", async ({
  server,
}) => {
  const { recruiter, colleague, path } = await prepareCandidate(server);
  await colleague.api.put(`${path}/note`, FIRST_NOTE);

  const response = await recruiter.api.put(`${path}/note`, { note: 'Call', previousNote: '' });

  expect(response.body.code).toBe('conflict');
  expect((await recruiter.api.get(path)).body.note).toBe(FIRST_NOTE.note);
});

test('accepts the retry of a note that was already saved', async ({ server }) => {
  const { recruiter, path } = await prepareCandidate(server);
  await recruiter.api.put(`${path}/note`, FIRST_NOTE);

  expect((await recruiter.api.put(`${path}/note`, FIRST_NOTE)).status).toBe(200);
});

test('removes the note when it is saved blank', async ({ server }) => {
  const { recruiter, path } = await prepareCandidate(server);
  await recruiter.api.put(`${path}/note`, FIRST_NOTE);

  const input = { note: ' ', previousNote: FIRST_NOTE.note };

  expect((await recruiter.api.put(`${path}/note`, input)).body.note).toBe('');
});

test.for([
  [1000, 200],
  [1001, 400],
] as const)('answers a note of %i code points with %i', async ([length, status], { server }) => {
  const { recruiter, path } = await prepareCandidate(server);
  const input = { note: '𠮷'.repeat(length), previousNote: '' };

  expect((await recruiter.api.put(`${path}/note`, input)).status).toBe(status);
});

test('refuses a note on a seeker who has deleted the account', async ({ server }) => {
  const { recruiter, seeker, path } = await prepareCandidate(server);
  await seeker.api.delete('/me');

  expect((await recruiter.api.put(`${path}/note`, FIRST_NOTE)).status).toBe(404);
});
