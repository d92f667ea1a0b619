import { seedDatabase } from '../../server/dev/seed/seedDatabase.ts';
import { queryRow } from '../../server/src/db/query.ts';
import { addDays } from '../../server/src/time/japanTime.ts';
import { createCheckedInReservation, createFair } from '../../server/test/fixtures/fairs.ts';
import { createInterview } from '../../server/test/fixtures/interviews.ts';
import { createSeeker, type TestUser } from '../../server/test/fixtures/users.ts';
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
import { expect, test } from '../support/test.ts';

const EXHIBITS_PATH = /\/exhibits$/;

async function saveBooth(server: TestServer, user: TestUser, boothNo: string, note?: string) {
  const exhibit = await queryRow<{ id: string; fairId: string; companyId: string }>(
    server.pool,
    `SELECT exhibits.id, fair_id AS "fairId", company_id AS "companyId"
     FROM exhibits JOIN fairs ON fairs.id = fair_id WHERE booth_no = $1 AND date = $2`,
    [boothNo, TODAY],
  );
  await user.api.put(`/me/saved-companies/${exhibit.companyId}`, { note });
  return exhibit;
}

/** Returns a seeker at today's fair, who has saved four booths and met the first. */
async function createVisitor(server: TestServer, note: string) {
  await seedDatabase(server);
  const user = await createSeeker(server);
  const exhibit = await saveBooth(server, user, 'A-04', note);
  for (const boothNo of ['A-07', 'A-09', 'B-11']) await saveBooth(server, user, boothNo);
  await createCheckedInReservation(server, user, { id: exhibit.fairId });
  await createInterview(server, user, exhibit);
  return user;
}

async function openCompany(phone: Phone, searchText: string): Promise<void> {
  await phone.page.getByRole('searchbox').fill(searchText);
  await phone.getButton(new RegExp(searchText)).click();
}

test('exhibitors before the fair', async ({ server, openPhone }) => {
  await seedDatabase(server);
  const user = await createSeeker(server);
  await saveBooth(server, user, 'A-04');
  server.clock.setJapanTime(addDays(TODAY, -1), '11:00');
  const phone = await openPhone({ user });
  await phone.openTab('Exhibitors');
  await captureScreen(phone, 'exhibitors', phone.getText('All companies'));

  await phone.pressButton('Filters');
  await phone.page.getByRole('checkbox', { name: /^Local head office \d/ }).click();
  await captureScreen(phone, 'exhibitors-filters', phone.getButton(/^Show \d+/));
  await phone.pressButton(/^Job type Any/);
  await phone.page.getByRole('checkbox', { name: /^Software/ }).click();
  await captureScreen(phone, 'exhibitors-job-types', phone.getButton('Show 4 companies'));
  await phone.getButton('Show 4 companies').last().click();
  await expect(phone.getButton('Show 4 companies')).toHaveCount(1);
  await phone.getButton('Show 4 companies').click();
  await captureScreen(phone, 'exhibitors-filtered', phone.getText('4 of 40'));

  await phone.pressButton(/^Sort by/);
  await captureScreen(phone, 'exhibitors-sort', phone.getText('Newest'));
  await phone.getText('Newest').click();
  await phone.getField('Search by name').fill('Kiso');
  await captureScreen(phone, 'exhibitors-no-results', phone.getText('Nothing matches'));

  await phone.pressButton('Show all companies');
  await openCompany(phone, 'Kisogawa');
  await captureScreen(phone, 'company', phone.getText('Local roots'));
  await phone.getText(/^Matches are worked out/).scrollIntoViewIfNeeded();
  await captureScreen(phone, 'company-postings', phone.getText('Quality assurance'));
  await phone.pressButton(/Add a private note/);
  await phone
    .getField('Your private note')
    .fill('Which plant would I join? Is there a CAD course?');
  await captureScreen(phone, 'company-note', phone.getButton('Save note'));
  await phone.pressButton('Save note');
  await phone.getButton('Want to hear more').waitFor();

  await phone.pressButton('Back');
  await openCompany(phone, 'Shinano');
  await captureScreen(phone, 'company-sparse', phone.getText('Local roots'));
});

