import { OutOfStockError } from '../../server/src/features/gifts/giftProvider.ts';
import {
  createExitScenario,
  exitFair,
  meetCompany,
  requestExitToken,
} from '../../server/test/fixtures/gifts.ts';
import { openManualExit, selectBrands } from '../support/exit.ts';
import { captureScreen, failRequests, stallRequests } from '../support/screenshots.ts';
import { test } from '../support/test.ts';
import { createVisit, ENGLISH } from '../support/visit.ts';

test('exit scanner refusals and failures', async ({ server, openPhone }) => {
  const scenario = await createExitScenario(server, 900);
  const expiredToken = await requestExitToken(scenario, [scenario.brand.id]);
  server.clock.advanceSeconds(601);
  const outdatedToken = await requestExitToken(scenario, [scenario.brand.id]);
  await meetCompany(server, scenario.seeker, scenario.fair);
  const phone = await openPhone({ user: scenario.staff });
  await phone.openTab('Exit');
  await phone.getText(/attendee's exit code$/).waitFor();

  await phone.scanCode(expiredToken);
  await captureScreen(phone, 'exit-scanner-expired', phone.getText('Code expired'));

  await phone.pressButton('Scan again');
  await phone.scanCode(outdatedToken);
  await captureScreen(phone, 'exit-scanner-outdated', phone.getText('Selection outdated'));

  await phone.pressButton('Scan again');
  await phone.setOffline(true);
  await phone.scanCode('UNSENT');
  await captureScreen(phone, 'exit-scanner-offline', phone.getText('No connection'));

  await phone.setOffline(false);
  await failRequests(phone, /preview$/);
  await phone.pressButton('Retry');
  await captureScreen(phone, 'exit-scanner-error', phone.getText('Scan failed'));

  await stallRequests(phone, /preview$/);
  await phone.pressButton('Retry');
  await captureScreen(phone, 'exit-scanner-loading', phone.getText('Checking…'));
});

test('gifts and manual exit', async ({ server, openPhone }) => {
  const visit = await createVisit(server, ENGLISH);
  const { fair } = visit;
  const phone = await openPhone({ user: visit.staff });
  await openManualExit(phone);
  await selectBrands(phone, ['Kiso Pay']);
  await captureScreen(phone, 'manual-exit', phone.getButton('Issue'));
  await phone.setOffline(true);
  await phone.pressButton('Issue');
  await captureScreen(phone, 'manual-exit-offline', phone.getText(/^No answer yet/));
  await phone.setOffline(false);
  await phone.pressButton('Issue');
  await captureScreen(phone, 'manual-exit-issued', phone.getText('Gifts issued'));

  for (const [index, brand] of visit.otherBrands.entries()) {
    await exitFair(await createExitScenario(server, 500 * (index + 1), { fair, brand }));
  }
  await phone.restartApp();
  await phone.openTab('Gifts');
  await captureScreen(phone, 'gifts-empty', phone.getText('Exits recorded'));

  server.giftProvider.issue = () => Promise.reject(new OutOfStockError(visit.brand.id));
  await exitFair(await createExitScenario(server, 1000, visit));
  await captureScreen(phone, 'gifts', phone.getText('Out of stock: Kiso Pay'));
  await phone.setOffline(true);
  await captureScreen(phone, 'gifts-offline', phone.getText(/^You're offline/));
});
