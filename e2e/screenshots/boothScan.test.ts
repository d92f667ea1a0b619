import { randomUUID } from 'node:crypto';
import { issueQrToken } from '../../server/src/tokens/qrToken.ts';
import { createCompany, createExhibit } from '../../server/test/fixtures/companies.ts';
import { createFair, createReservation } from '../../server/test/fixtures/fairs.ts';
import {
  createBooth,
  createCheckedInSeeker,
  createInterview,
} from '../../server/test/fixtures/interviews.ts';
import { createSeeker } from '../../server/test/fixtures/users.ts';
import { JAPANESE_COMPANY_NAME, JAPANESE_PROFILE, scanBoothCode } from '../support/booth.ts';
import {
  captureScreen,
  failRequests,
  SMALL_DARK_JAPANESE,
  stallRequests,
} from '../support/screenshots.ts';
import { test } from '../support/test.ts';

test('booth scan', async ({ server, openPhone }) => {
  const { fair, token } = await createBooth(server);
  const seeker = await createCheckedInSeeker(server, fair);
  const nextCompany = await createCompany(server, { name: 'Nagara Systems' });
  await createExhibit(server, nextCompany, fair, { boothNo: 'B-11' });
  await seeker.api.put(`/me/saved-companies/${nextCompany.id}`, {});
  const phone = await openPhone({ user: seeker });

  await phone.pressButton('Scan a booth');
  await captureScreen(phone, 'booth-scanner', phone.getText(/Point the camera/));

  await phone.setOffline(true);
  await phone.scanCode(token);
  await captureScreen(phone, 'booth-scanner-offline', phone.getText('No connection'));

  await phone.setOffline(false);
  await phone.pressButton('Retry');
  await captureScreen(phone, 'booth-consent', phone.getText('Send your profile to'));

  await phone.pressButton(/^Send profile/);
  await captureScreen(phone, 'booth-unlocked', phone.getText('Nagara Systems'));
});

test('booth scan with warnings', async ({ server, openPhone }) => {
  const { fair, company, token } = await createBooth(server);
  const seeker = await createCheckedInSeeker(server, fair);
  await seeker.api.post('/conversations', { companyId: company.id });
  await server.pool.query('UPDATE conversations SET last_sequence = 1, blocked_at = created_at');
  const phone = await openPhone({ user: seeker });

  await scanBoothCode(phone, token);
  await captureScreen(phone, 'booth-consent-warnings', phone.getText(/unblocks it/));

  await failRequests(phone, /^\/interviews$/);
  await phone.pressButton(/^Send profile/);
  await captureScreen(phone, 'booth-consent-error', phone.getText(/couldn't confirm/));
});

test('booth scan refusals', async ({ server, openPhone }) => {
  const expiredBooth = await createBooth(server);
  server.clock.advanceSeconds(601);
  const { fair, token } = await createBooth(server);
  const seeker = await createSeeker(server);
  await createReservation(server, seeker, fair);
  const phone = await openPhone({ user: seeker });

  await scanBoothCode(phone, token);
  await captureScreen(phone, 'booth-scanner-not-checked-in', phone.getText('Check in first'));

  await phone.scanCode(expiredBooth.token);
  await captureScreen(phone, 'booth-scanner-expired', phone.getText('This code has expired'));

  await phone.scanCode(issueQrToken(server, 'exit', randomUUID()).token);
  await captureScreen(phone, 'booth-scanner-exit-code', phone.getText('This is an exit code'));

  await failRequests(phone, /^\/interviews/);
  await phone.scanCode('FAILING');
  await captureScreen(phone, 'booth-scanner-error', phone.getButton('Retry'));

  await stallRequests(phone, /^\/interviews/);
  await phone.scanCode('https://example.test');
  await captureScreen(phone, 'booth-scanner-loading', phone.getText('Checking the code…'));

  const deniedPhone = await openPhone({ user: seeker, cameraPermission: 'blocked' });
  await deniedPhone.pressButton('Scan a booth');
  await captureScreen(deniedPhone, 'booth-scanner-denied', deniedPhone.getButton('Open settings'));
});

test('shared profiles', async ({ server, openPhone }) => {
  const fair = await createFair(server);
  const seeker = await createCheckedInSeeker(server, fair);
  const phone = await openPhone({ user: seeker });
  await phone.pressButton('Account');
  await phone.pressButton(/Companies that have my profile/);
  await captureScreen(phone, 'shared-profiles-empty', phone.getText(/^No company/));

  for (const name of ['Seto Ceramics Lab', 'Nagara Systems', 'Kisogawa Precision']) {
    const exhibit = await createExhibit(server, await createCompany(server, { name }), fair);
    server.clock.advanceSeconds(1500);
    await seeker.api.post('/interviews', {
      token: issueQrToken(server, 'booth', exhibit.id).token,
    });
  }
  await captureScreen(phone, 'shared-profiles', phone.getButton(/Kisogawa Precision/));

  await phone.pressButton(/Kisogawa Precision/);
  await captureScreen(phone, 'shared-profiles-snapshot', phone.getButton('Open chat'));

  await phone.getButton('Close').last().click();
  await phone.setOffline(true);
  await captureScreen(phone, 'shared-profiles-offline', phone.getText(/^You're offline/));
});

test('shared profiles while failing and loading', async ({ server, openPhone }) => {
  const phone = await openPhone({ user: await createSeeker(server) });
  await failRequests(phone, /^\/me\/interviews$/);
  await phone.pressButton('Account');
  await phone.pressButton(/Companies that have my profile/);
  await captureScreen(phone, 'shared-profiles-error', phone.getButton('Retry'));

  await stallRequests(phone, /^\/me\/interviews$/);
  await phone.pressButton('Retry');
  await captureScreen(phone, 'shared-profiles-loading', phone.page.getByRole('progressbar'));
});

test('booth scan in dark Japanese', async ({ server, openPhone }) => {
  const { fair, token } = await createBooth(server, JAPANESE_COMPANY_NAME);
  const otherBooth = await createBooth(server, JAPANESE_COMPANY_NAME);
  const seeker = await createCheckedInSeeker(server, fair, JAPANESE_PROFILE);
  const metCompany = await createCompany(server, { name: '長良システムズ株式会社' });
  await createInterview(server, seeker, await createExhibit(server, metCompany, fair));
  const phone = await openPhone({ user: seeker, ...SMALL_DARK_JAPANESE });

  await scanBoothCode(phone, otherBooth.token);
  await captureScreen(phone, 'booth-scanner-ja', phone.getText('別のフェアです'));

  await phone.scanCode(token);
  await captureScreen(phone, 'booth-consent-ja', phone.getText('プロフィールの送信先'));

  await phone.getButton('今はしない').scrollIntoViewIfNeeded();
  await captureScreen(phone, 'booth-consent-actions-ja', phone.getButton('今はしない'));

  await phone.pressButton(/^送信して/);
  await captureScreen(phone, 'booth-unlocked-ja', phone.getButton('チャットを開く'));

  await phone.pressButton('完了');
  await phone.pressButton('アカウント');
  await phone.pressButton(/^プロフィール送信先/);
  await captureScreen(phone, 'shared-profiles-ja', phone.getText(JAPANESE_COMPANY_NAME));
});
