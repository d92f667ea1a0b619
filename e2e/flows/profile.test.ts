import { createUser } from '../../server/test/fixtures/users.ts';
import type { Phone } from '../support/phone.ts';
import { expect, test } from '../support/test.ts';

async function selectChoice(phone: Phone, field: string, name: string): Promise<void> {
  await phone.pressButton(`${field}: Choose`);
  await phone.page.getByRole('radio', { name, exact: true }).click();
}

async function selectChoices(phone: Phone, field: string, names: string[]): Promise<void> {
  await phone.pressButton(`${field}: Choose`);
  for (const name of names) await phone.page.getByRole('checkbox', { name, exact: true }).click();
  await phone.pressButton('Done');
}

test('a new seeker goes from Welcome through Profile setup to Home', async ({
  server,
  openPhone,
}) => {
  const email = 'haruka@example.test';
  const phone = await openPhone();
  await phone.getField('E-mail address').fill(email);
  await phone.pressButton('Send me a sign-in code');
  await expect(phone.getField('Sign-in code')).toBeVisible();
  const { body: mailbox } = await server.api.get(`/dev/mailbox?email=${email}`);
  await phone.getField('Sign-in code').fill(mailbox.items[0].text.match(/[0-9]{6}/)[0]);

  await phone.getField('Name').fill('髙﨑 遥');
  await phone.getField('Name in kana').fill('たかさき はるか');
  await selectChoice(phone, 'Birth year', '1995');
  await selectChoice(phone, 'Prefecture', 'Aichi');
  await selectChoice(phone, 'Current job type', 'Quality control');
  await phone.getField('Years of experience').fill('６');
  await phone.getField('Skills').fill('Process audits');
  await selectChoices(phone, 'Desired job types', ['Mechanical engineering']);
  await selectChoices(phone, 'Desired work areas', ['Aichi', 'Gifu']);
  await phone.pressButton('Save and continue');

  await expect(phone.getText('No fairs are scheduled yet.')).toBeVisible();
  await expect(phone.getText('髙﨑 遥')).toBeVisible();
});

test('submitting scrolls to the first invalid field', async ({ server, openPhone }) => {
  const phone = await openPhone({ user: await createUser(server, 'seeker') });
  await phone.getField('Education').fill('B.Eng.');
  await expect(phone.getField('Name')).not.toBeInViewport();

  await phone.pressButton('Save and continue');

  await expect(phone.getText('Enter your name.')).toBeInViewport();
});
