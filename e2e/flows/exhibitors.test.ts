import { seedDatabase } from '../../server/dev/seed/seedDatabase.ts';
import { createExhibitors } from '../../server/test/fixtures/exhibitors.ts';
import { createFair, createReservation } from '../../server/test/fixtures/fairs.ts';
import { createSeeker } from '../../server/test/fixtures/users.ts';
import type { TestServer } from '../../server/test/testServer.ts';
import type { Phone, PhoneOptions } from '../support/phone.ts';
import { expect, test } from '../support/test.ts';

async function openExhibitors(
  server: TestServer,
  openPhone: (options: PhoneOptions) => Promise<Phone>,
): Promise<Phone> {
  const phone = await openPhone({ user: await createSeeker(server) });
  await phone.openTab('Exhibitors');
  return phone;
}

function getHearts(phone: Phone, name: string | RegExp = /^Save /) {
  return phone.page.getByRole('switch', { name });
}

async function toggleFilter(phone: Phone, name: string | RegExp): Promise<void> {
  await phone.page.getByRole('checkbox', { name }).click();
}

test('search and filters narrow the list, and one tap clears both', async ({
  server,
  openPhone,
}) => {
  await seedDatabase(server);
  const phone = await openExhibitors(server, openPhone);

  await phone.getField('Search by name').pressSequentially('とよ');
  await expect(phone.getText('2 of 40')).toBeVisible();
  await phone.pressButton('Industry');
  await toggleFilter(phone, /^Food/);
  await phone.pressButton('Show 1 company');
  await expect(phone.getText('豊浜水産株式会社')).toBeVisible();
  await expect(getHearts(phone)).toHaveCount(1);

  await phone.pressButton('Clear all');
  await expect(phone.getText('All companies')).toBeVisible();
  await expect(phone.getField('Search by name')).toHaveValue('');
});

test("a saved company and its note reach the seeker's other phone", async ({
  server,
  openPhone,
}) => {
  await seedDatabase(server);
  const user = await createSeeker(server);
  const phone = await openPhone({ user });
  await phone.openTab('Exhibitors');

  await getHearts(phone, 'Save 株式会社豊川精機製作所').click();
  await phone.getButton(/Kisogawa Precision/).click();
  await phone.pressButton(/Add a private note/);
  await phone.getField('Your private note').fill('Ask about night shifts');
  await phone.pressButton('Save note');
  await expect(phone.getButton('Want to hear more')).toBeVisible();

  const otherPhone = await openPhone({ user });
  await otherPhone.openTab('Exhibitors');
  await toggleFilter(otherPhone, 'Saved');
  await expect(otherPhone.getText('2 of 40')).toBeVisible();
  await expect(otherPhone.getButton(/Manufacturing.*Ask about night shifts/)).toBeVisible();
});

test('the switcher shows the exhibitors of another fair', async ({ server, openPhone }) => {
  await seedDatabase(server);
  const phone = await openExhibitors(server, openPhone);

  await phone.pressButton(/^Switch fair/);
  await phone.page.getByRole('radio').last().click();

  await expect(phone.getText(/about two weeks before the fair/)).toBeVisible();
});

test('search, filters and details work offline after a restart', async ({ server, openPhone }) => {
  const user = await createSeeker(server);
  const fair = await createFair(server);
  await createReservation(server, user, fair);
  await createExhibitors(server, fair, 30);
  const phone = await openPhone({ user });
  await phone.openTab('Exhibitors');
  await expect(phone.getText('All companies')).toBeVisible();

  await phone.setOffline(true);
  await phone.restartApp('Seki Blade Works');
  await phone.openTab('Exhibitors');
  await toggleFilter(phone, 'Local head office');
  await phone.getField('Search by name').fill('ｾｷ');
  await phone.getText(/^Seki Blade Works/).click();

  await expect(phone.getText('Head office in Seki, Gifu')).toBeVisible();
  await expect(phone.getText('¥4.2M–6.0M a year').first()).toBeVisible();
});

test('a list of 250 exhibitors mounts only the rows near the screen', async ({
  server,
  openPhone,
}) => {
  await createExhibitors(server, await createFair(server), 250);
  const phone = await openExhibitors(server, openPhone);
  await phone.pressButton(/^Sort by/);
  await phone.page.getByRole('radio', { name: 'Booth number' }).click();
  await phone.getText('Booth A-1').hover();

  await expect(async () => {
    await phone.page.mouse.wheel(0, 20_000);
    await expect(phone.getText('Booth A-250')).toBeInViewport({ timeout: 1000 });
  }).toPass();

  expect(await getHearts(phone).count()).toBeLessThan(25);
});

test('fast typing and deleting in a list of 250 ends with the right results', async ({
  server,
  openPhone,
}) => {
  await createExhibitors(server, await createFair(server), 250);
  const phone = await openExhibitors(server, openPhone);
  const searchField = phone.getField('Search by name');

  for (const text of ['kisogawa', 'nagara xyz', 'seto ceramics']) {
    await searchField.pressSequentially(text, { delay: 15 });
    for (const key of Array(text.length).fill('Backspace')) await searchField.press(key);
  }
  await searchField.pressSequentially('isewan');

  await expect(phone.getText('7 of 250')).toBeVisible();
});

test("Home's saved count opens the saved companies, whatever was searched before", async ({
  server,
  openPhone,
}) => {
  await seedDatabase(server);
  const phone = await openExhibitors(server, openPhone);
  await getHearts(phone, 'Save Kisogawa Precision').click();
  await phone.getField('Search by name').fill('nagara');

  await phone.openTab('Home');
  await phone.pressButton(/^1 saved/);

  await expect(phone.getField('Search by name')).toHaveValue('');
  await expect(getHearts(phone)).toHaveCount(1);
  await expect(getHearts(phone, 'Save Kisogawa Precision')).toBeChecked();
});

test('a filter that is set far down the list shows its first result', async ({
  server,
  openPhone,
}) => {
  await seedDatabase(server);
  const phone = await openExhibitors(server, openPhone);
  await getHearts(phone, 'Save Kisogawa Precision').hover();
  await phone.page.mouse.wheel(0, 4000);
  await expect(phone.getField('Search by name')).not.toBeInViewport();

  await phone.pressButton('Filters');
  await toggleFilter(phone, /^Matches me Hiring/);
  await phone.pressButton('Show 7 companies');

  await expect(phone.getText('Kisogawa Precision')).toBeInViewport();
});
