import { getBalance } from '../../server/src/features/points/ledger.ts';
import {
  createBooth,
  createCandidateBatch,
  createCheckedInSeeker,
} from '../../server/test/fixtures/interviews.ts';
import { scanBoothCode } from '../support/booth.ts';
import { expect, test } from '../support/test.ts';

const CONFIRM_LABEL = 'Send profile and earn 100 points';

test('a scan appears live for the recruiter, who shortlists the candidate', async ({
  server,
  openPhone,
}) => {
  const { fair, recruiter } = await createBooth(server);
  const seekerPhone = await openPhone({ user: await createCheckedInSeeker(server, fair) });
  const phone = await openPhone({ user: recruiter });
  await expect(phone.getText('No profiles yet today')).toBeVisible();

  await scanBoothCode(seekerPhone, (await phone.readQrCode()).text);
  await seekerPhone.pressButton(CONFIRM_LABEL);

  await phone.pressButton(/1 profile today/);
  await phone.page.getByRole('radio', { name: 'Shortlisted' }).click();
  await phone.getField('Team note').fill('Keen on the plant tour.');
  await phone.pressButton('Save note');
  await expect(phone.getButton('Open chat')).toBeVisible();
  await phone.pressButton('Back');
  await phone.openTab('Candidates');
  await expect(phone.getButton(/Haruka Mizuno.*Shortlisted.*Keen on the plant tour/)).toBeVisible();
});

test('the consent sheet returns with the edited profile', async ({ server, openPhone }) => {
  const { fair, token } = await createBooth(server);
  const phone = await openPhone({ user: await createCheckedInSeeker(server, fair) });
  await scanBoothCode(phone, token);

  await phone.pressButton('Edit profile first');
  await phone.getField('Skills').fill('TIG welding');
  await phone.pressButton('Save');

  await expect(phone.page.getByRole('dialog').getByText('TIG welding')).toBeVisible();
});

test('a retry after a lost response unlocks the chat, even after the code expired', async ({
  server,
  openPhone,
}) => {
  const { fair, token } = await createBooth(server);
  const seeker = await createCheckedInSeeker(server, fair);
  const phone = await openPhone({ user: seeker });
  await scanBoothCode(phone, token);
  await phone.page.route(
    `${server.url}/interviews`,
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
  await phone.pressButton(CONFIRM_LABEL);
  await expect(phone.getText(/couldn't confirm/)).toBeVisible();
  server.clock.advanceSeconds(601);

  await phone.pressButton(CONFIRM_LABEL);

  await expect(phone.getText('Chat unlocked')).toBeVisible();
  expect(await getBalance(server.pool, seeker.id, fair.id)).toBe(400);
});

test('a list of 1,000 candidates mounts only the rows near the screen', async ({
  server,
  openPhone,
}) => {
  const { exhibit, recruiter } = await createBooth(server);
  await createCandidateBatch(server, exhibit, 1000);
  const phone = await openPhone({ user: recruiter });
  await phone.openTab('Candidates');
  const rowNames = phone.page.getByText(/^Candidate \d+$/);
  await rowNames.first().hover();

  await expect(async () => {
    await phone.page.mouse.wheel(0, 20_000);
    expect(await phone.getText('Candidate 1').count()).toBe(1);
  }).toPass({ intervals: [100], timeout: 90_000 });

  expect(await rowNames.count()).toBeLessThan(40);
});
