import { getBalance } from '../../server/src/features/points/ledger.ts';
import { createBooth, createCheckedInSeeker } from '../../server/test/fixtures/interviews.ts';
import { readBoothCode, scanBoothCode } from '../support/booth.ts';
import { expect, test } from '../support/test.ts';

test('Acceptance check 7: Repeat booth scan', async ({ server, openPhone }) => {
  const { fair, recruiter } = await createBooth(server);
  const seeker = await createCheckedInSeeker(server, fair);
  const phone = await openPhone({ user: seeker });
  const code = await readBoothCode(openPhone, recruiter);
  await scanBoothCode(phone, code);
  await phone.pressButton('Send profile and earn 100 points');
  await phone.pressButton('Done');

  await scanBoothCode(phone, code);

  await expect(phone.getText('You sent your profile at booth A-04')).toBeVisible();
  expect(await getBalance(server.pool, seeker.id, fair.id)).toBe(400);
});
