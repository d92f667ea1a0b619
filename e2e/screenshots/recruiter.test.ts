import { createExhibit } from '../../server/test/fixtures/companies.ts';
import { createFair } from '../../server/test/fixtures/fairs.ts';
import { createBooth, createCandidate } from '../../server/test/fixtures/interviews.ts';
import type { TestServer } from '../../server/test/testServer.ts';
import { JAPANESE_COMPANY_NAME, JAPANESE_PROFILE } from '../support/booth.ts';
import {
  captureScreen,
  failRequests,
  SMALL_DARK_JAPANESE,
  stallRequests,
} from '../support/screenshots.ts';
import { test } from '../support/test.ts';

const NOTE = 'Keen on the plant tour. Strong on audits.';

const CANDIDATES = [
  ['13:15', 'new', { name: 'Daiki Ito', currentJobType: 'production_planning' }],
  ['13:41', 'contacted', { name: 'Yui Kondo', currentJobType: 'sales', prefecture: 'mie' }],
  ['14:02', 'new', { name: 'Ren Takahashi', currentJobType: 'design', yearsExperience: 9 }],
  ['14:20', 'shortlisted', {}],
] as const;

async function createBoothWithCandidates(server: TestServer) {
  const booth = await createBooth(server);
  for (const [time, status, profile] of CANDIDATES) {
    server.clock.setJapanTime(booth.fair.date, time);
    const { interviewId } = await createCandidate(server, booth.exhibit, profile);
    const path = `/candidates/${interviewId}`;
    await booth.recruiter.api.put(`${path}/status`, { status });
    if (status === 'shortlisted') {
      await booth.recruiter.api.put(`${path}/note`, { note: NOTE, previousNote: '' });
    }
  }
  return booth;
}

test('booth code and candidates', async ({ server, openPhone }) => {
  const { fair, recruiter } = await createBoothWithCandidates(server);
  const phone = await openPhone({ user: recruiter });
  await captureScreen(phone, 'booth-code', phone.getText('Booth A-04'));

  await phone.openTab('Candidates');
  await captureScreen(phone, 'candidates', phone.getText('Daiki Ito'));

  await phone.pressButton(/Haruka Mizuno/);
  await captureScreen(phone, 'candidate-detail', phone.getButton('Open chat'));

  await phone.getField('Team note').fill(`${NOTE} Free on Thursday evenings.`);
  const { body } = await recruiter.api.get(`/fairs/${fair.id}/candidates`);
  await recruiter.api.put(`/candidates/${body.items[0].interviewId}/note`, {
    note: 'Tour booked for Feb 4.',
    previousNote: NOTE,
  });
  await phone.getText(/a colleague saved/).waitFor();
  await phone.getText(/never sees/).scrollIntoViewIfNeeded();
  await captureScreen(phone, 'candidate-detail-conflict', phone.getText(/a colleague saved/));

  await phone.pressButton('Back');
  await phone.pressButton('Discard');
  await phone.getField('Search name or skills').fill('welding');
  await captureScreen(phone, 'candidates-no-matches', phone.getText('No matching candidates'));

  await phone.pressButton('Show all candidates');
  await phone.getText('Daiki Ito').waitFor();
  await phone.setOffline(true);
  await captureScreen(phone, 'candidates-offline', phone.getText(/^You're offline/));

  await phone.pressButton(/Yui Kondo/);
  await captureScreen(phone, 'candidate-detail-offline', phone.getButton('Open chat'));

  await phone.pressButton('Back');
  await phone.openTab('Booth code');
  await captureScreen(phone, 'booth-code-offline', phone.getText(/^Valid until/));

  await phone.page.clock.setSystemTime(Date.now() + 660_000);
  await captureScreen(phone, 'booth-code-expired', phone.getText(/^This code expired/));
});

test('booth code and candidates while loading and failing', async ({ server, openPhone }) => {
  const { recruiter } = await createBoothWithCandidates(server);
  const pathPattern = /booth-token|candidates/;

  for (const [state, interceptRequests, role, name] of [
    ['loading', stallRequests, 'progressbar', 'Loading'],
    ['error', failRequests, 'button', 'Retry'],
  ] as const) {
    const phone = await openPhone({
      user: recruiter,
      beforeLoad: (newPhone) => interceptRequests(newPhone, pathPattern),
    });
    const landmark = phone.page.getByRole(role, { name });
    await captureScreen(phone, `booth-code-${state}`, landmark);
    await phone.pressButton(/4 profiles today/);
    await phone.getText('Candidate').waitFor();
    await captureScreen(phone, `candidate-detail-${state}`, landmark);
    await phone.pressButton('Back');
    await phone.openTab('Candidates');
    await captureScreen(phone, `candidates-${state}`, landmark);
  }
});

test('a candidate who deletes the account', async ({ server, openPhone }) => {
  const { exhibit, recruiter } = await createBooth(server);
  const { seeker } = await createCandidate(server, exhibit);
  const phone = await openPhone({ user: recruiter });
  await phone.pressButton(/1 profile today/);
  await phone.getButton('Open chat').waitFor();

  await seeker.api.delete('/me');

  await captureScreen(phone, 'candidate-detail-removed', phone.getText(/no longer available/));
});

test('two fairs in a day, one of them unpublished', async ({ server, openPhone }) => {
  const { company, recruiter } = await createBooth(server);
  const fair = await createFair(server, { format: 'engineer', venueName: 'Meieki Hall, 3F' });
  await createExhibit(server, company, fair, { publishedAt: null });
  const phone = await openPhone({ user: recruiter });

  await phone.pressButton(/^Switch fair/);
  await captureScreen(phone, 'booth-code-switcher', phone.getText('Meieki Hall, 3F'));

  await phone.getText('Meieki Hall, 3F').click();
  await captureScreen(phone, 'booth-code-unpublished', phone.getText(/isn't published/));

  await phone.openTab('Candidates');
  await captureScreen(phone, 'candidates-empty', phone.getText('No candidates yet'));
});

test('no fair today', async ({ server, openPhone }) => {
  const { company, recruiter } = await createBoothWithCandidates(server);
  const nextFair = await createFair(server, { format: 'engineer', date: '2027-02-06' });
  await createExhibit(server, company, nextFair, { boothNo: 'C-02' });
  server.clock.setJapanTime('2027-01-25', '09:00');

  const phone = await openPhone({ user: recruiter });

  await captureScreen(phone, 'booth-code-empty', phone.getText('No fair today'));
});

test('booth code and candidates in dark Japanese', async ({ server, openPhone }) => {
  const { exhibit, recruiter } = await createBooth(server, JAPANESE_COMPANY_NAME);
  await createCandidate(server, exhibit, { name: '髙橋 蓮', nameKana: 'タカハシ レン' });
  server.clock.advanceSeconds(600);
  await createCandidate(server, exhibit, JAPANESE_PROFILE);
  const phone = await openPhone({ user: recruiter, ...SMALL_DARK_JAPANESE });
  await captureScreen(phone, 'booth-code-ja', phone.getText('ブース A-04'));

  await phone.openTab('候補者');
  await captureScreen(phone, 'candidates-ja', phone.getText(JAPANESE_PROFILE.name));

  await phone.pressButton(new RegExp(JAPANESE_PROFILE.name));
  await captureScreen(phone, 'candidate-detail-ja', phone.getButton('チャットを開く'));
});
