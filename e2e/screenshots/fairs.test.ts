import { changeFairStatus } from '../../server/src/features/fairs/lifecycle.ts';
import { deliverNotifications } from '../../server/src/features/notifications/inbox.ts';
import { addDays, getJapanInstant } from '../../server/src/time/japanTime.ts';
import { createCompany, createExhibit } from '../../server/test/fixtures/companies.ts';
import {
  createCheckedInReservation,
  createFair,
  createReservation,
} from '../../server/test/fixtures/fairs.ts';
import { insertRow } from '../../server/test/fixtures/insertRow.ts';
import { createInterview } from '../../server/test/fixtures/interviews.ts';
import { createSeeker } from '../../server/test/fixtures/users.ts';
import { TODAY } from '../../server/test/testClock.ts';
import type { TestServer } from '../../server/test/testServer.ts';
import type { Phone } from '../support/phone.ts';
import {
  captureScreen,
  failRequests,
  restoreRequests,
  SMALL_DARK_JAPANESE,
  stallRequests,
} from '../support/screenshots.ts';
import { test } from '../support/test.ts';

const FAIRS_PATH = /^\/fairs$/;
const RESERVATION_PATH = /\/reservation$/;

const ENGLISH_CONTENT = {
  name: 'Haruka Mizuno',
  venueName: 'Sakae Event Hall, 7F',
  venueAddress: '3-1-8 Sakae, Naka-ku, Nagoya',
  engineerVenueName: 'Meieki Conference Center',
  seminarTitles: ['Writing a resume that gets read', 'Moving back to Tokai', 'Interview basics'],
  room: 'Seminar room A',
};

const JAPANESE_CONTENT = {
  name: '勅使河原 真理絵',
  venueName: '名古屋市中小企業振興会館 吹上ホール 第1ファッション展示場',
  venueAddress: '愛知県名古屋市千種区吹上二丁目6番3号 7階',
  engineerVenueName: '名駅コンファレンスセンター 大ホール',
  seminarTitles: ['採用担当者の目に留まる職務経歴書の書き方', 'U・Iターン転職の始め方', '面接対策'],
  room: 'セミナールームA（7階）',
};

/** Creates today's fair with seminars and saved exhibitors, and three later fairs. */
async function createSeason(server: TestServer, content = ENGLISH_CONTENT) {
  const { name, venueName, venueAddress, engineerVenueName, seminarTitles, room } = content;
  server.clock.setJapanTime(TODAY, '12:10');
  const seeker = await createSeeker(server, { name });
  const fair = await createFair(server, { venueName, venueAddress });
  const engineerFair = await createFair(server, {
    format: 'engineer',
    date: addDays(TODAY, 14),
    venueName: engineerVenueName,
  });
  await createFair(server, { date: addDays(TODAY, 28), venueName: 'Gifu Riverside Hall' });
  await createFair(server, {
    date: addDays(TODAY, 42),
    venueName: 'Tsu Hall',
    status: 'cancelled',
  });

  for (const [index, title] of seminarTitles.entries()) {
    const startAt = getJapanInstant(TODAY, `${12 + index}:00`);
    await insertRow(server.pool, 'seminars', { fairId: fair.id, title, startAt, room });
  }

  const exhibits = [];
  for (const [index, name] of ['Kisogawa Precision', 'Nagara Systems', 'Isewan Foods'].entries()) {
    const company = await createCompany(server, { name });
    exhibits.push(await createExhibit(server, company, fair, { boothNo: `A-0${index + 4}` }));
    await server.pool.query(
      'INSERT INTO saved_companies (user_id, company_id, created_at) VALUES ($1, $2, $3)',
      [seeker.id, company.id, server.clock.now()],
    );
  }
  return { seeker, fair, engineerFair, exhibits };
}

async function captureScrolledScreen(phone: Phone, name: string, text: string): Promise<void> {
  await phone.getText(text).evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await captureScreen(phone, name, phone.getText(text));
}

