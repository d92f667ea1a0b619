import { createReception } from '../../server/test/fixtures/reception.ts';
import { expect, test } from '../support/test.ts';

test('Acceptance check 4: Valid check-in', async ({ server, openPhone }) => {
  const { seeker, staff, getState } = await createReception(server);
  const staffPhone = await openPhone({ user: staff });
  const seekerPhone = await openPhone({ user: seeker });
  await seekerPhone.pressButton('My check-in code');

  await staffPhone.scanCode((await seekerPhone.readQrCode()).text);

  await expect(staffPhone.getText('OK')).toBeVisible();
  await expect(staffPhone.getText('Haruka Mizuno')).toBeVisible();
  await expect(seekerPhone.getText('Checked in')).toBeVisible();
  await expect(seekerPhone.getText('300 points')).toBeVisible();
  expect(await getState()).toEqual({ status: 'checked_in', balance: 300 });
});
