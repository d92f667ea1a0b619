import { issueQrToken } from '../../server/src/tokens/qrToken.ts';
import {
  createCheckedInReservation,
  createFair,
  createReservation,
} from '../../server/test/fixtures/fairs.ts';
import { createRecordedExit } from '../../server/test/fixtures/reception.ts';
import { createSeeker, createStaff } from '../../server/test/fixtures/users.ts';
import type { TestServer } from '../../server/test/testServer.ts';
import {
  captureScreen,
  failRequests,
  restoreRequests,
  SMALL_DARK_JAPANESE,
  stallRequests,
} from '../support/screenshots.ts';
import { test } from '../support/test.ts';

const HARUKA = {
  name: 'Haruka Mizuno',
  nameKana: 'ミズノ ハルカ',
  note: 'Can I book a career consultation?',
};
const YUMIKO = {
  name: '勅使河原 アレクサンドラ 由美子',
  nameKana: 'テシガワラ アレクサンドラ ユミコ',
  note: '車椅子で伺います。会場内にエレベーターと多目的トイレはありますか。キャリア相談の予約もお願いできますでしょうか。',
};

/** Creates a fair with attendees in every state, and the code that each of them would show. */
async function createFairDay(server: TestServer, { note, ...profile }: typeof HARUKA) {
  const fair = await createFair(server);
  const engineerFair = await createFair(server, {
    format: 'engineer',
    venueName: 'Meieki Conference Center',
  });
  const staff = await createStaff(server);
  const addSeeker = (name: string, nameKana: string) => createSeeker(server, { name, nameKana });
  const issueToken = ({ id }: { id: string }) => issueQrToken(server, 'check_in', id).token;

  const ito = await addSeeker('Daiki Ito', 'イトウ ダイキ');
  await createRecordedExit(server, await createCheckedInReservation(server, ito, fair), staff);
  const ren = await addSeeker('Ren Takahashi', 'タカハシ レン');
  const checkedIn = await createCheckedInReservation(server, ren, fair);
  const yui = await addSeeker('Yui Kondo', 'コンドウ ユイ');
  const expiredCode = issueToken(await createReservation(server, yui, fair));
  server.clock.advanceSeconds(240);
  const sato = await addSeeker('Misaki Sato', 'サトウ ミサキ');
  const seeker = await createSeeker(server, profile);

  const codes = {
    expired: expiredCode,
    repeated: issueToken(checkedIn),
    valid: issueToken(await createReservation(server, seeker, fair, { note, number: '7K4-M92' })),
    cancelled: issueToken(await createReservation(server, sato, fair, { status: 'cancelled' })),
    otherFair: issueToken(await createReservation(server, sato, engineerFair)),
    booth: issueQrToken(server, 'booth', fair.id).token,
  };
  return { staff, codes };
}

test('reception', async ({ server, openPhone }) => {
  const { staff, codes } = await createFairDay(server, HARUKA);
  const phone = await openPhone({ user: staff });
  await captureScreen(phone, 'reception', phone.getText(/2 of 4 checked in/));

  for (const [name, code, title] of [
    ['repeat', codes.repeated, 'Already checked in'],
    ['ok', codes.valid, 'OK'],
    ['expired', codes.expired, 'Code expired'],
    ['no-reservation', codes.cancelled, 'No reservation'],
    ['other-fair', codes.otherFair, 'Different fair'],
    ['booth-code', codes.booth, 'Wrong code'],
    ['invalid', 'https://example.test', 'Not a Meguri code'],
  ] as const) {
    await phone.scanCode(code);
    await captureScreen(phone, `reception-${name}`, phone.getText(title));
  }

  await phone.setOffline(true);
  await phone.scanCode('UNSENT');
  await captureScreen(phone, 'reception-offline', phone.getButton('Retry'));

  await phone.pressButton('Recent scans');
  await captureScreen(phone, 'reception-recent', phone.getText('Recent scans'));
});