test('Home before reserving, Fair detail and Reserve', async ({ server, openPhone }) => {
  const { seeker, fair } = await createSeason(server);
  const phone = await openPhone({ user: seeker });
  await captureScreen(phone, 'home-reserve', phone.getText('3 saved'));

  await phone.getText(fair.venueName).click();
  await captureScreen(phone, 'fair-detail', phone.getText('On now'));

  await phone.pressButton('Reserve');
  await phone.getField('Questions for the staff').fill('Is there a cloakroom for a suitcase?');
  await captureScreen(phone, 'reserve', phone.getButton('Confirm reservation'));

  await phone.setOffline(true);
  await phone.pressButton('Confirm reservation');
  await captureScreen(phone, 'reserve-offline', phone.getText(/can't reach the server/));
});

test('a reserved fair today', async ({ server, openPhone }) => {
  const { seeker, fair } = await createSeason(server);
  await createReservation(server, seeker, fair, { note: 'Is there a cloakroom for a suitcase?' });
  const phone = await openPhone({ user: seeker });
  await captureScreen(phone, 'home', phone.getText('3 saved'));
  await captureScrolledScreen(phone, 'home-next-fairs', 'Gifu Riverside Hall');

  await phone.getText(fair.venueName).click();
  await captureScrolledScreen(phone, 'fair-detail-reserved', 'Cancel reservation');
  await phone.pressButton('Cancel reservation');
  await captureScreen(phone, 'fair-detail-cancel-sheet', phone.getButton('Yes, cancel it'));

  await phone.pressButton('Keep my reservation');
  await changeFairStatus(server, fair.id, 'cancelled');
  await captureScreen(phone, 'fair-detail-cancelled', phone.getText(/has been cancelled/));
});

test('Home before a reserved fair', async ({ server, openPhone }) => {
  const { seeker, engineerFair } = await createSeason(server);
  await createReservation(server, seeker, engineerFair);
  await createExhibit(server, await createCompany(server), engineerFair);
  const phone = await openPhone({ user: seeker });
  await captureScreen(phone, 'home-countdown', phone.getText('days to go'));

  await phone.setOffline(true);
  await captureScreen(phone, 'home-offline', phone.getText(/You're offline/));
});

for (const [name, interviewCount, action] of [
  ['home-scan-booths', 1, 'Scan a booth code'],
  ['home-collect-gifts', 3, 'Collect my gifts'],
] as const) {
  test(`Home after ${interviewCount} interviews`, async ({ server, openPhone }) => {
    const { seeker, fair, exhibits } = await createSeason(server);
    await createCheckedInReservation(server, seeker, fair);
    for (const exhibit of exhibits.slice(0, interviewCount)) {
      await createInterview(server, seeker, exhibit);
    }
    const phone = await openPhone({ user: seeker });
    await captureScreen(phone, name, phone.getButton(action));
  });
}

test('Home without fairs', async ({ server, openPhone }) => {
  const user = await createSeeker(server);
  const emptyPhone = await openPhone({ user });
  await captureScreen(emptyPhone, 'home-empty', emptyPhone.getText('No fairs are scheduled yet.'));

  await emptyPhone.openTab('Exhibitors');
  await captureScreen(emptyPhone, 'exhibitors-no-fairs', emptyPhone.getText('No upcoming fairs'));

  const loadingPhone = await openPhone({
    user,
    beforeLoad: (phone) => stallRequests(phone, FAIRS_PATH),
  });
  await captureScreen(loadingPhone, 'home-loading', loadingPhone.getText('Welcome to Meguri'));

  const failingPhone = await openPhone({
    user,
    beforeLoad: (phone) => failRequests(phone, FAIRS_PATH),
  });
  await captureScreen(failingPhone, 'home-error', failingPhone.getButton('Retry'));
});

test('Fair detail, opened from a notification', async ({ server, openPhone }) => {
  const { seeker, fair } = await createSeason(server);
  await deliverNotifications(server, 'fair_announced', [
    { userId: seeker.id, fairId: fair.id, deduplicationKey: fair.id },
  ]);

  async function openFairDetail(beforeLoad?: (phone: Phone) => Promise<void>): Promise<Phone> {
    const phone = await openPhone({ user: seeker, beforeLoad });
    await phone.pressButton(/^Notifications/);
    await phone.pressButton(/^A fair date is set/);
    await phone.getText('Fair details').waitFor();
    return phone;
  }

  const slowPhone = await openFairDetail((phone) => stallRequests(phone, FAIRS_PATH));
  await captureScreen(slowPhone, 'fair-detail-loading', slowPhone.page.getByRole('progressbar'));

  const phone = await openFairDetail((phone) => failRequests(phone, FAIRS_PATH));
  await captureScreen(phone, 'fair-detail-error', phone.getButton('Retry'));

  await restoreRequests(phone, phone.getText('On now'));
  await phone.setOffline(true);
  await captureScreen(phone, 'fair-detail-offline', phone.getText(/You're offline/));

  server.clock.setJapanTime(addDays(TODAY, 1), '00:00');
  await phone.setOffline(false);
  await captureScreen(phone, 'fair-detail-over', phone.getText('This fair is over'));
});

test('a reservation that does not succeed', async ({ server, openPhone }) => {
  const { seeker, fair } = await createSeason(server);
  const phone = await openPhone({ user: seeker });
  await phone.pressButton('Reserve');
  await failRequests(phone, RESERVATION_PATH);
  await phone.pressButton('Confirm reservation');
  await captureScreen(phone, 'reserve-error', phone.getText(/Something went wrong/));

  await changeFairStatus(server, fair.id, 'open');
  await captureScreen(phone, 'reserve-ended', phone.getText(/for this fair have ended/));

  await phone.pressButton('Back');
  await phone.getText('Meieki Conference Center').click();
  await phone.pressButton('Reserve');
  await stallRequests(phone, RESERVATION_PATH);
  await phone.pressButton('Confirm reservation');
  await captureScreen(phone, 'reserve-loading', phone.page.getByRole('progressbar'));
});

test('Home with two fairs on one day', async ({ server, openPhone }) => {
  const { seeker, fair } = await createSeason(server);
  await createFair(server, { format: 'engineer', venueName: 'Sakae Event Hall, 8F' });
  await createReservation(server, seeker, fair);
  const phone = await openPhone({ user: seeker });
  await phone.pressButton(/^Switch fair/);
  await captureScreen(phone, 'home-switch-fair', phone.page.getByRole('radio'));
});

test('fairs in dark Japanese', async ({ server, openPhone }) => {
  const { seeker, fair, engineerFair } = await createSeason(server, JAPANESE_CONTENT);
  await createReservation(server, seeker, engineerFair);
  const phone = await openPhone({ ...SMALL_DARK_JAPANESE, user: seeker });
  await captureScreen(phone, 'home-ja', phone.getText('予約済み'));
  await captureScrolledScreen(phone, 'home-next-fairs-ja', '今後のフェア');

  await phone.getText(fair.venueName).click();
  await captureScreen(phone, 'fair-detail-ja', phone.getText('フェア詳細'));
  await captureScrolledScreen(phone, 'fair-detail-seminars-ja', '次の回');

  await phone.pressButton('予約する');
  await captureScreen(phone, 'reserve-ja', phone.getButton('予約を確定する'));
});
