import { createBooth, createCheckedInSeeker } from '../../server/test/fixtures/interviews.ts';
import { readBoothCode, scanBoothCode } from '../support/booth.ts';
import { expect, test } from '../support/test.ts';

test('Acceptance check 6: Booth scan', async ({ server, openPhone }) => {
  const { fair, recruiter } = await createBooth(server);
  const seeker = await createCheckedInSeeker(server, fair);
  const phone = await openPhone({ user: seeker });

  await scanBoothCode(phone, await readBoothCode(openPhone, recruiter));
  await expect(phone.getText(seeker.profile.skills)).toBeVisible();
  await phone.pressButton('Send profile and earn 100 points');

  await expect(phone.getText('Chat unlocked')).toBeVisible();
  await expect(phone.getText('400 points')).toBeVisible();
  const { rows } = await server.pool.query('SELECT profile_snapshot FROM interviews');
  expect(rows).toEqual([{ profile_snapshot: seeker.profile }]);

  await phone.pressButton('Done');
  await phone.openTab('Messages');
  await expect(phone.getButton(/Kisogawa Precision/)).toBeVisible();
});
