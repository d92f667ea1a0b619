import { createReception } from '../../server/test/fixtures/reception.ts';
import { expect, test } from '../support/test.ts';

test('the code decodes as QR version 3 from a dark screenshot', async ({ server, openPhone }) => {
  const { seeker, issueToken } = await createReception(server);
  const phone = await openPhone({ user: seeker, colorScheme: 'dark', size: 'small' });

  await phone.pressButton('My check-in code');

  expect(await phone.readQrCode()).toEqual({ text: issueToken(), version: 3 });
});

test('the last code is shown offline after a restart', async ({ server, openPhone }) => {
  const { seeker } = await createReception(server);
  const phone = await openPhone({ user: seeker });
  await phone.pressButton('My check-in code');
  const { text } = await phone.readQrCode();

  await phone.setOffline(true);
  await phone.restartApp(text);
  await phone.pressButton('My check-in code');

  await expect(phone.getText(/A connection is needed/)).toBeVisible();
  await expect(phone.getText('Valid until 11:01')).toBeVisible();
  expect((await phone.readQrCode()).text).toBe(text);
});

test('a scan whose response is lost ends in OK and one award', async ({ server, openPhone }) => {
  const { staff, issueToken, getState } = await createReception(server);
  const phone = await openPhone({ user: staff });
  await phone.page.route(
    '**/check-ins',
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );

  await phone.scanCode(issueToken());

  await expect(phone.getText('OK')).toBeVisible();
  expect(await getState()).toEqual({ status: 'checked_in', balance: 300 });
});

test('staff find an attendee, check them in and undo it', async ({ server, openPhone }) => {
  const { staff, getState } = await createReception(server, { reservation: { number: '7K4-M92' } });
  const phone = await openPhone({ user: staff });
  await phone.openTab('Attendees');
  await phone.page.getByRole('searchbox').fill('７ｋ４ｍ９２');

  await phone.pressButton(/Haruka Mizuno/);
  await phone.pressButton('Check in manually');
  await expect(phone.getButton(/Checked in 11:00/)).toBeVisible();
  expect(await getState()).toEqual({ status: 'checked_in', balance: 300 });

  await phone.pressButton(/Haruka Mizuno/);
  await phone.pressButton('Undo check-in');
  await phone.pressButton('Undo and take points back');
  await expect(phone.getButton(/Haruka Mizuno.*Not arrived/)).toBeVisible();
  expect(await getState()).toEqual({ status: 'reserved', balance: 0 });
});
