import { createInterviewChat, createMessage } from '../../server/test/fixtures/conversations.ts';
import { createSeeker, createStaff } from '../../server/test/fixtures/users.ts';
import type { TestServer } from '../../server/test/testServer.ts';
import type { Phone, PhoneOptions } from '../support/phone.ts';
import { signInWithCode, signOut } from '../support/session.ts';
import { expect, test } from '../support/test.ts';

const RECEIVED_TEXT = 'Your plant tour is on Friday';
const UNSENT_TEXT = 'Please keep this from my employer';

function readStorage({ page }: Phone): Promise<string> {
  return page.evaluate(() => JSON.stringify(sessionStorage));
}

/** A seeker with a cached chat and an unsent message signs out offline, and another signs in. */
async function switchUsers(
  server: TestServer,
  openPhone: (options: PhoneOptions) => Promise<Phone>,
) {
  const { seeker, recruiter, company, conversationId } = await createInterviewChat(server);
  await createMessage(server, recruiter, conversationId, RECEIVED_TEXT);
  await seeker.api.put('/me/push-token', { pushToken: 'push-token', platform: 'ios' });
  const phone = await openPhone({ user: seeker });
  await phone.openTab('Messages');
  await phone.getText(company.name).click();
  await expect.poll(() => readStorage(phone)).toContain(RECEIVED_TEXT);

  await phone.setOffline(true);
  await phone.getField('Write a message').fill(UNSENT_TEXT);
  await phone.pressButton('Send');
  await expect(phone.getText(/Not sent yet/)).toBeVisible();
  await phone.pressButton('Back');
  await phone.openTab('Home');
  await signOut(phone, 'Discard and sign out');

  await phone.setOffline(false);
  const nextSeeker = await createSeeker(server, { name: 'Ren Takahashi' });
  await signInWithCode(server, phone, nextSeeker.email);
  await phone.pressButton('Not now');
  await phone.openTab('Messages');
  await expect(phone.getText('No conversations yet.')).toBeVisible();
  return { phone, previousSeeker: seeker, nextSeeker };
}

test("shows and stores nothing of the phone's previous user", async ({ server, openPhone }) => {
  const { phone, previousSeeker, nextSeeker } = await switchUsers(server, openPhone);
  await expect.poll(() => readStorage(phone)).toContain(nextSeeker.email);

  const content = (await phone.page.content()) + (await readStorage(phone));

  const { email, token, profile } = previousSeeker;
  const previousTexts = [email, token, profile.name, RECEIVED_TEXT, UNSENT_TEXT];
  expect(previousTexts.filter((text) => content.includes(text))).toEqual([]);
});

test("sends and pushes nothing of the phone's previous user", async ({ server, openPhone }) => {
  const { previousSeeker } = await switchUsers(server, openPhone);

  await expect.poll(async () => (await previousSeeker.api.get('/me')).status).toBe(401);
  const { rows } = await server.pool.query(
    `SELECT array(SELECT body FROM messages) AS bodies,
       (SELECT push_token FROM notification_prefs WHERE user_id = $1) AS "pushToken"`,
    [previousSeeker.id],
  );
  expect(rows).toEqual([{ bodies: [RECEIVED_TEXT], pushToken: null }]);
});

test('deletes the account, which the company sees at once', async ({ server, openPhone }) => {
  const { seeker, recruiter } = await createInterviewChat(server);
  const recruiterPhone = await openPhone({ user: recruiter });
  await recruiterPhone.openTab('Messages');
  await expect(recruiterPhone.getText(seeker.profile.name)).toBeVisible();
  const phone = await openPhone({ user: seeker });

  await phone.pressButton('Account');
  await phone.pressButton('Delete account');
  await phone.pressButton('Delete my account');
  await phone.pressButton('Delete for good');

  await expect(phone.getText('Your account has been deleted')).toBeVisible();
  await expect(phone.getField('E-mail address')).toBeVisible();
  await expect(recruiterPhone.getText('Deleted account')).toBeVisible();
  await expect.poll(() => readStorage(phone)).not.toContain(seeker.email);
});

test('keeps the chosen theme after a restart', async ({ server, openPhone }) => {
  const phone = await openPhone({ user: await createStaff(server), colorScheme: 'light' });
  const heading = phone.page.getByRole('heading', { name: 'Account' });
  await phone.pressButton('Account');
  await expect(heading).toHaveCSS('color', 'rgb(28, 25, 23)');

  await phone.page.getByRole('radio', { name: 'Dark' }).click();
  await phone.restartApp();

  await phone.pressButton('Account');
  await expect(heading).toHaveCSS('color', 'rgb(250, 250, 249)');
});

test('switches the language of the app and of the server', async ({ server, openPhone }) => {
  const user = await createStaff(server);
  const phone = await openPhone({ user });
  await phone.pressButton('Account');

  await phone.pressButton(/^Language/);
  await phone.page.getByRole('radio', { name: '日本語' }).click();

  await expect(phone.getText('通知設定')).toBeVisible();
  await expect.poll(async () => (await user.api.get('/me')).body.language).toBe('ja');
});
