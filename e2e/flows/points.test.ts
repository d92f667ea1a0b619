import {
  createExitScenario,
  exitFair,
  getExitState,
  getRedemptions,
  meetCompany,
} from '../../server/test/fixtures/gifts.ts';
import { chooseGifts, openManualExit, scanExitCode, selectBrands } from '../support/exit.ts';
import { expect, test } from '../support/test.ts';

test('records an exit with zero units', async ({ server, openPhone }) => {
  const scenario = await createExitScenario(server, 300);
  const seekerPhone = await openPhone({ user: scenario.seeker });
  const staffPhone = await openPhone({ user: scenario.staff });

  await seekerPhone.openTab('Points');
  await seekerPhone.pressButton('Leave the fair');
  await expect(seekerPhone.getText('No gift this time')).toBeVisible();
  await scanExitCode(staffPhone, seekerPhone);
  await staffPhone.pressButton('Record exit');

  await expect(staffPhone.getText('Exit recorded')).toBeVisible();
  await expect(seekerPhone.getText('Your exit was recorded at 11:00.')).toBeVisible();
  expect(await getExitState(scenario)).toMatchObject({
    balance: 300,
    request: { status: 'confirmed' },
  });
});

test('delivers the code by a retry after a provider failure', async ({ server, openPhone }) => {
  const scenario = await createExitScenario(server, 500);
  const seekerPhone = await openPhone({ user: scenario.seeker });
  const staffPhone = await openPhone({ user: scenario.staff });
  await chooseGifts(seekerPhone, ['Kiso Pay']);
  await scanExitCode(staffPhone, seekerPhone);

  server.giftProvider.isFailing = true;
  await staffPhone.pressButton('Issue');
  await expect(staffPhone.getText('Gifts pending')).toBeVisible();
  await expect(seekerPhone.getText('Your gift is on its way')).toBeVisible();

  server.giftProvider.isFailing = false;
  await staffPhone.pressButton('Next attendee');
  await staffPhone.openTab('Gifts');
  await expect(staffPhone.getText('The gift provider reported an error')).toBeVisible();
  await staffPhone.pressButton('Retry');

  await expect(staffPhone.getText('Nothing is pending')).toBeVisible();
  const [{ codes }] = await getRedemptions(scenario);
  await expect(seekerPhone.getText(codes[0])).toBeVisible();
});

test('asks for a new choice after an interview changed the units', async ({
  server,
  openPhone,
}) => {
  const scenario = await createExitScenario(server, 900);
  const seekerPhone = await openPhone({ user: scenario.seeker });
  const staffPhone = await openPhone({ user: scenario.staff });
  await chooseGifts(seekerPhone, ['Kiso Pay']);
  await scanExitCode(staffPhone, seekerPhone);
  await expect(staffPhone.getButton('Issue')).toBeVisible();

  await meetCompany(server, scenario.seeker, scenario.fair);
  await staffPhone.pressButton('Issue');

  await expect(staffPhone.getText('Selection outdated')).toBeVisible();
  await expect(seekerPhone.getText(/Please choose again/)).toBeVisible();
  await expect(seekerPhone.getText('2 gifts')).toBeVisible();
});

test('issues gifts from Attendees for an attendee without a phone', async ({
  server,
  openPhone,
}) => {
  const scenario = await createExitScenario(server, 500);
  const staffPhone = await openPhone({ user: scenario.staff });

  await openManualExit(staffPhone);
  await selectBrands(staffPhone, ['Kiso Pay']);
  await staffPhone.pressButton('Issue');

  await expect(staffPhone.getText('Gifts issued')).toBeVisible();
  expect(await getRedemptions(scenario)).toMatchObject([{ codes: [expect.any(String)] }]);
});

test('shows a gift code offline after a restart', async ({ server, openPhone }) => {
  const scenario = await createExitScenario(server, 500);
  await exitFair(scenario);
  const [{ codes }] = await getRedemptions(scenario);
  const phone = await openPhone({ user: scenario.seeker });
  await phone.openTab('Points');
  await expect(phone.getText(codes[0])).toBeVisible();

  await phone.setOffline(true);
  await phone.restartApp(codes[0]);
  await phone.openTab('Points');

  await expect(phone.getText(codes[0])).toBeVisible();
});

test('issues a second gift to a seeker who returns after an exit', async ({
  server,
  openPhone,
}) => {
  const scenario = await createExitScenario(server, 900);
  await exitFair(scenario);
  const seekerPhone = await openPhone({ user: scenario.seeker });
  const staffPhone = await openPhone({ user: scenario.staff });
  await meetCompany(server, scenario.seeker, scenario.fair);

  await chooseGifts(seekerPhone, ['Kiso Pay']);
  await scanExitCode(staffPhone, seekerPhone);
  await staffPhone.pressButton('Issue');

  await expect(seekerPhone.getText('Enjoy your gift')).toBeVisible();
  expect(await getRedemptions(scenario)).toMatchObject([
    { status: 'issued' },
    { status: 'issued' },
  ]);
});
