import { addDays } from '../../server/src/time/japanTime.ts';
import { createCompany, createExhibit } from '../../server/test/fixtures/companies.ts';
import { createFair } from '../../server/test/fixtures/fairs.ts';
import { createSeeker } from '../../server/test/fixtures/users.ts';
import { TODAY } from '../../server/test/testClock.ts';
import { expect, test } from '../support/test.ts';

const WINDOW_NOTE = 'Exhibitors will appear about two weeks before the fair.';

test('Acceptance check 2: Publishing window', async ({ server, openPhone }) => {
  const fair = await createFair(server, { date: addDays(TODAY, 20) });
  const company = await createCompany(server);
  await createExhibit(server, company, fair);
  const phone = await openPhone({ user: await createSeeker(server) });

  await phone.openTab('Exhibitors');
  await expect(phone.getText(WINDOW_NOTE)).toBeVisible();
  await expect(phone.getText(company.name)).toBeHidden();

  await phone.openTab('Home');
  server.clock.setJapanTime(addDays(fair.date, -14), '00:00');
  await phone.openTab('Exhibitors');
  await expect(phone.getText(company.name)).toBeVisible();
  await expect(phone.getText(WINDOW_NOTE)).toBeHidden();
});