test('reception while failing', async ({ server, openPhone }) => {
  const phone = await openPhone({
    user: await createStaff(server),
    beforeLoad: (newPhone) => failRequests(newPhone, /^\/fairs$/),
  });
  await captureScreen(phone, 'reception-error', phone.getButton('Retry'));
});

test('reception on another day and while loading', async ({ server, openPhone }) => {
  await createFair(server, { date: '2027-02-06' });
  const phone = await openPhone({ user: await createStaff(server) });
  await stallRequests(phone, /check-ins$/);
  await captureScreen(phone, 'reception-not-today', phone.getText(/checks no one in today/));

  await phone.scanCode('SLOW');
  await captureScreen(phone, 'reception-loading', phone.getText('Checking…'));
});

test('reception without the camera', async ({ server, openPhone }) => {
  await createFair(server);
  const user = await createStaff(server);
  const phone = await openPhone({ user, cameraPermission: 'undetermined' });
  await captureScreen(phone, 'reception-camera-prompt', phone.getButton('Allow camera'));

  await phone.openTab('Attendees');
  await captureScreen(phone, 'attendees-empty', phone.getText('No reservations yet'));
});

test('reception without a fair', async ({ server, openPhone }) => {
  const phone = await openPhone({ user: await createStaff(server) });
  await captureScreen(phone, 'reception-empty', phone.getText('No fairs are scheduled yet.'));
});

test('attendees', async ({ server, openPhone }) => {
  const { staff } = await createFairDay(server, HARUKA);
  const phone = await openPhone({ user: staff });
  await failRequests(phone, /search$/);
  await phone.openTab('Attendees');
  await captureScreen(phone, 'attendees-error', phone.getButton('Retry'));

  await restoreRequests(phone, phone.getText('Ren Takahashi'));
  await captureScreen(phone, 'attendees', phone.getText('Ren Takahashi'));

  await phone.page.getByRole('searchbox').fill('みずの');
  await phone.getText('Ren Takahashi').waitFor({ state: 'hidden' });
  await phone.pressButton(/Haruka Mizuno/);
  await captureScreen(phone, 'attendees-sheet', phone.getButton('Check in manually'));

  await phone.pressButton('Check in manually');
  await phone.pressButton(/Checked in 11:04/);
  await captureScreen(phone, 'attendees-sheet-checked-in', phone.getButton('Undo check-in'));

  await phone.pressButton('Undo check-in');
  await captureScreen(phone, 'attendees-undo', phone.getText('Undo this check-in?'));

  await phone.pressButton('Undo and take points back');
  await phone.page.getByRole('searchbox').fill('Nobody');
  await captureScreen(phone, 'attendees-no-match', phone.getText('No one matches'));

  await phone.pressButton('Show everyone');
  await phone.getText('Ren Takahashi').waitFor();
  await phone.setOffline(true);
  await captureScreen(phone, 'attendees-offline', phone.getText(/You're offline/));
});

test('attendees while loading', async ({ server, openPhone }) => {
  await createFair(server);
  const phone = await openPhone({ user: await createStaff(server) });
  await stallRequests(phone, /search$/);
  await phone.openTab('Attendees');
  await captureScreen(phone, 'attendees-loading', phone.page.getByRole('searchbox'));
});

test('reception and attendees in dark Japanese', async ({ server, openPhone }) => {
  const { staff, codes } = await createFairDay(server, YUMIKO);
  const phone = await openPhone({ user: staff, ...SMALL_DARK_JAPANESE });
  await phone.scanCode(codes.expired);
  await captureScreen(phone, 'reception-expired-ja', phone.getText('期限切れ'));

  await phone.scanCode(codes.valid);
  await captureScreen(phone, 'reception-ja', phone.getText('OK'));

  await phone.openTab('来場者');
  await captureScreen(phone, 'attendees-ja', phone.getText('Daiki Ito'));

  await phone.pressButton(/勅使河原/);
  await captureScreen(phone, 'attendees-sheet-ja', phone.getButton('受付を取り消す'));
});
