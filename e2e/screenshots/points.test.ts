import { changeFairStatus } from '../../server/src/features/fairs/lifecycle.ts';
import { issueQrToken } from '../../server/src/tokens/qrToken.ts';
import { createFair, createReservation } from '../../server/test/fixtures/fairs.ts';
import {
  createExitScenario,
  exitFair,
  meetCompany,
  requestExitToken,
} from '../../server/test/fixtures/gifts.ts';
import { openManualExit, scanExitCode, selectBrands } from '../support/exit.ts';
import type { Phone } from '../support/phone.ts';
import {
  captureScreen,
  failRequests,
  SMALL_DARK_JAPANESE,
  stallRequests,
} from '../support/screenshots.ts';
import { test } from '../support/test.ts';
import { createVisit, ENGLISH, JAPANESE } from '../support/visit.ts';

test('points and exit', async ({ server, openPhone }) => {
  const visit = await createVisit(server, ENGLISH);
  const phone = await openPhone({ user: visit.seeker });
  const staffPhone = await openPhone({ user: visit.staff });
  await phone.openTab('Points');
  await captureScreen(phone, 'points', phone.getText('Companies you met'));

  await phone.pressButton('Choose gifts and leave');
  await captureScreen(phone, 'exit-hint', phone.getText('Gift 1'));
  await selectBrands(phone, ['Kiso Pay']);
  await phone.pressButton('Show exit code');
  await phone.readQrCode();
  await meetCompany(server, visit.seeker, visit.fair, 'Hida Woodworks');
  await captureScreen(phone, 'exit-outdated', phone.getText('Gift 2'));

  await selectBrands(phone, ['Kiso Pay', 'Owari Coffee Pass']);
  await phone.pressButton('Show exit code');
  await captureScreen(phone, 'exit-code', phone.getText('Show this at the exit'));
  await phone.setOffline(true);
  await captureScreen(phone, 'exit-offline', phone.getText(/^Valid until/));
  await phone.setOffline(false);

  await staffPhone.openTab('Exit');
  await captureScreen(staffPhone, 'exit-scanner', staffPhone.getText(/attendee's exit code$/));
  await scanExitCode(staffPhone, phone);
  await captureScreen(staffPhone, 'exit-scanner-ready', staffPhone.getButton('Issue'));
  await staffPhone.setOffline(true);
  await staffPhone.pressButton('Issue');
  await captureScreen(staffPhone, 'exit-scanner-unconfirmed', staffPhone.getText(/^No answer yet/));
  await staffPhone.setOffline(false);

  server.giftProvider.isFailing = true;
  await staffPhone.pressButton('Issue');
  await captureScreen(staffPhone, 'exit-scanner-pending', staffPhone.getText('Gifts pending'));
  await captureScreen(phone, 'exit-pending', phone.getText('Your gifts are on their way'));

  server.giftProvider.isFailing = false;
  await staffPhone.pressButton('Retry');
  await captureScreen(staffPhone, 'exit-scanner-issued', staffPhone.getText('Gifts issued'));
  await captureScreen(phone, 'exit-issued', phone.getText('Enjoy your gifts'));

  await phone.pressButton('Done');
  await captureScreen(phone, 'points-gifts', phone.getText('Your gifts'));
  await phone.setOffline(true);
  await captureScreen(phone, 'points-offline', phone.getText(/^You're offline/));
});

test('exit with zero units', async ({ server, openPhone }) => {
  const scenario = await createExitScenario(server, 400);
  const phone = await openPhone({ user: scenario.seeker });
  await phone.openTab('Points');
  await phone.pressButton('Leave the fair');
  await captureScreen(phone, 'exit-no-gift', phone.getText('Show this at the exit'));
  const { text: usedToken } = await phone.readQrCode();

  await exitFair(scenario);
  await captureScreen(phone, 'exit-recorded', phone.getText('Thanks for coming'));

  const staffPhone = await openPhone({ user: scenario.staff });
  await staffPhone.openTab('Exit');
  await staffPhone.getText(/attendee's exit code$/).waitFor();
  await staffPhone.scanCode(usedToken);
  await captureScreen(staffPhone, 'exit-scanner-used', staffPhone.getText('Already used'));
  await staffPhone.pressButton('Next attendee');
  await staffPhone.scanCode(issueQrToken(server, 'check_in', scenario.reservation.id).token);
  await captureScreen(staffPhone, 'exit-scanner-refused', staffPhone.getText(/check-in code$/));
});

test('points before a fair and after one', async ({ server, openPhone }) => {
  const visit = await createVisit(server, ENGLISH);
  await changeFairStatus(server, visit.fair.id, 'closed');
  server.clock.setJapanTime('2027-02-01', '09:00');
  const nextFair = await createFair(server, { format: 'engineer', date: '2027-02-06' });
  await createReservation(server, visit.seeker, nextFair);
  const phone = await openPhone({ user: visit.seeker });
  await phone.openTab('Points');
  await captureScreen(phone, 'points-empty', phone.getText('How to earn points'));

  await phone.getText('1 gift still to collect').click();
  await captureScreen(phone, 'points-past-fair', phone.getButton('Choose gifts'));
});

for (const [state, interceptRequests, getLandmark] of [
  ['loading', stallRequests, (phone: Phone) => phone.getField('Loading')],
  ['error', failRequests, (phone: Phone) => phone.getButton('Retry')],
] as const) {
  test(`points, exit and gifts: ${state}`, async ({ server, openPhone }) => {
    const { seeker, staff } = await createExitScenario(server, 500);
    const screens = [
      { name: 'points', user: seeker, tab: 'Points', pathPattern: /\/points$/ },
      { name: 'exit', user: seeker, tab: 'Points', pathPattern: /\/exit$/ },
      { name: 'gifts', user: staff, tab: 'Gifts', pathPattern: /\/pending$/ },
    ];
    for (const { name, user, tab, pathPattern } of screens) {
      const phone = await openPhone({
        user,
        beforeLoad: (newPhone) => interceptRequests(newPhone, pathPattern),
      });
      await phone.openTab(tab);
      if (name === 'exit') await phone.pressButton('Choose gifts and leave');
      await captureScreen(phone, `${name}-${state}`, getLandmark(phone));
    }
  });

  test(`manual exit: ${state}`, async ({ server, openPhone }) => {
    const { staff } = await createExitScenario(server, 500);
    const staffPhone = await openPhone({ user: staff });
    await interceptRequests(staffPhone, /exit-preview$/);
    await openManualExit(staffPhone);
    await captureScreen(staffPhone, `manual-exit-${state}`, getLandmark(staffPhone));
  });
}

test('points and gifts in dark Japanese', async ({ server, openPhone }) => {
  const visit = await createVisit(server, JAPANESE);
  const phone = await openPhone({ ...SMALL_DARK_JAPANESE, user: visit.seeker });
  const staffPhone = await openPhone({ ...SMALL_DARK_JAPANESE, user: visit.staff });
  await phone.openTab('ポイント');
  await captureScreen(phone, 'points-ja', phone.getText('面談した企業'));
  await phone.getText('履歴').evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await captureScreen(phone, 'points-history-ja', phone.getText('履歴'));

  await phone.pressButton('ギフトを選んで退場');
  await selectBrands(phone, ['長良川']);
  await captureScreen(phone, 'exit-ja', phone.getButton('退場コードを表示'));
  await phone.pressButton('退場コードを表示');
  await captureScreen(phone, 'exit-code-ja', phone.getText('出口で提示'));

  await staffPhone.openTab('来場者');
  await staffPhone.getText('勅使河原 さくら子').click();
  await staffPhone.pressButton('退場を記録する');
  await captureScreen(staffPhone, 'manual-exit-ja', staffPhone.getButton('発行する'));
  await staffPhone.restartApp();

  const brandIds = visit.otherBrands.slice(0, 1).map(({ id }) => id);
  await staffPhone.openTab('退場');
  await staffPhone.getText(/^退場コードにカメラ/).waitFor();
  await staffPhone.scanCode(await requestExitToken(visit, brandIds));
  await captureScreen(staffPhone, 'exit-scanner-ja', staffPhone.getButton('発行する'));
  server.giftProvider.isFailing = true;
  await staffPhone.pressButton('発行する');
  await captureScreen(staffPhone, 'exit-scanner-pending-ja', staffPhone.getButton('次の方へ'));
  await captureScreen(phone, 'exit-pending-ja', phone.getText('ギフトを準備しています'));

  server.giftProvider.isFailing = false;
  await staffPhone.openTab('ギフト');
  await captureScreen(staffPhone, 'gifts-ja', staffPhone.getButton('再試行'));
  await staffPhone.pressButton('再試行');
  await captureScreen(phone, 'exit-issued-ja', phone.getText('ギフト発行完了'));
});