test('exhibitors on the fair day', async ({ server, openPhone }) => {
  const phone = await openPhone({
    user: await createVisitor(server, 'Ask which plant I would join.'),
  });
  await phone.openTab('Exhibitors');
  await captureScreen(phone, 'exhibitors-fair-day', phone.getText('All companies'));

  await phone.setOffline(true);
  await phone.page.getByRole('checkbox', { name: 'Saved' }).click();
  await captureScreen(phone, 'exhibitors-offline', phone.getText('4 of 40'));
  await phone.getButton(/Kisogawa Precision/).click();
  await captureScreen(phone, 'company-offline', phone.getText('Local roots'));
});

test('exhibitors without a list', async ({ server, openPhone }) => {
  await createFair(server, { date: addDays(TODAY, 14), format: 'engineer' });
  await createFair(server, { date: addDays(TODAY, 28) });
  const user = await createSeeker(server);

  const phone = await openPhone({ user });
  await phone.openTab('Exhibitors');
  await captureScreen(phone, 'exhibitors-empty', phone.getText('None published yet'));
  await phone.pressButton(/^Switch fair/);
  await phone.page.getByRole('radio').last().click();
  await captureScreen(phone, 'exhibitors-before-window', phone.getText(/about two weeks/));

  const slowPhone = await openPhone({
    user,
    beforeLoad: (phone) => stallRequests(phone, EXHIBITS_PATH),
  });
  await slowPhone.openTab('Exhibitors');
  await captureScreen(slowPhone, 'exhibitors-loading', slowPhone.getField('Loading'));

  const failingPhone = await openPhone({
    user,
    beforeLoad: (phone) => failRequests(phone, EXHIBITS_PATH),
  });
  await failingPhone.openTab('Exhibitors');
  await captureScreen(failingPhone, 'exhibitors-error', failingPhone.getButton('Retry'));
});

test('a company that is withdrawn while it is open', async ({ server, openPhone }) => {
  await seedDatabase(server);
  const phone = await openPhone({ user: await createSeeker(server) });
  await phone.openTab('Exhibitors');
  await openCompany(phone, 'Kisogawa');
  await phone.setOffline(true);
  await server.pool.query('UPDATE exhibits SET is_withdrawn = true');

  await stallRequests(phone, /^\/companies\//);
  await phone.setOffline(false);
  await captureScreen(phone, 'company-loading', phone.getField('Loading'));
  await phone.page.unrouteAll();
  await failRequests(phone, /^\/companies\//);
  await phone.setOffline(true);
  await phone.setOffline(false);
  await captureScreen(phone, 'company-error', phone.getText("That didn't load"));

  await restoreRequests(phone, phone.getText('Not available'));
  await captureScreen(phone, 'company-unavailable', phone.getText('Not available'));
});

test('a company whose note fails to load', async ({ server, openPhone }) => {
  await seedDatabase(server);
  const phone = await openPhone({
    user: await createSeeker(server),
    beforeLoad: (phone) => failRequests(phone, /^\/me\/saved-companies$/),
  });
  await phone.openTab('Exhibitors');
  await openCompany(phone, 'Kisogawa');
  await captureScreen(phone, 'company-note-error', phone.getText(/^It didn't load/));
});

test('exhibitors in dark Japanese', async ({ server, openPhone }) => {
  const user = await createVisitor(server, '江南工場への配属の可能性と、残業時間の実績を聞く');
  const phone = await openPhone({ user, ...SMALL_DARK_JAPANESE });
  await phone.openTab('出展企業');
  await captureScreen(phone, 'exhibitors-ja', phone.getText('すべての企業'));

  await phone.pressButton('絞り込み');
  await captureScreen(phone, 'exhibitors-filters-ja', phone.getButton('40社を表示'));
  await phone.pressButton('40社を表示');
  await phone.page.getByRole('searchbox').fill('えんしゅう');
  await captureScreen(phone, 'exhibitors-search-ja', phone.getText('40社中1社'));

  await openCompany(phone, '豊川精機');
  await captureScreen(phone, 'company-ja', phone.getText('地元とのつながり'));
  await phone.getText(/^希望職種「/).scrollIntoViewIfNeeded();
  await captureScreen(phone, 'company-postings-ja', phone.getText('希望にマッチ'));
});
