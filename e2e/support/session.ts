import { expect } from '@playwright/test';
import type { TestServer } from '../../server/test/testServer.ts';
import type { Phone } from './phone.ts';

/** Signs in from Welcome with the code that the server mails. */
export async function signInWithCode(server: TestServer, phone: Phone, email: string) {
  await phone.getField('E-mail address').fill(email);
  await phone.pressButton('Send me a sign-in code');
  await expect(phone.getField('Sign-in code')).toBeVisible();
  const [mail] = server.mailbox.listMails(email);
  await phone.getField('Sign-in code').fill(mail?.text.match(/\d{6}/)?.[0] ?? '');
}

/** Signs out from a tab whose header has the Account button. */
export async function signOut(phone: Phone, confirmLabel = 'Yes, sign out'): Promise<void> {
  await phone.pressButton('Account');
  await phone.pressButton('Sign out');
  await phone.pressButton(confirmLabel);
  await expect(phone.getField('E-mail address')).toBeVisible();
}
