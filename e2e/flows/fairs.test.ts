import { changeFairStatus } from '../../server/src/features/fairs/lifecycle.ts';
import { createCompany, createExhibit } from '../../server/test/fixtures/companies.ts';
import { createFair, createReservation } from '../../server/test/fixtures/fairs.ts';
import { createSeeker } from '../../server/test/fixtures/users.ts';
import type { TestServer } from '../../server/test/testServer.ts';
import { expect, test } from '../support/test.ts';

async function createReservedFair(server: TestServer) {
  const fair = await createFair(server);
  const seeker = await createSeeker(server);
  return { fair, seeker, reservation: await createReservation(server, seeker, fair) };
}

test('reserving after a cancellation restores the number', async ({ server, openPhone }) => {
  const { fair, seeker, reservation } = await createReservedFair(server);
  const phone = await openPhone({ user: seeker });
  await phone.getText(fair.venueName).click();
  await phone.pressButton('Cancel reservation');
  await phone.pressButton('Yes, cancel it');
  await expect(phone.getText('Not reserved')).toBeVisible();

  await phone.pressButton('Reserve');
  await phone.pressButton('Confirm reservation');
  await phone.readQrCode();
  await phone.pressButton('Back');

  await expect(phone.getText('Fair details')).toBeVisible();
  await expect(phone.getText(reservation.number)).toBeVisible();
});

test('Home is readable offline after a restart', async ({ server, openPhone }) => {
  const { fair, seeker } = await createReservedFair(server);
  const phone = await openPhone({ user: seeker });
  await expect(phone.getText(fair.venueName)).toBeVisible();

  await phone.setOffline(true);
  await phone.restartApp(fair.venueName);

  await expect(phone.getText(/You're offline/)).toBeVisible();
  await expect(phone.getText(fair.venueName)).toBeVisible();
  await expect(phone.getButton('My check-in code')).toBeVisible();
});

test('an open screen shows that its fair was cancelled', async ({ server, openPhone }) => {
  const { fair, seeker } = await createReservedFair(server);
  const phone = await openPhone({ user: seeker });
  await phone.getText(fair.venueName).click();
  await expect(phone.getButton('Cancel reservation')).toBeVisible();

  await changeFairStatus(server, fair.id, 'cancelled');

  await expect(phone.getText(/cancelled, and so has your reservation/)).toBeVisible();
});

test("Copy address puts the venue's address on the clipboard", async ({ server, openPhone }) => {
  const { fair, seeker } = await createReservedFair(server);
  const phone = await openPhone({ user: seeker });
  await phone.getText(fair.venueName).click();

  await phone.pressButton('Copy address');

  await expect(phone.getText('Address copied')).toBeVisible();
  expect(await phone.page.evaluate(() => navigator.clipboard.readText())).toBe(fair.venueAddress);
});

test("the Exhibitors link opens that fair's list", async ({ server, openPhone }) => {
  const { seeker } = await createReservedFair(server);
  const laterFair = await createFair(server, { date: '2027-01-30', venueName: 'Gifu Hall' });
  const company = await createCompany(server);
  await createExhibit(server, company, laterFair);
  const phone = await openPhone({ user: seeker });
  await phone.getText(laterFair.venueName).click();

  await phone.pressButton(/^Exhibitors/);

  await expect(phone.getText(company.name)).toBeVisible();
});

test("Home's points tile opens the Points tab", async ({ server, openPhone }) => {
  const { seeker } = await createReservedFair(server);
  const phone = await openPhone({ user: seeker });

  await phone.getText('0 points').click();

  await expect(phone.page.getByRole('tab', { name: 'Points', selected: true })).toBeVisible();
});
