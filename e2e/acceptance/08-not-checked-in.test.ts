import { createReservation } from '../../server/test/fixtures/fairs.ts';
import { createBooth } from '../../server/test/fixtures/interviews.ts';
import { createSeeker } from '../../server/test/fixtures/users.ts';
import { readBoothCode, scanBoothCode } from '../support/booth.ts';
import { expect, test } from '../support/test.ts';

test('Acceptance check 8: Not checked in', async ({ server, openPhone }) => {
  const { fair, recruiter } = await createBooth(server);
  const seeker = await createSeeker(server);
  await createReservation(server, seeker, fair);
  const phone = await openPhone({ user: seeker });

  await scanBoothCode(phone, await readBoothCode(openPhone, recruiter));

  await expect(phone.getText('Check in first')).toBeVisible();
  expect((await server.pool.query('SELECT FROM interviews')).rowCount).toBe(0);

  await phone.pressButton('My check-in code');
  await expect(phone.page.getByRole('img', { name: 'QR code' })).toBeVisible();
});
