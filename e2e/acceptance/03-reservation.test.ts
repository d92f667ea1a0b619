import { createFair } from '../../server/test/fixtures/fairs.ts';
import { createSeeker } from '../../server/test/fixtures/users.ts';
import { expect, test } from '../support/test.ts';

test('Acceptance check 3: Reservation', async ({ server, openPhone }) => {
  const fair = await createFair(server);
  const seeker = await createSeeker(server);
  const phone = await openPhone({ user: seeker });

  await phone.getText(fair.venueName).click();
  await phone.pressButton('Reserve');
  await phone.getField('Questions for the staff').fill('Is there a cloakroom?');
  await phone.pressButton('Confirm reservation');
  const code = await phone.readQrCode();

  const { body: fairs } = await seeker.api.get('/fairs');
  const { body: checkInToken } = await seeker.api.get(`/fairs/${fair.id}/check-in-token`);
  expect(fairs.items[0].reservation).toMatchObject({
    status: 'reserved',
    note: 'Is there a cloakroom?',
  });
  expect(code.text).toBe(checkInToken.token);
});
