import { captureScreen, SMALL_DARK_JAPANESE, stallRequests } from '../support/screenshots.ts';
import { test } from '../support/test.ts';

test('sign-in', async ({ openPhone }) => {
  const phone = await openPhone();
  await captureScreen(phone, 'welcome', phone.getField('E-mail address'));

  await phone.getField('E-mail address').fill('haruka@example');
  await phone.pressButton('Send me a sign-in code');
  await captureScreen(phone, 'welcome-error', phone.getText(/doesn't look like/));

  await phone.getField('E-mail address').fill('haruka@example.test');
  await phone.setOffline(true);
  await phone.pressButton('Send me a sign-in code');
  await captureScreen(phone, 'welcome-offline', phone.getText(/can't reach the server/));

  await phone.setOffline(false);
  await phone.pressButton('Send me a sign-in code');
  await captureScreen(phone, 'sign-in-code', phone.getField('Sign-in code'));

  await phone.getField('Sign-in code').fill('000000');
  await captureScreen(phone, 'sign-in-code-error', phone.getText(/invalid or expired/));

  await phone.setOffline(true);
  await phone.pressButton('Sign in');
  await captureScreen(phone, 'sign-in-code-offline', phone.getText(/can't reach the server/));

  await phone.setOffline(false);
  await stallRequests(phone, /^\/auth\/code\/verify$/);
  await phone.pressButton('Sign in');
  await captureScreen(phone, 'sign-in-code-loading', phone.page.getByRole('progressbar'));
});

test('sign-in in dark Japanese', async ({ openPhone }) => {
  const phone = await openPhone(SMALL_DARK_JAPANESE);
  await captureScreen(phone, 'welcome-ja', phone.getField('メールアドレス'));

  await phone.getField('メールアドレス').fill('haruka.mizuno.kisogawa@mail.example.test');
  await phone.pressButton('認証コードを送る');
  await captureScreen(phone, 'sign-in-code-ja', phone.getField('認証コード'));
});
