import { createCompany, createExhibit } from '../../server/test/fixtures/companies.ts';
import { createGiftBrand } from '../../server/test/fixtures/gifts.ts';
import { createBooth } from '../../server/test/fixtures/interviews.ts';
import { createRecruiter, createSeeker, createStaff } from '../../server/test/fixtures/users.ts';
import { readBoothCode, scanBoothCode } from '../support/booth.ts';
import { getBubbles, openChat, sendMessage } from '../support/chat.ts';
import { chooseGifts, scanExitCode } from '../support/exit.ts';
import { expect, test } from '../support/test.ts';

test('a whole visit, from the reservation to the gift', async ({ server, openPhone }) => {
  test.slow();
  const { fair, recruiter } = await createBooth(server);
  const otherCompany = await createCompany(server, { name: 'Nagara Systems' });
  await createExhibit(server, otherCompany, fair, { boothNo: 'B-11' });
  await createGiftBrand(server, 'Kiso Pay');
  const seekerPhone = await openPhone({ user: await createSeeker(server) });
  const staffPhone = await openPhone({ user: await createStaff(server) });
  const recruiterPhone = await openPhone({ user: recruiter });

  await test.step('reserve', async () => {
    await seekerPhone.getText(fair.venueName).click();
    await seekerPhone.pressButton('Reserve');
    await seekerPhone.getField('Questions for the staff').fill('Is there a cloakroom?');
    await seekerPhone.pressButton('Confirm reservation');
  });

  await test.step('check in', async () => {
    await staffPhone.scanCode((await seekerPhone.readQrCode()).text);
    await expect(staffPhone.getText('OK')).toBeVisible();
    await expect(staffPhone.getText(/Is there a cloakroom/)).toBeVisible();
    await expect(seekerPhone.getText('300 points')).toBeVisible();
  });

  await test.step('scan the first booth', async () => {
    await scanBoothCode(seekerPhone, (await recruiterPhone.readQrCode()).text);
    await seekerPhone.pressButton(/^Send profile/);
    await expect(seekerPhone.getText('400 points')).toBeVisible();
    await expect(recruiterPhone.getText('1 profile today')).toBeVisible();
  });

  await test.step('chat', async () => {
    await seekerPhone.pressButton('Open chat');
    await sendMessage(seekerPhone, 'Thank you for your time');
    await openChat(recruiterPhone, 'Haruka Mizuno');
    await expect(getBubbles(recruiterPhone)).toContainText(['Thank you for your time']);
    await sendMessage(recruiterPhone, 'Come and see the plant');
    await expect(getBubbles(seekerPhone)).toContainText(['Come and see the plant']);
    await seekerPhone.pressButton('Back');
  });

  await test.step('scan the second booth', async () => {
    const otherRecruiter = await createRecruiter(server, otherCompany);
    // The booth scanner replaced the check-in code, which was opened from the fair's details.
    await seekerPhone.pressButton('Back');
    await scanBoothCode(seekerPhone, await readBoothCode(openPhone, otherRecruiter));
    await seekerPhone.pressButton(/^Send profile/);
    await expect(seekerPhone.getText('You just earned a gift')).toBeVisible();
    await seekerPhone.pressButton('Done');
  });

  await test.step('exit with a gift', async () => {
    await chooseGifts(seekerPhone, ['Kiso Pay']);
    await scanExitCode(staffPhone, seekerPhone);
    await staffPhone.pressButton('Issue');
    await expect(staffPhone.getText('Gifts issued')).toBeVisible();
    await expect(seekerPhone.getButton(/^Copy the Kiso Pay code/)).toBeVisible();
    await expect(seekerPhone.getText('0 points')).toBeVisible();
  });
});
