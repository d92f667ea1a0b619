import { createStaff } from '../../server/test/fixtures/users.ts';
import { signInWithCode, signOut } from '../support/session.ts';
import { expect, test } from '../support/test.ts';
import { addVirtualAuthenticator } from '../support/virtualAuthenticator.ts';

test('signs in with the passkey that was offered after a code', async ({ server, openPhone }) => {
  const staff = await createStaff(server);
  const phone = await openPhone({ showsOffers: true, beforeLoad: addVirtualAuthenticator });
  await signInWithCode(server, phone, staff.email);
  await phone.pressButton('Add a passkey');
  await expect(phone.getText('Passkey added')).toBeVisible();
  await signOut(phone);

  await phone.pressButton('Use a passkey');

  await phone.pressButton('Account');
  await expect(phone.getText(staff.email)).toBeVisible();
});

test('refuses a passkey that was removed in Account', async ({ server, openPhone }) => {
  const user = await createStaff(server);
  const phone = await openPhone({ user, beforeLoad: addVirtualAuthenticator });
  await phone.pressButton('Account');
  await phone.pressButton(/^Passkeys/);
  await phone.pressButton('Add a passkey');
  await phone.pressButton('Remove Passkey');
  await phone.pressButton('Remove passkey');
  await expect(phone.getText('No passkeys yet')).toBeVisible();
  await phone.restartApp();
  await signOut(phone);

  await phone.pressButton('Use a passkey');

  await expect(phone.getText(/That passkey didn't work/)).toBeVisible();
});
