import { createCompany } from '../../server/test/fixtures/companies.ts';
import { createExitScenario, exitFair } from '../../server/test/fixtures/gifts.ts';
import { createRecruiter, createSeeker, createUser } from '../../server/test/fixtures/users.ts';
import { registerPasskey, signInWithPasskey } from '../../server/test/softwareAuthenticator.ts';
import type { Phone } from '../support/phone.ts';
import {
  captureScreen,
  failRequests,
  SMALL_DARK_JAPANESE,
  stallRequests,
} from '../support/screenshots.ts';
import { expect, test } from '../support/test.ts';
import { addVirtualAuthenticator } from '../support/virtualAuthenticator.ts';

const JAPANESE_PROFILE = { name: '勅使河原 さくら子', nameKana: 'テシガワラ サクラコ' };
const LONG_EMAIL = 'sakurako.teshigawara.1995@mail.example.test';

async function captureScreenEnd(phone: Phone, name: string, lastText: string | RegExp) {
  await phone.getText(lastText).evaluate((element) => element.scrollIntoView());
  await captureScreen(phone, name, phone.getText(lastText));
}

/** Makes the Passkeys screen throw while it renders. */
async function corruptPasskeyList({ page }: Phone): Promise<void> {
  await page.route('**/me/passkeys', async (route) =>
    route.fulfill({ response: await route.fetch(), json: { items: null } }),
  );
}

test('account and deletion', async ({ server, openPhone }) => {
  const scenario = await createExitScenario(server, 1100);
  await exitFair(scenario);
  await server.pool.query("UPDATE users SET email = 'haruka@example.test' WHERE role = 'seeker'");
  const phone = await openPhone({ user: scenario.seeker });

  await phone.pressButton('Account');
  await captureScreen(phone, 'account', phone.getText('Terms of use'));
  await phone.setOffline(true);
  await captureScreen(phone, 'account-offline', phone.getText(/You're offline/));

  await phone.setOffline(false);
  await phone.pressButton(/^Language/);
  await captureScreen(phone, 'account-language', phone.getText('日本語'));
  await phone.page.getByRole('radio', { name: 'Same as the phone' }).click();
  await captureScreenEnd(phone, 'account-end', /^Meguri/);
  await phone.pressButton('Sign out');
  await captureScreen(phone, 'account-sign-out', phone.getButton('Yes, sign out'));
  await phone.pressButton('Cancel');

  await phone.pressButton('Delete account');
  await captureScreen(phone, 'delete-account', phone.getText('Gift codes'));
  await phone.setOffline(true);
  await captureScreenEnd(phone, 'delete-account-offline', 'Delete my account');
  await phone.pressButton('Delete my account');
  await captureScreen(phone, 'delete-account-confirm', phone.getButton('Delete for good'));
  await phone.pressButton('Delete for good');
  await captureScreen(phone, 'delete-account-error', phone.getText(/can't reach the server/));
});

test('account of a recruiter', async ({ server, openPhone }) => {
  const user = await createRecruiter(server, await createCompany(server), {
    email: 'kato@example.test',
  });
  const phone = await openPhone({ user });
  await stallRequests(phone, /^\/organizer$/);
  await phone.pressButton('Account');
  await captureScreen(phone, 'account-recruiter-loading', phone.getText('Recruiter'));
});

test('account without a profile', async ({ server, openPhone }) => {
  const phone = await openPhone({ user: await createUser(server, 'seeker') });
  await failRequests(phone, /^\/organizer$/);
  await phone.pressButton('Account');
  await captureScreen(phone, 'account-error', phone.getButton(/^Retry/));
});

test('passkeys', async ({ server, openPhone }) => {
  const user = await createSeeker(server);
  const phone = await openPhone({ user, showsOffers: true, beforeLoad: addVirtualAuthenticator });
  await captureScreen(phone, 'passkey-offer', phone.getButton('Add a passkey'));
  await phone.page.getByRole('dialog').getByRole('button', { name: 'Not now' }).click();

  await phone.pressButton('Account');
  await phone.pressButton(/^Passkeys/);
  await captureScreen(phone, 'passkeys-empty', phone.getText('No passkeys yet'));

  await signInWithPasskey(server, await registerPasskey(server, user));
  await phone.pressButton('Add a passkey');
  await captureScreen(phone, 'passkeys-added', phone.getText('Passkey added'));
  await expect(phone.getText('Passkey added')).not.toBeInViewport();
  await captureScreen(phone, 'passkeys', phone.getText('iCloud Keychain'));
  await phone.pressButton('Add a passkey');
  await captureScreen(phone, 'passkeys-duplicate', phone.getText(/already has a passkey/));
  await phone.setOffline(true);
  await captureScreen(phone, 'passkeys-offline', phone.getText(/You're offline/));
  await phone.pressButton('Remove iCloud Keychain');
  await captureScreen(phone, 'passkeys-removal', phone.getButton('Remove passkey'));
});

for (const { name, beforeLoad, landmark } of [
  {
    name: 'passkeys-loading',
    beforeLoad: (phone: Phone) => stallRequests(phone, /^\/me\/passkeys$/),
    landmark: 'Sign in without a code',
  },
  {
    name: 'passkeys-error',
    beforeLoad: (phone: Phone) => failRequests(phone, /^\/me\/passkeys$/),
    landmark: "That didn't load",
  },
  { name: 'crash', beforeLoad: corruptPasskeyList, landmark: 'Something went wrong' },
]) {
  test(name, async ({ server, openPhone }) => {
    const phone = await openPhone({ user: await createSeeker(server), beforeLoad });
    await phone.pressButton('Account');
    await phone.pressButton(/^Passkeys/);
    await captureScreen(phone, name, phone.getText(landmark));
  });
}

test('account in dark Japanese', async ({ server, openPhone }) => {
  const scenario = await createExitScenario(server, 1100);
  await exitFair(scenario);
  const user = scenario.seeker;
  await user.api.put('/me/profile', { ...user.profile, ...JAPANESE_PROFILE });
  await server.pool.query('UPDATE users SET email = $2 WHERE id = $1', [user.id, LONG_EMAIL]);
  await signInWithPasskey(server, await registerPasskey(server, user));
  const phone = await openPhone({ ...SMALL_DARK_JAPANESE, user, showsOffers: true });
  await captureScreen(phone, 'passkey-offer-ja', phone.getButton('パスキーを追加'));
  await phone.page.getByRole('dialog').getByRole('button', { name: '今はしない' }).click();

  await phone.pressButton('アカウント');
  await captureScreen(phone, 'account-ja', phone.getText('利用規約'));
  await captureScreenEnd(phone, 'account-theme-ja', 'テーマ');
  await phone.pressButton('アカウント削除');
  await captureScreen(phone, 'delete-account-ja', phone.getText('発行待ち'));
  await phone.pressButton('戻る');
  await phone.pressButton(/^パスキー/);
  await captureScreen(phone, 'passkeys-ja', phone.getText('iCloud Keychain'));
});

test('crash in dark Japanese', async ({ server, openPhone }) => {
  const user = await createSeeker(server);
  const phone = await openPhone({ ...SMALL_DARK_JAPANESE, user, beforeLoad: corruptPasskeyList });
  await phone.pressButton('アカウント');
  await phone.pressButton(/^パスキー/);
  await captureScreen(phone, 'crash-ja', phone.getText('問題が発生しました'));
});
