import { createSeeker, createUser } from '../../server/test/fixtures/users.ts';
import { JAPANESE_PROFILE } from '../support/booth.ts';
import { captureScreen, failRequests, SMALL_DARK_JAPANESE } from '../support/screenshots.ts';
import { test } from '../support/test.ts';

test('Profile setup', async ({ server, openPhone }) => {
  const phone = await openPhone({ user: await createUser(server, 'seeker') });
  await captureScreen(phone, 'profile-setup', phone.getField('Name'));

  await phone.pressButton('Birth year: Choose');
  await captureScreen(phone, 'profile-birth-year-sheet', phone.getText('1990s'));
  await phone.page.getByRole('radio', { name: '1995' }).click();

  await phone.getField('Name').fill('Haruka Mizuno');
  await phone.getField('Name in kana').fill('水野 遥');
  await phone.pressButton('Save and continue');
  await captureScreen(phone, 'profile-setup-invalid', phone.getText(/fields need your attention/));
});

test('Profile edit', async ({ server, openPhone }) => {
  const phone = await openPhone({ user: await createSeeker(server) });
  await phone.pressButton('Account');
  await phone.pressButton(/Edit profile/);
  await captureScreen(phone, 'profile-edit', phone.getField('Name'));

  await phone.pressButton(/^Desired work areas/);
  await captureScreen(phone, 'profile-areas-sheet', phone.getText('Tokai'));
  await phone.pressButton('Done');

  await failRequests(phone, /^\/me\/profile$/);
  await phone.pressButton('Save');
  await captureScreen(phone, 'profile-edit-error', phone.getText(/Something went wrong/));

  await phone.setOffline(true);
  await phone.pressButton('Save');
  await captureScreen(phone, 'profile-edit-offline', phone.getText(/can't reach the server/));
});

test('Profile setup in dark Japanese', async ({ server, openPhone }) => {
  const user = await createUser(server, 'seeker');
  const phone = await openPhone({ ...SMALL_DARK_JAPANESE, user });
  await phone.getField('氏名').fill('勅使河原 真理絵');
  await captureScreen(phone, 'profile-setup-ja', phone.getField('氏名'));

  await phone.pressButton(/^希望職種/);
  await phone.page.getByRole('checkbox').first().click();
  await captureScreen(phone, 'profile-job-types-sheet-ja', phone.getText('営業・事務'));
});

test('Profile edit in dark Japanese', async ({ server, openPhone }) => {
  const user = await createSeeker(server, JAPANESE_PROFILE);
  const phone = await openPhone({ ...SMALL_DARK_JAPANESE, user });
  await phone.pressButton('アカウント');
  await phone.pressButton('プロフィールを編集');
  await captureScreen(phone, 'profile-edit-ja', phone.getField('氏名'));
});
